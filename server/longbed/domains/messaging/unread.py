from uuid import UUID

from sqlalchemy import bindparam, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from longbed.core.clock import get_current_time
from longbed.domains.jobs.models import Job
from longbed.domains.messaging.models import IS_SUPPORT_THREAD, Message, Thread
from longbed.domains.messaging.schemas import UnreadCounts

# The chat with a replaced driver is no longer shown, so its messages do not count.
SELECT_UNREAD_COUNTS = (
    select(Thread.id, Thread.job_id, Thread.topic, func.count().label("message_count"))
    .join(Message)
    .outerjoin(Job, Job.id == Thread.job_id)
    .where(
        Message.recipient_id == bindparam("user_id"),
        Message.read_at.is_(None),
        IS_SUPPORT_THREAD | (Thread.driver_id == Job.driver_id),
    )
    .group_by(Thread.id)
)


async def count_unread_messages(session: AsyncSession, *, user_id: UUID) -> UnreadCounts:
    rows = (await session.execute(SELECT_UNREAD_COUNTS, {"user_id": user_id})).all()
    return UnreadCounts(
        jobs={row.job_id: row.message_count for row in rows if row.topic is None},
        support_threads={row.id: row.message_count for row in rows if row.topic is not None},
    )


async def count_unread_job_messages(session: AsyncSession, *, job_id: UUID, user_id: UUID) -> int:
    return (await count_unread_messages(session, user_id=user_id)).jobs.get(job_id, 0)


async def mark_messages_read(session: AsyncSession, *, user_id: UUID, last_message_id: UUID) -> None:
    """Mark as read what the user received in the thread of `last_message_id`, up to that message."""
    last_message = aliased(Message)
    await session.execute(
        update(Message)
        .where(
            last_message.id == last_message_id,
            Message.thread_id == last_message.thread_id,
            Message.sent_at <= last_message.sent_at,
            Message.recipient_id == user_id,
            Message.read_at.is_(None),
        )
        .values(read_at=get_current_time())
        .execution_options(synchronize_session=False)
    )
