"""The address index. A street_id is the index of a street in the same import's gazetteer."""

from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from longbed.core.database import Base


class IndexedAddress(Base):
    __tablename__ = "indexed_addresses"
    __table_args__ = (Index("ix_indexed_addresses_position", text("point(lng, lat)"), postgresql_using="gist"),)

    # The primary key's order serves the lookup by street and number.
    map_import_id: Mapped[UUID] = mapped_column(ForeignKey("map_imports.id", ondelete="CASCADE"), primary_key=True)
    street_id: Mapped[int] = mapped_column(primary_key=True)
    number: Mapped[int] = mapped_column(primary_key=True)
    row_index: Mapped[int] = mapped_column(primary_key=True)
    house_number: Mapped[str]
    postcode: Mapped[str | None]
    lat: Mapped[float]
    lng: Mapped[float]


class Intersection(Base):
    """Each pair of streets is stored in both orders."""

    __tablename__ = "intersections"

    map_import_id: Mapped[UUID] = mapped_column(ForeignKey("map_imports.id", ondelete="CASCADE"), primary_key=True)
    first_street_id: Mapped[int] = mapped_column(primary_key=True)
    second_street_id: Mapped[int] = mapped_column(primary_key=True)
    lat: Mapped[float]
    lng: Mapped[float]
