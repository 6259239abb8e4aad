import asyncio
from datetime import UTC, datetime, timedelta

import pytest

from longbed.worker.tasks.payouts import process_payout, run_payouts
from tests.factories.applications import review_driver
from tests.factories.money import create_charged_job, fetch_earnings, run_reconciliation, send_ops_action, send_tip
from tests.factories.payments import create_bank_account
from tests.factories.users import create_agent, create_driver
from tests.fakes.payment_tokens import PAYOUT_FAILING_ACCOUNT, tokenize_bank_account
from tests.fakes.unreliable_payments import Fault, SimulatedCrashError, inject_faults

# 06:00 in Washington on the Friday after the job.
FRIDAY_RUN = datetime(2027, 1, 15, 11, tzinfo=UTC)
TUESDAY_RUN = FRIDAY_RUN + timedelta(days=4)


@pytest.fixture
async def haul(client, context):
    haul = await create_charged_job(client, context)
    await create_bank_account(context, driver=haul.driver)
    return haul


@pytest.fixture
def pay_drivers(context, clock):
    async def run_payouts_at(time=FRIDAY_RUN):
        clock.move_to(time)
        await run_payouts(context)
        await context.publisher.run_tasks(context)

    return run_payouts_at


async def fetch_payouts(client, driver):
    return (await client.get("/driver/payouts", headers=driver.headers)).json()["items"]


async def list_outcomes(client, haul):
    return [(payout["status"], payout["amountCents"]) for payout in await fetch_payouts(client, haul.driver)]


async def change_bank_account(client, driver):
    await client.put("/driver/payout-account", json={"token": tokenize_bank_account()}, headers=driver.headers)


def list_paid_cents(gateways):
    return [call.amount_cents for call in gateways.payment.list_calls() if call.operation == "payout"]


async def test_friday_run_pays_what_was_earned(client, haul, pay_drivers, gateways):
    await pay_drivers()

    assert await list_outcomes(client, haul) == [("sent", 4760)]
    assert list_paid_cents(gateways) == [4760]


async def test_nothing_is_paid_before_six(haul, pay_drivers, gateways):
    await pay_drivers(FRIDAY_RUN - timedelta(seconds=1))

    assert list_paid_cents(gateways) == []


async def test_entry_from_local_midnight_waits_for_the_next_run(client, context, clock, haul, pay_drivers, gateways):
    clock.move_to(FRIDAY_RUN - timedelta(hours=6))
    agent = await create_agent(context)
    await send_ops_action(client, agent, haul, "adjustments", driverId=str(haul.driver.id), amountCents=500)

    await pay_drivers()
    await pay_drivers(TUESDAY_RUN)

    assert list_paid_cents(gateways) == [4760, 500]


async def test_concurrent_runs_pay_once(client, context, clock, haul, gateways):
    clock.move_to(FRIDAY_RUN)

    await asyncio.gather(run_payouts(context), run_payouts(context))
    [payout] = await fetch_payouts(client, haul.driver)
    await asyncio.gather(process_payout(context, payout["id"]), process_payout(context, payout["id"]))

    assert list_paid_cents(gateways) == [4760]


async def test_run_missed_for_a_day_pays_once(client, haul, pay_drivers, gateways):
    await pay_drivers(FRIDAY_RUN + timedelta(days=1))
    await pay_drivers(TUESDAY_RUN)

    assert [payout["periodEnd"] for payout in await fetch_payouts(client, haul.driver)] == ["2027-01-14"]
    assert list_paid_cents(gateways) == [4760]


async def test_crash_between_the_gateway_call_and_its_commit_pays_once(
    client, context, clock, haul, pay_drivers, gateways
):
    inject_faults(gateways.payment, [Fault.CRASH])
    with pytest.raises(SimulatedCrashError):
        await pay_drivers()

    await run_reconciliation(context, clock)

    assert await list_outcomes(client, haul) == [("sent", 4760)]
    assert list_paid_cents(gateways) == [4760]


async def test_bank_change_during_an_unknown_outcome_pays_once(client, context, clock, haul, pay_drivers, gateways):
    inject_faults(gateways.payment, [Fault.CRASH])
    with pytest.raises(SimulatedCrashError):
        await pay_drivers()

    await change_bank_account(client, haul.driver)
    await run_reconciliation(context, clock)

    assert list_paid_cents(gateways) == [4760]


async def test_negative_total_carries_forward(client, context, haul, pay_drivers, gateways):
    agent = await create_agent(context)
    await send_ops_action(client, agent, haul, "adjustments", driverId=str(haul.driver.id), amountCents=-5000)
    await pay_drivers()

    await send_ops_action(client, agent, haul, "adjustments", driverId=str(haul.driver.id), amountCents=1000)
    await pay_drivers(TUESDAY_RUN)

    assert list_paid_cents(gateways) == [760]


async def test_failed_payout_notifies_the_driver(client, context, haul, pay_drivers, gateways):
    await create_bank_account(context, driver=haul.driver, number=PAYOUT_FAILING_ACCOUNT)

    await pay_drivers()

    assert (await fetch_earnings(client, haul.driver))["failedPayoutCents"] == 4760
    assert gateways.push.sent[-1][1].path == "bank-details"
    assert gateways.email.sent[-1].subject == "We couldn't send your $47.60 payout"


async def test_failed_payout_is_sent_once_the_bank_details_change(client, context, haul, pay_drivers, gateways):
    await create_bank_account(context, driver=haul.driver, number=PAYOUT_FAILING_ACCOUNT)
    await pay_drivers()

    await change_bank_account(client, haul.driver)
    await pay_drivers(TUESDAY_RUN)

    assert await list_outcomes(client, haul) == [("sent", 4760)]
    assert list_paid_cents(gateways) == [4760]


async def test_payout_that_fails_after_a_bank_change_moves_to_the_new_account(client, context, clock, haul):
    await create_bank_account(context, driver=haul.driver, number=PAYOUT_FAILING_ACCOUNT)
    clock.move_to(FRIDAY_RUN)
    await run_payouts(context)

    await change_bank_account(client, haul.driver)
    await context.publisher.run_tasks(context)

    assert await list_outcomes(client, haul) == [("sent", 4760)]


async def test_payout_without_a_bank_account_fails(client, context, pay_drivers):
    haul = await create_charged_job(client, context)

    await pay_drivers()

    assert await list_outcomes(client, haul) == [("failed", 4760)]


async def test_payout_shows_its_lines(client, haul, pay_drivers):
    await send_tip(client, haul, 500)
    await pay_drivers()
    [payout] = await fetch_payouts(client, haul.driver)

    details = (await client.get(f"/driver/payouts/{payout['id']}", headers=haul.driver.headers)).json()

    assert [(line["itemDescription"], line["amountCents"]) for line in details["entries"]] == [("Oak dresser", 5260)]


async def test_payout_of_another_driver_is_not_found(client, context, haul, pay_drivers):
    await pay_drivers()
    [payout] = await fetch_payouts(client, haul.driver)
    other_driver = await create_driver(context)

    assert (await client.get(f"/driver/payouts/{payout['id']}", headers=other_driver.headers)).status_code == 404


@pytest.mark.parametrize(("status", "expected_names"), [("sent", ["Dana Brooks"]), ("failed", [])])
async def test_ops_filters_payouts_by_status(client, context, haul, pay_drivers, status, expected_names):
    await pay_drivers()

    response = await client.get(
        "/ops/payouts", params={"status": status}, headers=(await create_agent(context)).headers
    )

    assert [payout["driverName"] for payout in response.json()["items"]] == expected_names


async def test_suspended_driver_is_paid(client, agent, haul, pay_drivers, gateways):
    (await review_driver(client, agent, haul.driver, "suspend", reason="Complaint")).raise_for_status()

    await pay_drivers()

    assert list_paid_cents(gateways) == [4760]
