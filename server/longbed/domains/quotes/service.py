from datetime import timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from longbed.core.clock import get_current_time
from longbed.core.errors import NotFoundError
from longbed.core.routing import RoutingGateway
from longbed.core.settings import Settings
from longbed.domains.places.service import describe_coordinate
from longbed.domains.quotes.models import Quote, SizeTier
from longbed.domains.quotes.pricing import compute_price
from longbed.domains.quotes.schemas import (
    CreateQuoteRequest,
    QuoteResponse,
    SlotCalendar,
    TierPrice,
    TierPricesRequest,
    TierPricesResponse,
)
from longbed.domains.quotes.slots import build_slot_calendar, validate_slot
from longbed.domains.quotes.stops import Stop, StopRequest
from longbed.domains.service_areas.models import ServiceArea
from longbed.domains.service_areas.service import require_shared_area

ERASED_STOP = Stop(lat=0, lng=0, label="Address removed", street="Address removed")


async def build_stop(session: AsyncSession, settings: Settings, *, service_area_id: UUID, request: StopRequest) -> Stop:
    description = await describe_coordinate(
        session, map_directory=settings.map_directory, service_area_id=service_area_id, coordinate=request
    )
    # Offers show `street`, so it never falls back to the label, which holds the house number.
    street = description.street or description.neighborhood
    return Stop(**dict(request), street=street, neighborhood=description.neighborhood)


async def create_quote(
    session: AsyncSession,
    settings: Settings,
    routing: RoutingGateway,
    *,
    customer_id: UUID,
    request: CreateQuoteRequest,
) -> Quote:
    now = get_current_time()
    area = await require_shared_area(session, pickup=request.pickup, dropoff=request.dropoff)
    if request.scheduled_for is not None:
        validate_slot(request.scheduled_for, timezone=area.timezone, now=now)
    route = await routing.compute_route(
        session, service_area_id=area.id, origin=request.pickup, destination=request.dropoff
    )
    price = compute_price(distance_km=route.distance_km, size_tier=request.size_tier)
    quote = Quote(
        customer_id=customer_id,
        service_area_id=area.id,
        timezone=area.timezone,
        pickup=await build_stop(session, settings, service_area_id=area.id, request=request.pickup),
        dropoff=await build_stop(session, settings, service_area_id=area.id, request=request.dropoff),
        distance_km=route.distance_km,
        duration_min=route.duration_min,
        polyline=route.polyline,
        size_tier=request.size_tier,
        price_cents=price.total_cents,
        breakdown=price.breakdown,
        scheduled_for=request.scheduled_for,
        expires_at=now + timedelta(seconds=settings.quote_lifetime_s),
    )
    session.add(quote)
    await session.flush()
    return quote


def build_quote_response(quote: Quote) -> QuoteResponse:
    response = QuoteResponse.model_validate(quote)
    if quote.scheduled_for is not None:
        response.scheduled_for = quote.scheduled_for.astimezone(ZoneInfo(quote.timezone))
    return response


async def compute_tier_prices(
    session: AsyncSession, routing: RoutingGateway, *, request: TierPricesRequest
) -> TierPricesResponse:
    area = await require_shared_area(session, pickup=request.pickup, dropoff=request.dropoff)
    route = await routing.compute_route(
        session, service_area_id=area.id, origin=request.pickup, destination=request.dropoff
    )
    tiers = [
        TierPrice(size_tier=tier, price_cents=compute_price(distance_km=route.distance_km, size_tier=tier).total_cents)
        for tier in SizeTier
    ]
    return TierPricesResponse(
        service_area_id=area.id,
        distance_km=float(route.distance_km),
        duration_min=route.duration_min,
        polyline=route.polyline,
        tiers=tiers,
    )


async def get_slot_calendar(session: AsyncSession, *, service_area_id: UUID) -> SlotCalendar:
    timezone = await session.scalar(select(ServiceArea.timezone).where(ServiceArea.id == service_area_id))
    if timezone is None:
        raise NotFoundError(f"service_area_id={service_area_id} does not exist")
    return build_slot_calendar(timezone=timezone, now=get_current_time())


async def erase_quote_locations(session: AsyncSession, *, customer_id: UUID) -> None:
    """Remove the addresses, contacts, coordinates and routes from a customer's quotes. Amounts and dates stay."""
    await session.execute(
        update(Quote)
        .where(Quote.customer_id == customer_id)
        .values(pickup=ERASED_STOP, dropoff=ERASED_STOP, polyline="")
    )
