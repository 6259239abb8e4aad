import random
from datetime import timedelta

import pytest
from sqlalchemy import func, select

from longbed.core.clock import get_current_time
from longbed.domains.tracking.models import DriverPresence, LocationPing
from longbed.worker.tasks.tracking import purge_old_pings
from tests.factories.areas import PICKUP, move_north
from tests.factories.jobs import (
    build_ping,
    cancel_job,
    create_assigned_job,
    create_loaded_job,
    fetch_job,
    send_ping,
    send_pings,
)
from tests.factories.users import create_driver


def get_marker_lats(publisher, haul):
    return [event["position"]["lat"] for event in publisher.get_events(haul.customer.id, "driver.position")]


def build_buffered_pings(haul, count):
    """Return pings one second apart from now on, heading north."""
    return [
        build_ping(
            move_north(PICKUP, 10 * index),
            recorded_at=get_current_time() + timedelta(seconds=index),
            job_id=haul.job_id,
        )
        for index in range(1, count + 1)
    ]


async def test_ping_dated_next_year_does_not_hide_next_valid_ping(client, context, publisher):
    haul = await create_assigned_job(client, context)
    valid_position = move_north(PICKUP, 500)

    await send_ping(client, haul.driver, move_north(PICKUP, 9000), recorded_at=get_current_time() + timedelta(days=365))
    await send_ping(client, haul.driver, valid_position)

    assert get_marker_lats(publisher, haul) == [valid_position.lat]


async def test_ping_slightly_ahead_does_not_hide_next_valid_ping(client, context, clock):
    haul = await create_assigned_job(client, context)
    await send_ping(client, haul.driver, PICKUP, recorded_at=get_current_time() + timedelta(seconds=29))
    clock.shift(3)

    await send_ping(client, haul.driver, move_north(PICKUP, 500))

    assert (await fetch_job(client, haul))["driverPosition"]["lat"] == move_north(PICKUP, 500).lat


async def test_200_buffered_pings_never_move_marker_backwards(client, context, clock, publisher):
    haul = await create_assigned_job(client, context)
    pings = build_buffered_pings(haul, 200)
    random.Random(1).shuffle(pings)
    clock.shift(200)

    for start in range(0, 200, 4):
        await send_pings(client, haul.driver, pings[start : start + 4])

    marker_lats = get_marker_lats(publisher, haul)
    assert marker_lats == sorted(marker_lats)
    assert marker_lats[-1] == move_north(PICKUP, 2000).lat


async def test_replayed_pings_join_track_once(client, context, clock):
    haul = await create_assigned_job(client, context)
    pings = build_buffered_pings(haul, 20)
    clock.shift(20)

    await send_pings(client, haul.driver, pings)
    await send_pings(client, haul.driver, pings)

    async with context.open_session() as session:
        assert await session.scalar(select(func.count()).select_from(LocationPing)) == 20


async def test_late_ping_for_earlier_job_shows_nothing_to_next_customer(client, context, clock, publisher):
    first_haul = await create_assigned_job(client, context)
    await cancel_job(client, first_haul, expected_fee_cents=1000)
    second_haul = await create_assigned_job(client, context, driver=first_haul.driver)
    clock.shift(5)

    await send_ping(client, first_haul.driver, move_north(PICKUP, 500), job_id=first_haul.job_id)

    assert get_marker_lats(publisher, second_haul) == []
    assert (await fetch_job(client, second_haul))["driverPosition"]["lat"] == PICKUP.lat


async def test_customer_of_ended_job_receives_no_position(client, context, publisher):
    haul = await create_assigned_job(client, context)
    await cancel_job(client, haul, expected_fee_cents=1000)

    await send_ping(client, haul.driver, move_north(PICKUP, 500), job_id=haul.job_id)

    assert get_marker_lats(publisher, haul) == []


async def test_offline_driver_position_is_not_stored(client, context):
    driver = await create_driver(context)
    await client.post("/driver/offline", headers=driver.headers)

    await send_ping(client, driver, move_north(PICKUP, 500))

    async with context.open_session() as session:
        assert await session.scalar(select(DriverPresence.lat)) == PICKUP.lat


async def test_eta_is_recomputed_every_30_seconds(client, context, clock, publisher):
    haul = await create_loaded_job(client, context)

    for _ in range(6):
        clock.shift(10)
        await send_ping(client, haul.driver, PICKUP)

    events = publisher.get_events(haul.customer.id, "driver.position")
    assert [event["eta"] is not None for event in events] == [False, False, True, False, False, True]


async def test_ping_moves_marker_and_defers_eta_while_another_eta_is_computed(client, context, clock, publisher):
    haul = await create_loaded_job(client, context)
    clock.shift(30)

    async with context.eta_lock:
        await send_ping(client, haul.driver, PICKUP)
    await send_ping(client, haul.driver, PICKUP)

    events = publisher.get_events(haul.customer.id, "driver.position")
    assert [event["eta"] is not None for event in events] == [False, True]


async def test_wavering_arrival_notifies_customer_once(client, context, publisher):
    haul = await create_assigned_job(
        client, context, driver=await create_driver(context, position=move_north(PICKUP, 900))
    )

    for distance_m in (290, 310, 290):
        await send_ping(client, haul.driver, move_north(PICKUP, distance_m))
    await publisher.run_tasks(context)

    assert [payload.title for _, payload in context.gateways.push.sent].count("Your truck is arriving") == 1


@pytest.mark.parametrize(("age_days", "expected_count"), [(90, 1), (91, 0)])
async def test_pings_are_kept_90_days(client, context, clock, age_days, expected_count):
    haul = await create_assigned_job(client, context)
    await send_ping(client, haul.driver, PICKUP)
    clock.shift(timedelta(days=age_days))

    await purge_old_pings(context)

    async with context.open_session() as session:
        assert await session.scalar(select(func.count()).select_from(LocationPing)) == expected_count
