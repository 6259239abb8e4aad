from contextlib import suppress
from uuid import UUID

from redis.exceptions import RedisError
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.requests import HTTPConnection
from starlette.types import ASGIApp, Receive, Scope, Send

from longbed.api.errors import build_error_response
from longbed.core.context import AppContext
from longbed.core.errors import AppError, PayloadTooLargeError, UnauthenticatedError
from longbed.core.rate_limits import enforce_rate_limit
from longbed.domains.auth.sessions import decode_token

MAX_BODY_BYTES = 2 * 1024 * 1024
MAX_SOCKET_MESSAGE_BYTES = 32 * 1024
RATE_WINDOW_S = 60
SOCKET_BATCH_SIZE = 10


def get_client_address(connection: HTTPConnection) -> str:
    return connection.client.host if connection.client else "unknown"


async def enforce_request_rate(context: AppContext, *, subject: str, limit: int, cost: int = 1) -> None:
    # Hauls under way matter more than the limit, so it is not enforced while Redis is down.
    with suppress(RedisError):
        await enforce_rate_limit(
            context, name="requests", subject=subject, limit=limit, window_s=RATE_WINDOW_S, cost=cost
        )


class SocketRateLimiter:
    """Counts one socket's messages against its user. It reserves a batch at a time, which saves most Redis calls."""

    def __init__(self, context: AppContext, *, user_id: UUID) -> None:
        self.context = context
        self.subject = str(user_id)
        self.reserved_count = 0

    async def count_message(self) -> None:
        if self.reserved_count == 0:
            limit = self.context.settings.requests_per_user_per_minute
            await enforce_request_rate(self.context, subject=self.subject, limit=limit, cost=SOCKET_BATCH_SIZE)
            self.reserved_count = SOCKET_BATCH_SIZE
        self.reserved_count -= 1


async def enforce_limits(connection: HTTPConnection) -> None:
    """Count the request against its user, or against its client address when it has no valid token."""
    content_length = int(connection.headers.get("content-length", 0))
    if content_length > MAX_BODY_BYTES:
        raise PayloadTooLargeError(f"content_length={content_length} exceeds max_body_bytes={MAX_BODY_BYTES}")
    context: AppContext = connection.app.state.context
    settings = context.settings
    token = connection.headers.get("authorization", "").partition(" ")[2]
    try:
        subject, limit = decode_token(settings, token)["sub"], settings.requests_per_user_per_minute
    except UnauthenticatedError:
        subject, limit = get_client_address(connection), settings.requests_per_address_per_minute
    await enforce_request_rate(context, subject=subject, limit=limit)


class RequestLimitsMiddleware:
    """Refuses a request that is too large or too frequent, before its body is read."""

    def __init__(self, app: ASGIApp) -> None:
        # Stops a chunked body, which declares no length.
        self.app = RequestBodyLimitMiddleware(app, MAX_BODY_BYTES)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "lifespan":
            try:
                await enforce_limits(HTTPConnection(scope))
            except AppError as error:
                await build_error_response(error)(scope, receive, send)
                return
        await self.app(scope, receive, send)
