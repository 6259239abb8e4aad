from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Numeric
from sqlalchemy.orm import Mapped, mapped_column

from longbed.core.database import Base, CreationTime, PrimaryKey, PydanticJson
from longbed.core.schemas import ApiModel
from longbed.domains.quotes.stops import Stop


class SizeTier(StrEnum):
    SMALL = "small"
    MEDIUM = "medium"
    LARGE = "large"
    EXTRA_LARGE = "extra_large"


class PriceBreakdown(ApiModel):
    """The lines of a price. They sum to the quote's price_cents."""

    base_cents: int
    distance_cents: int
    size_cents: int
    rounding_cents: int
    minimum_cents: int


class Quote(Base):
    """A priced route. A job reads its stops, route and slot from its quote, which a map import never changes."""

    __tablename__ = "quotes"

    id: Mapped[PrimaryKey]
    customer_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    service_area_id: Mapped[UUID] = mapped_column(ForeignKey("service_areas.id"))
    timezone: Mapped[str]
    pickup: Mapped[Stop] = mapped_column(PydanticJson(Stop))
    dropoff: Mapped[Stop] = mapped_column(PydanticJson(Stop))
    distance_km: Mapped[Decimal] = mapped_column(Numeric(6, 2))
    duration_min: Mapped[int]
    polyline: Mapped[str]
    size_tier: Mapped[SizeTier]
    price_cents: Mapped[int]
    breakdown: Mapped[PriceBreakdown] = mapped_column(PydanticJson(PriceBreakdown))
    scheduled_for: Mapped[datetime | None]
    created_at: Mapped[CreationTime]
    expires_at: Mapped[datetime]
