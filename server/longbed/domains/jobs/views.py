"""Builds what each party sees of a job."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from longbed.core.pagination import fetch_page
from longbed.core.schemas import Page
from longbed.core.settings import Settings
from longbed.domains.drivers.models import DriverProfile
from longbed.domains.jobs.models import Job, JobPaymentStatus, match_statuses
from longbed.domains.jobs.privacy import conceal_polyline, conceal_stop
from longbed.domains.jobs.schemas import JobDriver, JobFilter, JobResponse, JobSummary
from longbed.domains.jobs.service import compute_cancellation_fee_cents
from longbed.domains.jobs.states import ACTIVE_STATUSES, COMPLETED_STATUSES, OPEN_STATUSES, JobStatus
from longbed.domains.photos.models import Photo
from longbed.domains.photos.service import build_photo_response
from longbed.domains.tracking.eta import build_eta
from longbed.domains.tracking.models import DriverPresence, JobProgress
from longbed.domains.tracking.rules import compute_cannot_pick_up_time, compute_replaceable_time
from longbed.domains.tracking.schemas import DriverPosition
from longbed.domains.users.models import User

Customer = aliased(User, name="customer")
Driver = aliased(User, name="driver")

JOB_FILTERS: dict[JobFilter, list[ColumnElement[bool]]] = {
    JobFilter.ALL: [],
    JobFilter.OPEN: [match_statuses(OPEN_STATUSES)],
    JobFilter.COMPLETED: [match_statuses(COMPLETED_STATUSES)],
    JobFilter.CANCELLED: [Job.status == JobStatus.CANCELLED],
    JobFilter.UNPAID: [Job.payment_status == JobPaymentStatus.PAYMENT_FAILED],
}

# One row a photo, or one row without a photo. A replaced driver's photos are left out: only ops sees them.
SELECT_JOB_DETAILS = (
    select(Customer, Driver, DriverProfile, DriverPresence, JobProgress, Photo)
    .select_from(Job)
    .join(Customer, Customer.id == Job.customer_id)
    .outerjoin(Driver, Driver.id == Job.driver_id)
    .outerjoin(DriverProfile, DriverProfile.user_id == Job.driver_id)
    .outerjoin(DriverPresence, DriverPresence.driver_id == Job.driver_id)
    .outerjoin(JobProgress, JobProgress.job_id == Job.id)
    .outerjoin(Photo, (Photo.job_id == Job.id) & Photo.owner_id.in_([Job.customer_id, Job.driver_id]))
    .where(Job.id == bindparam("job_id"))
    .order_by(Photo.taken_at, Photo.created_at)
)


def build_job_summary(job: Job) -> JobSummary:
    quote = job.quote
    return JobSummary(
        id=job.id,
        version=job.version,
        status=job.status,
        payment_status=job.payment_status,
        item_description=job.item_description,
        size_tier=quote.size_tier,
        pickup=quote.pickup,
        dropoff=quote.dropoff,
        distance_km=float(quote.distance_km),
        duration_min=quote.duration_min,
        fare_cents=job.fare_cents,
        tip_cents=job.tip_cents,
        charge_cents=job.charge_cents,
        refunded_cents=job.refunded_cents,
        written_off_cents=job.written_off_cents,
        scheduled_for=job.convert_to_area_time(quote.scheduled_for),
        created_at=job.convert_to_area_time(job.created_at),
        assigned_at=job.convert_to_area_time(job.assigned_at),
        loaded_at=job.convert_to_area_time(job.loaded_at),
        delivered_at=job.convert_to_area_time(job.delivered_at),
        cancelled_at=job.convert_to_area_time(job.cancelled_at),
        cancellation_cause=job.cancellation_cause,
    )


async def list_customer_jobs(
    session: AsyncSession, *, customer_id: UUID, job_filter: JobFilter, cursor: str | None, limit: int
) -> Page[JobSummary]:
    statement = select(Job).where(Job.customer_id == customer_id, *JOB_FILTERS[job_filter])
    return await fetch_page(
        session, statement, order_by=(Job.created_at, Job.id), cursor=cursor, limit=limit, build_item=build_job_summary
    )


async def build_job_response(session: AsyncSession, settings: Settings, job: Job, *, viewer_id: UUID) -> JobResponse:
    """Return `job` as `viewer_id` sees it. The caller has checked that this is its customer or its driver."""
    await session.flush()
    rows = (await session.execute(SELECT_JOB_DETAILS, {"job_id": job.id})).all()
    customer, driver, profile, presence, progress, _ = rows[0]
    is_live = job.status in ACTIVE_STATUSES and presence is not None and progress is not None
    response = JobResponse(
        **dict(build_job_summary(job)),
        viewer_role="customer" if viewer_id == job.customer_id else "driver",
        note=job.note,
        has_lifting_help=job.has_lifting_help,
        polyline=job.quote.polyline,
        photos=[build_photo_response(settings, row.Photo) for row in rows if row.Photo is not None],
        customer_first_name=customer.first_name,
        driver=None if profile is None else build_job_driver(driver, profile),
        driver_share_cents=job.driver_share_cents,
        driver_position=DriverPosition.model_validate(presence) if is_live else None,
        eta=build_eta(job, progress) if is_live else None,
        has_driver_arrived=is_live and progress.arrived_at is not None,
        deadline_at=job.convert_to_area_time(job.deadline_at),
        cancellation_fee_cents=compute_cancellation_fee_cents(job),
        driver_replaceable_at=compute_replaceable_time(settings, job, presence) if is_live else None,
        cannot_pick_up_available_at=compute_cannot_pick_up_time(settings, job, progress) if is_live else None,
    )
    return response if viewer_id == job.customer_id else response.model_copy(update=build_concealed_fields(job))


async def build_own_job_response(
    session: AsyncSession, settings: Settings, job: Job, *, driver_id: UUID
) -> JobResponse | None:
    """Return `job` as the driver sees it, or None once they have withdrawn or been replaced."""
    return await build_job_response(session, settings, job, viewer_id=driver_id) if job.driver_id == driver_id else None


def build_job_driver(driver: User, profile: DriverProfile) -> JobDriver:
    return JobDriver(
        first_name=driver.first_name,
        truck=profile.truck_name,
        plate=profile.plate,
        rating_average=None if profile.rating_average is None else float(profile.rating_average),
        rating_count=profile.rating_count,
    )


def build_concealed_fields(job: Job) -> dict[str, Any]:
    """Return the values that replace what the job's driver may not see."""
    payment_fields: dict[str, Any] = {"payment_status": None, "refunded_cents": 0, "written_off_cents": 0}
    if job.status in ACTIVE_STATUSES:
        return payment_fields
    quote = job.quote
    return payment_fields | {
        "pickup": conceal_stop(quote.pickup),
        "dropoff": conceal_stop(quote.dropoff),
        "polyline": conceal_polyline(quote.polyline, pickup=quote.pickup, dropoff=quote.dropoff),
        "note": None,
    }
