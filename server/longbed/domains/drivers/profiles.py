"""Loading driver profiles, and telling their drivers about changes."""

from datetime import date
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from longbed.core.clock import get_local_date
from longbed.core.errors import ConflictError, NotFoundError
from longbed.core.outbox import publish_event
from longbed.core.settings import Settings
from longbed.domains.drivers.models import DriverProfile, DriverStatus
from longbed.domains.drivers.schemas import DriverUpdatedEvent
from longbed.domains.notifications.service import enqueue_email, enqueue_push
from longbed.domains.photos.models import Photo, PhotoPurpose
from longbed.domains.photos.service import delete_photos
from longbed.domains.users.schemas import UserUpdatedEvent


class DriverStateError(ConflictError):
    code = "driver_state_changed"


async def find_profile(session: AsyncSession, *, driver_id: UUID, should_lock: bool = False) -> DriverProfile | None:
    """Return the profile with its user and service area. The lock is the one that matching takes."""
    statement = (
        select(DriverProfile)
        .where(DriverProfile.user_id == driver_id)
        .options(joinedload(DriverProfile.user), joinedload(DriverProfile.service_area))
    )
    if should_lock:
        statement = statement.with_for_update(of=DriverProfile, key_share=True)
    return await session.scalar(statement.execution_options(populate_existing=True))


async def get_profile(session: AsyncSession, *, driver_id: UUID, should_lock: bool = False) -> DriverProfile:
    profile = await find_profile(session, driver_id=driver_id, should_lock=should_lock)
    if profile is None or profile.user.deleted_at is not None:
        raise NotFoundError(f"driver_id={driver_id} has no application")
    return profile


def get_driver_date(profile: DriverProfile) -> date:
    return get_local_date(ZoneInfo(profile.service_area.timezone))


def require_status(profile: DriverProfile, *statuses: DriverStatus) -> None:
    if profile.status not in statuses:
        raise DriverStateError(f"status={profile.status} is not one of: {', '.join(statuses)}")


def publish_profile_update(session: AsyncSession, profile: DriverProfile) -> None:
    publish_event(session, UserUpdatedEvent(), user_ids=[profile.user_id])
    publish_event(session, DriverUpdatedEvent(driver_id=profile.user_id), include_ops=True)


def notify_profile_owner(session: AsyncSession, profile: DriverProfile, *, title: str, body: str) -> None:
    """Push and email the news: an applicant or a suspended driver may not open the app for days."""
    publish_profile_update(session, profile)
    enqueue_push(session, user_id=profile.user_id, title=title, body=body, path="apply")
    enqueue_email(session, user_id=profile.user_id, subject=title, text=body)


async def delete_replaced_documents(session: AsyncSession, settings: Settings, profile: DriverProfile) -> None:
    """Delete the truck and insurance photos that the profile once used and no longer does."""
    photo_ids = [profile.truck_photo_id, profile.insurance_photo_id, profile.renewal_photo_id]
    await delete_photos(
        session,
        settings,
        Photo.owner_id == profile.user_id,
        Photo.purpose.in_([PhotoPurpose.TRUCK, PhotoPurpose.INSURANCE]),
        Photo.attached_at.is_not(None),
        Photo.id.not_in([photo_id for photo_id in photo_ids if photo_id is not None]),
    )
