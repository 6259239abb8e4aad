"""What drivers and ops see of payouts."""

from uuid import UUID

from sqlalchemy import ColumnElement, Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from longbed.core.clock import get_current_time, get_day_start
from longbed.core.errors import NotFoundError
from longbed.core.pagination import fetch_page
from longbed.core.schemas import Page
from longbed.domains.ledger.earnings import compute_totals, get_driver_zone, list_entry_lines, merge_tips
from longbed.domains.ledger.models import LedgerEntry
from longbed.domains.payouts.accounts import find_payout_account
from longbed.domains.payouts.models import Payout, PayoutStatus
from longbed.domains.payouts.schedule import ONE_DAY, find_following_payout_day, find_next_payout_day
from longbed.domains.payouts.schemas import (
    EarningsSummary,
    NextPayout,
    OpsPayoutResponse,
    OpsPayoutSummary,
    PayoutAccountResponse,
    PayoutSummary,
)
from longbed.domains.payouts.service import compute_owed_cents, match_existing_payout, match_unclaimed_entries

PAYOUT_ORDER = (Payout.created_at, Payout.id)


async def build_earnings_summary(session: AsyncSession, *, driver_id: UUID) -> EarningsSummary:
    zone = await get_driver_zone(session, driver_id=driver_id)
    local_time = get_current_time().astimezone(zone)
    payout_day = find_next_payout_day(local_time)
    is_own = LedgerEntry.driver_id == driver_id
    today_lines = await list_entry_lines(
        session, zone, is_own, LedgerEntry.created_at >= get_day_start(local_time.date(), zone)
    )
    unclaimed_sum = select(func.sum(LedgerEntry.amount_cents)).where(
        is_own, match_unclaimed_entries(get_day_start(payout_day, zone))
    )
    failed_sum = select(func.sum(Payout.amount_cents)).where(
        Payout.driver_id == driver_id, Payout.status == PayoutStatus.FAILED
    )
    has_payout = match_existing_payout(driver_id, period_end=payout_day - ONE_DAY)
    unclaimed_cents, failed_cents, has_early_payout = (
        await session.execute(select(unclaimed_sum.scalar_subquery(), failed_sum.scalar_subquery(), has_payout))
    ).one()
    # A period has one payout, so what is earned after an early one waits for the following run.
    if has_early_payout:
        payout_day = find_following_payout_day(payout_day)
        unclaimed_cents = await compute_owed_cents(session, driver_id=driver_id)
    account = await find_payout_account(session, driver_id=driver_id)
    return EarningsSummary(
        today=compute_totals(today_lines),
        next_payout=NextPayout(date=payout_day, amount_cents=unclaimed_cents or 0),
        account=None if account is None else PayoutAccountResponse.model_validate(account),
        failed_payout_cents=failed_cents or 0,
    )


async def list_driver_payouts(
    session: AsyncSession, *, driver_id: UUID, cursor: str | None, limit: int
) -> Page[PayoutSummary]:
    statement = select(Payout).where(Payout.driver_id == driver_id)
    return await fetch_page(
        session, statement, order_by=PAYOUT_ORDER, cursor=cursor, limit=limit, build_item=PayoutSummary.model_validate
    )


def select_payouts_with_drivers(*conditions: ColumnElement[bool]) -> Select[Payout]:
    return select(Payout).options(joinedload(Payout.driver, innerjoin=True)).where(*conditions)


def build_ops_payout_summary(payout: Payout) -> OpsPayoutSummary:
    summary = PayoutSummary.model_validate(payout)
    return OpsPayoutSummary(**dict(summary), driver_id=payout.driver_id, driver_name=payout.driver.display_name)


async def list_all_payouts(
    session: AsyncSession, *, status: PayoutStatus | None, driver_id: UUID | None, cursor: str | None, limit: int
) -> Page[OpsPayoutSummary]:
    statement = select_payouts_with_drivers()
    if status is not None:
        statement = statement.where(Payout.status == status)
    if driver_id is not None:
        statement = statement.where(Payout.driver_id == driver_id)
    return await fetch_page(
        session, statement, order_by=PAYOUT_ORDER, cursor=cursor, limit=limit, build_item=build_ops_payout_summary
    )


async def get_payout_details(
    session: AsyncSession, *conditions: ColumnElement[bool], payout_id: UUID
) -> OpsPayoutResponse:
    payout = await session.scalar(select_payouts_with_drivers(Payout.id == payout_id, *conditions))
    if payout is None:
        raise NotFoundError(f"payout_id={payout_id} does not exist")
    zone = await get_driver_zone(session, driver_id=payout.driver_id)
    lines = await list_entry_lines(session, zone, LedgerEntry.payout_id == payout.id)
    return OpsPayoutResponse(
        **dict(build_ops_payout_summary(payout)), totals=compute_totals(lines), entries=merge_tips(lines)
    )
