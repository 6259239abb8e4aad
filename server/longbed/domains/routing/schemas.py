from pydantic import Field

from longbed.core.geo import Coordinate
from longbed.core.schemas import ApiModel, RequestModel


class RouteRequest(RequestModel):
    pickup: Coordinate
    dropoff: Coordinate


class RouteResponse(ApiModel):
    distance_km: float
    duration_min: int
    polyline: str = Field(description="Encoded polyline of precision 5")
