"""Estimates the position of a house number that the data lacks."""

from dataclasses import dataclass

from longbed.domains.places.address_table import AddressRow

# A neighbor on the same side of the street is preferred unless it is this many numbers further away.
MAX_SAME_SIDE_GAP = 100


@dataclass(frozen=True, slots=True)
class Estimate:
    lat: float
    lng: float
    number_gap: int


def estimate_position(number: int, neighbors: list[AddressRow]) -> Estimate:
    """Interpolate between the closest numbers below and above, on the number's own side of the street if possible."""
    below = _choose_neighbor(number, [row for row in neighbors if row.number <= number])
    above = _choose_neighbor(number, [row for row in neighbors if row.number > number])
    number_gap = min(abs(row.number - number) for row in neighbors)
    if below is None or above is None:
        nearest = below or above or neighbors[0]
        return Estimate(nearest.lat, nearest.lng, number_gap)
    fraction = (number - below.number) / (above.number - below.number)
    lat, lng = below.lat + (above.lat - below.lat) * fraction, below.lng + (above.lng - below.lng) * fraction
    return Estimate(round(lat, 6), round(lng, 6), number_gap)


def _choose_neighbor(number: int, rows: list[AddressRow]) -> AddressRow | None:
    def compute_gap(row: AddressRow) -> int:
        gap = abs(row.number - number)
        return gap + MAX_SAME_SIDE_GAP * (gap % 2)

    return min(rows, key=compute_gap, default=None)
