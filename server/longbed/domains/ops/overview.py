"""What is happening now, and what needs an agent."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Integer, Select, SQLColumnExpression, Text, cast, func, literal, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from longbed.core.clock import get_current_time
from longbed.core.settings import Settings
from longbed.domains.jobs.models import Job, match_statuses
from longbed.domains.jobs.states import ACTIVE_STATUSES, OPEN_STATUSES, JobStatus
from longbed.domains.messaging.models import Thread, ThreadStatus
from longbed.domains.ops.job_search import build_ops_job_summaries
from longbed.domains.ops.models import IS_PAYMENT_FAILED
from longbed.domains.ops.overview_schemas import AttentionGroup, AttentionItem, AttentionKind, LiveDriver, OpsOverview
from longbed.domains.payments.service import JOB_DUE_CENTS
from longbed.domains.payouts.models import Payout, PayoutStatus
from longbed.domains.tracking.models import DriverPresence
from longbed.domains.tracking.rules import is_location_stale
from longbed.domains.tracking.schemas import DriverPosition
from longbed.domains.users.models import User

LIVE_STATUSES = OPEN_STATUSES - {JobStatus.SCHEDULED}
MAX_ATTENTION_ITEMS = 3

# The order in which the console shows the groups.
ATTENTION_ORDER = (
    AttentionKind.UNMATCHED_JOB,
    AttentionKind.STALE_DRIVER,
    AttentionKind.WAITING_THREAD,
    AttentionKind.FAILED_PAYMENT,
    AttentionKind.FAILED_PAYOUT,
)


def select_oldest_items(
    kind: AttentionKind,
    *,
    item_id: SQLColumnExpression[UUID],
    user_id: SQLColumnExpression[UUID],
    since: SQLColumnExpression[datetime],
    condition: ColumnElement[bool],
    description: SQLColumnExpression[str] | None = None,
    amount_cents: SQLColumnExpression[int | None] | None = None,
) -> Select[*tuple[Any, ...]]:
    """Select the fields of the items that have waited longest, each with its kind and the kind's total count."""
    return (
        select(
            literal(kind.value).label("kind"),
            item_id.label("id"),
            User.display_name.label("person_name"),
            cast(description, Text).label("description"),
            cast(amount_cents, Integer).label("amount_cents"),
            since.label("since"),
            func.count().over().label("total_count"),
        )
        .where(User.id == user_id, condition)
        .order_by(since)
        .limit(MAX_ATTENTION_ITEMS)
    )


SELECT_ATTENTION_ITEMS = union_all(
    select_oldest_items(
        AttentionKind.UNMATCHED_JOB,
        item_id=Job.id,
        user_id=Job.customer_id,
        since=Job.status_changed_at,
        condition=Job.status == JobStatus.UNMATCHED,
        description=Job.item_description,
    ),
    select_oldest_items(
        AttentionKind.WAITING_THREAD,
        item_id=Thread.id,
        user_id=Thread.user_id,
        since=Thread.status_changed_at,
        condition=Thread.status == ThreadStatus.WAITING,
        description=Thread.last_message_preview,
    ),
    select_oldest_items(
        AttentionKind.FAILED_PAYMENT,
        item_id=Job.id,
        user_id=Job.customer_id,
        since=Job.status_changed_at,
        condition=IS_PAYMENT_FAILED,
        description=Job.item_description,
        amount_cents=JOB_DUE_CENTS,
    ),
    select_oldest_items(
        AttentionKind.FAILED_PAYOUT,
        item_id=Payout.id,
        user_id=Payout.driver_id,
        since=Payout.created_at,
        condition=Payout.status == PayoutStatus.FAILED,
        amount_cents=Payout.amount_cents,
    ),
).order_by("since")


async def load_attention_groups(session: AsyncSession) -> dict[AttentionKind, AttentionGroup]:
    groups: dict[AttentionKind, AttentionGroup] = {}
    for row in await session.execute(SELECT_ATTENTION_ITEMS):
        empty_group = AttentionGroup(kind=row.kind, total_count=row.total_count, items=[])
        groups.setdefault(empty_group.kind, empty_group).items.append(AttentionItem.model_validate(row))
    return groups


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
    groups = await load_attention_groups(session)
    groups[AttentionKind.STALE_DRIVER] = build_stale_driver_group(drivers)
    return OpsOverview(
        drivers=drivers,
        jobs=await build_ops_job_summaries(session, jobs.all()),
        attention=[groups[kind] for kind in ATTENTION_ORDER if kind in groups and groups[kind].items],
    )
