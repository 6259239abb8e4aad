"""Writes the sample map as an ordinary extract and boundary, which go through the same import as a real metro."""

import math
from pathlib import Path

import shapely

from dev.sample_map import geography
from dev.sample_map.osm_builder import OsmBuilder
from dev.sample_map.streets import list_addresses, list_blocks, split_at_crossings

_BOUNDARY = shapely.Polygon(geography.BOUNDARY)


def write_sample_map(*, extract_path: Path, boundary_path: Path) -> None:
    builder = OsmBuilder(origin_lat=geography.ORIGIN_LAT, origin_lng=geography.ORIGIN_LNG)
    blocks = list_blocks()
    for block, points in zip(blocks, split_at_crossings(blocks), strict=True):
        builder.add_way(points, {"highway": block.highway, "name": block.street})
    for house_number, street, x, y in (*list_addresses(blocks), *geography.LANDMARK_ADDRESSES):
        builder.add_node((x, y), _build_address_tags(house_number, street, x, y))
    for name, shop, house_number, street, x, y in geography.STORES:
        builder.add_node((x, y), {"name": name, "shop": shop} | _build_address_tags(house_number, street, x, y))
    for name, x, y, _ in geography.NEIGHBORHOODS:
        builder.add_node((x + 0.5, y + 0.5), {"name": name, "place": "neighbourhood"})
    for outlines, tags in ((geography.PARKS, {"leisure": "park"}), (geography.WATERS, {"natural": "water"})):
        for outline in outlines:
            builder.add_way(map(tuple, shapely.get_coordinates(outline).tolist()), tags)
    builder.write_extract(extract_path)
    builder.write_boundary(boundary_path, geography.BOUNDARY)


def _build_address_tags(house_number: str, street: str, x: float, y: float) -> dict[str, str]:
    *_, postcode = min(geography.NEIGHBORHOODS, key=lambda entry: math.hypot(entry[1] - x, entry[2] - y))
    is_inside = shapely.intersects_xy(_BOUNDARY, x, y)
    return {
        "addr:housenumber": house_number,
        "addr:street": street,
        "addr:postcode": postcode,
        "addr:city": "Washington" if is_inside else "Silver Spring",
        "addr:state": "DC" if is_inside else "MD",
    }
