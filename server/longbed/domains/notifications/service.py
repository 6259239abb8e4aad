from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy.ext.asyncio import AsyncSession

from longbed.core.email import Email
from longbed.core.outbox import enqueue_task
from longbed.core.push import PushPayload

EMAIL_ADAPTER = TypeAdapter(Email)


def enqueue_push(session: AsyncSession, *, user_id: UUID, title: str, body: str, path: str) -> None:
    """Notify the user's devices after the commit. Opening the notification opens the deep link `path`."""
    enqueue_task(session, "send_push", user_id, PushPayload(title=title, body=body, path=path).model_dump_json())


def enqueue_email(session: AsyncSession, email: Email) -> None:
    enqueue_task(session, "send_email", EMAIL_ADAPTER.dump_json(email).decode())


def enqueue_device_removal(session: AsyncSession, *, user_id: UUID, token: str | None = None) -> None:
    """Stop notifying the user's device `token` after the commit, or all of their devices when it is None."""
    enqueue_task(session, "unregister_device", user_id, *([token] if token else []))
