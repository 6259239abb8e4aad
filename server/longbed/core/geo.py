import math
from typing import Annotated, Protocol

from pydantic import Field

from longbed.core.schemas import RequestModel

METERS_PER_DEGREE = 111_195

Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]


class Located(Protocol):
    @property
    def lat(self) -> float: ...

    @property
    def lng(self) -> float: ...


class Coordinate(RequestModel):
    lat: Latitude
    lng: Longitude


def compute_meters_per_degree(lat: float) -> tuple[float, float]:
    """Return the length of one degree of longitude and of latitude."""
    return METERS_PER_DEGREE * math.cos(math.radians(lat)), METERS_PER_DEGREE


def compute_distance_m(first: Located, second: Located) -> float:
    """Return the straight-line distance on an equirectangular projection, which is accurate at metro scale."""
    lng_scale = math.cos(math.radians((first.lat + second.lat) / 2))
    return METERS_PER_DEGREE * math.hypot(first.lat - second.lat, (first.lng - second.lng) * lng_scale)
