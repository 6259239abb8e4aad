"""What ops sees of the money of jobs."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from longbed.domains.jobs.models import Job, JobEvent, JobPaymentStatus
from longbed.domains.jobs.states import JobAction, JobStatus
from longbed.domains.ledger.models import LedgerEntry
from longbed.domains.payments.ops_schemas import (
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
