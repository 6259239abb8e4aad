from uuid import UUID

from fastapi import APIRouter

from longbed.api.dependencies import Context, CurrentUser, Session
from longbed.core.payments import Card
from longbed.core.schemas import Page
from longbed.domains.payments import methods
from longbed.domains.payments.schemas import PaymentMethodResponse, PaymentTokenRequest

router = APIRouter(prefix="/payment-methods", tags=["payments"])


@router.get("")
async def list_payment_methods(session: Session, user: CurrentUser) -> Page[PaymentMethodResponse]:
    rows = await methods.list_payment_methods(session, user_id=user.id)
    return Page(items=[PaymentMethodResponse.model_validate(row) for row in rows])


@router.post("")
async def add_payment_method(
    body: PaymentTokenRequest, session: Session, context: Context, user: CurrentUser
) -> PaymentMethodResponse:
    await session.commit()  # Frees the connection while the gateway answers.
    card = await methods.attach_token(context.gateways.payment, Card, user_id=user.id, token=body.token)
    return PaymentMethodResponse.model_validate(await methods.save_card(session, user_id=user.id, card=card))


@router.post("/{method_id}/default", status_code=204)
async def set_default_payment_method(method_id: UUID, session: Session, user: CurrentUser) -> None:
    await methods.set_default_payment_method(session, user_id=user.id, method_id=method_id)


@router.delete("/{method_id}", status_code=204)
async def remove_payment_method(method_id: UUID, session: Session, user: CurrentUser) -> None:
    await methods.remove_payment_method(session, user_id=user.id, method_id=method_id)
