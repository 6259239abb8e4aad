import asyncio
from contextlib import suppress
from datetime import timedelta

import pytest

from longbed.core.email import EmailUnavailableError
from longbed.domains.notifications.service import enqueue_email
from longbed.worker.tasks.durable_tasks import retry_durable_tasks, run_durable_task
from tests.factories.jobs import create_delivered_job
from tests.factories.money import create_charged_job, send_ops_action, send_tip
from tests.factories.users import create_agent, create_customer, create_second_session


async def store_email(context, user):
    async with context.open_session() as session:
        enqueue_email(session, user_id=user.id, subject="Reminder", text="Upload your card.")


async def run_retries(context, clock, elapsed):
    clock.shift(elapsed)
    await retry_durable_tasks(context)
    with suppress(EmailUnavailableError):
        await context.publisher.run_tasks(context)


async def run_smtp_outage(context, clock, *, day_count):
    context.gateways.email.is_available = False
    for elapsed_days in (0, *[1] * day_count):
        await run_retries(context, clock, timedelta(days=elapsed_days))
    context.gateways.email.is_available = True


def list_subjects(gateways):
    return [email.subject for email in gateways.email.sent]


async def test_email_whose_task_is_lost_is_sent_by_the_next_pass(context, clock, publisher, gateways):
    await store_email(context, await create_customer(context))
    publisher.tasks.clear()

    await run_retries(context, clock, timedelta(seconds=30))

    assert list_subjects(gateways) == ["Reminder"]


@pytest.mark.parametrize(("day_count", "expected_subjects"), [(4, ["Reminder"]), (5, [])])
async def test_email_is_retried_for_five_days(context, clock, gateways, day_count, expected_subjects):
    await store_email(context, await create_customer(context))
    await run_smtp_outage(context, clock, day_count=day_count)

    await run_retries(context, clock, timedelta(hours=1))

    assert list_subjects(gateways) == expected_subjects


async def test_receipt_is_sent_after_an_smtp_outage(client, context, clock, gateways):
    await create_delivered_job(client, context)
    await run_smtp_outage(context, clock, day_count=1)

    await run_retries(context, clock, timedelta(hours=1))

    assert list_subjects(gateways) == ["Your Longbed receipt for Jan 13, 2027: $56.00"]


async def test_sent_email_is_not_sent_again(context, clock, publisher, gateways):
    await store_email(context, await create_customer(context))
    await publisher.run_tasks(context)

    await run_retries(context, clock, timedelta(hours=1))

    assert list_subjects(gateways) == ["Reminder"]


async def test_task_delivered_to_three_workers_sends_one_email(context, publisher, gateways):
    await store_email(context, await create_customer(context))
    [task] = publisher.tasks

    await asyncio.gather(*(run_durable_task(context, *task.arguments) for _ in range(3)))

    assert list_subjects(gateways) == ["Reminder"]


async def test_user_without_an_email_address_gets_no_email(context, publisher, gateways):
    await store_email(context, await create_customer(context, email=None, phone="+12025550142"))

    await publisher.run_tasks(context)

    assert list_subjects(gateways) == []


async def test_signed_out_device_is_unregistered_when_its_task_is_lost(client, context, clock, publisher, gateways):
    customer = await create_customer(context)
    (await client.post("/devices", json={"token": "phone"}, headers=customer.headers)).raise_for_status()
    await client.post("/auth/sign-out", json={"deviceToken": "phone"}, headers=customer.headers)
    publisher.tasks.clear()

    await run_retries(context, clock, timedelta(seconds=30))

    assert gateways.push.user_ids_by_token == {}


async def test_tip_and_refund_receipts_are_sent_when_their_tasks_are_lost(client, context, clock, publisher, gateways):
    haul = await create_charged_job(client, context)
    await send_tip(client, haul, 1000)
    await send_ops_action(client, await create_agent(context), haul, "refunds", amountCents=500)
    publisher.tasks.clear()

    await run_retries(context, clock, timedelta(seconds=30))

    assert len(gateways.email.sent) == 3


async def test_delayed_removal_keeps_device_that_registered_again(client, context, customer, publisher, gateways):
    await client.post("/auth/sign-out", json={"deviceToken": "phone"}, headers=customer.headers)
    account = await create_second_session(context, customer)
    (await client.post("/devices", json={"token": "phone"}, headers=account.headers)).raise_for_status()

    await publisher.run_tasks(context)

    assert gateways.push.user_ids_by_token == {"phone": customer.id}
