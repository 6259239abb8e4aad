"""What every ops action on a job does: check that the agent is no party to it, and write the audit log."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from longbed.domains.audit.service import forbid_own_record, record_audit_entry
from longbed.domains.jobs.models import Job
from longbed.domains.jobs.service import lock_job
from longbed.domains.matching.parties import list_job_party_ids
from longbed.domains.users.models import User


async def lock_job_for_agent(session: AsyncSession, *, job_id: UUID, agent: User) -> Job:
    job = await lock_job(session, job_id=job_id)
    forbid_own_record(agent, *await list_job_party_ids(session, job))
    return job


def audit_job_action(
    session: AsyncSession, *, agent: User, job: Job, action: str, reason: str, **details: str | int | bool | None
) -> None:
    record_audit_entry(
        session, actor=agent, action=action, target_type="job", target_id=job.id, reason=reason, details=details
    )
