from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from longbed.core.database import Base, CreationTime, PrimaryKey
from longbed.domains.jobs.models import Job


class LedgerKind(StrEnum):
    FARE_SHARE = "fare_share"
    TIP = "tip"
    CANCELLATION_SHARE = "cancellation_share"
    ADJUSTMENT = "adjustment"


class LedgerEntry(Base):
    """Money that a driver earned. Rows are only appended, and a payout claims each one once."""

    __tablename__ = "ledger_entries"
    __table_args__ = (
        Index("ix_ledger_entries_driver_id_created_at", "driver_id", "created_at", "id"),
        Index("ix_ledger_entries_unclaimed_driver_id", "driver_id", postgresql_where=text("payout_id IS NULL")),
        Index(
            "uq_ledger_entries_job_id_kind",
            "job_id",
            "kind",
            unique=True,
            postgresql_where=text("kind != 'adjustment'"),
        ),
    )

    id: Mapped[PrimaryKey]
    driver_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    job_id: Mapped[UUID] = mapped_column(ForeignKey("jobs.id"), index=True)
    kind: Mapped[LedgerKind]
    # Negative only for an adjustment.
    amount_cents: Mapped[int]
    reason: Mapped[str | None]
    created_at: Mapped[CreationTime]
    payout_id: Mapped[UUID | None] = mapped_column(ForeignKey("payouts.id"), index=True)

    job: Mapped[Job] = relationship(lazy="raise")
