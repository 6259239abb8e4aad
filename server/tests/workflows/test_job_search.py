from datetime import timedelta

import pytest

from longbed.core.clock import get_current_time
from longbed.domains.drivers.models import DriverStatus
from longbed.worker.tasks.matching import advance_due_jobs
from tests.factories.areas import PICKUP, move_north
from tests.factories.jobs import book_job, create_assigned_job, fetch_job, fetch_offer, respond_to_offer, send_ping
from tests.factories.users import create_customer, create_driver


async def fetch_status_after(client, context, clock, haul, elapsed_s):
    clock.shift(elapsed_s)
    await advance_due_jobs(context)
    return (await fetch_job(client, haul))["status"]


async def test_only_nearest_driver_gets_offer(client, context):
    far_driver = await create_driver(context, position=move_north(PICKUP, 3000))
    near_driver = await create_driver(context, position=move_north(PICKUP, 1000))

    haul = await book_job(client, context)

    assert (await fetch_offer(client, near_driver))["jobId"] == haul.job_id
    assert await fetch_offer(client, far_driver) is None


@pytest.mark.parametrize(("distance_m", "expected_offer"), [(14_990, True), (15_010, False)])
async def test_offer_reaches_drivers_within_15_km(client, context, distance_m, expected_offer):
    driver = await create_driver(context, position=move_north(PICKUP, distance_m))

    await book_job(client, context)

    assert (await fetch_offer(client, driver) is not None) == expected_offer


@pytest.mark.parametrize(("silence_s", "expected_offer"), [(60, True), (61, False)])
async def test_offer_reaches_drivers_heard_from_in_last_minute(client, context, clock, silence_s, expected_offer):
    driver = await create_driver(context)
    clock.shift(silence_s)

    await book_job(client, context)

    assert (await fetch_offer(client, driver) is not None) == expected_offer


async def test_offline_driver_gets_no_offer(client, context, publisher):
    driver = await create_driver(context)
    await client.post("/driver/offline", headers=driver.headers)

    await book_job(client, context)

    assert publisher.get_events(driver.id, "offer.new") == []


async def test_suspended_driver_gets_no_offer(client, context):
    driver = await create_driver(context, status=DriverStatus.SUSPENDED)

    await book_job(client, context)

    assert await fetch_offer(client, driver) is None


async def test_driver_gets_no_offer_for_own_job(client, context):
    driver = await create_driver(context)

    await book_job(client, context, customer=driver)

    assert await fetch_offer(client, driver) is None


async def test_driver_on_job_gets_no_offer(client, context, publisher):
    haul = await create_assigned_job(client, context)

    await book_job(client, context)

    assert len(publisher.get_events(haul.driver.id, "offer.new")) == 1


async def test_driver_with_pending_offer_gets_no_second_offer(client, context, publisher):
    driver = await create_driver(context)
    await book_job(client, context)

    await book_job(client, context)

    assert len(publisher.get_events(driver.id, "offer.new")) == 1


@pytest.mark.parametrize(("elapsed_s", "expected_event_count"), [(29, 0), (30, 1)])
async def test_offer_expires_after_30_seconds(client, context, clock, publisher, elapsed_s, expected_event_count):
    driver = await create_driver(context)
    haul = await book_job(client, context)

    assert await fetch_status_after(client, context, clock, haul, elapsed_s) == "searching"
    assert len(publisher.get_events(driver.id, "offer.expired")) == expected_event_count


async def test_expired_offer_moves_to_next_driver(client, context, clock):
    await create_driver(context)
    next_driver = await create_driver(context, position=move_north(PICKUP, 2000))
    haul = await book_job(client, context)

    await fetch_status_after(client, context, clock, haul, 30)

    assert (await fetch_offer(client, next_driver))["jobId"] == haul.job_id


async def test_offer_moves_on_when_its_driver_goes_offline(client, context):
    driver = await create_driver(context)
    next_driver = await create_driver(context, position=move_north(PICKUP, 2000))
    haul = await book_job(client, context)

    await client.post("/driver/offline", headers=driver.headers)
    await advance_due_jobs(context)

    assert (await fetch_offer(client, next_driver))["jobId"] == haul.job_id


@pytest.mark.parametrize(("elapsed_s", "expected_offer"), [(119, False), (120, True)])
async def test_driver_is_asked_again_two_minutes_after_expiry(client, context, clock, elapsed_s, expected_offer):
    driver = await create_driver(context)
    haul = await book_job(client, context)
    await fetch_status_after(client, context, clock, haul, 30)

    clock.shift(elapsed_s)
    await send_ping(client, driver, PICKUP)
    await advance_due_jobs(context)

    assert (await fetch_offer(client, driver) is not None) == expected_offer


async def test_unasked_driver_comes_before_nearer_driver_whose_offer_expired(client, context, clock):
    near_driver = await create_driver(context)
    haul = await book_job(client, context)
    await fetch_status_after(client, context, clock, haul, 30)
    clock.shift(120)
    await send_ping(client, near_driver, PICKUP)
    far_driver = await create_driver(context, position=move_north(PICKUP, 5000))

    await advance_due_jobs(context)

    assert (await fetch_offer(client, far_driver))["jobId"] == haul.job_id


async def test_decline_is_final_for_job(client, context, clock):
    driver = await create_driver(context)
    await book_job(client, context)
    await respond_to_offer(client, driver, await fetch_offer(client, driver), "decline")

    clock.shift(600)
    await send_ping(client, driver, PICKUP)
    await advance_due_jobs(context)

    assert await fetch_offer(client, driver) is None


@pytest.mark.parametrize(("elapsed_s", "expected_status"), [(899, "searching"), (900, "unmatched")])
async def test_search_times_out_after_15_minutes(client, context, clock, elapsed_s, expected_status):
    haul = await book_job(client, context)

    assert await fetch_status_after(client, context, clock, haul, elapsed_s) == expected_status


async def test_pending_offer_finishes_after_search_deadline(client, context, clock):
    haul = await book_job(client, context)
    clock.shift(890)
    driver = await create_driver(context)
    await advance_due_jobs(context)
    await fetch_status_after(client, context, clock, haul, 20)

    response = await respond_to_offer(client, driver, await fetch_offer(client, driver))

    assert response.json()["job"]["status"] == "en_route_pickup"


async def test_keep_waiting_searches_another_15_minutes(client, context, clock):
    haul = await book_job(client, context)
    await fetch_status_after(client, context, clock, haul, 900)

    await client.post(f"/jobs/{haul.job_id}/keep-waiting", headers=haul.customer.headers)

    assert await fetch_status_after(client, context, clock, haul, 899) == "searching"
    assert await fetch_status_after(client, context, clock, haul, 1) == "unmatched"


async def test_unanswered_unmatched_job_is_cancelled_free_after_60_minutes(client, context, clock):
    haul = await book_job(client, context)
    await fetch_status_after(client, context, clock, haul, 900)

    assert await fetch_status_after(client, context, clock, haul, 3599) == "unmatched"
    assert await fetch_status_after(client, context, clock, haul, 1) == "cancelled"
    assert (await fetch_job(client, haul))["chargeCents"] == 0


@pytest.mark.parametrize(("elapsed_s", "expected_status"), [(7199, "scheduled"), (7200, "searching")])
async def test_scheduled_search_starts_60_minutes_before_slot(client, context, clock, elapsed_s, expected_status):
    haul = await book_job(client, context, scheduled_for=get_current_time() + timedelta(hours=3))

    assert await fetch_status_after(client, context, clock, haul, elapsed_s) == expected_status


async def test_unmatched_scheduled_job_emails_customer(client, context, clock, publisher):
    customer = await create_customer(context, email="sam@example.com")
    haul = await book_job(client, context, customer=customer, scheduled_for=get_current_time() + timedelta(hours=3))
    await fetch_status_after(client, context, clock, haul, 7200)

    await fetch_status_after(client, context, clock, haul, 900)
    await publisher.run_tasks(context)

    [email] = context.gateways.email.sent
    assert (email.recipient, email.subject) == ("sam@example.com", "No driver yet for your haul")
