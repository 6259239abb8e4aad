from typing import Protocol
from uuid import UUID

from longbed.core.schemas import ApiModel


class PushPayload(ApiModel):
    title: str
    body: str
    # The deep link's path, such as "jobs/<id>".
    path: str


class PushGateway(Protocol):
    async def register(self, user_id: UUID, token: str) -> None:
        """Bind the device `token` to `user_id`, replacing any earlier owner of the token."""

    async def unregister(self, user_id: UUID, token: str | None = None) -> None:
        """Remove the device `token` from `user_id`, or every token of the user when it is None."""

    async def send(self, user_id: UUID, payload: PushPayload) -> None: ...
