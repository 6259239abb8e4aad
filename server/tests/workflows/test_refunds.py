import asyncio
from uuid import uuid4

import pytest

from tests.factories.jobs import fetch_job
from tests.factories.money import create_charged_job, fetch_earnings, send_ops_action, send_tip
from tests.factories.payments import create_card
from tests.factories.users import create_agent
from tests.fakes.payment_tokens import CAPTURE_FAILING_CARD, REFUND_FAILING_CARD
from tests.fakes.unreliable_payments import Fault, inject_faults


@pytest.fixture
async def haul(client, context):
    return await create_charged_job(client, context)


@pytest.fixture
def send_refund(client, context):
    """Each refund is made by an agent of its own."""

    async def send_request(haul, amount_cents, **fields):
        agent = await create_agent(context)
        return await send_ops_action(client, agent, haul, "refunds", amountCents=amount_cents, **fields)

    return send_request


async def test_partial_refund_reaches_the_gateway_and_the_job(client, haul, send_refund, gateways):
    money = (await send_refund(haul, 1500)).json()

    assert (money["refundedCents"], money["refundableCents"]) == (1500, 4100)
    assert gateways.payment.compute_totals().refunded_cents == 1500
    assert (await fetch_job(client, haul))["refundedCents"] == 1500


async def test_platform_bears_the_refund(client, haul, send_refund):
    await send_refund(haul, 5600)

    assert (await fetch_earnings(client, haul.driver))["today"]["totalCents"] == 4760


async def test_two_agents_at_once_cannot_exceed_the_capture(haul, send_refund, gateways):
    responses = await asyncio.gather(send_refund(haul, 3000), send_refund(haul, 3000))

    assert sorted(response.status_code for response in responses) == [200, 409]
    assert gateways.payment.compute_totals().refunded_cents == 3000


async def test_concurrent_repeats_refund_once(client, haul, send_refund, gateways):
    request_id = str(uuid4())

    await asyncio.gather(*(send_refund(haul, 1000, id=request_id) for _ in range(5)))

    assert gateways.payment.compute_totals().refunded_cents == 1000
    assert (await fetch_job(client, haul))["refundedCents"] == 1000


async def test_request_id_with_another_amount_is_refused(haul, send_refund):
    request_id = str(uuid4())
    await send_refund(haul, 1000, id=request_id)

    assert (await send_refund(haul, 2000, id=request_id)).json()["code"] == "request_id_reused"


async def test_refund_with_unknown_outcome_counts_against_the_limit(haul, send_refund, gateways):
    inject_faults(gateways.payment, [Fault.LOST_RESPONSE])
    await send_refund(haul, 3000)

    assert (await send_refund(haul, 3000)).json()["code"] == "refund_exceeds_capture"


async def test_uncaptured_job_cannot_be_refunded(client, context, send_refund):
    haul = await create_charged_job(client, context, card_number=CAPTURE_FAILING_CARD)

    assert (await send_refund(haul, 1)).json()["code"] == "refund_exceeds_capture"


async def test_declined_refund_is_reported_and_not_recorded(client, context, send_refund):
    haul = await create_charged_job(client, context, card_number=REFUND_FAILING_CARD)

    assert (await send_refund(haul, 1000)).json()["code"] == "refund_declined"
    assert (await fetch_job(client, haul))["refundedCents"] == 0


async def test_refund_that_one_of_two_cards_declines_is_reported_as_partial(client, context, haul, send_refund):
    tip_card_id = await create_card(context, customer=haul.customer, number=REFUND_FAILING_CARD)
    await send_tip(client, haul, 1000, paymentMethodId=str(tip_card_id))

    assert (await send_refund(haul, 6000)).json()["code"] == "refund_partly_declined"
    assert (await fetch_job(client, haul))["refundedCents"] == 5600
