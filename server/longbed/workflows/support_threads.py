from uuid import UUID, uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from longbed.domains.messaging.messages import append_message
from longbed.domains.messaging.models import SupportTopic
from longbed.domains.messaging.schemas import SendMessageRequest
from longbed.domains.messaging.support import insert_thread, publish_thread_update


async def open_support_thread(
    session: AsyncSession, *, user_id: UUID, job_id: UUID | None, topic: SupportTopic, body: str
) -> UUID:
    """Open a thread on the user's behalf, with `body` as their first message, and return its id."""
    thread = await insert_thread(session, thread_id=uuid4(), user_id=user_id, job_id=job_id, topic=topic)
    request = SendMessageRequest(id=uuid4(), body=body)
    await append_message(session, thread=thread, sender=thread.user, recipient_id=None, request=request)
    publish_thread_update(session, thread)
    return thread.id
