"""Parses search text as far as is possible without map data."""

import re
from dataclasses import dataclass

from longbed.domains.places.house_numbers import HouseNumber, parse_house_number
from longbed.domains.places.vocabulary import DIRECTIONS, SUFFIXES
from longbed.domains.places.words import split_words

_UNIT_ID = r"(?:[a-z]{0,2}-?\d[a-z\d-]*|[a-z]{1,2})\b"
_UNIT = re.compile(
    rf"""
    (?:\b(?:apartment|apt|unit|suite|ste)(?![a-z])[\s.:#]*|\#\s*)(?P<id>{_UNIT_ID})
    | \b(?:building|bldg|floor|fl|lot|room|rm|space)\b[\s.:#]*(?!\d{{5}})(?:\d[a-z\d-]*|[a-z])\b
    | \b\d+(?:st|nd|rd|th)\s+(?:floor|fl)\b
    """,
    re.IGNORECASE | re.VERBOSE | re.ASCII,
)
_UNFINISHED_UNIT = re.compile(r"(?<=[\s,])(?:apartment|apt?|unit|suite|ste)[\s.:#]*$", re.IGNORECASE)
_PARENTHESES = re.compile(r"\([^)]*\)?")
_SEGMENT_SEPARATOR = re.compile(r"[,;\n\r]")
_HOUSE_NUMBER_WORD = re.compile(r"\d{1,6}(?:[a-z]|-\d+)?")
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
    units = [match["id"].upper() if match["id"] else match[0] for match in _UNIT.finditer(text)]
    text = _UNFINISHED_UNIT.sub("", _UNIT.sub(" ", _PARENTHESES.sub(" ", text)))
    segments = _drop_addressee([words for words in map(split_words, _SEGMENT_SEPARATOR.split(text)) if words])
    words = [word for segment in segments for word in segment]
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


def _find_street_end(words: list[str], segments: list[list[str]]) -> int:
    end = len(segments[0]) if segments else 0
    if len(segments) == 1:
        end = next((index + 1 for index, word in enumerate(words) if index >= 2 and word in SUFFIXES), end)
    while end < len(words) and len(words[end]) <= 2 and (words[end] in DIRECTIONS or words[end] in SUFFIXES):
        end += 1
    return end + 1 if words[end:] and len(DIRECTIONS.get(words[end], "")) == 2 else end
