"""A driver's ledger, by day and by week."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from longbed.core.clock import get_day_start, get_local_date
from longbed.core.errors import NotFoundError
from longbed.domains.drivers.models import DriverProfile
from longbed.domains.jobs.models import Job
from longbed.domains.ledger.models import LedgerEntry, LedgerKind
from longbed.domains.ledger.schemas import EarningsDay, EarningsLine, EarningsTotals, EarningsWeek
from longbed.domains.service_areas.models import ServiceArea


async def get_driver_zone(session: AsyncSession, *, driver_id: UUID) -> ZoneInfo:
    timezone = await session.scalar(
        select(ServiceArea.timezone)
        .join(DriverProfile, DriverProfile.service_area_id == ServiceArea.id)
        .where(DriverProfile.user_id == driver_id)
    )
    if timezone is None:
        raise NotFoundError(f"driver_id={driver_id} has no driver profile")
    return ZoneInfo(timezone)


async def list_entry_lines(
    session: AsyncSession, zone: ZoneInfo, *conditions: ColumnElement[bool]
) -> list[EarningsLine]:
    """Return one line for each ledger entry that matches `conditions`, newest first."""
    rows = await session.execute(
        select(
            LedgerEntry.id,
            LedgerEntry.job_id,
            LedgerEntry.kind,
            LedgerEntry.amount_cents,
            LedgerEntry.reason,
            LedgerEntry.created_at,
            Job.item_description,
        )
        .join(LedgerEntry.job)
        .where(*conditions)
        .order_by(LedgerEntry.created_at.desc(), LedgerEntry.id)
    )
    return [
        EarningsLine(**row, included_tip_cents=0, earned_at=row["created_at"].astimezone(zone))
        for row in rows.mappings()
    ]


def merge_tips(lines: Sequence[EarningsLine]) -> list[EarningsLine]:
    tips = {line.job_id: line.amount_cents for line in lines if line.kind == LedgerKind.TIP}
    trip_job_ids = {line.job_id for line in lines if line.kind == LedgerKind.FARE_SHARE}
    merged_lines = []
    for line in lines:
        if line.kind == LedgerKind.FARE_SHARE:
            tip_cents = tips.get(line.job_id, 0)
            changes = {"amount_cents": line.amount_cents + tip_cents, "included_tip_cents": tip_cents}
            merged_lines.append(line.model_copy(update=changes))
        elif line.kind != LedgerKind.TIP or line.job_id not in trip_job_ids:
            merged_lines.append(line)
    return merged_lines


def compute_totals(lines: Sequence[EarningsLine]) -> EarningsTotals:
    """Sum `lines`, whose tips are not merged."""
    fare_shares = [line.amount_cents for line in lines if line.kind == LedgerKind.FARE_SHARE]
    tip_cents = sum(line.amount_cents for line in lines if line.kind == LedgerKind.TIP)
    total_cents = sum(line.amount_cents for line in lines)
    return EarningsTotals(
        total_cents=total_cents,
        trip_count=len(fare_shares),
        fare_share_cents=sum(fare_shares),
        tip_cents=tip_cents,
        other_cents=total_cents - sum(fare_shares) - tip_cents,
    )


async def build_earnings_week(session: AsyncSession, *, driver_id: UUID, weeks_ago: int) -> EarningsWeek:
    zone = await get_driver_zone(session, driver_id=driver_id)
    today = get_local_date(zone)
    monday = today - timedelta(days=today.weekday(), weeks=weeks_ago)
    start, end = get_day_start(monday, zone), get_day_start(monday + timedelta(weeks=1), zone)
    is_own = LedgerEntry.driver_id == driver_id
    lines = await list_entry_lines(session, zone, is_own, LedgerEntry.created_at >= start, LedgerEntry.created_at < end)
    days = []
    for day in (monday + timedelta(days=index) for index in range(7)):
        day_lines = [line for line in lines if line.earned_at.date() == day]
        days.append(
            EarningsDay(date=day, total_cents=compute_totals(day_lines).total_cents, lines=merge_tips(day_lines))
        )
    has_earlier_earnings = await session.scalar(select(exists().where(is_own, LedgerEntry.created_at < start)))
    return EarningsWeek(
        totals=compute_totals(lines), days=days, today=today, has_earlier_earnings=bool(has_earlier_earnings)
    )
