from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from longbed.core.clock import get_current_time

SERVER_TIME_HEADER = "X-Server-Time"


class ServerTimeMiddleware:
    """Adds the server's time in ISO 8601 to each response, so that clients can correct their clocks."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_time(message: Message) -> None:
            if message["type"] == "http.response.start":
                server_time = get_current_time().isoformat(timespec="milliseconds")
                MutableHeaders(scope=message).append(SERVER_TIME_HEADER, server_time)
            await send(message)

        await self.app(scope, receive, send_with_time if scope["type"] == "http" else send)
