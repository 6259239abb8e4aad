"""The slow half of an import. It writes a new directory and touches nothing that is being served."""

import hashlib
import time
from dataclasses import dataclass
from pathlib import Path
from zoneinfo import available_timezones

import shapely
from rich.progress import Progress

from longbed.domains.map_import.basemap_builder import write_tiles
from longbed.domains.map_import.extract import Extract, MapImportError
from longbed.domains.map_import.extract_reader import read_extract
from longbed.domains.map_import.index_builder import SearchIndex, build_search_index
from longbed.domains.map_import.progress import show_step
from longbed.domains.places.records import write_records
from longbed.domains.routing.graph_builder import GraphBuildError, build_graph
from longbed.domains.service_areas.basemap import MAX_ZOOM, MIN_ZOOM
from longbed.domains.service_areas.boundary import InvalidBoundaryError, parse_boundary_file
from longbed.domains.service_areas.schemas import ImportStatistics

# Increase it when the same input gives different output, so that fingerprints change.
FORMAT_VERSION = 5


@dataclass(frozen=True)
class ImportRequest:
    extract_path: Path
    boundary_path: Path
    name: str
    timezone: str


@dataclass(frozen=True)
class BuiltMap:
    request: ImportRequest
    boundary: shapely.MultiPolygon
    search_index: SearchIndex
    statistics: ImportStatistics
    fingerprint: str
    started_at_s: float


def compute_fingerprint(request: ImportRequest) -> str:
    fingerprint = hashlib.sha256(f"{FORMAT_VERSION} {request.timezone}".encode())
    for path in (request.extract_path, request.boundary_path):
        with path.open("rb") as file:
            fingerprint.update(hashlib.file_digest(file, "sha256").digest())
    return fingerprint.hexdigest()


def build_map(request: ImportRequest, import_directory: Path, progress: Progress) -> BuiltMap:
    started_at_s = time.monotonic()
    _validate_request(request)
    boundary = _read_boundary(request.boundary_path)
    import_directory.mkdir(parents=True)
    roads_path = import_directory / "roads.osm.pbf"
    with show_step(progress, "Reading the extract") as advance:
        extract = read_extract(request.extract_path, boundary=boundary, roads_path=roads_path, on_object=advance)
    _require_roads(extract, boundary, request)
    with show_step(progress, "Indexing addresses"):
        search_index = build_search_index(extract, boundary=boundary, area_name=request.name)
        write_records(search_index.records, import_directory)
    with show_step(progress, "Building the road graph"):
        try:
            build_graph(roads_path, import_directory, road_count=len(extract.roads))
        except GraphBuildError as error:
            raise MapImportError(f"The roads in {request.extract_path.name} do not form a network: {error}") from error
    roads_path.unlink()
    zooms = progress.track(range(MIN_ZOOM, MAX_ZOOM + 1), description="Drawing the basemap")
    tile_count = sum(write_tiles(extract, import_directory, zoom=zoom) for zoom in zooms)
    statistics = _build_statistics(extract, search_index, tile_count=tile_count)
    return BuiltMap(request, boundary, search_index, statistics, compute_fingerprint(request), started_at_s)


def _validate_request(request: ImportRequest) -> None:
    if not request.name:
        raise MapImportError("The name is empty.")
    if request.timezone not in available_timezones():
        raise MapImportError(f"{request.timezone!r} is not an IANA timezone, such as America/Chicago.")
    for path in (request.extract_path, request.boundary_path):
        if not path.is_file():
            raise MapImportError(f"There is no file at {path}.")


def _read_boundary(boundary_path: Path) -> shapely.MultiPolygon:
    try:
        boundary = parse_boundary_file(boundary_path.read_bytes())
    except InvalidBoundaryError as error:
        raise MapImportError(f"{boundary_path.name}: {error}") from error
    shapely.prepare(boundary)
    return boundary


def _require_roads(extract: Extract, boundary: shapely.MultiPolygon, request: ImportRequest) -> None:
    if any(boundary.intersects(road.line) for road in extract.roads):
        return
    if not extract.roads and "roads far from the boundary" not in extract.skipped_counts:
        raise MapImportError(f"{request.extract_path.name} has no roads. It may be truncated or filtered.")
    west, south, east, north = boundary.bounds
    raise MapImportError(
        f"{request.extract_path.name} has no roads inside the boundary (longitude {west:.3f} to {east:.3f}, "
        f"latitude {south:.3f} to {north:.3f}). Check that both files are of the same metro."
    )


def _build_statistics(extract: Extract, search_index: SearchIndex, *, tile_count: int) -> ImportStatistics:
    return ImportStatistics(
        address_count=len(search_index.addresses),
        street_count=len(search_index.records.streets),
        intersection_count=len(search_index.intersections) // 2,
        store_count=len(search_index.records.stores),
        neighborhood_count=len({neighborhood.name for neighborhood in extract.neighborhoods}),
        road_count=len(extract.roads),
        turn_restriction_count=extract.turn_restriction_count,
        tile_count=tile_count,
        skipped_counts=dict(extract.skipped_counts.most_common()),
    )
