import asyncio
import shutil
import time
from pathlib import Path
from uuid import UUID, uuid4

from rich.progress import Progress
from sqlalchemy import delete, func, select
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession

from longbed.domains.map_import.builder import BuiltMap, ImportRequest, build_map
from longbed.domains.map_import.progress import show_step
from longbed.domains.places.address_table import insert_index_rows
from longbed.domains.service_areas.boundary import convert_to_geojson
from longbed.domains.service_areas.import_files import get_import_directory
from longbed.domains.service_areas.models import MapImport, ServiceArea


async def require_map_tables(engine: AsyncEngine) -> None:
    """Raise the database's error now, and not after minutes of building."""
    async with engine.connect() as connection:
        await connection.execute(select(MapImport.id).limit(1))


async def import_map(engine: AsyncEngine, map_directory: Path, request: ImportRequest, progress: Progress) -> MapImport:
    """Create the named area or replace its map. One commit switches every process over; a failure changes nothing."""
    map_import_id = uuid4()
    import_directory = get_import_directory(map_directory, map_import_id)
    async with AsyncSession(engine, expire_on_commit=False) as session, session.begin():
        try:
            built_map = await asyncio.to_thread(build_map, request, import_directory, progress)
            with show_step(progress, "Writing the address index"):
                map_import, expired_import_id = await publish_map(session, built_map, map_import_id=map_import_id)
        except BaseException:
            shutil.rmtree(import_directory, ignore_errors=True)
            raise
    if expired_import_id:
        async with engine.begin() as connection:
            await connection.execute(delete(MapImport).where(MapImport.id == expired_import_id))
        shutil.rmtree(get_import_directory(map_directory, expired_import_id), ignore_errors=True)
    return map_import


async def publish_map(
    session: AsyncSession, built_map: BuiltMap, *, map_import_id: UUID
) -> tuple[MapImport, UUID | None]:
    """Return the new import, and the id of the one that the area no longer keeps."""
    request, search_index = built_map.request, built_map.search_index
    # A row lock cannot order two first imports of one name.
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtext("map_import"))))
    map_import = MapImport(
        id=map_import_id,
        extract_name=request.extract_path.name,
        fingerprint=built_map.fingerprint,
        duration_s=0,
        statistics=built_map.statistics,
    )
    session.add(map_import)
    await session.flush()
    await insert_index_rows(
        session, map_import_id=map_import_id, addresses=search_index.addresses, intersections=search_index.intersections
    )
    statement = select(ServiceArea).where(ServiceArea.name == request.name).with_for_update(key_share=True)
    area = await session.scalar(statement) or ServiceArea(name=request.name)
    expired_import_id = area.previous_map_import_id
    area.previous_map_import_id, area.map_import_id = area.map_import_id, map_import_id
    area.polygon, area.timezone = convert_to_geojson(built_map.boundary), request.timezone
    session.add(area)
    map_import.duration_s = round(time.monotonic() - built_map.started_at_s, 1)
    return map_import, expired_import_id


async def find_current_import(session: AsyncSession, *, area_name: str) -> MapImport | None:
    statement = select(MapImport).join_from(ServiceArea, ServiceArea.map_import).where(ServiceArea.name == area_name)
    return await session.scalar(statement)
