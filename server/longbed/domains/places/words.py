"""Splits text into words. The import and the search share these rules, so both sides agree."""

import re
import unicodedata
from collections.abc import Iterable

from longbed.domains.places.vocabulary import DIRECTIONS, NAME_ABBREVIATIONS, NAME_PARTICLES, ORDINALS, SUFFIXES, TENS

_APOSTROPHE = re.compile("['`\u2018\u2019\u02bc]")
_CONJUNCTION = re.compile(r"[&@+]|(?<!\d)/|/(?!\d)")
_INITIALISM = re.compile(r"\b(?:d\. ?c|u\.s\.a|u\.s|n\.[cdhjmy]|s\.[cd])\b\.?")
_JOINED_NUMBER = re.compile(r"(?<=\d)(?=[a-z]{3})")
_WORD = re.compile(r"\d/\d\b|\d+-\d+\b|[a-z0-9]+")
_NUMERIC_ORDINAL = re.compile(r"(\d+)(?:st|nd|rd|th)")


def split_words(text: str) -> list[str]:
    """Return the lowercase ASCII words of text, with "N.W.", "twenty-first" and "Mc Kinley" as one word each."""
    text = _APOSTROPHE.sub("", text).replace("½", " 1/2")
    text = "".join(filter(lambda character: not unicodedata.combining(character), unicodedata.normalize("NFKD", text)))
    text = _INITIALISM.sub(lambda match: re.sub(r"[. ]", "", match[0]) + " ", text.casefold())
    text = re.sub(r"\bmlk\b", "martin luther king", _CONJUNCTION.sub(" and ", text))
    return _join_compounds(_WORD.findall(_JOINED_NUMBER.sub(" ", text)))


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
