"""What a driver may know of a job's stops before accepting it and after it ends."""

import math
from itertools import groupby

import polyline

from longbed.core.geo import METERS_PER_DEGREE, Coordinate, Located, compute_distance_m
from longbed.domains.quotes.stops import Stop

GRID_SIZE_M = 300
# A door is at most 213 m (half the diagonal) from the center of its grid cell.
AREA_RADIUS_M = 300


def round_coordinate(coordinate: Located) -> Coordinate:
    lat_step = GRID_SIZE_M / METERS_PER_DEGREE
    lat = round(coordinate.lat / lat_step) * lat_step
    lng_step = lat_step / math.cos(math.radians(lat))
    return Coordinate(lat=round(lat, 5), lng=round(round(coordinate.lng / lng_step) * lng_step, 5))


def conceal_stop(stop: Stop) -> Stop:
    center = round_coordinate(stop)
    return Stop(
        lat=center.lat,
        lng=center.lng,
        label=stop.street,
        street=stop.street,
        neighborhood=stop.neighborhood,
        floor=stop.floor,
        has_elevator=stop.has_elevator,
    )


def conceal_polyline(route_polyline: str, *, pickup: Located, dropoff: Located) -> str:
    """Return the longest part of the route outside both areas, extended to the centers of the areas."""
    centers = [round_coordinate(pickup), round_coordinate(dropoff)]

    def is_outside_areas(point: Coordinate) -> bool:
        return all(compute_distance_m(point, center) > AREA_RADIUS_M for center in centers)

    points = [Coordinate(lat=lat, lng=lng) for lat, lng in polyline.decode(route_polyline)]
    parts = [list(part) for is_outside, part in groupby(points, is_outside_areas) if is_outside]
    visible_points = [centers[0], *max(parts, key=len, default=[]), centers[1]]
    return polyline.encode([(point.lat, point.lng) for point in visible_points])
