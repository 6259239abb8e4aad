"""Creating and sending payouts. A payout changes only while its driver's user row is locked."""

from collections.abc import Sequence
from datetime import date, datetime
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, Exists, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from longbed.core.clock import get_current_time, get_day_start, get_local_date
from longbed.core.money import format_cents
from longbed.core.outbox import publish_event
from longbed.core.payments import PaymentGateway, call_gateway
from longbed.domains.drivers.models import DriverProfile
from longbed.domains.ledger.earnings import get_driver_zone
from longbed.domains.ledger.models import LedgerEntry
from longbed.domains.ledger.schemas import EarningsUpdatedEvent
from longbed.domains.notifications.service import enqueue_email, enqueue_push
from longbed.domains.payouts.accounts import find_payout_account, start_payout_attempt
from longbed.domains.payouts.models import Payout, PayoutStatus
from longbed.domains.payouts.schedule import ONE_DAY
from longbed.domains.users.service import lock_user


def match_unclaimed_entries(cutoff: datetime) -> ColumnElement[bool]:
    return LedgerEntry.payout_id.is_(None) & (LedgerEntry.created_at < cutoff)


def match_existing_payout(driver_id: UUID | ColumnElement[UUID], *, period_end: date) -> Exists:
    return exists().where(Payout.driver_id == driver_id, Payout.period_end == period_end)


async def list_owed_driver_ids(
    session: AsyncSession, *, service_area_id: UUID, period_end: date, cutoff: datetime
) -> Sequence[UUID]:
    """Return the area's drivers who earned a positive total before `cutoff` and have no payout for the period."""
    has_payout = match_existing_payout(LedgerEntry.driver_id.expression, period_end=period_end)
    statement = (
        select(LedgerEntry.driver_id)
        .join(DriverProfile, DriverProfile.user_id == LedgerEntry.driver_id)
        .where(DriverProfile.service_area_id == service_area_id, match_unclaimed_entries(cutoff), ~has_payout)
        .group_by(LedgerEntry.driver_id)
        .having(func.sum(LedgerEntry.amount_cents) > 0)
    )
    return (await session.scalars(statement)).all()


async def create_payout(session: AsyncSession, *, driver_id: UUID, period_end: date, cutoff: datetime) -> Payout | None:
    """Claim the driver's unclaimed entries from before `cutoff`. A total of zero or less carries forward."""
    await lock_user(session, user_id=driver_id)
    if await session.scalar(select(match_existing_payout(driver_id, period_end=period_end))):
        return None
    entries = (
        await session.scalars(
            select(LedgerEntry).where(LedgerEntry.driver_id == driver_id, match_unclaimed_entries(cutoff))
        )
    ).all()
    amount_cents = sum(entry.amount_cents for entry in entries)
    if amount_cents <= 0:
        return None
    payout = Payout(
        id=uuid4(), driver_id=driver_id, period_end=period_end, amount_cents=amount_cents, status=PayoutStatus.PENDING
    )
    session.add(payout)
    await session.flush()
    for entry in entries:
        entry.payout_id = payout.id
    await start_or_fail_payout(session, payout)
    return payout


async def create_early_payout(session: AsyncSession, *, driver_id: UUID) -> Payout | None:
    """Claim all that the driver has earned, today included, without waiting for a payout day."""
    zone = await get_driver_zone(session, driver_id=driver_id)
    today = get_local_date(zone)
    return await create_payout(
        session, driver_id=driver_id, period_end=today, cutoff=get_day_start(today + ONE_DAY, zone)
    )


async def compute_owed_cents(session: AsyncSession, *, driver_id: UUID) -> int:
    """Return the total of the entries that no payout has claimed, or 0 when it is negative."""
    statement = select(func.sum(LedgerEntry.amount_cents)).where(
        LedgerEntry.driver_id == driver_id, LedgerEntry.payout_id.is_(None)
    )
    return max(await session.scalar(statement) or 0, 0)


async def start_or_fail_payout(session: AsyncSession, payout: Payout) -> None:
    """Send `payout` to the driver's current account, unless there is none or the payout has already failed on it."""
    account = await find_payout_account(session, driver_id=payout.driver_id)
    publish_event(session, EarningsUpdatedEvent(), user_ids=[payout.driver_id])
    if account is not None and account.id != payout.account_id:
        start_payout_attempt(session, payout, account=account)
        return
    payout.status = PayoutStatus.FAILED
    payout.retry_at = None
    title = f"We couldn't send your {format_cents(payout.amount_cents)} payout"
    body = "Update your bank details in the Longbed app and we'll send it again right away."
    enqueue_push(session, user_id=payout.driver_id, title=title, body=body, path="bank-details")
    enqueue_email(session, user_id=payout.driver_id, subject=title, text=body)


async def execute_payout(session: AsyncSession, gateway: PaymentGateway, *, payout_id: UUID) -> None:
    """Make a pending payout's gateway call and commit its outcome. Concurrent callers record it once."""
    payout = await session.get_one(Payout, payout_id)
    await session.commit()
    if payout.status != PayoutStatus.PENDING or payout.account is None:
        return
    attempt_id = payout.attempt_id
    decline = await call_gateway(
        gateway.payout(
            idempotency_key=f"payout:{attempt_id}",
            account_reference=payout.account.gateway_reference,
            amount_cents=payout.amount_cents,
        )
    )
    await lock_user(session, user_id=payout.driver_id)
    await session.refresh(payout)
    if payout.status == PayoutStatus.PENDING and payout.attempt_id == attempt_id:
        if decline is None:
            record_sent_payout(session, payout)
        else:
            await start_or_fail_payout(session, payout)
    await session.commit()


def record_sent_payout(session: AsyncSession, payout: Payout) -> None:
    payout.status = PayoutStatus.SENT
    payout.sent_at = get_current_time()
    payout.retry_at = None
    publish_event(session, EarningsUpdatedEvent(), user_ids=[payout.driver_id])
    enqueue_push(
        session,
        user_id=payout.driver_id,
        title=f"{format_cents(payout.amount_cents)} is on its way",
        body="We sent your payout to your bank.",
        path="earnings",
    )
