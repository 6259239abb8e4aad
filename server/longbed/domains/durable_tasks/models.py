from datetime import datetime

from sqlalchemy import Text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from longbed.core.database import Base, CreationTime, PrimaryKey


class DurableTask(Base):
    """A worker task that is repeated until it succeeds, which deletes the row."""

    __tablename__ = "durable_tasks"

    id: Mapped[PrimaryKey]
    name: Mapped[str]
    arguments: Mapped[list[str]] = mapped_column(ARRAY(Text))
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime] = mapped_column(index=True)
    created_at: Mapped[CreationTime]
