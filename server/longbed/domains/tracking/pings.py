"""Applies a driver's pings: the newest moves the marker, and all of them extend the driven track."""

from collections.abc import Sequence
from datetime import timedelta

from sqlalchemy import bindparam, exists, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from longbed.core.clock import get_current_time
from longbed.core.context import AppContext
from longbed.core.geo import Coordinate
from longbed.core.outbox import publish_event
from longbed.domains.auth.sessions import Principal
from longbed.domains.jobs.models import Job, match_statuses
from longbed.domains.jobs.states import ACTIVE_STATUSES
from longbed.domains.tracking.eta import refresh_progress
from longbed.domains.tracking.models import DriverPresence, JobProgress, LocationPing
from longbed.domains.tracking.rules import MAX_PING_LEAD, is_at_stop
from longbed.domains.tracking.schemas import DriverPosition, DriverPositionEvent, Ping

# A ping is the server's most frequent write, so one statement moves the driver, extends the track and returns
# the active job. It returns no row when the ping is refused or the driver has no job.
ACTIVE_JOB = (
    select(Job.id, Job.customer_id, JobProgress)
    .join(JobProgress)
    .where(Job.driver_id == bindparam("ping_driver_id"), match_statuses(ACTIVE_STATUSES))
    .cte("active_job")
)
MOVED_DRIVER = (
    update(DriverPresence)
    .where(
        DriverPresence.driver_id == bindparam("ping_driver_id"),
        DriverPresence.is_online,
        DriverPresence.auth_session_id == bindparam("ping_auth_session_id"),
        DriverPresence.recorded_at <= bindparam("ping_recorded_at"),
        # A NULL ping_job_id matches no row here, so a ping without a job is accepted.
        ~exists().where(ACTIVE_JOB.c.id != bindparam("ping_job_id")),
    )
    .values(
        lat=bindparam("ping_lat"),
        lng=bindparam("ping_lng"),
        heading=bindparam("ping_heading"),
        recorded_at=bindparam("ping_recorded_at"),
        last_seen_at=bindparam("now"),
    )
    .returning(DriverPresence)
    .cte("moved_driver")
)
TRACK_COLUMNS = ["driver_id", "lat", "lng", "heading", "recorded_at"]
APPLY_PING = (
    select(ACTIVE_JOB)
    .where(exists(MOVED_DRIVER.select()))
    .add_cte(
        insert(LocationPing)
        .from_select(
            ["job_id", *TRACK_COLUMNS],
            select(ACTIVE_JOB.c.id, *(MOVED_DRIVER.c[name] for name in TRACK_COLUMNS)).join(
                MOVED_DRIVER, MOVED_DRIVER.c.driver_id.is_not(None)
            ),
        )
        .on_conflict_do_nothing()
        .cte("track_point")
    )
)


async def record_pings(
    session: AsyncSession, context: AppContext, *, principal: Principal, pings: Sequence[Ping]
) -> None:
    """Apply `pings`. They change nothing unless the driver last went Online in the session of `principal`."""
    latest_time = get_current_time() + MAX_PING_LEAD
    valid_pings = [ping for ping in pings if ping.recorded_at <= latest_time]
    if not valid_pings:
        return
    newest_ping = max(valid_pings, key=lambda ping: ping.recorded_at)
    is_shown = await apply_ping(session, context, principal=principal, ping=newest_ping)
    buffered_pings = [ping for ping in valid_pings if not (is_shown and ping is newest_ping)]
    await extend_tracks(session, principal=principal, pings=buffered_pings)


async def apply_ping(session: AsyncSession, context: AppContext, *, principal: Principal, ping: Ping) -> bool:
    """Move the driver to `ping`, and return whether a customer was shown it."""
    driver_id = principal.user.id
    now = get_current_time()
    # A time slightly ahead of the server would make the next valid pings look old.
    position = DriverPosition(lat=ping.lat, lng=ping.lng, heading=ping.heading, recorded_at=min(ping.recorded_at, now))
    values = dict(position, driver_id=driver_id, auth_session_id=principal.auth_session_id, job_id=ping.job_id)
    parameters = {f"ping_{name}": value for name, value in values.items()}
    connection = await session.connection()
    result = await connection.execute(APPLY_PING, parameters | {"now": now})
    active_job = result.first()
    if active_job is None:
        return False

    has_arrived = is_at_stop(position, Coordinate(lat=active_job.stop_lat, lng=active_job.stop_lng))
    is_eta_due = now >= active_job.eta_computed_at + timedelta(seconds=context.settings.eta_refresh_interval_s)
    eta = None
    # Routing costs several pings, and after a restart every ETA is due at once. So a process computes one at a
    # time, and a ping that finds the lock held leaves its ETA to the next ping.
    if is_eta_due and not context.eta_lock.locked():
        async with context.eta_lock:
            eta = await refresh_progress(session, context, job_id=active_job.id, position=position, is_eta_due=True)
    elif has_arrived != (active_job.arrived_at is not None):
        await refresh_progress(session, context, job_id=active_job.id, position=position, is_eta_due=False)
    event = DriverPositionEvent(job_id=active_job.id, position=position, eta=eta, has_arrived=has_arrived)
    # The driver's own screen needs only the new route.
    publish_event(session, event, user_ids=[active_job.customer_id, driver_id if eta else None])
    return True


async def extend_tracks(session: AsyncSession, *, principal: Principal, pings: Sequence[Ping]) -> None:
    """Store the pings that were recorded during one of the driver's jobs, even if that job has ended since."""
    job_ids = {ping.job_id for ping in pings} - {None}
    if not job_ids:
        return
    driver_id = principal.user.id
    periods = await session.execute(
        select(Job.id, Job.assigned_at, Job.delivered_at, Job.cancelled_at)
        .join(DriverPresence, DriverPresence.driver_id == Job.driver_id)
        .where(
            Job.id.in_(job_ids), Job.driver_id == driver_id, DriverPresence.auth_session_id == principal.auth_session_id
        )
    )
    latest_time = get_current_time() + MAX_PING_LEAD
    rows = [
        ping.model_dump(by_alias=False, include=set(Ping.model_fields)) | {"driver_id": driver_id}
        for job in periods
        for ping in pings
        if ping.job_id == job.id
        and job.assigned_at <= ping.recorded_at <= (job.delivered_at or job.cancelled_at or latest_time)
    ]
    if rows:
        await session.execute(insert(LocationPing).on_conflict_do_nothing(), rows)
