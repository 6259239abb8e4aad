"""Support threads, as their user sees them."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from longbed.core.clock import get_current_time
from longbed.core.errors import InvalidRequestError, NotFoundError
from longbed.core.outbox import publish_event
from longbed.core.pagination import fetch_page
from longbed.core.schemas import Page
from longbed.core.settings import Settings
from longbed.domains.jobs.models import Job
from longbed.domains.jobs.service import get_job
from longbed.domains.matching.parties import match_any_party
from longbed.domains.messaging.messages import append_message, build_message_response, find_sent_message
from longbed.domains.messaging.models import IS_SUPPORT_THREAD, SupportTopic, Thread, ThreadStatus
from longbed.domains.messaging.schemas import (
    CreateSupportThreadRequest,
    MessageNewEvent,
    MessageResponse,
    SendMessageRequest,
    SupportThreadResponse,
    SupportThreadSummary,
    ThreadJob,
    ThreadUpdatedEvent,
)
from longbed.domains.notifications.service import enqueue_push
from longbed.domains.photos.service import build_photo_response, list_job_photos
from longbed.domains.users.models import User

DAMAGE_REPORT_WINDOW = timedelta(days=14)


class DamageNotReportableError(InvalidRequestError):
    code = "damage_not_reportable"


class DamageWindowClosedError(InvalidRequestError):
    code = "damage_window_closed"


async def load_thread(
    session: AsyncSession, *conditions: ColumnElement[bool], thread_id: UUID, should_lock: bool = False
) -> Thread:
    """Return the support thread with its user and assignee. One that fails `conditions` is reported as missing."""
    statement = select(Thread).where(Thread.id == thread_id, IS_SUPPORT_THREAD, *conditions)
    if should_lock:
        statement = statement.with_for_update(of=Thread, key_share=True)
    thread = await session.scalar(
        statement.options(joinedload(Thread.user), joinedload(Thread.assignee)).execution_options(
            populate_existing=True
        )
    )
    if thread is None:
        raise NotFoundError(f"thread_id={thread_id} does not exist")
    return thread


async def insert_thread(
    session: AsyncSession, *, thread_id: UUID, user_id: UUID, job_id: UUID | None, topic: SupportTopic
) -> Thread:
    """Create and lock a support thread, or lock the one that an earlier attempt with `thread_id` created."""
    await session.execute(
        insert(Thread)
        .values(id=thread_id, user_id=user_id, job_id=job_id, topic=topic, status=ThreadStatus.WAITING)
        .on_conflict_do_nothing()
    )
    return await load_thread(session, Thread.user_id == user_id, thread_id=thread_id, should_lock=True)


def publish_thread_update(session: AsyncSession, thread: Thread) -> None:
    publish_event(session, ThreadUpdatedEvent(thread_id=thread.id), user_ids=[thread.user_id], include_ops=True)


def set_thread_status(session: AsyncSession, thread: Thread, status: ThreadStatus) -> None:
    """Change the status. A further message of a waiting user keeps their position in the queue."""
    if thread.status != status:
        thread.status = status
        thread.status_changed_at = get_current_time()
    publish_thread_update(session, thread)


async def send_thread_message(
    session: AsyncSession, settings: Settings, *, thread: Thread, sender: User, request: SendMessageRequest
) -> MessageResponse:
    """Add the user's or an agent's message to the locked `thread`, which reopens it."""
    message = await find_sent_message(session, message_id=request.id, sender=sender)
    if message is None:
        is_from_agent = sender.id != thread.user_id
        recipient_id = thread.user_id if is_from_agent else None
        message = await append_message(
            session, thread=thread, sender=sender, recipient_id=recipient_id, request=request
        )
        set_thread_status(session, thread, ThreadStatus.ANSWERED if is_from_agent else ThreadStatus.WAITING)
        if is_from_agent:
            title = f"{sender.first_name} from Longbed Support"
            preview = thread.last_message_preview
            enqueue_push(session, user_id=thread.user_id, title=title, body=preview, path=f"support/{thread.id}")
        response = build_message_response(settings, message)
        event = MessageNewEvent(channel="support", channel_id=thread.id, message=response)
        publish_event(session, event, user_ids=[thread.user_id], include_ops=True)
    return build_message_response(settings, message)


async def send_support_message(
    session: AsyncSession, settings: Settings, *, thread_id: UUID, sender: User, request: SendMessageRequest
) -> MessageResponse:
    thread = await load_thread(session, Thread.user_id == sender.id, thread_id=thread_id, should_lock=True)
    return await send_thread_message(session, settings, thread=thread, sender=sender, request=request)


def check_damage_report(job: Job | None) -> None:
    if job is None or job.loaded_at is None:
        raise DamageNotReportableError("topic=damage needs the jobId of a job whose item was loaded")
    if job.ended_at is not None and get_current_time() > job.ended_at + DAMAGE_REPORT_WINDOW:
        raise DamageWindowClosedError(f"job_id={job.id} ended more than {DAMAGE_REPORT_WINDOW.days} days ago")


async def start_support_thread(
    session: AsyncSession, settings: Settings, *, user: User, request: CreateSupportThreadRequest
) -> Thread:
    topic = SupportTopic(request.topic)
    job = None if request.job_id is None else await get_job(session, match_any_party(user.id), job_id=request.job_id)
    if topic == SupportTopic.DAMAGE:
        check_damage_report(job)
    thread = await insert_thread(session, thread_id=request.id, user_id=user.id, job_id=request.job_id, topic=topic)
    await send_thread_message(session, settings, thread=thread, sender=user, request=request)
    return thread


async def list_user_threads(
    session: AsyncSession, *, user_id: UUID, cursor: str | None, limit: int
) -> Page[SupportThreadSummary]:
    return await fetch_page(
        session,
        select(Thread).where(Thread.user_id == user_id, IS_SUPPORT_THREAD),
        order_by=(Thread.last_message_at, Thread.id),
        cursor=cursor,
        limit=limit,
        build_item=SupportThreadSummary.model_validate,
    )


async def build_thread_job(
    session: AsyncSession, settings: Settings, thread: Thread, *, is_for_agent: bool
) -> ThreadJob | None:
    """Return the linked job. Its user sees the photos that the job's own screen would show them."""
    if thread.job_id is None:
        return None
    job = await get_job(session, job_id=thread.job_id)
    photos = await list_job_photos(session, job_ids=[job.id])
    current_party_ids = {job.customer_id, job.driver_id}
    visible_owner_ids = current_party_ids if thread.user_id in current_party_ids else {thread.user_id}
    return ThreadJob(
        id=job.id,
        item_description=job.item_description,
        size_tier=job.quote.size_tier,
        created_at=job.convert_to_area_time(job.created_at),
        photos=[
            build_photo_response(settings, photo)
            for photo in photos
            if is_for_agent or photo.owner_id in visible_owner_ids
        ],
    )


async def build_thread_response(session: AsyncSession, settings: Settings, thread: Thread) -> SupportThreadResponse:
    return SupportThreadResponse(
        **dict(SupportThreadSummary.model_validate(thread)),
        agent_first_name=None if thread.assignee is None else thread.assignee.first_name,
        job=await build_thread_job(session, settings, thread, is_for_agent=False),
    )
