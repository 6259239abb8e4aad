from datetime import datetime
from enum import StrEnum

from sqlalchemy import Index, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from longbed.core.database import Base, CreationTime, PrimaryKey, create_enum_type


class Role(StrEnum):
    CUSTOMER = "customer"
    DRIVER = "driver"
    OPS = "ops"


class User(Base):
    __tablename__ = "users"
    # Partial, because PostgreSQL treats the columns of a full unique index as a key. Changing one would then wait
    # for every transaction that has inserted a row referencing the user, and account deletion could deadlock.
    __table_args__ = (
        Index("uq_users_email", "email", unique=True, postgresql_where=text("email IS NOT NULL")),
        Index("uq_users_phone", "phone", unique=True, postgresql_where=text("phone IS NOT NULL")),
    )

    id: Mapped[PrimaryKey]
    email: Mapped[str | None]
    phone: Mapped[str | None]
    # Empty until a new user enters a name, and again after deletion.
    display_name: Mapped[str] = mapped_column(default="")
    roles: Mapped[list[Role]] = mapped_column(ARRAY(create_enum_type(Role)), default=lambda: [Role.CUSTOMER])
    created_at: Mapped[CreationTime]
    deleted_at: Mapped[datetime | None]

    @property
    def first_name(self) -> str:
        return self.display_name.partition(" ")[0]
