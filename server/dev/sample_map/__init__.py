"""The map of the dev entry: METRO_EXTRACT and METRO_BOUNDARY when they are set, otherwise a generated sample."""

import os
from pathlib import Path
from tempfile import TemporaryDirectory

from dev.sample_map.generator import write_sample_map
from longbed.core.context import AppContext
from longbed.domains.map_import.builder import ImportRequest, compute_fingerprint
from longbed.domains.map_import.extract import MapImportError
from longbed.domains.map_import.progress import create_progress
from longbed.domains.map_import.service import find_current_import, import_map
from longbed.domains.service_areas.import_files import get_import_directory

DEFAULT_NAME = "Washington, DC"
DEFAULT_TIMEZONE = "America/New_York"
SAMPLE_EXTRACT_NAME = "longbed-sample.osm.pbf"


async def ensure_dev_map(context: AppContext) -> None:
    """Import the map, unless the same files were imported before."""
    with TemporaryDirectory() as sample_directory:
        request = _build_request(Path(sample_directory))
        try:
            if await _needs_import(context, request):
                with create_progress() as progress:
                    await import_map(context.engine, context.settings.map_directory, request, progress)
        except (MapImportError, FileNotFoundError) as error:
            raise SystemExit(f"The map was not imported. {error}") from error


async def _needs_import(context: AppContext, request: ImportRequest) -> bool:
    async with context.open_session() as session:
        current = await find_current_import(session, area_name=request.name)
    if current is None or not get_import_directory(context.settings.map_directory, current.id).is_dir():
        return True
    # The sample never replaces a real map.
    if request.extract_path.name == SAMPLE_EXTRACT_NAME != current.extract_name:
        return False
    return current.fingerprint != compute_fingerprint(request)


def _build_request(sample_directory: Path) -> ImportRequest:
    extract, boundary = os.environ.get("METRO_EXTRACT"), os.environ.get("METRO_BOUNDARY")
    if extract and boundary:
        # npm runs scripts in another directory than the one that the user typed the paths in.
        base_directory = Path(os.environ.get("INIT_CWD", "."))
        name, timezone = os.environ.get("METRO_NAME", DEFAULT_NAME), os.environ.get("METRO_TIMEZONE", DEFAULT_TIMEZONE)
        return ImportRequest(base_directory / extract, base_directory / boundary, name, timezone)
    if extract or boundary:
        raise SystemExit("Set both METRO_EXTRACT and METRO_BOUNDARY, or neither.")
    extract_path, boundary_path = sample_directory / SAMPLE_EXTRACT_NAME, sample_directory / "sample.geojson"
    write_sample_map(extract_path=extract_path, boundary_path=boundary_path)
    return ImportRequest(extract_path, boundary_path, DEFAULT_NAME, DEFAULT_TIMEZONE)
