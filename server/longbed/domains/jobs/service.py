"""Loading, locking and changing jobs."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from longbed.core.clock import get_current_time
from longbed.core.errors import ConflictError, NotFoundError
from longbed.core.money import CANCELLATION_FEE_CENTS, compute_driver_share_cents
from longbed.core.outbox import publish_event
from longbed.core.settings import Settings
from longbed.domains.jobs.models import Job, JobEvent, match_statuses
from longbed.domains.jobs.schemas import CreateJobRequest, JobStatusEvent
from longbed.domains.jobs.states import ACTIVE_STATUSES, PICKUP_STATUSES, JobAction, JobStatus, get_target_status
from longbed.domains.photos.models import PhotoPurpose
from longbed.domains.photos.service import attach_photos
from longbed.domains.quotes.models import Quote


class JobStateError(ConflictError):
    code = "job_state_changed"


async def get_job(session: AsyncSession, *conditions: ColumnElement[bool], job_id: UUID) -> Job:
    """Return the job. One that fails `conditions` is reported as missing, which reveals nothing to a stranger."""
    job = await session.scalar(select(Job).where(Job.id == job_id, *conditions))
    if job is None:
        raise NotFoundError(f"job_id={job_id} does not exist")
    return job


async def lock_job(session: AsyncSession, *conditions: ColumnElement[bool], job_id: UUID) -> Job:
    """Like get_job, and hold the row until the commit. Rows are locked in the order job, offer, driver."""
    job = await session.scalar(
        select(Job)
        .where(Job.id == job_id, *conditions)
        .with_for_update(of=Job, key_share=True)
        .execution_options(populate_existing=True)
    )
    if job is None:
        raise NotFoundError(f"job_id={job_id} does not exist")
    return job


async def lock_customer_job(session: AsyncSession, *, job_id: UUID, customer_id: UUID) -> Job:
    return await lock_job(session, Job.customer_id == customer_id, job_id=job_id)


async def find_active_job(session: AsyncSession, *, driver_id: UUID) -> Job | None:
    return await session.scalar(select(Job).where(Job.driver_id == driver_id, match_statuses(ACTIVE_STATUSES)))


async def find_quote_job_id(session: AsyncSession, *, quote_id: UUID, customer_id: UUID) -> UUID | None:
    return await session.scalar(select(Job.id).where(Job.quote_id == quote_id, Job.customer_id == customer_id))


async def create_job(session: AsyncSession, settings: Settings, *, quote: Quote, request: CreateJobRequest) -> Job:
    """Insert the job of an authorized quote, scheduled or searching. The caller sends the first offer."""
    if quote.scheduled_for is None:
        status, deadline_at = JobStatus.SEARCHING, get_current_time() + timedelta(seconds=settings.search_timeout_s)
    else:
        status = JobStatus.SCHEDULED
        deadline_at = quote.scheduled_for - timedelta(seconds=settings.scheduled_search_lead_s)
    job = Job(
        quote=quote,
        customer_id=quote.customer_id,
        status=status,
        deadline_at=deadline_at,
        item_description=request.item_description,
        note=request.note or None,
        has_lifting_help=request.has_lifting_help,
        fare_cents=quote.price_cents,
        driver_share_cents=compute_driver_share_cents(quote.price_cents),
    )
    session.add(JobEvent(job=job, action=JobAction.BOOK, to_status=status, actor_id=quote.customer_id))
    await session.flush()
    await attach_photos(
        session, photo_ids=request.item_photo_ids, owner_id=job.customer_id, purpose=PhotoPurpose.ITEM, job_id=job.id
    )
    publish_job_status(session, job)
    return job


def transition_job(
    session: AsyncSession,
    job: Job,
    action: JobAction,
    *,
    actor_id: UUID | None = None,
    reason: str | None = None,
    device_time: datetime | None = None,
    distance_from_stop_m: int | None = None,
) -> None:
    """Apply `action` to the locked `job`, append its JobEvent and tell both parties."""
    target_status = get_target_status(job.status, action)
    if target_status is None:
        raise JobStateError(f"action={action} is not allowed in status={job.status}")
    session.add(
        JobEvent(
            job_id=job.id,
            action=action,
            from_status=job.status,
            to_status=target_status,
            actor_id=actor_id,
            reason=reason,
            device_time=device_time,
            distance_from_stop_m=distance_from_stop_m,
        )
    )
    job.status = target_status
    job.status_changed_at = get_current_time()
    job.deadline_at = None
    mark_job_changed(session, job)


def mark_job_changed(session: AsyncSession, job: Job) -> None:
    """Make clients fetch the locked `job` again."""
    job.version += 1
    publish_job_status(session, job)


def publish_job_status(session: AsyncSession, job: Job) -> None:
    event = JobStatusEvent(job_id=job.id, status=job.status, version=job.version)
    publish_event(session, event, user_ids=[job.customer_id, job.driver_id], include_ops=True)


def compute_cancellation_fee_cents(job: Job) -> int:
    return CANCELLATION_FEE_CENTS if job.status in PICKUP_STATUSES else 0
