"""Matches typed words to stores, by name or brand and optionally by street: "home depot rhode island"."""

from collections import defaultdict
from dataclasses import dataclass

from longbed.domains.places.records import Store
from longbed.domains.places.street_names import parse_street_name
from longbed.domains.places.vocabulary import OPTIONAL_NAME_WORDS
from longbed.domains.places.word_index import KeyCosts, WordIndex
from longbed.domains.places.words import SEPARATOR, normalize_name, split_words

UNTYPED_WORD_COST = 0.2
STREET_WORD_COST = 0.35
DESCRIPTIVE_WORD_COST = 0.5
FILLER_WORDS = OPTIONAL_NAME_WORDS | {"at", "in", "near", "on", SEPARATOR}
# Other maps and storefronts add these to a name: "Costco Wholesale".
DESCRIPTIVE_WORDS = frozenset({"home", "improvement", "market", "shop", "store", "supercenter", "wholesale"})


@dataclass(frozen=True, slots=True)
class StoreMatch:
    store: Store
    cost: float
    remaining_words: tuple[str, ...]


@dataclass(frozen=True, slots=True)
class _IndexedStore:
    store: Store
    name_word_count: int
    name_keys: frozenset[str]
    street_keys: frozenset[str]


class StoreIndex:
    def __init__(self, stores: list[Store]) -> None:
        indexed_stores = [_index_store(store) for store in stores]
        stores_by_key: defaultdict[str, list[_IndexedStore]] = defaultdict(list)
        for indexed_store in indexed_stores:
            for key in indexed_store.name_keys:
                stores_by_key[key].append(indexed_store)
        self._stores_by_key = dict(stores_by_key)
        self._word_index = WordIndex([*stores_by_key, *(key for entry in indexed_stores for key in entry.street_keys)])

    def match_stores(self, words: list[str]) -> list[StoreMatch]:
        words = _drop_filler_words(words)
        if not words:
            return []
        key_costs = self._word_index.match_words(words)
        entries = {entry.store.id: entry for key in key_costs[0] for entry in self._stores_by_key.get(key, ())}
        return [_match_store(entry, words, key_costs) for entry in entries.values()]


def _drop_filler_words(words: list[str]) -> list[str]:
    return [word for word in words if word not in FILLER_WORDS]


def _index_store(store: Store) -> _IndexedStore:
    name_words = _drop_filler_words(split_words(store.name))
    name_keys = frozenset(normalize_name([*name_words, "".join(name_words), *split_words(store.brand)]))
    street = parse_street_name(store.street_address)
    street_keys = {street.predirection, *street.words, street.suffix, street.postdirection} - {""}
    return _IndexedStore(store, len(name_words), name_keys, frozenset(street_keys))


def _match_store(entry: _IndexedStore, words: list[str], key_costs: list[KeyCosts]) -> StoreMatch:
    cost, name_word_count, other_word_count = 0.0, 0, 0
    for word, costs in zip(words, key_costs, strict=True):
        if name_costs := [costs[key] for key in entry.name_keys if key in costs]:
            cost += min(name_costs)
            name_word_count += 1
        elif street_costs := [costs[key] for key in entry.street_keys if key in costs]:
            cost += min(street_costs) + STREET_WORD_COST
            other_word_count += 1
        elif word in DESCRIPTIVE_WORDS:
            cost += DESCRIPTIVE_WORD_COST
            other_word_count += 1
        else:
            break
    cost += UNTYPED_WORD_COST * max(entry.name_word_count - name_word_count, 0)
    return StoreMatch(entry.store, cost, tuple(words[name_word_count + other_word_count :]))
