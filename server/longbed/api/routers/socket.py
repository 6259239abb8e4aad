"""The WebSocket. Its subprotocols are "longbed" and the session token, which keeps the token out of URLs."""

import asyncio
import logging

from fastapi import APIRouter, WebSocket, WebSocketDisconnect
from pydantic import TypeAdapter, ValidationError
from redis.exceptions import RedisError
from sqlalchemy.exc import SQLAlchemyError

from longbed.api.dependencies import Context
from longbed.api.middleware.request_limits import SocketRateLimiter
from longbed.api.socket_events import ClientEvent, HeartbeatAckEvent, ServerEvent, SocketErrorEvent
from longbed.api.socket_handlers import handle_client_event
from longbed.api.socket_hub import CloseCode, SocketHub, Subscriber
from longbed.core.clock import get_current_time
from longbed.core.context import AppContext
from longbed.core.errors import AppError, InvalidRequestError, UnauthenticatedError, UnavailableError
from longbed.domains.auth.sessions import Principal, authenticate_token

SUBPROTOCOL = "longbed"
SUBSCRIPTION_TIMEOUT_S = 2
CLIENT_EVENT_ADAPTER: TypeAdapter[ClientEvent] = TypeAdapter(ClientEvent)

logger = logging.getLogger(__name__)
router = APIRouter()


@router.websocket("/socket")
async def serve_socket(websocket: WebSocket, context: Context) -> None:
    subprotocols = websocket.scope["subprotocols"]
    # A refused handshake has no close code that a client can read, so the socket is accepted first.
    await websocket.accept(SUBPROTOCOL if SUBPROTOCOL in subprotocols else None)
    try:
        close_code = await run_socket(websocket, context, token=subprotocols[-1] if subprotocols else "")
        await websocket.close(close_code)
    except* WebSocketDisconnect:
        pass


async def run_socket(websocket: WebSocket, context: AppContext, *, token: str) -> CloseCode:
    hub: SocketHub = websocket.app.state.socket_hub
    try:
        await asyncio.wait_for(hub.is_listening.wait(), SUBSCRIPTION_TIMEOUT_S)
        async with context.open_session() as session:
            principal = await authenticate_token(session, context.settings, token=token)
    except UnauthenticatedError:
        return CloseCode.UNAUTHENTICATED
    except (TimeoutError, SQLAlchemyError):
        return CloseCode.RESYNC
    with hub.subscribe(principal) as subscriber:
        subscriber.send(HeartbeatAckEvent(server_time=get_current_time()).model_dump_json())
        async with asyncio.TaskGroup() as task_group:
            receive_task = task_group.create_task(receive_events(websocket, context, principal, subscriber))
            check_task = task_group.create_task(close_when_session_ends(context, subscriber, token=token))
            while isinstance(item := await subscriber.queue.get(), str):
                await websocket.send_text(item)
            receive_task.cancel()
            check_task.cancel()
    return item


async def close_when_session_ends(context: AppContext, subscriber: Subscriber, *, token: str) -> None:
    """Check the session periodically: an expiry sends no event, and a revocation's event can be lost."""
    while True:
        await asyncio.sleep(context.settings.socket_session_check_interval_s)
        try:
            async with context.open_session() as session:
                await authenticate_token(session, context.settings, token=token)
        except UnauthenticatedError:
            subscriber.close(CloseCode.UNAUTHENTICATED)
            return
        except SQLAlchemyError:
            logger.exception("a socket's session check failed")


async def receive_events(
    websocket: WebSocket, context: AppContext, principal: Principal, subscriber: Subscriber
) -> None:
    rate_limiter = SocketRateLimiter(context, user_id=principal.user.id)
    while (message := await websocket.receive())["type"] == "websocket.receive":
        reply = await handle_message(context, principal, rate_limiter, text=message.get("text") or "")
        if reply is not None:
            subscriber.send(reply.model_dump_json())
    raise WebSocketDisconnect


async def handle_message(
    context: AppContext, principal: Principal, rate_limiter: SocketRateLimiter, *, text: str
) -> ServerEvent | None:
    try:
        await rate_limiter.count_message()
        return await handle_client_event(context, principal=principal, event=CLIENT_EVENT_ADAPTER.validate_json(text))
    except ValidationError as error:
        return SocketErrorEvent(code=InvalidRequestError.code, message=error.errors()[0]["msg"])
    except AppError as error:
        return SocketErrorEvent(code=error.code, message=str(error))
    except (SQLAlchemyError, RedisError):
        logger.exception("a socket event failed")
        return SocketErrorEvent(code=UnavailableError.code, message="the event was not applied; send it again")
