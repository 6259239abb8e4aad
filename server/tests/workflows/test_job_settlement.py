import asyncio
from datetime import timedelta

import pytest

from tests.factories.jobs import book_job, cancel_job, create_assigned_job, create_loaded_job, fetch_job, finish_step
from tests.factories.money import (
    build_card_options,
    create_charged_job,
    fetch_earnings,
    fetch_receipt,
    pay_with_new_card,
    send_ops_action,
)
from tests.factories.payments import create_card
from tests.factories.quotes import create_quote
from tests.factories.users import create_agent
from tests.fakes.payment_tokens import CAPTURE_FAILING_CARD, DECLINED_CARD, TIMEOUT_CARD


@pytest.fixture
async def unpaid_haul(client, context):
    return await create_charged_job(client, context, card_number=CAPTURE_FAILING_CARD)


async def fetch_statuses(client, haul):
    job = await fetch_job(client, haul)
    return job["status"], job["paymentStatus"]


def get_captured_and_held_cents(gateways):
    totals = gateways.payment.compute_totals()
    return totals.captured_cents, totals.held_cents


async def confirm_another_job(client, context, customer):
    body = {
        "quoteId": str((await create_quote(context, customer=customer)).id),
        "paymentMethodId": str(await create_card(context, customer=customer)),
        "itemDescription": "Grill",
    }
    return await client.post("/jobs", json=body, headers=customer.headers)


async def test_delivery_captures_the_fare(client, context, gateways):
    haul = await create_charged_job(client, context)

    assert await fetch_statuses(client, haul) == ("paid", "captured")
    assert get_captured_and_held_cents(gateways) == (5600, 0)


async def test_free_cancellation_leaves_no_charge_and_no_hold(client, context, publisher, gateways):
    await cancel_job(client, await book_job(client, context), expected_fee_cents=0)
    await publisher.run_tasks(context)

    assert get_captured_and_held_cents(gateways) == (0, 0)


async def test_late_cancellation_captures_only_the_fee(client, context, publisher, gateways):
    await cancel_job(client, await create_assigned_job(client, context), expected_fee_cents=1000)
    await publisher.run_tasks(context)

    assert get_captured_and_held_cents(gateways) == (1000, 0)


async def test_lapsed_hold_is_replaced_by_a_new_charge(client, context, publisher, gateways, clock):
    haul = await create_loaded_job(client, context)
    clock.shift(timedelta(days=8))

    await finish_step(client, haul, "complete")
    await publisher.run_tasks(context)

    assert await fetch_statuses(client, haul) == ("paid", "captured")
    assert get_captured_and_held_cents(gateways) == (5600, 0)


async def test_failed_capture_leaves_the_job_delivered_and_releases_the_hold(client, unpaid_haul, gateways):
    assert await fetch_statuses(client, unpaid_haul) == ("delivered", "payment_failed")
    assert get_captured_and_held_cents(gateways) == (0, 0)


async def test_failed_capture_credits_the_driver(client, unpaid_haul):
    assert (await fetch_earnings(client, unpaid_haul.driver))["today"]["totalCents"] == 4760


async def test_failed_capture_notifies_the_customer(unpaid_haul, gateways):
    titles = [payload.title for user_id, payload in gateways.push.sent if user_id == unpaid_haul.customer.id]

    assert "Your payment didn't go through" in titles


async def test_failed_capture_blocks_booking(client, context, unpaid_haul):
    assert (await confirm_another_job(client, context, unpaid_haul.customer)).json()["code"] == "unpaid_charge"


async def test_attempt_with_unknown_outcome_still_blocks_booking(client, context, unpaid_haul):
    await pay_with_new_card(client, context, unpaid_haul, TIMEOUT_CARD)

    assert (await confirm_another_job(client, context, unpaid_haul.customer)).json()["code"] == "unpaid_charge"


async def test_new_card_settles_the_job_and_unblocks_booking(client, context, unpaid_haul):
    assert (await pay_with_new_card(client, context, unpaid_haul)).json()["status"] == "paid"

    assert (await confirm_another_job(client, context, unpaid_haul.customer)).status_code == 200


async def test_declined_new_card_leaves_the_job_unpaid(client, context, unpaid_haul):
    assert (await pay_with_new_card(client, context, unpaid_haul, DECLINED_CARD)).status_code == 402

    assert await fetch_statuses(client, unpaid_haul) == ("delivered", "payment_failed")


async def test_concurrent_payments_with_different_cards_charge_once(client, context, unpaid_haul, gateways):
    await asyncio.gather(*(pay_with_new_card(client, context, unpaid_haul) for _ in range(5)))

    assert get_captured_and_held_cents(gateways) == (5600, 0)


async def test_failed_fee_is_settled_without_leaving_cancelled(client, context, publisher, gateways):
    haul = await create_assigned_job(client, context, **await build_card_options(context, CAPTURE_FAILING_CARD))
    await cancel_job(client, haul, expected_fee_cents=1000)
    await publisher.run_tasks(context)

    await pay_with_new_card(client, context, haul)

    assert await fetch_statuses(client, haul) == ("cancelled", "captured")
    assert get_captured_and_held_cents(gateways) == (1000, 0)


async def test_write_off_clears_the_receipt_and_unblocks_booking(client, context, unpaid_haul):
    await send_ops_action(client, await create_agent(context), unpaid_haul, "write-off")

    receipt = await fetch_receipt(client, unpaid_haul)
    assert (receipt["totalCents"], receipt["dueCents"]) == (0, 0)
    assert (await confirm_another_job(client, context, unpaid_haul.customer)).status_code == 200


async def test_write_off_waits_for_an_attempt_with_unknown_outcome(client, context, unpaid_haul):
    await pay_with_new_card(client, context, unpaid_haul, TIMEOUT_CARD)

    response = await send_ops_action(client, await create_agent(context), unpaid_haul, "write-off")

    assert response.json()["code"] == "payment_pending"


async def test_ops_lists_only_failed_payments(client, context, unpaid_haul):
    await create_charged_job(client, context, driver=unpaid_haul.driver)

    response = await client.get("/ops/jobs?status=payment_failed", headers=(await create_agent(context)).headers)

    rows = [(row["id"], row["customer"]["displayName"], row["chargeCents"]) for row in response.json()["items"]]
    assert rows == [(unpaid_haul.job_id, "Sam Rivera", 5600)]
