"""A driver's account is deleted only once all of their money has reached their bank."""

from datetime import UTC, datetime

import pytest

from tests.factories.jobs import create_assigned_job
from tests.factories.money import (
    create_charged_job,
    fetch_earnings,
    fetch_receipt,
    pay_out_earnings,
    run_reconciliation,
    send_ops_action,
    send_tip,
)
from tests.factories.payments import create_bank_account
from tests.factories.users import create_agent, create_driver, delete_account
from tests.fakes.payment_tokens import PAYOUT_FAILING_ACCOUNT, TIMEOUT_ACCOUNT
from tests.fakes.unreliable_payments import Fault, inject_faults


@pytest.fixture
async def haul(client, context):
    haul = await create_charged_job(client, context)
    await create_bank_account(context, driver=haul.driver)
    return haul


async def fetch_preview(client, driver):
    return (await client.get("/me/deletion", headers=driver.headers)).raise_for_status().json()


def get_paid_out_cents(gateways):
    return gateways.payment.compute_totals().paid_out_cents


async def test_preview_shows_owed_earnings_and_no_blocker(client, haul):
    assert await fetch_preview(client, haul.driver) == {"blocker": None, "owedCents": 4760, "hasFailedPayout": False}


async def test_deletion_pays_owed_earnings_first(client, haul, gateways):
    response = await delete_account(client, haul.driver)

    assert (response.status_code, get_paid_out_cents(gateways)) == (204, 4760)


async def test_deletion_that_a_job_blocks_pays_nothing_early(client, context, haul, gateways):
    await create_assigned_job(client, context, driver=haul.driver)

    response = await delete_account(client, haul.driver)

    assert (response.json()["code"], get_paid_out_cents(gateways)) == ("deletion_blocked_by_job", 0)


async def test_deletion_is_refused_when_the_bank_refuses_the_payout(client, context, haul):
    await create_bank_account(context, driver=haul.driver, number=PAYOUT_FAILING_ACCOUNT)

    response = await delete_account(client, haul.driver)

    assert (response.status_code, response.json()["code"]) == (409, "deletion_blocked_by_payout")


async def test_preview_names_the_failed_payout_of_a_driver_without_a_bank_account(client, context):
    driver = (await create_charged_job(client, context)).driver
    await delete_account(client, driver)

    preview = await fetch_preview(client, driver)

    assert (preview["blocker"], preview["hasFailedPayout"]) == ("deletion_blocked_by_payout", True)


async def test_deletion_succeeds_once_new_bank_details_are_paid(client, context, haul, publisher, gateways):
    await create_bank_account(context, driver=haul.driver, number=PAYOUT_FAILING_ACCOUNT)
    await delete_account(client, haul.driver)
    await create_bank_account(context, driver=haul.driver)
    await publisher.run_tasks(context)

    response = await delete_account(client, haul.driver)

    assert (response.status_code, get_paid_out_cents(gateways)) == (204, 4760)


async def test_deletion_waits_for_a_payout_with_unknown_outcome(client, context, clock, haul, gateways):
    await create_bank_account(context, driver=haul.driver, number=TIMEOUT_ACCOUNT)

    responses = [await delete_account(client, haul.driver) for _ in range(2)]
    await run_reconciliation(context, clock)
    responses.append(await delete_account(client, haul.driver))

    assert [response.status_code for response in responses] == [503, 409, 204]
    assert get_paid_out_cents(gateways) == 4760


async def test_deletion_waits_for_a_tip_with_unknown_outcome(client, haul, gateways):
    inject_faults(gateways.payment, [Fault.LOST_RESPONSE])
    await send_tip(client, haul, 1000)

    assert (await delete_account(client, haul.driver)).json()["code"] == "deletion_blocked_by_payout"


async def test_deletion_waits_for_earnings_that_followed_the_days_payout(client, context, haul):
    await pay_out_earnings(context, driver=haul.driver)
    await send_tip(client, haul, 1000)

    assert (await delete_account(client, haul.driver)).json()["code"] == "deletion_blocked_by_payout"


async def test_adjustment_for_a_deleted_driver_is_refused(client, context, haul):
    await delete_account(client, haul.driver)
    fields = {"driverId": str(haul.driver.id), "amountCents": 500}

    response = await send_ops_action(client, await create_agent(context), haul, "adjustments", **fields)

    assert (response.status_code, response.json()["code"]) == (409, "driver_account_deleted")


async def test_tip_for_a_deleted_driver_is_refused_without_a_charge(client, haul, gateways):
    await delete_account(client, haul.driver)

    response = await send_tip(client, haul, 1000)

    assert response.json()["code"] == "driver_account_deleted"
    assert gateways.payment.compute_totals().captured_cents == 5600


async def test_receipt_offers_no_tip_for_a_deleted_driver(client, haul):
    await delete_account(client, haul.driver)

    assert (await fetch_receipt(client, haul))["tipOptions"] is None


async def test_earnings_after_early_payout_on_monday_are_announced_for_friday(client, context, clock):
    clock.move_to(datetime(2027, 1, 18, 15, tzinfo=UTC))
    driver = await create_driver(context)
    await create_bank_account(context, driver=driver, number=PAYOUT_FAILING_ACCOUNT)
    await create_charged_job(client, context, driver=driver)
    await delete_account(client, driver)

    await create_charged_job(client, context, driver=driver)

    assert (await fetch_earnings(client, driver))["nextPayout"] == {"date": "2027-01-22", "amountCents": 4760}
