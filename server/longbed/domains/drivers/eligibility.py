"""The conditions for driving. Every `today` is the service area's local date."""

from datetime import date

from longbed.core.errors import InvalidRequestError

MIN_DRIVER_AGE = 21
REMINDER_LEAD_DAYS = (14, 3)


class UnderageError(InvalidRequestError):
    code = "underage"


class InsuranceExpiredError(InvalidRequestError):
    code = "insurance_expired"


def compute_age(date_of_birth: date, *, today: date) -> int:
    """Return the completed years. In a common year, a 29 February birthday falls on 1 March."""
    is_before_birthday = (today.month, today.day) < (date_of_birth.month, date_of_birth.day)
    return today.year - date_of_birth.year - is_before_birthday


def is_old_enough(date_of_birth: date, *, today: date) -> bool:
    return compute_age(date_of_birth, today=today) >= MIN_DRIVER_AGE


def is_insured(expires_on: date, *, today: date) -> bool:
    """US policies lapse at 12:01 a.m. on their expiry date, so that date is not covered."""
    return expires_on > today


def check_age(date_of_birth: date, *, today: date) -> None:
    if not is_old_enough(date_of_birth, today=today):
        raise UnderageError(f"dateOfBirth gives an age under min_driver_age={MIN_DRIVER_AGE} on {today}")


def check_insurance(expires_on: date, *, today: date) -> None:
    if not is_insured(expires_on, today=today):
        raise InsuranceExpiredError(f"insurance expiry={expires_on} is not after today={today}")


def find_due_reminder(expires_on: date, *, today: date, last_reminder_days: int | None) -> int | None:
    """Return the lead time of the reminder to send now, or None. A missed earlier reminder is skipped."""
    remaining_days = (expires_on - today).days
    lead_days = min((days for days in REMINDER_LEAD_DAYS if 0 < remaining_days <= days), default=None)
    return None if lead_days == last_reminder_days else lead_days
