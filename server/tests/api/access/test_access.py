"""Walks every operation in the OpenAPI file as each kind of outsider."""

import json

import pytest

from benchmarks.harness.operations import load_operations
from tests.api.access import rules
from tests.api.access.records import PRIVATE_TEXTS, create_records, fetch_customer_view
from tests.factories.areas import PICKUP, move_north
from tests.factories.jobs import finish_step, send_ping
from tests.factories.messages import create_thread, send_message
from tests.factories.sockets import open_socket, receive_event
from tests.factories.users import create_agent, create_customer, create_driver

OPERATIONS = load_operations()
OPS = {name for name, operation in OPERATIONS.items() if operation.path.startswith("/ops/")}
# They would end the outsider's session in the middle of a walk.
SESSION_ENDING = {"delete_account", "sign_out"}
OUTSIDER_KINDS = ["customer", "driver", "replaced driver"]


@pytest.fixture
async def records(client, context, clock):
    return await create_records(client, context, clock)


@pytest.fixture
async def outsider(context, records, kind):
    if kind == "replaced driver":
        return records.replaced_driver
    return await (create_customer(context) if kind == "customer" else create_driver(context))


async def call_operations(client, records, names, *, headers):
    requests = {name: records.build_request(OPERATIONS[name]) for name in sorted(names)}
    return {name: await client.request(**request, headers=headers) for name, request in requests.items()}


def find_unexpected_statuses(responses, expected_statuses):
    return {
        name: response.status_code
        for name, response in responses.items()
        if response.status_code not in expected_statuses
    }


def test_every_operation_has_exactly_one_rule():
    groups = [rules.PUBLIC, rules.SECRET_HOLDER, rules.SIGNED_IN, rules.DRIVER, rules.OWNER, rules.CALLER_SCOPED, OPS]

    assert sorted(name for group in groups for name in group) == sorted(OPERATIONS)


async def test_anonymous_user_is_refused(client, records):
    names = OPERATIONS.keys() - rules.PUBLIC - rules.SECRET_HOLDER

    assert find_unexpected_statuses(await call_operations(client, records, names, headers={}), {401}) == {}


async def test_guessed_secret_is_refused(client, records):
    headers = records.haul.customer.headers | {"Tracking-Token": "guess"}

    responses = await call_operations(client, records, rules.SECRET_HOLDER, headers=headers)

    assert find_unexpected_statuses(responses, {404}) == {}


async def test_customer_is_refused_driver_operations(client, records):
    responses = await call_operations(client, records, rules.DRIVER, headers=records.haul.customer.headers)

    assert find_unexpected_statuses(responses, {403}) == {}


@pytest.mark.parametrize("kind", OUTSIDER_KINDS)
async def test_outsider_is_refused_ops_operations(client, records, outsider):
    assert find_unexpected_statuses(await call_operations(client, records, OPS, headers=outsider.headers), {403}) == {}


@pytest.mark.parametrize("kind", OUTSIDER_KINDS)
async def test_outsider_is_refused_records_of_others(client, records, outsider, kind):
    names = rules.OWNER - (rules.OPEN_TO_FORMER_DRIVER if kind == "replaced driver" else set())

    responses = await call_operations(client, records, names, headers=outsider.headers)

    assert find_unexpected_statuses(responses, {403, 404}) == {}


@pytest.mark.parametrize("kind", OUTSIDER_KINDS)
async def test_outsider_reads_and_changes_nothing(client, records, outsider):
    customer_view = await fetch_customer_view(client, records)
    names = OPERATIONS.keys() - rules.PUBLIC - SESSION_ENDING

    responses = await call_operations(client, records, names, headers=outsider.headers)

    assert [
        (name, text) for name, response in responses.items() for text in PRIVATE_TEXTS if text in response.text
    ] == []
    assert await fetch_customer_view(client, records) == customer_view


async def test_owner_can_read_records_that_walk_names(client, records):
    names = {name for name in rules.OWNER if OPERATIONS[name].method == "get"} - {"get_payout"}

    responses = await call_operations(client, records, names, headers=records.haul.customer.headers)

    assert find_unexpected_statuses(responses, {200}) == {}


@pytest.mark.parametrize("kind", OUTSIDER_KINDS)
async def test_outsider_socket_receives_nothing_of_job(client, context, records, outsider, socket_url):
    haul = records.haul
    thread_id = await create_thread(client, outsider)
    async with open_socket(socket_url, outsider) as websocket:
        await send_ping(client, haul.driver, move_north(PICKUP, 100))
        await send_message(client, haul.customer, f"/jobs/{haul.job_id}", "Private")
        await finish_step(client, haul, "start")
        # Events arrive in order, so this one proves that none came before it.
        await send_message(client, await create_agent(context), f"/ops/threads/{thread_id}", "Last event")

        events = [await websocket.recv()]
        while "Last event" not in events[-1]:
            events.append(await websocket.recv())

    assert [event for event in events if haul.job_id in event] == []


@pytest.mark.parametrize("kind", OUTSIDER_KINDS)
async def test_outsider_socket_cannot_write_to_job_chat(records, outsider, socket_url):
    job_id = records.haul.job_id
    event = {"type": "message.send", "channel": "job", "channelId": job_id, "id": job_id, "body": "Hello"}
    async with open_socket(socket_url, outsider) as websocket:
        await websocket.send(json.dumps(event))

        assert (await receive_event(websocket, "error"))["code"] == "not_found"
