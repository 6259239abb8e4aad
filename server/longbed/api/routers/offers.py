from uuid import UUID

from fastapi import APIRouter

from longbed.api.dependencies import Context, CurrentDriver, Session
from longbed.domains.jobs.views import build_own_job_response
from longbed.domains.matching.models import OfferStatus
from longbed.domains.matching.schemas import OfferResult, RespondToOfferRequest
from longbed.workflows.offer_response import accept_offer, decline_offer

router = APIRouter(tags=["offers"])


@router.post("/offers/{offer_id}/respond")
async def respond_to_offer(
    offer_id: UUID, body: RespondToOfferRequest, session: Session, context: Context, driver: CurrentDriver
) -> OfferResult:
    if body.response == "decline":
        status = await decline_offer(session, context.settings, offer_id=offer_id, driver=driver)
        return OfferResult(status=status, job=None)
    job = await accept_offer(session, context, offer_id=offer_id, driver=driver)
    job_response = await build_own_job_response(session, context.settings, job, driver_id=driver.id)
    return OfferResult(status=OfferStatus.ACCEPTED, job=job_response)
