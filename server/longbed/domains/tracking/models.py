from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from longbed.core.database import Base


class DriverPresence(Base):
    """A driver's Online state and newest position. Apart from the profile, so that pings never wait for matching."""

    __tablename__ = "driver_presences"

    driver_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    is_online: Mapped[bool]
    # The session that last went Online, and the only one whose pings and Go Offline count. It may have expired since.
    auth_session_id: Mapped[UUID]
    lat: Mapped[float]
    lng: Mapped[float]
    heading: Mapped[float | None]
    # The device's time of the position.
    recorded_at: Mapped[datetime]
    # The server's time of the last accepted ping.
    last_seen_at: Mapped[datetime]


class JobProgress(Base):
    """Where the driver of an active job stands relative to its next stop. Deleted when the driver leaves the job."""

    __tablename__ = "job_progress"

    job_id: Mapped[UUID] = mapped_column(ForeignKey("jobs.id"), primary_key=True)
    stop_lat: Mapped[float]
    stop_lng: Mapped[float]
    # Since when the driver has been within the arrival radius; None while outside it.
    arrived_at: Mapped[datetime | None]
    is_arrival_notified: Mapped[bool]
    eta_at: Mapped[datetime | None]
    polyline: Mapped[str | None]
    eta_computed_at: Mapped[datetime]


class LocationPing(Base):
    """One point of a job's driven track."""

    __tablename__ = "location_pings"
    __table_args__ = (
        Index("uq_location_pings_job_id_recorded_at", "job_id", "recorded_at", unique=True),
        Index("ix_location_pings_recorded_at", "recorded_at", postgresql_using="brin"),
    )

    id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    job_id: Mapped[UUID] = mapped_column(ForeignKey("jobs.id"))
    driver_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    lat: Mapped[float]
    lng: Mapped[float]
    heading: Mapped[float | None]
    recorded_at: Mapped[datetime]
