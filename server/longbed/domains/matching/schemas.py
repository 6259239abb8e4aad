from datetime import datetime
from typing import Literal
from uuid import UUID

from longbed.core.schemas import ApiModel, RequestModel
from longbed.domains.jobs.schemas import JobResponse
from longbed.domains.matching.models import OfferStatus
from longbed.domains.photos.schemas import PhotoResponse
from longbed.domains.quotes.models import SizeTier


class OfferArea(ApiModel):
    """The surroundings of a stop: the door is somewhere within radius_m of the coordinate."""

    lat: float
    lng: float
    radius_m: int
    street: str
    neighborhood: str | None
    floor: int | None
    has_elevator: bool


class OfferResponse(ApiModel):
    id: UUID
    job_id: UUID
    sent_at: datetime
    expires_at: datetime
    pay_cents: int
    pickup: OfferArea
    dropoff: OfferArea
    pickup_distance_km: float
    distance_km: float
    duration_min: int
    # Runs between the centers of the two areas and never reaches a door.
    polyline: str
    item_description: str
    size_tier: SizeTier
    has_lifting_help: bool
    photos: list[PhotoResponse]
    scheduled_for: datetime | None


class RespondToOfferRequest(RequestModel):
    response: Literal["accept", "decline"]


class OfferResult(ApiModel):
    status: OfferStatus
    # The accepted job, while this driver is still its driver.
    job: JobResponse | None


class OfferNewEvent(ApiModel):
    type: Literal["offer.new"] = "offer.new"
    offer: OfferResponse


class OfferExpiredEvent(ApiModel):
    type: Literal["offer.expired"] = "offer.expired"
    offer_id: UUID
    cause: Literal["expired", "cancelled"]


class DriverState(ApiModel):
    """What a driver's phone needs at launch, on resume and from each background ping."""

    # Whether the driver is Online in the requesting session.
    is_online: bool
    # What the driver is doing in another session. While it is set, the offer and the job belong to that session.
    other_session: Literal["online", "on_job"] | None
    offer: OfferResponse | None
    job: JobResponse | None
    unread_message_count: int
