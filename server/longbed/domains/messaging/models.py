from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Uuid, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from longbed.core.database import Base, CreationTime, PrimaryKey
from longbed.domains.users.models import User


class SupportTopic(StrEnum):
    GENERAL = "general"
    PAYMENT = "payment"
    DRIVING = "driving"
    DAMAGE = "damage"
    PASSENGER = "passenger"
    CANNOT_PICK_UP = "cannot_pick_up"
    LATE_STEP = "late_step"


class ThreadStatus(StrEnum):
    # The user wrote last, so an agent owes a reply.
    WAITING = "waiting"
    ANSWERED = "answered"
    CLOSED = "closed"


class Thread(Base):
    """A job chat between a customer and one driver, or a support thread between a user and ops."""

    __tablename__ = "threads"
    __table_args__ = (
        Index("uq_threads_job_id_driver_id", "job_id", "driver_id", unique=True),
        Index("ix_threads_user_id_last_message_at", "user_id", "last_message_at", "id"),
        Index("ix_threads_status_status_changed_at", "status", "status_changed_at", "id"),
    )

    id: Mapped[PrimaryKey]
    # The customer of a job chat, or the user whom a support thread helps.
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    job_id: Mapped[UUID | None] = mapped_column(ForeignKey("jobs.id"))
    # Set in a job chat only.
    driver_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    # Set in a support thread only.
    topic: Mapped[SupportTopic | None]
    status: Mapped[ThreadStatus | None]
    assignee_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    last_message_preview: Mapped[str] = mapped_column(default="")
    last_message_at: Mapped[CreationTime]
    status_changed_at: Mapped[CreationTime]
    created_at: Mapped[CreationTime]

    user: Mapped[User] = relationship(lazy="raise", foreign_keys=[user_id])
    driver: Mapped[User | None] = relationship(lazy="raise", foreign_keys=[driver_id])
    assignee: Mapped[User | None] = relationship(lazy="raise", foreign_keys=[assignee_id])


class Message(Base):
    __tablename__ = "messages"
    __table_args__ = (
        Index("ix_messages_thread_id_sent_at", "thread_id", "sent_at", "id"),
        Index("ix_messages_unread_recipient_id", "recipient_id", postgresql_where=text("read_at IS NULL")),
    )

    # Chosen by the client, which makes it the idempotency key of the send.
    id: Mapped[PrimaryKey]
    thread_id: Mapped[UUID] = mapped_column(ForeignKey("threads.id", ondelete="CASCADE"))
    sender_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    # None for a message to ops.
    recipient_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    body: Mapped[str]
    photo_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)
    # Strictly increasing within a thread.
    sent_at: Mapped[datetime]
    read_at: Mapped[datetime | None]

    sender: Mapped[User] = relationship(lazy="raise", foreign_keys=[sender_id])


IS_SUPPORT_THREAD = Thread.topic.is_not(None)
