"""The fake gateway's tokenization URL, and a view of its records."""

import asyncio
from typing import Annotated, Literal
from uuid import UUID

from fastapi import APIRouter, Body
from pydantic import Field
from sqlalchemy import select

from longbed.api.dependencies import Context, Session
from longbed.core.schemas import ApiModel, RequestModel
from longbed.domains.payments.models import PaymentMethod
from longbed.domains.payouts.models import PayoutAccount
from longbed.domains.payouts.service import create_early_payout
from tests.fakes.payment_tokens import tokenize_bank_account, tokenize_card
from tests.fakes.payments import FakePaymentGateway

router = APIRouter(prefix="/dev")


class CardDetails(RequestModel):
    type: Literal["card"]
    number: str = Field(pattern=r"^[0-9]{12,19}$")
    expiry_month: int = Field(default=12, ge=1, le=12)
    expiry_year: int = Field(default=2034, ge=2000, le=2100)


class BankAccountDetails(RequestModel):
    type: Literal["bank_account"]
    account_number: str = Field(pattern=r"^[0-9]{4,17}$")


class PaymentToken(ApiModel):
    token: str


class GatewayTotalsResponse(ApiModel):
    authorization_count: int
    held_cents: int
    captured_cents: int
    refunded_cents: int
    paid_out_cents: int


@router.post("/payment-tokens")
async def create_payment_token(
    body: Annotated[CardDetails | BankAccountDetails, Body(discriminator="type")],
) -> PaymentToken:
    if isinstance(body, BankAccountDetails):
        return PaymentToken(token=tokenize_bank_account(body.account_number))
    return PaymentToken(token=tokenize_card(body.number, expiry_month=body.expiry_month, expiry_year=body.expiry_year))


@router.get("/users/{user_id}/gateway-totals")
async def get_gateway_totals(user_id: UUID, session: Session, context: Context) -> GatewayTotalsResponse:
    """Return what the fake gateway itself recorded for the user's cards and bank accounts."""
    references = await session.scalars(
        select(PaymentMethod.gateway_reference)
        .where(PaymentMethod.user_id == user_id)
        .union(select(PayoutAccount.gateway_reference).where(PayoutAccount.driver_id == user_id))
    )
    totals = await asyncio.to_thread(FakePaymentGateway(context.settings).compute_totals, set(references))
    return GatewayTotalsResponse.model_validate(totals)


@router.post("/users/{user_id}/payout", status_code=204)
async def pay_driver_early(user_id: UUID, session: Session) -> None:
    """Pay out everything that the driver has earned so far, without waiting for Tuesday or Friday."""
    await create_early_payout(session, driver_id=user_id)
