from uuid import UUID

from fastapi import APIRouter

from longbed.api.dependencies import Context, CurrentUser, Session
from longbed.core.pagination import DEFAULT_PAGE_SIZE, PageSize
from longbed.core.schemas import Page
from longbed.domains.messaging.job_chat import describe_job_chat, list_chat_messages, send_chat_message
from longbed.domains.messaging.schemas import (
    JobChatResponse,
    MarkReadRequest,
    MessageResponse,
    SendJobMessageRequest,
    UnreadCounts,
)
from longbed.domains.messaging.unread import count_unread_messages, mark_messages_read

router = APIRouter(tags=["messages"])


@router.get("/jobs/{job_id}/chat")
async def get_job_chat(job_id: UUID, session: Session, user: CurrentUser) -> JobChatResponse:
    return await describe_job_chat(session, job_id=job_id, user=user)


@router.get("/jobs/{job_id}/messages")
async def list_job_messages(
    job_id: UUID,
    session: Session,
    context: Context,
    user: CurrentUser,
    cursor: str | None = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> Page[MessageResponse]:
    """List the chat with the job's current driver, newest first."""
    return await list_chat_messages(session, context.settings, job_id=job_id, user=user, cursor=cursor, limit=limit)


@router.post("/jobs/{job_id}/messages")
async def send_job_message(
    job_id: UUID, body: SendJobMessageRequest, session: Session, context: Context, user: CurrentUser
) -> MessageResponse:
    """Send a message. Repeating an id returns the first message."""
    return await send_chat_message(session, context.settings, job_id=job_id, sender=user, request=body)


@router.get("/messages/unread")
async def get_unread_counts(session: Session, user: CurrentUser) -> UnreadCounts:
    return await count_unread_messages(session, user_id=user.id)


@router.post("/messages/read")
async def mark_read(body: MarkReadRequest, session: Session, user: CurrentUser) -> UnreadCounts:
    await mark_messages_read(session, user_id=user.id, last_message_id=body.last_message_id)
    return await count_unread_messages(session, user_id=user.id)
