"""Events and tasks wait on their session until it commits, and are dropped when it rolls back."""

from collections.abc import Iterable
from dataclasses import dataclass, field
from typing import Protocol
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from longbed.core.schemas import ApiModel

OPS_AUDIENCE = "ops"


@dataclass(frozen=True)
class PendingEvent:
    audiences: tuple[str, ...]
    payload: str


@dataclass(frozen=True)
class PendingTask:
    name: str
    arguments: tuple[str, ...]
    countdown_s: float = 0


@dataclass
class Outbox:
    events: list[PendingEvent] = field(default_factory=list)
    tasks: list[PendingTask] = field(default_factory=list)


class Publisher(Protocol):
    async def publish(self, outbox: Outbox) -> None: ...


class PublishingSession(AsyncSession):
    async def commit(self) -> None:
        outbox = self.info.pop("outbox", None)
        await super().commit()
        if outbox is not None:
            await self.info["publisher"].publish(outbox)

    async def rollback(self) -> None:
        self.info.pop("outbox", None)
        await super().rollback()


def get_outbox(session: AsyncSession) -> Outbox:
    outbox: Outbox = session.info.setdefault("outbox", Outbox())
    return outbox


def publish_event(
    session: AsyncSession, event: ApiModel, *, user_ids: Iterable[UUID | None] = (), include_ops: bool = False
) -> None:
    """Send `event` to the sockets of `user_ids` after the commit. None entries are skipped."""
    audiences = {str(user_id) for user_id in user_ids if user_id is not None}
    if include_ops:
        audiences.add(OPS_AUDIENCE)
    get_outbox(session).events.append(PendingEvent(tuple(audiences), event.model_dump_json()))


def enqueue_task(session: AsyncSession, name: str, *arguments: UUID | str, countdown_s: float = 0) -> None:
    """Run the worker task `name` after the commit. A task can be lost, so essential work also needs a periodic task."""
    get_outbox(session).tasks.append(PendingTask(name, tuple(map(str, arguments)), countdown_s))
