import math
from decimal import Decimal
from uuid import UUID

import polyline
from sqlalchemy.ext.asyncio import AsyncSession

from longbed.core.geo import Located, compute_distance_m
from longbed.core.routing import Route

DETOUR_FACTOR = 1.3
SPEED_KM_PER_MIN = 0.5


class FakeRoutingGateway:
    """Routes along the straight line, at 1.3 times its length."""

    async def compute_route(
        self,
        session: AsyncSession,
        *,
        service_area_id: UUID,
        origin: Located,
        destination: Located,
        is_origin_vehicle: bool = False,
    ) -> Route:
        distance_km = compute_distance_m(origin, destination) * DETOUR_FACTOR / 1000
        return Route(
            distance_km=Decimal(f"{distance_km:.2f}"),
            duration_min=max(1, math.ceil(distance_km / SPEED_KM_PER_MIN)),
            polyline=polyline.encode([(origin.lat, origin.lng), (destination.lat, destination.lng)]),
        )
