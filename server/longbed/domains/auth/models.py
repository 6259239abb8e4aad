from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from longbed.core.database import Base, CreationTime, PrimaryKey


class SignInCode(Base):
    """The latest code of one identifier."""

    __tablename__ = "sign_in_codes"

    identifier_hash: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]


class SmsOutboxMessage(Base):
    """A text message for the SMS relay, which sends it and sets sent_at."""

    __tablename__ = "sms_outbox"

    id: Mapped[PrimaryKey]
    phone: Mapped[str]
    body: Mapped[str]
    created_at: Mapped[CreationTime]
    expires_at: Mapped[datetime]
    sent_at: Mapped[datetime | None]


class AuthSession(Base):
    """A signed-in device. Deleting the row revokes its token."""

    __tablename__ = "auth_sessions"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    created_at: Mapped[CreationTime]
    expires_at: Mapped[datetime]
