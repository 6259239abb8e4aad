from datetime import datetime
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from longbed.core.geo import Coordinate
from longbed.core.schemas import ApiModel, ClientTime, RequestModel
from longbed.domains.jobs.models import CancellationCause, JobPaymentStatus
from longbed.domains.jobs.states import JobStatus
from longbed.domains.photos.schemas import PhotoResponse
from longbed.domains.photos.service import MAX_PHOTOS_PER_PURPOSE
from longbed.domains.quotes.models import SizeTier
from longbed.domains.quotes.stops import Stop
from longbed.domains.tracking.schemas import DriverPosition, Eta

Reason = Annotated[str, Field(min_length=1, max_length=500)]


class JobFilter(StrEnum):
    ALL = "all"
    # Scheduled, searching, unmatched or under way.
    OPEN = "open"
    COMPLETED = "completed"
    CANCELLED = "cancelled"
    # Ended with a charge that the card declined.
    UNPAID = "unpaid"


class CreateJobRequest(RequestModel):
    quote_id: UUID
    payment_method_id: UUID
    item_description: str = Field(min_length=3, max_length=300)
    item_photo_ids: list[UUID] = Field(default=[], max_length=MAX_PHOTOS_PER_PURPOSE)
    note: str | None = Field(default=None, max_length=500)
    has_lifting_help: bool = False


class CancelJobRequest(RequestModel):
    expected_fee_cents: int


class JobStepRequest(RequestModel):
    """Start Job or Mark Complete. Each applies once to a job, so a repeat is safe."""

    device_time: ClientTime
    # Where the driver stood; None when the position was unknown.
    position: Coordinate | None = None


class ReasonRequest(RequestModel):
    reason: Reason


class EndJobRequest(ReasonRequest):
    """Ops' terms for ending a job. Neither amount may exceed the fare."""

    charge_cents: int = Field(ge=0)
    driver_pay_cents: int = Field(ge=0)


class JobDriver(ApiModel):
    first_name: str
    truck: str
    plate: str
    rating_average: float | None
    rating_count: int


class JobSummary(ApiModel):
    """A job in a list. Times carry the service area's UTC offset."""

    id: UUID
    version: int
    status: JobStatus
    # None in the driver's view, where refunded_cents and written_off_cents are 0: all three are the customer's.
    payment_status: JobPaymentStatus | None
    item_description: str
    size_tier: SizeTier
    pickup: Stop
    dropoff: Stop
    distance_km: float
    duration_min: int
    fare_cents: int
    tip_cents: int
    charge_cents: int | None
    refunded_cents: int
    written_off_cents: int
    scheduled_for: datetime | None
    created_at: datetime
    assigned_at: datetime | None
    loaded_at: datetime | None
    delivered_at: datetime | None
    cancelled_at: datetime | None
    cancellation_cause: CancellationCause | None


class JobResponse(JobSummary):
    """A job as its customer or its driver sees it. Once it ends, the driver's view has no doors, contacts or note."""

    viewer_role: Literal["customer", "driver"]
    note: str | None
    has_lifting_help: bool
    polyline: str
    photos: list[PhotoResponse]
    customer_first_name: str
    driver: JobDriver | None
    driver_share_cents: int
    driver_position: DriverPosition | None
    eta: Eta | None
    has_driver_arrived: bool
    # When a scheduled job starts its search, a search times out, or an unmatched job is cancelled.
    deadline_at: datetime | None
    cancellation_fee_cents: int
    # From this time the customer may replace the driver, unless a ping changes it first.
    driver_replaceable_at: datetime | None
    # From this time the driver may report "Can't pick up"; None while away from the pickup.
    cannot_pick_up_available_at: datetime | None


class JobStepResponse(ApiModel):
    # "superseded": the job was cancelled or reassigned first. The photos are kept and a support thread is open.
    outcome: Literal["applied", "superseded"]
    job: JobResponse | None
    support_thread_id: UUID | None


class JobStatusEvent(ApiModel):
    """A job changed: its status, photos or payment. The client fetches it again unless it holds this version."""

    type: Literal["job.status"] = "job.status"
    job_id: UUID
    status: JobStatus
    version: int
