"""The roads and addresses of one street name, and their connected parts."""

from collections import defaultdict
from dataclasses import dataclass, field
from itertools import product

import shapely

from longbed.domains.map_import.extract import Road, Site

type Cell = tuple[int, int]


@dataclass(slots=True)
class StreetGroup:
    roads: list[Road] = field(default_factory=list)
    sites: list[Site] = field(default_factory=list)


def split_by_location(group: StreetGroup, *, cell_size_degrees: float) -> list[StreetGroup]:
    """Return the parts of `group` whose grid cells touch."""
    road_cells = [_list_line_cells(road.line, cell_size_degrees) for road in group.roads]
    site_cells = [get_cell(site.lng, site.lat, cell_size_degrees) for site in group.sites]
    roots = _find_component_roots({*site_cells, *(cell for cells in road_cells for cell in cells)})
    parts: defaultdict[Cell, StreetGroup] = defaultdict(StreetGroup)
    for road, cells in zip(group.roads, road_cells, strict=True):
        parts[roots[cells[0]]].roads.append(road)
    for site, cell in zip(group.sites, site_cells, strict=True):
        parts[roots[cell]].sites.append(site)
    return list(parts.values())


def merge_site_points(sites: list[Site]) -> shapely.MultiPoint:
    return shapely.MultiPoint([(site.lng, site.lat) for site in sites])


def get_cell(lng: float, lat: float, cell_size_degrees: float) -> Cell:
    return int(lng // cell_size_degrees), int(lat // cell_size_degrees)


def _list_line_cells(line: shapely.LineString, cell_size_degrees: float) -> list[Cell]:
    points = shapely.get_coordinates(shapely.segmentize(line, cell_size_degrees / 2)).tolist()
    return [get_cell(lng, lat, cell_size_degrees) for lng, lat in points]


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
