"""Address search: tries each reading of the text in each area, and returns the cheapest results."""

from operator import itemgetter
from pathlib import Path

from sqlalchemy.ext.asyncio import AsyncSession

from longbed.core.geo import Located
from longbed.domains.places.address_search import search_addresses
from longbed.domains.places.candidates import AreaSearch, Candidate, build_place
from longbed.domains.places.coordinates import parse_coordinate
from longbed.domains.places.gazetteer import gazetteer_cache
from longbed.domains.places.locality_index import Verdict
from longbed.domains.places.name_search import search_intersections, search_stores, search_streets
from longbed.domains.places.query import Query, drop_leading_words, list_house_number_readings, parse_query
from longbed.domains.places.schemas import Place, PlaceSuggestions
from longbed.domains.places.service import find_place_at
from longbed.domains.service_areas.snapshots import list_area_snapshots

MAX_RESULT_COUNT = 8
# Results that cost this much more than the best one are noise.
MAX_COST_SPREAD = 0.9
# Below the cost of a completed word: it orders equal matches, and never puts a guess before an exact address.
OUT_OF_AREA_COST = 0.2


async def list_suggestions(
    session: AsyncSession, *, map_directory: Path, text: str, position: Located | None
) -> PlaceSuggestions:
    if coordinate := parse_coordinate(text):
        place = await find_place_at(session, map_directory=map_directory, coordinate=coordinate, position=position)
        return PlaceSuggestions(items=[place], unit=None, is_out_of_area=not place.in_service_area)
    query = parse_query(text)
    areas = await list_area_snapshots(session)
    searches = [
        AreaSearch(area.map_import_id, await gazetteer_cache.get_value(map_directory, area), areas, position)
        for area in areas
        if area.map_import_id
    ]
    results = [(candidate, search) for search in searches for candidate in await _search_area(session, search, query)]
    results.sort(key=lambda result: result[0].cost)
    places = _build_places(results)
    is_out_of_area = not any(place.in_service_area for place in places) and all(
        search.match_locality(tuple(query.locality_words)).verdict != Verdict.LOCAL for search in searches
    )
    unit = query.unit or (results[0][0].unit if results else None)
    return PlaceSuggestions(items=places, unit=unit, is_out_of_area=is_out_of_area)


async def _search_area(session: AsyncSession, search: AreaSearch, query: Query) -> list[Candidate]:
    candidates = search_streets(search, words=query.words) + search_stores(search, words=query.words)
    candidates += await search_intersections(session, search, words=query.words)
    address_words = query.words if candidates else drop_leading_words(query.words) or query.words
    for reading in list_house_number_readings(address_words):
        candidates += await search_addresses(session, search, words=address_words, reading=reading)
    return candidates


def _build_places(cheapest_first: list[tuple[Candidate, AreaSearch]]) -> list[Place]:
    """Of the places that a user could not tell apart, such as the buildings of one campus, the first is kept."""
    ranked_places: dict[tuple[object, ...], tuple[float, Place]] = {}
    for candidate, search in cheapest_first:
        if len(ranked_places) == MAX_RESULT_COUNT or candidate.cost > cheapest_first[0][0].cost + MAX_COST_SPREAD:
            break
        place = build_place(candidate, gazetteer=search.gazetteer, areas=search.areas, position=search.position)
        cost = candidate.cost + (0 if place.in_service_area else OUT_OF_AREA_COST)
        vicinity = place.neighborhood or place.postcode or (round(place.lat, 2), round(place.lng, 2))
        key = (place.label, vicinity, place.service_area_id)
        ranked_places.setdefault(key, (cost, place))
    return [place for _, place in sorted(ranked_places.values(), key=itemgetter(0))]
