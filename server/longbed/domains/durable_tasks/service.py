"""Tasks that are stored with the transaction that needs them, so that an outage or a lost task only delays them."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from longbed.core.clock import get_current_time
from longbed.core.outbox import enqueue_task
from longbed.domains.durable_tasks.models import DurableTask

# Longer than one attempt can take, so that two workers never run a task at once.
MIN_RETRY_DELAY = timedelta(minutes=1)
MAX_RETRY_DELAY = timedelta(hours=1)
TASK_LIFETIME = timedelta(days=5)
DUE_BATCH_SIZE = 200


def enqueue_durable_task(session: AsyncSession, name: str, *arguments: UUID | str) -> None:
    """Run the worker task `name` after the commit, at least once."""
    task = DurableTask(id=uuid4(), name=name, arguments=list(map(str, arguments)), next_attempt_at=get_current_time())
    session.add(task)
    enqueue_task(session, "run_durable_task", task.id)


async def claim_durable_task(session: AsyncSession, *, task_id: UUID) -> DurableTask | None:
    """Return the task if it is due, and schedule the attempt that follows should this one fail."""
    now = get_current_time()
    task = await session.scalar(
        select(DurableTask).where(DurableTask.id == task_id, DurableTask.next_attempt_at <= now).with_for_update()
    )
    if task is not None:
        task.attempt_count += 1
        task.next_attempt_at = now + min(MIN_RETRY_DELAY * task.attempt_count**2, MAX_RETRY_DELAY)
    return task


async def list_due_task_ids(session: AsyncSession) -> Sequence[UUID]:
    statement = select(DurableTask.id).where(DurableTask.next_attempt_at <= get_current_time())
    return (await session.scalars(statement.order_by(DurableTask.created_at).limit(DUE_BATCH_SIZE))).all()


async def delete_durable_tasks(session: AsyncSession, *conditions: ColumnElement[bool]) -> Sequence[str]:
    """Delete the tasks that match `conditions`, and return their names."""
    return (await session.scalars(delete(DurableTask).where(*conditions).returning(DurableTask.name))).all()
