from datetime import timedelta

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from longbed.core.clock import get_current_time
from longbed.core.context import AppContext
from longbed.core.routing import NoRouteError
from longbed.domains.jobs.models import Job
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
    session: AsyncSession, context: AppContext, *, job: Job, progress: JobProgress, presence: DriverPresence
) -> None:
    """Route from the driver to the job's next stop. A driver who is off the road network has no ETA."""
    progress.eta_computed_at = get_current_time()
    try:
        route = await context.gateways.routing.compute_route(
            session,
            service_area_id=job.quote.service_area_id,
            origin=presence,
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
    await refresh_eta(session, context, job=job, progress=progress, presence=presence)
    return await session.merge(progress)


async def end_tracking(session: AsyncSession, *, job: Job) -> None:
    await session.execute(delete(JobProgress).where(JobProgress.job_id == job.id))
