"""House numbers as maps record them and as people type them."""

import re
from dataclasses import dataclass

MAX_RANGE_SPAN = 20
# Below this, "37-41" is one hyphenated number, as in Queens, and not a range.
MIN_RANGE_START = 100

_HOUSE_NUMBER = re.compile(r"0*(\d{1,6})(?!\d|st|nd|rd|th)(?:\s*-\s*(\d+)|[\s-]*(\d/\d|rear\b|[a-z]\b))?", re.ASCII)


@dataclass(frozen=True, slots=True)
class HouseNumber:
    number: int
    text: str


def parse_house_number(text: str) -> HouseNumber | None:
    """Parse the start of text: "233", "233 1/2", "607B", "37-12" or "924 Rear"."""
    match = _HOUSE_NUMBER.match(text.strip().lower().replace("½", " 1/2"))
    if match is None:
        return None
    number, range_end, modifier = match.groups("")
    if range_end:
        return HouseNumber(int(number), f"{number}-{range_end}")
    return HouseNumber(int(number), f"{number}{' ' if len(modifier) > 1 else ''}{modifier.title()}")


def parse_house_number_tag(tag: str) -> list[HouseNumber]:
    """Return each number of an addr:housenumber value, which may hold a list or a range."""
    house_numbers = []
    for house_number in filter(None, map(parse_house_number, re.split(r"[;,&]", tag))):
        house_numbers.append(house_number)
        start, end = house_number.number, int(house_number.text.partition("-")[2] or 0)
        if MIN_RANGE_START <= start < end <= start + MAX_RANGE_SPAN:
            step = 1 if (end - start) % 2 else 2
            house_numbers.extend(HouseNumber(number, str(number)) for number in range(start, end + 1, step))
    return house_numbers
