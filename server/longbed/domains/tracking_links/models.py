from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from longbed.core.database import Base, CreationTime


class TrackingLink(Base):
    """A job's share link. Revoking deletes the row, so the next link gets a new token."""

    __tablename__ = "tracking_links"

    job_id: Mapped[UUID] = mapped_column(ForeignKey("jobs.id"), primary_key=True)
    token: Mapped[str] = mapped_column(unique=True)
    created_at: Mapped[CreationTime]
