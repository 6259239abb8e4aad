from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from longbed.core.database import Base, CreationTime, PrimaryKey
from longbed.domains.users.models import User


class AuditEntry(Base):
    __tablename__ = "audit_entries"
    __table_args__ = (Index("ix_audit_entries_created_at", "created_at", "id"),)

    id: Mapped[PrimaryKey]
    actor_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    # A verb and a noun, such as "refund_job".
    action: Mapped[str]
    target_type: Mapped[str]
    target_id: Mapped[UUID] = mapped_column(index=True)
    reason: Mapped[str | None]
    details: Mapped[dict[str, Any]]
    created_at: Mapped[CreationTime]

    actor: Mapped[User] = relationship(lazy="raise")
