from uuid import uuid4

import pytest
from sqlalchemy import select

from longbed.domains.audit.models import AuditEntry
from tests.factories.jobs import create_assigned_job, fetch_job, finish_step
from tests.factories.maps import create_mapped_area
from tests.factories.users import create_agent, create_customer
from tests.maps.quadrant_city import QUADRANT_CITY

WEST_HALF = {"geojson": QUADRANT_CITY.build_rectangle(-2000, -2000, -100, 2000)}


@pytest.fixture
async def area_url(context):
    return f"/ops/service-areas/{(await create_mapped_area(context, QUADRANT_CITY)).id}"


@pytest.fixture
async def agent(context, client):
    agent = await create_agent(context)
    client.headers.update(agent.headers)
    return agent


async def is_in_area(client, text):
    return (await client.get("/places/suggest", params={"q": text})).json()["items"][0]["inServiceArea"]


async def list_audit_entries(context):
    async with context.open_session() as session:
        return list(await session.scalars(select(AuditEntry)))


async def test_list_shows_import_statistics(client, agent, area_url):
    (area,) = (await client.get("/ops/service-areas")).json()["items"]

    assert (area["isActive"], area["areaKm2"], area["mapImport"]["statistics"]["addressCount"]) == (True, 16, 26)


async def test_validate_boundary_describes_it_and_saves_nothing(client, agent, area_url):
    validation = (await client.post(f"{area_url}/boundary/validate", json=WEST_HALF)).json()

    assert (validation["areaKm2"], validation["streetCount"]) == (7.6, 7)
    assert await is_in_area(client, "1005 E St NE")


async def test_shrinking_boundary_excludes_address_at_once(client, agent, area_url):
    assert await is_in_area(client, "1005 E St NE")

    await client.put(f"{area_url}/boundary", json=WEST_HALF)

    assert (await is_in_area(client, "1005 E St NE"), await is_in_area(client, "1342 Kenyon St NW")) == (False, True)


async def test_growing_boundary_includes_address_typed_with_its_city(client, agent, area_url):
    await client.put(f"{area_url}/boundary", json={"geojson": QUADRANT_CITY.build_rectangle(-2000, -2000, 3000, 2000)})

    assert await is_in_area(client, "900 Border Rd, Eastvale, KS 67735")


async def test_boundary_with_no_roads_is_refused(client, agent, area_url):
    response = await client.put(
        f"{area_url}/boundary", json={"geojson": QUADRANT_CITY.build_rectangle(0, 1500, 99, 1599)}
    )

    assert (response.status_code, response.json()["code"]) == (422, "invalid_boundary")
    assert response.json()["message"] == "The boundary contains none of the roads imported for Fairmont, CO."


async def test_boundary_update_is_audited(context, client, agent, area_url):
    await client.put(f"{area_url}/boundary", json=WEST_HALF)

    (entry,) = await list_audit_entries(context)
    assert (entry.actor_id, entry.action) == (agent.id, "update_boundary")
    assert entry.details == {"name": "Fairmont, CO", "previousAreaKm2": "16.0", "areaKm2": "7.6"}


async def test_deactivated_area_is_hidden_and_serves_no_address(client, agent, area_url):
    await client.post(f"{area_url}/deactivate")

    assert (await client.get("/service-areas")).json()["items"] == []
    assert not await is_in_area(client, "1342 Kenyon St NW")


async def test_reactivated_area_serves_again(client, agent, area_url):
    await client.post(f"{area_url}/deactivate")

    await client.post(f"{area_url}/activate")

    assert await is_in_area(client, "1342 Kenyon St NW")


async def test_repeated_deactivation_is_audited_once(context, client, agent, area_url):
    for _ in range(2):
        await client.post(f"{area_url}/deactivate")

    assert [entry.action for entry in await list_audit_entries(context)] == ["deactivate_area"]


async def test_booked_job_completes_after_its_area_is_deactivated(context, client, agent):
    haul = await create_assigned_job(client, context)
    (area,) = (await client.get("/ops/service-areas")).json()["items"]

    (await client.post(f"/ops/service-areas/{area['id']}/deactivate")).raise_for_status()
    await finish_step(client, haul, "start")
    await finish_step(client, haul, "complete")

    assert (await fetch_job(client, haul))["status"] == "delivered"


async def test_unknown_area_is_404(client, agent):
    response = await client.post(f"/ops/service-areas/{uuid4()}/activate")

    assert response.status_code == 404


async def test_customer_cannot_change_boundary(context, client, area_url):
    response = await client.put(
        f"{area_url}/boundary", json=WEST_HALF, headers=(await create_customer(context)).headers
    )

    assert response.status_code == 403
