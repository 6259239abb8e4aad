"""Chooses the driver who gets a job's next offer."""

import math
from datetime import timedelta
from uuid import UUID

from sqlalchemy import Float, Select, bindparam, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from longbed.core.clock import get_current_time
from longbed.core.geo import METERS_PER_DEGREE
from longbed.core.settings import Settings
from longbed.domains.drivers.models import DriverProfile, DriverStatus
from longbed.domains.jobs.models import Job, match_statuses
from longbed.domains.jobs.states import ACTIVE_STATUSES
from longbed.domains.matching.models import IS_OFFER_PENDING, Offer, OfferStatus
from longbed.domains.tracking.models import DriverPresence

MATCH_RADIUS_M = 15_000


def build_candidate_query() -> Select[DriverPresence]:
    """Select the drivers who may get the offer: first those not yet asked, and within each group the nearest."""
    lat_offset = DriverPresence.lat - bindparam("lat", type_=Float)
    lng_offset = (DriverPresence.lng - bindparam("lng", type_=Float)) * bindparam("lng_scale", type_=Float)
    distance_m = METERS_PER_DEGREE * func.sqrt(lat_offset * lat_offset + lng_offset * lng_offset)
    is_earlier_offer = (Offer.job_id == bindparam("job_id")) & (Offer.driver_id == DriverPresence.driver_id)
    blocks_repeat = (Offer.status != OfferStatus.EXPIRED) | (Offer.closed_at > bindparam("repeat_cutoff"))
    return (
        select(DriverPresence)
        .join(DriverProfile, DriverProfile.user_id == DriverPresence.driver_id)
        .where(
            DriverProfile.status == DriverStatus.APPROVED,
            DriverPresence.is_online,
            DriverPresence.last_seen_at >= bindparam("presence_cutoff"),
            DriverPresence.driver_id != bindparam("customer_id"),
            distance_m <= MATCH_RADIUS_M,
            # NOT IN builds one hash table. For NOT EXISTS, PostgreSQL expects few active jobs among the finished
            # ones and compares every driver with every active job.
            DriverPresence.driver_id.not_in(
                select(Job.driver_id).where(match_statuses(ACTIVE_STATUSES), Job.driver_id.is_not(None))
            ),
            DriverPresence.driver_id.not_in(select(Offer.driver_id).where(IS_OFFER_PENDING)),
            ~exists().where(is_earlier_offer, blocks_repeat),
        )
        .order_by(exists().where(is_earlier_offer), distance_m)
        .limit(1)
    )


SELECT_CANDIDATE = build_candidate_query()
LOCK_CANDIDATE = SELECT_CANDIDATE.with_for_update(of=DriverProfile, key_share=True, skip_locked=True)
RECHECK_CANDIDATE = SELECT_CANDIDATE.where(DriverPresence.driver_id == bindparam("driver_id"))


async def lock_next_candidate(session: AsyncSession, settings: Settings, *, job: Job) -> DriverPresence | None:
    """Lock the best driver for the locked `job`, skipping drivers whom another transaction is deciding about."""
    now = get_current_time()
    pickup = job.quote.pickup
    parameters = {
        "job_id": job.id,
        "customer_id": job.customer_id,
        "lat": pickup.lat,
        "lng": pickup.lng,
        "lng_scale": math.cos(math.radians(pickup.lat)),
        "presence_cutoff": now - timedelta(seconds=settings.driver_presence_timeout_s),
        "repeat_cutoff": now - timedelta(seconds=settings.offer_repeat_delay_s),
    }
    while (candidate := await session.scalar(LOCK_CANDIDATE, parameters)) is not None:
        # The first statement's snapshot predates its lock, so it can miss an offer that was just committed.
        if await session.scalar(RECHECK_CANDIDATE, parameters | {"driver_id": candidate.driver_id}) is not None:
            return candidate
    return None


async def lock_driver_profile(session: AsyncSession, *, driver_id: UUID) -> DriverProfile:
    """Lock the driver against offers, acceptance and changes of the Online state."""
    return await session.get_one(DriverProfile, driver_id, with_for_update={"key_share": True}, populate_existing=True)
