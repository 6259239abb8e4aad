"""A scheduled job whose hold would lapse before delivery gets a new hold before its search starts."""

from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from longbed.core.clock import get_current_time
from longbed.domains.jobs.models import Job, JobPaymentStatus
from longbed.domains.jobs.notifications import notify_customer
from longbed.domains.jobs.service import mark_job_changed
from longbed.domains.jobs.states import JobStatus
from longbed.domains.notifications.service import enqueue_email
from longbed.domains.payments.models import Payment, PaymentPurpose, PaymentStatus
from longbed.domains.payments.service import create_payment, find_open_payment, list_payments, set_payment_status
from longbed.workflows.job_settlement import enqueue_payments

# A hold has to outlast the slot by this much.
DELIVERY_MARGIN = timedelta(hours=12)
# Renewal happens this long before the search, which leaves time to supply another card.
RENEWAL_LEAD = timedelta(hours=6)


def needs_renewal(job: Job, hold: Payment) -> bool:
    slot = job.quote.scheduled_for
    return slot is not None and hold.expires_at is not None and hold.expires_at < slot + DELIVERY_MARGIN


async def start_due_renewals(session: AsyncSession) -> None:
    jobs = await session.scalars(
        select(Job)
        .where(
            Job.status == JobStatus.SCHEDULED,
            Job.payment_status == JobPaymentStatus.RENEWAL_DUE,
            Job.deadline_at <= get_current_time() + RENEWAL_LEAD,
        )
        .with_for_update(of=Job, key_share=True, skip_locked=True)
    )
    for job in jobs.all():
        hold = find_open_payment(await list_payments(session, quote_id=job.quote_id, purpose=PaymentPurpose.CHARGE))
        if hold is None or hold.status != PaymentStatus.AUTHORIZED:
            continue
        set_payment_status(hold, PaymentStatus.VOIDING)
        renewal = create_payment(
            session, quote_id=job.quote_id, job_id=job.id, method=hold.method, amount_cents=job.fare_cents
        )
        enqueue_payments(session, [hold, renewal])


async def record_renewal_outcome(session: AsyncSession, *, job: Job, is_authorized: bool) -> None:
    status = JobPaymentStatus.AUTHORIZED if is_authorized else JobPaymentStatus.AUTHORIZATION_FAILED
    if job.payment_status == status:
        return
    job.payment_status = status
    mark_job_changed(session, job)
    if is_authorized:
        return
    title = "Your scheduled haul needs another card"
    body = "Your card was declined. Choose another in the Longbed app before your pickup time to keep the booking."
    notify_customer(session, job, title=title, body=body)
    enqueue_email(session, user_id=job.customer_id, subject=title, text=body)
