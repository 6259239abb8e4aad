from datetime import timedelta
from decimal import Decimal

import polyline

from longbed.core.clock import get_current_time
from longbed.domains.quotes.models import PriceBreakdown, Quote, SizeTier
from longbed.domains.quotes.stops import Stop
from tests.factories.areas import DROPOFF, PICKUP, get_or_create_area


def build_stop_body(coordinate, **overrides):
    return {**dict(coordinate), "label": "924 5th St NE"} | overrides


async def create_quote(context, *, customer, price_cents=5600, **overrides):
    """Create a Medium quote from PICKUP to DROPOFF."""
    area = await get_or_create_area(context)
    values = {
        "pickup": Stop(
            **dict(PICKUP),
            label="924 5th St NE",
            street="5th St NE",
            neighborhood="Near Northeast",
            contact_name="Robin Seller",
            contact_phone="+12025550177",
        ),
        "dropoff": Stop(**dict(DROPOFF), label="7420 12th St NW", street="12th St NW", unit="3C", floor=3),
        "distance_km": Decimal("10.00"),
        "duration_min": 20,
        "polyline": polyline.encode([(PICKUP.lat, PICKUP.lng), (DROPOFF.lat, DROPOFF.lng)]),
        "size_tier": SizeTier.MEDIUM,
        "price_cents": price_cents,
        "breakdown": PriceBreakdown(
            base_cents=2500, distance_cents=price_cents - 4000, size_cents=1500, rounding_cents=0, minimum_cents=0
        ),
        "expires_at": get_current_time() + timedelta(minutes=10),
    }
    quote = Quote(customer_id=customer.id, service_area_id=area.id, timezone=area.timezone, **values | overrides)
    async with context.open_session() as session:
        session.add(quote)
    return quote
