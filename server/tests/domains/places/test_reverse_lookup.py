import pytest

from longbed.core.geo import Coordinate
from longbed.domains.places.service import CoordinateDescription, describe_coordinate
from tests.factories.areas import PICKUP, get_or_create_area
from tests.maps.quadrant_city import QUADRANT_CITY


async def fetch_place(client, coordinate):
    return (await client.get("/places/reverse", params=coordinate.model_dump())).raise_for_status().json()


async def load_description(context, area, coordinate):
    async with context.open_session() as session:
        return await describe_coordinate(
            session, map_directory=context.settings.map_directory, service_area_id=area.id, coordinate=coordinate
        )


@pytest.mark.usefixtures("city")
@pytest.mark.parametrize(
    ("position", "expected"),
    [
        ((-610, 370), ("address", "1342 Kenyon St NW", True)),
        ((-600, 190), ("street", "U St NW", True)),
        ((-1800, -1800), ("pin", "Dropped pin", True)),
        ((2400, 210), ("address", "900 Border Rd", False)),
        ((500_000, 0), ("pin", "Dropped pin", False)),
    ],
)
async def test_reverse_names_pin_after_what_is_nearest(customer_client, position, expected):
    place = await fetch_place(customer_client, QUADRANT_CITY.get_coordinate(*position))

    assert (place["kind"], place["label"], place["inServiceArea"]) == expected


@pytest.mark.usefixtures("city")
async def test_reverse_keeps_pin_coordinate(customer_client):
    pin = QUADRANT_CITY.get_coordinate(-610, 370)

    place = await fetch_place(customer_client, pin)

    assert Coordinate(lat=place["lat"], lng=place["lng"]) == pin


async def test_describe_coordinate_leaves_out_house_number(context, city):
    description = await load_description(context, city, QUADRANT_CITY.get_coordinate(-600, 380))

    assert description == CoordinateDescription(street="Kenyon St NW", neighborhood="Mill Heights")


async def test_describe_coordinate_falls_back_to_area_name(context):
    description = await load_description(context, await get_or_create_area(context), PICKUP)

    assert description == CoordinateDescription(street=None, neighborhood="Test City")
