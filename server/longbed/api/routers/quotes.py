from uuid import UUID

from fastapi import APIRouter

from longbed.api.dependencies import Context, CurrentUser, Session
from longbed.domains.jobs.service import find_quote_job_id
from longbed.domains.quotes import service
from longbed.domains.quotes.schemas import (
    CreateQuoteRequest,
    QuoteJobResponse,
    QuoteResponse,
    SlotCalendar,
    TierPricesRequest,
    TierPricesResponse,
)

router = APIRouter(tags=["quotes"])


@router.post("/quotes")
async def create_quote(
    body: CreateQuoteRequest, session: Session, context: Context, user: CurrentUser
) -> QuoteResponse:
    quote = await service.create_quote(
        session, context.settings, context.gateways.routing, customer_id=user.id, request=body
    )
    return service.build_quote_response(quote)


@router.get("/quotes/{quote_id}/job")
async def get_quote_job(quote_id: UUID, session: Session, user: CurrentUser) -> QuoteJobResponse:
    """Tell a client that lost the response to POST /jobs whether the job exists, without booking it."""
    return QuoteJobResponse(job_id=await find_quote_job_id(session, quote_id=quote_id, customer_id=user.id))


@router.post("/tier-prices")
async def compute_tier_prices(
    body: TierPricesRequest, session: Session, context: Context, _user: CurrentUser
) -> TierPricesResponse:
    """Price every size tier on a route. Nothing is stored or locked."""
    return await service.compute_tier_prices(session, context.gateways.routing, request=body)


@router.get("/service-areas/{area_id}/slots")
async def get_slot_calendar(area_id: UUID, session: Session, _user: CurrentUser) -> SlotCalendar:
    return await service.get_slot_calendar(session, service_area_id=area_id)
