"""Removes a deleted user's personal data from every domain. Each step can be repeated."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, Select, delete, exists, func, literal, select, union, update
from sqlalchemy.ext.asyncio import AsyncSession

from longbed.core.clock import get_current_time
from longbed.core.settings import Settings
from longbed.domains.audit.models import AuditEntry
from longbed.domains.auth.models import SmsOutboxMessage
from longbed.domains.drivers.models import DriverProfile, DriverStatus
from longbed.domains.jobs.models import JOB_END_TIME, Job, JobEvent
from longbed.domains.ledger.models import LedgerEntry
from longbed.domains.matching.models import Offer, OfferStatus
from longbed.domains.messaging.models import Message, Thread
from longbed.domains.messaging.support import DAMAGE_REPORT_WINDOW
from longbed.domains.notifications.service import delete_unsent_emails
from longbed.domains.payments.methods import erase_payment_methods
from longbed.domains.payments.models import Refund
from longbed.domains.payouts.models import PayoutAccount
from longbed.domains.photos.models import Photo
from longbed.domains.photos.service import delete_photos
from longbed.domains.quotes.service import erase_quote_locations
from longbed.domains.ratings.models import Rating
from longbed.domains.ratings.service import erase_rating_comments
from longbed.domains.saved_addresses.service import delete_all_saved_addresses
from longbed.domains.tracking.models import DriverPresence, LocationPing
from longbed.domains.tracking_links.models import TrackingLink
from longbed.domains.users.models import User

ERASED_ITEM_DESCRIPTION = "Item"
ERASED_REASON = "Removed with a deleted account"
# A request that was in flight during a deletion can still write, so recent deletions are erased again.
REPEAT_ERASURE_PERIOD = timedelta(days=1)


def select_booked_job_ids(user_id: UUID) -> Select[UUID]:
    return select(Job.id).where(Job.customer_id == user_id)


def match_user_photos(user_id: UUID) -> ColumnElement[bool]:
    """Match the photos that the user took, and those that drivers took at the user's stops."""
    # A union, because PostgreSQL reads the whole table for an OR with a subquery.
    own_photo_ids = select(Photo.id).where(Photo.owner_id == user_id)
    job_photo_ids = select(Photo.id).where(Photo.job_id.in_(select_booked_job_ids(user_id)))
    return Photo.id.in_(union(own_photo_ids, job_photo_ids))


async def erase_personal_data(session: AsyncSession, settings: Settings, *, user_id: UUID) -> None:
    # Rows are locked in the order of a deletion: quotes, jobs, the user and the driver's profile.
    await erase_booked_jobs(session, user_id=user_id)
    await erase_user_record(session, user_id=user_id)
    await erase_free_text(session, user_id=user_id)
    await erase_driver_record(session, user_id=user_id)
    await erase_messages(session, settings, user_id=user_id)
    await erase_photos(session, settings, user_id=user_id)
    await erase_payment_methods(session, user_id=user_id)
    await delete_all_saved_addresses(session, user_id=user_id)
    await delete_unsent_emails(session, user_id=user_id)


async def erase_user_record(session: AsyncSession, *, user_id: UUID) -> None:
    phone = select(User.phone).where(User.id == user_id).scalar_subquery()
    await session.execute(delete(SmsOutboxMessage).where(SmsOutboxMessage.phone == phone))
    await session.execute(
        update(User).where(User.id == user_id).values(email=None, phone=None, display_name="", roles=[])
    )


async def erase_booked_jobs(session: AsyncSession, *, user_id: UUID) -> None:
    job_ids = select_booked_job_ids(user_id)
    await erase_quote_locations(session, customer_id=user_id)
    await erase_rating_comments(session, customer_id=user_id)
    await session.execute(
        update(Job)
        .where(Job.customer_id == user_id)
        .values(item_description=ERASED_ITEM_DESCRIPTION, note=None, version=Job.version + 1)
    )
    # A job's driven track ends at its customer's doors.
    await session.execute(delete(LocationPing).where(LocationPing.job_id.in_(job_ids)))
    await session.execute(delete(TrackingLink).where(TrackingLink.job_id.in_(job_ids)))


async def erase_free_text(session: AsyncSession, *, user_id: UUID) -> None:
    """Replace the reasons that anyone typed about the user or their jobs, since those can name them."""
    accepted_job_ids = select(Offer.job_id).where(Offer.driver_id == user_id, Offer.status == OfferStatus.ACCEPTED)
    job_ids = union(select_booked_job_ids(user_id), accepted_job_ids)
    for model in (JobEvent, Refund, LedgerEntry):
        await session.execute(
            update(model).where(model.job_id.in_(job_ids), model.reason.is_not(None)).values(reason=ERASED_REASON)
        )
    target_ids = union(select(literal(user_id)), job_ids)
    await session.execute(
        update(AuditEntry)
        .where(AuditEntry.target_id.in_(target_ids), AuditEntry.reason.is_not(None))
        .values(reason=ERASED_REASON)
    )
    await session.execute(update(Rating).where(Rating.driver_id == user_id).values(comment=None))


async def erase_driver_record(session: AsyncSession, *, user_id: UUID) -> None:
    """Keep only what the payout records need: the profile's service area and the gateway's account reference."""
    await session.execute(
        update(DriverProfile)
        .where(DriverProfile.user_id == user_id)
        .values(
            status=DriverStatus.SUSPENDED,
            status_reason=None,
            suspension_cause=None,
            legal_name="",
            date_of_birth=None,
            plate="",
            truck_photo_id=None,
            insurance_photo_id=None,
            renewal_photo_id=None,
            renewal_expires_on=None,
            renewal_submitted_at=None,
            renewal_refusal_reason=None,
        )
    )
    await session.execute(
        update(PayoutAccount).where(PayoutAccount.driver_id == user_id).values(bank_name="", last_four="")
    )
    # The row stays, because matching reads it to expire a pending offer.
    await session.execute(
        update(DriverPresence)
        .where(DriverPresence.driver_id == user_id)
        .values(is_online=False, lat=0, lng=0, heading=None)
    )
    await session.execute(delete(LocationPing).where(LocationPing.driver_id == user_id))


async def erase_messages(session: AsyncSession, settings: Settings, *, user_id: UUID) -> None:
    """Delete the user's threads whole, since the other side's messages name them too, and their replies as an agent."""
    is_user_thread = (Thread.user_id == user_id) | (Thread.driver_id == user_id)
    photo_ids = select(func.unnest(Message.photo_ids)).join(Thread).where(is_user_thread)
    await delete_photos(session, settings, Photo.id.in_(photo_ids))
    await session.execute(delete(Thread).where(is_user_thread))

    answered_thread_ids = select(Message.thread_id).where(Message.sender_id == user_id)
    await session.execute(update(Thread).where(Thread.id.in_(answered_thread_ids)).values(last_message_preview=""))
    await session.execute(update(Thread).where(Thread.assignee_id == user_id).values(assignee_id=None))
    await session.execute(delete(Message).where(Message.sender_id == user_id))


async def erase_photos(session: AsyncSession, settings: Settings, *, user_id: UUID) -> None:
    """Delete the user's photos. A job's photos only lose their coordinates until its damage window closes."""
    cutoff = get_current_time() - DAMAGE_REPORT_WINDOW
    job_end_time = select(JOB_END_TIME).where(Job.id == Photo.job_id)
    is_window_closed = job_end_time.scalar_subquery() < cutoff
    await delete_photos(session, settings, match_user_photos(user_id), Photo.job_id.is_(None) | is_window_closed)
    await session.execute(update(Photo).where(match_user_photos(user_id)).values(lat=None, lng=None))


async def list_unfinished_erasures(session: AsyncSession) -> list[UUID]:
    """Return the users who were deleted recently, or whose job photos remain."""
    is_recent = User.deleted_at > get_current_time() - REPEAT_ERASURE_PERIOD
    has_own_photos = exists().where(Photo.owner_id == User.id)
    has_job_photos = exists().where(Job.customer_id == User.id, Photo.job_id == Job.id)
    statement = select(User.id).where(User.deleted_at.is_not(None), is_recent | has_own_photos | has_job_photos)
    return list(await session.scalars(statement))
