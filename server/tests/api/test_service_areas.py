import math

import mapbox_vector_tile
import pytest

from longbed.core.geo import Coordinate
from longbed.domains.service_areas.snapshots import list_active_areas_at, list_area_snapshots
from tests.factories.areas import get_or_create_area
from tests.factories.maps import create_mapped_area
from tests.maps.quadrant_city import QUADRANT_CITY
from tests.maps.twin_towns import TWIN_TOWNS


async def fetch_tile(client, coordinate, zoom):
    (area,) = (await client.get("/service-areas")).json()["items"]
    x = (coordinate.lng + 180) / 360 * 2**zoom
    y = (1 - math.asinh(math.tan(math.radians(coordinate.lat))) / math.pi) / 2 * 2**zoom
    return await client.get(area["basemap"]["tilePath"].format(z=zoom, x=int(x), y=int(y)))


@pytest.mark.parametrize(("lng", "is_inside"), [(-77.2, True), (-77.200001, False)])
async def test_boundary_counts_as_inside_area(context, lng, is_inside):
    await get_or_create_area(context)

    async with context.open_session() as session:
        areas = list_active_areas_at(await list_area_snapshots(session), 38.9, lng)

    assert bool(areas) == is_inside


async def test_list_service_areas_gives_each_area_its_timezone_and_center(context, client):
    await create_mapped_area(context, QUADRANT_CITY)
    await create_mapped_area(context, TWIN_TOWNS)

    items = (await client.get("/service-areas")).json()["items"]

    assert [(item["name"], item["timezone"], round(item["center"]["lat"], 2)) for item in items] == [
        ("Alder County, TX", "America/Chicago", 30.27),
        ("Fairmont, CO", "America/Denver", 39.74),
    ]


async def test_tile_holds_named_roads_and_is_cacheable(context, client):
    await create_mapped_area(context, QUADRANT_CITY)

    response = await fetch_tile(client, QUADRANT_CITY.get_coordinate(800, 200), 13)

    layers = mapbox_vector_tile.decode(response.content)
    assert {"class": "major", "name": "E St NE"} in [feature["properties"] for feature in layers["roads"]["features"]]
    assert response.headers["Cache-Control"] == "public, max-age=31536000, immutable"


@pytest.mark.parametrize(
    ("position", "expected_layer"), [((200, 600), "parks"), ((-300, -300), "water"), ((700, -300), "neighborhoods")]
)
async def test_tile_holds_layer_of_feature_in_it(context, client, position, expected_layer):
    await create_mapped_area(context, QUADRANT_CITY)

    response = await fetch_tile(client, QUADRANT_CITY.get_coordinate(*position), 14)

    assert expected_layer in mapbox_vector_tile.decode(response.content)


async def test_tile_with_no_content_is_204(context, client):
    await create_mapped_area(context, QUADRANT_CITY)

    response = await fetch_tile(client, Coordinate(lat=0, lng=0), 13)

    assert response.status_code == 204
