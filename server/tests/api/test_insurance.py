from datetime import UTC, date, datetime, timedelta

import pytest

from longbed.worker.tasks.drivers import enforce_insurance_expiry
from tests.factories.applications import fetch_profile, review_driver, send_renewal, upload_photo_id
from tests.factories.areas import PICKUP
from tests.factories.jobs import create_loaded_job, finish_step
from tests.factories.users import create_driver

# Local midnight at the start of 14 January, the expiry date of the `driver` fixture.
EXPIRY_TIME = datetime(2027, 1, 14, 5, tzinfo=UTC)


@pytest.fixture
async def driver(context):
    return await create_driver(context, insurance_expires_on=date(2027, 1, 14))


async def fetch_status_and_online_state(client, driver):
    state = (await client.get("/driver/state", headers=driver.headers)).json()
    return (await fetch_profile(client, driver))["status"], state["isOnline"]


async def expire_insurance(context, clock):
    clock.move_to(EXPIRY_TIME)
    await enforce_insurance_expiry(context)


async def test_a_driver_stays_approved_until_local_midnight(client, context, clock, driver):
    clock.move_to(EXPIRY_TIME - timedelta(seconds=1))

    await enforce_insurance_expiry(context)

    assert await fetch_status_and_online_state(client, driver) == ("approved", True)


async def test_expiry_suspends_the_driver_and_forces_them_offline(client, context, clock, driver):
    await expire_insurance(context, clock)

    assert await fetch_status_and_online_state(client, driver) == ("suspended", False)


async def test_go_online_is_refused_at_expiry_before_the_task_runs(client, clock, driver):
    await client.post("/driver/offline", headers=driver.headers)
    clock.move_to(EXPIRY_TIME)

    response = await client.post("/driver/online", json=dict(PICKUP), headers=driver.headers)

    assert response.json()["code"] == "driver_not_approved"


async def test_insurance_that_expires_mid_job_suspends_the_driver_when_the_job_ends(client, context, clock, driver):
    haul = await create_loaded_job(client, context, driver=driver)
    await expire_insurance(context, clock)
    assert await fetch_status_and_online_state(client, driver) == ("approved", True)

    await finish_step(client, haul, "complete")

    assert await fetch_status_and_online_state(client, driver) == ("suspended", False)


async def test_reminders_go_out_once_at_14_and_at_3_days(context, clock, publisher):
    await create_driver(context, insurance_expires_on=date(2027, 1, 29))
    reminder_lead_days = []

    for remaining_days in range(16, 0, -1):
        publisher.tasks.clear()
        await enforce_insurance_expiry(context)
        await enforce_insurance_expiry(context)
        reminder_lead_days += [remaining_days for task in publisher.tasks if task.name == "send_push"]
        clock.shift(24 * 3600)

    assert reminder_lead_days == [14, 3]


async def test_an_unreviewed_renewal_does_not_prevent_the_suspension(client, context, clock, driver):
    await send_renewal(client, driver, expires_on="2027-07-14")

    await expire_insurance(context, clock)

    assert await fetch_status_and_online_state(client, driver) == ("suspended", False)


async def test_an_approved_renewal_lifts_the_insurance_suspension(client, context, clock, driver, agent):
    await expire_insurance(context, clock)
    await send_renewal(client, driver, expires_on="2027-07-14")

    profile = (await review_driver(client, agent, driver, "renewal/approve")).json()

    assert (profile["status"], profile["insuranceExpiresOn"], profile["renewal"]) == ("approved", "2027-07-14", None)


async def test_an_approved_renewal_leaves_an_ops_suspension(client, driver, agent):
    await review_driver(client, agent, driver, "suspend", reason="Complaint")
    await send_renewal(client, driver, expires_on="2027-07-14")

    assert (await review_driver(client, agent, driver, "renewal/approve")).json()["status"] == "suspended"


async def test_a_card_under_review_cannot_be_swapped_before_its_approval(client, driver, agent):
    await send_renewal(client, driver, expires_on="2027-07-14")

    response = await send_renewal(client, driver, expires_on="2031-01-01")

    assert (await review_driver(client, agent, driver, "renewal/approve")).json()["insuranceExpiresOn"] == "2027-07-14"
    assert response.json()["code"] == "renewal_pending"


async def test_repeating_a_renewal_succeeds(client, driver):
    photo_id = await upload_photo_id(client, driver, purpose="insurance")
    await send_renewal(client, driver, expires_on="2027-07-14", photo_id=photo_id)

    response = await send_renewal(client, driver, expires_on="2027-07-14", photo_id=photo_id)

    assert response.json()["renewalExpiresOn"] == "2027-07-14"


async def test_a_refused_renewal_keeps_the_current_card_and_gives_the_reason(client, driver, agent):
    await send_renewal(client, driver, expires_on="2027-07-14")

    await review_driver(client, agent, driver, "renewal/refuse", reason="The photo is blurred.")

    profile = await fetch_profile(client, driver)
    assert (profile["insuranceExpiresOn"], profile["renewalRefusalReason"]) == ("2027-01-14", "The photo is blurred.")


async def test_an_uninsured_driver_cannot_be_reinstated(client, context, clock, driver, agent):
    await expire_insurance(context, clock)

    assert (await review_driver(client, agent, driver, "reinstate")).json()["code"] == "insurance_expired"
