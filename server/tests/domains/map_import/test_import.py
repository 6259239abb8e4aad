import asyncio
import json
from dataclasses import replace

import pytest
from rich.progress import Progress
from sqlalchemy import func, select, update

from longbed.domains.map_import import service
from longbed.domains.map_import.extract import MapImportError
from longbed.domains.map_import.service import import_map
from longbed.domains.places.models import IndexedAddress
from longbed.domains.routing.osrm_gateway import OsrmRoutingGateway
from longbed.domains.service_areas.models import ServiceArea
from tests.factories.jobs import book_job, fetch_job
from tests.factories.maps import add_address, add_road, create_mapped_area
from tests.maps.quadrant_city import QUADRANT_CITY, draw_addresses, draw_city
from tests.maps.twin_towns import TWIN_TOWNS


def draw_grown_city(builder):
    # The new street comes first, so every street id differs from the old import's.
    add_road(builder, "New Street", (-800, 0), (-400, 0))
    add_address(builder, "1", "New Street", (-600, -20))
    draw_city(builder)


GROWN_CITY = replace(QUADRANT_CITY, draw=draw_grown_city)


@pytest.fixture
def gateways(gateways, settings):
    return replace(gateways, routing=OsrmRoutingGateway(settings.map_directory))


async def run_import(context, request):
    return await import_map(context.engine, context.settings.map_directory, request, Progress(disable=True))


async def list_labels(client, text):
    response = await client.get("/places/suggest", params={"q": text})
    return [item["label"] for item in response.raise_for_status().json()["items"]]


async def fetch_distance_km(client):
    body = {
        "pickup": dict(QUADRANT_CITY.get_coordinate(-800, 0)),
        "dropoff": dict(QUADRANT_CITY.get_coordinate(-400, 0)),
    }
    return (await client.post("/route", json=body)).raise_for_status().json()["distanceKm"]


@pytest.mark.parametrize("extract_name", ["city.osm.pbf", "city.osm"])
async def test_import_counts_what_it_read_and_skipped(context, tmp_path, extract_name):
    map_import = await run_import(context, QUADRANT_CITY.write_files(tmp_path, extract_name=extract_name))

    assert map_import.statistics.model_dump(by_alias=False, exclude={"tile_count"}) == {
        "address_count": 26,
        "street_count": 15,
        "intersection_count": 24,
        "store_count": 4,
        "neighborhood_count": 2,
        "road_count": 15,
        "turn_restriction_count": 0,
        "skipped_counts": {"addresses with no street": 1},
    }


async def test_reimport_switches_search_and_routing_in_running_api(context, customer_client, tmp_path):
    await create_mapped_area(context, QUADRANT_CITY)
    before = (await list_labels(customer_client, "1 New St"), await fetch_distance_km(customer_client))

    await run_import(context, GROWN_CITY.write_files(tmp_path))

    after = (await list_labels(customer_client, "1 New St"), await fetch_distance_km(customer_client))
    assert (before, after) == (([], 0.8), (["1 New St"], 0.4))


async def test_requests_during_reimport_always_get_one_whole_import(context, customer_client, tmp_path):
    await create_mapped_area(context, QUADRANT_CITY)
    reimport = asyncio.create_task(run_import(context, GROWN_CITY.write_files(tmp_path)))
    labels = set()

    while not reimport.done():
        response = await customer_client.get("/places/reverse", params=dict(QUADRANT_CITY.get_coordinate(-600, 380)))
        labels |= {response.json()["label"], *await list_labels(customer_client, "1342 Kenyon St NW")}

    await reimport
    assert labels == {"1342 Kenyon St NW"}


async def test_reimport_keeps_area_id_and_inactive_state(context, tmp_path):
    area = await create_mapped_area(context, QUADRANT_CITY)
    async with context.open_session() as session:
        await session.execute(update(ServiceArea).values(is_active=False))

    await run_import(context, GROWN_CITY.write_files(tmp_path))

    async with context.open_session() as session:
        assert (await session.execute(select(ServiceArea.id, ServiceArea.is_active))).all() == [(area.id, False)]


async def test_reimport_leaves_booked_job_unchanged(context, client, tmp_path):
    await create_mapped_area(context, QUADRANT_CITY)
    haul = await book_job(client, context)
    job = await fetch_job(client, haul)

    await run_import(context, GROWN_CITY.write_files(tmp_path))

    assert await fetch_job(client, haul) == job


async def test_import_keeps_only_current_and_previous_data(context, tmp_path):
    request = QUADRANT_CITY.write_files(tmp_path)

    import_ids = [(await run_import(context, request)).id for _ in range(3)]

    async with context.open_session() as session:
        indexed_ids = set(await session.scalars(select(func.distinct(IndexedAddress.map_import_id))))
    assert indexed_ids == set(import_ids[1:])
    assert {path.name for path in context.settings.map_directory.iterdir()} == set(map(str, import_ids[1:]))


def truncate_extract(request):
    request.extract_path.write_bytes(request.extract_path.read_bytes()[:-100])
    return request


def replace_extract_with_web_page(request):
    request.extract_path.write_text("<html>Not found</html>")
    return request


def remove_roads(request):
    return replace(QUADRANT_CITY, draw=draw_addresses).write_files(request.extract_path.parent)


def swap_coordinates(request):
    (ring,) = json.loads(request.boundary_path.read_text())["coordinates"]
    request.boundary_path.write_text(json.dumps({"type": "Polygon", "coordinates": [[point[::-1] for point in ring]]}))
    return request


def cross_boundary(request):
    QUADRANT_CITY.create_builder().write_boundary(request.boundary_path, [(0, 0), (900, 900), (900, 0), (0, 900)])
    return request


def use_other_metro_boundary(request):
    request.boundary_path.write_text(json.dumps(TWIN_TOWNS.build_rectangle(0, 0, 900, 900)))
    return request


@pytest.mark.parametrize(
    ("corrupt_request", "expected_message"),
    [
        (truncate_extract, "extract.osm.pbf is truncated"),
        (replace_extract_with_web_page, "is not a sorted .osm.pbf or .osm file"),
        (remove_roads, "extract.osm.pbf has no roads"),
        (swap_coordinates, "boundary.geojson: The boundary's coordinates are swapped"),
        (cross_boundary, "crosses itself"),
        (use_other_metro_boundary, "no roads inside the boundary"),
        (lambda request: replace(request, timezone="Denver"), "'Denver' is not an IANA timezone"),
        (lambda request: replace(request, extract_path=request.extract_path.with_name("x.pbf")), "no file at .*x.pbf"),
    ],
)
async def test_failed_import_names_cause_and_old_data_keeps_serving(
    context, customer_client, tmp_path, corrupt_request, expected_message
):
    area = await create_mapped_area(context, QUADRANT_CITY)

    with pytest.raises(MapImportError, match=expected_message):
        await run_import(context, corrupt_request(QUADRANT_CITY.write_files(tmp_path)))

    assert await list_labels(customer_client, "1342 Kenyon St NW") == ["1342 Kenyon St NW"]
    assert [path.name for path in context.settings.map_directory.iterdir()] == [str(area.map_import_id)]


async def test_import_that_fails_after_writing_rows_leaves_none(context, tmp_path, monkeypatch):
    def raise_error(_boundary):
        raise OSError("interrupted")

    monkeypatch.setattr(service, "convert_to_geojson", raise_error)

    with pytest.raises(OSError, match="interrupted"):
        await run_import(context, QUADRANT_CITY.write_files(tmp_path))

    async with context.open_session() as session:
        assert await session.scalar(select(func.count()).select_from(IndexedAddress)) == 0


async def test_missing_import_files_give_503(context, customer_client):
    area = await create_mapped_area(context, QUADRANT_CITY)
    (context.settings.map_directory / str(area.map_import_id)).unlink()

    response = await customer_client.get("/places/suggest", params={"q": "1342 Kenyon"})

    assert response.status_code == 503
