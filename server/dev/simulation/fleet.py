"""Keeps simulated drivers Online near the area's center, except while a real driver is Online."""

import asyncio
import logging
from datetime import timedelta

from httpx import AsyncClient, HTTPError
from sqlalchemy import exists, select

from dev.accounts import AccountTemplate, Truck, get_or_create_account
from dev.gateways import create_dev_gateways
from dev.simulation.driver import PING_INTERVAL_S, SimulatedDriver
from longbed.core.clock import get_current_time
from longbed.core.context import AppContext, open_context
from longbed.core.geo import Coordinate
from longbed.core.settings import Settings
from longbed.domains.auth.sessions import create_session_token
from longbed.domains.tracking.models import DriverPresence
from longbed.domains.users.models import Role, User

SIMULATED_DRIVERS = [
    AccountTemplate(email=f"simulated-{index}@longbed.example", display_name=name, role=Role.DRIVER, truck=truck)
    for index, (name, truck) in enumerate(
        [
            ("Marcus Hale", Truck(make="Toyota", model="Tacoma", plate="KD 2290")),
            ("Priya Nair", Truck(make="Ram", model="1500", plate="BX 7314")),
            ("Theo Grant", Truck(make="Chevrolet", model="Silverado", plate="RW 5067")),
        ]
    )
]
# Each driver's start, in degrees of latitude and longitude from the area's center.
START_OFFSETS = [(0.012, -0.012), (0.035, -0.008), (0.004, 0.03)]

logger = logging.getLogger(__name__)


async def is_real_driver_online(context: AppContext) -> bool:
    cutoff = get_current_time() - timedelta(seconds=context.settings.driver_presence_timeout_s)
    is_simulated = exists().where(
        User.id == DriverPresence.driver_id, User.email.in_([template.email for template in SIMULATED_DRIVERS])
    )
    async with context.open_session() as session:
        statement = select(
            exists().where(DriverPresence.is_online, DriverPresence.last_seen_at > cutoff, ~is_simulated)
        )
        return bool(await session.scalar(statement))


async def fetch_start_position(client: AsyncClient, offset: tuple[float, float]) -> Coordinate:
    center = (await client.get("/service-areas")).raise_for_status().json()["items"][0]["center"]
    return Coordinate(lat=center["lat"] + offset[0], lng=center["lng"] + offset[1])


async def run_driver(context: AppContext, template: AccountTemplate, start_offset: tuple[float, float]) -> None:
    user = await get_or_create_account(context, template)
    async with context.open_session() as session:
        token = await create_session_token(session, context.settings, user=user)
    async with AsyncClient(
        base_url=context.settings.public_url, headers={"Authorization": f"Bearer {token}"}
    ) as client:
        driver = None
        while True:
            await asyncio.sleep(PING_INTERVAL_S)
            try:
                driver = driver or SimulatedDriver(client, await fetch_start_position(client, start_offset))
                await driver.run_next_action(should_be_online=not await is_real_driver_online(context))
            except HTTPError as error:
                # The API is starting or reloading, or the offer or job changed; the next action reads the new state.
                logger.info("%s retries after %s", template.email, error)


async def run_fleet(settings: Settings) -> None:
    async with open_context(settings, create_dev_gateways(settings)) as context, asyncio.TaskGroup() as task_group:
        for template, start_offset in zip(SIMULATED_DRIVERS, START_OFFSETS, strict=True):
            task_group.create_task(run_driver(context, template, start_offset))
