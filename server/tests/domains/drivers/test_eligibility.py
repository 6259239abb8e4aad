from datetime import date, timedelta

import pytest
from hypothesis import given
from hypothesis import strategies as st

from longbed.domains.drivers.eligibility import compute_age, find_due_reminder, is_insured, is_old_enough
from longbed.domains.drivers.schemas import normalize_plate

DATES = st.dates(date(1900, 1, 1), date(2100, 1, 1))


@pytest.mark.parametrize(("today", "expected"), [(date(2027, 1, 12), False), (date(2027, 1, 13), True)])
def test_is_old_enough_from_the_21st_birthday(today, expected):
    assert is_old_enough(date(2006, 1, 13), today=today) is expected


@pytest.mark.parametrize(("today", "expected"), [(date(2029, 2, 28), False), (date(2029, 3, 1), True)])
def test_a_29_february_birth_date_turns_21_on_1_march(today, expected):
    assert is_old_enough(date(2008, 2, 29), today=today) is expected


@given(date_of_birth=DATES, today=DATES)
def test_compute_age_grows_by_at_most_one_a_day(date_of_birth, today):
    age_tomorrow = compute_age(date_of_birth, today=today + timedelta(days=1))

    assert age_tomorrow - compute_age(date_of_birth, today=today) in (0, 1)


@pytest.mark.parametrize(("today", "expected"), [(date(2027, 1, 12), True), (date(2027, 1, 13), False)])
def test_is_insured_until_the_day_before_expiry(today, expected):
    assert is_insured(date(2027, 1, 13), today=today) is expected


@pytest.mark.parametrize(
    ("remaining_days", "last_reminder_days", "expected"),
    [(15, None, None), (14, None, 14), (13, 14, None), (3, 14, 3), (2, None, 3), (1, 3, None), (0, 14, None)],
)
def test_find_due_reminder(remaining_days, last_reminder_days, expected):
    today = date(2027, 1, 13)
    expires_on = today + timedelta(days=remaining_days)

    assert find_due_reminder(expires_on, today=today, last_reminder_days=last_reminder_days) == expected


@pytest.mark.parametrize("text", ["gh 4821", "GH-4821", " GH · 4821 "])
def test_normalize_plate_accepts_usual_spellings(text):
    assert normalize_plate(text) == "GH 4821"


@pytest.mark.parametrize("text", ["", "A", "ABCDEFGHI", "GH_4821"])
def test_normalize_plate_rejects_other_text(text):
    with pytest.raises(ValueError, match="2 to 8 letters and digits"):
        normalize_plate(text)
