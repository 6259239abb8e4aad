"""Turns an extract into the records and table rows that address search reads."""

from collections import defaultdict
from collections.abc import Iterator
from dataclasses import dataclass
from itertools import permutations
from statistics import fmean

import shapely

from longbed.domains.map_import.extract import Extract, Site
from longbed.domains.map_import.locality_builder import build_localities, parse_postcode
from longbed.domains.map_import.street_builder import build_streets
from longbed.domains.map_import.street_groups import StreetGroup
from longbed.domains.map_import.town_index import TownIndex
from longbed.domains.places.address_table import AddressRow, IntersectionRow
from longbed.domains.places.house_numbers import convert_to_block_number, parse_house_number_tag
from longbed.domains.places.nearest_index import NearestIndex
from longbed.domains.places.records import GazetteerRecords, Store, Street

# About 50 m. A building and the shops inside it repeat one address; another building further away is another door.
DUPLICATE_DISTANCE_DEGREES = 0.0005
MAX_STORE_ADDRESS_DISTANCE_M = 40
MAX_STORE_STREET_DISTANCE_M = 1000


@dataclass(frozen=True, slots=True)
class SearchIndex:
    records: GazetteerRecords
    addresses: list[AddressRow]
    intersections: list[IntersectionRow]


def build_search_index(extract: Extract, *, boundary: shapely.MultiPolygon, area_name: str) -> SearchIndex:
    center_lat = boundary.centroid.y
    street_groups = build_streets(
        extract.roads, _select_addressed_sites(extract), TownIndex(extract, center_lat=center_lat)
    )
    streets = [street for street, _ in street_groups]
    addresses = [row for street, group in street_groups for row in _build_address_rows(street, group.sites)]
    records = GazetteerRecords(
        center_lat=center_lat,
        streets=streets,
        stores=_build_stores(extract.sites, street_groups, addresses, center_lat=center_lat),
        neighborhoods=extract.neighborhoods,
        localities=build_localities(extract, boundary=boundary, area_name=area_name),
    )
    return SearchIndex(records, addresses, list(_build_intersection_rows(streets)))


def _select_addressed_sites(extract: Extract) -> list[Site]:
    sites = []
    for site in extract.sites:
        if not site.house_number:
            continue
        if not site.street:
            extract.skipped_counts["addresses with no street"] += 1
        elif not parse_house_number_tag(site.house_number):
            extract.skipped_counts["addresses with an unreadable house number"] += 1
        else:
            sites.append(site)
    return sites


def _is_duplicate(first: Site | AddressRow | Store, second: Site) -> bool:
    return max(abs(first.lat - second.lat), abs(first.lng - second.lng)) < DUPLICATE_DISTANCE_DEGREES


def _build_address_rows(street: Street, sites: list[Site]) -> list[AddressRow]:
    rows_by_text: defaultdict[str, list[AddressRow]] = defaultdict(list)
    # Buildings follow nodes in an extract, so in reverse a building wins over the shops inside it.
    for site in reversed(sites):
        house_numbers = parse_house_number_tag(site.house_number)
        for house_number in map(convert_to_block_number, house_numbers) if street.has_block_numbers else house_numbers:
            rows = rows_by_text[house_number.text]
            if not any(_is_duplicate(row, site) for row in rows):
                postcode = parse_postcode(site.postcode)
                rows.append(AddressRow(street.id, house_number.number, house_number.text, postcode, site.lat, site.lng))
    return [row for rows in rows_by_text.values() for row in rows]


def _build_intersection_rows(streets: list[Street]) -> Iterator[IntersectionRow]:
    """Yield both orders of each pair of streets that share a node. Divided roads share several; the middle one wins."""
    street_ids_by_point: defaultdict[tuple[float, float], set[int]] = defaultdict(set)
    for street in streets:
        for lng, lat in shapely.get_coordinates(street.roads).tolist():
            street_ids_by_point[lat, lng].add(street.id)
    points_by_pair: defaultdict[tuple[int, int], list[tuple[float, float]]] = defaultdict(list)
    for point, street_ids in street_ids_by_point.items():
        for pair in permutations(street_ids, 2):
            points_by_pair[pair].append(point)
    for pair, points in points_by_pair.items():
        mean_lat, mean_lng = map(fmean, zip(*points, strict=True))
        yield IntersectionRow(
            *pair, *min(points, key=lambda point: abs(point[0] - mean_lat) + abs(point[1] - mean_lng))
        )


def _build_stores(
    sites: list[Site],
    street_groups: list[tuple[Street, StreetGroup]],
    addresses: list[AddressRow],
    *,
    center_lat: float,
) -> list[Store]:
    """A store with no address of its own takes that of the building it is in, or else the nearest street."""
    streets = [street for street, _ in street_groups]
    own_streets = {site: street for street, group in street_groups for site in group.sites if site.store_name}
    points = list(shapely.points([row.lng for row in addresses], [row.lat for row in addresses]))
    nearest_addresses = NearestIndex(addresses, points, center_lat=center_lat)
    nearest_streets = NearestIndex(streets, [street.roads for street in streets], center_lat=center_lat)

    def find_street_address(site: Site) -> str | None:
        if street := own_streets.get(site):
            return f"{parse_house_number_tag(site.house_number)[0].text} {street.label}"
        if row := nearest_addresses.find_nearest(site.lat, site.lng, max_distance_m=MAX_STORE_ADDRESS_DISTANCE_M):
            return f"{row.house_number} {streets[row.street_id].label}"
        street = nearest_streets.find_nearest(site.lat, site.lng, max_distance_m=MAX_STORE_STREET_DISTANCE_M)
        return street.label if street else None

    stores: list[Store] = []
    stores_by_name: defaultdict[str, list[Store]] = defaultdict(list)
    for site in sites:
        if not site.store_name or any(_is_duplicate(store, site) for store in stores_by_name[site.store_name]):
            continue
        if street_address := find_street_address(site):
            postcode = parse_postcode(site.postcode)
            stores.append(Store(len(stores), site.store_name, site.brand, street_address, postcode, site.lat, site.lng))
            stores_by_name[site.store_name].append(stores[-1])
    return stores
