"""The price formula."""

from dataclasses import dataclass
from decimal import ROUND_HALF_UP, Decimal

from longbed.domains.quotes.models import PriceBreakdown, SizeTier

BASE_FARE_CENTS = 2500
RATE_CENTS_PER_KM = 160
MINIMUM_FARE_CENTS = 3500
CENTS_PER_DOLLAR = 100
SIZE_SURCHARGE_CENTS = {SizeTier.SMALL: 0, SizeTier.MEDIUM: 1500, SizeTier.LARGE: 3500, SizeTier.EXTRA_LARGE: 5500}


@dataclass(frozen=True)
class Price:
    total_cents: int
    breakdown: PriceBreakdown


def round_half_up(value: Decimal) -> int:
    return int(value.to_integral_value(ROUND_HALF_UP))


def compute_price(*, distance_km: Decimal, size_tier: SizeTier) -> Price:
    """Round the exact sum half up to the dollar, then apply the minimum.

    The distance line is rounded to the cent for display only. Summing that line instead of the exact charge would
    round twice, and turn $42.496 into $43.
    """
    size_cents = SIZE_SURCHARGE_CENTS[size_tier]
    exact_distance_cents = distance_km * RATE_CENTS_PER_KM
    exact_cents = BASE_FARE_CENTS + exact_distance_cents + size_cents
    rounded_cents = round_half_up(exact_cents / CENTS_PER_DOLLAR) * CENTS_PER_DOLLAR
    total_cents = max(rounded_cents, MINIMUM_FARE_CENTS)
    distance_cents = round_half_up(exact_distance_cents)
    breakdown = PriceBreakdown(
        base_cents=BASE_FARE_CENTS,
        distance_cents=distance_cents,
        size_cents=size_cents,
        rounding_cents=rounded_cents - (BASE_FARE_CENTS + distance_cents + size_cents),
        minimum_cents=total_cents - rounded_cents,
    )
    return Price(total_cents, breakdown)
