"""What is happening now, and what needs an agent."""

from typing import Any

from sqlalchemy import Select, func, null, select
from sqlalchemy.ext.asyncio import AsyncSession

from longbed.core.clock import get_current_time
from longbed.core.settings import Settings
from longbed.domains.jobs.models import Job, match_statuses
from longbed.domains.jobs.states import ACTIVE_STATUSES, OPEN_STATUSES, JobStatus
from longbed.domains.messaging.models import Thread, ThreadStatus
from longbed.domains.ops.job_search import build_ops_job_summaries
from longbed.domains.ops.models import IS_PAYMENT_FAILED
from longbed.domains.ops.overview_schemas import AttentionGroup, AttentionItem, AttentionKind, LiveDriver, OpsOverview
from longbed.domains.payouts.models import Payout, PayoutStatus
from longbed.domains.tracking.models import DriverPresence
from longbed.domains.tracking.rules import is_location_stale
from longbed.domains.tracking.schemas import DriverPosition
from longbed.domains.users.models import User

LIVE_STATUSES = OPEN_STATUSES - {JobStatus.SCHEDULED}
MAX_ATTENTION_ITEMS = 3

# Each selects an id, a person's name, a description, an amount, and the time from which the item has waited.
SELECT_UNMATCHED_JOBS = (
    select(Job.id, User.display_name, Job.item_description, null(), Job.status_changed_at)
    .join(User, User.id == Job.customer_id)
    .where(Job.status == JobStatus.UNMATCHED)
    .order_by(Job.status_changed_at)
)
SELECT_FAILED_PAYMENTS = (
    select(Job.id, User.display_name, Job.item_description, Job.charge_cents, Job.status_changed_at)
    .join(User, User.id == Job.customer_id)
    .where(IS_PAYMENT_FAILED)
    .order_by(Job.status_changed_at)
)
SELECT_FAILED_PAYOUTS = (
    select(Payout.id, User.display_name, null(), Payout.amount_cents, Payout.created_at)
    .join(Payout.driver)
    .where(Payout.status == PayoutStatus.FAILED)
    .order_by(Payout.created_at)
)
SELECT_WAITING_THREADS = (
    select(Thread.id, User.display_name, Thread.last_message_preview, null(), Thread.status_changed_at)
    .join(Thread.user)
    .where(Thread.status == ThreadStatus.WAITING)
    .order_by(Thread.status_changed_at)
)


async def load_attention_group(
    session: AsyncSession, kind: AttentionKind, statement: Select[*tuple[Any, ...]]
) -> AttentionGroup:
    rows = (await session.execute(statement.add_columns(func.count().over()).limit(MAX_ATTENTION_ITEMS))).all()
    items = [
        AttentionItem(id=item_id, person_name=name, description=description, amount_cents=amount_cents, since=since)
        for item_id, name, description, amount_cents, since, _ in rows
    ]
    return AttentionGroup(kind=kind, total_count=rows[0][-1] if rows else 0, items=items)


def build_stale_driver_group(drivers: list[LiveDriver]) -> AttentionGroup:
    """Put drivers with a job first: their customer is waiting."""
    stale_drivers = sorted(
        (driver for driver in drivers if driver.is_location_stale),
        key=lambda driver: (driver.job_id is None, driver.last_seen_at),
    )
    items = [
        AttentionItem(id=driver.id, person_name=driver.display_name, job_id=driver.job_id, since=driver.last_seen_at)
        for driver in stale_drivers
    ]
    return AttentionGroup(kind=AttentionKind.STALE_DRIVER, total_count=len(stale_drivers), items=items)


async def list_live_drivers(session: AsyncSession, settings: Settings) -> list[LiveDriver]:
    rows = await session.execute(
        select(DriverPresence, User.display_name, Job.id)
        .join(User, User.id == DriverPresence.driver_id)
        .outerjoin(Job, (Job.driver_id == DriverPresence.driver_id) & match_statuses(ACTIVE_STATUSES))
        .where(DriverPresence.is_online)
        .order_by(User.display_name, User.id)
    )
    now = get_current_time()
    return [
        LiveDriver(
            id=presence.driver_id,
            display_name=display_name,
            position=DriverPosition.model_validate(presence),
            last_seen_at=presence.last_seen_at,
            is_location_stale=is_location_stale(settings, presence, now=now),
            job_id=job_id,
        )
        for presence, display_name, job_id in rows
    ]


async def build_overview(session: AsyncSession, settings: Settings) -> OpsOverview:
    drivers = await list_live_drivers(session, settings)
    jobs = await session.scalars(select(Job).where(match_statuses(LIVE_STATUSES)).order_by(Job.created_at))
    groups = [
        await load_attention_group(session, AttentionKind.UNMATCHED_JOB, SELECT_UNMATCHED_JOBS),
        build_stale_driver_group(drivers),
        await load_attention_group(session, AttentionKind.WAITING_THREAD, SELECT_WAITING_THREADS),
        await load_attention_group(session, AttentionKind.FAILED_PAYMENT, SELECT_FAILED_PAYMENTS),
        await load_attention_group(session, AttentionKind.FAILED_PAYOUT, SELECT_FAILED_PAYOUTS),
    ]
    return OpsOverview(
        drivers=drivers,
        jobs=await build_ops_job_summaries(session, jobs.all()),
        attention=[group for group in groups if group.items],
    )
