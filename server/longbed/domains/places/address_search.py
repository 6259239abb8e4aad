"""Finds "1342 Kenyon St NW": the street in memory first, then the number in PostgreSQL."""

import math
from dataclasses import replace

from sqlalchemy.ext.asyncio import AsyncSession

from longbed.domains.places.address_table import AddressRow, find_addresses, find_neighboring_addresses
from longbed.domains.places.candidates import AreaSearch, Candidate
from longbed.domains.places.house_numbers import HouseNumber, convert_to_block_number
from longbed.domains.places.interpolation import Estimate, estimate_position
from longbed.domains.places.query import HouseNumberReading
from longbed.domains.places.schemas import PlaceKind
from longbed.domains.places.street_index import StreetMatch, index_cheapest_matches

# For "233 1/2" or "233B" when "233" was typed.
NUMBER_VARIANT_COST = 0.3
APPROXIMATE_COST = 0.5
MAX_NUMBER_GAP_COST = 0.3
HALF_COST_NUMBER_GAP = 200
# A position is estimated only on a street that the text names well, and only on the best few.
MAX_COST_FOR_ESTIMATE = 1.0
MAX_ESTIMATE_COUNT = 4
SIMILAR_COST_SPREAD = 0.25


async def search_addresses(
    session: AsyncSession, search: AreaSearch, *, words: list[str], reading: HouseNumberReading
) -> list[Candidate]:
    matches = search.match_streets(words[reading.street_start_index :])
    block_reading = replace(reading, house_number=convert_to_block_number(reading.house_number))
    if block_reading == reading:
        return await _search_on_streets(session, search, matches, reading)
    block_matches = [match for match in matches if match.street.has_block_numbers]
    other_matches = [match for match in matches if not match.street.has_block_numbers]
    candidates = await _search_on_streets(session, search, block_matches, block_reading)
    return candidates + await _search_on_streets(session, search, other_matches, reading)


async def _search_on_streets(
    session: AsyncSession, search: AreaSearch, matches: list[StreetMatch], reading: HouseNumberReading
) -> list[Candidate]:
    matches_by_id = index_cheapest_matches(matches)
    if not matches_by_id:
        return []
    typed = reading.house_number
    rows = await find_addresses(
        session, map_import_id=search.map_import_id, street_ids=list(matches_by_id), number=typed.number
    )
    rows = [row for row in rows if typed.text in (row.house_number, str(row.number))]
    candidates = [item for row in rows for item in _rank_address(search, matches_by_id[row.street_id], row, typed)]
    if reading.requires_exact_match:
        return candidates
    exact_matches = [matches_by_id[row.street_id] for row in rows if _is_exact(row, typed)]
    best_exact_cost = min((match.cost for match in exact_matches), default=math.inf)
    resolved_names = {match.street.name for match in exact_matches if match.cost == best_exact_cost}
    unresolved_matches = [
        match
        for match in matches_by_id.values()
        if match.cost <= min(best_exact_cost, MAX_COST_FOR_ESTIMATE)
        and (match.street.name not in resolved_names or match.cost < best_exact_cost)
    ]
    if unresolved_matches:
        candidates += await _estimate_addresses(session, search, unresolved_matches, typed, best_exact_cost)
    return candidates


def _is_exact(row: AddressRow, typed: HouseNumber) -> bool:
    """People leave the hyphen out of a block number: "3712" for "37-12"."""
    return typed.text in (row.house_number, row.house_number.replace("-", ""))


def _rank_address(search: AreaSearch, match: StreetMatch, row: AddressRow, typed: HouseNumber) -> list[Candidate]:
    candidate = Candidate(PlaceKind.ADDRESS, f"{row.house_number} {match.street.label}", row.lat, row.lng)
    candidate.postcode = row.postcode
    candidate.cost = 0 if _is_exact(row, typed) else NUMBER_VARIANT_COST
    return search.rank_candidate(candidate, match)


async def _estimate_addresses(
    session: AsyncSession, search: AreaSearch, matches: list[StreetMatch], typed: HouseNumber, best_exact_cost: float
) -> list[Candidate]:
    matches = sorted(matches, key=lambda match: search.compute_cost(match.street, match))[:MAX_ESTIMATE_COUNT]
    rows = await find_neighboring_addresses(
        session,
        map_import_id=search.map_import_id,
        street_ids=[match.street.id for match in matches],
        number=typed.number,
    )
    candidates = []
    for match in matches:
        street = match.street
        neighbors = [row for row in rows if row.street_id == street.id]
        estimate = (
            estimate_position(typed.number, neighbors)
            if neighbors
            else Estimate(street.lat, street.lng, HALF_COST_NUMBER_GAP)
        )
        # When a similarly good street has the number, the others are offered without it.
        if best_exact_cost <= match.cost + SIMILAR_COST_SPREAD:
            candidate = Candidate(PlaceKind.STREET, street.label, estimate.lat, estimate.lng)
        else:
            candidate = Candidate(PlaceKind.ADDRESS, f"{typed.text} {street.label}", estimate.lat, estimate.lng)
        candidate.is_approximate = True
        gap_share = estimate.number_gap / (estimate.number_gap + HALF_COST_NUMBER_GAP)
        candidate.cost = APPROXIMATE_COST + MAX_NUMBER_GAP_COST * gap_share
        candidates += search.rank_candidate(candidate, match)
    return candidates
