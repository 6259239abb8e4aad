from uuid import uuid4

import pytest

from tests.factories.jobs import create_assigned_job, create_delivered_job
from tests.factories.messages import create_thread, fetch_bodies, fetch_unread_counts, send_message, send_new_thread
from tests.factories.users import create_agent, create_customer

DAY_S = 24 * 3600


async def fetch_inbox_ids(client, agent, **filters):
    response = await client.get("/ops/threads", params=filters, headers=agent.headers)
    return [thread["id"] for thread in response.raise_for_status().json()["items"]]


async def test_a_repeated_request_opens_one_thread_with_one_message(client, customer):
    thread_id = str(uuid4())

    await create_thread(client, customer, id=thread_id)
    await create_thread(client, customer, id=thread_id)

    assert len((await client.get("/support/threads", headers=customer.headers)).json()["items"]) == 1
    assert await fetch_bodies(client, customer, f"/support/threads/{thread_id}") == ["I need help"]


async def test_a_reply_reaches_the_user_live_and_counts_as_unread(client, publisher, customer, agent):
    thread_id = await create_thread(client, customer)

    await send_message(client, agent, f"/ops/threads/{thread_id}", "Happy to help")

    assert publisher.get_events(customer.id, "message.new")[-1]["message"]["body"] == "Happy to help"
    assert await fetch_unread_counts(client, customer) == {"jobs": {}, "supportThreads": {thread_id: 1}}


async def test_the_first_reply_assigns_the_thread(client, customer, agent):
    thread_id = await create_thread(client, customer)

    await send_message(client, agent, f"/ops/threads/{thread_id}")

    assert await fetch_inbox_ids(client, agent, status="answered", assignee="me") == [thread_id]
    assert await fetch_inbox_ids(client, agent, assignee="unassigned") == []


async def test_a_users_reply_reopens_a_closed_thread(client, customer, agent):
    thread_id = await create_thread(client, customer)
    assert (await client.post(f"/ops/threads/{thread_id}/close", headers=agent.headers)).json()["status"] == "closed"

    await send_message(client, customer, f"/support/threads/{thread_id}")

    assert await fetch_inbox_ids(client, agent, status="waiting") == [thread_id]


async def test_the_inbox_lists_the_longest_waiting_first_despite_follow_ups(client, clock, customer, agent):
    first_id = await create_thread(client, customer)
    clock.shift(60)
    second_id = await create_thread(client, customer)
    clock.shift(60)

    await send_message(client, customer, f"/support/threads/{first_id}", "Anyone there?")

    assert await fetch_inbox_ids(client, agent, status="waiting") == [first_id, second_id]


async def test_a_thread_is_assigned_to_another_agent(client, context, customer, agent):
    colleague = await create_agent(context)
    thread_id = await create_thread(client, customer)

    await client.post(f"/ops/threads/{thread_id}/assign", json={"assigneeId": str(colleague.id)}, headers=agent.headers)

    assert await fetch_inbox_ids(client, colleague, assignee="me") == [thread_id]


@pytest.mark.usefixtures("customer")
async def test_the_assignees_are_the_agents_who_are_no_party_to_the_thread(client, context, agent):
    thread_id = await create_thread(client, await create_agent(context))

    response = await client.get(f"/ops/threads/{thread_id}/assignees", headers=agent.headers)

    assert [assignee["id"] for assignee in response.json()] == [str(agent.id)]


async def test_only_an_agent_can_be_assigned(client, customer, agent):
    thread_id = await create_thread(client, customer)

    body = {"assigneeId": str(customer.id)}
    response = await client.post(f"/ops/threads/{thread_id}/assign", json=body, headers=agent.headers)

    assert response.status_code == 422


async def test_an_agent_cannot_answer_their_own_thread(client, agent):
    thread_id = await create_thread(client, agent)

    assert (await send_message(client, agent, f"/ops/threads/{thread_id}")).json()["code"] == "own_record"


async def test_another_user_cannot_reach_a_thread(client, context, customer):
    thread_id = await create_thread(client, customer)
    stranger = await create_customer(context)

    assert (await client.get(f"/support/threads/{thread_id}/messages", headers=stranger.headers)).status_code == 404
    assert (await send_message(client, stranger, f"/support/threads/{thread_id}")).status_code == 404
    assert (await send_new_thread(client, stranger, id=thread_id)).status_code == 404


async def test_a_thread_cannot_link_another_users_job(client, context, customer):
    haul = await create_assigned_job(client, context)

    assert (await send_new_thread(client, customer, jobId=haul.job_id)).status_code == 404


async def test_a_driver_reports_a_passenger_request(client, context, agent):
    haul = await create_assigned_job(client, context)

    thread_id = await create_thread(client, haul.driver, topic="passenger", jobId=haul.job_id)

    assert await fetch_inbox_ids(client, agent, status="waiting", jobId=haul.job_id) == [thread_id]


async def test_a_damage_report_on_day_14_shows_the_jobs_photos(client, context, clock):
    haul = await create_delivered_job(client, context)
    clock.shift(14 * DAY_S)

    thread = (await send_new_thread(client, haul.customer, topic="damage", jobId=haul.job_id)).json()

    assert {photo["purpose"] for photo in thread["job"]["photos"]} == {"pickup", "delivery"}


async def test_a_damage_report_after_14_days_is_refused(client, context, clock):
    haul = await create_delivered_job(client, context)
    clock.shift(14 * DAY_S + 1)

    response = await send_new_thread(client, haul.customer, topic="damage", jobId=haul.job_id)

    assert response.json()["code"] == "damage_window_closed"


async def test_a_damage_report_needs_a_loaded_job(client, context):
    haul = await create_assigned_job(client, context)

    response = await send_new_thread(client, haul.customer, topic="damage", jobId=haul.job_id)

    assert response.json()["code"] == "damage_not_reportable"


async def test_an_agent_opens_a_thread_with_a_jobs_driver(client, context, agent):
    haul = await create_assigned_job(client, context)
    body = {"id": str(uuid4()), "jobId": haul.job_id, "userId": str(haul.driver.id), "body": "Are you all right?"}

    thread = (await client.post("/ops/threads", json=body, headers=agent.headers)).json()

    assert await fetch_bodies(client, haul.driver, f"/support/threads/{thread['id']}") == ["Are you all right?"]
