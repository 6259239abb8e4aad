from datetime import date, datetime
from typing import Literal
from uuid import UUID

from longbed.core.schemas import ApiModel
from longbed.domains.ledger.models import LedgerKind


class EarningsUpdatedEvent(ApiModel):
    """The driver's ledger or one of their payouts changed; the client fetches them again."""

    type: Literal["earnings.updated"] = "earnings.updated"


class EarningsLine(ApiModel):
    """A ledger entry. A tip is merged into its job's fare share when both are in the same list."""

    id: UUID
    job_id: UUID
    item_description: str
    kind: LedgerKind
    amount_cents: int
    included_tip_cents: int
    reason: str | None
    # With the service area's UTC offset.
    earned_at: datetime


class EarningsTotals(ApiModel):
    total_cents: int
    trip_count: int
    fare_share_cents: int
    tip_cents: int
    # Cancellation shares and adjustments.
    other_cents: int


class EarningsDay(ApiModel):
    date: date
    total_cents: int
    lines: list[EarningsLine]


class EarningsWeek(ApiModel):
    """Monday to Sunday in the time of the driver's service area."""

    totals: EarningsTotals
    days: list[EarningsDay]
    today: date
    has_earlier_earnings: bool
