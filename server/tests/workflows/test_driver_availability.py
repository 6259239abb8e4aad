from longbed.domains.drivers.models import DriverStatus
from tests.factories.areas import PICKUP
from tests.factories.jobs import book_job, create_assigned_job, send_ping
from tests.factories.users import create_driver


async def test_approved_driver_goes_online(client, context):
    driver = await create_driver(context, position=None)

    response = await client.post("/driver/online", json=dict(PICKUP), headers=driver.headers)

    assert response.json()["isOnline"] is True


async def test_suspended_driver_cannot_go_online(client, context):
    driver = await create_driver(context, position=None, status=DriverStatus.SUSPENDED)

    response = await client.post("/driver/online", json=dict(PICKUP), headers=driver.headers)

    assert (response.status_code, response.json()["code"]) == (403, "driver_not_approved")


async def test_driver_cannot_go_offline_during_job(client, context):
    haul = await create_assigned_job(client, context)

    assert (await client.post("/driver/offline", headers=haul.driver.headers)).json()["code"] == "job_in_progress"


async def test_driver_cannot_sign_out_during_job(client, context):
    haul = await create_assigned_job(client, context)

    response = await client.post("/auth/sign-out", json={}, headers=haul.driver.headers)

    assert response.json()["code"] == "job_in_progress"


async def test_sign_out_takes_driver_out_of_matching(client, context, publisher):
    driver = await create_driver(context)
    await client.post("/auth/sign-out", json={}, headers=driver.headers)

    await book_job(client, context)

    assert publisher.get_events(driver.id, "offer.new") == []


async def test_sign_out_unregisters_device(client, context, publisher):
    driver = await create_driver(context)
    for token in ("phone", "tablet"):
        await client.post("/devices", json={"token": token}, headers=driver.headers)

    await client.post("/auth/sign-out", json={"deviceToken": "phone"}, headers=driver.headers)
    await publisher.run_tasks(context)

    assert context.gateways.push.user_ids_by_token == {"tablet": driver.id}


async def test_background_ping_returns_pending_offer(client, context):
    driver = await create_driver(context)
    haul = await book_job(client, context)

    assert (await send_ping(client, driver, PICKUP))["offer"]["jobId"] == haul.job_id
