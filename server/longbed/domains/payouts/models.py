from datetime import date, datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from longbed.core.database import Base, CreationTime, PrimaryKey
from longbed.domains.payments.intents import GatewayIntent, create_retry_index
from longbed.domains.users.models import User


class PayoutAccount(Base):
    """A driver's bank account. The gateway holds its number."""

    __tablename__ = "payout_accounts"
    __table_args__ = (
        Index(
            "uq_payout_accounts_current_driver_id",
            "driver_id",
            unique=True,
            postgresql_where=text("replaced_at IS NULL"),
        ),
    )

    id: Mapped[PrimaryKey]
    driver_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    gateway_reference: Mapped[str]
    bank_name: Mapped[str]
    last_four: Mapped[str]
    created_at: Mapped[CreationTime]
    replaced_at: Mapped[datetime | None]


class PayoutStatus(StrEnum):
    PENDING = "pending"
    SENT = "sent"
    FAILED = "failed"


class Payout(GatewayIntent, Base):
    __tablename__ = "payouts"
    __table_args__ = (
        UniqueConstraint("driver_id", "period_end"),
        CheckConstraint("amount_cents > 0", name="amount_is_positive"),
        Index("ix_payouts_created_at", "created_at", "id"),
        Index("ix_payouts_status_created_at", "status", "created_at", "id"),
    )

    driver_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    # The last local day whose earnings the payout covers.
    period_end: Mapped[date]
    amount_cents: Mapped[int]
    status: Mapped[PayoutStatus]
    # None when the driver had no bank account, which fails the payout.
    account_id: Mapped[UUID | None] = mapped_column(ForeignKey("payout_accounts.id"))
    # Replaced for the attempt that follows a definite failure.
    attempt_id: Mapped[UUID] = mapped_column(default=uuid4)
    sent_at: Mapped[datetime | None]

    account: Mapped[PayoutAccount | None] = relationship(lazy="joined")
    driver: Mapped[User] = relationship(lazy="raise")


create_retry_index(Payout, "ix_payouts_retry_at")
