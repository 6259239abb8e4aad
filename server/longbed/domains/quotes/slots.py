"""The times for which a job can be scheduled. Arithmetic is in UTC, so every limit is elapsed time."""

from datetime import UTC, date, datetime, timedelta
from zoneinfo import ZoneInfo

from longbed.core.clock import get_day_start
from longbed.core.errors import InvalidRequestError
from longbed.domains.quotes.schemas import Slot, SlotCalendar, SlotDay

SLOT_DURATION = timedelta(minutes=30)
MIN_LEAD_TIME = timedelta(hours=2)
MAX_LEAD_TIME = timedelta(days=6)
# Today and the seven days after it, so that the calendar shows where the range ends.
CALENDAR_DAY_COUNT = 8

# zoneinfo has abbreviations only.
ZONE_NAMES = {
    "EST": "Eastern Time",
    "EDT": "Eastern Time",
    "CST": "Central Time",
    "CDT": "Central Time",
    "MST": "Mountain Time",
    "MDT": "Mountain Time",
    "PST": "Pacific Time",
    "PDT": "Pacific Time",
    "AKST": "Alaska Time",
    "AKDT": "Alaska Time",
    "HST": "Hawaii Time",
    "AST": "Atlantic Time",
}


class SlotUnavailableError(InvalidRequestError):
    code = "slot_unavailable"


def is_within_lead_limits(start_time: datetime, *, now: datetime) -> bool:
    return MIN_LEAD_TIME <= start_time.astimezone(UTC) - now <= MAX_LEAD_TIME


def list_slot_times(day: date, zone: ZoneInfo) -> list[datetime]:
    """Return the local start of each slot of `day`: 48, or 46 or 50 when the clocks change."""
    day_start = get_day_start(day, zone).astimezone(UTC)
    day_end = get_day_start(day + timedelta(days=1), zone).astimezone(UTC)
    slot_count = (day_end - day_start) // SLOT_DURATION
    return [(day_start + index * SLOT_DURATION).astimezone(zone) for index in range(slot_count)]


def build_slot_day(day: date, zone: ZoneInfo, *, now: datetime) -> SlotDay:
    slots = [
        Slot(
            starts_at=start_time,
            zone_abbreviation=start_time.strftime("%Z"),
            is_available=is_within_lead_limits(start_time, now=now),
        )
        for start_time in list_slot_times(day, zone)
    ]
    return SlotDay(date=day, is_available=any(slot.is_available for slot in slots), slots=slots)


def build_slot_calendar(*, timezone: str, now: datetime) -> SlotCalendar:
    zone = ZoneInfo(timezone)
    local_now = now.astimezone(zone)
    abbreviation = local_now.strftime("%Z")
    days = [local_now.date() + timedelta(days=offset) for offset in range(CALENDAR_DAY_COUNT)]
    return SlotCalendar(
        timezone=timezone,
        timezone_name=ZONE_NAMES.get(abbreviation, abbreviation),
        min_lead_hours=MIN_LEAD_TIME // timedelta(hours=1),
        max_lead_days=MAX_LEAD_TIME.days,
        days=[build_slot_day(day, zone, now=now) for day in days],
    )


def validate_slot(scheduled_for: datetime, *, timezone: str, now: datetime) -> None:
    if not is_within_lead_limits(scheduled_for, now=now):
        raise SlotUnavailableError(
            f"scheduled_for={scheduled_for.isoformat()} is not between {MIN_LEAD_TIME} and {MAX_LEAD_TIME} from now"
        )
    local_time = scheduled_for.astimezone(ZoneInfo(timezone))
    if (local_time - local_time.replace(minute=0, second=0, microsecond=0)) % SLOT_DURATION:
        raise SlotUnavailableError(
            f"scheduled_for={scheduled_for.isoformat()} is not on the hour or half hour in timezone={timezone}"
        )
