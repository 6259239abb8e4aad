import asyncio
import math
from decimal import ROUND_HALF_UP, Decimal
from pathlib import Path
from uuid import UUID

import osrm
from sqlalchemy.ext.asyncio import AsyncSession

from longbed.core.geo import Located
from longbed.core.routing import NoRoadNearbyError, Route, RouteNotFoundError
from longbed.domains.routing.graph_builder import get_graph_path
from longbed.domains.service_areas.import_files import ImportCache
from longbed.domains.service_areas.service import get_area_snapshot

MAX_SNAP_DISTANCE_M = 500


class OsrmRoutingGateway:
    """Routes in this process, on the graph of the area's current import."""

    def __init__(self, map_directory: Path) -> None:
        self._map_directory = map_directory
        self._engines = ImportCache(_load_engine)

    async def compute_route(
        self,
        session: AsyncSession,
        *,
        service_area_id: UUID,
        origin: Located,
        destination: Located,
        is_origin_vehicle: bool = False,
    ) -> Route:
        area = await get_area_snapshot(session, area_id=service_area_id)
        engine = await self._engines.get_value(self._map_directory, area)
        return await asyncio.to_thread(_compute_route, engine, origin, destination, is_origin_vehicle=is_origin_vehicle)


def _load_engine(import_directory: Path) -> osrm.OSRM:
    return osrm.OSRM(storage_config=str(get_graph_path(import_directory)), algorithm="MLD", use_shared_memory=False)


def _compute_route(engine: osrm.OSRM, origin: Located, destination: Located, *, is_origin_vehicle: bool) -> Route:
    coordinates = [(origin.lng, origin.lat), (destination.lng, destination.lat)]
    # A stop snaps to a street where a truck can park, and a vehicle to any road. OSRM has one setting for both
    # ends, so the stop is moved onto its street first.
    if is_origin_vehicle:
        waypoint = engine.Nearest(osrm.NearestParameters(coordinates=coordinates[1:]))["waypoints"][0]
        _require_nearby_road("destination", waypoint["distance"])
        coordinates[1] = (waypoint["location"][0], waypoint["location"][1])
    parameters = osrm.RouteParameters(
        coordinates=coordinates,
        overview="full",
        generate_hints=False,
        snapping="any" if is_origin_vehicle else "default",
    )
    try:
        response = engine.Route(parameters)
    except RuntimeError as error:
        raise RouteNotFoundError(f"no road connects origin and destination: {error}") from error
    for name, waypoint in zip(("origin", "destination"), response["waypoints"], strict=True):
        _require_nearby_road(name, waypoint["distance"])
    route = response["routes"][0]
    return Route(
        distance_km=(Decimal(str(route["distance"])) / 1000).quantize(Decimal("0.01"), ROUND_HALF_UP),
        duration_min=max(math.ceil(route["duration"] / 60), 1),
        polyline=route["geometry"],
    )


def _require_nearby_road(name: str, distance_m: float) -> None:
    if distance_m > MAX_SNAP_DISTANCE_M:
        raise NoRoadNearbyError(f"{name} is {distance_m:.0f} m from a street; the limit is {MAX_SNAP_DISTANCE_M} m")
