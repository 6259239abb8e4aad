import asyncio
import json
from uuid import uuid4

import pytest

from tests.factories.applications import upload_photo_id
from tests.factories.jobs import book_job, create_assigned_job, fetch_offer, finish_step, respond_to_offer
from tests.factories.messages import fetch_bodies, fetch_unread_counts, send_message
from tests.factories.sockets import open_socket, receive_event, serve_app
from tests.factories.users import create_agent, create_customer, create_driver


@pytest.fixture
async def haul(client, context):
    return await create_assigned_job(client, context)


@pytest.fixture
def path(haul):
    return f"/jobs/{haul.job_id}"


async def replace_driver(client, context, haul):
    replacement = await create_driver(context)
    body = {"reason": "Flat tire"}
    (await client.post(f"/jobs/{haul.job_id}/withdraw", json=body, headers=haul.driver.headers)).raise_for_status()
    (await respond_to_offer(client, replacement, await fetch_offer(client, replacement))).raise_for_status()
    return replacement


async def test_messages_keep_their_order_within_one_clock_tick(client, haul, path):
    for index in range(6):
        await send_message(client, haul.driver if index % 2 else haul.customer, path, str(index))

    assert await fetch_bodies(client, haul.driver, path) == ["0", "1", "2", "3", "4", "5"]


async def test_concurrent_repeats_store_and_deliver_one_message(client, publisher, haul, path):
    message_id = str(uuid4())

    responses = await asyncio.gather(*(send_message(client, haul.customer, path, id=message_id) for _ in range(4)))

    assert [response.status_code for response in responses] == [200] * 4
    assert await fetch_bodies(client, haul.driver, path) == ["Hello"]
    assert len(publisher.get_events(haul.driver.id, "message.new")) == 1


async def test_another_users_message_id_is_refused(client, haul, path):
    message_id = (await send_message(client, haul.customer, path)).json()["id"]

    response = await send_message(client, haul.driver, path, id=message_id)

    assert response.json()["code"] == "message_id_in_use"


async def test_socket_send_is_acknowledged_and_delivered(app, haul):
    event = {"type": "message.send", "channel": "job", "channelId": haul.job_id, "id": str(uuid4()), "body": "Outside"}
    async with serve_app(app) as url, open_socket(url, haul.driver) as sender, open_socket(url, haul.customer) as peer:
        await sender.send(json.dumps(event))

        assert (await receive_event(sender, "message.ack"))["id"] == event["id"]
        assert (await receive_event(peer, "message.new"))["message"]["body"] == "Outside"


async def test_a_message_is_pushed_to_its_recipient(client, publisher, haul, path):
    publisher.tasks.clear()

    await send_message(client, haul.driver, path, "On my way")

    [(user_id, payload)] = [task.arguments for task in publisher.tasks]
    assert user_id == str(haul.customer.id)
    assert json.loads(payload) == {"title": "Dana", "body": "On my way", "path": f"jobs/{haul.job_id}/chat"}


async def test_mark_read_leaves_later_messages_unread(client, haul, path):
    message_ids = [(await send_message(client, haul.customer, path)).json()["id"] for _ in range(3)]

    response = await client.post("/messages/read", json={"lastMessageId": message_ids[1]}, headers=haul.driver.headers)

    assert response.json() == {"jobs": {haul.job_id: 1}, "supportThreads": {}}


async def test_a_photo_needs_no_text(client, haul, path):
    photo_id = await upload_photo_id(client, haul.customer, purpose="message")

    message = (await send_message(client, haul.customer, path, "", photoIds=[photo_id])).json()

    assert (await client.get(message["photos"][0]["url"])).headers["content-type"] == "image/jpeg"


@pytest.mark.parametrize("body", ["  \n ", "x" * 2001], ids=["blank", "too_long"])
async def test_an_invalid_body_is_refused(client, haul, path, body):
    assert (await send_message(client, haul.customer, path, body)).status_code == 422


async def test_a_replacement_driver_sees_no_earlier_chat(client, context, haul, path):
    await send_message(client, haul.customer, path, "The gate code is 1234")

    replacement = await replace_driver(client, context, haul)

    assert await fetch_bodies(client, replacement, path) == []


async def test_a_message_for_the_earlier_driver_never_reaches_the_replacement(client, context, haul, path):
    recipient_id = (await client.get(f"{path}/chat", headers=haul.customer.headers)).json()["counterpartId"]
    replacement = await replace_driver(client, context, haul)

    response = await send_message(client, haul.customer, path, "The gate code is 1234", recipientId=recipient_id)

    assert await fetch_bodies(client, replacement, path) == []
    assert response.json()["code"] == "chat_recipient_changed"


async def test_a_repeat_succeeds_after_its_recipient_is_replaced(client, context, haul, path):
    fields = {"id": str(uuid4()), "recipientId": str(haul.driver.id)}
    first_response = await send_message(client, haul.customer, path, **fields)
    await replace_driver(client, context, haul)

    response = await send_message(client, haul.customer, path, **fields)

    assert (response.status_code, response.json()) == (200, first_response.json())


async def test_a_replaced_driver_loses_the_chat(client, context, haul, path):
    await replace_driver(client, context, haul)

    assert (await client.get(f"{path}/messages", headers=haul.driver.headers)).status_code == 404
    assert (await send_message(client, haul.driver, path)).status_code == 404


async def test_a_replaced_drivers_messages_stop_counting_as_unread(client, context, haul, path):
    await send_message(client, haul.driver, path)

    await replace_driver(client, context, haul)

    assert (await fetch_unread_counts(client, haul.customer))["jobs"] == {}


async def test_ops_sees_each_drivers_chat(client, context, clock, haul, path):
    await send_message(client, haul.driver, path, "First driver")
    clock.shift(1)
    await send_message(client, await replace_driver(client, context, haul), path, "Second driver")

    chats = (await client.get(f"/ops{path}/chats", headers=(await create_agent(context)).headers)).json()

    bodies = [[message["body"] for message in chat["messages"]] for chat in chats]
    assert bodies == [
        ["First driver"],
        ["Second driver"],
    ]


async def test_a_stranger_cannot_read_or_write(client, context, path):
    stranger = await create_customer(context)

    assert (await client.get(f"{path}/messages", headers=stranger.headers)).status_code == 404
    assert (await send_message(client, stranger, path)).status_code == 404


async def test_a_job_without_a_driver_has_no_chat(client, context):
    haul = await book_job(client, context)

    assert (await send_message(client, haul.customer, f"/jobs/{haul.job_id}")).json()["code"] == "chat_closed"


@pytest.mark.parametrize(("elapsed_s", "expected_status"), [(24 * 3600 - 1, 200), (24 * 3600, 409)])
async def test_the_chat_closes_24_hours_after_delivery(client, clock, haul, path, elapsed_s, expected_status):
    await finish_step(client, haul, "start")
    await finish_step(client, haul, "complete")
    clock.shift(elapsed_s)

    assert (await send_message(client, haul.driver, path)).status_code == expected_status
