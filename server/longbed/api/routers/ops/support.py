from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from longbed.api.dependencies import Context, CurrentAgent, Session
from longbed.core.pagination import DEFAULT_PAGE_SIZE, PageSize
from longbed.core.schemas import Page
from longbed.domains.messaging import inbox
from longbed.domains.messaging.job_chat import list_all_job_chats
from longbed.domains.messaging.messages import list_messages
from longbed.domains.messaging.models import Thread, ThreadStatus
from longbed.domains.messaging.schemas import (
    AssignThreadRequest,
    CreateOpsThreadRequest,
    MessageResponse,
    OpsJobChat,
    OpsThreadResponse,
    OpsThreadSummary,
    SendMessageRequest,
    ThreadParticipant,
)
from longbed.domains.messaging.support import load_thread

router = APIRouter(prefix="/ops", tags=["ops"])


@router.get("/threads")
async def list_ops_threads(
    session: Session,
    agent: CurrentAgent,
    status: ThreadStatus | None = None,
    assignee: inbox.AssigneeFilter = "anyone",
    job_id: Annotated[UUID | None, Query(alias="jobId")] = None,
    cursor: str | None = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> Page[OpsThreadSummary]:
    """List support threads: longest-waiting first for status=waiting, otherwise latest first."""
    return await inbox.list_inbox(
        session, agent=agent, status=status, assignee=assignee, job_id=job_id, cursor=cursor, limit=limit
    )


@router.post("/threads")
async def create_ops_thread(
    body: CreateOpsThreadRequest, session: Session, context: Context, agent: CurrentAgent
) -> OpsThreadResponse:
    thread = await inbox.start_thread_with_user(session, context.settings, agent=agent, request=body)
    return await inbox.build_ops_thread_response(session, context.settings, thread)


@router.get("/threads/{thread_id}")
async def get_ops_thread(thread_id: UUID, session: Session, context: Context, agent: CurrentAgent) -> OpsThreadResponse:
    thread = await load_thread(session, thread_id=thread_id)
    return await inbox.build_ops_thread_response(session, context.settings, thread)


@router.get("/threads/{thread_id}/messages")
async def list_ops_thread_messages(
    thread_id: UUID,
    session: Session,
    context: Context,
    agent: CurrentAgent,
    cursor: str | None = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> Page[MessageResponse]:
    return await list_messages(session, context.settings, Thread.id == thread_id, cursor=cursor, limit=limit)


@router.post("/threads/{thread_id}/messages")
async def reply_to_thread(
    thread_id: UUID, body: SendMessageRequest, session: Session, context: Context, agent: CurrentAgent
) -> MessageResponse:
    return await inbox.reply_to_thread(session, context.settings, thread_id=thread_id, agent=agent, request=body)


@router.get("/threads/{thread_id}/assignees")
async def list_thread_assignees(thread_id: UUID, session: Session, agent: CurrentAgent) -> list[ThreadParticipant]:
    """List the agents who may take the thread: all but its parties."""
    return await inbox.list_assignable_agents(session, await load_thread(session, thread_id=thread_id))


@router.post("/threads/{thread_id}/assign")
async def assign_thread(
    thread_id: UUID, body: AssignThreadRequest, session: Session, agent: CurrentAgent
) -> OpsThreadSummary:
    thread = await inbox.change_assignee(session, thread_id=thread_id, agent=agent, assignee_id=body.assignee_id)
    return OpsThreadSummary.model_validate(thread)


@router.post("/threads/{thread_id}/close")
async def close_thread(thread_id: UUID, session: Session, agent: CurrentAgent) -> OpsThreadSummary:
    thread = await inbox.set_thread_closed(session, thread_id=thread_id, agent=agent, is_closed=True)
    return OpsThreadSummary.model_validate(thread)


@router.post("/threads/{thread_id}/reopen")
async def reopen_thread(thread_id: UUID, session: Session, agent: CurrentAgent) -> OpsThreadSummary:
    thread = await inbox.set_thread_closed(session, thread_id=thread_id, agent=agent, is_closed=False)
    return OpsThreadSummary.model_validate(thread)


@router.get("/jobs/{job_id}/chats")
async def list_job_chats(job_id: UUID, session: Session, context: Context, agent: CurrentAgent) -> list[OpsJobChat]:
    """List the job's chats, one for each driver it has had."""
    return await list_all_job_chats(session, context.settings, job_id=job_id)
