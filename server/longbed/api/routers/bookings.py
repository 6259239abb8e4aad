from fastapi import APIRouter

from longbed.api.dependencies import Context, CurrentUser, Session
from longbed.domains.jobs.schemas import CreateJobRequest, JobResponse
from longbed.domains.jobs.views import build_job_response
from longbed.workflows.confirm_booking import confirm_booking

router = APIRouter(tags=["jobs"])


@router.post("/jobs")
async def create_job(body: CreateJobRequest, session: Session, context: Context, user: CurrentUser) -> JobResponse:
    """Confirm a quote. A repeat returns the same job, also after the quote has expired."""
    job = await confirm_booking(session, context, customer_id=user.id, request=body)
    return await build_job_response(session, context.settings, job, viewer_id=user.id)
