from datetime import datetime
from enum import StrEnum
from typing import overload
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import BigInteger, ColumnElement, ForeignKey, Index, column, func, literal_column
from sqlalchemy.orm import Mapped, mapped_column, relationship

from longbed.core.database import Base, CreationTime, PrimaryKey
from longbed.domains.jobs.states import ACTIVE_STATUSES, OPEN_STATUSES, JobAction, JobStatus
from longbed.domains.quotes.models import Quote
from longbed.domains.quotes.stops import Stop


class JobPaymentStatus(StrEnum):
    AUTHORIZED = "authorized"
    # The hold would lapse before delivery. Matching waits until it is renewed.
    RENEWAL_DUE = "renewal_due"
    AUTHORIZATION_FAILED = "authorization_failed"
    CAPTURE_PENDING = "capture_pending"
    PAYMENT_FAILED = "payment_failed"
    CAPTURED = "captured"
    NOT_CHARGED = "not_charged"
    WRITTEN_OFF = "written_off"


class CancellationCause(StrEnum):
    CUSTOMER = "customer"
    NO_DRIVER = "no_driver"
    PAYMENT = "payment"
    CANNOT_PICK_UP = "cannot_pick_up"
    OPS = "ops"


class Job(Base):
    __tablename__ = "jobs"

    id: Mapped[PrimaryKey]
    quote_id: Mapped[UUID] = mapped_column(ForeignKey("quotes.id"), unique=True)
    customer_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    # Cleared when the driver withdraws or is replaced; kept when the job ends.
    driver_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    status: Mapped[JobStatus]
    # Incremented by every change that clients see, so that they can drop stale data.
    version: Mapped[int] = mapped_column(default=1)
    item_description: Mapped[str]
    note: Mapped[str | None]
    has_lifting_help: Mapped[bool] = mapped_column(default=False)

    fare_cents: Mapped[int]
    driver_share_cents: Mapped[int]
    tip_cents: Mapped[int] = mapped_column(default=0)
    # The fare, the cancellation fee or ops' amount, without the tip. None until the job ends.
    charge_cents: Mapped[int | None]
    refunded_cents: Mapped[int] = mapped_column(server_default="0", default=0)
    written_off_cents: Mapped[int] = mapped_column(server_default="0", default=0)
    payment_status: Mapped[JobPaymentStatus] = mapped_column(default=JobPaymentStatus.AUTHORIZED)

    # When a scheduled, searching or unmatched job leaves that status by itself.
    deadline_at: Mapped[datetime | None]
    first_eta_at: Mapped[datetime | None]
    cancellation_cause: Mapped[CancellationCause | None]
    created_at: Mapped[CreationTime]
    status_changed_at: Mapped[CreationTime]
    assigned_at: Mapped[datetime | None]
    loaded_at: Mapped[datetime | None]
    delivered_at: Mapped[datetime | None]
    cancelled_at: Mapped[datetime | None]

    quote: Mapped[Quote] = relationship(lazy="joined", innerjoin=True)

    @property
    def ended_at(self) -> datetime | None:
        return self.delivered_at or self.cancelled_at

    @property
    def next_stop(self) -> Stop:
        return self.quote.pickup if self.loaded_at is None else self.quote.dropoff

    @overload
    def convert_to_area_time(self, time: datetime) -> datetime: ...

    @overload
    def convert_to_area_time(self, time: None) -> None: ...

    def convert_to_area_time(self, time: datetime | None) -> datetime | None:
        return None if time is None else time.astimezone(ZoneInfo(self.quote.timezone))


JOB_END_TIME = func.coalesce(Job.delivered_at, Job.cancelled_at)


def match_statuses(statuses: frozenset[JobStatus]) -> ColumnElement[bool]:
    """Filter jobs by status with SQL literals: a prepared statement with parameters cannot use a partial index."""
    return Job.status.in_(list_status_literals(statuses))


def list_status_literals(statuses: frozenset[JobStatus]) -> list[ColumnElement[str]]:
    return [literal_column(f"'{status}'") for status in sorted(statuses)]


Index("ix_jobs_customer_id_created_at", Job.customer_id, Job.created_at, Job.id)
Index("ix_jobs_driver_id_created_at", Job.driver_id, Job.created_at, Job.id)
Index("ix_jobs_created_at", Job.created_at, Job.id)
Index("ix_jobs_status_created_at", Job.status, Job.created_at, Job.id)
Index(
    "uq_jobs_active_driver_id",
    Job.driver_id,
    unique=True,
    postgresql_where=column("status").in_(list_status_literals(ACTIVE_STATUSES)),
)
Index(
    "ix_jobs_open_customer_id",
    Job.customer_id,
    postgresql_where=column("status").in_(list_status_literals(OPEN_STATUSES)),
)


class JobEvent(Base):
    __tablename__ = "job_events"

    id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    job_id: Mapped[UUID] = mapped_column(ForeignKey("jobs.id"), index=True)
    action: Mapped[JobAction]
    from_status: Mapped[JobStatus | None]
    to_status: Mapped[JobStatus]
    # None when the system acted.
    actor_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    reason: Mapped[str | None]
    distance_from_stop_m: Mapped[int | None]
    device_time: Mapped[datetime | None]
    # The thread that a late step opened.
    support_thread_id: Mapped[UUID | None]
    created_at: Mapped[CreationTime]

    job: Mapped[Job] = relationship(lazy="raise")
