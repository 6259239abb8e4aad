"""Two transactions, interleaved at the point where one waits for the other's row lock."""

from longbed.core.clock import get_current_time
from longbed.domains.drivers.models import DriverProfile, DriverStatus
from longbed.domains.matching.candidates import lock_driver_profile
from longbed.domains.tracking.pings import record_pings
from longbed.domains.tracking.schemas import Ping
from longbed.domains.users.models import Role, User
from longbed.domains.users.service import lock_user
from longbed.worker.tasks.accounts import finish_account_erasures
from longbed.workflows.account_deletion import delete_user_account
from tests.factories.areas import PICKUP, move_north
from tests.factories.jobs import create_assigned_job, create_delivered_job, send_step
from tests.factories.locks import start_blocked_task
from tests.factories.money import pay_out_earnings
from tests.factories.photos import upload_job_photo
from tests.factories.sign_in import EMAIL, request_email_code
from tests.factories.users import create_customer, create_driver, delete_account, get_principal


async def run_during_deletion(context, account, request):
    """Let `request` write just after the deletion commits, repeat the erasure, and return the stored user."""
    async with context.open_session() as session:
        await delete_user_account(session, context.settings, user=await session.get_one(User, account.id))
        task = await start_blocked_task(context, request)
    (await task).raise_for_status()
    await finish_account_erasures(context)
    async with context.open_session() as session:
        return await session.get_one(User, account.id)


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


async def test_rename_during_deletion_leaves_no_name(client, context):
    customer = await create_customer(context)
    request = client.patch("/me", json={"displayName": "Samantha Rivera"}, headers=customer.headers)

    user = await run_during_deletion(context, customer, request)

    assert user.display_name == ""


async def test_identifier_linked_during_deletion_is_released(client, context):
    customer = await create_customer(context)
    body = {"identifier": EMAIL, "code": await request_email_code(client, context)}
    request = client.post("/me/identifiers", json=body, headers=customer.headers)

    user = await run_during_deletion(context, customer, request)

    assert user.email is None


async def test_approval_during_deletion_does_not_deadlock(client, context, agent):
    applicant = await create_driver(context, position=None, status=DriverStatus.SUBMITTED)
    async with context.open_session() as session:
        (await session.get_one(User, applicant.id)).roles = [Role.CUSTOMER]
    approval_request = client.post(f"/ops/drivers/{applicant.id}/approve", headers=agent.headers)

    async with context.open_session() as session:
        await lock_user(session, user_id=applicant.id)
        approval_task = await start_blocked_task(context, approval_request)
        await delete_user_account(session, context.settings, user=await session.get_one(User, applicant.id))

    assert (await approval_task).status_code == 404


async def test_repeated_erasure_locks_user_before_profile(client, context):
    driver = await create_driver(context)
    (await delete_account(client, driver)).raise_for_status()

    async with context.open_session() as session:
        await lock_user(session, user_id=driver.id)
        erasure_task = await start_blocked_task(context, finish_account_erasures(context))
        profile = await session.get_one(DriverProfile, driver.id, with_for_update={"nowait": True})
    await erasure_task

    assert profile.legal_name == ""
