"""House numbers as maps record them and as people type them."""

import re
from dataclasses import dataclass

MAX_RANGE_SPAN = 20
# Below this, "37-41" is one hyphenated number, as in Queens, and not a range.
MIN_RANGE_START = 100

_HOUSE_NUMBER = re.compile(r"0*(\d{1,6})(?!\d|st|nd|rd|th)(?:\s*-\s*(\d+)|[\s-]*(\d/\d|rear\b|[a-z]\b))?", re.ASCII)
# Wisconsin's "N88W16783" and "W5678", and Illinois's "27W130". The last digits count along the street.
GRID_NUMBER = re.compile(r"((?:[nsew]\d{1,3}[\s-]*)?[nsew]|\d{1,2}[nsew](?=\d{3}\b))(\d{1,5})\b", re.ASCII)
_HYPHENATED_NUMBER = re.compile(r"(\d{1,3})-(\d\d)")


@dataclass(frozen=True, slots=True)
class HouseNumber:
    number: int
    text: str


def parse_house_number(text: str) -> HouseNumber | None:
    """Parse the start of text: "233", "233 1/2", "607B", "37-12", "924 Rear" or "N88W16783"."""
    text = text.strip().lower().replace("½", " 1/2")
    if grid_match := GRID_NUMBER.match(text):
        return HouseNumber(int(grid_match[2]), re.sub(r"[\s-]", "", grid_match[0]).upper())
    match = _HOUSE_NUMBER.match(text)
    if match is None:
        return None
    number, range_end, modifier = match.groups("")
    if range_end:
        return HouseNumber(int(number), f"{number}-{range_end}")
    return HouseNumber(int(number), f"{number}{' ' if len(modifier) > 1 else ''}{modifier.title()}")


def is_block_number(text: str) -> bool:
    """Whether text is a block and a house, such as "37-12" in Queens, and cannot be a range such as "32-34"."""
    match = _HYPHENATED_NUMBER.fullmatch(text)
    return match is not None and not 0 < int(match[2]) - int(match[1]) <= MAX_RANGE_SPAN


def convert_to_block_number(house_number: HouseNumber) -> HouseNumber:
    """Give "37-12" the number 3712, which orders it within its block."""
    match = _HYPHENATED_NUMBER.fullmatch(house_number.text)
    return HouseNumber(int(match[1] + match[2]), house_number.text) if match else house_number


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
