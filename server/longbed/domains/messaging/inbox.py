"""Support threads, as ops sees and changes them."""

from typing import Literal
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from longbed.core.errors import InvalidRequestError, NotFoundError
from longbed.core.pagination import fetch_page
from longbed.core.schemas import Page
from longbed.core.settings import Settings
from longbed.domains.audit.service import forbid_own_record, record_audit_entry
from longbed.domains.jobs.service import get_job
from longbed.domains.matching.parties import list_job_party_ids, match_any_party
from longbed.domains.messaging.messages import find_sent_message
from longbed.domains.messaging.models import IS_SUPPORT_THREAD, SupportTopic, Thread, ThreadStatus
from longbed.domains.messaging.schemas import (
    CreateOpsThreadRequest,
    MessageResponse,
    OpsThreadResponse,
    OpsThreadSummary,
    SendMessageRequest,
    ThreadParticipant,
)
from longbed.domains.messaging.support import (
    build_thread_job,
    insert_thread,
    load_thread,
    publish_thread_update,
    send_thread_message,
    set_thread_status,
)
from longbed.domains.users.models import Role, User

AssigneeFilter = Literal["anyone", "me", "unassigned"]


async def list_inbox(
    session: AsyncSession,
    *,
    agent: User,
    status: ThreadStatus | None,
    assignee: AssigneeFilter,
    job_id: UUID | None,
    cursor: str | None,
    limit: int,
) -> Page[OpsThreadSummary]:
    """Return waiting threads longest-waiting first, and any other selection latest first."""
    statement = select(Thread).where(IS_SUPPORT_THREAD if status is None else Thread.status == status)
    if assignee != "anyone":
        statement = statement.where(Thread.assignee_id == (agent.id if assignee == "me" else None))
    if job_id is not None:
        statement = statement.where(Thread.job_id == job_id)
    return await fetch_page(
        session,
        statement.options(joinedload(Thread.user), joinedload(Thread.assignee)),
        order_by=(Thread.status_changed_at, Thread.id),
        cursor=cursor,
        limit=limit,
        build_item=OpsThreadSummary.model_validate,
        is_ascending=status == ThreadStatus.WAITING,
    )


async def build_ops_thread_response(session: AsyncSession, settings: Settings, thread: Thread) -> OpsThreadResponse:
    job = await build_thread_job(session, settings, thread, is_for_agent=True)
    return OpsThreadResponse(**dict(OpsThreadSummary.model_validate(thread)), job=job)


async def list_party_ids(session: AsyncSession, thread: Thread) -> list[UUID]:
    """Return the ids of the thread's user and of its job's parties."""
    if thread.job_id is None:
        return [thread.user_id]
    job = await get_job(session, job_id=thread.job_id)
    return [thread.user_id, *await list_job_party_ids(session, job)]


async def forbid_own_thread(session: AsyncSession, *, agent: User, thread: Thread) -> None:
    forbid_own_record(agent, *await list_party_ids(session, thread))


async def list_assignable_agents(session: AsyncSession, thread: Thread) -> list[ThreadParticipant]:
    party_ids = await list_party_ids(session, thread)
    agents = await session.scalars(
        select(User).where(User.roles.contains([Role.OPS]), User.deleted_at.is_(None)).order_by(User.display_name)
    )
    return [ThreadParticipant.model_validate(agent) for agent in agents if agent.id not in party_ids]


async def lock_thread_for_agent(session: AsyncSession, *, thread_id: UUID, agent: User) -> Thread:
    thread = await load_thread(session, thread_id=thread_id, should_lock=True)
    await forbid_own_thread(session, agent=agent, thread=thread)
    return thread


def audit_thread_action(session: AsyncSession, *, agent: User, thread: Thread, action: str) -> None:
    record_audit_entry(session, actor=agent, action=action, target_type="thread", target_id=thread.id)


async def reply_to_thread(
    session: AsyncSession, settings: Settings, *, thread_id: UUID, agent: User, request: SendMessageRequest
) -> MessageResponse:
    """Send an agent's message. The first agent to answer an unassigned thread takes it."""
    thread = await lock_thread_for_agent(session, thread_id=thread_id, agent=agent)
    if await find_sent_message(session, message_id=request.id, sender=agent) is None:
        thread.assignee = thread.assignee or agent
        audit_thread_action(session, agent=agent, thread=thread, action="answer_thread")
    return await send_thread_message(session, settings, thread=thread, sender=agent, request=request)


async def start_thread_with_user(
    session: AsyncSession, settings: Settings, *, agent: User, request: CreateOpsThreadRequest
) -> Thread:
    await get_job(session, match_any_party(request.user_id), job_id=request.job_id)
    if (await session.get_one(User, request.user_id)).deleted_at is not None:
        raise NotFoundError(f"user_id={request.user_id} deleted their account")
    thread = await insert_thread(
        session, thread_id=request.id, user_id=request.user_id, job_id=request.job_id, topic=SupportTopic.GENERAL
    )
    await reply_to_thread(session, settings, thread_id=thread.id, agent=agent, request=request)
    return thread


async def change_assignee(session: AsyncSession, *, thread_id: UUID, agent: User, assignee_id: UUID | None) -> Thread:
    thread = await lock_thread_for_agent(session, thread_id=thread_id, agent=agent)
    assignee = None
    if assignee_id is not None:
        assignee = await session.get(User, assignee_id)
        if assignee is None or Role.OPS not in assignee.roles:
            raise InvalidRequestError(f"assignee_id={assignee_id} is not an ops user")
        await forbid_own_thread(session, agent=assignee, thread=thread)
    thread.assignee = assignee
    record_audit_entry(
        session,
        actor=agent,
        action="unassign_thread" if assignee is None else "assign_thread",
        target_type="thread",
        target_id=thread.id,
        details={"assignee_id": None if assignee is None else str(assignee.id)},
    )
    publish_thread_update(session, thread)
    return thread


async def set_thread_closed(session: AsyncSession, *, thread_id: UUID, agent: User, is_closed: bool) -> Thread:
    """Close the thread, or put a closed one back in the queue. A repeat changes nothing."""
    thread = await lock_thread_for_agent(session, thread_id=thread_id, agent=agent)
    if (thread.status == ThreadStatus.CLOSED) != is_closed:
        set_thread_status(session, thread, ThreadStatus.CLOSED if is_closed else ThreadStatus.WAITING)
        action = "close_thread" if is_closed else "reopen_thread"
        audit_thread_action(session, agent=agent, thread=thread, action=action)
    return thread
