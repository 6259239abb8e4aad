"""Start Job and Mark Complete. Both may arrive late, and more than once, from the driver's offline queue."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from longbed.core.clock import get_current_time
from longbed.core.context import AppContext
from longbed.core.errors import InvalidRequestError
from longbed.core.geo import compute_distance_m
from longbed.domains.jobs.models import Job, JobEvent
from longbed.domains.jobs.notifications import notify_customer
from longbed.domains.jobs.schemas import JobStepRequest
from longbed.domains.jobs.service import transition_job
from longbed.domains.jobs.states import JobAction, JobStatus
from longbed.domains.matching.offers import lock_accepted_job
from longbed.domains.messaging.models import SupportTopic
from longbed.domains.photos.models import PhotoPurpose
from longbed.domains.tracking.eta import start_leg
from longbed.domains.users.models import User
from longbed.workflows.driver_release import release_driver
from longbed.workflows.job_photos import match_driver_photos
from longbed.workflows.job_settlement import settle_job
from longbed.workflows.support_threads import open_support_thread

LATE_STEP_MESSAGE = "I had already loaded this haul when it was cancelled or reassigned."


class PhotoRequiredError(InvalidRequestError):
    code = "photo_required"


@dataclass(frozen=True)
class StepResult:
    job: Job
    # Set when a cancellation or replacement came before the step.
    support_thread_id: UUID | None = None


async def load_job(
    session: AsyncSession, context: AppContext, *, job_id: UUID, driver: User, step: JobStepRequest
) -> StepResult:
    job = await lock_accepted_job(session, job_id=job_id, driver_id=driver.id)
    if job.driver_id == driver.id and job.loaded_at is not None:
        return StepResult(job)
    if job.driver_id != driver.id or job.status == JobStatus.CANCELLED:
        return await record_late_step(session, job=job, driver=driver, step=step)
    await apply_step(session, job=job, driver=driver, step=step, action=JobAction.START, purpose=PhotoPurpose.PICKUP)
    job.loaded_at = clamp_device_time(step.device_time, earliest=job.assigned_at)
    await start_leg(session, context, job=job)
    notify_customer(session, job, title="Loaded and on the way", body="Tap to see the pickup photos.")
    return StepResult(job)


async def deliver_job(session: AsyncSession, *, job_id: UUID, driver: User, step: JobStepRequest) -> StepResult:
    job = await lock_accepted_job(session, job_id=job_id, driver_id=driver.id)
    if job.driver_id == driver.id and job.delivered_at is not None:
        return StepResult(job)
    if job.driver_id != driver.id or job.status == JobStatus.CANCELLED:
        return await record_late_step(session, job=job, driver=driver, step=step)
    await apply_step(
        session, job=job, driver=driver, step=step, action=JobAction.COMPLETE, purpose=PhotoPurpose.DELIVERY
    )
    job.delivered_at = clamp_device_time(step.device_time, earliest=job.loaded_at)
    await finish_delivery(session, job, charge_cents=job.fare_cents, driver_pay_cents=job.driver_share_cents)
    return StepResult(job)


async def finish_delivery(session: AsyncSession, job: Job, *, charge_cents: int, driver_pay_cents: int) -> None:
    await settle_job(session, job=job, charge_cents=charge_cents, driver_pay_cents=driver_pay_cents)
    await release_driver(session, job_id=job.id, driver_id=job.driver_id)
    notify_customer(session, job, title="Delivered", body="Tap to see the photos and rate your driver.")


async def apply_step(
    session: AsyncSession, *, job: Job, driver: User, step: JobStepRequest, action: JobAction, purpose: PhotoPurpose
) -> None:
    is_step_photo = match_driver_photos(job_id=job.id, driver_id=driver.id, purpose=purpose)
    if not await session.scalar(select(exists().where(is_step_photo))):
        raise PhotoRequiredError(f"action={action} needs at least one photo with purpose={purpose}")
    distance_m = None if step.position is None else round(compute_distance_m(step.position, job.next_stop))
    transition_job(
        session, job, action, actor_id=driver.id, device_time=step.device_time, distance_from_stop_m=distance_m
    )


def clamp_device_time(device_time: datetime, *, earliest: datetime | None) -> datetime:
    """Return when a queued step happened, bounded by the previous step and the server's clock."""
    return min(max(device_time, earliest or device_time), get_current_time())


async def record_late_step(session: AsyncSession, *, job: Job, driver: User, step: JobStepRequest) -> StepResult:
    """Leave the job as it is, and open one support thread from which ops can settle the driver's work."""
    event = await session.scalar(
        select(JobEvent).where(
            JobEvent.job_id == job.id, JobEvent.actor_id == driver.id, JobEvent.action == JobAction.LATE_STEP
        )
    )
    if event is None:
        thread_id = await open_support_thread(
            session, user_id=driver.id, job_id=job.id, topic=SupportTopic.LATE_STEP, body=LATE_STEP_MESSAGE
        )
        event = JobEvent(
            job_id=job.id,
            action=JobAction.LATE_STEP,
            from_status=job.status,
            to_status=job.status,
            actor_id=driver.id,
            device_time=step.device_time,
            support_thread_id=thread_id,
        )
        session.add(event)
    return StepResult(job, event.support_thread_id)
