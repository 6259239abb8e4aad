"""Decides whether the words after a street name a place in the service area."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from enum import Enum, auto

from rapidfuzz import process
from rapidfuzz.distance import OSA

from longbed.core.geo import Located, compute_distance_m
from longbed.domains.places.records import Locality
from longbed.domains.places.trailing_words import parse_trailing_words
from longbed.domains.places.vocabulary import CARDINAL_DIRECTIONS, STATE_CODES
from longbed.domains.places.words import SEPARATOR, normalize_name, split_words

MIN_LENGTH_FOR_TYPO = 7
MIN_SHORTENED_CITY_LENGTH = 4
POSTCODE_REGION_LENGTH = 3


class Verdict(Enum):
    LOCAL = auto()
    FOREIGN = auto()
    UNKNOWN = auto()


@dataclass(frozen=True, slots=True)
class LocalityMatch:
    verdict: Verdict
    center: Locality | None = None
    """The most specific locality that was typed; results near it rank first."""
    unit: str | None = None
    """A unit typed with no designator, as in "924 5th St NE 3C"."""


def build_name_key(words: Sequence[str]) -> str:
    if len(words) > 1:
        words = [CARDINAL_DIRECTIONS.get(words[0], words[0]), *words[1:]]
    return " ".join(normalize_name(words))


def parse_name_key(text: str) -> str:
    return build_name_key(split_words(text))


class LocalityIndex:
    def __init__(self, localities: list[Locality]) -> None:
        # Of two localities with one name, the later entry stays: a local one, and among those a city.
        ordered = sorted(localities, key=lambda locality: (locality.is_local, locality.kind == "city"))
        self._names = {locality.key: locality for locality in ordered if locality.kind in ("city", "neighborhood")}
        self._states = {locality.key: locality for locality in ordered if locality.kind == "state"}
        self._postcodes = {locality.key: locality for locality in ordered if locality.kind == "postcode"}
        self._local_names = [key for key, locality in self._names.items() if locality.is_local]
        self._local_cities = [key for key in self._local_names if self._names[key].kind == "city"]
        self._local_states = [
            spelling for spelling, code in STATE_CODES.items() if code in self._states and self._states[code].is_local
        ]
        self._local_postcode_regions = {
            key[:POSTCODE_REGION_LENGTH] for key, locality in self._postcodes.items() if locality.is_local
        }
        self._local_codes = {key for key, locality in (self._states | self._postcodes).items() if locality.is_local}

    def match_locality(self, words: Sequence[str], is_in_area: Callable[[float, float], bool]) -> LocalityMatch:
        """is_in_area(lat, lng) tests the current boundary, which may have grown since the import."""
        match = self._match_all_words(words, is_in_area)
        if match.verdict == Verdict.UNKNOWN and (note_index := self._find_note_index(words)):
            return self._match_all_words(words[:note_index], is_in_area)
        return match

    def _find_note_index(self, words: Sequence[str]) -> int | None:
        """Unknown words are a note when they follow a local state or ZIP code, or a local city and a comma."""
        segment_index = 0
        for index, word in enumerate(words):
            if word in self._local_codes:
                return index + 1
            if word == SEPARATOR:
                if build_name_key(words[segment_index:index]) in self._local_cities:
                    return index
                segment_index = index + 1
        return None

    def _match_all_words(self, words: Sequence[str], is_in_area: Callable[[float, float], bool]) -> LocalityMatch:
        unit, locality_words, postcode = parse_trailing_words(words)
        name_words, state = self._split_state(locality_words)

        def is_local(locality: Locality | None) -> bool:
            return locality is not None and (locality.is_local or is_in_area(locality.lat, locality.lng))

        named_locality = self._find_name(name_words, allows_prefix=not state and not postcode)
        postcode_locality = self._postcodes.get(postcode or "")
        is_foreign_state = bool(state and self._local_states) and not is_local(self._states.get(state or ""))
        is_foreign_postcode = not is_local(postcode_locality) and self._is_foreign_postcode(postcode)
        # A local city with its state outweighs a mistyped ZIP code. A name alone does not: other places share it.
        is_local_city = named_locality is not None and named_locality.kind == "city" and is_local(named_locality)
        if is_foreign_state or (is_foreign_postcode and not (is_local_city and state)):
            verdict = Verdict.FOREIGN
        elif named_locality:
            verdict = Verdict.LOCAL if is_local(named_locality) else Verdict.FOREIGN
        elif is_local(postcode_locality) or not name_words:
            verdict = Verdict.LOCAL
        else:
            verdict = Verdict.FOREIGN if state or postcode else Verdict.UNKNOWN
        return LocalityMatch(verdict, postcode_locality or named_locality, unit)

    def find_nearest_city(self, location: Located) -> Locality | None:
        cities = (self._names[key] for key in self._local_cities)
        return min(cities, key=lambda city: compute_distance_m(location, city), default=None)

    def _split_state(self, words: list[str]) -> tuple[list[str], str | None]:
        """Return the words of the city and the state's code. A known city wins over a state of the same name."""
        key = build_name_key(words)
        # "Wa" on the way to "Washington" is not the state, unless that state is in the extract.
        is_city_prefix = key not in self._states and any(city.startswith(key) for city in self._local_cities)
        if key in self._names or is_city_prefix:
            return words, None
        for index in range(max(len(words) - 3, 0), len(words)):
            ending = " ".join(words[index:])
            if ending in STATE_CODES:
                return words[:index], STATE_CODES[ending]
            is_after_city = build_name_key(words[:index]) in self._names
            if is_after_city and any(spelling.startswith(ending) for spelling in self._local_states):
                return words[:index], None
        return words, None

    def _find_name(self, words: list[str], *, allows_prefix: bool) -> Locality | None:
        key = build_name_key(words)
        if not key or key in self._names:
            return self._names.get(key)
        for index in range(1, len(words)):
            # A neighborhood followed by its city.
            if build_name_key(words[index:]) in self._local_cities and build_name_key(words[:index]) in self._names:
                return self._names[build_name_key(words[:index])]
        if allows_prefix and (completions := [name for name in self._local_names if name.startswith(key)]):
            return self._names[completions[-1]]
        # A one-word city cut short: "Phila, PA".
        shortened_cities = [city for city in self._local_cities if city.startswith(key) and " " not in city]
        if shortened_cities and len(key) >= MIN_SHORTENED_CITY_LENGTH:
            return self._names[shortened_cities[-1]]
        if len(key) < MIN_LENGTH_FOR_TYPO:
            return None
        correction = process.extractOne(key, self._local_names, scorer=OSA.distance, score_cutoff=1)
        return self._names[correction[0]] if correction else None

    def _is_foreign_postcode(self, postcode: str | None) -> bool:
        """Map data lacks many postcodes, so an unseen one is judged by its leading digits."""
        if postcode is None or postcode in self._postcodes:
            return postcode is not None
        regions = self._local_postcode_regions
        return bool(regions) and postcode[:POSTCODE_REGION_LENGTH] not in regions
