from uuid import UUID

from longbed.core.context import AppContext
from longbed.core.email import Email
from longbed.core.push import PushPayload
from longbed.domains.users.models import User
from longbed.worker.definitions import TaskDefinition


async def send_push(context: AppContext, user_id: str, payload_json: str) -> None:
    if context.gateways.push is not None:
        await context.gateways.push.send(UUID(user_id), PushPayload.model_validate_json(payload_json))


async def unregister_device(context: AppContext, user_id: str, token: str | None = None) -> None:
    if context.gateways.push is not None:
        await context.gateways.push.unregister(UUID(user_id), token)


async def send_email(context: AppContext, user_id: str, subject: str, text: str) -> None:
    async with context.open_session() as session:
        user = await session.get_one(User, UUID(user_id))
    if user.email is not None:
        await context.gateways.email.send(Email(recipient=user.email, subject=subject, text=text))


TASKS = [TaskDefinition(send_push), TaskDefinition(unregister_device), TaskDefinition(send_email)]
