from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from longbed.core.payments import DeclineReason
from longbed.core.schemas import ApiModel, RequestModel
from longbed.domains.jobs.models import JobPaymentStatus
from longbed.domains.jobs.schemas import Reason
from longbed.domains.ledger.models import LedgerKind
from longbed.domains.payments.models import PaymentPurpose, PaymentStatus, RefundStatus
from longbed.domains.payments.schemas import CardSummary
from longbed.domains.quotes.models import PriceBreakdown
from longbed.domains.ratings.schemas import RatingResponse

MAX_ADJUSTMENT_CENTS = 100_000


def reject_zero(amount_cents: int) -> int:
    if amount_cents == 0:
        raise ValueError("amount_cents must not be 0")
    return amount_cents


class MoneyActionRequest(RequestModel):
    # Chosen by the client. A repeat with the same id acts once.
    id: UUID
    reason: Reason


class RefundRequest(MoneyActionRequest):
    amount_cents: int = Field(gt=0)


class AdjustmentRequest(MoneyActionRequest):
    """The driver sees the reason beside the amount."""

    driver_id: UUID
    amount_cents: Annotated[int, Field(ge=-MAX_ADJUSTMENT_CENTS, le=MAX_ADJUSTMENT_CENTS), AfterValidator(reject_zero)]


class SettlementRequest(MoneyActionRequest):
    # The job's new total charge, including any fee that is already captured.
    charge_cents: int = Field(ge=0)
    driver_id: UUID | None = None
    # Added to what the driver has already been credited.
    driver_pay_cents: int = Field(ge=0, le=MAX_ADJUSTMENT_CENTS)


class OpsPayment(ApiModel):
    id: UUID
    purpose: PaymentPurpose
    status: PaymentStatus
    amount_cents: int
    capture_cents: int
    decline_reason: DeclineReason | None
    method: CardSummary
    created_at: datetime


class OpsRefund(ApiModel):
    id: UUID
    amount_cents: int
    status: RefundStatus
    reason: str
    created_at: datetime


class OpsLedgerEntry(ApiModel):
    id: UUID
    driver_id: UUID
    kind: LedgerKind
    amount_cents: int
    reason: str | None
    payout_id: UUID | None
    created_at: datetime


class JobMoneyDriver(ApiModel):
    id: UUID
    name: str


class JobMoney(ApiModel):
    payment_status: JobPaymentStatus
    fare_cents: int
    breakdown: PriceBreakdown
    charge_cents: int | None
    tip_cents: int
    # The charge and the tip together.
    captured_cents: int
    refunded_cents: int
    refundable_cents: int
    due_cents: int
    driver_pay_cents: int
    can_write_off: bool
    can_settle: bool
    # Every driver who accepted the job. Any of them can get an adjustment.
    drivers: list[JobMoneyDriver]
    payments: list[OpsPayment]
    refunds: list[OpsRefund]
    ledger_entries: list[OpsLedgerEntry]
    rating: RatingResponse | None
