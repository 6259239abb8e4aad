from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, literal_column, text
from sqlalchemy.orm import Mapped, mapped_column

from longbed.core.database import Base, CreationTime, PrimaryKey


class OfferStatus(StrEnum):
    PENDING = "pending"
    ACCEPTED = "accepted"
    DECLINED = "declined"
    EXPIRED = "expired"
    # The job was cancelled while the offer was pending.
    CANCELLED = "cancelled"


class Offer(Base):
    __tablename__ = "offers"
    __table_args__ = (
        Index("uq_offers_pending_job_id", "job_id", unique=True, postgresql_where=text("status = 'pending'")),
        Index("uq_offers_pending_driver_id", "driver_id", unique=True, postgresql_where=text("status = 'pending'")),
    )

    id: Mapped[PrimaryKey]
    job_id: Mapped[UUID] = mapped_column(ForeignKey("jobs.id"), index=True)
    driver_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    status: Mapped[OfferStatus] = mapped_column(default=OfferStatus.PENDING)
    # From the driver to the pickup's rounded coordinate.
    pickup_distance_m: Mapped[int]
    sent_at: Mapped[CreationTime]
    expires_at: Mapped[datetime]
    closed_at: Mapped[datetime | None]


# A SQL literal, because a prepared statement with a parameter cannot use the partial indexes.
IS_OFFER_PENDING = Offer.status == literal_column("'pending'")
