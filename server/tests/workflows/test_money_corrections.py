from uuid import uuid4

import pytest
from sqlalchemy import select

from longbed.domains.audit.models import AuditEntry
from tests.factories.jobs import cancel_job, create_assigned_job, create_delivered_job, finish_step
from tests.factories.money import create_charged_job, fetch_earnings, fetch_receipt, send_ops_action
from tests.factories.users import create_driver


@pytest.fixture
async def haul(client, context):
    return await create_charged_job(client, context)


@pytest.fixture
async def late_haul(client, context, publisher):
    """A job cancelled with the fee, whose driver's queued Start Job arrived afterwards."""
    haul = await create_assigned_job(client, context)
    await cancel_job(client, haul, expected_fee_cents=1000)
    await publisher.run_tasks(context)
    await finish_step(client, haul, "start")
    return haul


async def send_settlement(client, agent, haul, **overrides):
    fields = {"chargeCents": 5600, "driverId": str(haul.driver.id), "driverPayCents": 3910} | overrides
    return await send_ops_action(client, agent, haul, "settlement", **fields)


async def fetch_earned_cents(client, haul):
    return (await fetch_earnings(client, haul.driver))["today"]["totalCents"]


async def test_repeated_adjustment_is_credited_once(client, agent, haul):
    fields = {"id": str(uuid4()), "driverId": str(haul.driver.id), "amountCents": -760}

    for _ in range(2):
        await send_ops_action(client, agent, haul, "adjustments", **fields)

    assert await fetch_earned_cents(client, haul) == 4000


async def test_adjustment_for_an_unrelated_driver_is_refused(client, context, agent, haul):
    driver = await create_driver(context, position=None)

    response = await send_ops_action(client, agent, haul, "adjustments", driverId=str(driver.id), amountCents=500)

    assert response.json()["code"] == "driver_not_on_job"


async def test_captured_job_cannot_be_written_off(client, agent, haul):
    assert (await send_ops_action(client, agent, haul, "write-off")).json()["code"] == "job_state_changed"


async def test_settlement_charges_the_rest_once_and_pays_the_driver(client, context, agent, late_haul, gateways):
    request_id = str(uuid4())

    for _ in range(2):
        (await send_settlement(client, agent, late_haul, id=request_id)).raise_for_status()
    await context.publisher.run_tasks(context)

    assert gateways.payment.compute_totals().captured_cents == 5600
    assert await fetch_earned_cents(client, late_haul) == 4760


async def test_settlement_id_with_another_charge_is_refused(client, agent, late_haul):
    request_id = str(uuid4())
    await send_settlement(client, agent, late_haul, id=request_id)

    response = await send_settlement(client, agent, late_haul, id=request_id, chargeCents=4000)

    assert response.json().get("code") == "request_id_reused"


async def test_adjustment_id_with_another_driver_is_refused(client, context, agent, haul):
    fields = {"id": str(uuid4()), "amountCents": 500}
    other_driver = await create_driver(context, position=None)
    await send_ops_action(client, agent, haul, "adjustments", driverId=str(haul.driver.id), **fields)

    response = await send_ops_action(client, agent, haul, "adjustments", driverId=str(other_driver.id), **fields)

    assert response.json().get("code") == "request_id_reused"


async def test_receipt_does_not_label_a_settled_charge_as_the_cancellation_fee(client, agent, late_haul):
    await send_settlement(client, agent, late_haul)

    [line] = (await fetch_receipt(client, late_haul))["lines"]

    assert (line["label"], line["amountCents"]) == ("Charge set by support", 5600)


@pytest.mark.parametrize("charge_cents", [999, 5601])
async def test_settlement_stays_between_the_capture_and_the_fare(client, agent, late_haul, charge_cents):
    assert (await send_settlement(client, agent, late_haul, chargeCents=charge_cents)).json()[
        "code"
    ] == "charge_out_of_range"


async def test_settlement_needs_a_late_start(client, context, agent):
    haul = await create_assigned_job(client, context)
    await cancel_job(client, haul, expected_fee_cents=1000)

    assert (await send_settlement(client, agent, haul)).json()["code"] == "job_state_changed"


@pytest.mark.parametrize("action", ["refunds", "write-off", "adjustments", "settlement"])
async def test_agent_cannot_act_on_their_own_job(client, context, agent, action):
    haul = await create_delivered_job(client, context, customer=agent)
    fields = {"amountCents": 100, "driverId": str(haul.driver.id), "chargeCents": 0, "driverPayCents": 0}

    assert (await send_ops_action(client, agent, haul, action, **fields)).json()["code"] == "own_record"


async def test_refund_is_audited_with_its_amount_and_reason(client, context, agent, haul):
    await send_ops_action(client, agent, haul, "refunds", amountCents=1500)

    async with context.open_session() as session:
        entry = (await session.scalars(select(AuditEntry))).one()
    assert (entry.actor_id, entry.action, entry.reason) == (agent.id, "refund_job", "Scuffed leg")
    assert entry.details == {"amount_cents": 1500}
