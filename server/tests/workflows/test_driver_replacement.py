from datetime import timedelta
from unittest.mock import AsyncMock

import pytest

from longbed.core.clock import get_current_time
from longbed.core.routing import NoRouteError
from longbed.worker.tasks.matching import advance_due_jobs
from tests.factories.areas import PICKUP, move_north
from tests.factories.jobs import (
    book_job,
    cancel_job,
    create_assigned_job,
    create_loaded_job,
    fetch_job,
    fetch_offer,
    respond_to_offer,
    send_ping,
)
from tests.factories.users import create_driver

# 6 minutes from the pickup on the fake router.
DISTANT_POSITION = move_north(PICKUP, 2000)


async def create_distant_haul(client, context):
    return await create_assigned_job(client, context, driver=await create_driver(context, position=DISTANT_POSITION))


async def replace_driver(client, haul):
    return await client.post(f"/jobs/{haul.job_id}/replace-driver", headers=haul.customer.headers)


async def withdraw_driver(client, haul):
    return await client.post(f"/jobs/{haul.job_id}/withdraw", json={"reason": "Flat tire"}, headers=haul.driver.headers)


async def test_withdrawal_offers_job_to_next_driver(client, context):
    haul = await create_assigned_job(client, context)
    next_driver = await create_driver(context, position=DISTANT_POSITION)

    await withdraw_driver(client, haul)

    assert (await fetch_offer(client, next_driver))["jobId"] == haul.job_id


async def test_withdrawn_driver_is_not_offered_job_again(client, context, clock):
    haul = await create_assigned_job(client, context)
    await withdraw_driver(client, haul)

    clock.shift(300)
    await send_ping(client, haul.driver, PICKUP)
    await advance_due_jobs(context)

    assert await fetch_offer(client, haul.driver) is None


async def test_withdrawn_driver_cannot_read_job(client, context):
    haul = await create_assigned_job(client, context)

    await withdraw_driver(client, haul)

    assert (await client.get(f"/jobs/{haul.job_id}", headers=haul.driver.headers)).status_code == 404


async def test_driver_cannot_withdraw_after_loading(client, context):
    haul = await create_loaded_job(client, context)

    assert (await withdraw_driver(client, haul)).status_code == 409


@pytest.mark.parametrize(("silence_s", "expected_status"), [(299, 409), (300, 200)])
async def test_distant_driver_is_replaceable_after_five_silent_minutes(
    client, context, clock, silence_s, expected_status
):
    haul = await create_distant_haul(client, context)
    clock.shift(silence_s)

    assert (await replace_driver(client, haul)).status_code == expected_status


@pytest.mark.parametrize(("elapsed_min", "expected_status"), [(20, 409), (21, 200)])
async def test_driver_is_replaceable_15_minutes_past_first_eta(client, context, clock, elapsed_min, expected_status):
    haul = await create_distant_haul(client, context)
    clock.shift(elapsed_min * 60)
    await send_ping(client, haul.driver, DISTANT_POSITION)

    assert (await replace_driver(client, haul)).status_code == expected_status


async def test_driver_last_seen_at_pickup_is_not_replaceable(client, context, clock):
    haul = await create_assigned_job(client, context)
    clock.shift(3600)

    assert (await replace_driver(client, haul)).json()["code"] == "driver_not_replaceable"


async def test_cancel_after_replacing_no_show_is_free(client, context, clock):
    haul = await create_distant_haul(client, context)
    clock.shift(300)
    await replace_driver(client, haul)

    await cancel_job(client, haul, expected_fee_cents=0)

    assert (await fetch_job(client, haul))["chargeCents"] == 0


async def test_replaced_driver_receives_status_event(client, context, clock, publisher):
    haul = await create_distant_haul(client, context)
    clock.shift(300)

    await replace_driver(client, haul)

    assert publisher.get_events(haul.driver.id, "job.status")[-1]["status"] == "searching"


@pytest.mark.parametrize(("minutes_past_slot", "expected_status"), [(14, 409), (15, 200)])
async def test_scheduled_driver_is_late_only_15_minutes_past_the_slot(
    client, context, clock, minutes_past_slot, expected_status
):
    haul = await book_job(client, context, scheduled_for=get_current_time() + timedelta(hours=3))
    clock.shift(timedelta(hours=2))
    driver = await create_driver(context, position=DISTANT_POSITION)
    await advance_due_jobs(context)
    await respond_to_offer(client, driver, await fetch_offer(client, driver))

    clock.shift(timedelta(hours=1, minutes=minutes_past_slot))
    await send_ping(client, driver, DISTANT_POSITION)

    assert (await replace_driver(client, haul)).status_code == expected_status


@pytest.mark.parametrize(("elapsed_min", "expected_status"), [(20, 409), (26, 200)])
async def test_driver_without_route_is_late_by_straight_line_estimate(
    client, context, clock, gateways, monkeypatch, elapsed_min, expected_status
):
    driver = await create_driver(context, position=DISTANT_POSITION)
    haul = await book_job(client, context)
    monkeypatch.setattr(
        gateways.routing, "compute_route", AsyncMock(side_effect=NoRouteError("origin is off the road"))
    )
    await respond_to_offer(client, driver, await fetch_offer(client, driver), "accept")

    clock.shift(elapsed_min * 60)
    await send_ping(client, driver, DISTANT_POSITION)

    assert (await replace_driver(client, haul)).status_code == expected_status
