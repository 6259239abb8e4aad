"""Ready-made accounts: the test logins, the simulated drivers and the users of end-to-end tests."""

from datetime import date, timedelta

from pydantic import Field
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.payment_methods import add_test_bank_account, add_test_card
from longbed.core.clock import get_current_time
from longbed.core.context import AppContext
from longbed.core.schemas import ApiModel
from longbed.domains.drivers.models import BackgroundCheck, DriverProfile, DriverStatus
from longbed.domains.service_areas.models import ServiceArea
from longbed.domains.users.identifiers import parse_identifier
from longbed.domains.users.models import Role, User
from longbed.domains.users.service import find_user


class Truck(ApiModel):
    make: str = "Ford"
    model: str = "F-150"
    plate: str = "GH 4821"


class AccountTemplate(ApiModel):
    email: str
    display_name: str
    role: Role
    has_card: bool = True
    truck: Truck = Field(default_factory=Truck)


TEST_LOGINS = [
    AccountTemplate(email="customer@longbed.example", display_name="Sam Rivera", role=Role.CUSTOMER),
    AccountTemplate(email="driver@longbed.example", display_name="Dana Brooks", role=Role.DRIVER),
    AccountTemplate(email="ops@longbed.example", display_name="Olive Park", role=Role.OPS),
]


async def get_or_create_account(context: AppContext, template: AccountTemplate) -> User:
    identifier = parse_identifier(template.email)
    async with context.open_session() as session:
        user = await find_user(session, identifier=identifier)
        if user is not None:
            return user
        user = User(
            email=identifier.value, display_name=template.display_name, roles=sorted({Role.CUSTOMER, template.role})
        )
        session.add(user)
        await session.flush()
        if template.role == Role.DRIVER:
            await add_driver_profile(session, user=user, truck=template.truck)
    if template.role == Role.DRIVER:
        await add_test_bank_account(context, user_id=user.id)
    if template.has_card:
        await add_test_card(context, user_id=user.id)
    return user


async def add_driver_profile(session: AsyncSession, *, user: User, truck: Truck) -> None:
    session.add(
        DriverProfile(
            user_id=user.id,
            service_area_id=await session.scalar(select(ServiceArea.id).order_by(ServiceArea.name).limit(1)),
            status=DriverStatus.APPROVED,
            legal_name=user.display_name,
            date_of_birth=date(1990, 5, 17),
            truck_make=truck.make,
            truck_model=truck.model,
            truck_year=2021,
            plate=truck.plate,
            insurance_expires_on=get_current_time().date() + timedelta(days=365),
            background_check=BackgroundCheck.CLEAR,
        )
    )
