from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import select

from longbed.core.clock import get_current_time
from longbed.domains.jobs.models import JobEvent
from longbed.domains.jobs.states import JobAction
from longbed.domains.photos.models import Photo
from tests.factories.areas import DROPOFF, PICKUP, move_north
from tests.factories.jobs import (
    cancel_job,
    create_assigned_job,
    create_delivered_job,
    create_loaded_job,
    fetch_job,
    finish_step,
    send_step,
)
from tests.factories.photos import upload_job_photo
from tests.factories.users import create_agent, create_driver


async def list_rows(context, statement):
    async with context.open_session() as session:
        return (await session.execute(statement)).all()


async def test_start_without_pickup_photo_is_refused(client, context):
    haul = await create_assigned_job(client, context)

    response = await send_step(client, haul, "start")

    assert (response.status_code, response.json()["code"]) == (422, "photo_required")


async def test_complete_without_delivery_photo_is_refused(client, context):
    haul = await create_loaded_job(client, context)

    assert (await send_step(client, haul, "complete")).json()["code"] == "photo_required"


async def test_start_routes_driver_to_dropoff(client, context):
    haul = await create_loaded_job(client, context)

    job = await fetch_job(client, haul)

    assert (job["status"], job["eta"]["stop"]) == ("loaded", "dropoff")


async def test_each_transition_appends_one_event(client, context, publisher):
    haul = await create_delivered_job(client, context)
    await send_step(client, haul, "start")
    await send_step(client, haul, "complete")
    await publisher.run_tasks(context)

    rows = await list_rows(context, select(JobEvent.to_status).order_by(JobEvent.id))

    assert [row.to_status for row in rows] == [
        "searching",
        "assigned",
        "en_route_pickup",
        "loaded",
        "delivered",
        "paid",
    ]


async def test_complete_logs_distance_from_dropoff(client, context):
    haul = await create_loaded_job(client, context)
    await upload_job_photo(client, haul.driver, job_id=haul.job_id, purpose="delivery")

    await send_step(client, haul, "complete", position=dict(move_north(DROPOFF, 2000)))

    statement = select(JobEvent.distance_from_stop_m).where(JobEvent.action == JobAction.COMPLETE)
    assert await list_rows(context, statement) == [(2000,)]


async def test_queued_start_keeps_its_device_time(client, context, clock):
    haul = await create_assigned_job(client, context)
    await upload_job_photo(client, haul.driver, job_id=haul.job_id, purpose="pickup")
    device_time = get_current_time() + timedelta(minutes=5)
    clock.shift(3600)

    await send_step(client, haul, "start", deviceTime=device_time.isoformat())

    assert (await fetch_job(client, haul))["loadedAt"] == "2027-01-13T10:05:00-05:00"


async def test_driver_loses_doors_and_note_when_job_ends(client, context):
    haul = await create_delivered_job(client, context)

    job = await fetch_job(client, haul, viewer=haul.driver)

    assert (job["pickup"]["label"], job["pickup"]["contactPhone"]) == ("5th St NE", None)
    assert (job["dropoff"]["unit"], job["note"]) == (None, None)


async def test_driver_does_not_see_payment_status_of_customer(client, context):
    haul = await create_delivered_job(client, context)

    assert (await fetch_job(client, haul, viewer=haul.driver))["paymentStatus"] is None


async def test_customer_loses_driver_position_when_job_ends(client, context):
    haul = await create_delivered_job(client, context)

    assert (await fetch_job(client, haul))["driverPosition"] is None


async def test_fifth_pickup_photo_is_refused(client, context):
    haul = await create_assigned_job(client, context)

    responses = [await upload_job_photo(client, haul.driver, job_id=haul.job_id, purpose="pickup") for _ in range(5)]

    assert [response.status_code for response in responses] == [200, 200, 200, 200, 409]


async def test_photo_records_distance_from_stop(client, context):
    haul = await create_assigned_job(client, context)

    await upload_job_photo(client, haul.driver, job_id=haul.job_id, purpose="pickup", **dict(move_north(PICKUP, 12)))

    assert await list_rows(context, select(Photo.distance_from_stop_m)) == [(12,)]


async def test_photo_is_deleted_before_its_step(client, context):
    haul = await create_assigned_job(client, context)
    photo = (await upload_job_photo(client, haul.driver, job_id=haul.job_id, purpose="pickup")).json()

    await client.delete(f"/jobs/{haul.job_id}/photos/{photo['id']}", headers=haul.driver.headers)

    assert (await fetch_job(client, haul))["photos"] == []


async def test_photo_stays_after_its_step(client, context):
    haul = await create_loaded_job(client, context)
    [photo] = (await fetch_job(client, haul))["photos"]

    await client.delete(f"/jobs/{haul.job_id}/photos/{photo['id']}", headers=haul.driver.headers)

    assert (await fetch_job(client, haul))["photos"] == [photo]


async def test_queued_photos_of_two_jobs_replayed_twice_land_once_on_right_job(client, context):
    first_haul = await create_assigned_job(client, context)
    await cancel_job(client, first_haul, expected_fee_cents=1000)
    second_haul = await create_assigned_job(client, context, driver=first_haul.driver)
    queue = [(first_haul, uuid4()), (second_haul, uuid4())]

    for haul, photo_id in queue * 2:
        await upload_job_photo(client, haul.driver, job_id=haul.job_id, purpose="pickup", photo_id=photo_id)

    for haul, photo_id in queue:
        assert [photo["id"] for photo in (await fetch_job(client, haul))["photos"]] == [str(photo_id)]


async def test_start_after_cancellation_leaves_job_cancelled(client, context):
    haul = await create_assigned_job(client, context)
    await cancel_job(client, haul, expected_fee_cents=1000)

    result = (await finish_step(client, haul, "start")).json()

    assert (result["outcome"], result["job"]["status"], len(result["job"]["photos"])) == ("superseded", "cancelled", 1)


async def test_late_steps_open_one_support_thread(client, context):
    haul = await create_assigned_job(client, context)
    await cancel_job(client, haul, expected_fee_cents=1000)

    results = [(await finish_step(client, haul, step)).json() for step in ("start", "start", "complete")]

    [thread_id] = {result["supportThreadId"] for result in results}
    assert thread_id is not None


async def test_start_after_replacement_reveals_and_changes_nothing(client, context):
    haul = await create_assigned_job(client, context)
    agent = await create_agent(context)
    await client.post(f"/ops/jobs/{haul.job_id}/replace-driver", json={"reason": "No answer"}, headers=agent.headers)

    result = (await finish_step(client, haul, "start")).json()

    job = await fetch_job(client, haul)
    assert (result["outcome"], result["job"]) == ("superseded", None)
    assert (job["status"], job["photos"]) == ("searching", [])


async def test_other_driver_cannot_add_photo(client, context):
    haul = await create_assigned_job(client, context)

    response = await upload_job_photo(client, await create_driver(context), job_id=haul.job_id, purpose="pickup")

    assert response.status_code == 404


@pytest.mark.parametrize("purpose", ["pickup", "delivery"])
async def test_new_photo_after_its_step_is_refused(client, context, purpose):
    haul = await create_delivered_job(client, context)

    response = await upload_job_photo(client, haul.driver, job_id=haul.job_id, purpose=purpose)

    assert (response.status_code, response.json().get("code")) == (409, "job_state_changed")


async def test_replayed_photo_after_its_step_returns_first_upload(client, context):
    haul = await create_loaded_job(client, context)
    [photo] = (await fetch_job(client, haul))["photos"]

    response = await upload_job_photo(client, haul.driver, job_id=haul.job_id, purpose="pickup", photo_id=photo["id"])

    assert response.json() == photo


async def test_queued_delivery_photo_is_kept_after_ops_completes_job(client, context):
    haul = await create_loaded_job(client, context)
    body = {"reason": "Confirmed by phone", "chargeCents": 5600, "driverPayCents": 4760}
    agent = await create_agent(context)
    (await client.post(f"/ops/jobs/{haul.job_id}/complete", json=body, headers=agent.headers)).raise_for_status()

    response = await upload_job_photo(client, haul.driver, job_id=haul.job_id, purpose="delivery")

    assert response.status_code == 200


async def test_queued_retake_of_fourth_photo_does_not_block_late_start(client, context):
    haul = await create_assigned_job(client, context)
    for _ in range(4):
        photo = (await upload_job_photo(client, haul.driver, job_id=haul.job_id, purpose="pickup")).json()
    await cancel_job(client, haul, expected_fee_cents=1000)
    await client.delete(f"/jobs/{haul.job_id}/photos/{photo['id']}", headers=haul.driver.headers)

    result = (await finish_step(client, haul, "start")).json()

    assert (result["outcome"], len(result["job"]["photos"])) == ("superseded", 5)


async def test_ninth_pickup_photo_after_cancellation_is_refused(client, context):
    haul = await create_assigned_job(client, context)
    await cancel_job(client, haul, expected_fee_cents=1000)

    responses = [await upload_job_photo(client, haul.driver, job_id=haul.job_id, purpose="pickup") for _ in range(9)]

    assert [response.status_code for response in responses] == [200] * 8 + [409]
