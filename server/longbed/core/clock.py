from datetime import UTC, date, datetime, time
from zoneinfo import ZoneInfo


def get_current_time() -> datetime:
    """Return the server's time. Deadlines never use PostgreSQL's now(), so that tests can move one clock."""
    return datetime.now(UTC)


def get_local_date(zone: ZoneInfo) -> date:
    return get_current_time().astimezone(zone).date()


def get_day_start(day: date, zone: ZoneInfo) -> datetime:
    return datetime.combine(day, time.min, zone)
