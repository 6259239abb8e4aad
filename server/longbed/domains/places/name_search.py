"""Finds places that are typed with no house number: streets, intersections and stores."""

from sqlalchemy.ext.asyncio import AsyncSession

from longbed.domains.places.address_table import find_intersections
from longbed.domains.places.candidates import AreaSearch, Candidate
from longbed.domains.places.schemas import PlaceKind
from longbed.domains.places.street_index import index_cheapest_matches

CONJUNCTIONS = ("and", "at", "near")
STORE_COST = 0.1


def search_streets(search: AreaSearch, *, words: list[str]) -> list[Candidate]:
    candidates = []
    for match in search.match_streets(words):
        if not set(CONJUNCTIONS).isdisjoint(match.remaining_words[:1]):
            continue
        street = match.street
        candidate = Candidate(PlaceKind.STREET, street.label, street.lat, street.lng, is_approximate=True)
        candidates += search.rank_candidate(candidate, match)
    return candidates


def search_stores(search: AreaSearch, *, words: list[str]) -> list[Candidate]:
    candidates = []
    for match in search.filter_matches(search.gazetteer.store_index.match_stores(words)):
        store = match.store
        candidate = Candidate(
            PlaceKind.STORE, store.street_address, store.lat, store.lng, store.name, store.postcode, cost=STORE_COST
        )
        candidates += search.rank_candidate(candidate, match)
    return candidates


async def search_intersections(session: AsyncSession, search: AreaSearch, *, words: list[str]) -> list[Candidate]:
    split_index = next((index for index, word in enumerate(words) if word in CONJUNCTIONS), None)
    if split_index is None:
        return []
    first_matches = search.gazetteer.street_index.match_streets(words[:split_index], is_complete=True)
    second_matches = search.match_streets(words[split_index + 1 :])
    first_by_id = index_cheapest_matches(match for match in first_matches if not match.remaining_words)
    second_by_id = index_cheapest_matches(second_matches)
    if not first_by_id or not second_by_id:
        return []
    rows = await find_intersections(
        session, map_import_id=search.map_import_id, first_ids=list(first_by_id), second_ids=list(second_by_id)
    )
    candidates = []
    for row in rows:
        first, second = first_by_id[row.first_street_id], second_by_id[row.second_street_id]
        street_address = f"{first.street.label} & {second.street.label}"
        candidate = Candidate(PlaceKind.INTERSECTION, street_address, row.lat, row.lng, cost=first.cost)
        candidates += search.rank_candidate(candidate, second)
    return candidates
