from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from longbed.core.database import Base, CreationTime, PrimaryKey, PydanticJson
from longbed.domains.quotes.stops import Stop


class SavedAddress(Base):
    __tablename__ = "saved_addresses"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    name: Mapped[str]
    stop: Mapped[Stop] = mapped_column(PydanticJson(Stop))
    created_at: Mapped[CreationTime]
