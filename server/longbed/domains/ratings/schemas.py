from uuid import UUID

from pydantic import Field

from longbed.core.schemas import ApiModel, RequestModel


class CreateRatingRequest(RequestModel):
    job_id: UUID
    stars: int = Field(ge=1, le=5)
    comment: str | None = Field(default=None, max_length=500)


class RatingResponse(ApiModel):
    stars: int
    comment: str | None
