"""Splits text into words. The import and the search share these rules, so both sides agree."""

import re
import unicodedata
from collections.abc import Iterable

from longbed.domains.places.vocabulary import (
    DIRECTIONS,
    NAME_ABBREVIATIONS,
    NAME_PARTICLES,
    ORDINALS,
    STATE_CODES_BY_NAME,
    SUFFIXES,
    TENS,
)

# Stands for a comma in a list of words, so that a street's name does not run on into the city's.
SEPARATOR = ","

_APOSTROPHE = re.compile("['`\u2018\u2019\u02bc]")
_CONJUNCTION = re.compile(r"[&@+]|(?<!\d)/|/(?!\d)")
_INITIALISM = re.compile(r"\b(?:d\. ?c|u\.s\.a|u\.s|n\.[cdhjmy]|s\.[cd])\b\.?")
_JOINED_NUMBER = re.compile(r"(?<=\d)(?=[a-z]{3})")
_WORD = re.compile(r"\d/\d\b|\d+-\d+\b|[a-z0-9]+")
_NUMERIC_ORDINAL = re.compile(r"(\d+)(?:st|nd|rd|th)")

# "NE" is left out, because before a street's name it is a direction.
_STATE_NAMES = {code: name for name, code in STATE_CODES_BY_NAME.items() if code not in DIRECTIONS}
_STATE_CODE = "|".join(_STATE_NAMES)
_ROAD = "(?:road|rd|highway|hwy|route|rte|rt)"
_ROUTE_NUMBER = r" ?(\d{1,4}[a-z]?)\b"
_STATE_AVENUE = re.compile(rf"\b(?:{_STATE_CODE})(?= av(?:e|enue)?\b)")
# Names with several written forms, and the one form that each is indexed and searched under.
_CANONICAL_NAMES = [
    (re.compile(pattern), replacement)
    for pattern, replacement in (
        (r"\b(?:(?:dr|rev) )*(?:m ?l ?k|m ?l king|martin luther king)\b", "martin luther king"),
        (rf"\b(?:(?:county|co) {_ROAD}|cr){_ROUTE_NUMBER}", r"county road \1"),
        (rf"\b(?:farm to market|farm|fm)(?: {_ROAD})?{_ROUTE_NUMBER}", r"fm \1"),
        (rf"\b(?:(?:state|us) {_ROAD}|route|rte|rt|sh|us){_ROUTE_NUMBER}", r"highway \1"),
        (rf"^(\d+) (?:sr|{_STATE_CODE}){_ROUTE_NUMBER}", r"\1 highway \2"),
    )
]


def split_words(text: str) -> list[str]:
    """Return the lowercase ASCII words of text, with "N.W.", "twenty-first" and "Mc Kinley" as one word each."""
    text = _APOSTROPHE.sub("", text).replace("½", " 1/2")
    text = "".join(filter(lambda character: not unicodedata.combining(character), unicodedata.normalize("NFKD", text)))
    text = _INITIALISM.sub(lambda match: re.sub(r"[. ]", "", match[0]) + " ", text.casefold())
    text = " ".join(_WORD.findall(_JOINED_NUMBER.sub(" ", _CONJUNCTION.sub(" and ", text))))
    text = _STATE_AVENUE.sub(lambda match: _STATE_NAMES[match[0]], text)
    for pattern, replacement in _CANONICAL_NAMES:
        text = pattern.sub(replacement, text)
    return _join_compounds(text.split())


def normalize_name_word(word: str) -> str:
    """Return the key that all spellings of a word in a name share: "7" for "7th" and "seventh"."""
    if ordinal := _NUMERIC_ORDINAL.fullmatch(word):
        return ordinal[1]
    if word in ORDINALS:
        return str(ORDINALS[word])
    return NAME_ABBREVIATIONS.get(word) or SUFFIXES.get(word, word).lower()


def normalize_name(words: Iterable[str]) -> tuple[str, ...]:
    return tuple(map(normalize_name_word, words))


def format_ordinal(number: int) -> str:
    suffix = "th" if number % 100 in (11, 12, 13) else {1: "st", 2: "nd", 3: "rd"}.get(number % 10, "th")
    return f"{number}{suffix}"


def _join_compounds(words: list[str]) -> list[str]:
    joined_words: list[str] = []
    for word, next_word in zip(words, [*words[1:], ""], strict=False):
        compound = _build_compound(joined_words[-1], word, next_word) if joined_words else None
        if compound:
            joined_words[-1] = compound
        else:
            joined_words.append(word)
    return joined_words


def _build_compound(first: str, second: str, next_word: str) -> str | None:
    if first in TENS and ORDINALS.get(second, 10) < 10:
        return format_ordinal(TENS[first] + ORDINALS[second])
    if first in NAME_PARTICLES and second.isalpha() and second not in SUFFIXES:
        return first + second
    # Before a suffix, the second word is the street's name: "N E St" is North E Street.
    if DIRECTIONS.get(first) in ("N", "S") and DIRECTIONS.get(second) in ("E", "W") and next_word not in SUFFIXES:
        return first[0] + second[0]
    return None
