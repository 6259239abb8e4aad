from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from longbed.core.schemas import ApiModel, RequestModel
from longbed.domains.quotes.models import PriceBreakdown
from longbed.domains.ratings.schemas import RatingResponse


class PaymentTokenRequest(RequestModel):
    """A token from the gateway's tokenization URL."""

    token: str = Field(min_length=1, max_length=500)


class CardSummary(ApiModel):
    brand: str
    last_four: str


class PaymentMethodResponse(CardSummary):
    id: UUID
    expiry_month: int
    expiry_year: int
    is_default: bool


class PayJobRequest(RequestModel):
    payment_method_id: UUID


class TipRequest(RequestModel):
    amount_cents: int
    # None charges the card that paid for the job.
    payment_method_id: UUID | None = None


class TipPreset(ApiModel):
    percent: int
    amount_cents: int


class TipOptions(ApiModel):
    presets: list[TipPreset]
    max_cents: int
    available_until: datetime


class ReceiptLine(ApiModel):
    kind: Literal["fare", "fee", "write_off", "tip", "refund"]
    label: str
    # Negative for a write-off or a refund.
    amount_cents: int


class ReceiptResponse(ApiModel):
    """A job's money as its customer sees it. The lines sum to `total_cents`."""

    lines: list[ReceiptLine]
    total_cents: int
    # What the "fare" line consists of.
    breakdown: PriceBreakdown
    # The part of the total that no card has paid yet.
    due_cents: int
    cards: list[CardSummary]
    # None when the job has a tip or can no longer get one.
    tip_options: TipOptions | None
    rating: RatingResponse | None
    can_report_damage: bool
