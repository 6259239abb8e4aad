"""Decides what happens to a job's money. It stores intents and never calls the gateway."""

from collections.abc import Sequence

from sqlalchemy.ext.asyncio import AsyncSession

from longbed.core.clock import get_current_time
from longbed.core.money import format_cents
from longbed.core.outbox import enqueue_task
from longbed.domains.jobs.models import Job, JobPaymentStatus
from longbed.domains.jobs.notifications import notify_customer
from longbed.domains.jobs.service import mark_job_changed, transition_job
from longbed.domains.jobs.states import JobAction, JobStatus
from longbed.domains.ledger.models import LedgerKind
from longbed.domains.ledger.service import append_ledger_entry
from longbed.domains.notifications.service import enqueue_receipt
from longbed.domains.payments.methods import find_default_payment_method
from longbed.domains.payments.models import Payment, PaymentMethod, PaymentPurpose, PaymentStatus
from longbed.domains.payments.service import (
    compute_due_cents,
    create_payment,
    find_open_payment,
    list_payments,
    request_capture,
    set_payment_status,
)


async def settle_job(session: AsyncSession, *, job: Job, charge_cents: int, driver_pay_cents: int) -> None:
    """Credit the driver and start collecting `charge_cents`. `job` is locked, and delivered or cancelled."""
    job.charge_cents = charge_cents
    job.driver_share_cents = 0
    if job.driver_id is not None and driver_pay_cents > 0:
        job.driver_share_cents = driver_pay_cents
        kind = LedgerKind.CANCELLATION_SHARE if job.status == JobStatus.CANCELLED else LedgerKind.FARE_SHARE
        append_ledger_entry(session, driver_id=job.driver_id, job_id=job.id, kind=kind, amount_cents=driver_pay_cents)
    await start_collection(session, job=job)


async def start_collection(session: AsyncSession, *, job: Job) -> None:
    job.payment_status = JobPaymentStatus.CAPTURE_PENDING
    enqueue_payments(session, await collect_charge(session, job=job))


def enqueue_payments(session: AsyncSession, payments: Sequence[Payment]) -> None:
    for payment in payments:
        enqueue_task(session, "process_payment", payment.id)


async def collect_charge(session: AsyncSession, *, job: Job) -> list[Payment]:
    """Store the next step toward the ended job's charge, and return the payments that now need a gateway call."""
    payments = await list_payments(session, quote_id=job.quote_id, purpose=PaymentPurpose.CHARGE)
    due_cents = compute_due_cents(job, payments)
    hold = find_open_payment(payments)
    if due_cents == 0:
        close_charge(session, job=job)
    if hold is not None and hold.status != PaymentStatus.AUTHORIZED:
        # A renewal is under way. Its outcome leads here again.
        return []
    if hold is not None and can_capture(hold, amount_cents=due_cents):
        request_capture(hold, amount_cents=due_cents)
        return [hold]

    pending_payments = []
    if hold is not None:
        set_payment_status(hold, PaymentStatus.VOIDING)
        pending_payments.append(hold)
    if due_cents > 0:
        method = await find_job_payment_method(session, job=job, payments=payments)
        if method is None:
            fail_charge(session, job=job, due_cents=due_cents)
        else:
            pending_payments.append(
                create_payment(session, quote_id=job.quote_id, job_id=job.id, method=method, amount_cents=due_cents)
            )
    return pending_payments


def can_capture(hold: Payment, *, amount_cents: int) -> bool:
    is_current = hold.expires_at is not None and hold.expires_at > get_current_time()
    return is_current and 0 < amount_cents <= hold.amount_cents


async def find_job_payment_method(
    session: AsyncSession, *, job: Job, payments: Sequence[Payment]
) -> PaymentMethod | None:
    """Return the card that last worked for the job, or the customer's default when that card is gone."""
    for payment in reversed(payments):
        if payment.decline_reason is None and payment.method.removed_at is None:
            return payment.method
    return await find_default_payment_method(session, user_id=job.customer_id)


def close_charge(session: AsyncSession, *, job: Job) -> None:
    """Record that the whole charge is captured, or that there was nothing to charge."""
    job.payment_status = JobPaymentStatus.CAPTURED if job.charge_cents else JobPaymentStatus.NOT_CHARGED
    if job.status == JobStatus.DELIVERED:
        transition_job(session, job, JobAction.CAPTURE)
    else:
        mark_job_changed(session, job)
    if job.charge_cents:
        enqueue_receipt(session, job_id=job.id)


def fail_charge(session: AsyncSession, *, job: Job, due_cents: int) -> None:
    if job.payment_status == JobPaymentStatus.PAYMENT_FAILED:
        return
    job.payment_status = JobPaymentStatus.PAYMENT_FAILED
    mark_job_changed(session, job)
    body = f"Choose another card to pay {format_cents(due_cents)} for your haul."
    notify_customer(session, job, title="Your payment didn't go through", body=body)
