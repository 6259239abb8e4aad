from datetime import date, datetime
from uuid import UUID

from longbed.core.schemas import ApiModel
from longbed.domains.ledger.schemas import EarningsLine, EarningsTotals
from longbed.domains.payouts.models import PayoutStatus


class PayoutAccountResponse(ApiModel):
    bank_name: str
    last_four: str


class NextPayout(ApiModel):
    date: date
    # Zero or less is carried forward.
    amount_cents: int


class EarningsSummary(ApiModel):
    today: EarningsTotals
    next_payout: NextPayout
    account: PayoutAccountResponse | None
    # The total of the payouts that wait for new bank details.
    failed_payout_cents: int


class PayoutSummary(ApiModel):
    id: UUID
    period_end: date
    amount_cents: int
    status: PayoutStatus
    account: PayoutAccountResponse | None
    created_at: datetime
    sent_at: datetime | None


class PayoutResponse(PayoutSummary):
    totals: EarningsTotals
    entries: list[EarningsLine]


class OpsPayoutSummary(PayoutSummary):
    driver_id: UUID
    driver_name: str


class OpsPayoutResponse(OpsPayoutSummary, PayoutResponse):
    pass
