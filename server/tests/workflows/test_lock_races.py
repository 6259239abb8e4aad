"""Two transactions, interleaved at the point where one waits for the other's row lock."""

from longbed.core.clock import get_current_time
from longbed.domains.matching.candidates import lock_driver_profile
from longbed.domains.tracking.pings import record_pings
from longbed.domains.tracking.schemas import Ping
from longbed.domains.users.models import User
from longbed.workflows.account_deletion import delete_user_account
from tests.factories.areas import PICKUP, move_north
from tests.factories.jobs import create_assigned_job, create_delivered_job, send_step
from tests.factories.locks import start_blocked_task
from tests.factories.money import pay_out_earnings
from tests.factories.photos import upload_job_photo
from tests.factories.users import create_driver, get_principal


async def test_arrival_at_pickup_during_start_job_is_not_arrival_at_dropoff(client, context):
    driver = await create_driver(context, position=move_north(PICKUP, 900))
    haul = await create_assigned_job(client, context, driver=driver)
    await upload_job_photo(client, driver, job_id=haul.job_id, purpose="pickup")

    async with context.open_session() as session:
        ping = Ping(**dict(PICKUP), recorded_at=get_current_time())
        await record_pings(session, context, principal=await get_principal(context, driver), pings=[ping])
        start_task = await start_blocked_task(context, send_step(client, haul, "start"))

    assert (await start_task).json()["job"]["hasDriverArrived"] is False


async def test_rating_during_driver_deletion_does_not_deadlock(client, context):
    haul = await create_delivered_job(client, context)
    await pay_out_earnings(context, driver=haul.driver)
    rating_request = client.post("/ratings", json={"jobId": haul.job_id, "stars": 5}, headers=haul.customer.headers)

    async with context.open_session() as session:
        await lock_driver_profile(session, driver_id=haul.driver.id)
        rating_task = await start_blocked_task(context, rating_request)
        await delete_user_account(session, context.settings, user=await session.get_one(User, haul.driver.id))

    assert (await rating_task).status_code == 200
