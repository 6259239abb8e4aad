import logging
import time
from uuid import uuid4

from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send
from structlog.contextvars import bound_contextvars

from longbed.api.errors import build_error_response
from longbed.core.errors import InternalError

REQUEST_ID_HEADER = "X-Request-Id"

logger = logging.getLogger("longbed.requests")


class RequestLogMiddleware:
    """Gives each request an id and logs it by route template: a path or query can hold an address or a token."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        request_id = uuid4().hex
        started_at = time.perf_counter()
        status_code: int | None = None

        async def send_with_request_id(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                MutableHeaders(scope=message).append(REQUEST_ID_HEADER, request_id)
            await send(message)

        with bound_contextvars(request_id=request_id):
            try:
                await self.app(scope, receive, send_with_request_id)
            except Exception:
                logger.exception("unhandled error")
                if status_code is None:
                    # Starlette's own 500 is sent outside this middleware, as plain text without the request id.
                    error = InternalError(f"request_id={request_id} failed unexpectedly")
                    await build_error_response(error)(scope, receive, send_with_request_id)
                raise
            finally:
                fields = {
                    "method": scope["method"],
                    "route": getattr(scope.get("route"), "path", None),
                    "status_code": status_code,
                    "duration_ms": round((time.perf_counter() - started_at) * 1000, 1),
                }
                logger.info("request", extra=fields)
