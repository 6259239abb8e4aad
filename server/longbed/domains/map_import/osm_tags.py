"""The OpenStreetMap tags that an import reads."""

import re

from osmium.osm import TagList

from longbed.domains.map_import.extract import RoadClass
from longbed.domains.places.vocabulary import STATE_CODES

ROAD_CLASSES: dict[str, RoadClass] = {
    "motorway": "highway", "motorway_link": "highway",
    "trunk": "major", "trunk_link": "major", "primary": "major", "secondary": "major",
    "primary_link": "minor", "secondary_link": "minor", "tertiary": "minor", "tertiary_link": "minor",
    "unclassified": "minor", "residential": "minor", "living_street": "minor",
    "service": "service",
}  # fmt: skip

ROAD_NODE_KEYS = ("barrier", "highway")
RELEVANT_KEYS = (
    *ROAD_NODE_KEYS, "addr:housenumber", "amenity", "craft", "landuse", "leisure", "natural", "place", "restriction",
    "restriction:motorcar", "shop", "waterway",
)  # fmt: skip

TOWN_PLACES = frozenset({"city", "town", "village", "hamlet", "borough"})
NEIGHBORHOOD_PLACES = frozenset({"neighbourhood", "quarter", "suburb", "village", "hamlet", "town"})

_ALTERNATE_NAME_KEYS = ("alt_name", "official_name", "short_name", "name_1")
# "TX 71" or "US 1 Alt". A ref without a network, such as "4", numbers a driveway or a gate.
_ROUTE = re.compile(r"(?P<network>[A-Za-z]{2,3})[ -](?P<number>\d.*)")
_STORE_AMENITIES = frozenset({"auction_house", "marketplace", "recycling", "waste_transfer_station"})
_PARK_LEISURES = frozenset({"golf_course", "nature_reserve", "park"})
_PARK_LANDUSES = frozenset({"cemetery", "forest", "recreation_ground"})


def is_store(tags: TagList) -> bool:
    is_business = tags.get("shop", "vacant") != "vacant" or "craft" in tags or tags.get("amenity") in _STORE_AMENITIES
    return is_business and "name" in tags


def is_park(tags: TagList) -> bool:
    return tags.get("leisure") in _PARK_LEISURES or tags.get("landuse") in _PARK_LANDUSES


def is_water(tags: TagList) -> bool:
    return tags.get("natural") in ("bay", "water") or tags.get("waterway") == "riverbank"


def get_text(tags: TagList, key: str) -> str:
    return " ".join((tags.get(key) or "").split())


def list_road_names(tags: TagList) -> list[str]:
    """Return a road's name, its other names and its route numbers, in that order."""
    names = [get_text(tags, "name")]
    for key in _ALTERNATE_NAME_KEYS:
        names += get_text(tags, key).split(";")
    for route in get_text(tags, "ref").split(";"):
        if match := _ROUTE.fullmatch(route.strip()):
            is_state_route = match["network"].lower() in ("sr", *STATE_CODES)
            names += [f"State Highway {match['number']}", route] if is_state_route else [route]
    return [name.strip() for name in names if name.strip()]
