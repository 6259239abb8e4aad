"""A row stores the gateway call that it needs before the call is made, so that a crash only delays it."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import Index, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Mapped, mapped_column

from longbed.core.clock import get_current_time
from longbed.core.database import CreationTime, PrimaryKey

RETRY_DELAY = timedelta(seconds=20)
MAX_RETRY_DELAY = timedelta(minutes=10)
CLAIM_BATCH_SIZE = 200


class GatewayIntent:
    id: Mapped[PrimaryKey]
    created_at: Mapped[CreationTime]
    # When reconciliation repeats the stored call; None when no call is outstanding.
    retry_at: Mapped[datetime | None]
    retry_count: Mapped[int] = mapped_column(default=0)

    def schedule_retry(self) -> None:
        self.retry_count = 0
        self.retry_at = get_current_time() + RETRY_DELAY


def create_retry_index(model: type[GatewayIntent], name: str) -> Index:
    return Index(name, model.retry_at, postgresql_where=model.retry_at.is_not(None))


async def claim_due_intents(session: AsyncSession, model: type[GatewayIntent]) -> Sequence[UUID]:
    """Return the ids of rows whose call is overdue, and postpone their next retry with a growing delay."""
    now = get_current_time()
    statement = select(model).where(model.retry_at <= now).order_by(model.retry_at).limit(CLAIM_BATCH_SIZE)
    intents = (await session.scalars(statement.with_for_update(of=model, key_share=True, skip_locked=True))).all()
    for intent in intents:
        intent.retry_count += 1
        intent.retry_at = now + min(RETRY_DELAY * intent.retry_count, MAX_RETRY_DELAY)
    return [intent.id for intent in intents]
