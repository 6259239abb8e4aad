from datetime import date, datetime
from uuid import UUID

from longbed.core.geo import Coordinate
from longbed.core.schemas import ApiModel, ClientTime, RequestModel
from longbed.domains.quotes.models import PriceBreakdown, SizeTier
from longbed.domains.quotes.stops import Stop, StopRequest


class CreateQuoteRequest(RequestModel):
    pickup: StopRequest
    dropoff: StopRequest
    size_tier: SizeTier
    # The start of a slot. None books the job for now.
    scheduled_for: ClientTime | None = None


class QuoteResponse(ApiModel):
    id: UUID
    pickup: Stop
    dropoff: Stop
    distance_km: float
    duration_min: int
    polyline: str
    size_tier: SizeTier
    price_cents: int
    breakdown: PriceBreakdown
    # With the service area's UTC offset.
    scheduled_for: datetime | None
    expires_at: datetime


class QuoteJobResponse(ApiModel):
    # None until a Confirm of the quote succeeds.
    job_id: UUID | None


class TierPricesRequest(RequestModel):
    pickup: Coordinate
    dropoff: Coordinate


class TierPrice(ApiModel):
    size_tier: SizeTier
    price_cents: int


class TierPricesResponse(ApiModel):
    """A route and what each size tier costs on it, smallest first."""

    service_area_id: UUID
    distance_km: float
    duration_min: int
    polyline: str
    tiers: list[TierPrice]


class Slot(ApiModel):
    # With the service area's UTC offset.
    starts_at: datetime
    # "EDT" or "EST": distinguishes the two 1:00 AMs of the day on which the clocks go back.
    zone_abbreviation: str
    is_available: bool


class SlotDay(ApiModel):
    date: date
    is_available: bool
    slots: list[Slot]


class SlotCalendar(ApiModel):
    """Every slot from today on, in the service area's time."""

    timezone: str
    timezone_name: str
    min_lead_hours: int
    max_lead_days: int
    days: list[SlotDay]
