from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from longbed.core.errors import ConflictError
from longbed.domains.drivers.models import DriverProfile
from longbed.domains.jobs.models import Job
from longbed.domains.jobs.service import lock_customer_job, mark_job_changed
from longbed.domains.jobs.states import COMPLETED_STATUSES
from longbed.domains.ratings.models import Rating
from longbed.domains.ratings.schemas import CreateRatingRequest, RatingResponse


class JobNotDeliveredError(ConflictError):
    code = "job_not_delivered"


def get_delivering_driver_id(job: Job) -> UUID:
    if job.status not in COMPLETED_STATUSES or job.driver_id is None:
        raise JobNotDeliveredError(f"job_id={job.id} has status={job.status}")
    return job.driver_id


async def find_rating(session: AsyncSession, *, job_id: UUID) -> RatingResponse | None:
    rating = await session.get(Rating, job_id)
    return None if rating is None else RatingResponse.model_validate(rating)


async def rate_job(session: AsyncSession, *, customer_id: UUID, request: CreateRatingRequest) -> RatingResponse:
    """Store the job's one rating. A later request changes nothing and returns the first, so a queued repeat is safe."""
    job = await lock_customer_job(session, job_id=request.job_id, customer_id=customer_id)
    driver_id = get_delivering_driver_id(job)
    if (first_rating := await find_rating(session, job_id=job.id)) is not None:
        return first_rating
    rating = Rating(job_id=job.id, driver_id=driver_id, stars=request.stars, comment=request.comment or None)
    session.add(rating)
    await recompute_driver_rating(session, driver_id=driver_id)
    mark_job_changed(session, job)
    return RatingResponse.model_validate(rating)


async def recompute_driver_rating(session: AsyncSession, *, driver_id: UUID) -> None:
    # The lock comes first, so that the average includes a rating that another job commits at the same time.
    profile = await session.get_one(DriverProfile, driver_id, with_for_update={"key_share": True})
    statement = select(func.round(func.avg(Rating.stars), 2), func.count()).where(Rating.driver_id == driver_id)
    profile.rating_average, profile.rating_count = (await session.execute(statement)).one()


async def erase_rating_comments(session: AsyncSession, *, customer_id: UUID) -> None:
    job_ids = select(Job.id).where(Job.customer_id == customer_id)
    await session.execute(update(Rating).where(Rating.job_id.in_(job_ids)).values(comment=None))
