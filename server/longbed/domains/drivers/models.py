from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Numeric
from sqlalchemy.orm import Mapped, mapped_column, relationship

from longbed.core.database import Base, CreationTime
from longbed.domains.service_areas.models import ServiceArea
from longbed.domains.users.models import User


class DriverStatus(StrEnum):
    SUBMITTED = "submitted"
    APPROVED = "approved"
    REJECTED = "rejected"
    SUSPENDED = "suspended"


class BackgroundCheck(StrEnum):
    PENDING = "pending"
    CLEAR = "clear"
    FAILED = "failed"


class SuspensionCause(StrEnum):
    # Lifted by an approved renewal.
    INSURANCE = "insurance"
    # Lifted only by ops.
    OPS = "ops"


class DriverProfile(Base):
    """A driver's application, and their record once it is approved. The submission includes both consents."""

    __tablename__ = "driver_profiles"
    __table_args__ = (Index("ix_driver_profiles_status_submitted_at", "status", "submitted_at", "user_id"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    service_area_id: Mapped[UUID] = mapped_column(ForeignKey("service_areas.id"))
    status: Mapped[DriverStatus]
    # Why ops rejected or suspended the driver, who reads it.
    status_reason: Mapped[str | None]
    suspension_cause: Mapped[SuspensionCause | None]
    legal_name: Mapped[str]
    date_of_birth: Mapped[date | None]
    truck_make: Mapped[str]
    truck_model: Mapped[str]
    truck_year: Mapped[int]
    plate: Mapped[str]
    truck_photo_id: Mapped[UUID | None]
    insurance_photo_id: Mapped[UUID | None]
    insurance_expires_on: Mapped[date]
    # The lead time of the last reminder about insurance_expires_on.
    last_reminder_days: Mapped[int | None]
    # A new insurance card that awaits review.
    renewal_photo_id: Mapped[UUID | None]
    renewal_expires_on: Mapped[date | None]
    renewal_submitted_at: Mapped[datetime | None]
    renewal_refusal_reason: Mapped[str | None]
    background_check: Mapped[BackgroundCheck] = mapped_column(default=BackgroundCheck.PENDING)
    rating_average: Mapped[Decimal | None] = mapped_column(Numeric(3, 2))
    rating_count: Mapped[int] = mapped_column(default=0)
    submitted_at: Mapped[CreationTime]

    user: Mapped[User] = relationship(lazy="raise", foreign_keys=[user_id])
    service_area: Mapped[ServiceArea] = relationship(lazy="raise")

    @property
    def truck_name(self) -> str:
        return f"{self.truck_make} {self.truck_model}"
