"""Calls the API in this process at a simulated time, and runs the tasks that a worker would."""

from dataclasses import dataclass
from datetime import datetime
from random import Random
from typing import Any
from uuid import uuid4

from httpx import AsyncClient
from time_machine import Traveller

from dev.accounts import AccountTemplate, get_or_create_account
from longbed.core.clock import get_current_time
from longbed.core.context import AppContext
from longbed.domains.auth.sessions import create_session_token
from longbed.domains.users.models import User
from tests.fakes.publisher import RecordingPublisher

type Json = dict[str, Any]


@dataclass(frozen=True)
class Account:
    user: User
    token: str


@dataclass(frozen=True)
class SeedClient:
    context: AppContext
    http: AsyncClient
    publisher: RecordingPublisher
    clock: Traveller
    random: Random

    def advance_clock(self, *, min_s: int, max_s: int) -> None:
        self.clock.shift(self.random.randint(min_s, max_s))

    def advance_clock_to(self, time: datetime) -> None:
        self.clock.move_to(max(time, get_current_time()).timestamp())

    async def sign_in(self, template: AccountTemplate) -> Account:
        user = await get_or_create_account(self.context, template)
        async with self.context.open_session() as session:
            return Account(user, await create_session_token(session, self.context.settings, user=user))

    async def send_request(self, account: Account, method: str, path: str, **options: Any) -> Json:  # noqa: ANN401
        headers = {"Authorization": f"Bearer {account.token}"}
        response = await self.http.request(method, path, headers=headers, **options)
        if response.is_error:
            raise RuntimeError(f"{method} {path} returned status={response.status_code}: {response.text}")
        await self.publisher.run_tasks(self.context)
        return dict(response.json()) if response.content else {}

    async def get(self, account: Account, path: str, **params: str | float) -> Json:
        return await self.send_request(account, "GET", path, params=params)

    async def post(self, account: Account, path: str, **body: object) -> Json:
        return await self.send_request(account, "POST", path, json=body)

    async def post_once(self, account: Account, path: str, **body: object) -> Json:
        """Post `body` with a new idempotency key."""
        return await self.post(account, path, id=str(uuid4()), **body)

    async def upload_photo(self, account: Account, content: bytes, *, path: str = "/photos", **fields: object) -> str:
        photo_id = str(uuid4())
        files = {"file": ("photo.jpg", content, "image/jpeg")}
        await self.send_request(account, "POST", path, data={"id": photo_id, **fields}, files=files)
        return photo_id
