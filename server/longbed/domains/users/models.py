from datetime import datetime
from enum import StrEnum

from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from longbed.core.database import Base, CreationTime, PrimaryKey, create_enum_type


class Role(StrEnum):
    CUSTOMER = "customer"
    DRIVER = "driver"
    OPS = "ops"


class User(Base):
    __tablename__ = "users"

    id: Mapped[PrimaryKey]
    email: Mapped[str | None] = mapped_column(unique=True)
    phone: Mapped[str | None] = mapped_column(unique=True)
    # Empty until a new user enters a name, and again after deletion.
    display_name: Mapped[str] = mapped_column(default="")
    roles: Mapped[list[Role]] = mapped_column(ARRAY(create_enum_type(Role)), default=lambda: [Role.CUSTOMER])
    created_at: Mapped[CreationTime]
    deleted_at: Mapped[datetime | None]

    @property
    def first_name(self) -> str:
        return self.display_name.partition(" ")[0]
