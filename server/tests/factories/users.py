from dataclasses import dataclass
from datetime import date
from uuid import UUID, uuid4

from longbed.domains.auth.sessions import authenticate_token, create_session_token
from longbed.domains.drivers.models import BackgroundCheck, DriverProfile, DriverStatus
from longbed.domains.tracking.presence import set_online
from longbed.domains.users.models import Role, User
from tests.factories.areas import PICKUP, get_or_create_area


@dataclass(frozen=True)
class Account:
    """A stored user with a session."""

    user: User
    token: str

    @property
    def id(self) -> UUID:
        return self.user.id

    @property
    def headers(self):
        return {"Authorization": f"Bearer {self.token}"}


async def create_customer(context, **overrides):
    async with context.open_session() as session:
        user = User(**{"email": f"{uuid4().hex[:12]}@example.com", "display_name": "Sam Rivera"} | overrides)
        session.add(user)
        await session.flush()
        return Account(user, await create_session_token(session, context.settings, user=user))


async def create_second_session(context, account):
    async with context.open_session() as session:
        return Account(account.user, await create_session_token(session, context.settings, user=account.user))


async def get_principal(context, account):
    async with context.open_session() as session:
        return await authenticate_token(session, context.settings, token=account.token)


async def create_agent(context):
    return await create_customer(context, display_name="Olive Park", roles=[Role.CUSTOMER, Role.OPS])


async def create_driver(context, *, position=PICKUP, **profile_overrides):
    """Create an approved driver who is Online at `position`, or has never been Online when it is None."""
    driver = await create_customer(context, display_name="Dana Brooks", roles=[Role.CUSTOMER, Role.DRIVER])
    area = await get_or_create_area(context)
    profile_values = {
        "status": DriverStatus.APPROVED,
        "legal_name": "Dana Brooks",
        "date_of_birth": date(1990, 5, 17),
        "truck_make": "Ford",
        "truck_model": "F-150",
        "truck_year": 2021,
        "plate": "GH 4821",
        "insurance_expires_on": date(2030, 1, 1),
        "background_check": BackgroundCheck.CLEAR,
    }
    async with context.open_session() as session:
        session.add(DriverProfile(user_id=driver.id, service_area_id=area.id, **profile_values | profile_overrides))
        if position is not None:
            await set_online(session, principal=await get_principal(context, driver), position=position)
    return driver


async def delete_account(client, account):
    return await client.delete("/me", headers=account.headers)
