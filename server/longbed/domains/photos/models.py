from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from longbed.core.database import Base, CreationTime, PrimaryKey


class PhotoPurpose(StrEnum):
    ITEM = "item"
    PICKUP = "pickup"
    DELIVERY = "delivery"
    TRUCK = "truck"
    INSURANCE = "insurance"
    MESSAGE = "message"


class Photo(Base):
    __tablename__ = "photos"

    # Chosen by the client, which makes it the upload's idempotency key.
    id: Mapped[PrimaryKey]
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    purpose: Mapped[PhotoPurpose]
    job_id: Mapped[UUID | None] = mapped_column(ForeignKey("jobs.id"), index=True)
    # None while no job, application or message uses the photo; such a photo is deleted after a while.
    attached_at: Mapped[datetime | None] = mapped_column(index=True)
    taken_at: Mapped[datetime]
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    distance_from_stop_m: Mapped[int | None]
    created_at: Mapped[CreationTime]
