"""Groups roads and addresses into streets: one name, in one connected part of one town."""

from collections import Counter, defaultdict
from functools import lru_cache

import shapely

from longbed.domains.map_import.extract import Road, Site
from longbed.domains.map_import.locality_builder import parse_postcode
from longbed.domains.map_import.street_groups import StreetGroup, merge_site_points, split_by_location
from longbed.domains.map_import.town_index import TownIndex
from longbed.domains.places.house_numbers import is_block_number
from longbed.domains.places.locality_index import parse_name_key
from longbed.domains.places.records import Street
from longbed.domains.places.street_names import StreetName, format_street_name, parse_street_name

# Parts of one name in touching cells of about 1 km are one street, unless a town line separates them.
CELL_SIZE_DEGREES = 0.01
# About 200 m.
MAX_NAME_COMPLETION_DISTANCE_DEGREES = 0.002

_parse_cached_street_name = lru_cache(maxsize=4096)(parse_street_name)


def build_streets(roads: list[Road], sites: list[Site], town_index: TownIndex) -> list[tuple[Street, StreetGroup]]:
    """Return each street with its members. A street's id is its index in the result."""
    streets: list[tuple[Street, StreetGroup]] = []
    for name, name_group in _group_by_name(roads, sites).items():
        for nearby_group in split_by_location(name_group, cell_size_degrees=CELL_SIZE_DEGREES):
            for group in town_index.split_by_town(nearby_group):
                streets.append((_build_street(len(streets), name, group), group))
    return streets


def _group_by_name(roads: list[Road], sites: list[Site]) -> dict[StreetName, StreetGroup]:
    groups: defaultdict[StreetName, StreetGroup] = defaultdict(StreetGroup)
    for road in roads:
        if road.road_class != "highway":
            groups[_parse_cached_street_name(road.name)].roads.append(road)
    lines_by_words: defaultdict[tuple[str, ...], dict[StreetName, shapely.Geometry]] = defaultdict(dict)
    for name, group in groups.items():
        lines_by_words[name.words][name] = shapely.MultiLineString([road.line for road in group.roads])
    for site in sites:
        name = _parse_cached_street_name(site.street)
        groups[_complete_name(name, site, lines_by_words[name.words])].sites.append(site)
    return {name: group for name, group in groups.items() if _is_searchable(name)}


def _is_searchable(name: StreetName) -> bool:
    """A bare number names a parking aisle. With a direction it is a street, such as Utah's "400 South"."""
    is_bare_number = "".join((name.predirection, *name.words, name.suffix, name.postdirection)).isdecimal()
    return bool(name.words) and not is_bare_number


def _complete_name(name: StreetName, site: Site, lines_by_name: dict[StreetName, shapely.Geometry]) -> StreetName:
    """An address tagged "Georgia Avenue" beside the road "Georgia Avenue Northwest" belongs to that road."""
    road_names = [road_name for road_name in lines_by_name if _is_shortened_form(name, road_name)]
    if road_names in ([], [name]):
        return name
    point = shapely.Point(site.lng, site.lat)
    nearest_name = min(road_names, key=lambda road_name: point.distance(lines_by_name[road_name]))
    return nearest_name if point.distance(lines_by_name[nearest_name]) <= MAX_NAME_COMPLETION_DISTANCE_DEGREES else name


def _is_shortened_form(name: StreetName, full_name: StreetName) -> bool:
    return (
        name.predirection in ("", full_name.predirection)
        and name.suffix in ("", full_name.suffix)
        and name.postdirection in ("", full_name.postdirection)
    )


def _list_alternate_names(name: StreetName, roads: list[Road]) -> tuple[StreetName, ...]:
    """Leave out variants of the street's own name: "E St" for "E St NE" would let "E St SE" match it."""
    names = dict.fromkeys(_parse_cached_street_name(text) for road in roads for text in road.alternate_names)
    return tuple(other_name for other_name in names if other_name.words != name.words and _is_searchable(other_name))


def _build_street(street_id: int, name: StreetName, group: StreetGroup) -> Street:
    spellings = Counter(road.name for road in group.roads) or Counter(site.street for site in group.sites)
    lines = shapely.MultiLineString([road.line for road in group.roads])
    extent = lines if group.roads else merge_site_points(group.sites)
    lng, lat = shapely.shortest_line(extent, extent.centroid).coords[0]
    return Street(
        id=street_id,
        name=name,
        label=format_street_name(spellings.most_common(1)[0][0]),
        lat=round(lat, 6),
        lng=round(lng, 6),
        roads=lines,
        alternate_names=_list_alternate_names(name, group.roads),
        cities=frozenset(parse_name_key(city) for city in {site.city for site in group.sites} if city),
        postcodes=frozenset(filter(None, (parse_postcode(site.postcode) for site in group.sites))),
        has_block_numbers=2 * sum(is_block_number(site.house_number) for site in group.sites) > len(group.sites),
    )
