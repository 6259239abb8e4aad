"""Suspends drivers who may no longer drive, and reminds those whose insurance is about to expire."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from longbed.core.clock import get_current_time
from longbed.domains.drivers.eligibility import REMINDER_LEAD_DAYS, find_due_reminder, is_insured
from longbed.domains.drivers.models import DriverProfile, DriverStatus, SuspensionCause
from longbed.domains.drivers.profiles import get_driver_date, get_profile, notify_profile_owner
from longbed.domains.jobs.service import find_active_job
from longbed.domains.tracking.presence import set_offline
from longbed.domains.users.models import User


async def suspend_if_uninsured(session: AsyncSession, *, driver_id: UUID) -> bool:
    """Suspend a driver whose insurance has expired, and return whether the driver is now suspended for any cause.

    A driver with an active job finishes it first, so this also runs when a job ends. A suspended driver without a
    job is forced Offline.
    """
    profile = await get_profile(session, driver_id=driver_id, should_lock=True)
    has_lapsed = profile.status == DriverStatus.APPROVED and not is_insured(
        profile.insurance_expires_on, today=get_driver_date(profile)
    )
    if not has_lapsed and profile.status != DriverStatus.SUSPENDED:
        return False
    if await find_active_job(session, driver_id=driver_id) is None:
        await set_offline(session, driver_id=driver_id)
        if has_lapsed:
            profile.status = DriverStatus.SUSPENDED
            profile.suspension_cause = SuspensionCause.INSURANCE
            body = "Your driving is paused until we approve your new insurance card. Your payouts continue."
            notify_profile_owner(session, profile, title="Your insurance has expired", body=body)
    return profile.status == DriverStatus.SUSPENDED


async def list_drivers_near_expiry(session: AsyncSession) -> list[UUID]:
    # One extra day covers service areas whose local date is ahead of UTC.
    horizon = get_current_time().date() + timedelta(days=max(REMINDER_LEAD_DAYS) + 1)
    return list(
        await session.scalars(
            select(DriverProfile.user_id)
            .join(DriverProfile.user)
            .where(
                DriverProfile.status == DriverStatus.APPROVED,
                DriverProfile.insurance_expires_on <= horizon,
                User.deleted_at.is_(None),
            )
        )
    )


async def send_due_reminder(session: AsyncSession, *, driver_id: UUID) -> None:
    profile = await get_profile(session, driver_id=driver_id, should_lock=True)
    expires_on = profile.insurance_expires_on
    lead_days = find_due_reminder(
        expires_on, today=get_driver_date(profile), last_reminder_days=profile.last_reminder_days
    )
    if lead_days is not None and profile.renewal_submitted_at is None:
        profile.last_reminder_days = lead_days
        title = f"Your insurance expires on {expires_on:%B} {expires_on.day}"
        notify_profile_owner(
            session, profile, title=title, body="Upload your new card in the Longbed app to keep driving."
        )
