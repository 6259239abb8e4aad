"""The OpenStreetMap tags that an import reads."""

from osmium.osm import TagList

from longbed.domains.map_import.extract import RoadClass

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
