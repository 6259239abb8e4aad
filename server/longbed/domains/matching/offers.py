"""Sending, closing and showing offers. An offer changes only while its job is locked."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from longbed.core.clock import get_current_time
from longbed.core.geo import compute_distance_m
from longbed.core.money import format_cents
from longbed.core.outbox import enqueue_task, publish_event
from longbed.core.settings import Settings
from longbed.domains.jobs.models import Job
from longbed.domains.jobs.privacy import AREA_RADIUS_M, conceal_polyline, conceal_stop, round_coordinate
from longbed.domains.jobs.service import lock_job
from longbed.domains.matching.candidates import lock_next_candidate
from longbed.domains.matching.models import IS_OFFER_PENDING, Offer, OfferStatus
from longbed.domains.matching.parties import match_accepting_driver
from longbed.domains.matching.schemas import OfferArea, OfferExpiredEvent, OfferNewEvent, OfferResponse
from longbed.domains.notifications.service import enqueue_push
from longbed.domains.photos.models import PhotoPurpose
from longbed.domains.photos.service import build_photo_response, list_job_photos
from longbed.domains.quotes.stops import Stop


async def send_next_offer(session: AsyncSession, settings: Settings, *, job: Job) -> None:
    """Offer the locked `job`, which is searching and has no pending offer, to the best driver if there is one."""
    candidate = await lock_next_candidate(session, settings, job=job)
    if candidate is None:
        return
    now = get_current_time()
    offer = Offer(
        job_id=job.id,
        driver_id=candidate.driver_id,
        pickup_distance_m=round(compute_distance_m(candidate, round_coordinate(job.quote.pickup))),
        sent_at=now,
        expires_at=now + timedelta(seconds=settings.offer_timeout_s),
    )
    session.add(offer)
    await session.flush()
    response = await build_offer_response(session, settings, offer=offer, job=job)
    publish_event(session, OfferNewEvent(offer=response), user_ids=[offer.driver_id])
    enqueue_task(session, "advance_waiting_job", job.id, countdown_s=settings.offer_timeout_s)
    enqueue_push(
        session,
        user_id=offer.driver_id,
        title=f"New haul: {format_cents(response.pay_cents)}",
        body=f"{response.pickup.street} to {response.dropoff.street}",
        path="",
    )


async def find_pending_job_offer(session: AsyncSession, *, job_id: UUID) -> Offer | None:
    return await session.scalar(select(Offer).where(Offer.job_id == job_id, IS_OFFER_PENDING))


async def lock_accepted_job(session: AsyncSession, *, job_id: UUID, driver_id: UUID) -> Job:
    """Lock a job that the driver once accepted, whether or not they are still its driver."""
    return await lock_job(session, match_accepting_driver(driver_id), job_id=job_id)


def close_offer(session: AsyncSession, offer: Offer, status: OfferStatus) -> None:
    offer.status = status
    offer.closed_at = get_current_time()
    if status in (OfferStatus.EXPIRED, OfferStatus.CANCELLED):
        event = OfferExpiredEvent(offer_id=offer.id, cause="expired" if status == OfferStatus.EXPIRED else "cancelled")
        publish_event(session, event, user_ids=[offer.driver_id])


def build_offer_area(stop: Stop) -> OfferArea:
    return OfferArea.model_validate(dict(conceal_stop(stop), radius_m=AREA_RADIUS_M))


async def build_offer_response(session: AsyncSession, settings: Settings, *, offer: Offer, job: Job) -> OfferResponse:
    quote = job.quote
    photos = await list_job_photos(session, job_ids=[job.id])
    return OfferResponse(
        id=offer.id,
        job_id=job.id,
        sent_at=offer.sent_at,
        expires_at=offer.expires_at,
        pay_cents=job.driver_share_cents,
        pickup=build_offer_area(quote.pickup),
        dropoff=build_offer_area(quote.dropoff),
        pickup_distance_km=round(offer.pickup_distance_m / 1000, 1),
        distance_km=float(quote.distance_km),
        duration_min=quote.duration_min,
        polyline=conceal_polyline(quote.polyline, pickup=quote.pickup, dropoff=quote.dropoff),
        item_description=job.item_description,
        size_tier=quote.size_tier,
        has_lifting_help=job.has_lifting_help,
        photos=[build_photo_response(settings, photo) for photo in photos if photo.purpose == PhotoPurpose.ITEM],
        scheduled_for=job.convert_to_area_time(quote.scheduled_for),
    )
