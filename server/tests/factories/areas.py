from sqlalchemy import select

from longbed.core.geo import METERS_PER_DEGREE, Coordinate
from longbed.domains.service_areas.models import ServiceArea

AREA_RING = [[-77.2, 38.7], [-76.8, 38.7], [-76.8, 39.1], [-77.2, 39.1], [-77.2, 38.7]]


def move_north(coordinate, distance_m):
    return Coordinate(lat=coordinate.lat + distance_m / METERS_PER_DEGREE, lng=coordinate.lng)


PICKUP = Coordinate(lat=38.9, lng=-77.0)
# 10.00 km from PICKUP on the fake router.
DROPOFF = move_north(PICKUP, 10_000 / 1.3)


async def get_or_create_area(context):
    async with context.open_session() as session:
        area = await session.scalar(select(ServiceArea).limit(1))
        if area is None:
            polygon = {"type": "MultiPolygon", "coordinates": [[AREA_RING]]}
            area = ServiceArea(name="Test City", polygon=polygon, timezone="America/New_York")
            session.add(area)
        return area
