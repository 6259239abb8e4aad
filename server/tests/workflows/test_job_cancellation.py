from datetime import timedelta

import pytest

from longbed.core.clock import get_current_time
from longbed.worker.tasks.matching import advance_due_jobs
from tests.factories.areas import PICKUP, move_north
from tests.factories.jobs import (
    Haul,
    book_job,
    cancel_job,
    create_assigned_job,
    create_loaded_job,
    fetch_offer,
    respond_to_offer,
    send_ping,
)
from tests.factories.users import create_driver


async def report_failed_pickup(client, haul):
    body = {"reason": "Nobody is here"}
    return await client.post(f"/jobs/{haul.job_id}/cannot-pick-up", json=body, headers=haul.driver.headers)


async def test_cancel_before_assignment_is_free(client, context):
    haul = await book_job(client, context)

    job = (await cancel_job(client, haul, expected_fee_cents=0)).json()

    assert (job["status"], job["chargeCents"]) == ("cancelled", 0)


async def test_cancel_withdraws_pending_offer(client, context, publisher):
    driver = await create_driver(context)
    haul = await book_job(client, context)

    await cancel_job(client, haul, expected_fee_cents=0)

    assert [event["cause"] for event in publisher.get_events(driver.id, "offer.expired")] == ["cancelled"]


async def test_cancel_after_assignment_charges_fee_and_pays_driver(client, context):
    haul = await create_assigned_job(client, context)

    job = (await cancel_job(client, haul, expected_fee_cents=1000)).json()

    assert (job["chargeCents"], job["driverShareCents"]) == (1000, 850)


async def test_cancel_with_outdated_fee_is_refused(client, context):
    haul = await create_assigned_job(client, context)

    response = await cancel_job(client, haul, expected_fee_cents=0)

    assert (response.status_code, response.json()["code"]) == (409, "cancellation_fee_changed")


async def test_repeated_cancel_changes_nothing(client, context):
    haul = await create_assigned_job(client, context)
    first_response = await cancel_job(client, haul, expected_fee_cents=1000)

    second_response = await cancel_job(client, haul, expected_fee_cents=1000)

    assert second_response.json() == first_response.json()


async def test_loaded_job_cannot_be_cancelled(client, context):
    haul = await create_loaded_job(client, context)

    assert (await cancel_job(client, haul, expected_fee_cents=1000)).json()["code"] == "job_state_changed"


@pytest.mark.parametrize(("wait_s", "expected_status"), [(599, 409), (600, 200)])
async def test_cannot_pick_up_needs_ten_minutes_at_pickup(client, context, clock, wait_s, expected_status):
    haul = await create_assigned_job(client, context)
    clock.shift(wait_s)

    assert (await report_failed_pickup(client, haul)).status_code == expected_status


async def test_cannot_pick_up_charges_fee(client, context, clock):
    haul = await create_assigned_job(client, context)
    clock.shift(600)

    job = (await report_failed_pickup(client, haul)).json()

    assert (job["cancellationCause"], job["chargeCents"]) == ("cannot_pick_up", 1000)


async def test_leaving_pickup_restarts_wait(client, context, clock):
    haul = await create_assigned_job(client, context)
    clock.shift(300)
    await send_ping(client, haul.driver, move_north(PICKUP, 400))
    await send_ping(client, haul.driver, PICKUP)
    clock.shift(300)

    assert (await report_failed_pickup(client, haul)).json()["code"] == "pickup_wait_too_short"


async def test_wait_before_scheduled_slot_does_not_count(client, context, clock):
    haul = await book_job(client, context, scheduled_for=get_current_time() + timedelta(hours=3))
    clock.shift(7200)
    driver = await create_driver(context)
    await advance_due_jobs(context)
    await respond_to_offer(client, driver, await fetch_offer(client, driver))
    clock.shift(3600)

    response = await report_failed_pickup(client, Haul(haul.job_id, haul.customer, driver))

    assert response.json()["code"] == "pickup_wait_too_short"


async def test_cannot_pick_up_opens_support_thread_with_the_reason(client, context, clock):
    haul = await create_assigned_job(client, context)
    clock.shift(600)

    await report_failed_pickup(client, haul)

    [thread] = (await client.get("/support/threads", headers=haul.driver.headers)).json()["items"]
    assert (thread["topic"], thread["lastMessagePreview"]) == ("cannot_pick_up", "Nobody is here")
