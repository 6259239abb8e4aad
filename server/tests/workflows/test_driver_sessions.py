"""One driver signed in on two phones: the session that last went Online owns the position."""

from sqlalchemy import func, select, update

from longbed.core.clock import get_current_time
from longbed.domains.auth.models import AuthSession
from longbed.domains.auth.sessions import delete_expired_sessions
from longbed.domains.drivers.models import DriverProfile, DriverStatus
from longbed.domains.tracking.models import LocationPing
from tests.factories.areas import PICKUP, move_north
from tests.factories.jobs import book_job, create_assigned_job, fetch_offer, finish_step, send_ping
from tests.factories.sign_in import sign_in
from tests.factories.users import create_driver, create_second_session


async def fetch_state(client, driver):
    return (await client.get("/driver/state", headers=driver.headers)).raise_for_status().json()


async def take_over(client, context, driver):
    second_session = await create_second_session(context, driver)
    (await client.post("/driver/online", json=dict(PICKUP), headers=second_session.headers)).raise_for_status()
    return second_session


async def expire_sessions(context, driver):
    async with context.open_session() as session:
        await session.execute(
            update(AuthSession).where(AuthSession.user_id == driver.id).values(expires_at=get_current_time())
        )


async def test_second_session_sees_driver_online_without_offer(client, context):
    driver = await create_driver(context)
    await book_job(client, context)

    state = await fetch_state(client, await create_second_session(context, driver))

    assert (state["isOnline"], state["otherSession"], state["offer"]) == (False, "online", None)


async def test_second_session_sees_driver_on_job_without_job(client, context):
    haul = await create_assigned_job(client, context)

    state = await fetch_state(client, await create_second_session(context, haul.driver))

    assert (state["otherSession"], state["job"]) == ("on_job", None)


async def test_second_session_sees_offline_driver(client, context):
    driver = await create_driver(context)
    await client.post("/driver/offline", headers=driver.headers)

    state = await fetch_state(client, await create_second_session(context, driver))

    assert (state["isOnline"], state["otherSession"]) == (False, None)


async def test_second_session_cannot_take_driver_offline(client, context):
    driver = await create_driver(context)
    second_session = await create_second_session(context, driver)

    await client.post("/driver/offline", headers=second_session.headers)

    assert (await fetch_state(client, driver))["isOnline"] is True


async def test_second_session_signs_out_during_job(client, context):
    haul = await create_assigned_job(client, context)
    second_session = await create_second_session(context, haul.driver)

    response = await client.post("/auth/sign-out", json={}, headers=second_session.headers)

    assert (response.status_code, (await fetch_state(client, haul.driver))["isOnline"]) == (204, True)


async def test_ping_of_second_session_does_not_extend_track(client, context):
    haul = await create_assigned_job(client, context)

    await send_ping(client, await create_second_session(context, haul.driver), PICKUP, job_id=haul.job_id)

    async with context.open_session() as session:
        assert await session.scalar(select(func.count()).select_from(LocationPing)) == 0


async def test_customer_sees_only_session_that_took_over(client, context, publisher):
    haul = await create_assigned_job(client, context)
    second_session = await take_over(client, context, haul.driver)
    position = move_north(PICKUP, 500)

    await send_ping(client, second_session, position, job_id=haul.job_id)
    await send_ping(client, haul.driver, move_north(PICKUP, 5000), job_id=haul.job_id)

    events = publisher.get_events(haul.customer.id, "driver.position")
    assert [event["position"]["lat"] for event in events] == [position.lat]


async def test_takeover_moves_pending_offer(client, context):
    driver = await create_driver(context)
    haul = await book_job(client, context)

    second_session = await take_over(client, context, driver)

    assert (await fetch_offer(client, second_session))["jobId"] == haul.job_id


async def test_takeover_is_announced_to_first_session(client, context, publisher):
    driver = await create_driver(context)
    event_count = len(publisher.get_events(driver.id, "user.updated"))

    await take_over(client, context, driver)

    assert len(publisher.get_events(driver.id, "user.updated")) == event_count + 1


async def test_driver_suspended_during_job_takes_it_over(client, context):
    haul = await create_assigned_job(client, context)
    async with context.open_session() as session:
        await session.execute(update(DriverProfile).values(status=DriverStatus.SUSPENDED))

    second_session = await take_over(client, context, haul.driver)

    assert (await fetch_state(client, second_session))["job"]["id"] == haul.job_id


async def test_step_queued_in_first_session_is_applied_after_takeover(client, context):
    haul = await create_assigned_job(client, context)
    second_session = await take_over(client, context, haul.driver)

    await finish_step(client, haul, "start")

    assert (await fetch_state(client, second_session))["job"]["status"] == "loaded"


async def test_sign_in_leaves_job_with_active_session(client, context):
    haul = await create_assigned_job(client, context)

    state = await fetch_state(client, await sign_in(client, context, haul.driver))

    assert state["otherSession"] == "on_job"


async def test_sign_in_continues_job_of_expired_session(client, context):
    haul = await create_assigned_job(client, context)
    await expire_sessions(context, haul.driver)

    state = await fetch_state(client, await sign_in(client, context, haul.driver))

    assert (state["isOnline"], state["otherSession"], state["job"]["id"]) == (True, None, haul.job_id)


async def test_sign_in_starts_offline_after_deleted_session_without_job(client, context):
    driver = await create_driver(context)
    await expire_sessions(context, driver)
    async with context.open_session() as session:
        await delete_expired_sessions(session)

    state = await fetch_state(client, await sign_in(client, context, driver))

    assert (state["isOnline"], state["otherSession"]) == (False, None)
