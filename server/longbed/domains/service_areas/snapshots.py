"""Service areas as requests see them: one small query finds whether this process's parsed copies are current."""

from collections.abc import Iterable
from dataclasses import dataclass
from uuid import UUID

import shapely
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from longbed.domains.service_areas.boundary import parse_boundary
from longbed.domains.service_areas.models import ServiceArea

SESSION_KEY = "area_snapshots"

SELECT_REVISIONS = select(ServiceArea.revision).order_by(ServiceArea.created_at, ServiceArea.name)
SELECT_AREAS = select(ServiceArea).order_by(ServiceArea.created_at, ServiceArea.name)


@dataclass(frozen=True, slots=True)
class AreaSnapshot:
    id: UUID
    name: str
    timezone: str
    is_active: bool
    map_import_id: UUID | None
    boundary: shapely.MultiPolygon


_snapshots_by_revision: dict[UUID, AreaSnapshot] = {}


async def list_area_snapshots(session: AsyncSession) -> list[AreaSnapshot]:
    """Return every area, active or not, oldest first."""
    snapshots = session.info[SESSION_KEY] = await _fetch_area_snapshots(session)
    return snapshots


async def find_area_snapshot(session: AsyncSession, *, area_id: UUID) -> AreaSnapshot | None:
    """Reuse the snapshot that this session has already seen, so that a request works on one import throughout."""
    seen_areas: list[AreaSnapshot] = session.info.get(SESSION_KEY, [])
    areas = seen_areas if any(area.id == area_id for area in seen_areas) else await list_area_snapshots(session)
    return next((area for area in areas if area.id == area_id), None)


async def _fetch_area_snapshots(session: AsyncSession) -> list[AreaSnapshot]:
    revisions = (await session.scalars(SELECT_REVISIONS)).all()
    if all(revision in _snapshots_by_revision for revision in revisions):
        return [_snapshots_by_revision[revision] for revision in revisions]
    areas = await session.scalars(SELECT_AREAS.execution_options(populate_existing=True))
    snapshots = {area.revision: _snapshots_by_revision.get(area.revision) or build_snapshot(area) for area in areas}
    _snapshots_by_revision.clear()
    _snapshots_by_revision.update(snapshots)
    return list(snapshots.values())


def build_snapshot(area: ServiceArea) -> AreaSnapshot:
    boundary = parse_boundary(area.polygon)
    shapely.prepare(boundary)
    return AreaSnapshot(area.id, area.name, area.timezone, area.is_active, area.map_import_id, boundary)


def list_active_areas_at(areas: Iterable[AreaSnapshot], lat: float, lng: float) -> list[AreaSnapshot]:
    """A point on the boundary is inside."""
    return [area for area in areas if area.is_active and shapely.intersects_xy(area.boundary, lng, lat)]
