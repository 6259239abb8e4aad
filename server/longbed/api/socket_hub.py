"""Delivers the events that any process publishes to the sockets of this process."""

import asyncio
import logging
from collections import defaultdict
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager, suppress
from enum import IntEnum

from redis.exceptions import RedisError

from longbed.core.broker import decode_event, get_event_channel
from longbed.core.context import AppContext
from longbed.core.outbox import OPS_AUDIENCE, PendingEvent
from longbed.domains.auth.schemas import SessionRevokedEvent
from longbed.domains.auth.sessions import Principal
from longbed.domains.users.models import Role

MAX_QUEUED_EVENTS = 1000
RESUBSCRIBE_DELAY_S = 0.5
READ_TIMEOUT_S = 1
SESSION_REVOKED_PREFIX = '{"type":"session.revoked"'

logger = logging.getLogger(__name__)


class CloseCode(IntEnum):
    # The client may have missed events: it reconnects and fetches its data again.
    RESYNC = 1012
    UNAUTHENTICATED = 4401


class Subscriber:
    """The outgoing queue of one socket. A CloseCode in the queue ends the socket."""

    def __init__(self, principal: Principal) -> None:
        self.auth_session_id = principal.auth_session_id
        self.audiences = [str(principal.user.id), *([OPS_AUDIENCE] if Role.OPS in principal.user.roles else [])]
        self.queue: asyncio.Queue[str | CloseCode] = asyncio.Queue()

    def send(self, payload: str) -> None:
        if self.queue.qsize() < MAX_QUEUED_EVENTS:
            self.queue.put_nowait(payload)
        elif self.queue.qsize() == MAX_QUEUED_EVENTS:
            self.close(CloseCode.RESYNC)

    def close(self, code: CloseCode) -> None:
        self.queue.put_nowait(code)


class SocketHub:
    def __init__(self, context: AppContext) -> None:
        self.context = context
        self.subscribers_by_audience: defaultdict[str, set[Subscriber]] = defaultdict(set)
        self.is_listening = asyncio.Event()

    @contextmanager
    def subscribe(self, principal: Principal) -> Iterator[Subscriber]:
        subscriber = Subscriber(principal)
        for audience in subscriber.audiences:
            self.subscribers_by_audience[audience].add(subscriber)
        try:
            yield subscriber
        finally:
            for audience in subscriber.audiences:
                self.subscribers_by_audience[audience].discard(subscriber)
                if not self.subscribers_by_audience[audience]:
                    del self.subscribers_by_audience[audience]

    def deliver_event(self, event: PendingEvent) -> None:
        subscribers = {
            subscriber for audience in event.audiences for subscriber in self.subscribers_by_audience.get(audience, ())
        }
        if event.payload.startswith(SESSION_REVOKED_PREFIX):
            revoked_ids = SessionRevokedEvent.model_validate_json(event.payload).auth_session_ids
            for subscriber in subscribers:
                if subscriber.auth_session_id in revoked_ids:
                    subscriber.close(CloseCode.UNAUTHENTICATED)
            return
        for subscriber in subscribers:
            subscriber.send(event.payload)

    def close_sockets(self) -> None:
        for subscriber in set().union(*self.subscribers_by_audience.values()):
            subscriber.close(CloseCode.RESYNC)

    async def relay_events(self) -> None:
        while True:
            try:
                await self.read_channel()
            except RedisError as error:
                logger.warning("the event subscription failed with %s", type(error).__name__)
                self.is_listening.clear()
                self.close_sockets()
                await asyncio.sleep(RESUBSCRIBE_DELAY_S)

    async def read_channel(self) -> None:
        async with self.context.redis.pubsub() as pubsub:
            await pubsub.subscribe(get_event_channel(self.context.settings))
            while True:
                message = await pubsub.get_message(timeout=READ_TIMEOUT_S)
                if message is None:
                    continue
                if message["type"] == "message":
                    self.deliver_event(decode_event(message["data"]))
                elif message["type"] == "subscribe":
                    # The client also resubscribes by itself after a dropped connection, which loses events.
                    self.close_sockets()
                    self.is_listening.set()


@asynccontextmanager
async def open_socket_hub(context: AppContext) -> AsyncIterator[SocketHub]:
    hub = SocketHub(context)
    relay_task = asyncio.create_task(hub.relay_events())
    try:
        yield hub
    finally:
        relay_task.cancel()
        with suppress(asyncio.CancelledError):
            await relay_task
