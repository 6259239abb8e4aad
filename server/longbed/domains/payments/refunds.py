from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from longbed.core.errors import ConflictError
from longbed.domains.payments.models import Payment, PaymentStatus, Refund, RefundStatus


class RefundExceedsCaptureError(ConflictError):
    code = "refund_exceeds_capture"


async def list_job_refunds(session: AsyncSession, *, job_id: UUID) -> Sequence[Refund]:
    statement = select(Refund).where(Refund.job_id == job_id).order_by(Refund.created_at, Refund.id)
    return (await session.scalars(statement)).all()


def compute_refundable_cents(payment: Payment, refunds: Sequence[Refund]) -> int:
    """Return what `payment` captured, less its refunds. A pending refund counts, since it may have succeeded."""
    if payment.status != PaymentStatus.CAPTURED:
        return 0
    return payment.capture_cents - sum(
        refund.amount_cents
        for refund in refunds
        if refund.payment_id == payment.id and refund.status != RefundStatus.FAILED
    )


def allocate_refund(
    payments: Sequence[Payment], refunds: Sequence[Refund], *, amount_cents: int
) -> list[tuple[Payment, int]]:
    """Spread `amount_cents` over `payments` in order, within what each can still return."""
    allocations = []
    remaining_cents = amount_cents
    for payment in payments:
        part_cents = min(remaining_cents, compute_refundable_cents(payment, refunds))
        if part_cents > 0:
            allocations.append((payment, part_cents))
            remaining_cents -= part_cents
    if remaining_cents > 0:
        refundable_cents = amount_cents - remaining_cents
        raise RefundExceedsCaptureError(f"amount_cents={amount_cents} exceeds refundable_cents={refundable_cents}")
    return allocations
