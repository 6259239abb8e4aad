from datetime import UTC, date, datetime, timedelta
from itertools import pairwise

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from longbed.domains.quotes.slots import SlotUnavailableError, build_slot_calendar, validate_slot

EASTERN = "America/New_York"
# A Wednesday, 10:00 in Washington.
NOW = datetime(2027, 1, 13, 15, 0, tzinfo=UTC)
SPRING_CHANGE = datetime(2027, 3, 14, 7, 0, tzinfo=UTC)
FALL_CHANGE = datetime(2027, 11, 7, 6, 0, tzinfo=UTC)

timezones = st.sampled_from([EASTERN, "America/Chicago", "America/Phoenix", "America/Los_Angeles", "Pacific/Honolulu"])
times_near_clock_change = st.builds(
    lambda change_time, offset: change_time + offset,
    st.sampled_from([SPRING_CHANGE, FALL_CHANGE]),
    st.timedeltas(min_value=timedelta(days=-8), max_value=timedelta(days=1)),
)


def list_slots(timezone, now):
    return [slot for day in build_slot_calendar(timezone=timezone, now=now).days for slot in day.slots]


def get_day(day, *, now):
    return next(item for item in build_slot_calendar(timezone=EASTERN, now=now).days if item.date == day)


def is_slot_accepted(start_time, timezone, now):
    try:
        validate_slot(start_time, timezone=timezone, now=now)
    except SlotUnavailableError:
        return False
    return True


def test_available_slots_span_two_hours_to_six_days():
    start_times = [slot.starts_at.isoformat() for slot in list_slots(EASTERN, NOW) if slot.is_available]

    assert (start_times[0], start_times[-1]) == ("2027-01-13T12:00:00-05:00", "2027-01-19T10:00:00-05:00")


def test_seventh_day_is_listed_as_unavailable():
    calendar = build_slot_calendar(timezone=EASTERN, now=NOW)

    assert [day.is_available for day in calendar.days] == [True] * 7 + [False]


def test_first_day_is_local_date_when_utc_date_is_later():
    calendar = build_slot_calendar(timezone=EASTERN, now=datetime(2027, 1, 14, 4, 0, tzinfo=UTC))

    assert (calendar.days[0].date, calendar.days[0].is_available) == (date(2027, 1, 13), False)


def test_spring_change_skips_two_slots():
    slots = get_day(date(2027, 3, 14), now=SPRING_CHANGE - timedelta(days=2)).slots

    assert len(slots) == 46
    assert [slot.starts_at.strftime("%H:%M") for slot in slots[3:5]] == ["01:30", "03:00"]


def test_fall_change_repeats_two_slots():
    slots = get_day(date(2027, 11, 7), now=FALL_CHANGE - timedelta(days=2)).slots

    assert len(slots) == 50
    labels = [f"{slot.starts_at:%H:%M} {slot.zone_abbreviation}" for slot in slots[2:6]]
    assert labels == ["01:00 EDT", "01:30 EDT", "01:00 EST", "01:30 EST"]


@pytest.mark.parametrize(
    ("timezone", "expected_name"),
    [(EASTERN, "Eastern Time"), ("America/Phoenix", "Mountain Time"), ("Pacific/Guam", "ChST")],
)
def test_calendar_names_timezone(timezone, expected_name):
    assert build_slot_calendar(timezone=timezone, now=NOW).timezone_name == expected_name


@pytest.mark.parametrize("offset", [timedelta(minutes=15), timedelta(seconds=1), timedelta(microseconds=1)])
def test_time_between_slots_is_refused(offset):
    with pytest.raises(SlotUnavailableError, match="half hour"):
        validate_slot(NOW + timedelta(days=1) + offset, timezone=EASTERN, now=NOW)


@settings(max_examples=50)
@given(timezones, times_near_clock_change)
def test_slots_are_thirty_elapsed_minutes_apart(timezone, now):
    timestamps = [slot.starts_at.timestamp() for slot in list_slots(timezone, now)]

    assert {later - earlier for earlier, later in pairwise(timestamps)} == {1800}


@settings(max_examples=50)
@given(timezones, times_near_clock_change)
def test_available_slots_fill_elapsed_time_range(timezone, now):
    lead_times = [slot.starts_at.astimezone(UTC) - now for slot in list_slots(timezone, now) if slot.is_available]

    assert timedelta(hours=2) <= lead_times[0] < timedelta(hours=2.5)
    assert timedelta(hours=143.5) < lead_times[-1] <= timedelta(hours=144)


@settings(max_examples=50)
@given(timezones, times_near_clock_change)
def test_validation_accepts_exactly_available_slots(timezone, now):
    for slot in list_slots(timezone, now):
        assert is_slot_accepted(slot.starts_at, timezone, now) == slot.is_available
