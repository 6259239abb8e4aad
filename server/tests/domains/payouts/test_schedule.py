from datetime import date, datetime, timedelta
from zoneinfo import ZoneInfo

import pytest
from hypothesis import given
from hypothesis import strategies as st

from longbed.domains.payouts.schedule import find_latest_payout_day, find_next_payout_day

ZONE = ZoneInfo("America/New_York")


@pytest.mark.parametrize(
    ("local_time", "expected_day"),
    [
        ("2027-01-12T05:59", date(2027, 1, 8)),
        ("2027-01-12T06:00", date(2027, 1, 12)),
        ("2027-01-15T05:59", date(2027, 1, 12)),
        ("2027-01-15T06:00", date(2027, 1, 15)),
        ("2027-01-18T23:59", date(2027, 1, 15)),
    ],
)
def test_payout_day_begins_at_six(local_time, expected_day):
    assert find_latest_payout_day(datetime.fromisoformat(local_time).replace(tzinfo=ZONE)) == expected_day


@given(st.integers(0, 2 * 366 * 24 * 60))
def test_latest_and_next_payout_days_are_consecutive_and_enclose_the_time(minutes):
    local_time = datetime(2027, 1, 1, tzinfo=ZONE) + timedelta(minutes=minutes)

    latest_day, next_day = find_latest_payout_day(local_time), find_next_payout_day(local_time)

    assert latest_day <= local_time.date() <= next_day
    assert (f"{latest_day:%a}", (next_day - latest_day).days) in [("Tue", 3), ("Fri", 4)]
