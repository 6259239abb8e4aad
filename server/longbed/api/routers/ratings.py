from fastapi import APIRouter

from longbed.api.dependencies import CurrentUser, Session
from longbed.domains.ratings.schemas import CreateRatingRequest, RatingResponse
from longbed.domains.ratings.service import rate_job

router = APIRouter(tags=["ratings"])


@router.post("/ratings")
async def create_rating(body: CreateRatingRequest, session: Session, user: CurrentUser) -> RatingResponse:
    """Rate a delivered job. A job has one rating, and a repeat returns it."""
    return await rate_job(session, customer_id=user.id, request=body)
