from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from longbed.core.outbox import enqueue_task
from longbed.core.push import PushPayload
from longbed.domains.durable_tasks.models import DurableTask
from longbed.domains.durable_tasks.service import delete_durable_tasks, enqueue_durable_task


def enqueue_push(session: AsyncSession, *, user_id: UUID, title: str, body: str, path: str) -> None:
    """Notify the user's devices after the commit. Opening the notification opens the deep link `path`."""
    enqueue_task(session, "send_push", user_id, PushPayload(title=title, body=body, path=path).model_dump_json())


def enqueue_email(session: AsyncSession, *, user_id: UUID, subject: str, text: str) -> None:
    """Email the user after the commit, if they have an email address."""
    enqueue_durable_task(session, "send_email", user_id, subject, text)


def enqueue_receipt(session: AsyncSession, *, job_id: UUID) -> None:
    enqueue_durable_task(session, "send_receipt", job_id)


async def delete_unsent_emails(session: AsyncSession, *, user_id: UUID) -> None:
    await delete_durable_tasks(
        session, DurableTask.name == "send_email", DurableTask.arguments.contains([str(user_id)])
    )


def enqueue_device_removal(session: AsyncSession, *, user_id: UUID, token: str | None = None) -> None:
    """Stop notifying the user's device `token` after the commit, or all of their devices when it is None."""
    enqueue_durable_task(session, "unregister_device", user_id, *([token] if token else []))


async def cancel_device_removal(session: AsyncSession, *, user_id: UUID, token: str) -> None:
    await delete_durable_tasks(
        session, DurableTask.name == "unregister_device", DurableTask.arguments == [str(user_id), token]
    )
