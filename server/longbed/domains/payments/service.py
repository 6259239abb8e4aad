"""A payment's lifecycle. A payment that has a job changes only while that job is locked."""

from collections.abc import Sequence
from uuid import UUID, uuid4

from sqlalchemy import exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from longbed.core.clock import get_current_time
from longbed.core.errors import ConflictError
from longbed.core.payments import Authorization, PaymentDeclinedError, PaymentGateway, call_gateway
from longbed.domains.jobs.models import Job, JobPaymentStatus
from longbed.domains.payments.models import (
    OPEN_PAYMENT_STATUSES,
    PENDING_PAYMENT_STATUSES,
    Payment,
    PaymentMethod,
    PaymentPurpose,
    PaymentStatus,
)

type PaymentOutcome = Authorization | PaymentDeclinedError | None


class PaymentPendingError(ConflictError):
    code = "payment_pending"


def set_payment_status(payment: Payment, status: PaymentStatus) -> None:
    payment.status = status
    if status in PENDING_PAYMENT_STATUSES:
        payment.schedule_retry()
    else:
        payment.retry_at = None


def create_payment(
    session: AsyncSession,
    *,
    quote_id: UUID,
    job_id: UUID | None,
    method: PaymentMethod,
    amount_cents: int,
    purpose: PaymentPurpose = PaymentPurpose.CHARGE,
) -> Payment:
    """Store the intent to authorize `amount_cents`."""
    payment = Payment(
        id=uuid4(), quote_id=quote_id, job_id=job_id, method=method, amount_cents=amount_cents, purpose=purpose
    )
    set_payment_status(payment, PaymentStatus.AUTHORIZING)
    session.add(payment)
    return payment


def request_capture(payment: Payment, *, amount_cents: int) -> None:
    payment.capture_cents = amount_cents
    set_payment_status(payment, PaymentStatus.CAPTURING)


async def lock_payment(session: AsyncSession, *, payment_id: UUID) -> Payment:
    statement = select(Payment).where(Payment.id == payment_id).with_for_update(of=Payment, key_share=True)
    return (await session.scalars(statement.execution_options(populate_existing=True))).one()


async def list_payments(session: AsyncSession, *, quote_id: UUID, purpose: PaymentPurpose) -> Sequence[Payment]:
    statement = select(Payment).where(Payment.quote_id == quote_id, Payment.purpose == purpose)
    return (
        await session.scalars(statement.order_by(Payment.created_at).execution_options(populate_existing=True))
    ).all()


async def list_job_payments(session: AsyncSession, *, job_id: UUID) -> Sequence[Payment]:
    """Return the job's charges and then its tips, oldest first."""
    statement = select(Payment).where(Payment.job_id == job_id).order_by(Payment.purpose, Payment.created_at)
    return (await session.scalars(statement)).all()


def find_open_payment(payments: Sequence[Payment]) -> Payment | None:
    return next((payment for payment in payments if payment.status in OPEN_PAYMENT_STATUSES), None)


def require_no_open_payment(payments: Sequence[Payment]) -> None:
    if (payment := find_open_payment(payments)) is not None:
        raise PaymentPendingError(f"payment_id={payment.id} has status={payment.status}; retry when it has ended")


def sum_captured_cents(payments: Sequence[Payment]) -> int:
    return sum(payment.capture_cents for payment in payments if payment.status == PaymentStatus.CAPTURED)


def compute_due_cents(job: Job, payments: Sequence[Payment]) -> int:
    """Return the part of the job's charge that is neither captured by `payments` nor written off."""
    charges = [payment for payment in payments if payment.purpose == PaymentPurpose.CHARGE]
    return (job.charge_cents or 0) - sum_captured_cents(charges) - job.written_off_cents


# compute_due_cents as a column of a query on jobs. It is null while a job has no charge.
JOB_DUE_CENTS = (
    Job.charge_cents
    - Job.written_off_cents
    - select(func.coalesce(func.sum(Payment.capture_cents), 0))
    .where(Payment.job_id == Job.id, Payment.purpose == PaymentPurpose.CHARGE, Payment.status == PaymentStatus.CAPTURED)
    .scalar_subquery()
)


async def send_payment_call(gateway: PaymentGateway, payment: Payment) -> PaymentOutcome:
    """Make the gateway call that the status of `payment` stands for. The caller holds no lock."""
    key, reference = payment.idempotency_key, payment.authorization_reference
    if reference is None:
        card_reference = payment.method.gateway_reference
        return await call_gateway(
            gateway.authorize(idempotency_key=key, card_reference=card_reference, amount_cents=payment.amount_cents)
        )
    if payment.status == PaymentStatus.CAPTURING:
        return await call_gateway(
            gateway.capture(idempotency_key=key, authorization_reference=reference, amount_cents=payment.capture_cents)
        )
    return await call_gateway(gateway.void_authorization(idempotency_key=key, authorization_reference=reference))


def record_payment_outcome(payment: Payment, outcome: PaymentOutcome) -> None:
    """Move the locked, pending `payment` to the status that `outcome` leads to."""
    if payment.status == PaymentStatus.VOIDING:
        set_payment_status(payment, PaymentStatus.VOIDED)
    elif isinstance(outcome, PaymentDeclinedError):
        payment.decline_reason = outcome.reason
        has_hold = payment.authorization_reference is not None
        set_payment_status(payment, PaymentStatus.VOIDING if has_hold else PaymentStatus.DECLINED)
    elif isinstance(outcome, Authorization):
        payment.authorization_reference = outcome.reference
        payment.expires_at = outcome.expires_at
        set_payment_status(payment, PaymentStatus.AUTHORIZED)
    else:
        payment.captured_at = get_current_time()
        set_payment_status(payment, PaymentStatus.CAPTURED)


async def has_job_in_payment_status(session: AsyncSession, *statuses: JobPaymentStatus, customer_id: UUID) -> bool:
    has_job = exists().where(Job.customer_id == customer_id, Job.payment_status.in_(statuses))
    return bool(await session.scalar(select(has_job)))


async def has_unpaid_charge(session: AsyncSession, *, customer_id: UUID) -> bool:
    """Return whether the customer has a charge that failed or is still being collected."""
    return await has_job_in_payment_status(
        session, JobPaymentStatus.PAYMENT_FAILED, JobPaymentStatus.CAPTURE_PENDING, customer_id=customer_id
    )
