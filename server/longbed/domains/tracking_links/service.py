import secrets
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from longbed.core.errors import NotFoundError
from longbed.core.settings import Settings
from longbed.domains.drivers.models import DriverProfile
from longbed.domains.jobs.models import Job, match_statuses
from longbed.domains.jobs.service import JobStateError
from longbed.domains.jobs.states import OPEN_STATUSES
from longbed.domains.jobs.views import build_job_driver
from longbed.domains.tracking.models import JobProgress
from longbed.domains.tracking_links.models import TrackingLink
from longbed.domains.tracking_links.schemas import SharedDriver, SharedTracking
from longbed.domains.users.models import User

TOKEN_BYTES = 18


def build_tracking_url(settings: Settings, link: TrackingLink) -> str:
    """Put the token in the fragment, which browsers keep out of requests, access logs and Referer headers."""
    console_url = settings.console_url or f"{settings.public_url}/console"
    return f"{console_url}/track/#{link.token}"


async def find_link(session: AsyncSession, *, job: Job) -> TrackingLink | None:
    return await session.get(TrackingLink, job.id) if job.status in OPEN_STATUSES else None


async def get_or_create_link(session: AsyncSession, *, job: Job) -> TrackingLink:
    """Return the link of the locked `job`."""
    if job.status not in OPEN_STATUSES:
        raise JobStateError(f"a job in status={job.status} cannot be shared")
    link = await find_link(session, job=job)
    if link is None:
        link = TrackingLink(job_id=job.id, token=secrets.token_hex(TOKEN_BYTES))
        session.add(link)
    return link


async def delete_link(session: AsyncSession, *, job_id: UUID) -> None:
    await session.execute(delete(TrackingLink).where(TrackingLink.job_id == job_id))


async def read_shared_tracking(session: AsyncSession, *, token: str) -> SharedTracking:
    """Return the job's progress. Unknown, revoked and expired tokens raise the same error."""
    result = await session.execute(
        select(Job, User, DriverProfile, JobProgress)
        .join(TrackingLink, TrackingLink.job_id == Job.id)
        .outerjoin(User, User.id == Job.driver_id)
        .outerjoin(DriverProfile, DriverProfile.user_id == Job.driver_id)
        .outerjoin(JobProgress, JobProgress.job_id == Job.id)
        .where(TrackingLink.token == token, match_statuses(OPEN_STATUSES))
    )
    row = result.one_or_none()
    if row is None:
        raise NotFoundError("the tracking link does not exist")
    job, driver, profile, progress = row
    return SharedTracking(
        status=job.status,
        scheduled_for=job.convert_to_area_time(job.quote.scheduled_for),
        arrives_at=None if progress is None else job.convert_to_area_time(progress.eta_at),
        has_driver_arrived=progress is not None and progress.arrived_at is not None,
        driver=None if profile is None else SharedDriver.model_validate(build_job_driver(driver, profile)),
    )
