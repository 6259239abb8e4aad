"""What an import covers, and where it keeps its vector tiles."""

from pathlib import Path

import shapely

MIN_ZOOM = 8
MAX_ZOOM = 14
ATTRIBUTION = "© OpenStreetMap contributors"

# About 10 km. A route between two stops may leave the service area, and ops may move the boundary outward.
MARGIN_DEGREES = 0.1


def compute_coverage(boundary: shapely.MultiPolygon) -> shapely.Polygon:
    west, south, east, north = boundary.bounds
    return shapely.box(west - MARGIN_DEGREES, south - MARGIN_DEGREES, east + MARGIN_DEGREES, north + MARGIN_DEGREES)


def get_tile_path(import_directory: Path, *, zoom: int, x: int, y: int) -> Path:
    return import_directory / "tiles" / str(zoom) / f"{x}-{y}.mvt.gz"


def read_tile(import_directory: Path, *, zoom: int, x: int, y: int) -> bytes | None:
    """Return the gzipped tile, or None for one with no content."""
    try:
        return get_tile_path(import_directory, zoom=zoom, x=x, y=y).read_bytes()
    except FileNotFoundError:
        return None
