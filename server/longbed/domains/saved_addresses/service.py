from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from longbed.core.errors import ConflictError, NotFoundError
from longbed.core.settings import Settings
from longbed.domains.quotes.service import build_stop
from longbed.domains.saved_addresses.models import SavedAddress
from longbed.domains.saved_addresses.schemas import SaveAddressRequest
from longbed.domains.service_areas.service import require_shared_area
from longbed.domains.users.service import lock_user

MAX_SAVED_ADDRESS_COUNT = 20


class SavedAddressLimitError(ConflictError):
    code = "saved_address_limit_reached"


class SavedAddressNameTakenError(ConflictError):
    code = "saved_address_name_taken"


async def list_saved_addresses(session: AsyncSession, *, user_id: UUID) -> Sequence[SavedAddress]:
    statement = select(SavedAddress).where(SavedAddress.user_id == user_id)
    return (await session.scalars(statement.order_by(SavedAddress.created_at, SavedAddress.name))).all()


def validate_against_others(name: str, other_addresses: Sequence[SavedAddress]) -> None:
    if len(other_addresses) >= MAX_SAVED_ADDRESS_COUNT:
        raise SavedAddressLimitError(f"the user already has {MAX_SAVED_ADDRESS_COUNT} saved addresses")
    if any(address.name.casefold() == name.casefold() for address in other_addresses):
        raise SavedAddressNameTakenError("another saved address of the user has this name")


async def save_address(
    session: AsyncSession, settings: Settings, *, user_id: UUID, address_id: UUID, request: SaveAddressRequest
) -> SavedAddress:
    """Create or replace the address. The client chooses `address_id`, so a repeated request stores one row."""
    area = await require_shared_area(session, pickup=request.stop, dropoff=request.stop)
    stop = await build_stop(session, settings, service_area_id=area.id, request=request.stop)

    # The lock on the user serializes the checks of the count and the name.
    await lock_user(session, user_id=user_id)
    address = await session.get(SavedAddress, address_id) or SavedAddress(id=address_id, user_id=user_id)
    if address.user_id != user_id:
        raise NotFoundError(f"address_id={address_id} does not exist")
    addresses = await list_saved_addresses(session, user_id=user_id)
    validate_against_others(request.name, [other for other in addresses if other.id != address_id])

    address.name = request.name
    address.stop = stop
    session.add(address)
    return address


async def delete_saved_address(session: AsyncSession, *, user_id: UUID, address_id: UUID) -> None:
    await session.execute(delete(SavedAddress).where(SavedAddress.id == address_id, SavedAddress.user_id == user_id))


async def delete_all_saved_addresses(session: AsyncSession, *, user_id: UUID) -> None:
    await session.execute(delete(SavedAddress).where(SavedAddress.user_id == user_id))
