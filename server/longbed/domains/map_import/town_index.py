"""Separates nearby streets of one name that lie in different towns."""

from collections import defaultdict
from collections.abc import Iterator

import shapely

from longbed.domains.map_import.extract import Extract, Site, Town
from longbed.domains.map_import.street_groups import StreetGroup, get_cell, merge_site_points, split_by_location
from longbed.domains.places.locality_index import parse_name_key
from longbed.domains.places.nearest_index import NearestIndex

# About 100 m. Roads and addresses in touching cells are one continuous stretch.
STRETCH_CELL_SIZE_DEGREES = 0.001
# About 50 m, which reaches the houses across the road.
OVERLAP_MARGIN_DEGREES = 0.0005
MAX_TOWN_DISTANCE_M = 100_000


class TownIndex:
    """Towns are known from their place nodes. An addr:city that names none of them is taken for a misspelling."""

    def __init__(self, extract: Extract, *, center_lat: float) -> None:
        self._center_lat = center_lat
        town_keys = {parse_name_key(town.name) for town in extract.towns}
        keys_by_tag = {tag: parse_name_key(tag) for tag in {site.city for site in extract.sites}}
        self._town_keys_by_tag = {tag: key for tag, key in keys_by_tag.items() if key in town_keys}
        points_by_cell = {
            get_cell(site.lng, site.lat, STRETCH_CELL_SIZE_DEGREES): Town(key, site.lat, site.lng)
            for site in extract.sites
            if (key := self._town_keys_by_tag.get(site.city))
        }
        town_points = [Town(parse_name_key(town.name), town.lat, town.lng) for town in extract.towns]
        self._nearest_towns = self._index_points([*town_points, *points_by_cell.values()])

    def split_by_town(self, group: StreetGroup) -> list[StreetGroup]:
        groups_by_town: defaultdict[str | None, StreetGroup] = defaultdict(StreetGroup)
        for stretch in split_by_location(group, cell_size_degrees=STRETCH_CELL_SIZE_DEGREES):
            for town_key, part in self._split_stretch(stretch):
                groups_by_town[town_key].roads += part.roads
                groups_by_town[town_key].sites += part.sites
        return list(groups_by_town.values())

    def _split_stretch(self, stretch: StreetGroup) -> Iterator[tuple[str | None, StreetGroup]]:
        """A stretch is cut only where its own addresses change town. One without city tags is in the nearest town."""
        sites_by_town = self._group_sites_by_town(stretch.sites)
        if not sites_by_town:
            point = stretch.roads[0].line.centroid if stretch.roads else merge_site_points(stretch.sites).centroid
            yield _find_town(self._nearest_towns, point.y, point.x), stretch
        elif len(sites_by_town) == 1:
            yield next(iter(sites_by_town)), stretch
        else:
            nearest_towns = self._index_points(
                [Town(key, site.lat, site.lng) for key, sites in sites_by_town.items() for site in sites]
            )
            for road in stretch.roads:
                yield _find_town(nearest_towns, road.line.centroid.y, road.line.centroid.x), StreetGroup(roads=[road])
            for site in stretch.sites:
                yield _find_town(nearest_towns, site.lat, site.lng), StreetGroup(sites=[site])

    def _group_sites_by_town(self, sites: list[Site]) -> dict[str, list[Site]]:
        """Leave out an address that lies among a larger town's: its tag is a second postal name or a mistake."""
        sites_by_town: defaultdict[str, list[Site]] = defaultdict(list)
        for site in sites:
            if key := self._town_keys_by_tag.get(site.city):
                sites_by_town[key].append(site)
        if len(sites_by_town) < 2:
            return sites_by_town
        separate_towns: dict[str, list[Site]] = {}
        larger_towns_extent: shapely.Geometry = shapely.Polygon()
        for key, town_sites in sorted(sites_by_town.items(), key=lambda item: -len(item[1])):
            if own_sites := [
                site for site in town_sites if not shapely.intersects_xy(larger_towns_extent, site.lng, site.lat)
            ]:
                separate_towns[key] = own_sites
                extent = merge_site_points(own_sites).convex_hull.buffer(OVERLAP_MARGIN_DEGREES)
                larger_towns_extent = shapely.union(larger_towns_extent, extent)
        return separate_towns

    def _index_points(self, towns: list[Town]) -> NearestIndex[str]:
        points = [shapely.Point(town.lng, town.lat) for town in towns]
        return NearestIndex([town.name for town in towns], points, center_lat=self._center_lat)


def _find_town(nearest_towns: NearestIndex[str], lat: float, lng: float) -> str | None:
    return nearest_towns.find_nearest(lat, lng, max_distance_m=MAX_TOWN_DISTANCE_M)
