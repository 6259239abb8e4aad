from uuid import UUID

from fastapi import APIRouter

from longbed.api.dependencies import Context, CurrentAgent, Session
from longbed.domains.jobs.schemas import EndJobRequest, ReasonRequest
from longbed.workflows.job_intervention import cancel_job_as_agent, complete_job_as_agent, replace_driver_as_agent

router = APIRouter(prefix="/ops/jobs/{job_id}", tags=["ops"])


@router.post("/cancel", status_code=204)
async def cancel_ops_job(job_id: UUID, body: EndJobRequest, session: Session, agent: CurrentAgent) -> None:
    await cancel_job_as_agent(session, job_id=job_id, agent=agent, request=body)


@router.post("/complete", status_code=204)
async def complete_ops_job(job_id: UUID, body: EndJobRequest, session: Session, agent: CurrentAgent) -> None:
    await complete_job_as_agent(session, job_id=job_id, agent=agent, request=body)


@router.post("/replace-driver", status_code=204)
async def replace_ops_job_driver(
    job_id: UUID, body: ReasonRequest, session: Session, context: Context, agent: CurrentAgent
) -> None:
    await replace_driver_as_agent(session, context.settings, job_id=job_id, agent=agent, reason=body.reason)
