from uuid import UUID

import pytest

from longbed.domains.jobs.models import Job
from longbed.domains.quotes.models import Quote
from longbed.domains.quotes.service import erase_quote_locations
from tests.factories.areas import DROPOFF, PICKUP, get_or_create_area, move_north
from tests.factories.jobs import book_job
from tests.factories.quotes import build_stop_body, create_quote
from tests.factories.users import create_customer

OUTSIDE_AREA = move_north(PICKUP, 50_000)


@pytest.fixture
async def customer(context):
    await get_or_create_area(context)
    return await create_customer(context)


async def post_quote(client, customer, **overrides):
    body = {"pickup": build_stop_body(PICKUP), "dropoff": build_stop_body(DROPOFF), "sizeTier": "medium"}
    return await client.post("/quotes", json=body | overrides, headers=customer.headers)


async def load_quote(context, quote_id):
    async with context.open_session() as session:
        return await session.get(Quote, quote_id)


async def test_medium_quote_for_ten_km_costs_56_dollars(client, customer):
    quote = (await post_quote(client, customer)).json()

    assert (quote["priceCents"], quote["distanceKm"]) == (5600, 10.0)


async def test_quote_expires_after_ten_minutes(client, customer):
    quote = (await post_quote(client, customer)).json()

    assert quote["expiresAt"] == "2027-01-13T15:10:00Z"


async def test_quote_stores_stop_details(client, context, customer):
    pickup = build_stop_body(PICKUP, unit=" 3C ", floor=3, hasElevator=True, contactPhone="(202) 555-0177")

    response = await post_quote(client, customer, pickup=pickup)

    stop = (await load_quote(context, UUID(response.json()["id"]))).pickup
    assert (stop.unit, stop.floor, stop.has_elevator, stop.contact_phone) == ("3C", 3, True, "+12025550177")


async def test_street_of_stop_on_unnamed_road_has_no_house_number(client, customer):
    quote = (await post_quote(client, customer)).json()

    assert quote["pickup"]["street"] == "Test City"


async def test_invalid_contact_phone_names_field(client, customer):
    response = await post_quote(client, customer, pickup=build_stop_body(PICKUP, contactPhone="555"))

    assert (response.status_code, list(response.json()["fields"])) == (422, ["pickup.contactPhone"])


@pytest.mark.parametrize("stop_name", ["pickup", "dropoff"])
async def test_stop_outside_area_is_refused(client, customer, stop_name):
    response = await post_quote(client, customer, **{stop_name: build_stop_body(OUTSIDE_AREA)})

    assert (response.status_code, response.json()["code"]) == (422, "out_of_service_area")


async def test_slot_is_returned_with_area_offset(client, customer):
    quote = (await post_quote(client, customer, scheduledFor="2027-01-18T07:30:00-08:00")).json()

    assert quote["scheduledFor"] == "2027-01-18T10:30:00-05:00"


@pytest.mark.parametrize("scheduled_for", ["2027-01-13T11:30:00-05:00", "2027-01-19T10:30:00-05:00"])
async def test_slot_outside_range_is_refused(client, customer, scheduled_for):
    response = await post_quote(client, customer, scheduledFor=scheduled_for)

    assert (response.status_code, response.json()["code"]) == (422, "slot_unavailable")


async def test_tier_prices_cover_every_tier(client, customer):
    body = {"pickup": dict(PICKUP), "dropoff": dict(DROPOFF)}

    tiers = (await client.post("/tier-prices", json=body, headers=customer.headers)).json()["tiers"]

    prices = [(tier["sizeTier"], tier["priceCents"]) for tier in tiers]
    assert prices == [("small", 4100), ("medium", 5600), ("large", 7600), ("extra_large", 9600)]


async def test_slot_calendar_is_in_area_time(client, context, customer):
    area = await get_or_create_area(context)

    calendar = (await client.get(f"/service-areas/{area.id}/slots", headers=customer.headers)).json()

    assert calendar["timezoneName"] == "Eastern Time"
    assert calendar["days"][0]["slots"][24]["startsAt"] == "2027-01-13T12:00:00-05:00"


async def test_unconfirmed_quote_has_no_job(client, context, customer):
    quote = await create_quote(context, customer=customer)

    response = await client.get(f"/quotes/{quote.id}/job", headers=customer.headers)

    assert response.json() == {"jobId": None}


async def test_job_of_quote_is_shown_to_its_customer_only(client, context, customer):
    haul = await book_job(client, context, customer=customer)
    async with context.open_session() as session:
        job = await session.get(Job, UUID(haul.job_id))
    other_customer = await create_customer(context)

    own_response = await client.get(f"/quotes/{job.quote_id}/job", headers=customer.headers)
    other_response = await client.get(f"/quotes/{job.quote_id}/job", headers=other_customer.headers)

    assert (own_response.json()["jobId"], other_response.json()["jobId"]) == (str(job.id), None)


async def test_erasure_removes_locations_and_keeps_price(context, customer):
    quote = await create_quote(context, customer=customer)

    async with context.open_session() as session:
        await erase_quote_locations(session, customer_id=customer.id)

    erased = await load_quote(context, quote.id)
    assert (erased.pickup.label, erased.pickup.contact_phone, erased.dropoff.lat) == ("Address removed", None, 0)
    assert (erased.polyline, erased.price_cents) == ("", 5600)
