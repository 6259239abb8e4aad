from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from longbed.core.clock import get_current_time
from longbed.core.context import AppContext
from longbed.core.errors import ConflictError, NotFoundError
from longbed.core.settings import Settings
from longbed.domains.drivers.models import DriverStatus
from longbed.domains.jobs.models import Job
from longbed.domains.jobs.notifications import notify_customer
from longbed.domains.jobs.service import lock_job, transition_job
from longbed.domains.jobs.states import JobAction
from longbed.domains.matching.candidates import lock_driver_profile
from longbed.domains.matching.models import Offer, OfferStatus
from longbed.domains.matching.offers import close_offer
from longbed.domains.tracking.eta import start_leg
from longbed.domains.tracking.models import DriverPresence
from longbed.domains.tracking.rules import estimate_unrouted_duration
from longbed.domains.users.models import User
from longbed.workflows.job_search import continue_search


class OfferClosedError(ConflictError):
    code = "offer_closed"


async def lock_offer(session: AsyncSession, *, offer_id: UUID, driver: User) -> tuple[Job, Offer]:
    job_id = await session.scalar(select(Offer.job_id).where(Offer.id == offer_id, Offer.driver_id == driver.id))
    if job_id is None:
        raise NotFoundError(f"offer_id={offer_id} does not exist")
    job = await lock_job(session, job_id=job_id)
    return job, await session.get_one(Offer, offer_id)


async def accept_offer(session: AsyncSession, context: AppContext, *, offer_id: UUID, driver: User) -> Job:
    """Assign the offer's job to the driver. A repeat returns the job unchanged."""
    job, offer = await lock_offer(session, offer_id=offer_id, driver=driver)
    if offer.status == OfferStatus.ACCEPTED:
        return job
    if offer.status != OfferStatus.PENDING or offer.expires_at <= get_current_time():
        raise OfferClosedError(f"offer_id={offer_id} has status={offer.status} and expires_at={offer.expires_at}")
    profile = await lock_driver_profile(session, driver_id=driver.id)
    presence = await session.get_one(DriverPresence, driver.id)
    if profile.status != DriverStatus.APPROVED or not presence.is_online:
        raise OfferClosedError(f"the driver has status={profile.status} and is_online={presence.is_online}")

    close_offer(session, offer, OfferStatus.ACCEPTED)
    job.driver_id = driver.id
    job.assigned_at = get_current_time()
    transition_job(session, job, JobAction.ACCEPT, actor_id=driver.id)
    transition_job(session, job, JobAction.DEPART)
    progress = await start_leg(session, context, job=job)
    job.first_eta_at = progress.eta_at or job.assigned_at + estimate_unrouted_duration(offer.pickup_distance_m)
    notify_customer(
        session,
        job,
        title=f"{driver.first_name} is on the way",
        body=f"Look for a {profile.truck_name}, {profile.plate}.",
    )
    return job


async def decline_offer(session: AsyncSession, settings: Settings, *, offer_id: UUID, driver: User) -> OfferStatus:
    """Decline a pending offer and ask the next driver. Return the offer's final status."""
    job, offer = await lock_offer(session, offer_id=offer_id, driver=driver)
    if offer.status == OfferStatus.ACCEPTED:
        raise OfferClosedError(f"offer_id={offer_id} is already accepted")
    if offer.status == OfferStatus.PENDING:
        close_offer(session, offer, OfferStatus.DECLINED)
        await continue_search(session, settings, job=job)
    return offer.status
