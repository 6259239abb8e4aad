"""Dependencies are coroutines, because FastAPI runs plain functions in a thread pool."""

from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy.ext.asyncio import AsyncSession

from longbed.core.context import AppContext
from longbed.core.errors import ForbiddenError, UnauthenticatedError
from longbed.domains.auth.sessions import Principal, authenticate_token
from longbed.domains.users.models import Role, User


async def get_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context


Context = Annotated[AppContext, Depends(get_context)]


async def open_request_session(context: Context) -> AsyncIterator[AsyncSession]:
    async with context.open_session() as session:
        yield session


# scope="function" commits before the response is sent; the default scope commits after it.
Session = Annotated[AsyncSession, Depends(open_request_session, scope="function")]
BearerCredentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def get_principal(session: Session, context: Context, credentials: BearerCredentials) -> Principal:
    if credentials is None:
        raise UnauthenticatedError("the Authorization header has no bearer token")
    return await authenticate_token(session, context.settings, token=credentials.credentials)


CurrentPrincipal = Annotated[Principal, Depends(get_principal)]


def require_role(user: User, role: Role) -> User:
    if role not in user.roles:
        raise ForbiddenError(f"the user lacks role={role}")
    return user


async def get_current_user(principal: CurrentPrincipal) -> User:
    return principal.user


async def get_current_driver(principal: CurrentPrincipal) -> User:
    return require_role(principal.user, Role.DRIVER)


async def get_driver_principal(principal: CurrentPrincipal) -> Principal:
    require_role(principal.user, Role.DRIVER)
    return principal


async def get_current_agent(principal: CurrentPrincipal) -> User:
    return require_role(principal.user, Role.OPS)


CurrentUser = Annotated[User, Depends(get_current_user)]
# The driver role outlasts a suspension; operations that need an approved driver check the profile.
CurrentDriver = Annotated[User, Depends(get_current_driver)]
DriverPrincipal = Annotated[Principal, Depends(get_driver_principal)]
CurrentAgent = Annotated[User, Depends(get_current_agent)]
