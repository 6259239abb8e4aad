"""Matches typed words to streets. A match's cost is 0 for the full name and grows with each difference."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import dataclass

from longbed.domains.places.records import Street
from longbed.domains.places.street_names import StreetName
from longbed.domains.places.vocabulary import DIRECTIONS, OPTIONAL_NAME_WORDS, SUFFIXES
from longbed.domains.places.word_index import KeyCosts, WordIndex
from longbed.domains.places.words import SEPARATOR

OMITTED_PART_COST = 0.05
OMITTED_PREDIRECTION_COST = 0.15
# These three exceed the cost of an estimate, so the typed street ranks above a similar one that has the number.
MOVED_DIRECTION_COST = 0.85
UNKNOWN_PART_COST = 0.85
SKIPPED_WORD_COST = 0.85
WRONG_SUFFIX_COST = 1.2
# Above the cost of a completed word, so that a street's own name ranks first while it is typed.
ALTERNATE_NAME_COST = 0.35
MAX_MATCH_COST = 1.9
MIN_JOINED_WORD_LENGTH = 3


@dataclass(frozen=True, slots=True)
class StreetMatch:
    street: Street
    cost: float
    remaining_words: tuple[str, ...]


@dataclass(frozen=True, slots=True, eq=False)
class _NamedStreet:
    street: Street
    name: StreetName


class StreetIndex:
    def __init__(self, streets: list[Street]) -> None:
        entries = [_NamedStreet(street, name) for street in streets for name in (street.name, *street.alternate_names)]
        entries_by_key: defaultdict[str, list[_NamedStreet]] = defaultdict(list)
        for entry in entries:
            for key in set(entry.name.words):
                entries_by_key[key].append(entry)
        self._entries_by_key = dict(entries_by_key)
        self._words_by_joined_name = {
            "".join(entry.name.words): entry.name.words for entry in entries if _can_join(entry.name.words)
        }
        self._word_index = WordIndex(entries_by_key)

    def match_streets(self, words: list[str], *, is_complete: bool = False) -> list[StreetMatch]:
        """Return every street that the first words name. Unless is_complete, the last word may be a prefix."""
        spacings = self._list_spacings(words)
        return [match for spacing in spacings for match in self._match_words(spacing, is_complete=is_complete)]

    def _list_spacings(self, words: list[str]) -> list[list[str]]:
        """Return words, and its variants where the map has "Lakeshore" for "lake shore" or the reverse."""
        spacings = [words]
        for index in (0, 1) if words and words[0] in DIRECTIONS else (0,):
            pair = words[index : index + 2]
            if _can_join(pair) and "".join(pair) in self._entries_by_key:
                spacings.append([*words[:index], "".join(pair), *words[index + 2 :]])
            if pair and pair[0] in self._words_by_joined_name:
                spacings.append([*words[:index], *self._words_by_joined_name[pair[0]], *words[index + 1 :]])
        return spacings

    def _match_words(self, words: list[str], *, is_complete: bool) -> list[StreetMatch]:
        key_costs = self._word_index.match_words(words, is_complete=is_complete)
        name_start_indexes = (0, 1) if len(words) > 1 and words[0] in DIRECTIONS else (0,) if words else ()
        matches = []
        for name_start_index in name_start_indexes:
            keys = key_costs[name_start_index]
            for entry in dict.fromkeys(entry for key in keys for entry in self._entries_by_key.get(key, ())):
                alignment = _Alignment(entry, words, key_costs)
                if alignment.align_words(has_leading_direction=name_start_index == 1):
                    matches.append(StreetMatch(entry.street, alignment.cost, tuple(words[alignment.index :])))
        return matches


def index_cheapest_matches(matches: Iterable[StreetMatch]) -> dict[int, StreetMatch]:
    """Return each street's cheapest match, by street id."""
    return {match.street.id: match for match in sorted(matches, key=lambda match: -match.cost)}


def _can_join(words: Sequence[str]) -> bool:
    return len(words) == 2 and all(len(word) >= MIN_JOINED_WORD_LENGTH and word.isalpha() for word in words)


def _is_identifier(word: str) -> bool:
    """Whether word is a number or a letter, as in "County Road 12" and "Avenue K"."""
    return word[:1].isdecimal() or (len(word) == 1 and word.isalpha())


class _Alignment:
    """Consumes typed words from the left, one part of a street's name at a time."""

    def __init__(self, entry: _NamedStreet, words: list[str], key_costs: list[KeyCosts]) -> None:
        self.name = entry.name
        self.label = entry.street.label
        self.words = words
        self.key_costs = key_costs
        self.index = 0
        self.is_alternate_name = entry.name is not entry.street.name
        self.cost = ALTERNATE_NAME_COST if self.is_alternate_name else 0.0

    def align_words(self, *, has_leading_direction: bool) -> bool:
        if has_leading_direction:
            if not self._consume_direction(self.name.predirection, self.name.postdirection):
                return False
        elif self.name.predirection:
            # A label spells its direction out when it is part of the name, as in "West Virginia Ave".
            is_abbreviated = self.label.startswith(f"{self.name.predirection} ")
            self.cost += OMITTED_PREDIRECTION_COST if is_abbreviated else SKIPPED_WORD_COST
        if not self._consume_name():
            return False
        self._consume_suffix()
        if not self._consume_direction(self.name.postdirection, self.name.predirection):
            # A typed direction is never replaced by another.
            if self._is_at_direction():
                return False
            self.cost += OMITTED_PART_COST if self.name.postdirection else 0
        return self.cost <= MAX_MATCH_COST

    def _get_next_word(self) -> str:
        return self.words[self.index] if self.index < len(self.words) else ""

    def _consume_key(self, key: str, extra_cost: float = 0.0) -> bool:
        if self.index == len(self.words) or key not in self.key_costs[self.index]:
            return False
        self._consume_word(self.key_costs[self.index][key] + extra_cost)
        return True

    def _consume_word(self, cost: float) -> None:
        self.cost += cost
        self.index += 1

    def _consume_name(self) -> bool:
        """Return False when another number or letter replaces the name's own, or an alternate name is incomplete."""
        for key in self.name.words:
            if self._consume_key(key):
                continue
            if _is_identifier(key) and _is_identifier(self._get_next_word()):
                return False
            # Otherwise "1230 H" would list every street that carries a highway.
            if self.is_alternate_name and key not in OPTIONAL_NAME_WORDS:
                return False
            is_initial = len(key) == 1 and key.isalpha() and len(self.name.words) > 1
            is_optional = self.index == len(self.words) or key in OPTIONAL_NAME_WORDS or is_initial
            self.cost += OMITTED_PART_COST if is_optional else SKIPPED_WORD_COST
        if self._get_next_word() in ("jr", "junior"):
            self._consume_word(OMITTED_PART_COST)
        return True

    def _consume_suffix(self) -> None:
        if self._consume_key(self.name.suffix):
            return
        if self._get_next_word() in SUFFIXES:
            self._consume_word(WRONG_SUFFIX_COST if self.name.suffix else UNKNOWN_PART_COST)
        elif self.name.suffix:
            self.cost += OMITTED_PART_COST

    def _consume_direction(self, direction: str, opposite_end_direction: str) -> bool:
        if direction:
            return self._consume_key(direction)
        if opposite_end_direction:
            return self._consume_key(opposite_end_direction, MOVED_DIRECTION_COST)
        if self._is_at_direction():
            self._consume_word(UNKNOWN_PART_COST)
            return True
        return False

    def _is_at_direction(self) -> bool:
        """Whether the next word is a direction, and not the start of a city such as "East Orange"."""
        word = self._get_next_word()
        is_followed = self.words[self.index + 1 : self.index + 2] not in ([], [SEPARATOR])
        starts_city = word in ("north", "south", "east", "west") and self.index > 0 and is_followed
        return word in DIRECTIONS and not starts_city
