from datetime import UTC, datetime, timedelta

import pytest

from tests.factories.jobs import cancel_job, create_assigned_job
from tests.factories.money import create_charged_job, fetch_earnings, send_tip


@pytest.fixture
async def haul(client, context):
    return await create_charged_job(client, context)


async def fetch_week(client, driver, weeks_ago=0):
    return (await client.get("/driver/earnings/week", params={"weeksAgo": weeks_ago}, headers=driver.headers)).json()


async def test_today_splits_fare_share_tips_and_fees(client, context, haul):
    await send_tip(client, haul, 500)
    await cancel_job(client, await create_assigned_job(client, context, driver=haul.driver), expected_fee_cents=1000)

    assert (await fetch_earnings(client, haul.driver))["today"] == {
        "totalCents": 6110,
        "tripCount": 1,
        "fareShareCents": 4760,
        "tipCents": 500,
        "otherCents": 850,
    }


@pytest.mark.parametrize(("utc_hour", "expected_cents"), [(4, 4760), (5, 0)])
async def test_today_ends_at_the_areas_midnight(client, clock, haul, utc_hour, expected_cents):
    clock.move_to(datetime(2027, 1, 14, utc_hour, tzinfo=UTC))

    assert (await fetch_earnings(client, haul.driver))["today"]["totalCents"] == expected_cents


async def test_next_payout_is_on_friday_with_the_unclaimed_total(client, haul):
    assert (await fetch_earnings(client, haul.driver))["nextPayout"] == {"date": "2027-01-15", "amountCents": 4760}


async def test_tip_of_the_same_day_is_merged_into_its_trip(client, haul):
    await send_tip(client, haul, 500)

    [line] = (await fetch_week(client, haul.driver))["days"][2]["lines"]

    assert (line["amountCents"], line["includedTipCents"]) == (5260, 500)


async def test_tip_of_the_next_day_counts_on_that_day(client, clock, haul):
    clock.shift(timedelta(hours=20))
    await send_tip(client, haul, 500)

    days = (await fetch_week(client, haul.driver))["days"]

    assert [day["totalCents"] for day in days] == [0, 0, 4760, 500, 0, 0, 0]


async def test_earlier_week_is_reached_with_weeks_ago(client, clock, haul):
    clock.shift(timedelta(weeks=1))

    weeks = [await fetch_week(client, haul.driver, weeks_ago) for weeks_ago in (0, 1)]

    assert [(week["totals"]["totalCents"], week["hasEarlierEarnings"]) for week in weeks] == [(0, True), (4760, False)]
