"""Confirm: authorize a quote's price and create its job, once however often it is sent."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from longbed.core.clock import get_current_time
from longbed.core.context import AppContext
from longbed.core.errors import ConflictError, NotFoundError
from longbed.core.payments import PaymentDeclinedError, PaymentOutcomeUnknownError
from longbed.core.settings import Settings
from longbed.domains.jobs.models import Job, JobPaymentStatus
from longbed.domains.jobs.schemas import CreateJobRequest
from longbed.domains.jobs.service import create_job, get_job
from longbed.domains.jobs.states import JobStatus
from longbed.domains.matching.offers import send_next_offer
from longbed.domains.payments.methods import get_payment_method
from longbed.domains.payments.models import Payment, PaymentPurpose, PaymentStatus
from longbed.domains.payments.service import (
    PaymentPendingError,
    create_payment,
    find_open_payment,
    has_job_in_payment_status,
    list_payments,
    lock_payment,
    record_payment_outcome,
    send_payment_call,
)
from longbed.domains.quotes.models import Quote
from longbed.workflows.authorization_renewal import needs_renewal


class QuoteExpiredError(ConflictError):
    code = "quote_expired"


class UnpaidChargeError(ConflictError):
    code = "unpaid_charge"


async def confirm_booking(
    session: AsyncSession, context: AppContext, *, customer_id: UUID, request: CreateJobRequest
) -> Job:
    """Return the quote's job. Commits the intent to authorize; the caller commits the job with its hold.

    When that second commit never happens, reconciliation finds a hold without a job and voids it.
    """
    quote = await lock_customer_quote(session, quote_id=request.quote_id, customer_id=customer_id)
    payments = await list_payments(session, quote_id=quote.id, purpose=PaymentPurpose.CHARGE)
    if booked_job_id := next((payment.job_id for payment in payments if payment.job_id), None):
        return await get_job(session, job_id=booked_job_id)
    payment = find_open_payment(payments) or await create_hold_intent(session, quote=quote, request=request)
    if payment.method.id != request.payment_method_id:
        raise PaymentPendingError(f"quote_id={quote.id} has a pending authorization on another payment method")
    await session.commit()

    outcome = await send_payment_call(context.gateways.payment, payment)

    payment = await lock_payment(session, payment_id=payment.id)
    if payment.job_id is not None:
        return await get_job(session, job_id=payment.job_id)
    if payment.status == PaymentStatus.AUTHORIZING:
        record_payment_outcome(payment, outcome)
    if payment.decline_reason is not None:
        await session.commit()
        raise PaymentDeclinedError(payment.decline_reason)
    if payment.status != PaymentStatus.AUTHORIZED:
        raise PaymentOutcomeUnknownError(f"payment_id={payment.id} was released before its job existed; retry")
    return await book_job(session, context.settings, quote=quote, hold=payment, request=request)


async def lock_customer_quote(session: AsyncSession, *, quote_id: UUID, customer_id: UUID) -> Quote:
    quote = await session.scalar(
        select(Quote).where(Quote.id == quote_id, Quote.customer_id == customer_id).with_for_update(key_share=True)
    )
    if quote is None:
        raise NotFoundError(f"quote_id={quote_id} does not exist")
    return quote


async def create_hold_intent(session: AsyncSession, *, quote: Quote, request: CreateJobRequest) -> Payment:
    if quote.expires_at <= get_current_time():
        raise QuoteExpiredError(f"quote_id={quote.id} expired at {quote.expires_at.isoformat()}")
    if await has_job_in_payment_status(session, JobPaymentStatus.PAYMENT_FAILED, customer_id=quote.customer_id):
        raise UnpaidChargeError("an earlier job has payment_status=payment_failed")
    method = await get_payment_method(session, user_id=quote.customer_id, method_id=request.payment_method_id)
    return create_payment(session, quote_id=quote.id, job_id=None, method=method, amount_cents=quote.price_cents)


async def book_job(
    session: AsyncSession, settings: Settings, *, quote: Quote, hold: Payment, request: CreateJobRequest
) -> Job:
    job = await create_job(session, settings, quote=quote, request=request)
    hold.job_id = job.id
    if needs_renewal(job, hold):
        job.payment_status = JobPaymentStatus.RENEWAL_DUE
    if job.status == JobStatus.SEARCHING:
        await send_next_offer(session, settings, job=job)
    return job
