"""What ops does to a job that its parties cannot finish."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from longbed.core.errors import InvalidRequestError
from longbed.core.settings import Settings
from longbed.domains.jobs.models import CancellationCause, Job
from longbed.domains.jobs.notifications import notify_customer, notify_driver
from longbed.domains.jobs.schemas import EndJobRequest
from longbed.domains.jobs.service import transition_job
from longbed.domains.jobs.states import JobAction
from longbed.domains.users.models import User
from longbed.workflows.agent_jobs import audit_job_action, lock_job_for_agent
from longbed.workflows.driver_replacement import unassign_driver
from longbed.workflows.job_cancellation import end_as_cancelled
from longbed.workflows.job_steps import finish_delivery


class InvalidSettlementError(InvalidRequestError):
    code = "invalid_settlement"


async def lock_job_to_end(
    session: AsyncSession, *, job_id: UUID, agent: User, request: EndJobRequest, audit_action: str
) -> Job:
    job = await lock_job_for_agent(session, job_id=job_id, agent=agent)
    if max(request.charge_cents, request.driver_pay_cents) > job.fare_cents:
        raise InvalidSettlementError(f"charge_cents and driver_pay_cents must not exceed fare_cents={job.fare_cents}")
    if job.driver_id is None and (request.charge_cents or request.driver_pay_cents):
        raise InvalidSettlementError("charge_cents and driver_pay_cents must be 0 for a job without a driver")
    audit_job_action(
        session,
        agent=agent,
        job=job,
        action=audit_action,
        reason=request.reason,
        charge_cents=request.charge_cents,
        driver_pay_cents=request.driver_pay_cents,
    )
    return job


async def cancel_job_as_agent(session: AsyncSession, *, job_id: UUID, agent: User, request: EndJobRequest) -> None:
    job = await lock_job_to_end(session, job_id=job_id, agent=agent, request=request, audit_action="cancel_job")
    await end_as_cancelled(
        session,
        job,
        cause=CancellationCause.OPS,
        actor_id=agent.id,
        reason=request.reason,
        charge_cents=request.charge_cents,
        driver_pay_cents=request.driver_pay_cents,
    )
    for notify in (notify_customer, notify_driver):
        notify(session, job, title="Haul cancelled", body="Longbed support cancelled this haul. Tap for details.")


async def complete_job_as_agent(session: AsyncSession, *, job_id: UUID, agent: User, request: EndJobRequest) -> None:
    job = await lock_job_to_end(session, job_id=job_id, agent=agent, request=request, audit_action="complete_job")
    transition_job(session, job, JobAction.OPS_COMPLETE, actor_id=agent.id, reason=request.reason)
    job.delivered_at = job.status_changed_at
    await finish_delivery(session, job, charge_cents=request.charge_cents, driver_pay_cents=request.driver_pay_cents)
    notify_driver(session, job, title="Haul completed", body="Longbed support marked this haul as delivered.")


async def replace_driver_as_agent(
    session: AsyncSession, settings: Settings, *, job_id: UUID, agent: User, reason: str
) -> None:
    job = await lock_job_for_agent(session, job_id=job_id, agent=agent)
    await unassign_driver(session, settings, job=job, action=JobAction.REPLACE_DRIVER, actor_id=agent.id, reason=reason)
    audit_job_action(session, agent=agent, job=job, action="replace_driver", reason=reason)
