from typing import Any

from sqlalchemy.orm import Mapped, mapped_column

from longbed.core.database import Base, PrimaryKey


class ServiceArea(Base):
    __tablename__ = "service_areas"

    id: Mapped[PrimaryKey]
    name: Mapped[str] = mapped_column(unique=True)
    polygon: Mapped[dict[str, Any]]
    timezone: Mapped[str]
    is_active: Mapped[bool] = mapped_column(default=True)
