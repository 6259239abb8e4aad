"""Payments that a customer starts after booking, and waits for: a tip, and another card for a failed payment."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from longbed.core.payments import PaymentDeclinedError, PaymentGateway
from longbed.domains.jobs.models import Job, JobPaymentStatus
from longbed.domains.jobs.service import lock_customer_job
from longbed.domains.payments.methods import PaymentMethodNotFoundError, get_payment_method
from longbed.domains.payments.models import Payment, PaymentMethod, PaymentPurpose
from longbed.domains.payments.schemas import TipRequest
from longbed.domains.payments.service import (
    compute_due_cents,
    create_payment,
    find_open_payment,
    list_payments,
    require_no_open_payment,
)
from longbed.domains.payments.tips import TipExistsError, validate_tip
from longbed.domains.payouts.accounts import lock_payable_driver
from longbed.domains.ratings.service import get_delivering_driver_id
from longbed.workflows.job_settlement import find_job_payment_method
from longbed.workflows.payment_operations import execute_payment_operation

FAILED_PAYMENT_STATUSES = (JobPaymentStatus.PAYMENT_FAILED, JobPaymentStatus.AUTHORIZATION_FAILED)


async def tip_driver(
    session: AsyncSession, gateway: PaymentGateway, *, job_id: UUID, customer_id: UUID, request: TipRequest
) -> Job:
    """Charge the job's one tip. A repeat with the same amount finishes or confirms the first request."""
    job = await lock_customer_job(session, job_id=job_id, customer_id=customer_id)
    driver_id = get_delivering_driver_id(job)
    tips = await list_payments(session, quote_id=job.quote_id, purpose=PaymentPurpose.TIP)
    tip = next((tip for tip in tips if tip.decline_reason is None), None)
    if tip is None:
        validate_tip(job, amount_cents=request.amount_cents)
        await lock_payable_driver(session, driver_id=driver_id)
        tip = create_payment(
            session,
            quote_id=job.quote_id,
            job_id=job.id,
            method=await get_tip_method(session, job=job, method_id=request.payment_method_id),
            amount_cents=request.amount_cents,
            purpose=PaymentPurpose.TIP,
        )
    elif tip.amount_cents != request.amount_cents:
        raise TipExistsError(f"job_id={job.id} already has a tip of amount_cents={tip.amount_cents}")
    await complete_payment(session, gateway, payment=tip)
    return job


async def get_tip_method(session: AsyncSession, *, job: Job, method_id: UUID | None) -> PaymentMethod:
    if method_id is not None:
        return await get_payment_method(session, user_id=job.customer_id, method_id=method_id)
    charges = await list_payments(session, quote_id=job.quote_id, purpose=PaymentPurpose.CHARGE)
    method = await find_job_payment_method(session, job=job, payments=charges)
    if method is None:
        raise PaymentMethodNotFoundError("the customer has no payment method")
    return method


async def pay_job(
    session: AsyncSession, gateway: PaymentGateway, *, job_id: UUID, customer_id: UUID, method_id: UUID
) -> Job:
    """Pay a failed charge, or replace a hold that could not be renewed. A job that needs neither is left as it is.

    The job keeps its failed status until the payment succeeds, so that an attempt does not unblock bookings.
    """
    job = await lock_customer_job(session, job_id=job_id, customer_id=customer_id)
    if job.payment_status not in FAILED_PAYMENT_STATUSES:
        return job
    payments = await list_payments(session, quote_id=job.quote_id, purpose=PaymentPurpose.CHARGE)
    payment = find_open_payment(payments)
    if payment is None or payment.method_id != method_id:
        require_no_open_payment(payments)
        payment = create_payment(
            session,
            quote_id=job.quote_id,
            job_id=job.id,
            method=await get_payment_method(session, user_id=customer_id, method_id=method_id),
            amount_cents=job.fare_cents if job.charge_cents is None else compute_due_cents(job, payments),
        )
    await complete_payment(session, gateway, payment=payment)
    return job


async def complete_payment(session: AsyncSession, gateway: PaymentGateway, *, payment: Payment) -> None:
    """Run `payment` to its end, or raise the gateway's refusal."""
    await execute_payment_operation(session, gateway, payment=payment)
    if payment.decline_reason is not None:
        raise PaymentDeclinedError(payment.decline_reason)
