"""Learns from the extract which cities, neighborhoods, states and postcodes are in the service area."""

from collections import defaultdict
from collections.abc import Callable, Iterator
from functools import cache

import numpy as np
import shapely

from longbed.domains.map_import.extract import Extract, Site
from longbed.domains.places.locality_index import parse_name_key
from longbed.domains.places.records import Locality, LocalityKind
from longbed.domains.places.vocabulary import STATE_CODES
from longbed.domains.places.words import split_words

# A few addresses along a border carry the neighbor's city or state. A name is local when at least this share of its
# addresses is inside the boundary.
MIN_INSIDE_SHARE = 0.5
# A city or a state on a smaller share of the tagged addresses is taken for a tagging mistake, and is never local.
MIN_TAG_SHARE = 0.001

type PointsByKey = defaultdict[tuple[LocalityKind, str], list[tuple[float, float]]]


def build_localities(extract: Extract, *, boundary: shapely.Geometry, area_name: str) -> list[Locality]:
    points_by_key: PointsByKey = defaultdict(list)
    parse_key = cache(parse_name_key)
    for site in extract.sites:
        for kind_and_key in _list_site_keys(site, parse_key):
            points_by_key[kind_and_key].append((site.lng, site.lat))
    _remove_tagging_mistakes(points_by_key, boundary)
    for town in extract.towns:
        points_by_key["city", parse_key(town.name)].append((town.lng, town.lat))
    for neighborhood in extract.neighborhoods:
        center = shapely.point_on_surface(neighborhood.geometry)
        points_by_key["neighborhood", parse_key(neighborhood.name)].append((center.x, center.y))
    localities = [
        _build_locality(kind, key, np.array(points), boundary)
        for (kind, key), points in points_by_key.items()
        if key and points
    ]
    return [*localities, *_build_name_localities(area_name, boundary)]


def parse_postcode(tag: str) -> str | None:
    return tag[:5] if len(tag) >= 5 and tag[:5].isdecimal() else None


def _list_site_keys(site: Site, parse_key: Callable[[str], str]) -> Iterator[tuple[LocalityKind, str]]:
    yield "city", parse_key(site.city)
    yield "state", STATE_CODES.get(parse_key(site.state), "")
    yield "postcode", parse_postcode(site.postcode) or ""


def _remove_tagging_mistakes(points_by_key: PointsByKey, boundary: shapely.Geometry) -> None:
    for kind in ("city", "state"):
        keys = [key for key in points_by_key if key[0] == kind and key[1]]
        min_count = MIN_TAG_SHARE * sum(len(points_by_key[key]) for key in keys)
        for key in keys:
            if len(points_by_key[key]) < min_count:
                points_by_key[key] = [
                    point for point in points_by_key[key] if not shapely.intersects_xy(boundary, *point)
                ]


def _build_locality(kind: LocalityKind, key: str, points: np.ndarray, boundary: shapely.Geometry) -> Locality:
    """The center is one of the points, on the same side of the boundary as the verdict."""
    is_inside = shapely.intersects_xy(boundary, points)
    is_local = bool(is_inside.mean() >= MIN_INSIDE_SHARE)
    points = points[is_inside == is_local]
    lng, lat = points[np.abs(points - np.median(points, axis=0)).sum(axis=1).argmin()].tolist()
    return Locality(kind, key, is_local, lat, lng)


def _build_name_localities(area_name: str, boundary: shapely.Geometry) -> Iterator[Locality]:
    """The name "Austin, TX" makes the city and the state local, also where the extract has no address tags."""
    city, _, state = area_name.partition(",")
    center = shapely.point_on_surface(boundary)
    yield Locality("city", parse_name_key(city), True, center.y, center.x)
    if state_code := STATE_CODES.get(" ".join(split_words(state))):
        yield Locality("state", state_code, True, center.y, center.x)
