from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from longbed.core.database import Base, CreationTime, PrimaryKey
from longbed.core.payments import DeclineReason
from longbed.domains.payments.intents import GatewayIntent, create_retry_index


class PaymentMethod(Base):
    """A customer's card. The gateway holds its number."""

    __tablename__ = "payment_methods"
    __table_args__ = (UniqueConstraint("user_id", "gateway_reference"),)

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    gateway_reference: Mapped[str]
    brand: Mapped[str]
    last_four: Mapped[str]
    expiry_month: Mapped[int]
    expiry_year: Mapped[int]
    is_default: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreationTime]
    # A removed card stays, because receipts name it.
    removed_at: Mapped[datetime | None]


class PaymentPurpose(StrEnum):
    # The fare, the cancellation fee or ops' amount.
    CHARGE = "charge"
    TIP = "tip"


class PaymentStatus(StrEnum):
    """Each status that ends in "ing" is a stored intent to make that gateway call."""

    AUTHORIZING = "authorizing"
    AUTHORIZED = "authorized"
    DECLINED = "declined"
    CAPTURING = "capturing"
    CAPTURED = "captured"
    VOIDING = "voiding"
    VOIDED = "voided"


PENDING_PAYMENT_STATUSES = frozenset({PaymentStatus.AUTHORIZING, PaymentStatus.CAPTURING, PaymentStatus.VOIDING})
# The payment can still end in a capture.
OPEN_PAYMENT_STATUSES = frozenset({PaymentStatus.AUTHORIZING, PaymentStatus.AUTHORIZED, PaymentStatus.CAPTURING})


class Payment(GatewayIntent, Base):
    """One authorization on one card, until it is captured or voided. Another attempt is another row."""

    __tablename__ = "payments"
    __table_args__ = (
        CheckConstraint("capture_cents BETWEEN 0 AND amount_cents", name="capture_within_authorization"),
        Index(
            "uq_payments_open_quote_id_purpose",
            "quote_id",
            "purpose",
            unique=True,
            postgresql_where=text("status IN ('authorizing', 'authorized', 'capturing')"),
        ),
    )

    quote_id: Mapped[UUID] = mapped_column(ForeignKey("quotes.id"), index=True)
    # None until Confirm has created the job.
    job_id: Mapped[UUID | None] = mapped_column(ForeignKey("jobs.id"), index=True)
    method_id: Mapped[UUID] = mapped_column(ForeignKey("payment_methods.id"), index=True)
    purpose: Mapped[PaymentPurpose]
    status: Mapped[PaymentStatus]
    amount_cents: Mapped[int]
    capture_cents: Mapped[int] = mapped_column(default=0)
    authorization_reference: Mapped[str | None]
    expires_at: Mapped[datetime | None]
    decline_reason: Mapped[DeclineReason | None]
    captured_at: Mapped[datetime | None]

    method: Mapped[PaymentMethod] = relationship(lazy="joined", innerjoin=True)

    @property
    def idempotency_key(self) -> str:
        """The key of the call that the status stands for. A payment enters each status at most once."""
        return f"payment:{self.id}:{self.status}"


class RefundStatus(StrEnum):
    PENDING = "pending"
    SUCCEEDED = "succeeded"
    FAILED = "failed"


class Refund(GatewayIntent, Base):
    """The part of one refund request that one captured payment covers."""

    __tablename__ = "refunds"
    __table_args__ = (
        UniqueConstraint("request_id", "payment_id"),
        CheckConstraint("amount_cents > 0", name="amount_is_positive"),
    )

    request_id: Mapped[UUID]
    job_id: Mapped[UUID] = mapped_column(ForeignKey("jobs.id"), index=True)
    payment_id: Mapped[UUID] = mapped_column(ForeignKey("payments.id"))
    status: Mapped[RefundStatus]
    amount_cents: Mapped[int]
    reason: Mapped[str]

    payment: Mapped[Payment] = relationship(lazy="joined", innerjoin=True)


create_retry_index(Payment, "ix_payments_retry_at")
create_retry_index(Refund, "ix_refunds_retry_at")
