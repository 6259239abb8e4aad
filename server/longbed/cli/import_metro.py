import asyncio
from pathlib import Path
from typing import Annotated

import typer
from rich.console import Console
from rich.table import Table
from sqlalchemy.exc import OperationalError, ProgrammingError

from longbed.core.database import create_database_engine
from longbed.domains.map_import.builder import ImportRequest
from longbed.domains.map_import.extract import MapImportError
from longbed.domains.map_import.progress import create_progress
from longbed.domains.map_import.service import import_map, require_map_tables
from longbed.domains.service_areas.models import MapImport


def import_metro(
    extract: Annotated[Path, typer.Option(help="An OpenStreetMap extract, .osm.pbf or .osm.")],
    boundary: Annotated[Path, typer.Option(help="The service area as GeoJSON.")],
    name: Annotated[str, typer.Option(help='Such as "Austin, TX". An area of the same name is replaced.')],
    timezone: Annotated[str, typer.Option(help="An IANA timezone, such as America/Chicago.")],
    database_url: Annotated[str, typer.Option(envvar="DATABASE_URL")],
    map_directory: Annotated[Path, typer.Option(envvar="MAP_DIRECTORY")],
) -> None:
    """Import a service area: its address index, road graph and basemap. The API can keep running."""
    request = ImportRequest(extract, boundary, name.strip(), timezone)
    try:
        map_import = asyncio.run(_run_import(request, database_url, map_directory))
    except MapImportError as error:
        raise SystemExit(f"Nothing was imported. {error}") from error
    except OperationalError as error:
        raise SystemExit(f"Nothing was imported. PostgreSQL at DATABASE_URL failed: {error.orig}") from error
    except ProgrammingError as error:
        raise SystemExit(f"Nothing was imported. Migrate the database at DATABASE_URL first: {error.orig}") from error
    _print_summary(request.name, map_import)


async def _run_import(request: ImportRequest, database_url: str, map_directory: Path) -> MapImport:
    engine = create_database_engine(database_url, pool_size=1)
    try:
        await require_map_tables(engine)
        with create_progress() as progress:
            return await import_map(engine, map_directory, request, progress)
    finally:
        await engine.dispose()


def _print_summary(name: str, map_import: MapImport) -> None:
    statistics = map_import.statistics
    table = Table(show_header=False, box=None)
    table.add_column(justify="right")
    for count, description in (
        (statistics.address_count, "addresses"),
        (statistics.street_count, "streets"),
        (statistics.intersection_count, "intersections"),
        (statistics.store_count, "stores"),
        (statistics.neighborhood_count, "neighborhoods"),
        (statistics.road_count, "roads"),
        (statistics.turn_restriction_count, "turn restrictions"),
        (statistics.tile_count, "basemap tiles"),
        *((count, f"skipped: {reason}") for reason, count in statistics.skipped_counts.items()),
    ):
        table.add_row(f"{count:,}", description)
    typer.echo(f"Imported {name} in {map_import.duration_s:.0f} s.")
    Console().print(table)
