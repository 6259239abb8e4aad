from dataclasses import dataclass
from decimal import Decimal
from typing import Protocol
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from longbed.core.errors import InvalidRequestError
from longbed.core.geo import Located


class NoRouteError(InvalidRequestError):
    """Base of every error that compute_route raises for its coordinates."""

    code = "no_route"


class NoRoadNearbyError(NoRouteError):
    code = "no_road_nearby"


class RouteNotFoundError(NoRouteError):
    code = "route_not_found"


@dataclass(frozen=True)
class Route:
    distance_km: Decimal
    duration_min: int
    polyline: str


class RoutingGateway(Protocol):
    async def compute_route(
        self,
        session: AsyncSession,
        *,
        service_area_id: UUID,
        origin: Located,
        destination: Located,
        is_origin_vehicle: bool = False,
    ) -> Route:
        """Return the quickest driving route, with distance_km to 0.01 and a polyline of precision 5.

        With is_origin_vehicle, the route may start on a road where a stop may not, such as a freeway.
        """
