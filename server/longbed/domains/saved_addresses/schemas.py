from uuid import UUID

from pydantic import Field

from longbed.core.schemas import ApiModel, RequestModel
from longbed.domains.quotes.stops import Stop, StopRequest


class SaveAddressRequest(RequestModel):
    name: str = Field(min_length=1, max_length=40)
    stop: StopRequest


class SavedAddressResponse(ApiModel):
    id: UUID
    name: str
    stop: Stop
