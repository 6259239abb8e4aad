from uuid import UUID

from longbed.core.push import PushPayload


class FakePushGateway:
    """Records device tokens and notifications in memory."""

    def __init__(self) -> None:
        self.user_ids_by_token: dict[str, UUID] = {}
        self.sent: list[tuple[UUID, PushPayload]] = []

    async def register(self, user_id: UUID, token: str) -> None:
        self.user_ids_by_token[token] = user_id

    async def unregister(self, user_id: UUID, token: str | None = None) -> None:
        for stored_token, owner_id in list(self.user_ids_by_token.items()):
            if owner_id == user_id and token in (None, stored_token):
                del self.user_ids_by_token[stored_token]

    async def send(self, user_id: UUID, payload: PushPayload) -> None:
        self.sent.append((user_id, payload))
