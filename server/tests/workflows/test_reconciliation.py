"""Whichever way a gateway call is interrupted, reconciliation makes it count exactly once."""

import asyncio
from contextlib import suppress

import pytest
from httpx import HTTPStatusError

from longbed.core import payments
from longbed.core.payments import PaymentOutcomeUnknownError, call_gateway
from longbed.worker.tasks.payments import process_payment, reconcile_payments
from tests.factories.jobs import book_job, create_delivered_job, fetch_job
from tests.factories.money import create_charged_job, fetch_earnings, run_reconciliation, send_ops_action, send_tip
from tests.factories.users import create_agent
from tests.fakes.unreliable_payments import Fault, SimulatedCrashError, inject_faults

INTERRUPTIONS = (SimulatedCrashError, PaymentOutcomeUnknownError, HTTPStatusError)


@pytest.fixture(params=[Fault.LOST_REQUEST, Fault.LOST_RESPONSE, Fault.CRASH])
def fault(request):
    return request.param


async def test_hold_without_a_job_is_voided(client, context, clock, gateways, fault):
    inject_faults(gateways.payment, [fault])
    with pytest.raises(INTERRUPTIONS):
        await book_job(client, context)

    await run_reconciliation(context, clock)

    totals = gateways.payment.compute_totals()
    assert (totals.authorization_count, totals.held_cents) == (1, 0)


async def test_interrupted_capture_charges_once(client, context, clock, publisher, gateways, fault):
    haul = await create_delivered_job(client, context)
    inject_faults(gateways.payment, [fault])
    with pytest.raises(INTERRUPTIONS):
        await publisher.run_tasks(context)

    await run_reconciliation(context, clock)

    assert (await fetch_job(client, haul))["status"] == "paid"
    assert gateways.payment.compute_totals().captured_cents == 5600


@pytest.mark.parametrize("earlier_faults", [[], [Fault.NONE]], ids=["authorization", "capture"])
async def test_interrupted_tip_is_charged_and_credited_once(client, context, clock, gateways, fault, earlier_faults):
    haul = await create_charged_job(client, context)
    inject_faults(gateways.payment, [*earlier_faults, fault])
    with suppress(SimulatedCrashError):
        await send_tip(client, haul, 1000)

    await run_reconciliation(context, clock)

    assert gateways.payment.compute_totals().captured_cents == 6600
    assert (await fetch_earnings(client, haul.driver))["today"]["tipCents"] == 1000


async def test_interrupted_refund_is_made_once(client, context, clock, gateways, fault):
    haul = await create_charged_job(client, context)
    inject_faults(gateways.payment, [fault])
    with suppress(SimulatedCrashError):
        await send_ops_action(client, await create_agent(context), haul, "refunds", amountCents=1500)

    await run_reconciliation(context, clock)

    assert gateways.payment.compute_totals().refunded_cents == 1500
    assert (await fetch_job(client, haul))["refundedCents"] == 1500


async def test_lost_capture_task_is_recovered(client, context, clock, publisher):
    haul = await create_delivered_job(client, context)
    publisher.tasks.clear()

    await run_reconciliation(context, clock)

    assert (await fetch_job(client, haul))["status"] == "paid"


async def test_capture_task_delivered_to_three_workers_sends_one_receipt(client, context, publisher, gateways):
    await create_delivered_job(client, context)
    [task] = [task for task in publisher.tasks if task.name == "process_payment"]

    await asyncio.gather(*(process_payment(context, *task.arguments) for _ in range(3)))
    await publisher.run_tasks(context)

    assert len(gateways.email.sent) == 1


async def test_reconciliation_leaves_a_recent_call_to_its_caller(client, context, publisher):
    await create_delivered_job(client, context)
    publisher.tasks.clear()

    await reconcile_payments(context)

    assert publisher.tasks == []


async def test_gateway_that_never_answers_is_an_unknown_outcome(monkeypatch):
    monkeypatch.setattr(payments, "GATEWAY_TIMEOUT_S", 0)

    with pytest.raises(PaymentOutcomeUnknownError):
        await call_gateway(asyncio.Event().wait())
