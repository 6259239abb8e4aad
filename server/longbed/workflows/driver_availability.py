"""Going Online and Offline, and the state that a driver's phone keeps in step with."""

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from longbed.core.clock import get_current_time
from longbed.core.errors import ConflictError, ForbiddenError
from longbed.core.geo import Coordinate
from longbed.core.settings import Settings
from longbed.domains.auth.sessions import Principal, is_session_active
from longbed.domains.drivers.models import DriverStatus
from longbed.domains.jobs.models import Job, match_statuses
from longbed.domains.jobs.service import find_active_job, get_job
from longbed.domains.jobs.states import ACTIVE_STATUSES
from longbed.domains.jobs.views import build_job_response
from longbed.domains.matching.candidates import lock_driver_profile
from longbed.domains.matching.models import IS_OFFER_PENDING, Offer
from longbed.domains.matching.offers import build_offer_response
from longbed.domains.matching.schemas import DriverState
from longbed.domains.messaging.unread import count_unread_job_messages
from longbed.domains.tracking.models import DriverPresence
from longbed.domains.tracking.presence import set_offline, set_online
from longbed.workflows.driver_eligibility import suspend_if_uninsured

SELECT_DRIVER_STATE = (
    select(DriverPresence.is_online, DriverPresence.auth_session_id, Job, Offer)
    .select_from(DriverPresence)
    .outerjoin(Job, (Job.driver_id == DriverPresence.driver_id) & match_statuses(ACTIVE_STATUSES))
    .outerjoin(Offer, (Offer.driver_id == DriverPresence.driver_id) & IS_OFFER_PENDING)
    .options(joinedload(Job.quote, innerjoin=False))
    .where(DriverPresence.driver_id == bindparam("driver_id"))
)


class DriverNotApprovedError(ForbiddenError):
    code = "driver_not_approved"


class JobInProgressError(ConflictError):
    code = "job_in_progress"


async def bring_driver_online(session: AsyncSession, *, principal: Principal, position: Coordinate) -> None:
    """Go Online, or take over from another session. A driver who was suspended during a job may still finish it."""
    driver_id = principal.user.id
    profile = await lock_driver_profile(session, driver_id=driver_id)
    await suspend_if_uninsured(session, driver_id=driver_id)
    if profile.status != DriverStatus.APPROVED and await find_active_job(session, driver_id=driver_id) is None:
        raise DriverNotApprovedError(f"a driver with status={profile.status} cannot go Online")
    await set_online(session, principal=principal, position=position)


async def take_driver_offline(session: AsyncSession, *, principal: Principal) -> None:
    """Do nothing unless the driver last went Online in the session of `principal`."""
    driver_id = principal.user.id
    await lock_driver_profile(session, driver_id=driver_id)
    presence = await session.get(DriverPresence, driver_id)
    if presence is None or presence.auth_session_id != principal.auth_session_id:
        return
    active_job = await find_active_job(session, driver_id=driver_id)
    if active_job is not None:
        raise JobInProgressError(f"the driver is working on job_id={active_job.id}")
    await set_offline(session, driver_id=driver_id)


async def replace_ended_session(session: AsyncSession, *, principal: Principal) -> None:
    """Move the job of an ended session to the session of `principal`. Without a job, the driver goes Offline."""
    driver_id = principal.user.id
    await lock_driver_profile(session, driver_id=driver_id)
    presence = await session.get(DriverPresence, driver_id)
    if presence is None or not presence.is_online:
        return
    if await is_session_active(session, auth_session_id=presence.auth_session_id):
        return
    if await find_active_job(session, driver_id=driver_id) is None:
        await set_offline(session, driver_id=driver_id)
    else:
        presence.auth_session_id = principal.auth_session_id


async def build_driver_state(session: AsyncSession, settings: Settings, *, principal: Principal) -> DriverState:
    driver_id = principal.user.id
    row = (await session.execute(SELECT_DRIVER_STATE, {"driver_id": driver_id})).first()
    is_online, auth_session_id, job, offer = row or (False, None, None, None)
    state = DriverState(is_online=is_online, other_session=None, offer=None, job=None, unread_message_count=0)
    if is_online and auth_session_id != principal.auth_session_id:
        state.is_online = False
        state.other_session = "online" if job is None else "on_job"
    elif job is not None:
        state.job = await build_job_response(session, settings, job, viewer_id=driver_id)
        state.unread_message_count = await count_unread_job_messages(session, job_id=job.id, user_id=driver_id)
    elif is_online and offer is not None and offer.expires_at > get_current_time():
        offered_job = await get_job(session, job_id=offer.job_id)
        state.offer = await build_offer_response(session, settings, offer=offer, job=offered_job)
    return state
