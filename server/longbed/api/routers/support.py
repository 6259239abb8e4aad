from uuid import UUID

from fastapi import APIRouter

from longbed.api.dependencies import Context, CurrentUser, Session
from longbed.core.pagination import DEFAULT_PAGE_SIZE, PageSize
from longbed.core.schemas import Page
from longbed.domains.messaging import support
from longbed.domains.messaging.messages import list_messages
from longbed.domains.messaging.models import Thread
from longbed.domains.messaging.schemas import (
    CreateSupportThreadRequest,
    MessageResponse,
    SendMessageRequest,
    SupportThreadResponse,
    SupportThreadSummary,
)

router = APIRouter(prefix="/support/threads", tags=["support"])


@router.get("")
async def list_support_threads(
    session: Session, user: CurrentUser, cursor: str | None = None, limit: PageSize = DEFAULT_PAGE_SIZE
) -> Page[SupportThreadSummary]:
    return await support.list_user_threads(session, user_id=user.id, cursor=cursor, limit=limit)


@router.post("")
async def create_support_thread(
    body: CreateSupportThreadRequest, session: Session, context: Context, user: CurrentUser
) -> SupportThreadResponse:
    """Open a thread with its first message. Repeating an id returns the first thread."""
    thread = await support.start_support_thread(session, context.settings, user=user, request=body)
    return await support.build_thread_response(session, context.settings, thread)


@router.get("/{thread_id}")
async def get_support_thread(
    thread_id: UUID, session: Session, context: Context, user: CurrentUser
) -> SupportThreadResponse:
    thread = await support.load_thread(session, Thread.user_id == user.id, thread_id=thread_id)
    return await support.build_thread_response(session, context.settings, thread)


@router.get("/{thread_id}/messages")
async def list_support_messages(
    thread_id: UUID,
    session: Session,
    context: Context,
    user: CurrentUser,
    cursor: str | None = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> Page[MessageResponse]:
    thread = await support.load_thread(session, Thread.user_id == user.id, thread_id=thread_id)
    return await list_messages(session, context.settings, Thread.id == thread.id, cursor=cursor, limit=limit)


@router.post("/{thread_id}/messages")
async def send_support_message(
    thread_id: UUID, body: SendMessageRequest, session: Session, context: Context, user: CurrentUser
) -> MessageResponse:
    """Send a message, which reopens a closed thread. Repeating an id returns the first message."""
    return await support.send_support_message(session, context.settings, thread_id=thread_id, sender=user, request=body)
