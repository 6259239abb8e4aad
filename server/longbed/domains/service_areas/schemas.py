from datetime import datetime
from typing import Any, Literal
from uuid import UUID

from pydantic import Field

from longbed.core.geo import Coordinate
from longbed.core.schemas import ApiModel, RequestModel


class Bounds(ApiModel):
    west: float
    south: float
    east: float
    north: float


class Boundary(ApiModel):
    """A GeoJSON MultiPolygon. Positions are [longitude, latitude]."""

    type: Literal["MultiPolygon"]
    coordinates: list[list[list[list[float]]]]


class Basemap(ApiModel):
    tile_path: str = Field(description="Path of the Mapbox Vector Tiles, with {z}, {x} and {y} placeholders")
    min_zoom: int
    max_zoom: int
    bounds: Bounds
    attribution: str


class ServiceAreaSummary(ApiModel):
    id: UUID
    name: str
    timezone: str
    center: Coordinate
    bounds: Bounds
    boundary: Boundary
    basemap: Basemap | None


class ImportStatistics(ApiModel):
    address_count: int
    street_count: int
    intersection_count: int
    store_count: int
    neighborhood_count: int
    road_count: int
    turn_restriction_count: int
    tile_count: int
    skipped_counts: dict[str, int] = Field(description="Objects left out, by reason")


class MapImportSummary(ApiModel):
    id: UUID
    imported_at: datetime
    extract_name: str
    duration_s: float
    statistics: ImportStatistics


class OpsServiceArea(ServiceAreaSummary):
    is_active: bool
    area_km2: float
    map_import: MapImportSummary | None


class BoundaryRequest(RequestModel):
    geojson: dict[str, Any] = Field(description="A GeoJSON geometry, Feature or FeatureCollection")


class BoundaryValidation(ApiModel):
    boundary: Boundary
    bounds: Bounds
    area_km2: float
    street_count: int = Field(description="Imported streets that the boundary touches")
