"""Reads a position that is pasted from a maps app."""

import re
from urllib.parse import unquote

from longbed.core.geo import Coordinate


def _build_angle_pattern(name: str, hemispheres: str) -> str:
    """Match "-77.0369", "77.0369° W" or 77°02'12.8"W."""
    return rf"""
        (?P<{name}_sign>[-+\u2212]?)(?P<{name}_degrees>\d{{1,3}}(?:\.\d+|(?=\s?°)))\s?°?\s?
        (?:(?P<{name}_minutes>\d{{1,2}}(?:\.\d+)?)['\u2019\u2032]\s?)?
        (?:(?P<{name}_seconds>\d{{1,2}}(?:\.\d+)?)["\u201d\u2033]\s?)?
        (?P<{name}_hemisphere>[{hemispheres}]?)
    """


# The whole text, or the target of a maps link. After "@", a link has the center of the view, which is no place.
_POSITION = re.compile(
    rf"""
    (?:geo:|https?://\S*[?&](?:q|ll|query|coordinate)=|\()?
    {_build_angle_pattern("lat", "NS")}\s*[,\s]\s*{_build_angle_pattern("lng", "EW")}
    (?:\)|[?&]\S*)?
    """,
    re.VERBOSE | re.IGNORECASE,
)


def parse_coordinate(text: str) -> Coordinate | None:
    match = _POSITION.fullmatch(unquote(text).strip())
    if match is None:
        return None
    lat, lng = _parse_angle(match, "lat"), _parse_angle(match, "lng")
    # US latitudes are positive and US longitudes negative, so this pair has the longitude first.
    if lat < 0 < lng:
        lat, lng = lng, lat
    return Coordinate(lat=lat, lng=lng) if abs(lat) <= 90 and abs(lng) <= 180 else None


def _parse_angle(match: re.Match[str], name: str) -> float:
    degrees, minutes, seconds = (float(match[f"{name}_{part}"] or 0) for part in ("degrees", "minutes", "seconds"))
    is_negative = match[f"{name}_sign"] not in ("", "+") or match[f"{name}_hemisphere"].upper() in ("S", "W")
    return round((degrees + minutes / 60 + seconds / 3600) * (-1 if is_negative else 1), 6)
