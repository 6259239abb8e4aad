from uuid import UUID

from pydantic import Field

from longbed.core.schemas import ApiModel, RequestModel


class PaymentTokenRequest(RequestModel):
    """A token from the gateway's tokenization URL."""

    token: str = Field(min_length=1, max_length=500)


class CardSummary(ApiModel):
    brand: str
    last_four: str


class PaymentMethodResponse(CardSummary):
    id: UUID
    expiry_month: int
    expiry_year: int
    is_default: bool
