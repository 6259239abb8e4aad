"""Finds the known words that a typed word can stand for: itself, a completion or a correction."""

from bisect import bisect_left
from collections import defaultdict
from collections.abc import Iterable
from itertools import pairwise

from rapidfuzz import process
from rapidfuzz.distance import OSA

from longbed.domains.places.vocabulary import DIRECTIONS, NAME_ABBREVIATIONS, ORDINALS, SUFFIXES
from longbed.domains.places.words import format_ordinal, normalize_name_word

PREFIX_COST = 0.3
TYPO_COST = 0.6
# For a name cut short before its suffix: "Mass Ave".
SHORTENED_COST = 0.9
# For a typo that is itself a word of another name: "Capital" for "Capitol".
KNOWN_WORD_TYPO_COST = 0.9
MIN_SHORTENED_LENGTH = 3
MIN_LENGTH_FOR_ONE_TYPO = 4
MIN_LENGTH_FOR_TWO_TYPOS = 8

type KeyCosts = dict[str, float]
"""The cost of reading one typed word as each key. Name keys are lowercase; suffix and direction keys are not."""


class WordIndex:
    def __init__(self, name_keys: Iterable[str]) -> None:
        keys = {key for key in name_keys if key == key.lower()}
        ordinals = [format_ordinal(int(key)) for key in keys if key.isdecimal()]
        keys_by_spelling: defaultdict[str, set[str]] = defaultdict(set)
        for spelling in (*keys, *ordinals, *ORDINALS, *NAME_ABBREVIATIONS, *SUFFIXES):
            if (key := normalize_name_word(spelling)) in keys:
                keys_by_spelling[spelling].add(key)
        for spelling, key in (SUFFIXES | DIRECTIONS).items():
            keys_by_spelling[spelling].add(key)
        self._keys_by_spelling = dict(keys_by_spelling)
        self._spellings = sorted(keys_by_spelling)

    def match_words(self, words: list[str], *, is_complete: bool = False) -> list[KeyCosts]:
        return [
            self._match_word(word, next_word, allows_prefix=not next_word and not is_complete)
            for word, next_word in pairwise([*words, ""])
        ]

    def _match_word(self, word: str, next_word: str, *, allows_prefix: bool) -> KeyCosts:
        costs: KeyCosts = {}
        if next_word in SUFFIXES and len(word) >= MIN_SHORTENED_LENGTH and word.isalpha() and word not in DIRECTIONS:
            costs |= self._assign_cost(self._find_completions(word), SHORTENED_COST)
        if word not in self._keys_by_spelling:
            max_distance = 2 if len(word) >= MIN_LENGTH_FOR_TWO_TYPOS else 1
            costs |= self._assign_cost(self._find_corrections(word, max_distance=max_distance), TYPO_COST)
        elif word not in SUFFIXES and word not in DIRECTIONS and word not in ORDINALS:
            costs |= self._assign_cost(self._find_corrections(word, max_distance=1), KNOWN_WORD_TYPO_COST)
        if allows_prefix:
            costs |= self._assign_cost(self._find_completions(word), PREFIX_COST)
        return costs | dict.fromkeys((*self._keys_by_spelling.get(word, ()), normalize_name_word(word)), 0.0)

    def _assign_cost(self, spellings: list[str], cost: float) -> KeyCosts:
        return {key: cost for spelling in spellings for key in self._keys_by_spelling[spelling]}

    def _find_completions(self, prefix: str) -> list[str]:
        return self._spellings[bisect_left(self._spellings, prefix) : bisect_left(self._spellings, prefix + "~")]

    def _find_corrections(self, word: str, *, max_distance: int) -> list[str]:
        """Return the closest other spellings. A number is never corrected: 14th and 19th are different streets."""
        if len(word) < MIN_LENGTH_FOR_ONE_TYPO or not word.isalpha():
            return []
        matches = process.extract(word, self._spellings, scorer=OSA.distance, score_cutoff=max_distance, limit=None)
        matches = [match for match in matches if match[0] != word]
        return [spelling for spelling, distance, _ in matches if distance == matches[0][1]]
