"""Reverse lookup: from a coordinate to words."""

from dataclasses import dataclass
from pathlib import Path
from uuid import UUID

import shapely
from sqlalchemy.ext.asyncio import AsyncSession

from longbed.core.geo import Located
from longbed.domains.places.address_table import find_nearest_address
from longbed.domains.places.candidates import Candidate, build_place
from longbed.domains.places.gazetteer import gazetteer_cache
from longbed.domains.places.schemas import Place, PlaceKind
from longbed.domains.service_areas.basemap import compute_coverage
from longbed.domains.service_areas.service import get_area_snapshot
from longbed.domains.service_areas.snapshots import AreaSnapshot, list_active_areas_at, list_area_snapshots

MAX_ADDRESS_DISTANCE_M = 60
PIN_LABEL = "Dropped pin"


@dataclass(frozen=True)
class CoordinateDescription:
    street: str | None
    neighborhood: str


async def find_place_at(
    session: AsyncSession, *, map_directory: Path, coordinate: Located, position: Located | None = None
) -> Place:
    """The place keeps the coordinate that was asked for, and is named after what is nearest to it."""
    areas = await list_area_snapshots(session)
    pin = Candidate(PlaceKind.PIN, PIN_LABEL, coordinate.lat, coordinate.lng)
    area = _find_covering_area(areas, coordinate)
    if area is None or area.map_import_id is None:
        return build_place(pin, gazetteer=None, areas=areas, position=position)
    gazetteer = await gazetteer_cache.get_value(map_directory, area)
    address = await find_nearest_address(
        session, map_import_id=area.map_import_id, coordinate=coordinate, max_distance_m=MAX_ADDRESS_DISTANCE_M
    )
    if address:
        pin.kind, pin.postcode = PlaceKind.ADDRESS, address.postcode
        pin.street_address = f"{address.house_number} {gazetteer.streets[address.street_id].label}"
    elif street := gazetteer.find_street(coordinate.lat, coordinate.lng):
        pin.kind, pin.street_address = PlaceKind.STREET, street.label
    return build_place(pin, gazetteer=gazetteer, areas=areas, position=position)


async def describe_coordinate(
    session: AsyncSession, *, map_directory: Path, service_area_id: UUID, coordinate: Located
) -> CoordinateDescription:
    """Return the street and the neighborhood, which an offer may show. Neither comes from text that a user typed."""
    area = await get_area_snapshot(session, area_id=service_area_id)
    if area.map_import_id is None:
        return CoordinateDescription(street=None, neighborhood=area.name)
    gazetteer = await gazetteer_cache.get_value(map_directory, area)
    address = await find_nearest_address(
        session, map_import_id=area.map_import_id, coordinate=coordinate, max_distance_m=MAX_ADDRESS_DISTANCE_M
    )
    street = gazetteer.streets[address.street_id] if address else gazetteer.find_street(coordinate.lat, coordinate.lng)
    return CoordinateDescription(
        street=street.label if street else None,
        neighborhood=gazetteer.find_neighborhood(coordinate.lat, coordinate.lng) or area.name,
    )


def _find_covering_area(areas: list[AreaSnapshot], coordinate: Located) -> AreaSnapshot | None:
    """Return the active area around the coordinate, or else the nearest area whose import reaches it."""
    if active_areas := list_active_areas_at(areas, coordinate.lat, coordinate.lng):
        return active_areas[0]
    point = shapely.Point(coordinate.lng, coordinate.lat)
    covering_areas = [area for area in areas if compute_coverage(area.boundary).intersects(point)]
    return min(covering_areas, key=lambda area: area.boundary.distance(point), default=None)
