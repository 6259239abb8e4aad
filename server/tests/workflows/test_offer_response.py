import json
from datetime import timedelta

from longbed.core.clock import get_current_time
from longbed.core.geo import Coordinate, compute_distance_m
from longbed.worker.tasks.matching import advance_due_jobs
from tests.factories.areas import PICKUP, move_north
from tests.factories.jobs import Haul, book_job, cancel_job, fetch_job, fetch_offer, finish_step, respond_to_offer
from tests.factories.users import create_driver


async def create_offer(client, context):
    driver = await create_driver(context)
    haul = await book_job(client, context)
    return Haul(haul.job_id, haul.customer, driver), await fetch_offer(client, driver)


async def test_offer_pays_85_percent_of_fare(client, context):
    _, offer = await create_offer(client, context)

    assert offer["payCents"] == 4760


async def test_offer_hides_doors_contacts_and_note(client, context):
    _, offer = await create_offer(client, context)

    offer_text = json.dumps(offer)
    private_texts = ["924 5th", "7420 12th", '"3C"', "Robin Seller", "+12025550177", "side gate"]
    assert [text for text in private_texts if text in offer_text] == []


async def test_accept_shows_driver_to_customer(client, context):
    haul, offer = await create_offer(client, context)

    await respond_to_offer(client, haul.driver, offer)

    job = await fetch_job(client, haul)
    assert job["status"] == "en_route_pickup"
    assert (job["driver"]["firstName"], job["driver"]["truck"]) == ("Dana", "Ford F-150")


async def test_accept_reveals_door_and_note_to_driver(client, context):
    haul, offer = await create_offer(client, context)

    job = (await respond_to_offer(client, haul.driver, offer)).json()["job"]

    assert (job["pickup"]["label"], job["note"]) == ("924 5th St NE", "The side gate is open")


async def test_accept_notifies_customer(client, context, publisher):
    haul, offer = await create_offer(client, context)

    await respond_to_offer(client, haul.driver, offer)
    await publisher.run_tasks(context)

    user_id, payload = context.gateways.push.sent[-1]
    assert (user_id, payload.title, payload.path) == (haul.customer.id, "Dana is on the way", f"jobs/{haul.job_id}")


async def test_repeated_accept_returns_first_success(client, context, clock):
    haul, offer = await create_offer(client, context)
    first_response = await respond_to_offer(client, haul.driver, offer)
    clock.shift(60)

    second_response = await respond_to_offer(client, haul.driver, offer)

    assert second_response.json() == first_response.json()


async def test_accept_after_deadline_is_refused_before_worker_runs(client, context, clock):
    haul, offer = await create_offer(client, context)
    clock.shift(30)

    response = await respond_to_offer(client, haul.driver, offer)

    assert (response.status_code, response.json()["code"]) == (409, "offer_closed")


async def test_accept_after_cancellation_is_refused(client, context):
    haul, offer = await create_offer(client, context)
    await cancel_job(client, haul, expected_fee_cents=0)

    assert (await respond_to_offer(client, haul.driver, offer)).status_code == 409


async def test_accept_after_delivery_changes_nothing(client, context):
    haul, offer = await create_offer(client, context)
    await respond_to_offer(client, haul.driver, offer)
    await finish_step(client, haul, "start")
    await finish_step(client, haul, "complete")
    delivered_job = await fetch_job(client, haul)

    await respond_to_offer(client, haul.driver, offer)

    assert await fetch_job(client, haul) == delivered_job


async def test_other_driver_cannot_accept_offer(client, context):
    _, offer = await create_offer(client, context)

    assert (await respond_to_offer(client, await create_driver(context), offer)).status_code == 404


async def test_decline_offers_job_to_next_driver_at_once(client, context):
    haul, offer = await create_offer(client, context)
    next_driver = await create_driver(context, position=move_north(PICKUP, 2000))

    await respond_to_offer(client, haul.driver, offer, "decline")

    assert (await fetch_offer(client, next_driver))["jobId"] == haul.job_id


async def test_offer_shows_rounded_coordinates(client, context):
    _, offer = await create_offer(client, context)

    area_center = Coordinate(lat=offer["pickup"]["lat"], lng=offer["pickup"]["lng"])
    assert 0 < compute_distance_m(area_center, PICKUP) < offer["pickup"]["radiusM"]


async def test_offer_of_scheduled_job_shows_its_slot_in_area_time(client, context, clock):
    await book_job(client, context, scheduled_for=get_current_time() + timedelta(hours=3))
    clock.shift(timedelta(hours=2))
    driver = await create_driver(context)

    await advance_due_jobs(context)

    assert (await fetch_offer(client, driver))["scheduledFor"] == "2027-01-13T13:00:00-05:00"
