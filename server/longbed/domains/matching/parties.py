"""Who takes part in a job: its customer, its driver, and the drivers who accepted it earlier."""

from uuid import UUID

from sqlalchemy import ColumnElement, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from longbed.domains.jobs.models import Job
from longbed.domains.matching.models import Offer, OfferStatus


def match_current_party(user_id: UUID) -> ColumnElement[bool]:
    return (Job.customer_id == user_id) | (Job.driver_id == user_id)


def match_accepting_driver(driver_id: UUID) -> ColumnElement[bool]:
    """Match the jobs that the driver accepted, whether or not they are still their driver."""
    return exists().where(Offer.job_id == Job.id, Offer.driver_id == driver_id, Offer.status == OfferStatus.ACCEPTED)


def match_any_party(user_id: UUID) -> ColumnElement[bool]:
    return (Job.customer_id == user_id) | match_accepting_driver(user_id)


async def list_job_party_ids(session: AsyncSession, job: Job) -> list[UUID]:
    statement = select(Offer.driver_id).where(Offer.job_id == job.id, Offer.status == OfferStatus.ACCEPTED)
    return [job.customer_id, *await session.scalars(statement)]
