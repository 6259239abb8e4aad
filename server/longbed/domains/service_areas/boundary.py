"""Reads a service area's boundary from GeoJSON. Error messages are shown to ops as they are."""

import json
import re
from collections.abc import Iterator
from typing import Any

import shapely
from shapely.geometry import mapping, shape

from longbed.core.errors import InvalidRequestError
from longbed.core.geo import compute_meters_per_degree

MAX_VERTEX_COUNT = 100_000
MAX_SPAN_DEGREES = 5
# Every US longitude, read as a latitude, lies south of this or out of range.
MIN_LATITUDE = -60


class InvalidBoundaryError(InvalidRequestError):
    code = "invalid_boundary"


def parse_boundary_file(content: bytes) -> shapely.MultiPolygon:
    try:
        return parse_boundary(json.loads(content))
    except (ValueError, RecursionError) as error:
        raise InvalidBoundaryError(f"The boundary is not JSON, or is truncated: {error}.") from error


def parse_boundary(geojson: object) -> shapely.MultiPolygon:
    """Merge the polygons of a geometry, a Feature or a FeatureCollection. Points and lines beside them are ignored."""
    try:
        polygons = [polygon for polygon in _list_polygons(geojson) if not polygon.is_empty]
    except (ArithmeticError, LookupError, TypeError, ValueError, shapely.errors.ShapelyError) as error:
        raise InvalidBoundaryError(
            "The boundary is not valid GeoJSON. Each ring must be a list of at least three [longitude, latitude] pairs."
        ) from error
    if not polygons:
        raise InvalidBoundaryError("The boundary holds no Polygon or MultiPolygon.")
    _validate_coordinates(shapely.MultiPolygon(polygons))
    for polygon in polygons:
        _validate_shape(polygon)
    return shapely.MultiPolygon(shapely.get_parts(shapely.union_all(polygons)).tolist())


def convert_to_geojson(boundary: shapely.MultiPolygon) -> dict[str, Any]:
    return mapping(shapely.orient_polygons(boundary))


def compute_area_km2(boundary: shapely.MultiPolygon) -> float:
    lng_degree_m, lat_degree_m = compute_meters_per_degree(boundary.centroid.y)
    return round(boundary.area * lng_degree_m * lat_degree_m / 1e6, 1)


def _list_polygons(geojson: object) -> Iterator[shapely.Polygon]:
    match geojson:
        case {"type": "FeatureCollection", "features": members} | {"type": "GeometryCollection", "geometries": members}:
            for member in members:
                yield from _list_polygons(member)
        case {"type": "Feature", "geometry": geometry}:
            yield from _list_polygons(geometry)
        case {"type": "Polygon" | "MultiPolygon" as geometry_type, "coordinates": coordinates}:
            yield from shapely.get_parts(shapely.force_2d(shape({"type": geometry_type, "coordinates": coordinates})))
        case None | {"type": "Point" | "MultiPoint" | "LineString" | "MultiLineString"}:
            return
        case {"type": str(object_type)}:
            raise InvalidBoundaryError(f"The boundary has an unknown or incomplete GeoJSON type, {object_type[:40]!r}.")
        case _:
            raise InvalidBoundaryError('The boundary is not GeoJSON: it holds a value with no "type".')


def _validate_coordinates(boundary: shapely.MultiPolygon) -> None:
    points = shapely.get_coordinates(boundary)
    if len(points) > MAX_VERTEX_COUNT:
        raise InvalidBoundaryError(f"The boundary has {len(points):,} vertices. Simplify it to {MAX_VERTEX_COUNT:,}.")
    first_position = f"[{points[0][0]:g}, {points[0][1]:g}]"
    if not (abs(points) <= 180).all():
        raise InvalidBoundaryError(
            f"The boundary's coordinates are not all degrees; the first is {first_position}. "
            "Export it as WGS 84 (EPSG:4326)."
        )
    west, south, east, north = boundary.bounds
    if south < MIN_LATITUDE or north > 90:
        raise InvalidBoundaryError(
            f"The boundary's coordinates are swapped; the first is {first_position}. "
            "GeoJSON lists longitude first, then latitude."
        )
    if max(east - west, north - south) > MAX_SPAN_DEGREES:
        raise InvalidBoundaryError(
            f"The boundary spans over {MAX_SPAN_DEGREES} degrees (longitude {west:g} to {east:g}, "
            f"latitude {south:g} to {north:g}), which is more than one metro. Look for a stray vertex."
        )


def _validate_shape(polygon: shapely.Polygon) -> None:
    if polygon.is_valid:
        return
    reason, _, position = shapely.is_valid_reason(polygon).partition("[")
    lng, lat = re.findall(r"[^ \]]+", position)[:2]
    problem = "crosses itself" if "intersection" in reason else f"is not a valid polygon ({reason.lower()})"
    raise InvalidBoundaryError(f"The boundary {problem} at longitude {float(lng):.5f}, latitude {float(lat):.5f}.")
