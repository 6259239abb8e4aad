import json
from datetime import timedelta

import pytest
from sqlalchemy import delete

from longbed.domains.auth.models import AuthSession
from tests.factories.areas import PICKUP, move_north
from tests.factories.jobs import book_job, build_ping, create_assigned_job
from tests.factories.sockets import connect_socket, open_socket, receive_event, wait_for_close_code
from tests.factories.users import create_customer, create_driver


async def test_driver_receives_offer(client, context, socket_url):
    driver = await create_driver(context)
    async with open_socket(socket_url, driver) as websocket:
        haul = await book_job(client, context)

        assert (await receive_event(websocket, "offer.new"))["offer"]["jobId"] == haul.job_id


async def test_driver_ping_reaches_customer(client, context, socket_url):
    haul = await create_assigned_job(client, context)
    position = move_north(PICKUP, 500)
    async with (
        open_socket(socket_url, haul.customer) as customer_socket,
        open_socket(socket_url, haul.driver) as driver_socket,
    ):
        await driver_socket.send(json.dumps({"type": "location.ping", **build_ping(position, job_id=haul.job_id)}))

        assert (await receive_event(customer_socket, "driver.position"))["position"]["lat"] == position.lat


async def test_customer_receives_no_event_of_other_job(client, context, socket_url):
    customer = await create_customer(context)
    async with open_socket(socket_url, customer) as websocket:
        await book_job(client, context)
        own_haul = await book_job(client, context, customer=customer)

        assert (await receive_event(websocket, "job.status"))["jobId"] == own_haul.job_id


async def test_invalid_token_closes_socket_as_unauthenticated(socket_url):
    async with connect_socket(socket_url, "invalid") as websocket:
        assert await wait_for_close_code(websocket) == 4401


async def test_sign_out_closes_socket(client, context, socket_url):
    customer = await create_customer(context)
    async with open_socket(socket_url, customer) as websocket:
        await client.post("/auth/sign-out", json={}, headers=customer.headers)

        assert await wait_for_close_code(websocket) == 4401


async def test_malformed_message_gets_error_event(context, socket_url):
    async with open_socket(socket_url, await create_customer(context)) as websocket:
        await websocket.send("{")

        assert (await receive_event(websocket, "error"))["code"] == "invalid_request"


@pytest.mark.parametrize("setting_overrides", [{"socket_session_check_interval_s": 0.05}])
async def test_socket_closes_when_its_revocation_event_is_lost(context, socket_url):
    async with open_socket(socket_url, await create_customer(context)) as websocket:
        async with context.open_session() as session:
            await session.execute(delete(AuthSession))

        assert await wait_for_close_code(websocket) == 4401


@pytest.mark.parametrize("setting_overrides", [{"socket_session_check_interval_s": 0.05}])
async def test_silent_socket_closes_when_its_session_expires(context, clock, socket_url):
    async with open_socket(socket_url, await create_customer(context)) as websocket:
        clock.shift(timedelta(days=90))

        assert await wait_for_close_code(websocket) == 4401
