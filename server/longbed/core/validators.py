from datetime import datetime

MIN_YEAR = 1900
MAX_YEAR = 2200


def reject_nul(text: str) -> str:
    if "\x00" in text:
        raise ValueError("text must not contain a NUL character")
    return text


def reject_unrealistic_year(time: datetime) -> datetime:
    """Refuse times near the ends of datetime's range, where timezone conversion overflows."""
    if not MIN_YEAR <= time.year <= MAX_YEAR:
        raise ValueError(f"year={time.year} is outside {MIN_YEAR} to {MAX_YEAR}")
    return time
