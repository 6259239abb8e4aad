from uuid import UUID, uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from longbed.core.outbox import publish_event
from longbed.domains.ledger.models import LedgerEntry, LedgerKind
from longbed.domains.ledger.schemas import EarningsUpdatedEvent


def append_ledger_entry(
    session: AsyncSession,
    *,
    driver_id: UUID,
    job_id: UUID,
    kind: LedgerKind,
    amount_cents: int,
    reason: str | None = None,
    entry_id: UUID | None = None,
) -> None:
    session.add(
        LedgerEntry(
            id=entry_id or uuid4(),
            driver_id=driver_id,
            job_id=job_id,
            kind=kind,
            amount_cents=amount_cents,
            reason=reason,
        )
    )
    publish_event(session, EarningsUpdatedEvent(), user_ids=[driver_id])
