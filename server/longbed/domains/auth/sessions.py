from dataclasses import dataclass
from datetime import timedelta
from functools import cache
from typing import Any
from uuid import UUID

import jwt
from pydantic import SecretStr
from sqlalchemy import bindparam, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from longbed.core.clock import get_current_time
from longbed.core.errors import UnauthenticatedError
from longbed.core.outbox import publish_event
from longbed.core.settings import Settings
from longbed.domains.auth.models import AuthSession
from longbed.domains.auth.schemas import SessionRevokedEvent
from longbed.domains.users.models import User
from longbed.domains.users.service import is_user_deleted

TOKEN_ALGORITHM = "HS256"

# Built once, because every authenticated request runs it.
SELECT_SESSION_USER = select(User).join(AuthSession).where(AuthSession.id == bindparam("auth_session_id"))


class AccountDeletedError(UnauthenticatedError):
    """The client erases what it stores for this user."""

    code = "account_deleted"


@dataclass(frozen=True)
class Principal:
    user: User
    auth_session_id: UUID


@cache
def load_token_key(token_secret: SecretStr) -> jwt.Key:
    return jwt.Key.load(token_secret.get_secret_value(), TOKEN_ALGORITHM)


async def create_session_token(session: AsyncSession, settings: Settings, *, user: User) -> str:
    expires_at = get_current_time() + timedelta(seconds=settings.session_lifetime_s)
    auth_session = AuthSession(user_id=user.id, expires_at=expires_at)
    session.add(auth_session)
    await session.flush()
    claims = {"sub": str(user.id), "sid": str(auth_session.id), "exp": expires_at}
    return jwt.encode(claims, load_token_key(settings.token_secret), TOKEN_ALGORITHM)


def decode_token(settings: Settings, token: str, *, should_verify_expiry: bool = True) -> dict[str, Any]:
    try:
        return jwt.decode(
            token, load_token_key(settings.token_secret), [TOKEN_ALGORITHM], {"verify_exp": should_verify_expiry}
        )
    except jwt.InvalidTokenError:
        raise UnauthenticatedError("token is malformed or expired") from None


async def authenticate_token(session: AsyncSession, settings: Settings, *, token: str) -> Principal:
    """Return the token's user in one query. A deleted user's token raises AccountDeletedError, also once expired."""
    claims = decode_token(settings, token, should_verify_expiry=False)
    auth_session_id = UUID(claims["sid"])
    user = await session.scalar(SELECT_SESSION_USER, {"auth_session_id": auth_session_id})
    if user is not None and user.deleted_at is None and claims["exp"] > get_current_time().timestamp():
        return Principal(user=user, auth_session_id=auth_session_id)
    if await is_user_deleted(session, user_id=UUID(claims["sub"])):
        raise AccountDeletedError("the token's user deleted their account")
    raise UnauthenticatedError("the token's session is expired or revoked")


async def is_session_active(session: AsyncSession, *, auth_session_id: UUID) -> bool:
    auth_session = await session.get(AuthSession, auth_session_id)
    return auth_session is not None and auth_session.expires_at > get_current_time()


async def revoke_sessions(session: AsyncSession, *, user_id: UUID, auth_session_id: UUID | None = None) -> None:
    """Revoke one session of the user, or all of them when `auth_session_id` is None, and close their sockets."""
    statement = delete(AuthSession).where(AuthSession.user_id == user_id).returning(AuthSession.id)
    if auth_session_id is not None:
        statement = statement.where(AuthSession.id == auth_session_id)
    revoked_ids = list(await session.scalars(statement))
    publish_event(session, SessionRevokedEvent(auth_session_ids=revoked_ids), user_ids=[user_id])


async def delete_expired_sessions(session: AsyncSession) -> None:
    await session.execute(delete(AuthSession).where(AuthSession.expires_at <= get_current_time()))
