"""Ops' corrections to a job's money, other than refunds. Each is audited."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from longbed.core.errors import ConflictError, InvalidRequestError
from longbed.domains.jobs.models import Job, JobPaymentStatus
from longbed.domains.jobs.service import JobStateError, mark_job_changed
from longbed.domains.ledger.models import LedgerEntry, LedgerKind
from longbed.domains.ledger.service import append_ledger_entry
from longbed.domains.payments.models import PaymentPurpose
from longbed.domains.payments.ops_schemas import AdjustmentRequest, MoneyActionRequest, SettlementRequest
from longbed.domains.payments.ops_views import can_settle_job, list_job_drivers
from longbed.domains.payments.service import (
    compute_due_cents,
    list_payments,
    require_no_open_payment,
    sum_captured_cents,
)
from longbed.domains.payouts.accounts import lock_payable_driver
from longbed.domains.users.models import User
from longbed.workflows.agent_jobs import audit_job_action, lock_job_for_agent
from longbed.workflows.job_settlement import start_collection


class DriverNotOnJobError(InvalidRequestError):
    code = "driver_not_on_job"


class ChargeOutOfRangeError(InvalidRequestError):
    code = "charge_out_of_range"


class RequestIdReusedError(ConflictError):
    code = "request_id_reused"


async def write_off_job(session: AsyncSession, *, job_id: UUID, agent: User, reason: str) -> Job:
    """Give up a failed charge, which lets the customer book again. The driver keeps their pay."""
    job = await lock_job_for_agent(session, job_id=job_id, agent=agent)
    if job.payment_status != JobPaymentStatus.PAYMENT_FAILED:
        raise JobStateError(f"a write-off is not allowed in payment_status={job.payment_status}")
    payments = await list_payments(session, quote_id=job.quote_id, purpose=PaymentPurpose.CHARGE)
    require_no_open_payment(payments)
    job.payment_status = JobPaymentStatus.WRITTEN_OFF
    job.written_off_cents = compute_due_cents(job, payments)
    mark_job_changed(session, job)
    audit_job_action(
        session, agent=agent, job=job, action="write_off_job", reason=reason, amount_cents=job.written_off_cents
    )
    return job


async def adjust_driver_pay(session: AsyncSession, *, job_id: UUID, agent: User, request: AdjustmentRequest) -> Job:
    job = await lock_job_for_agent(session, job_id=job_id, agent=agent)
    if await is_adjustment_stored(session, job=job, request=request, amount_cents=request.amount_cents):
        return job
    await append_adjustment(
        session, job=job, request=request, driver_id=request.driver_id, amount_cents=request.amount_cents
    )
    audit_job_action(
        session,
        agent=agent,
        job=job,
        action="adjust_driver_pay",
        reason=request.reason,
        driver_id=str(request.driver_id),
        amount_cents=request.amount_cents,
    )
    return job


async def settle_cancelled_job(session: AsyncSession, *, job_id: UUID, agent: User, request: SettlementRequest) -> Job:
    """Charge for, and pay the driver for, a haul whose queued Start Job arrived after the cancellation."""
    job = await lock_job_for_agent(session, job_id=job_id, agent=agent)
    if await is_adjustment_stored(session, job=job, request=request, amount_cents=request.driver_pay_cents):
        if request.charge_cents != job.charge_cents:
            raise RequestIdReusedError(f"id={request.id} belongs to a settlement with another charge_cents")
        return job
    if not await can_settle_job(session, job):
        raise JobStateError(f"job_id={job.id} is not a cancelled job with a late Start Job")
    if request.charge_cents != job.charge_cents:
        await change_charge(session, job=job, charge_cents=request.charge_cents)
    if request.driver_pay_cents > 0:
        await append_adjustment(
            session, job=job, request=request, driver_id=request.driver_id, amount_cents=request.driver_pay_cents
        )
    audit_job_action(
        session,
        agent=agent,
        job=job,
        action="settle_cancelled_job",
        reason=request.reason,
        charge_cents=request.charge_cents,
        driver_pay_cents=request.driver_pay_cents,
    )
    return job


async def change_charge(session: AsyncSession, *, job: Job, charge_cents: int) -> None:
    payments = await list_payments(session, quote_id=job.quote_id, purpose=PaymentPurpose.CHARGE)
    require_no_open_payment(payments)
    captured_cents = sum_captured_cents(payments)
    if not captured_cents <= charge_cents <= job.fare_cents:
        raise ChargeOutOfRangeError(
            f"charge_cents={charge_cents} is not between captured_cents={captured_cents} "
            f"and fare_cents={job.fare_cents}"
        )
    job.charge_cents = charge_cents
    job.written_off_cents = 0
    mark_job_changed(session, job)
    await start_collection(session, job=job)


async def is_adjustment_stored(
    session: AsyncSession, *, job: Job, request: AdjustmentRequest | SettlementRequest, amount_cents: int
) -> bool:
    entry = await session.get(LedgerEntry, request.id)
    if entry is None:
        return False
    if (entry.job_id, entry.driver_id, entry.amount_cents) != (job.id, request.driver_id, amount_cents):
        raise RequestIdReusedError(f"id={request.id} belongs to another adjustment")
    return True


async def append_adjustment(
    session: AsyncSession, *, job: Job, request: MoneyActionRequest, driver_id: UUID | None, amount_cents: int
) -> None:
    if driver_id is None or driver_id not in [driver.id for driver in await list_job_drivers(session, job_id=job.id)]:
        raise DriverNotOnJobError(f"driver_id={driver_id} never accepted job_id={job.id}")
    await lock_payable_driver(session, driver_id=driver_id)
    append_ledger_entry(
        session,
        entry_id=request.id,
        driver_id=driver_id,
        job_id=job.id,
        kind=LedgerKind.ADJUSTMENT,
        amount_cents=amount_cents,
        reason=request.reason,
    )
    mark_job_changed(session, job)
