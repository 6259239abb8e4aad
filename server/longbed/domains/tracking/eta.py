from datetime import timedelta
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from longbed.core.clock import get_current_time
from longbed.core.context import AppContext
from longbed.core.geo import Located
from longbed.core.routing import NoRouteError
from longbed.domains.jobs.models import Job
from longbed.domains.jobs.notifications import notify_customer
from longbed.domains.tracking.models import DriverPresence, JobProgress
from longbed.domains.tracking.rules import is_at_stop
from longbed.domains.tracking.schemas import Eta


def build_eta(job: Job, progress: JobProgress) -> Eta | None:
    if progress.eta_at is None or progress.polyline is None:
        return None
    return Eta(
        stop="pickup" if job.loaded_at is None else "dropoff",
        arrives_at=job.convert_to_area_time(progress.eta_at),
        polyline=progress.polyline,
        computed_at=progress.eta_computed_at,
    )


async def refresh_eta(
    session: AsyncSession, context: AppContext, *, job: Job, progress: JobProgress, position: Located
) -> None:
    """Route from the driver to the job's next stop. A driver who is off the road network has no ETA."""
    progress.eta_computed_at = get_current_time()
    try:
        route = await context.gateways.routing.compute_route(
            session,
            service_area_id=job.quote.service_area_id,
            origin=position,
            destination=job.next_stop,
            is_origin_vehicle=True,
        )
    except NoRouteError:
        progress.eta_at = progress.polyline = None
        return
    progress.eta_at = progress.eta_computed_at + timedelta(minutes=route.duration_min)
    progress.polyline = route.polyline


async def start_leg(session: AsyncSession, context: AppContext, *, job: Job) -> JobProgress:
    """Track the driver of the locked `job` toward its next stop."""
    presence = await session.get_one(DriverPresence, job.driver_id)
    stop = job.next_stop
    progress = JobProgress(job_id=job.id, stop_lat=stop.lat, stop_lng=stop.lng)
    progress.arrived_at = get_current_time() if is_at_stop(presence, stop) else None
    progress.is_arrival_notified = progress.arrived_at is not None
    await refresh_eta(session, context, job=job, progress=progress, position=presence)
    # Every column is written, because a ping of the previous leg may be changing the row.
    values = {column.key: getattr(progress, column.key) for column in JobProgress.__table__.columns}
    await session.execute(
        insert(JobProgress).values(values).on_conflict_do_update(index_elements=[JobProgress.job_id], set_=values)
    )
    return progress


async def refresh_progress(
    session: AsyncSession, context: AppContext, *, job_id: UUID, position: Located, is_eta_due: bool
) -> Eta | None:
    """Record an arrival at or a departure from the next stop, and return the new ETA if one `is_eta_due`."""
    # A locked row is being replaced or deleted by a job step, which may also lock the driver's row.
    progress = await session.get(JobProgress, job_id, with_for_update={"skip_locked": True})
    if progress is None:
        return None
    job = await session.get_one(Job, job_id)
    if not is_at_stop(position, job.next_stop):
        progress.arrived_at = None
    elif progress.arrived_at is None:
        progress.arrived_at = get_current_time()
        notify_arrival(session, job, progress)
    if not is_eta_due:
        return None
    await refresh_eta(session, context, job=job, progress=progress, position=position)
    return build_eta(job, progress)


def notify_arrival(session: AsyncSession, job: Job, progress: JobProgress) -> None:
    # A position that wavers around the arrival radius must not notify again.
    if not progress.is_arrival_notified:
        progress.is_arrival_notified = True
        notify_customer(session, job, title="Your truck is arriving", body=f"It's almost at {job.next_stop.label}.")
