"""The steps of a haul, as its customer and driver take them."""

from dataclasses import dataclass
from datetime import timedelta

from dev.activity_seed.api_client import Account, Json, SeedClient
from dev.activity_seed.sample_data import CHATS, NOTES, RATINGS, SIZE_TIERS_BY_ITEM, STOP_DETAILS
from dev.simulation.driver import interpolate_route
from dev.simulation.photos import draw_job_photo
from longbed.core.clock import get_current_time
from longbed.worker.tasks.matching import advance_due_jobs

PING_SPACING_M = 150
PING_INTERVAL = timedelta(seconds=15)
# About 1.5 km from the pickup, and 30 m from a door.
DRIVER_OFFSET_DEGREES = 0.014
PARKING_OFFSET_DEGREES = 0.0003


@dataclass(frozen=True)
class Haul:
    job: Json
    customer: Account
    driver: Account

    @property
    def path(self) -> str:
        return f"/jobs/{self.job['id']}"


def pick_nearby_position(client: SeedClient, stop: Json, *, offset_degrees: float) -> dict[str, float]:
    return {axis: stop[axis] + client.random.uniform(-offset_degrees, offset_degrees) for axis in ("lat", "lng")}


async def book_job(client: SeedClient, customer: Account, *, addresses: list[Json]) -> Json:
    pickup, dropoff = (stop | client.random.choice(STOP_DETAILS) for stop in client.random.sample(addresses, 2))
    item, size_tier = client.random.choice(list(SIZE_TIERS_BY_ITEM.items()))
    quote = await client.post(customer, "/quotes", pickup=pickup, dropoff=dropoff, sizeTier=size_tier)
    cards = await client.get(customer, "/payment-methods")
    return await client.post(
        customer,
        "/jobs",
        quoteId=quote["id"],
        paymentMethodId=cards["items"][0]["id"],
        itemDescription=item,
        note=client.random.choice(NOTES),
        hasLiftingHelp=size_tier != "small",
    )


async def answer_offer(client: SeedClient, driver: Account, job: Json, *, response: str) -> None:
    """Take `driver` Online near the pickup, so that they get the job's offer, and answer it."""
    client.advance_clock(min_s=2, max_s=40)
    position = pick_nearby_position(client, job["pickup"], offset_degrees=DRIVER_OFFSET_DEGREES)
    await client.post(driver, "/driver/online", **position)
    await advance_due_jobs(client.context)
    offer = (await client.get(driver, "/driver/state"))["offer"]
    client.advance_clock(min_s=4, max_s=20)
    await client.post(driver, f"/offers/{offer['id']}/respond", response=response)
    if response == "decline":
        await client.post(driver, "/driver/offline")


async def drive_to_next_stop(client: SeedClient, haul: Haul) -> None:
    eta = (await client.get(haul.driver, haul.path))["eta"]
    pings = []
    for position, heading in interpolate_route(eta["polyline"] if eta else "", step_m=PING_SPACING_M):
        client.clock.shift(PING_INTERVAL)
        pings.append(dict(position, heading=heading, recordedAt=get_current_time().isoformat(), jobId=haul.job["id"]))
    if pings:
        await client.post(haul.driver, "/driver/pings", pings=pings)


async def finish_stop(client: SeedClient, haul: Haul, *, is_pickup: bool) -> None:
    await drive_to_next_stop(client, haul)
    client.advance_clock(min_s=240, max_s=540)
    stop_name, purpose, step = ("pickup", "pickup", "start") if is_pickup else ("dropoff", "delivery", "complete")
    position = pick_nearby_position(client, haul.job[stop_name], offset_degrees=PARKING_OFFSET_DEGREES)
    now = get_current_time().isoformat()
    content = draw_job_photo(is_in_bed=is_pickup)
    await client.upload_photo(
        haul.driver, content, path=f"{haul.path}/photos", purpose=purpose, takenAt=now, **position
    )
    await client.post(haul.driver, f"{haul.path}/{step}", deviceTime=now, position=position)


async def exchange_messages(client: SeedClient, haul: Haul) -> None:
    for sender, body in zip((haul.driver, haul.customer), client.random.choice(CHATS), strict=True):
        client.advance_clock(min_s=20, max_s=60)
        message = await client.post_once(sender, f"{haul.path}/messages", body=body)
        await client.post(sender, "/messages/read", lastMessageId=message["id"])
    await client.post(haul.driver, "/messages/read", lastMessageId=message["id"])


async def deliver_haul(client: SeedClient, haul: Haul, *, has_chat: bool) -> None:
    await answer_offer(client, haul.driver, haul.job, response="accept")
    if has_chat:
        await exchange_messages(client, haul)
    await finish_stop(client, haul, is_pickup=True)
    await finish_stop(client, haul, is_pickup=False)
    await client.post(haul.driver, "/driver/offline")


async def tip_and_rate(client: SeedClient, haul: Haul) -> None:
    client.advance_clock(min_s=60, max_s=240)
    if tip_percent := client.random.choice([0, 10, 15, 15, 20]):
        await client.post(haul.customer, f"{haul.path}/tip", amountCents=haul.job["fareCents"] * tip_percent // 100)
    stars, comment = client.random.choice(RATINGS)
    await client.post(haul.customer, "/ratings", jobId=haul.job["id"], stars=stars, comment=comment)
