from dataclasses import replace

import pytest

from dev.sample_map import DEFAULT_NAME, ensure_dev_map
from longbed.domains.map_import.service import find_current_import
from longbed.domains.routing.osrm_gateway import OsrmRoutingGateway
from tests.factories.users import create_customer
from tests.maps.quadrant_city import QUADRANT_CITY


@pytest.fixture
def gateways(gateways, settings):
    return replace(gateways, routing=OsrmRoutingGateway(settings.map_directory))


@pytest.fixture(autouse=True)
def clear_metro_variables(monkeypatch):
    for name in ("METRO_EXTRACT", "METRO_BOUNDARY", "METRO_NAME"):
        monkeypatch.delenv(name, raising=False)


@pytest.fixture
def metro_files(monkeypatch, tmp_path):
    request = QUADRANT_CITY.write_files(tmp_path)
    monkeypatch.setenv("METRO_EXTRACT", str(request.extract_path))
    monkeypatch.setenv("METRO_BOUNDARY", str(request.boundary_path))
    return request


async def ensure_map_id(context):
    await ensure_dev_map(context)
    async with context.open_session() as session:
        return (await find_current_import(session, area_name=DEFAULT_NAME)).id


async def test_sample_map_prices_documented_medium_haul_at_56_dollars(context, client):
    await ensure_dev_map(context)
    client.headers.update((await create_customer(context)).headers)
    stops = {}
    for name, text in (("pickup", "924 5th St NE"), ("dropoff", "7420 12th St NW")):
        place = (await client.get("/places/suggest", params={"q": text})).json()["items"][0]
        stops[name] = {key: place[key] for key in ("lat", "lng", "label")}

    quote = (await client.post("/quotes", json=stops | {"sizeTier": "medium"})).json()

    assert quote["priceCents"] == 5600


@pytest.mark.usefixtures("metro_files")
async def test_ensure_dev_map_skips_unchanged_files(context):
    assert await ensure_map_id(context) == await ensure_map_id(context)


async def test_ensure_dev_map_imports_changed_files(context, metro_files):
    first_id = await ensure_map_id(context)

    replace(QUADRANT_CITY, half_width_m=1500).write_files(metro_files.extract_path.parent)

    assert await ensure_map_id(context) != first_id


@pytest.mark.usefixtures("metro_files")
async def test_sample_map_never_replaces_real_map(context, monkeypatch):
    real_id = await ensure_map_id(context)

    monkeypatch.delenv("METRO_EXTRACT")
    monkeypatch.delenv("METRO_BOUNDARY")

    assert await ensure_map_id(context) == real_id
