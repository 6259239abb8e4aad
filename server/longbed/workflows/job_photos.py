"""The driver's pickup and delivery photos."""

from uuid import UUID

from sqlalchemy import ColumnElement, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from longbed.core.clock import get_current_time
from longbed.core.errors import ConflictError
from longbed.core.geo import Coordinate, compute_distance_m
from longbed.core.settings import Settings
from longbed.domains.jobs.models import Job, JobEvent
from longbed.domains.jobs.service import JobStateError, mark_job_changed
from longbed.domains.jobs.states import PICKUP_STATUSES, JobAction, JobStatus
from longbed.domains.matching.offers import lock_accepted_job
from longbed.domains.photos.models import Photo, PhotoPurpose
from longbed.domains.photos.schemas import JobPhotoUpload
from longbed.domains.photos.service import MAX_PHOTOS_PER_PURPOSE, delete_photos, read_uploaded_photo, store_photo
from longbed.domains.users.models import User

# A closed step ignores removals, so a queue can add a retake of each stored photo.
MAX_PHOTOS_PER_CLOSED_STEP = 2 * MAX_PHOTOS_PER_PURPOSE


class TooManyPhotosError(ConflictError):
    code = "too_many_photos"


def match_driver_photos(*, job_id: UUID, driver_id: UUID, purpose: PhotoPurpose) -> ColumnElement[bool]:
    return (Photo.job_id == job_id) & (Photo.owner_id == driver_id) & (Photo.purpose == purpose)


def get_open_purpose(job: Job) -> PhotoPurpose | None:
    """Return the purpose of the photos that the job's next step needs."""
    if job.status in PICKUP_STATUSES:
        return PhotoPurpose.PICKUP
    return PhotoPurpose.DELIVERY if job.status == JobStatus.LOADED else None


async def has_finished_step(session: AsyncSession, *, job: Job, driver_id: UUID, purpose: PhotoPurpose) -> bool:
    """Return whether the driver has done the step that photos of `purpose` prove."""
    if purpose == get_open_purpose(job):
        return False
    action = JobAction.START if purpose == PhotoPurpose.PICKUP else JobAction.COMPLETE
    has_event = exists().where(JobEvent.job_id == job.id, JobEvent.actor_id == driver_id, JobEvent.action == action)
    return bool(await session.scalar(select(has_event)))


async def add_job_photo(
    session: AsyncSession, settings: Settings, *, job_id: UUID, driver: User, upload: JobPhotoUpload
) -> Photo:
    """Store a photo. One that a queue sends after a cancellation or replacement is kept as evidence.

    A finished step takes no new photo: one added later could pass off damage on the way as damage at the pickup.
    """
    content = await read_uploaded_photo(upload.file)
    job = await lock_accepted_job(session, job_id=job_id, driver_id=driver.id)
    purpose = PhotoPurpose(upload.purpose)
    is_current_driver = job.driver_id == driver.id
    if is_current_driver and purpose == PhotoPurpose.DELIVERY and job.status in PICKUP_STATUSES:
        raise JobStateError(f"a job in status={job.status} takes no delivery photo")
    is_same_step = match_driver_photos(job_id=job.id, driver_id=driver.id, purpose=purpose)
    photo_ids = set(await session.scalars(select(Photo.id).where(is_same_step)))
    is_new = upload.id not in photo_ids
    if is_new and await has_finished_step(session, job=job, driver_id=driver.id, purpose=purpose):
        raise JobStateError(f"the step for purpose={purpose} is finished and takes no new photo")
    is_step_open = is_current_driver and purpose == get_open_purpose(job)
    if len(photo_ids | {upload.id}) > (MAX_PHOTOS_PER_PURPOSE if is_step_open else MAX_PHOTOS_PER_CLOSED_STEP):
        raise TooManyPhotosError(f"the job already has photo_count={len(photo_ids)} with purpose={purpose}")

    now = get_current_time()
    photo = Photo(
        id=upload.id,
        owner_id=driver.id,
        purpose=purpose,
        job_id=job.id,
        attached_at=now,
        taken_at=min(upload.taken_at, now),
    )
    if upload.lat is not None and upload.lng is not None:
        stop = job.quote.pickup if purpose == PhotoPurpose.PICKUP else job.quote.dropoff
        photo.lat, photo.lng = upload.lat, upload.lng
        photo.distance_from_stop_m = round(compute_distance_m(Coordinate(lat=upload.lat, lng=upload.lng), stop))
    if is_current_driver and is_new:
        mark_job_changed(session, job)
    return await store_photo(session, settings, photo=photo, content=content)


async def remove_job_photo(
    session: AsyncSession, settings: Settings, *, job_id: UUID, driver: User, photo_id: UUID
) -> None:
    """Delete a photo for a retake. Once its step is done or the driver has left the job, it stays as proof."""
    job = await lock_accepted_job(session, job_id=job_id, driver_id=driver.id)
    purpose = get_open_purpose(job)
    if job.driver_id == driver.id and purpose is not None:
        is_open_step = match_driver_photos(job_id=job.id, driver_id=driver.id, purpose=purpose)
        await delete_photos(session, settings, is_open_step, Photo.id == photo_id)
        mark_job_changed(session, job)
