from uuid import UUID, uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from longbed.core.money import format_cents
from longbed.core.payments import DeclineReason, PaymentDeclinedError, PaymentGateway, call_gateway
from longbed.domains.jobs.models import Job
from longbed.domains.jobs.service import lock_job, mark_job_changed
from longbed.domains.notifications.service import enqueue_push, enqueue_receipt
from longbed.domains.payments.models import Refund, RefundStatus
from longbed.domains.payments.ops_schemas import RefundRequest
from longbed.domains.payments.refunds import allocate_refund, list_job_refunds
from longbed.domains.payments.service import list_job_payments
from longbed.domains.users.models import User
from longbed.workflows.agent_jobs import audit_job_action, lock_job_for_agent
from longbed.workflows.money_corrections import RequestIdReusedError


class RefundDeclinedError(PaymentDeclinedError):
    code = "refund_declined"


class RefundPartlyDeclinedError(PaymentDeclinedError):
    """One payment's part of the request was refunded, so sending the whole amount again would refund too much."""

    code = "refund_partly_declined"


async def refund_job(
    session: AsyncSession, gateway: PaymentGateway, *, job_id: UUID, agent: User, request: RefundRequest
) -> Job:
    """Refund from the charge first and then from the tip. The driver's pay does not change."""
    job = await lock_job_for_agent(session, job_id=job_id, agent=agent)
    job_refunds = await list_job_refunds(session, job_id=job.id)
    refunds = [refund for refund in job_refunds if refund.request_id == request.id]
    if not refunds:
        payments = await list_job_payments(session, job_id=job.id)
        for payment, amount_cents in allocate_refund(payments, job_refunds, amount_cents=request.amount_cents):
            refund = Refund(
                id=uuid4(),
                request_id=request.id,
                job_id=job.id,
                payment=payment,
                status=RefundStatus.PENDING,
                amount_cents=amount_cents,
                reason=request.reason,
            )
            refund.schedule_retry()
            refunds.append(refund)
        session.add_all(refunds)
        audit_job_action(
            session, agent=agent, job=job, action="refund_job", reason=request.reason, amount_cents=request.amount_cents
        )
    elif sum(refund.amount_cents for refund in refunds) != request.amount_cents:
        raise RequestIdReusedError(f"id={request.id} belongs to a refund of another amount")
    await session.commit()

    statuses = [await execute_refund(session, gateway, refund_id=refund.id) for refund in refunds]
    if RefundStatus.FAILED in statuses:
        error_class = RefundPartlyDeclinedError if RefundStatus.SUCCEEDED in statuses else RefundDeclinedError
        raise error_class(DeclineReason.DECLINED)
    return job


async def execute_refund(session: AsyncSession, gateway: PaymentGateway, *, refund_id: UUID) -> RefundStatus:
    """Make a stored refund's gateway call and commit its outcome. Concurrent callers record it once."""
    refund = await session.get_one(Refund, refund_id)
    await session.commit()
    reference = refund.payment.authorization_reference
    if refund.status != RefundStatus.PENDING or reference is None:
        return refund.status
    outcome = await call_gateway(
        gateway.refund(
            idempotency_key=f"refund:{refund.id}", authorization_reference=reference, amount_cents=refund.amount_cents
        )
    )
    job = await lock_job(session, job_id=refund.job_id)
    await session.refresh(refund)
    if refund.status == RefundStatus.PENDING:
        record_refund_outcome(session, refund=refund, job=job, has_succeeded=outcome is None)
    await session.commit()
    return refund.status


def record_refund_outcome(session: AsyncSession, *, refund: Refund, job: Job, has_succeeded: bool) -> None:
    refund.status = RefundStatus.SUCCEEDED if has_succeeded else RefundStatus.FAILED
    refund.retry_at = None
    mark_job_changed(session, job)
    if not has_succeeded:
        return
    job.refunded_cents += refund.amount_cents
    enqueue_receipt(session, job_id=job.id)
    enqueue_push(
        session,
        user_id=job.customer_id,
        title=f"We refunded {format_cents(refund.amount_cents)}",
        body="It can take a few days to show on your card.",
        path=f"receipts/{job.id}",
    )
