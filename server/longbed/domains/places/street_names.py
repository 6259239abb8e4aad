"""Parses a street's name into the parts that all of its spellings share."""

from dataclasses import dataclass

from longbed.domains.places.vocabulary import DIRECTIONS, STATE_CODES_BY_NAME, SUFFIXES
from longbed.domains.places.words import normalize_name, split_words


@dataclass(frozen=True, slots=True)
class StreetName:
    """For "East Capitol Street Southeast": "E", ("capitol",), "St", "SE". An absent part is ""."""

    predirection: str
    words: tuple[str, ...]
    suffix: str
    postdirection: str


def parse_street_name(text: str) -> StreetName:
    words = split_words(text)
    predirection, name_range, suffix, postdirection = _split_parts(words)
    return StreetName(predirection, normalize_name(words[name_range]), suffix, postdirection)


def format_street_name(text: str) -> str:
    """Return the postal form of a name: "E Capitol St SE" for "East Capitol Street Southeast"."""
    words = [
        word
        for word in text.replace(",", " ").replace(".", "").replace(" Junior ", " Jr ").split()
        if word.isprintable()
    ]
    lowercase_words = [word.lower() for word in words]
    predirection, name_range, suffix, postdirection = _split_parts(lowercase_words)
    if predirection and " ".join(lowercase_words[:2]) in STATE_CODES_BY_NAME:
        predirection = words[0]
    return " ".join(filter(None, (predirection, *words[name_range], suffix, postdirection)))


def _split_parts(words: list[str]) -> tuple[str, slice, str, str]:
    """A word is a direction or a suffix only when another word is left for the name, as "E" is in "E St"."""
    start, end = 0, len(words)
    predirection = suffix = postdirection = ""
    is_lettered_avenue = end == 2 and words[0] in SUFFIXES and len(words[1]) == 1
    if end > 1 and words[-1] in DIRECTIONS and not is_lettered_avenue:
        end -= 1
        postdirection = DIRECTIONS[words[end]]
    if end > 1 and words[end - 1] in SUFFIXES:
        end -= 1
        suffix = SUFFIXES[words[end]]
    if end > 1 and words[0] in DIRECTIONS:
        start = 1
        predirection = DIRECTIONS[words[0]]
    return predirection, slice(start, end), suffix, postdirection
