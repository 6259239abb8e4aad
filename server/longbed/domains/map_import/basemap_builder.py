"""Cuts roads, water, parks and neighborhood names into Mapbox Vector Tiles."""

import gzip
import math
from collections import defaultdict
from collections.abc import Iterator
from dataclasses import dataclass
from itertools import product
from pathlib import Path

import mapbox_vector_tile
import numpy as np
import shapely

from longbed.domains.map_import.extract import Extract, Road, RoadClass
from longbed.domains.places.street_names import format_street_name
from longbed.domains.service_areas.basemap import MAX_ZOOM, MIN_ZOOM, get_tile_path

TILE_EXTENT = 4096
TILE_BUFFER = 64
# In tile units, of which a screen pixel has 8. The last zoom is also drawn enlarged, so it keeps more detail.
SIMPLIFY_TOLERANCE = 6
MAX_ZOOM_SIMPLIFY_TOLERANCE = 1
MIN_POLYGON_AREA = 1024

ROAD_MIN_ZOOMS: dict[RoadClass, int] = {"highway": MIN_ZOOM, "major": 9, "minor": 10}
ROAD_NAME_MIN_ZOOM = 13
NEIGHBORHOOD_MIN_ZOOM = 11


@dataclass(frozen=True, slots=True)
class _Feature:
    layer: str
    geometry: shapely.Geometry
    properties: dict[str, str]


def write_tiles(extract: Extract, import_directory: Path, *, zoom: int) -> int:
    """Write the tiles of one zoom level that have content, and return their count."""
    features = list(_list_features(extract, zoom))
    geometries = shapely.transform(
        np.array([feature.geometry for feature in features], dtype=object), lambda points: _project_points(points, zoom)
    )
    geometries = shapely.simplify(geometries, MAX_ZOOM_SIMPLIFY_TOLERANCE if zoom == MAX_ZOOM else SIMPLIFY_TOLERANCE)
    geometries[(shapely.get_dimensions(geometries) == 2) & (shapely.area(geometries) < MIN_POLYGON_AREA)] = None
    if shapely.is_missing(geometries).all():
        return 0
    tree = shapely.STRtree(geometries)
    min_x, min_y, max_x, max_y = (int(value // TILE_EXTENT) for value in shapely.total_bounds(geometries))
    tile_count = 0
    for x, y in product(range(min_x, max_x + 1), range(min_y, max_y + 1)):
        if layers := _cut_layers(features, tree, x=x, y=y):
            tile_path = get_tile_path(import_directory, zoom=zoom, x=x, y=y)
            tile_path.parent.mkdir(parents=True, exist_ok=True)
            tile = mapbox_vector_tile.encode(layers, default_options={"y_coord_down": True})
            tile_path.write_bytes(gzip.compress(tile))
            tile_count += 1
    return tile_count


def _list_features(extract: Extract, zoom: int) -> Iterator[_Feature]:
    yield from (_Feature("parks", park, {}) for park in extract.parks)
    yield from (_Feature("water", water, {}) for water in extract.waters)
    yield from _merge_roads(extract.roads, zoom)
    if zoom >= NEIGHBORHOOD_MIN_ZOOM:
        for name, geometry in {item.name: item.geometry for item in extract.neighborhoods}.items():
            yield _Feature("neighborhoods", shapely.point_on_surface(geometry), {"name": name})


def _merge_roads(roads: list[Road], zoom: int) -> Iterator[_Feature]:
    """Long lines draw faster than many short ones, and have room for a label."""
    lines_by_style: defaultdict[tuple[str, str], list[shapely.LineString]] = defaultdict(list)
    for road in roads:
        if zoom >= ROAD_MIN_ZOOMS.get(road.road_class, math.inf):
            lines_by_style[road.road_class, road.name if zoom >= ROAD_NAME_MIN_ZOOM else ""].append(road.line)
    for (road_class, name), lines in lines_by_style.items():
        properties = {"class": road_class} | ({"name": format_street_name(name)} if name else {})
        for line in shapely.get_parts(shapely.line_merge(shapely.MultiLineString(lines))):
            yield _Feature("roads", line, properties)


def _project_points(points: np.ndarray, zoom: int) -> np.ndarray:
    """Convert longitudes and latitudes to Web Mercator, in tile units from the northwest corner of the world."""
    x = (points[:, 0] + 180) / 360
    y = (1 - np.arcsinh(np.tan(np.radians(points[:, 1]))) / math.pi) / 2
    return np.column_stack((x, y)) * (TILE_EXTENT << zoom)


def _cut_layers(features: list[_Feature], tree: shapely.STRtree, *, x: int, y: int) -> list[dict[str, object]]:
    origin = np.array((x, y)) * TILE_EXTENT
    box = shapely.box(*(origin - TILE_BUFFER), *(origin + TILE_EXTENT + TILE_BUFFER))
    indexes = np.sort(tree.query(box))
    pieces = shapely.intersection(shapely.make_valid(tree.geometries[indexes]), box, grid_size=1)
    pieces = shapely.transform(pieces, lambda points: points - origin)
    features_by_layer: defaultdict[str, list[dict[str, object]]] = defaultdict(list)
    for part, piece_index in zip(*shapely.get_parts(pieces, return_index=True), strict=True):
        feature = features[indexes[piece_index]]
        # Clipping a polygon can leave a line or a point along the tile's edge.
        if not part.is_empty and shapely.get_dimensions(part) == shapely.get_dimensions(feature.geometry):
            features_by_layer[feature.layer].append({"geometry": part, "properties": feature.properties})
    return [{"name": name, "features": layer_features} for name, layer_features in features_by_layer.items()]
