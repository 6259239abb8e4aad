"""Groups roads and addresses into streets: one name, in one connected part of the map."""

from collections import Counter, defaultdict
from dataclasses import dataclass, field
from functools import lru_cache
from itertools import product

import shapely

from longbed.domains.map_import.extract import Road, Site
from longbed.domains.map_import.locality_builder import parse_postcode
from longbed.domains.places.house_numbers import is_block_number
from longbed.domains.places.locality_index import build_name_key
from longbed.domains.places.records import Street
from longbed.domains.places.street_names import StreetName, format_street_name, parse_street_name
from longbed.domains.places.words import split_words

# Parts of one name in touching cells of about 1 km are one street.
CELL_SIZE_DEGREES = 0.01
# About 200 m.
MAX_NAME_COMPLETION_DISTANCE_DEGREES = 0.002

type Cell = tuple[int, int]

_parse_cached_street_name = lru_cache(maxsize=4096)(parse_street_name)


@dataclass(slots=True)
class StreetGroup:
    roads: list[Road] = field(default_factory=list)
    sites: list[Site] = field(default_factory=list)


def build_streets(roads: list[Road], sites: list[Site]) -> list[tuple[Street, StreetGroup]]:
    """Return each street with its members. A street's id is its index in the result."""
    streets: list[tuple[Street, StreetGroup]] = []
    for name, name_group in _group_by_name(roads, sites).items():
        for group in _split_by_location(name_group):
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


def _split_by_location(group: StreetGroup) -> list[StreetGroup]:
    road_cells = [_list_line_cells(road.line) for road in group.roads]
    site_cells = [_get_cell(site.lng, site.lat) for site in group.sites]
    roots = _find_component_roots({*site_cells, *(cell for cells in road_cells for cell in cells)})
    parts: defaultdict[Cell, StreetGroup] = defaultdict(StreetGroup)
    for road, cells in zip(group.roads, road_cells, strict=True):
        parts[roots[cells[0]]].roads.append(road)
    for site, cell in zip(group.sites, site_cells, strict=True):
        parts[roots[cell]].sites.append(site)
    return list(parts.values())


def _get_cell(lng: float, lat: float) -> Cell:
    return int(lng // CELL_SIZE_DEGREES), int(lat // CELL_SIZE_DEGREES)


def _list_line_cells(line: shapely.LineString) -> list[Cell]:
    points = shapely.get_coordinates(shapely.segmentize(line, CELL_SIZE_DEGREES / 2)).tolist()
    return [_get_cell(lng, lat) for lng, lat in points]


def _find_component_roots(cells: set[Cell]) -> dict[Cell, Cell]:
    """Map each cell to one representative of the touching cells around it."""
    roots: dict[Cell, Cell] = {}
    for root in cells:
        stack = [root]
        while stack:
            cell = stack.pop()
            if cell in cells and cell not in roots:
                roots[cell] = root
                stack.extend(product(range(cell[0] - 1, cell[0] + 2), range(cell[1] - 1, cell[1] + 2)))
    return roots


def _build_street(street_id: int, name: StreetName, group: StreetGroup) -> Street:
    spellings = Counter(road.name for road in group.roads) or Counter(site.street for site in group.sites)
    lines = shapely.MultiLineString([road.line for road in group.roads])
    extent = lines if group.roads else shapely.MultiPoint([(site.lng, site.lat) for site in group.sites])
    lng, lat = shapely.shortest_line(extent, extent.centroid).coords[0]
    return Street(
        id=street_id,
        name=name,
        label=format_street_name(spellings.most_common(1)[0][0]),
        lat=round(lat, 6),
        lng=round(lng, 6),
        roads=lines,
        cities=frozenset(build_name_key(split_words(city)) for city in {site.city for site in group.sites} if city),
        postcodes=frozenset(filter(None, (parse_postcode(site.postcode) for site in group.sites))),
        has_block_numbers=2 * sum(is_block_number(site.house_number) for site in group.sites) > len(group.sites),
    )
