from datetime import timedelta

import pytest

from longbed.core.clock import get_current_time
from longbed.worker.tasks.matching import advance_due_jobs
from longbed.worker.tasks.payments import renew_authorizations
from tests.factories.jobs import book_job, cancel_job, fetch_job
from tests.factories.money import build_card_options, pay_with_new_card
from tests.fakes.payment_tokens import APPROVED_CARD, RENEWAL_FAILING_CARD, SHORT_HOLD_CARD

# The slot is in 5 days, its search an hour earlier, and the renewal 6 hours before that.
TIME_TO_RENEWAL = timedelta(days=5, hours=-7)


@pytest.fixture
def schedule_job(client, context):
    async def book_scheduled_job(card_number):
        slot = get_current_time() + timedelta(days=5)
        return await book_job(client, context, scheduled_for=slot, **await build_card_options(context, card_number))

    return book_scheduled_job


async def run_renewals(context, clock, delay=TIME_TO_RENEWAL):
    clock.shift(delay)
    await renew_authorizations(context)
    await renew_authorizations(context)
    await context.publisher.run_tasks(context)


async def fetch_payment_status(client, haul):
    return (await fetch_job(client, haul))["paymentStatus"]


async def test_hold_that_outlasts_the_job_is_kept(context, clock, gateways, schedule_job):
    await schedule_job(APPROVED_CARD)

    await run_renewals(context, clock)

    assert gateways.payment.compute_totals().authorization_count == 1


async def test_short_hold_is_not_renewed_early(client, context, clock, schedule_job):
    haul = await schedule_job(SHORT_HOLD_CARD)

    await run_renewals(context, clock, TIME_TO_RENEWAL - timedelta(seconds=1))

    assert await fetch_payment_status(client, haul) == "renewal_due"


async def test_short_hold_is_replaced_once_before_the_search(client, context, clock, gateways, schedule_job):
    haul = await schedule_job(SHORT_HOLD_CARD)

    await run_renewals(context, clock)

    totals = gateways.payment.compute_totals()
    assert (totals.authorization_count, totals.held_cents) == (2, 5600)
    assert await fetch_payment_status(client, haul) == "authorized"


async def test_failed_renewal_asks_for_another_card(client, context, clock, gateways, schedule_job):
    haul = await schedule_job(RENEWAL_FAILING_CARD)

    await run_renewals(context, clock)

    assert await fetch_payment_status(client, haul) == "authorization_failed"
    assert [email.subject for email in gateways.email.sent] == ["Your scheduled haul needs another card"]


async def test_new_card_after_failed_renewal_is_held_and_not_charged(client, context, clock, gateways, schedule_job):
    haul = await schedule_job(RENEWAL_FAILING_CARD)
    await run_renewals(context, clock)

    response = await pay_with_new_card(client, context, haul)

    totals = gateways.payment.compute_totals()
    assert (response.json()["paymentStatus"], totals.held_cents, totals.captured_cents) == ("authorized", 5600, 0)


async def test_cancellation_during_renewal_leaves_no_hold(client, context, clock, publisher, gateways, schedule_job):
    haul = await schedule_job(SHORT_HOLD_CARD)
    clock.shift(TIME_TO_RENEWAL)
    await renew_authorizations(context)

    await cancel_job(client, haul, expected_fee_cents=0)
    await publisher.run_tasks(context)

    assert gateways.payment.compute_totals().held_cents == 0
    assert await fetch_payment_status(client, haul) == "not_charged"


@pytest.mark.parametrize(("time_to_slot_s", "expected_status"), [(1, "scheduled"), (0, "cancelled")])
async def test_job_without_a_new_card_waits_until_its_slot(
    client, context, clock, schedule_job, time_to_slot_s, expected_status
):
    haul = await schedule_job(RENEWAL_FAILING_CARD)
    await run_renewals(context, clock)

    clock.shift(timedelta(hours=7, seconds=-time_to_slot_s))
    await advance_due_jobs(context)

    job = await fetch_job(client, haul)
    assert (job["status"], job["chargeCents"] or 0) == (expected_status, 0)
