from datetime import UTC, datetime

from longbed.worker.tasks.matching import advance_due_jobs
from longbed.worker.tasks.payouts import run_payouts
from tests.factories.applications import create_applicant
from tests.factories.jobs import (
    book_job,
    cancel_job,
    create_assigned_job,
    create_delivered_job,
    fetch_offer,
    finish_step,
    respond_to_offer,
)
from tests.factories.messages import create_thread
from tests.factories.money import build_card_options, send_ops_action
from tests.factories.payments import create_card
from tests.factories.users import create_customer, create_driver
from tests.fakes.payment_tokens import APPROVED_CARD, CAPTURE_FAILING_CARD

FRIDAY_MORNING = datetime(2027, 1, 15, 12, tzinfo=UTC)


async def fetch_attention(fetch_as_agent):
    """Return the items of each group by its kind."""
    return {group["kind"]: group["items"] for group in (await fetch_as_agent("/ops/overview"))["attention"]}


async def test_overview_is_empty_without_activity(fetch_as_agent):
    assert await fetch_as_agent("/ops/overview") == {"drivers": [], "jobs": [], "attention": []}


async def test_overview_shows_online_driver_with_their_job(client, context, fetch_as_agent):
    haul = await create_assigned_job(client, context)
    await create_driver(context, position=None)

    overview = await fetch_as_agent("/ops/overview")

    assert [(driver["id"], driver["jobId"]) for driver in overview["drivers"]] == [(str(haul.driver.id), haul.job_id)]
    assert [job["id"] for job in overview["jobs"]] == [haul.job_id]


async def test_driver_needs_attention_after_five_silent_minutes(context, clock, fetch_as_agent):
    driver = await create_driver(context)
    clock.shift(299)
    assert await fetch_attention(fetch_as_agent) == {}

    clock.shift(1)

    assert [item["id"] for item in (await fetch_attention(fetch_as_agent))["stale_driver"]] == [str(driver.id)]


async def test_unmatched_job_needs_attention(client, context, clock, fetch_as_agent):
    haul = await book_job(client, context)
    clock.shift(15 * 60)
    await advance_due_jobs(context)

    assert [item["id"] for item in (await fetch_attention(fetch_as_agent))["unmatched_job"]] == [haul.job_id]


async def test_failed_capture_needs_attention(client, context, publisher, fetch_as_agent):
    customer = await create_customer(context)
    card_id = await create_card(context, customer=customer, number=CAPTURE_FAILING_CARD)
    haul = await create_delivered_job(client, context, customer=customer, payment_method_id=card_id)
    await publisher.run_tasks(context)

    [item] = (await fetch_attention(fetch_as_agent))["failed_payment"]

    assert (item["id"], item["amountCents"]) == (haul.job_id, 5600)


async def test_payout_without_bank_account_needs_attention(client, context, clock, publisher, fetch_as_agent):
    await create_delivered_job(client, context)
    clock.move_to(FRIDAY_MORNING)
    await run_payouts(context)
    await publisher.run_tasks(context)

    [item] = (await fetch_attention(fetch_as_agent))["failed_payout"]

    assert (item["personName"], item["amountCents"]) == ("Dana Brooks", 4760)


async def test_attention_lists_longest_waiting_threads_and_counts_all(client, context, clock, fetch_as_agent):
    for body in ("first", "second", "third", "fourth"):
        await create_thread(client, await create_customer(context), body=body)
        clock.shift(60)

    [group] = (await fetch_as_agent("/ops/overview"))["attention"]

    assert [item["description"] for item in group["items"]] == ["first", "second", "third"]
    assert group["totalCount"] == 4


async def test_queue_counts(client, context, fetch_as_agent):
    await create_driver(context)
    await create_applicant(client, context)
    for _ in range(2):
        await create_thread(client, await create_customer(context))

    assert await fetch_as_agent("/ops/queue-counts") == {
        "unmatchedJobs": 0,
        "applications": 1,
        "insuranceRenewals": 0,
        "waitingThreads": 2,
        "failedPayouts": 0,
    }


async def test_figures_sum_fares_and_cancellation_fees(client, context, fetch_as_agent):
    driver = (await create_delivered_job(client, context)).driver
    await cancel_job(client, await create_assigned_job(client, context, driver=driver), expected_fee_cents=1000)

    figures = await fetch_as_agent("/ops/figures")

    assert figures["bookedTodayCount"] == 2
    assert figures["days"][-1] == {"day": "2027-01-13", "deliveredCount": 1, "cancelledCount": 1, "salesCents": 6600}


async def test_figures_start_day_at_area_midnight(client, context, clock, fetch_as_agent):
    # 23:30 on January 13 in Washington.
    clock.move_to(datetime(2027, 1, 14, 4, 30, tzinfo=UTC))
    await create_delivered_job(client, context)
    clock.shift(3600)

    figures = await fetch_as_agent("/ops/figures")

    assert figures["bookedTodayCount"] == 0
    assert [(day["day"], day["salesCents"]) for day in figures["days"][-2:]] == [
        ("2027-01-13", 5600),
        ("2027-01-14", 0),
    ]


async def test_figures_give_median_time_to_match(client, context, clock, fetch_as_agent):
    for delay_s in (2, 5, 20):
        driver = await create_driver(context)
        await book_job(client, context)
        clock.shift(delay_s)
        await respond_to_offer(client, driver, await fetch_offer(client, driver))

    assert (await fetch_as_agent("/ops/figures"))["medianMatchS"] == 5


async def test_config_names_the_service_areas_timezone(context, fetch_as_agent):
    await create_driver(context)

    assert await fetch_as_agent("/ops/config") == {"timezone": "America/New_York"}


async def test_failed_payment_item_omits_captured_fee(client, context, publisher, agent, fetch_as_agent):
    options = await build_card_options(context, APPROVED_CARD)
    haul = await create_assigned_job(client, context, **options)
    await cancel_job(client, haul, expected_fee_cents=1000)
    await publisher.run_tasks(context)
    await finish_step(client, haul, "start")
    await client.delete(f"/payment-methods/{options['payment_method_id']}", headers=haul.customer.headers)

    fields = {"chargeCents": 5600, "driverId": str(haul.driver.id), "driverPayCents": 3910}
    (await send_ops_action(client, agent, haul, "settlement", **fields)).raise_for_status()

    [item] = (await fetch_attention(fetch_as_agent))["failed_payment"]
    assert item["amountCents"] == 4600
