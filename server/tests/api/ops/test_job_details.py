import polyline
import pytest

from tests.factories.areas import PICKUP, move_north
from tests.factories.jobs import (
    book_job,
    create_assigned_job,
    create_delivered_job,
    create_loaded_job,
    fetch_offer,
    respond_to_offer,
    send_ping,
)
from tests.factories.photos import upload_job_photo
from tests.factories.users import create_agent, create_driver


async def test_timeline_lists_steps_with_their_actors(client, context, publisher, fetch_as_agent):
    haul = await create_delivered_job(client, context)
    await publisher.run_tasks(context)

    timeline = (await fetch_as_agent(f"/ops/jobs/{haul.job_id}"))["timeline"]

    assert [event["action"] for event in timeline] == ["book", "accept", "depart", "start", "complete", "capture"]
    assert [event["actor"]["displayName"] for event in timeline[:2]] == ["Sam Rivera", "Dana Brooks"]
    assert timeline[0]["createdAt"] == "2027-01-13T10:00:00-05:00"


async def test_job_includes_area_timezone(client, context, fetch_as_agent):
    haul = await book_job(client, context)

    assert (await fetch_as_agent(f"/ops/jobs/{haul.job_id}"))["timezone"] == "America/New_York"


async def test_offers_are_listed_in_order(client, context, clock, fetch_as_agent):
    near_driver = await create_driver(context)
    far_driver = await create_driver(context, position=move_north(PICKUP, 2000))
    haul = await book_job(client, context)
    clock.shift(5)
    await respond_to_offer(client, near_driver, await fetch_offer(client, near_driver), "decline")

    offers = (await fetch_as_agent(f"/ops/jobs/{haul.job_id}"))["offers"]

    assert [(offer["driver"]["id"], offer["status"]) for offer in offers] == [
        (str(near_driver.id), "declined"),
        (str(far_driver.id), "pending"),
    ]


async def test_photo_has_its_distance_from_stop(client, context, fetch_as_agent):
    haul = await create_assigned_job(client, context)
    await upload_job_photo(client, haul.driver, job_id=haul.job_id, purpose="pickup", **dict(move_north(PICKUP, 120)))

    [photo] = (await fetch_as_agent(f"/ops/jobs/{haul.job_id}"))["photos"]

    assert photo["distanceFromStopM"] == 120


async def test_replaced_driver_keeps_track_and_photos(client, context, clock, fetch_as_agent):
    haul = await create_assigned_job(client, context)
    clock.shift(3)
    await send_ping(client, haul.driver, {"lat": 38.91, "lng": -77.0}, job_id=haul.job_id)
    await upload_job_photo(client, haul.driver, job_id=haul.job_id, purpose="pickup")
    await client.post(f"/jobs/{haul.job_id}/withdraw", json={"reason": "Flat tire"}, headers=haul.driver.headers)

    job = await fetch_as_agent(f"/ops/jobs/{haul.job_id}")

    assert job["driver"] is None
    assert [polyline.decode(track["polyline"]) for track in job["tracks"]] == [[(38.91, -77.0)]]
    assert [photo["owner"]["id"] for photo in job["photos"]] == [str(haul.driver.id)]


async def test_driver_position_is_hidden_after_delivery(client, context, fetch_as_agent):
    haul = await create_delivered_job(client, context)

    assert (await fetch_as_agent(f"/ops/jobs/{haul.job_id}"))["driverPosition"] is None


@pytest.mark.parametrize(
    ("create_job", "expected_actions"),
    [
        (book_job, ["ops_cancel"]),
        (create_assigned_job, ["replace_driver", "ops_cancel"]),
        (create_loaded_job, ["ops_complete", "ops_cancel"]),
        (create_delivered_job, []),
    ],
)
async def test_allowed_actions_follow_status(client, context, fetch_as_agent, create_job, expected_actions):
    haul = await create_job(client, context)

    assert (await fetch_as_agent(f"/ops/jobs/{haul.job_id}"))["allowedActions"] == expected_actions


async def test_audit_log_filters_by_target(client, context, fetch_as_agent):
    agent = await create_agent(context)
    hauls = [await book_job(client, context) for _ in range(2)]
    for haul in hauls:
        body = {"reason": "Duplicate", "chargeCents": 0, "driverPayCents": 0}
        await client.post(f"/ops/jobs/{haul.job_id}/cancel", json=body, headers=agent.headers)

    [entry] = (await fetch_as_agent("/ops/audit-entries", targetId=hauls[0].job_id))["items"]

    assert (entry["action"], entry["reason"], entry["actor"]["id"]) == ("cancel_job", "Duplicate", str(agent.id))
    assert (await fetch_as_agent("/ops/audit-entries", targetType="driver"))["items"] == []
