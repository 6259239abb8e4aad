"""What ops can do to a service area. Quotes and jobs keep their own stops and route, so none of it affects them."""

import asyncio
from pathlib import Path
from uuid import UUID

import shapely
from sqlalchemy.ext.asyncio import AsyncSession

from longbed.domains.audit.service import record_audit_entry
from longbed.domains.places.gazetteer import gazetteer_cache
from longbed.domains.service_areas.boundary import (
    InvalidBoundaryError,
    compute_area_km2,
    convert_to_geojson,
    parse_boundary,
)
from longbed.domains.service_areas.models import ServiceArea
from longbed.domains.service_areas.service import get_area_snapshot, lock_area
from longbed.domains.users.models import User


async def validate_boundary(
    session: AsyncSession, *, map_directory: Path, area_id: UUID, geojson: object
) -> tuple[shapely.MultiPolygon, int]:
    """Return the parsed boundary and the number of imported streets that it touches."""
    area = await get_area_snapshot(session, area_id=area_id)
    boundary = await asyncio.to_thread(parse_boundary, geojson)
    gazetteer = await gazetteer_cache.get_value(map_directory, area)
    street_count = await asyncio.to_thread(gazetteer.count_streets, boundary)
    if street_count == 0:
        raise InvalidBoundaryError(f"The boundary contains none of the roads imported for {area.name}.")
    return boundary, street_count


async def update_boundary(
    session: AsyncSession, *, map_directory: Path, agent: User, area_id: UUID, geojson: object
) -> ServiceArea:
    boundary, _ = await validate_boundary(session, map_directory=map_directory, area_id=area_id, geojson=geojson)
    area = await lock_area(session, area_id=area_id)
    details: dict[str, str | int | bool | None] = {
        "name": area.name,
        "previousAreaKm2": str(compute_area_km2(parse_boundary(area.polygon))),
        "areaKm2": str(compute_area_km2(boundary)),
    }
    area.polygon = convert_to_geojson(boundary)
    record_audit_entry(
        session, actor=agent, action="update_boundary", target_type="service_area", target_id=area.id, details=details
    )
    return area


async def set_area_active(session: AsyncSession, *, agent: User, area_id: UUID, is_active: bool) -> ServiceArea:
    area = await lock_area(session, area_id=area_id)
    if area.is_active != is_active:
        area.is_active = is_active
        record_audit_entry(
            session,
            actor=agent,
            action="activate_area" if is_active else "deactivate_area",
            target_type="service_area",
            target_id=area.id,
            details={"name": area.name},
        )
    return area
