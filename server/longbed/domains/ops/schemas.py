from datetime import date, datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from pydantic import Field

from longbed.core.pagination import DEFAULT_PAGE_SIZE, PageSize
from longbed.core.schemas import ApiModel, RequestModel
from longbed.domains.audit.service import AuditTargetType
from longbed.domains.jobs.schemas import JobDriver, JobSummary
from longbed.domains.jobs.states import JobAction, JobStatus
from longbed.domains.matching.models import OfferStatus
from longbed.domains.photos.schemas import PhotoResponse
from longbed.domains.quotes.models import SizeTier
from longbed.domains.tracking.schemas import DriverPosition, Eta

MAX_SEARCH_LENGTH = 100


class OpsJobFilter(StrEnum):
    SCHEDULED = "scheduled"
    SEARCHING = "searching"
    UNMATCHED = "unmatched"
    ACTIVE = "active"
    COMPLETED = "completed"
    CANCELLED = "cancelled"
    PAYMENT_FAILED = "payment_failed"


class OpsJobQuery(RequestModel):
    # A job reference, an item, an address, or a party's name, email, phone or plate.
    q: str = Field(default="", max_length=MAX_SEARCH_LENGTH)
    status: OpsJobFilter | None = None
    size_tier: SizeTier | None = None
    # The job's customer or driver.
    person_id: UUID | None = None
    # Inclusive dates in the first service area's timezone.
    booked_from: date | None = None
    booked_to: date | None = None
    cursor: str | None = None
    limit: PageSize = DEFAULT_PAGE_SIZE


class Person(ApiModel):
    id: UUID
    # Empty for a deleted account.
    display_name: str
    email: str | None
    phone: str | None


class PersonMatch(Person):
    # Set for drivers and applicants.
    plate: str | None


class OpsJobSummary(JobSummary):
    customer: Person
    driver: Person | None


class SearchResults(ApiModel):
    jobs: list[OpsJobSummary]
    people: list[PersonMatch]


class TimelineEvent(ApiModel):
    id: int
    action: JobAction
    to_status: JobStatus
    # None when the system acted.
    actor: Person | None
    reason: str | None
    distance_from_stop_m: int | None
    device_time: datetime | None
    created_at: datetime


class OpsOffer(ApiModel):
    id: UUID
    driver: Person
    status: OfferStatus
    pickup_distance_m: int
    sent_at: datetime
    closed_at: datetime | None


class OpsJobPhoto(PhotoResponse):
    owner: Person
    distance_from_stop_m: int | None


class DrivenTrack(ApiModel):
    driver: Person
    polyline: str


class OpsJob(OpsJobSummary):
    # The IANA timezone of the job's service area.
    timezone: str
    note: str | None
    has_lifting_help: bool
    polyline: str
    driver_share_cents: int
    vehicle: JobDriver | None
    driver_position: DriverPosition | None
    is_location_stale: bool
    eta: Eta | None
    # Those of ops_cancel, ops_complete and replace_driver that the job's status allows.
    allowed_actions: list[JobAction]
    timeline: list[TimelineEvent]
    offers: list[OpsOffer]
    photos: list[OpsJobPhoto]
    # One for each driver who held the job, in order.
    tracks: list[DrivenTrack]


class AuditQuery(RequestModel):
    target_type: AuditTargetType | None = None
    target_id: UUID | None = None
    actor_id: UUID | None = None
    cursor: str | None = None
    limit: PageSize = DEFAULT_PAGE_SIZE


class AuditEntryResponse(ApiModel):
    id: UUID
    actor: Person
    action: str
    target_type: AuditTargetType
    target_id: UUID
    reason: str | None
    details: dict[str, Any]
    created_at: datetime
