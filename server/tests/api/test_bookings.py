import asyncio
from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import func, select

from longbed.core.clock import get_current_time
from longbed.domains.jobs.models import Job
from tests.factories.payments import create_card
from tests.factories.quotes import create_quote
from tests.factories.users import create_customer, create_driver
from tests.fakes.payment_tokens import APPROVED_CARD, DECLINED_CARD, TIMEOUT_CARD


@pytest.fixture
async def quote(context, customer):
    return await create_quote(context, customer=customer)


@pytest.fixture
def build_request(context, customer, quote):
    async def build_body(card_number=APPROVED_CARD):
        card_id = await create_card(context, customer=customer, number=card_number)
        return {"quoteId": str(quote.id), "paymentMethodId": str(card_id), "itemDescription": "Sofa"}

    return build_body


@pytest.fixture
def send_confirm(client, customer):
    return lambda body: client.post("/jobs", json=body, headers=customer.headers)


async def count_jobs(context):
    async with context.open_session() as session:
        return await session.scalar(select(func.count(Job.id)))


async def test_confirm_holds_the_price_and_starts_the_search(build_request, send_confirm, gateways):
    job = (await send_confirm(await build_request())).json()

    assert (job["status"], job["paymentStatus"]) == ("searching", "authorized")
    assert gateways.payment.compute_totals().held_cents == 5600


async def test_confirm_offers_the_job_to_a_nearby_driver(build_request, send_confirm, context, publisher):
    driver = await create_driver(context)

    await send_confirm(await build_request())

    assert len(publisher.get_events(driver.id, "offer.new")) == 1


async def test_twenty_concurrent_confirms_make_one_job_and_one_authorization(
    build_request, send_confirm, context, gateways
):
    body = await build_request()

    responses = await asyncio.gather(*(send_confirm(body) for _ in range(20)))

    assert len({response.json()["id"] for response in responses}) == 1
    assert await count_jobs(context) == 1
    assert gateways.payment.compute_totals().authorization_count == 1


async def test_repeat_after_quote_expiry_returns_the_same_job(build_request, send_confirm, clock):
    body = await build_request()
    job_id = (await send_confirm(body)).json()["id"]
    clock.shift(601)

    assert (await send_confirm(body)).json()["id"] == job_id


async def test_expired_quote_is_refused_without_a_hold(build_request, send_confirm, clock, gateways):
    clock.shift(600)

    response = await send_confirm(await build_request())

    assert (response.status_code, response.json()["code"]) == (409, "quote_expired")
    assert gateways.payment.compute_totals().authorization_count == 0


async def test_declined_card_creates_no_job(build_request, send_confirm, context):
    response = await send_confirm(await build_request(DECLINED_CARD))

    assert (response.status_code, response.json()["code"]) == (402, "payment_declined")
    assert await count_jobs(context) == 0


async def test_quote_stays_usable_after_a_decline(build_request, send_confirm):
    await send_confirm(await build_request(DECLINED_CARD))

    assert (await send_confirm(await build_request())).json()["status"] == "searching"


async def test_retry_after_gateway_timeout_reuses_the_authorization(build_request, send_confirm, gateways):
    body = await build_request(TIMEOUT_CARD)
    assert (await send_confirm(body)).json()["code"] == "payment_outcome_unknown"

    assert (await send_confirm(body)).json()["status"] == "searching"
    assert gateways.payment.compute_totals().authorization_count == 1


async def test_another_card_is_refused_while_the_first_outcome_is_unknown(build_request, send_confirm):
    await send_confirm(await build_request(TIMEOUT_CARD))

    assert (await send_confirm(await build_request())).json()["code"] == "payment_pending"


async def test_card_of_another_customer_is_refused(build_request, send_confirm, context):
    card_id = await create_card(context, customer=await create_customer(context))

    response = await send_confirm(await build_request() | {"paymentMethodId": str(card_id)})

    assert response.json()["code"] == "payment_method_not_found"


async def test_quote_of_another_customer_is_not_found(build_request, send_confirm, context):
    other_quote = await create_quote(context, customer=await create_customer(context))

    assert (await send_confirm(await build_request() | {"quoteId": str(other_quote.id)})).status_code == 404


async def test_retry_after_an_unknown_photo_reuses_the_authorization(build_request, send_confirm, gateways):
    body = await build_request()
    assert (await send_confirm(body | {"itemPhotoIds": [str(uuid4())]})).json()["code"] == "photo_not_found"

    assert (await send_confirm(body)).status_code == 200
    assert gateways.payment.compute_totals().authorization_count == 1


@pytest.mark.parametrize(("length", "expected_status"), [(2, 422), (3, 200), (300, 200), (301, 422)])
async def test_item_description_has_3_to_300_characters(build_request, send_confirm, length, expected_status):
    response = await send_confirm(await build_request() | {"itemDescription": f" {'a' * length} "})

    assert response.status_code == expected_status


async def test_fifth_item_photo_is_refused(build_request, send_confirm):
    response = await send_confirm(await build_request() | {"itemPhotoIds": [str(uuid4()) for _ in range(5)]})

    assert list(response.json()["fields"]) == ["itemPhotoIds"]


async def test_earliest_slot_is_honored_until_its_quote_expires(build_request, send_confirm, context, customer, clock):
    quote = await create_quote(context, customer=customer, scheduled_for=get_current_time() + timedelta(hours=2))
    clock.shift(599)

    response = await send_confirm(await build_request() | {"quoteId": str(quote.id)})

    assert response.json()["status"] == "scheduled"
