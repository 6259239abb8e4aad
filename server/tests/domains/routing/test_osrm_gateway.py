from dataclasses import replace

import polyline
import pytest
from sqlalchemy import event

from longbed.core.geo import Coordinate, compute_distance_m
from longbed.domains.routing.osrm_gateway import OsrmRoutingGateway
from tests.factories.maps import create_mapped_area
from tests.factories.users import create_customer
from tests.maps.quadrant_city import QUADRANT_CITY
from tests.maps.road_grid import ROAD_GRID

# The test grid is laid out on a sphere, and OSRM measures on an ellipsoid.
TOLERANCE_KM = 0.011


@pytest.fixture
def gateways(gateways, settings):
    return replace(gateways, routing=OsrmRoutingGateway(settings.map_directory))


@pytest.fixture(autouse=True)
async def area(context):
    return await create_mapped_area(context, ROAD_GRID)


@pytest.fixture
async def post_route(context, client):
    customer = await create_customer(context)

    async def send_request(pickup, dropoff, *, pickup_map=ROAD_GRID, dropoff_map=ROAD_GRID):
        stops = {"pickup": pickup_map.get_coordinate(*pickup), "dropoff": dropoff_map.get_coordinate(*dropoff)}
        body = {name: coordinate.model_dump() for name, coordinate in stops.items()}
        return await client.post("/route", json=body, headers=customer.headers)

    return send_request


def compute_start_error_m(encoded_polyline, position):
    lat, lng = polyline.decode(encoded_polyline)[0]
    return compute_distance_m(Coordinate(lat=lat, lng=lng), ROAD_GRID.get_coordinate(*position))


@pytest.mark.parametrize(
    ("pickup", "dropoff", "expected_km"),
    [
        pytest.param((70, 210), (130, 190), 0.06, id="same street"),
        pytest.param((130, 210), (70, 210), 0.06, id="same street, reversed"),
        pytest.param((70, 210), (70, 210), 0, id="same point"),
        pytest.param((300, 400), (500, 400), 0.2, id="along a one-way street"),
        pytest.param((500, 400), (300, 400), 1.0, id="against a one-way street"),
        pytest.param((500, 800), (600, 900), 0.6, id="forbidden left turn"),
        pytest.param((600, 900), (500, 800), 0.2, id="the same corner, turning right"),
        pytest.param((800, 700), (1000, 1000), 0.5, id="private shortcut"),
        pytest.param((0, 700), (300, 1000), 0.6, id="bus-only shortcut"),
        pytest.param((1105, 500), (1000, 700), 0.2, id="from a disconnected road"),
        pytest.param((1000, 700), (1105, 500), 0.2, id="to a disconnected road"),
        pytest.param((-105, 700), (0, 900), 0.2, id="from a gated road"),
        pytest.param((0, 900), (-105, 700), 0.2, id="to a gated road"),
    ],
)
async def test_route_distance_follows_rules_of_road(post_route, pickup, dropoff, expected_km):
    response = await post_route(pickup, dropoff)

    assert response.json()["distanceKm"] == pytest.approx(expected_km, abs=TOLERANCE_KM)


async def test_route_takes_city_driving_time(post_route):
    route = (await post_route((0, 10), (990, 1000))).json()

    assert (route["distanceKm"], route["durationMin"]) == (pytest.approx(1.98, abs=TOLERANCE_KM), 5)


async def test_route_starts_on_street_when_freeway_is_nearer(post_route):
    route = (await post_route((500, -35), (700, 200))).json()

    assert compute_start_error_m(route["polyline"], (500, 0)) < 2


async def test_vehicle_route_starts_on_freeway_and_ends_on_street(context, area):
    origin, destination = ROAD_GRID.get_coordinate(500, -38), ROAD_GRID.get_coordinate(900, -35)

    async with context.open_session() as session:
        route = await context.gateways.routing.compute_route(
            session, service_area_id=area.id, origin=origin, destination=destination, is_origin_vehicle=True
        )

    assert compute_start_error_m(route.polyline, (500, -40)) < 2
    assert float(route.distance_km) == pytest.approx(1.44, abs=TOLERANCE_KM)


@pytest.mark.parametrize(("pickup", "dropoff"), [((500, 1520), (0, 100)), ((0, 100), (500, 1520))])
async def test_route_refuses_pin_over_500_m_from_road(post_route, pickup, dropoff):
    response = await post_route(pickup, dropoff)

    assert (response.status_code, response.json()["code"]) == (422, "no_road_nearby")


async def test_route_refuses_stop_outside_boundary(post_route):
    response = await post_route((0, 100), (2100, 0))

    assert (response.status_code, response.json()["code"]) == (422, "out_of_service_area")


async def test_route_uses_graph_of_stops_area(context, post_route):
    await create_mapped_area(context, QUADRANT_CITY)

    response = await post_route((-600, 400), (900, 200), pickup_map=QUADRANT_CITY, dropoff_map=QUADRANT_CITY)

    assert response.json()["distanceKm"] == pytest.approx(1.7, abs=TOLERANCE_KM)


async def test_route_refuses_stops_in_different_areas(context, post_route):
    await create_mapped_area(context, QUADRANT_CITY)

    response = await post_route((0, 100), (900, 200), dropoff_map=QUADRANT_CITY)

    assert (response.status_code, response.json()["code"]) == (422, "out_of_service_area")


async def test_route_adds_one_query_to_token_check(context, post_route):
    await post_route((0, 100), (0, 300))
    statements = []

    def record_statement(_connection, _cursor, statement, *_):
        statements.append(statement)

    event.listen(context.engine.sync_engine, "before_cursor_execute", record_statement)
    await post_route((0, 100), (0, 300))
    event.remove(context.engine.sync_engine, "before_cursor_execute", record_statement)

    assert len(statements) == 2
