"""Public, since the sign-in screen and the shared tracking page draw the map."""

import asyncio
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Response

from longbed.api.dependencies import Context, Session
from longbed.core.schemas import Page
from longbed.domains.service_areas.basemap import MAX_ZOOM, read_tile
from longbed.domains.service_areas.import_files import get_import_directory
from longbed.domains.service_areas.schemas import ServiceAreaSummary
from longbed.domains.service_areas.snapshots import list_area_snapshots
from longbed.domains.service_areas.views import build_area_summary

TILE_MEDIA_TYPE = "application/vnd.mapbox-vector-tile"
# A reimport changes the URL, so a tile can be cached for good.
TILE_HEADERS = {"Cache-Control": "public, max-age=31536000, immutable", "Content-Encoding": "gzip"}

TileIndex = Annotated[int, Path(ge=0, lt=2**MAX_ZOOM)]

router = APIRouter(tags=["service areas"])


@router.get("/service-areas")
async def list_service_areas(session: Session) -> Page[ServiceAreaSummary]:
    return Page(items=[build_area_summary(area) for area in await list_area_snapshots(session) if area.is_active])


@router.get(
    "/basemap/{map_import_id}/{z}/{x}/{y}.mvt",
    response_class=Response,
    responses={200: {"content": {TILE_MEDIA_TYPE: {}}}, 204: {"description": "The tile is empty"}},
)
async def get_basemap_tile(
    map_import_id: UUID, z: Annotated[int, Path(ge=0, le=MAX_ZOOM)], x: TileIndex, y: TileIndex, context: Context
) -> Response:
    import_directory = get_import_directory(context.settings.map_directory, map_import_id)
    tile = await asyncio.to_thread(read_tile, import_directory, zoom=z, x=x, y=y)
    if tile is None:
        return Response(status_code=204)
    return Response(tile, media_type=TILE_MEDIA_TYPE, headers=TILE_HEADERS)
