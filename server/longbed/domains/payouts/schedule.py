"""Payouts run on Tuesday and Friday from 06:00 area time, and cover what was earned before that day."""

from datetime import date, datetime, time, timedelta

# Monday is 0.
PAYOUT_WEEKDAYS = (1, 4)
PAYOUT_TIME = time(6)
ONE_DAY = timedelta(days=1)


def find_latest_payout_day(local_time: datetime) -> date:
    """Return the last day whose run has begun. A run that was missed stays due until the next one covers it."""
    day = local_time.date() if local_time.time() >= PAYOUT_TIME else local_time.date() - ONE_DAY
    while day.weekday() not in PAYOUT_WEEKDAYS:
        day -= ONE_DAY
    return day


def find_next_payout_day(local_time: datetime) -> date:
    return find_following_payout_day(find_latest_payout_day(local_time))


def find_following_payout_day(payout_day: date) -> date:
    day = payout_day + ONE_DAY
    while day.weekday() not in PAYOUT_WEEKDAYS:
        day += ONE_DAY
    return day
