"""The chat of a job. Each driver has a thread of their own, so a replacement sees no earlier message."""

from datetime import timedelta
from itertools import groupby
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from longbed.core.clock import get_current_time
from longbed.core.errors import ConflictError
from longbed.core.outbox import publish_event
from longbed.core.schemas import Page
from longbed.core.settings import Settings
from longbed.domains.jobs.models import Job
from longbed.domains.jobs.service import get_job, lock_job
from longbed.domains.matching.parties import match_current_party
from longbed.domains.messaging.messages import append_message, build_message_response, find_sent_message, list_messages
from longbed.domains.messaging.models import Message, Thread
from longbed.domains.messaging.schemas import (
    JobChatResponse,
    MessageNewEvent,
    MessageResponse,
    OpsJobChat,
    SendJobMessageRequest,
    ThreadParticipant,
)
from longbed.domains.notifications.service import enqueue_push
from longbed.domains.users.models import User

# How long a chat stays open after its job ends: for a forgotten strap, and for messages that were queued offline.
CHAT_GRACE_PERIOD = timedelta(hours=24)


class ChatClosedError(ConflictError):
    code = "chat_closed"


class ChatRecipientChangedError(ConflictError):
    code = "chat_recipient_changed"


def is_chat_open(job: Job, counterpart: User) -> bool:
    is_in_period = job.ended_at is None or get_current_time() < job.ended_at + CHAT_GRACE_PERIOD
    return is_in_period and counterpart.deleted_at is None


def get_counterpart_id(job: Job, user: User) -> UUID | None:
    return job.driver_id if user.id == job.customer_id else job.customer_id


async def find_counterpart(session: AsyncSession, *, job: Job, user: User) -> User | None:
    counterpart_id = get_counterpart_id(job, user)
    return None if counterpart_id is None else await session.get_one(User, counterpart_id)


async def describe_job_chat(session: AsyncSession, *, job_id: UUID, user: User) -> JobChatResponse:
    job = await get_job(session, match_current_party(user.id), job_id=job_id)
    counterpart = await find_counterpart(session, job=job, user=user)
    return JobChatResponse(
        viewer_role="customer" if user.id == job.customer_id else "driver",
        counterpart_id=get_counterpart_id(job, user),
        counterpart_first_name=None if counterpart is None else counterpart.first_name,
        item_description=job.item_description,
        is_open=counterpart is not None and is_chat_open(job, counterpart),
    )


async def list_chat_messages(
    session: AsyncSession, settings: Settings, *, job_id: UUID, user: User, cursor: str | None, limit: int
) -> Page[MessageResponse]:
    job = await get_job(session, match_current_party(user.id), job_id=job_id)
    if job.driver_id is None:
        return Page(items=[])
    return await list_messages(
        session, settings, Thread.job_id == job.id, Thread.driver_id == job.driver_id, cursor=cursor, limit=limit
    )


async def get_or_create_chat(session: AsyncSession, *, job: Job) -> Thread:
    thread = await session.scalar(select(Thread).where(Thread.job_id == job.id, Thread.driver_id == job.driver_id))
    if thread is None:
        thread = Thread(user_id=job.customer_id, job_id=job.id, driver_id=job.driver_id)
        session.add(thread)
        await session.flush()
    return thread


async def send_chat_message(
    session: AsyncSession, settings: Settings, *, job_id: UUID, sender: User, request: SendJobMessageRequest
) -> MessageResponse:
    """Store and deliver a message. The job's lock serializes the sends of its chat."""
    job = await lock_job(session, match_current_party(sender.id), job_id=job_id)
    message = await find_sent_message(session, message_id=request.id, sender=sender)
    if message is None:
        if request.recipient_id not in (None, get_counterpart_id(job, sender)):
            raise ChatRecipientChangedError(f"recipient_id={request.recipient_id} is not on job_id={job_id}")
        recipient = await find_counterpart(session, job=job, user=sender)
        if recipient is None or not is_chat_open(job, recipient):
            raise ChatClosedError(f"the chat of job_id={job_id} is closed in status={job.status}")
        thread = await get_or_create_chat(session, job=job)
        message = await append_message(
            session, thread=thread, sender=sender, recipient_id=recipient.id, request=request
        )
        preview = thread.last_message_preview
        enqueue_push(session, user_id=recipient.id, title=sender.first_name, body=preview, path=f"jobs/{job.id}/chat")
        event = MessageNewEvent(channel="job", channel_id=job.id, message=build_message_response(settings, message))
        publish_event(session, event, user_ids=[sender.id, recipient.id])
    return build_message_response(settings, message)


async def list_all_job_chats(session: AsyncSession, settings: Settings, *, job_id: UUID) -> list[OpsJobChat]:
    rows = await session.execute(
        select(User, Message)
        .select_from(Thread)
        .join(Thread.driver)
        .join(Message, Message.thread_id == Thread.id)
        .where(Thread.job_id == job_id)
        .options(joinedload(Message.sender))
        .order_by(Thread.created_at, Thread.id, Message.sent_at)
    )
    return [
        OpsJobChat(
            driver=ThreadParticipant.model_validate(driver),
            messages=[build_message_response(settings, row.Message) for row in driver_rows],
        )
        for driver, driver_rows in groupby(rows, lambda row: row.User)
    ]
