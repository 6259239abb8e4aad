from datetime import timedelta

from sqlalchemy import ColumnElement, Date, ScalarSelect, cast, extract, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from longbed.core.clock import get_day_start, get_local_date
from longbed.domains.drivers.models import DriverProfile, DriverStatus
from longbed.domains.jobs.models import JOB_END_TIME, Job
from longbed.domains.jobs.states import JobStatus
from longbed.domains.messaging.models import Thread, ThreadStatus
from longbed.domains.ops.local_days import get_ops_timezone
from longbed.domains.ops.overview_schemas import DayFigures, OpsFigures, QueueCounts
from longbed.domains.payouts.models import Payout, PayoutStatus
from longbed.domains.quotes.models import Quote

DAY_COUNT = 14


def select_count(condition: ColumnElement[bool]) -> ScalarSelect[int]:
    return select(func.count()).where(condition).scalar_subquery()


async def count_queues(session: AsyncSession) -> QueueCounts:
    result = await session.execute(
        select(
            select_count(Job.status == JobStatus.UNMATCHED).label("unmatched_jobs"),
            select_count(DriverProfile.status == DriverStatus.SUBMITTED).label("applications"),
            select_count(DriverProfile.renewal_submitted_at.is_not(None)).label("insurance_renewals"),
            select_count(Thread.status == ThreadStatus.WAITING).label("waiting_threads"),
            select_count(Payout.status == PayoutStatus.FAILED).label("failed_payouts"),
        )
    )
    return QueueCounts.model_validate(result.one())


async def compute_figures(session: AsyncSession) -> OpsFigures:
    timezone = await get_ops_timezone(session)
    today = get_local_date(timezone)
    days = [today - timedelta(days=offset) for offset in reversed(range(DAY_COUNT))]

    day_rows = await session.execute(
        select(
            cast(func.timezone(timezone.key, JOB_END_TIME), Date).label("day"),
            func.count(Job.delivered_at).label("delivered_count"),
            func.count(Job.cancelled_at).label("cancelled_count"),
            func.sum(func.coalesce(Job.charge_cents, 0) + Job.tip_cents).label("sales_cents"),
        )
        .where(get_day_start(days[0], timezone) <= JOB_END_TIME)
        .group_by("day")
    )
    figures_by_day = {row.day: DayFigures.model_validate(row) for row in day_rows}

    match_s = extract("epoch", Job.assigned_at - Job.created_at)
    booking_result = await session.execute(
        select(func.count(), func.percentile_cont(0.5).within_group(match_s).filter(Quote.scheduled_for.is_(None)))
        .select_from(Job)
        .join(Job.quote)
        .where(Job.created_at >= get_day_start(today, timezone))
    )
    booked_count, median_match_s = booking_result.one()
    return OpsFigures(
        booked_today_count=booked_count,
        median_match_s=None if median_match_s is None else round(median_match_s),
        days=[figures_by_day.get(day, DayFigures(day=day)) for day in days],
    )
