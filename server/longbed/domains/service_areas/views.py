from uuid import UUID

import shapely

from longbed.core.geo import Coordinate
from longbed.domains.service_areas.basemap import ATTRIBUTION, MAX_ZOOM, MIN_ZOOM, compute_coverage
from longbed.domains.service_areas.boundary import compute_area_km2, convert_to_geojson
from longbed.domains.service_areas.models import ServiceArea
from longbed.domains.service_areas.schemas import (
    Basemap,
    Boundary,
    BoundaryValidation,
    Bounds,
    MapImportSummary,
    OpsServiceArea,
    ServiceAreaSummary,
)
from longbed.domains.service_areas.snapshots import AreaSnapshot, build_snapshot


def build_area_summary(area: AreaSnapshot) -> ServiceAreaSummary:
    centroid = area.boundary.centroid
    center = centroid if area.boundary.intersects(centroid) else area.boundary.point_on_surface()
    return ServiceAreaSummary(
        id=area.id,
        name=area.name,
        timezone=area.timezone,
        center=Coordinate(lat=center.y, lng=center.x),
        bounds=_build_bounds(area.boundary),
        boundary=Boundary(**convert_to_geojson(area.boundary)),
        basemap=_build_basemap(area.map_import_id, area.boundary) if area.map_import_id else None,
    )


def build_ops_area(area: ServiceArea) -> OpsServiceArea:
    snapshot = build_snapshot(area)
    return OpsServiceArea(
        **dict(build_area_summary(snapshot)),
        is_active=area.is_active,
        area_km2=compute_area_km2(snapshot.boundary),
        map_import=MapImportSummary.model_validate(area.map_import) if area.map_import else None,
    )


def build_boundary_validation(boundary: shapely.MultiPolygon, *, street_count: int) -> BoundaryValidation:
    return BoundaryValidation(
        boundary=Boundary(**convert_to_geojson(boundary)),
        bounds=_build_bounds(boundary),
        area_km2=compute_area_km2(boundary),
        street_count=street_count,
    )


def _build_bounds(geometry: shapely.Geometry) -> Bounds:
    west, south, east, north = shapely.bounds(geometry).tolist()
    return Bounds(west=west, south=south, east=east, north=north)


def _build_basemap(map_import_id: UUID, boundary: shapely.MultiPolygon) -> Basemap:
    return Basemap(
        tile_path=f"/basemap/{map_import_id}/{{z}}/{{x}}/{{y}}.mvt",
        min_zoom=MIN_ZOOM,
        max_zoom=MAX_ZOOM,
        bounds=_build_bounds(compute_coverage(boundary)),
        attribution=ATTRIBUTION,
    )
