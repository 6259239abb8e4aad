"""Everything that a dispute needs to know about one job, apart from its money and messages."""

from collections import defaultdict
from uuid import UUID

import polyline
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from longbed.core.clock import get_current_time
from longbed.core.settings import Settings
from longbed.domains.drivers.models import DriverProfile
from longbed.domains.jobs.models import Job, JobEvent
from longbed.domains.jobs.states import ACTIVE_STATUSES, JobAction, get_target_status
from longbed.domains.jobs.views import build_job_driver
from longbed.domains.matching.models import Offer
from longbed.domains.ops.job_search import build_ops_job_summary
from longbed.domains.ops.people import load_people
from longbed.domains.ops.schemas import DrivenTrack, OpsJob, OpsJobPhoto, OpsOffer, Person, TimelineEvent
from longbed.domains.photos.models import Photo
from longbed.domains.photos.service import build_photo_response, list_job_photos
from longbed.domains.tracking.eta import build_eta
from longbed.domains.tracking.models import DriverPresence, JobProgress, LocationPing
from longbed.domains.tracking.rules import is_location_stale
from longbed.domains.tracking.schemas import DriverPosition
from longbed.domains.users.models import User

OPS_ACTIONS = (JobAction.REPLACE_DRIVER, JobAction.OPS_COMPLETE, JobAction.OPS_CANCEL)


def build_timeline_event(job: Job, event: JobEvent, actor: Person | None) -> TimelineEvent:
    return TimelineEvent(
        id=event.id,
        action=event.action,
        to_status=event.to_status,
        actor=actor,
        reason=event.reason,
        distance_from_stop_m=event.distance_from_stop_m,
        device_time=job.convert_to_area_time(event.device_time),
        created_at=job.convert_to_area_time(event.created_at),
    )


def build_offer(job: Job, offer: Offer, driver: Person) -> OpsOffer:
    return OpsOffer(
        id=offer.id,
        driver=driver,
        status=offer.status,
        pickup_distance_m=offer.pickup_distance_m,
        sent_at=job.convert_to_area_time(offer.sent_at),
        closed_at=job.convert_to_area_time(offer.closed_at),
    )


def build_photo(settings: Settings, job: Job, photo: Photo, owner: Person) -> OpsJobPhoto:
    fields = dict(build_photo_response(settings, photo)) | {"taken_at": job.convert_to_area_time(photo.taken_at)}
    return OpsJobPhoto(**fields, owner=owner, distance_from_stop_m=photo.distance_from_stop_m)


async def load_track_polylines(session: AsyncSession, *, job_id: UUID) -> dict[UUID, str]:
    """Return each driver's track, by driver id in the order in which they held the job."""
    pings = await session.execute(
        select(LocationPing.driver_id, LocationPing.lat, LocationPing.lng)
        .where(LocationPing.job_id == job_id)
        .order_by(LocationPing.recorded_at)
    )
    points_by_driver = defaultdict(list)
    for driver_id, lat, lng in pings:
        points_by_driver[driver_id].append((lat, lng))
    return {driver_id: polyline.encode(points) for driver_id, points in points_by_driver.items()}


async def build_ops_job(session: AsyncSession, settings: Settings, job: Job) -> OpsJob:
    events = (await session.scalars(select(JobEvent).where(JobEvent.job_id == job.id).order_by(JobEvent.id))).all()
    offers = (await session.scalars(select(Offer).where(Offer.job_id == job.id).order_by(Offer.sent_at))).all()
    photos = await list_job_photos(session, job_ids=[job.id])
    tracks = await load_track_polylines(session, job_id=job.id)
    people = await load_people(
        session,
        [
            job.customer_id,
            job.driver_id,
            *(event.actor_id for event in events),
            *(offer.driver_id for offer in offers),
            *(photo.owner_id for photo in photos),
            *tracks,
        ],
    )
    driver_rows = await session.execute(
        select(User, DriverProfile, DriverPresence, JobProgress)
        .join(DriverProfile, DriverProfile.user_id == User.id)
        .outerjoin(DriverPresence, DriverPresence.driver_id == User.id)
        .outerjoin(JobProgress, JobProgress.job_id == job.id)
        .where(User.id == job.driver_id)
    )
    driver, profile, presence, progress = driver_rows.one_or_none() or (None, None, None, None)
    live_presence = presence if job.status in ACTIVE_STATUSES else None
    return OpsJob(
        **dict(build_ops_job_summary(job, people)),
        timezone=job.quote.timezone,
        note=job.note,
        has_lifting_help=job.has_lifting_help,
        polyline=job.quote.polyline,
        driver_share_cents=job.driver_share_cents,
        vehicle=None if driver is None or profile is None else build_job_driver(driver, profile),
        driver_position=None if live_presence is None else DriverPosition.model_validate(live_presence),
        is_location_stale=(
            live_presence is not None and is_location_stale(settings, live_presence, now=get_current_time())
        ),
        eta=None if progress is None else build_eta(job, progress),
        allowed_actions=[action for action in OPS_ACTIONS if get_target_status(job.status, action) is not None],
        timeline=[build_timeline_event(job, event, people.get(event.actor_id)) for event in events],
        offers=[build_offer(job, offer, people[offer.driver_id]) for offer in offers],
        photos=[build_photo(settings, job, photo, people[photo.owner_id]) for photo in photos],
        tracks=[DrivenTrack(driver=people[driver_id], polyline=track) for driver_id, track in tracks.items()],
    )
