from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from longbed.core.clock import get_current_time

# The server's time in ISO 8601, by which clients correct their clocks.
SERVER_TIME_HEADER = "X-Server-Time"
# A route that needs another value, such as a cacheable file, sets the header itself.
DEFAULT_HEADERS = {
    "Cache-Control": "no-store",
    "Content-Security-Policy": "default-src 'none'; frame-ancestors 'none'",
    "Referrer-Policy": "no-referrer",
    "Strict-Transport-Security": "max-age=31536000",
    "X-Content-Type-Options": "nosniff",
}


class ResponseHeadersMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_headers(message: Message) -> None:
            if message["type"] == "http.response.start":
                headers = MutableHeaders(scope=message)
                for name, value in DEFAULT_HEADERS.items():
                    headers.setdefault(name, value)
                headers.append(SERVER_TIME_HEADER, get_current_time().isoformat(timespec="milliseconds"))
            await send(message)

        await self.app(scope, receive, send_with_headers if scope["type"] == "http" else send)
