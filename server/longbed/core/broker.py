"""Redis as the carrier of socket events (pub/sub) and of Celery tasks."""

import asyncio
import logging
from enum import StrEnum

from celery import Celery
from kombu import Queue
from kombu.exceptions import OperationalError
from redis.asyncio import Redis
from redis.asyncio.retry import Retry
from redis.backoff import NoBackoff
from redis.exceptions import RedisError

from longbed.core.database import list_enum_values
from longbed.core.outbox import Outbox, PendingEvent, PendingTask
from longbed.core.settings import Settings

REDIS_TIMEOUT_S = 2

logger = logging.getLogger(__name__)


class TaskQueue(StrEnum):
    GENERAL = "general"
    # Offers and deadlines. Its own worker keeps them on time while a gateway or SMTP outage blocks the other tasks.
    MATCHING = "matching"


def create_redis_client(settings: Settings) -> Redis:
    return Redis.from_url(
        settings.redis_url,
        decode_responses=True,
        socket_connect_timeout=REDIS_TIMEOUT_S,
        socket_timeout=REDIS_TIMEOUT_S,
        retry=Retry(NoBackoff(), retries=1),
    )


def create_celery_client(settings: Settings) -> Celery:
    celery = Celery("longbed", broker=settings.redis_url, set_as_current=False)
    celery.conf.update(
        task_ignore_result=True,
        task_queues=[Queue(name, routing_key=name) for name in list_enum_values(TaskQueue)],
        task_default_queue=TaskQueue.GENERAL.value,
        task_routes={"advance_*": {"queue": TaskQueue.MATCHING.value}},
        broker_connection_retry_on_startup=True,
        broker_connection_max_retries=None,
        broker_transport_options={
            "global_keyprefix": f"{settings.redis_namespace}:",
            "socket_connect_timeout": REDIS_TIMEOUT_S,
        },
    )
    return celery


def get_event_channel(settings: Settings) -> str:
    return f"{settings.redis_namespace}:events"


def encode_event(event: PendingEvent) -> str:
    return f"{','.join(event.audiences)} {event.payload}"


def decode_event(message: str) -> PendingEvent:
    audiences, payload = message.split(" ", 1)
    return PendingEvent(tuple(audiences.split(",")), payload)


class RedisPublisher:
    def __init__(self, settings: Settings, redis: Redis) -> None:
        self.redis = redis
        self.channel = get_event_channel(settings)
        self.celery = create_celery_client(settings)

    async def publish(self, outbox: Outbox) -> None:
        try:
            for event in outbox.events:
                await self.redis.publish(self.channel, encode_event(event))
            if outbox.tasks:
                await asyncio.to_thread(self.send_tasks, outbox.tasks)
        except (RedisError, OperationalError):
            # The transaction is committed, so the request must succeed: periodic tasks find the due work,
            # and clients resync when their sockets reconnect.
            logger.exception("publish failed: event_count=%d task_count=%d", len(outbox.events), len(outbox.tasks))

    def send_tasks(self, tasks: list[PendingTask]) -> None:
        for task in tasks:
            self.celery.send_task(
                task.name, args=task.arguments, countdown=task.countdown_s or None, retry=False, argsrepr="[...]"
            )
