"""What ops sees of the money of jobs."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import exists, literal_column, select
from sqlalchemy.ext.asyncio import AsyncSession

from longbed.core.pagination import fetch_page
from longbed.core.schemas import Page
from longbed.domains.jobs.models import Job, JobEvent, JobPaymentStatus
from longbed.domains.jobs.states import JobAction, JobStatus
from longbed.domains.jobs.views import build_job_summary
from longbed.domains.ledger.models import LedgerEntry
from longbed.domains.payments.ops_schemas import (
    FailedPayment,
    JobMoney,
    JobMoneyDriver,
    OpsLedgerEntry,
    OpsPayment,
    OpsRefund,
)
from longbed.domains.payments.refunds import compute_refundable_cents, list_job_refunds
from longbed.domains.payments.service import compute_due_cents, list_job_payments, sum_captured_cents
from longbed.domains.ratings.service import find_rating
from longbed.domains.users.models import User


async def list_job_drivers(session: AsyncSession, *, job_id: UUID) -> Sequence[User]:
    driver_ids = select(JobEvent.actor_id).where(JobEvent.job_id == job_id, JobEvent.action == JobAction.ACCEPT)
    return (await session.scalars(select(User).where(User.id.in_(driver_ids)).order_by(User.display_name))).all()


async def can_settle_job(session: AsyncSession, job: Job) -> bool:
    """Return whether `job` is cancelled although a driver had started it."""
    has_late_step = exists().where(JobEvent.job_id == job.id, JobEvent.action == JobAction.LATE_STEP)
    return job.status == JobStatus.CANCELLED and bool(await session.scalar(select(has_late_step)))


async def build_job_money(session: AsyncSession, job: Job) -> JobMoney:
    payments = await list_job_payments(session, job_id=job.id)
    refunds = await list_job_refunds(session, job_id=job.id)
    entries = (
        await session.scalars(select(LedgerEntry).where(LedgerEntry.job_id == job.id).order_by(LedgerEntry.created_at))
    ).all()
    drivers = await list_job_drivers(session, job_id=job.id)
    return JobMoney(
        payment_status=job.payment_status,
        fare_cents=job.fare_cents,
        breakdown=job.quote.breakdown,
        charge_cents=job.charge_cents,
        tip_cents=job.tip_cents,
        captured_cents=sum_captured_cents(payments),
        refunded_cents=job.refunded_cents,
        refundable_cents=sum(compute_refundable_cents(payment, refunds) for payment in payments),
        due_cents=compute_due_cents(job, payments),
        driver_pay_cents=sum(entry.amount_cents for entry in entries),
        can_write_off=job.payment_status == JobPaymentStatus.PAYMENT_FAILED,
        can_settle=await can_settle_job(session, job),
        drivers=[JobMoneyDriver(id=driver.id, name=driver.display_name) for driver in drivers],
        payments=[OpsPayment.model_validate(payment) for payment in payments],
        refunds=[OpsRefund.model_validate(refund) for refund in refunds],
        ledger_entries=[OpsLedgerEntry.model_validate(entry) for entry in entries],
        rating=await find_rating(session, job_id=job.id),
    )


async def list_failed_payments(session: AsyncSession, *, cursor: str | None, limit: int) -> Page[FailedPayment]:
    # A literal, because a prepared statement with parameters cannot use a partial index.
    statement = select(Job).where(Job.payment_status == literal_column(f"'{JobPaymentStatus.PAYMENT_FAILED}'"))
    page = await fetch_page(
        session, statement, order_by=(Job.created_at, Job.id), cursor=cursor, limit=limit, build_item=build_job_summary
    )
    job_ids = [job.id for job in page.items]
    rows = await session.execute(
        select(Job.id, User.display_name).join(User, User.id == Job.customer_id).where(Job.id.in_(job_ids))
    )
    customer_names = {row.id: row.display_name for row in rows}
    items = [
        FailedPayment.model_validate(dict(job, job_id=job.id, customer_name=customer_names[job.id]))
        for job in page.items
    ]
    return Page(items=items, next_cursor=page.next_cursor)
