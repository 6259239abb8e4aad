"""Seeds a few weeks of activity through the API. It leaves no open job and no Online driver."""

from collections.abc import Awaitable, Callable
from dataclasses import replace
from datetime import datetime, time, timedelta
from functools import partial
from random import Random

import time_machine
from httpx import ASGITransport, AsyncClient
from sqlalchemy import exists, select

from dev.accounts import TEST_LOGINS
from dev.activity_seed import sample_data
from dev.activity_seed.api_client import Account, Json, SeedClient
from dev.activity_seed.applications import onboard_driver
from dev.activity_seed.scenarios import Scenarios
from longbed.api.app import create_routed_app
from longbed.core.clock import get_current_time
from longbed.core.context import AppContext
from longbed.domains.ops.local_days import get_ops_timezone
from longbed.domains.users.models import User
from longbed.worker.tasks.payouts import run_payouts
from tests.fakes.email import FakeEmailGateway
from tests.fakes.publisher import RecordingPublisher

DAY_COUNT = 18
ADDRESS_COUNT = 24
MAX_ADDRESS_ATTEMPTS = 400
HAUL_HOURS = (9, 12, 15, 18)
# The last hours hold only the scenarios that are timed from now.
RECENT_PERIOD = timedelta(hours=9)

type ScheduledScenario = tuple[datetime, Callable[[], Awaitable[object]]]


async def find_addresses(client: SeedClient, account: Account) -> list[Json]:
    """Reverse-geocode random points of the first service area, so that the seed works on any map."""
    bounds = (await client.get(account, "/service-areas"))["items"][0]["bounds"]
    addresses: dict[str, Json] = {}
    for _ in range(MAX_ADDRESS_ATTEMPTS):
        lat = client.random.uniform(bounds["south"], bounds["north"])
        lng = client.random.uniform(bounds["west"], bounds["east"])
        place = await client.get(account, "/places/reverse", lat=lat, lng=lng)
        if place["kind"] == "address" and place["inServiceArea"]:
            addresses[place["label"]] = {"lat": lat, "lng": lng, "label": place["label"]}
        if len(addresses) == ADDRESS_COUNT:
            break
    return list(addresses.values())


async def create_scenarios(client: SeedClient) -> Scenarios:
    test_customer, test_driver, test_agent = [await client.sign_in(login) for login in TEST_LOGINS]
    return Scenarios(
        client=client,
        addresses=await find_addresses(client, test_customer),
        customers=[test_customer, *[await client.sign_in(template) for template in sample_data.CUSTOMERS]],
        drivers=[test_driver, *[await onboard_driver(client, item, agent=test_agent) for item in sample_data.DRIVERS]],
        agents=[test_agent, await client.sign_in(sample_data.SECOND_AGENT)],
    )


def build_schedule(scenarios: Scenarios, *, now: datetime) -> list[ScheduledScenario]:
    """Return the scenarios in order of time. `now` is in the service area's timezone."""
    random = scenarios.client.random

    def compute_time(days_ago: int, hour: int) -> datetime:
        return datetime.combine(now.date() - timedelta(days=days_ago), time(hour, random.randrange(50)), now.tzinfo)

    schedule: list[ScheduledScenario] = [
        (compute_time(15, 10), scenarios.cancel_during_search),
        (compute_time(13, 16), scenarios.reject_application),
        (compute_time(11, 13), scenarios.refund_damage),
        (compute_time(9, 10), scenarios.cancel_with_fee),
        (compute_time(7, 13), scenarios.fail_next_payout),
        (compute_time(4, 16), scenarios.replace_and_suspend_driver),
        (compute_time(3, 10), scenarios.pay_for_waiting),
        (compute_time(2, 13), scenarios.fail_capture),
    ]
    for days_ago in range(DAY_COUNT):
        schedule.append((compute_time(days_ago, 6), partial(run_payouts, scenarios.client.context)))
        if days_ago % 3 == 1:
            schedule.append((compute_time(days_ago, 8), scenarios.run_test_login_haul))
        hours = random.sample(HAUL_HOURS, random.randint(1, 3))
        schedule += [(compute_time(days_ago, hour), scenarios.run_random_haul) for hour in hours]
    return [
        *sorted((item for item in schedule if item[0] < now - RECENT_PERIOD), key=lambda item: item[0]),
        (now - timedelta(hours=7), scenarios.queue_documents),
        (now - timedelta(hours=4), scenarios.leave_damage_unanswered),
        (now - timedelta(hours=2), scenarios.run_test_login_haul),
        (now - timedelta(minutes=20), scenarios.leave_question_unanswered),
    ]


async def seed_activity(context: AppContext) -> None:
    """Do nothing when the database holds a user: their Online drivers, cards or edits would break the scenarios."""
    async with context.open_session() as session:
        if await session.scalar(select(exists(User))):
            return
        now = get_current_time().astimezone(await get_ops_timezone(session))

    publisher = RecordingPublisher(context.publisher)
    context = replace(context, publisher=publisher, gateways=replace(context.gateways, email=FakeEmailGateway()))
    # Without the middleware, whose request limits count real minutes.
    app = create_routed_app()
    app.state.context = context
    with time_machine.travel(now.timestamp() - timedelta(days=DAY_COUNT + 1).total_seconds(), tick=False) as clock:
        async with AsyncClient(transport=ASGITransport(app), base_url=context.settings.public_url) as http:
            client = SeedClient(context, http, publisher, clock, Random(1))
            for start_time, run_scenario in build_schedule(await create_scenarios(client), now=now):
                client.advance_clock_to(start_time)
                await run_scenario()
                await publisher.run_tasks(context)
