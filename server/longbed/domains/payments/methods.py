"""Customers' cards."""

from collections.abc import Sequence
from hashlib import sha256
from uuid import UUID

from sqlalchemy import Select, exists, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from longbed.core.clock import get_current_time
from longbed.core.errors import ConflictError, InvalidRequestError, NotFoundError
from longbed.core.payments import BankAccount, Card, PaymentGateway, call_gateway
from longbed.domains.payments.models import OPEN_PAYMENT_STATUSES, Payment, PaymentMethod
from longbed.domains.users.service import lock_user

MAX_PAYMENT_METHOD_COUNT = 10


class PaymentMethodNotFoundError(NotFoundError):
    code = "payment_method_not_found"


class PaymentTokenRefusedError(InvalidRequestError):
    code = "payment_token_refused"


class PaymentMethodInUseError(ConflictError):
    code = "payment_method_in_use"


class TooManyPaymentMethodsError(ConflictError):
    code = "too_many_payment_methods"


async def attach_token[Method: (Card, BankAccount)](
    gateway: PaymentGateway, method_class: type[Method], *, user_id: UUID, token: str
) -> Method:
    """Exchange `token` at the gateway. The key derives from the token, so a repeat attaches nothing new."""
    idempotency_key = f"attach:{user_id}:{sha256(token.encode()).hexdigest()}"
    outcome = await call_gateway(
        gateway.attach_payment_method(idempotency_key=idempotency_key, user_id=user_id, token=token)
    )
    if not isinstance(outcome, method_class):
        raise PaymentTokenRefusedError(f"the payment gateway did not accept token as a {method_class.__name__}")
    return outcome


def select_payment_methods(user_id: UUID) -> Select[PaymentMethod]:
    return (
        select(PaymentMethod)
        .where(PaymentMethod.user_id == user_id, PaymentMethod.removed_at.is_(None))
        .order_by(PaymentMethod.created_at, PaymentMethod.id)
    )


async def list_payment_methods(session: AsyncSession, *, user_id: UUID) -> Sequence[PaymentMethod]:
    return (await session.scalars(select_payment_methods(user_id))).all()


async def get_payment_method(session: AsyncSession, *, user_id: UUID, method_id: UUID) -> PaymentMethod:
    method = await session.scalar(select_payment_methods(user_id).where(PaymentMethod.id == method_id))
    if method is None:
        raise PaymentMethodNotFoundError(f"payment_method_id={method_id} does not exist")
    return method


async def find_default_payment_method(session: AsyncSession, *, user_id: UUID) -> PaymentMethod | None:
    return await session.scalar(select_payment_methods(user_id).where(PaymentMethod.is_default))


async def save_card(session: AsyncSession, *, user_id: UUID, card: Card) -> PaymentMethod:
    """Store `card`. The first card becomes the default, and a repeat returns the stored row."""
    await lock_user(session, user_id=user_id)
    other_methods = [
        method
        for method in await list_payment_methods(session, user_id=user_id)
        if method.gateway_reference != card.reference
    ]
    if len(other_methods) >= MAX_PAYMENT_METHOD_COUNT:
        raise TooManyPaymentMethodsError(f"a user can keep at most {MAX_PAYMENT_METHOD_COUNT} payment methods")
    method = await session.scalar(
        select(PaymentMethod).where(PaymentMethod.user_id == user_id, PaymentMethod.gateway_reference == card.reference)
    ) or PaymentMethod(
        user_id=user_id,
        gateway_reference=card.reference,
        brand=card.brand,
        last_four=card.last_four,
        expiry_month=card.expiry_month,
        expiry_year=card.expiry_year,
    )
    method.removed_at = None
    method.is_default = not any(other_method.is_default for other_method in other_methods)
    session.add(method)
    await session.flush()
    return method


async def set_default_payment_method(session: AsyncSession, *, user_id: UUID, method_id: UUID) -> None:
    await lock_user(session, user_id=user_id)
    await get_payment_method(session, user_id=user_id, method_id=method_id)
    await session.execute(
        update(PaymentMethod).where(PaymentMethod.user_id == user_id).values(is_default=PaymentMethod.id == method_id)
    )


async def remove_payment_method(session: AsyncSession, *, user_id: UUID, method_id: UUID) -> None:
    """Remove a card that no open job relies on. The newest other card takes over as the default."""
    await lock_user(session, user_id=user_id)
    method = await get_payment_method(session, user_id=user_id, method_id=method_id)
    has_open_payment = exists().where(Payment.method_id == method_id, Payment.status.in_(OPEN_PAYMENT_STATUSES))
    if await session.scalar(select(has_open_payment)):
        raise PaymentMethodInUseError(f"payment_method_id={method_id} has an open authorization")
    method.removed_at = get_current_time()
    remaining_methods = await list_payment_methods(session, user_id=user_id)
    if method.is_default and remaining_methods:
        remaining_methods[-1].is_default = True
    method.is_default = False


async def erase_payment_methods(session: AsyncSession, *, user_id: UUID) -> None:
    """Remove a deleted user's cards and what identifies them. A pending void or refund needs neither."""
    await session.execute(
        update(PaymentMethod)
        .where(PaymentMethod.user_id == user_id)
        .values(removed_at=get_current_time(), is_default=False, last_four="", expiry_month=0, expiry_year=0)
    )
