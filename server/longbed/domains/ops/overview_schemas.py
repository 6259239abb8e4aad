from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from longbed.core.schemas import ApiModel
from longbed.domains.ops.schemas import OpsJobSummary
from longbed.domains.tracking.schemas import DriverPosition


class OpsConfig(ApiModel):
    # The IANA timezone of the console's days and times.
    timezone: str


class QueueCounts(ApiModel):
    unmatched_jobs: int
    applications: int
    insurance_renewals: int
    waiting_threads: int
    failed_payouts: int


class DayFigures(ApiModel):
    """The jobs that ended on one local day."""

    day: date
    delivered_count: int = 0
    cancelled_count: int = 0
    # Their fares, fees and tips, before refunds and whether or not the card paid.
    sales_cents: int = 0


class OpsFigures(ApiModel):
    booked_today_count: int
    # From booking to acceptance, over today's unscheduled jobs. None until one is accepted.
    median_match_s: int | None
    # Oldest first; the last is today.
    days: list[DayFigures]


class LiveDriver(ApiModel):
    id: UUID
    display_name: str
    position: DriverPosition
    last_seen_at: datetime
    is_location_stale: bool
    job_id: UUID | None


class AttentionKind(StrEnum):
    UNMATCHED_JOB = "unmatched_job"
    STALE_DRIVER = "stale_driver"
    FAILED_PAYMENT = "failed_payment"
    FAILED_PAYOUT = "failed_payout"
    WAITING_THREAD = "waiting_thread"


class AttentionItem(ApiModel):
    # The job, driver, payout or thread, by the group's kind.
    id: UUID
    person_name: str
    description: str | None = None
    amount_cents: int | None = None
    # The job of a driver whose location is stale.
    job_id: UUID | None = None
    since: datetime


class AttentionGroup(ApiModel):
    kind: AttentionKind
    total_count: int
    # The few that have waited longest. Stale drivers, who have no list of their own, are all here.
    items: list[AttentionItem]


class OpsOverview(ApiModel):
    # Online drivers.
    drivers: list[LiveDriver]
    # Jobs that are searching, unmatched or under way, oldest first.
    jobs: list[OpsJobSummary]
    # Kinds with nothing to attend to are left out.
    attention: list[AttentionGroup]
