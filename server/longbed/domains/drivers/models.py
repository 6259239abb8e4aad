from datetime import date
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Numeric
from sqlalchemy.orm import Mapped, mapped_column, relationship

from longbed.core.database import Base, CreationTime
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


class DriverProfile(Base):
    __tablename__ = "driver_profiles"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    service_area_id: Mapped[UUID] = mapped_column(ForeignKey("service_areas.id"))
    status: Mapped[DriverStatus]
    legal_name: Mapped[str]
    date_of_birth: Mapped[date | None]
    truck_make: Mapped[str]
    truck_model: Mapped[str]
    truck_year: Mapped[int]
    plate: Mapped[str]
    insurance_expires_on: Mapped[date]
    background_check: Mapped[BackgroundCheck] = mapped_column(default=BackgroundCheck.PENDING)
    rating_average: Mapped[Decimal | None] = mapped_column(Numeric(3, 2))
    rating_count: Mapped[int] = mapped_column(default=0)
    submitted_at: Mapped[CreationTime]

    user: Mapped[User] = relationship(lazy="raise", foreign_keys=[user_id])
