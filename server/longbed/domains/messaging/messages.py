"""Storing and listing messages. Job chat and support both use these functions."""

from datetime import timedelta
from functools import partial
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from longbed.core.clock import get_current_time
from longbed.core.errors import ConflictError
from longbed.core.pagination import fetch_page
from longbed.core.schemas import Page
from longbed.core.settings import Settings
from longbed.domains.messaging.models import Message, Thread
from longbed.domains.messaging.schemas import MessageResponse, SendMessageRequest
from longbed.domains.photos.models import PhotoPurpose
from longbed.domains.photos.schemas import PhotoResponse
from longbed.domains.photos.service import attach_photos
from longbed.domains.photos.storage import build_photo_url
from longbed.domains.users.models import User

PREVIEW_LENGTH = 140


class MessageIdInUseError(ConflictError):
    code = "message_id_in_use"


def build_message_response(settings: Settings, message: Message) -> MessageResponse:
    return MessageResponse(
        id=message.id,
        thread_id=message.thread_id,
        sender_id=message.sender_id,
        sender_first_name=message.sender.first_name,
        body=message.body,
        photos=[
            PhotoResponse(
                id=photo_id,
                purpose=PhotoPurpose.MESSAGE,
                url=build_photo_url(settings, photo_id),
                taken_at=message.sent_at,
            )
            for photo_id in message.photo_ids
        ],
        sent_at=message.sent_at,
    )


async def find_sent_message(session: AsyncSession, *, message_id: UUID, sender: User) -> Message | None:
    """Return the message that an earlier attempt stored. Call it under the lock that serializes the sends."""
    message = await session.get(Message, message_id, options=[joinedload(Message.sender)])
    if message is not None and message.sender_id != sender.id:
        raise MessageIdInUseError(f"id={message_id} belongs to another user's message")
    return message


async def append_message(
    session: AsyncSession, *, thread: Thread, sender: User, recipient_id: UUID | None, request: SendMessageRequest
) -> Message:
    """Add a message to the locked `thread`."""
    photos = await attach_photos(session, photo_ids=request.photo_ids, owner_id=sender.id, purpose=PhotoPurpose.MESSAGE)
    message = Message(
        id=request.id,
        thread_id=thread.id,
        sender=sender,
        recipient_id=recipient_id,
        body=request.body,
        photo_ids=[photo.id for photo in photos],
        # Keeps the order of arrival when the clocks of two API hosts differ.
        sent_at=max(get_current_time(), thread.last_message_at + timedelta(microseconds=1)),
    )
    session.add(message)
    thread.last_message_at = message.sent_at
    thread.last_message_preview = " ".join(request.body.split())[:PREVIEW_LENGTH] or "Photo"
    await session.flush()
    return message


async def list_messages(
    session: AsyncSession, settings: Settings, *conditions: ColumnElement[bool], cursor: str | None, limit: int
) -> Page[MessageResponse]:
    """Return the messages of the threads that match `conditions`, newest first."""
    return await fetch_page(
        session,
        select(Message).join(Thread).where(*conditions).options(joinedload(Message.sender)),
        order_by=(Message.sent_at, Message.id),
        cursor=cursor,
        limit=limit,
        build_item=partial(build_message_response, settings),
    )
