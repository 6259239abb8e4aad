from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from longbed.core.errors import ConflictError
from longbed.core.outbox import publish_event
from longbed.domains.users.identifiers import Identifier
from longbed.domains.users.models import Role, User
from longbed.domains.users.schemas import UserUpdatedEvent


class IdentifierInUseError(ConflictError):
    code = "identifier_in_use"


async def find_user(session: AsyncSession, *, identifier: Identifier) -> User | None:
    column = User.email if identifier.channel == "email" else User.phone
    return await session.scalar(select(User).where(column == identifier.value))


async def lock_user(session: AsyncSession, *, user_id: UUID) -> None:
    """Serialize changes to the user's records, such as their cards and payouts, until the commit."""
    await session.execute(select(User.id).where(User.id == user_id).with_for_update(key_share=True))


async def is_user_deleted(session: AsyncSession, *, user_id: UUID) -> bool:
    return await session.scalar(select(User.deleted_at).where(User.id == user_id)) is not None


async def get_or_create_user(session: AsyncSession, *, identifier: Identifier) -> User:
    user = await find_user(session, identifier=identifier)
    if user is None:
        user = User()
        set_identifier(user, identifier)
        session.add(user)
        await session.flush()
    return user


async def link_identifier(session: AsyncSession, *, user: User, identifier: Identifier) -> None:
    """Give `user` a verified `identifier`, replacing their earlier one of the same channel."""
    owner = await find_user(session, identifier=identifier)
    if owner is not None and owner.id != user.id:
        raise IdentifierInUseError(f"the {identifier.channel} identifier belongs to another user")
    set_identifier(user, identifier)


def set_identifier(user: User, identifier: Identifier) -> None:
    if identifier.channel == "email":
        user.email = identifier.value
    else:
        user.phone = identifier.value


def rename_user(user: User, *, display_name: str) -> None:
    user.display_name = " ".join(display_name.split())


def grant_role(session: AsyncSession, *, user: User, role: Role) -> None:
    if role not in user.roles:
        user.roles = [*user.roles, role]
    publish_event(session, UserUpdatedEvent(), user_ids=[user.id])
