"""Carries out a payment's stored gateway calls, and applies each outcome to its job."""

from sqlalchemy.ext.asyncio import AsyncSession

from longbed.core.money import format_cents
from longbed.core.payments import PaymentGateway
from longbed.domains.jobs.models import Job
from longbed.domains.jobs.service import lock_job, mark_job_changed
from longbed.domains.ledger.models import LedgerKind
from longbed.domains.ledger.service import append_ledger_entry
from longbed.domains.notifications.service import enqueue_push, enqueue_receipt
from longbed.domains.payments.models import PENDING_PAYMENT_STATUSES, Payment, PaymentPurpose, PaymentStatus
from longbed.domains.payments.service import (
    compute_due_cents,
    list_payments,
    lock_payment,
    record_payment_outcome,
    request_capture,
    send_payment_call,
    set_payment_status,
)
from longbed.workflows.authorization_renewal import record_renewal_outcome
from longbed.workflows.job_settlement import collect_charge, enqueue_payments, fail_charge


async def execute_payment_operation(session: AsyncSession, gateway: PaymentGateway, *, payment: Payment) -> None:
    """Commit the intent, call the gateway and commit the result, until the payment needs no more calls.

    Any number of callers may run this at once: they send the same idempotency key, and one records the outcome.
    The locks reload `payment` and its job, so the caller's objects are current afterwards.
    """
    await session.commit()
    while (called_status := payment.status) in PENDING_PAYMENT_STATUSES:
        outcome = await send_payment_call(gateway, payment)
        job = None if payment.job_id is None else await lock_job(session, job_id=payment.job_id)
        payment = await lock_payment(session, payment_id=payment.id)
        if payment.status == called_status:
            record_payment_outcome(payment, outcome)
            if called_status != PaymentStatus.VOIDING:
                await apply_payment_outcome(session, payment=payment, job=job)
        await session.commit()


async def apply_payment_outcome(session: AsyncSession, *, payment: Payment, job: Job | None) -> None:
    is_authorized = payment.status == PaymentStatus.AUTHORIZED
    if job is None:
        # The Confirm that asked for this hold never created its job.
        if is_authorized:
            set_payment_status(payment, PaymentStatus.VOIDING)
    elif payment.purpose == PaymentPurpose.TIP:
        apply_tip_outcome(session, payment=payment, job=job)
    elif job.charge_cents is None:
        await record_renewal_outcome(session, job=job, is_authorized=is_authorized)
    elif payment.decline_reason is None:
        pending_payments = await collect_charge(session, job=job)
        enqueue_payments(session, [other for other in pending_payments if other is not payment])
    else:
        payments = await list_payments(session, quote_id=job.quote_id, purpose=PaymentPurpose.CHARGE)
        if due_cents := compute_due_cents(job, payments):
            fail_charge(session, job=job, due_cents=due_cents)


def apply_tip_outcome(session: AsyncSession, *, payment: Payment, job: Job) -> None:
    if payment.status == PaymentStatus.AUTHORIZED:
        request_capture(payment, amount_cents=payment.amount_cents)
    elif payment.status == PaymentStatus.CAPTURED and job.driver_id is not None:
        job.tip_cents = payment.capture_cents
        mark_job_changed(session, job)
        append_ledger_entry(
            session, driver_id=job.driver_id, job_id=job.id, kind=LedgerKind.TIP, amount_cents=job.tip_cents
        )
        enqueue_push(
            session,
            user_id=job.driver_id,
            title=f"You got a {format_cents(job.tip_cents)} tip",
            body="All of it goes into your next payout.",
            path="earnings",
        )
        enqueue_receipt(session, job_id=job.id)
