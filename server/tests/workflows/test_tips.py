import asyncio
from datetime import timedelta

import pytest

from tests.factories.jobs import create_loaded_job
from tests.factories.money import create_charged_job, fetch_earnings, fetch_receipt, send_tip
from tests.factories.payments import create_card
from tests.fakes.payment_tokens import CAPTURE_FAILING_CARD, DECLINED_CARD


@pytest.fixture
async def haul(client, context):
    return await create_charged_job(client, context, price_cents=6000)


async def test_sixty_dollar_job_with_ten_dollar_tip_earns_sixty_one(client, haul, gateways):
    await send_tip(client, haul, 1000)

    assert (await fetch_earnings(client, haul.driver))["today"]["totalCents"] == 6100
    assert gateways.payment.compute_totals().captured_cents == 7000


async def test_presets_are_percentages_of_the_fare(client, haul):
    presets = (await fetch_receipt(client, haul))["tipOptions"]["presets"]

    assert [(preset["percent"], preset["amountCents"]) for preset in presets] == [(10, 600), (15, 900), (20, 1200)]


async def test_concurrent_repeats_charge_one_tip(client, haul, gateways):
    responses = await asyncio.gather(*(send_tip(client, haul, 1000) for _ in range(10)))

    assert [response.json()["totalCents"] for response in responses] == [7000] * 10
    assert gateways.payment.compute_totals().captured_cents == 7000


async def test_second_tip_of_another_amount_is_refused(client, haul):
    await send_tip(client, haul, 1000)

    assert (await send_tip(client, haul, 500)).json()["code"] == "tip_exists"


@pytest.mark.parametrize("amount_cents", [-1000, 0, 20_001, 2**70])
async def test_amount_out_of_range_is_refused(client, haul, amount_cents):
    assert (await send_tip(client, haul, amount_cents)).json()["code"] == "tip_amount_invalid"


async def test_largest_tip_is_accepted_at_the_last_moment(client, haul, clock):
    clock.shift(timedelta(hours=24))

    assert (await send_tip(client, haul, 20_000)).json()["totalCents"] == 26_000


async def test_tip_after_24_hours_is_refused(client, haul, clock):
    clock.shift(timedelta(hours=24, seconds=1))

    assert (await send_tip(client, haul, 1000)).json()["code"] == "tip_window_closed"
    assert (await fetch_receipt(client, haul))["tipOptions"] is None


async def test_undelivered_job_cannot_be_tipped(client, context):
    assert (await send_tip(client, await create_loaded_job(client, context), 500)).json()["code"] == "job_not_delivered"


@pytest.mark.parametrize("number", [DECLINED_CARD, CAPTURE_FAILING_CARD])
async def test_declined_tip_credits_nothing_and_can_be_sent_again(client, context, haul, gateways, number):
    card_id = await create_card(context, customer=haul.customer, number=number)
    assert (await send_tip(client, haul, 1000, paymentMethodId=str(card_id))).status_code == 402

    await send_tip(client, haul, 500)

    assert (await fetch_earnings(client, haul.driver))["today"]["tipCents"] == 500
    assert gateways.payment.compute_totals().held_cents == 0
