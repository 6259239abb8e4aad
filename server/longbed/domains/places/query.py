"""Parses search text as far as is possible without map data."""

import re
from dataclasses import dataclass

from longbed.domains.places.house_numbers import GRID_NUMBER, HouseNumber, parse_house_number
from longbed.domains.places.vocabulary import DIRECTIONS, SUFFIXES
from longbed.domains.places.words import SEPARATOR, split_words

_UNIT_ID = r"(?:[a-z]{0,2}-?\d[a-z\d-]*(?:\ [a-d](?=\s*(?:,|$)))?|[a-z]{1,2})\b"
_UNIT = re.compile(
    rf"""
    (?:\b(?:apartment|apt|unit|suite|ste)(?![a-z])[\s.:#]*|\#\s*)(?P<id>{_UNIT_ID})
    | \b(?:building|bldg|floor|fl|lot|room|rm|space)\b[\s.:#]*(?!\d{{5}})(?:\d[a-z\d-]*|[a-z])\b
    | \b\d+(?:st|nd|rd|th)\s+(?:floor|fl)\b
    """,
    re.IGNORECASE | re.VERBOSE | re.ASCII,
)
_UNFINISHED_UNIT = re.compile(r"(?<=[\s,])(?:apartment|apt?|unit|suite|ste)[\s.:#]*$", re.IGNORECASE)
# Applied in order, before units are read.
_CLEANUPS = [
    (re.compile(pattern, re.IGNORECASE), replacement)
    for pattern, replacement in (
        ("[\u2010-\u2015]", "-"),
        (r"https?://\S*", " "),
        (r"(?<![\d-])(?:\+?1[ .-]?)?\(?\d{3}\)?[ .-]?\d{3}[ .-]\d{4}\b", " "),  # A phone number.
        (r"\([^)]*\)?", " "),
        (r"\bnear me\b|^\s*\d+ (?:block|blk)(?: of)?\b", " "),
        (r"^\s*#(?=\d+ [a-z])", ""),  # "#1342 Kenyon St" has a house number, not a unit.
        (r"^\s*([nsew]\d{1,3})[ -]([nsew]\d)", r"\1\2"),  # "N88 W16783"
        (r"^\s*(\d+) ?([nsew]) ?(\d+0)([nsew])\b", r"\1 \2 \3 \4"),  # "150E 400S"
    )
]
_HYPHEN_BEFORE_LETTER = re.compile(r"(?<=\d)-(?=[a-z]\b)", re.IGNORECASE)
_SEGMENT_SEPARATOR = re.compile(r"[,;\n\r]")
_HOUSE_NUMBER_WORD = re.compile(rf"\d{{1,6}}(?:[a-z]|-\d+)?|{GRID_NUMBER.pattern}")
_FRACTION = re.compile(r"\d/\d")


@dataclass(frozen=True, slots=True)
class Query:
    words: list[str]
    unit: str | None
    locality_words: list[str]
    """The words after the first comma or the end of the street's name: a city, a state or a ZIP code."""


@dataclass(frozen=True, slots=True)
class HouseNumberReading:
    house_number: HouseNumber
    street_start_index: int
    requires_exact_match: bool = False


def parse_query(text: str) -> Query:
    for pattern, replacement in _CLEANUPS:
        text = pattern.sub(replacement, text)
    units = [match["id"].upper() if match["id"] else match[0] for match in _UNIT.finditer(text)]
    text = _UNFINISHED_UNIT.sub("", _HYPHEN_BEFORE_LETTER.sub("", _UNIT.sub(" ", text)))
    segments = _drop_addressee([words for words in map(split_words, _SEGMENT_SEPARATOR.split(text)) if words])
    segments = _join_street_segments(segments)
    words = [word for segment in segments for word in (SEPARATOR, *segment)][1:]
    if words[:2] == ["corner", "of"]:
        words = words[2:]
    locality_words = words[_find_street_end(words, segments) :]
    return Query(words=words, unit=", ".join(units) or None, locality_words=locality_words)


def list_house_number_readings(words: list[str]) -> list[HouseNumberReading]:
    """In "3676 A Jay St" the letter belongs to the number, and in "3676 A St" to the street, so both are tried."""
    if len(words) < 2 or not _HOUSE_NUMBER_WORD.fullmatch(words[0]):
        return []
    short_number, long_number = parse_house_number(words[0]), parse_house_number(" ".join(words[:2]))
    if short_number is None or long_number is None:
        return []
    if _FRACTION.fullmatch(words[1]):
        return [HouseNumberReading(long_number, 2)]
    readings = [HouseNumberReading(short_number, 1)]
    if long_number != short_number:
        readings.append(HouseNumberReading(long_number, 2, requires_exact_match=True))
    return readings


def _drop_addressee(segments: list[list[str]]) -> list[list[str]]:
    """A pasted address may start with the name of a person or a business."""
    for index, segment in enumerate(segments):
        if list_house_number_readings(segment) and segment[1] not in ("us", "usa", "united"):
            return segments[index:]
    return segments


def drop_leading_words(words: list[str]) -> list[str]:
    """Return the address in "pickup at 1342 kenyon st", or [] when no number and street follow other words."""
    if list_house_number_readings(words):
        return []
    for index, word in enumerate(words):
        if word.isdecimal():
            has_street = any(later_word in SUFFIXES for later_word in words[index + 2 :])
            is_in_street_name = index == 0 or words[index - 1] in SUFFIXES or words[index - 1] in DIRECTIONS
            return words[index:] if has_street and not is_in_street_name else []
    return []


def _join_street_segments(segments: list[list[str]]) -> list[list[str]]:
    """A comma inside the street address separates nothing: "1342, Kenyon St, NW"."""
    while len(segments) > 1:
        first, second, *rest = segments
        is_number = len(first) == 1 and _HOUSE_NUMBER_WORD.fullmatch(first[0])
        is_street_part = len(second) == 1 and (second[0] in DIRECTIONS or second[0] in SUFFIXES)
        is_quadrant = len(DIRECTIONS.get(second[0], "")) == 2
        if not (is_number or is_street_part or is_quadrant or second[0] in ("jr", "and")):
            break
        segments = [first + second, *rest]
    return segments


def _find_street_end(words: list[str], segments: list[list[str]]) -> int:
    end = len(segments[0]) if segments else 0
    if len(segments) == 1:
        end = next((index + 1 for index, word in enumerate(words) if index >= 2 and word in SUFFIXES), end)
    while end < len(words) and len(words[end]) <= 2 and (words[end] in DIRECTIONS or words[end] in SUFFIXES):
        end += 1
    return end + 1 if words[end:] and len(DIRECTIONS.get(words[end], "")) == 2 else end
