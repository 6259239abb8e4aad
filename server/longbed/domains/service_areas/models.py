from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from longbed.core.database import Base, CreationTime, PrimaryKey, PydanticJson
from longbed.domains.service_areas.schemas import ImportStatistics


class MapImport(Base):
    """One run of the import. Its rows and its directory under MAP_DIRECTORY never change."""

    __tablename__ = "map_imports"

    id: Mapped[PrimaryKey]
    imported_at: Mapped[CreationTime]
    extract_name: Mapped[str]
    fingerprint: Mapped[str]
    duration_s: Mapped[float]
    statistics: Mapped[ImportStatistics] = mapped_column(PydanticJson(ImportStatistics))


class ServiceArea(Base):
    __tablename__ = "service_areas"

    id: Mapped[PrimaryKey]
    name: Mapped[str] = mapped_column(unique=True)
    polygon: Mapped[dict[str, Any]]
    timezone: Mapped[str]
    is_active: Mapped[bool] = mapped_column(default=True)
    created_at: Mapped[CreationTime]
    map_import_id: Mapped[UUID | None] = mapped_column(ForeignKey("map_imports.id"))
    # Kept until the next import, for the requests and the open maps that started on it.
    previous_map_import_id: Mapped[UUID | None] = mapped_column(ForeignKey("map_imports.id"))
    # Replaced on every update. Each process compares it with the snapshot that it has cached.
    revision: Mapped[UUID] = mapped_column()

    map_import: Mapped[MapImport | None] = relationship(foreign_keys=map_import_id, lazy="raise")

    __mapper_args__ = {"version_id_col": revision, "version_id_generator": lambda _: uuid4()}  # noqa: RUF012
