"""Ops' decisions about applications, renewals and drivers. Each one is audited."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from longbed.core.errors import InvalidRequestError
from longbed.core.settings import Settings
from longbed.domains.audit.service import forbid_own_record, record_audit_entry
from longbed.domains.drivers.eligibility import check_age, check_insurance
from longbed.domains.drivers.models import BackgroundCheck, DriverProfile, DriverStatus, SuspensionCause
from longbed.domains.drivers.profiles import (
    DriverStateError,
    delete_replaced_documents,
    get_driver_date,
    get_profile,
    notify_profile_owner,
    publish_profile_update,
    require_status,
)
from longbed.domains.jobs.service import find_active_job
from longbed.domains.tracking.presence import set_offline
from longbed.domains.users.models import Role, User
from longbed.domains.users.service import grant_role, lock_user

FAILED_CHECK_REASON = "Your background check did not clear."


class BackgroundCheckNotClearError(InvalidRequestError):
    code = "background_check_not_clear"


async def begin_review(
    session: AsyncSession,
    *,
    agent: User,
    driver_id: UUID,
    action: str,
    reason: str | None = None,
    details: dict[str, str | int | bool | None] | None = None,
) -> DriverProfile:
    """Lock the profile and log `action`. A later refusal rolls the entry back with the rest."""
    forbid_own_record(agent, driver_id)
    profile = await get_profile(session, driver_id=driver_id, should_lock=True)
    record_audit_entry(
        session, actor=agent, action=action, target_type="driver", target_id=driver_id, reason=reason, details=details
    )
    return profile


def activate_profile(profile: DriverProfile) -> None:
    """Set the approved status, or raise for the first condition of eligibility that fails."""
    today = get_driver_date(profile)
    # A profile without a date of birth fails as age 0.
    check_age(profile.date_of_birth or today, today=today)
    if profile.background_check != BackgroundCheck.CLEAR:
        raise BackgroundCheckNotClearError(f"background_check={profile.background_check} is not clear")
    check_insurance(profile.insurance_expires_on, today=today)
    profile.status = DriverStatus.APPROVED
    profile.status_reason = None
    profile.suspension_cause = None


async def suspend_profile(session: AsyncSession, profile: DriverProfile, *, reason: str) -> None:
    """Stop offers at once. A driver on a job finishes it, and is forced Offline when it ends."""
    profile.status = DriverStatus.SUSPENDED
    profile.suspension_cause = SuspensionCause.OPS
    profile.status_reason = reason
    if await find_active_job(session, driver_id=profile.user_id) is None:
        await set_offline(session, driver_id=profile.user_id)
    notify_profile_owner(session, profile, title="Your driving is suspended", body=reason)


async def record_background_check(
    session: AsyncSession, *, agent: User, driver_id: UUID, result: BackgroundCheck
) -> DriverProfile:
    """Store the result. A failed check of someone who already drives suspends them."""
    profile = await begin_review(
        session, agent=agent, driver_id=driver_id, action="record_background_check", details={"result": result}
    )
    has_driven = profile.status in (DriverStatus.APPROVED, DriverStatus.SUSPENDED)
    if has_driven and result == BackgroundCheck.PENDING:
        raise DriverStateError(f"result={result} is not allowed in status={profile.status}")
    profile.background_check = result
    if has_driven and result == BackgroundCheck.FAILED and profile.suspension_cause != SuspensionCause.OPS:
        await suspend_profile(session, profile, reason=FAILED_CHECK_REASON)
    publish_profile_update(session, profile)
    return profile


async def approve_driver(session: AsyncSession, *, agent: User, driver_id: UUID) -> DriverProfile:
    # The role changes the user's row, which account deletion also locks before the profile.
    await lock_user(session, user_id=driver_id)
    profile = await begin_review(session, agent=agent, driver_id=driver_id, action="approve_driver")
    require_status(profile, DriverStatus.SUBMITTED)
    activate_profile(profile)
    grant_role(session, user=profile.user, role=Role.DRIVER)
    body = "Open Longbed, switch to Driver and go Online whenever you like."
    notify_profile_owner(session, profile, title="You are approved to drive", body=body)
    return profile


async def reject_driver(session: AsyncSession, *, agent: User, driver_id: UUID, reason: str) -> DriverProfile:
    profile = await begin_review(session, agent=agent, driver_id=driver_id, action="reject_driver", reason=reason)
    require_status(profile, DriverStatus.SUBMITTED)
    profile.status = DriverStatus.REJECTED
    profile.status_reason = reason
    notify_profile_owner(session, profile, title="We could not approve your application", body=reason)
    return profile


async def suspend_driver(session: AsyncSession, *, agent: User, driver_id: UUID, reason: str) -> DriverProfile:
    profile = await begin_review(session, agent=agent, driver_id=driver_id, action="suspend_driver", reason=reason)
    require_status(profile, DriverStatus.APPROVED, DriverStatus.SUSPENDED)
    await suspend_profile(session, profile, reason=reason)
    return profile


async def reinstate_driver(session: AsyncSession, *, agent: User, driver_id: UUID) -> DriverProfile:
    profile = await begin_review(session, agent=agent, driver_id=driver_id, action="reinstate_driver")
    require_status(profile, DriverStatus.SUSPENDED)
    activate_profile(profile)
    notify_profile_owner(
        session, profile, title="You can drive again", body="Your suspension is over. Go Online any time."
    )
    return profile


async def close_renewal(session: AsyncSession, settings: Settings, profile: DriverProfile) -> None:
    profile.renewal_photo_id = None
    profile.renewal_expires_on = None
    profile.renewal_submitted_at = None
    await delete_replaced_documents(session, settings, profile)


async def approve_renewal(session: AsyncSession, settings: Settings, *, agent: User, driver_id: UUID) -> DriverProfile:
    """Put the new card in force, which lifts a suspension for expired insurance and no other."""
    profile = await begin_review(session, agent=agent, driver_id=driver_id, action="approve_renewal")
    if profile.renewal_expires_on is None:
        raise DriverStateError(f"driver_id={driver_id} has no pending renewal")
    check_insurance(profile.renewal_expires_on, today=get_driver_date(profile))
    profile.insurance_expires_on = profile.renewal_expires_on
    profile.insurance_photo_id = profile.renewal_photo_id
    profile.last_reminder_days = None
    if profile.suspension_cause == SuspensionCause.INSURANCE:
        activate_profile(profile)
    await close_renewal(session, settings, profile)
    body = "You are all set to drive." if profile.status == DriverStatus.APPROVED else "Your card is now on file."
    notify_profile_owner(session, profile, title="Your new insurance card is approved", body=body)
    return profile


async def refuse_renewal(
    session: AsyncSession, settings: Settings, *, agent: User, driver_id: UUID, reason: str
) -> DriverProfile:
    profile = await begin_review(session, agent=agent, driver_id=driver_id, action="refuse_renewal", reason=reason)
    if profile.renewal_expires_on is None:
        raise DriverStateError(f"driver_id={driver_id} has no pending renewal")
    profile.renewal_refusal_reason = reason
    await close_renewal(session, settings, profile)
    notify_profile_owner(session, profile, title="We could not accept your insurance card", body=reason)
    return profile
