from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from longbed.api.dependencies import Context, CurrentUser, Session
from longbed.core.pagination import DEFAULT_PAGE_SIZE, PageSize
from longbed.core.schemas import Page
from longbed.domains.jobs import service
from longbed.domains.jobs.schemas import CancelJobRequest, JobFilter, JobResponse, JobSummary
from longbed.domains.jobs.views import build_job_response, list_customer_jobs
from longbed.domains.matching.parties import match_current_party
from longbed.workflows.driver_replacement import replace_no_show
from longbed.workflows.job_cancellation import cancel_customer_job
from longbed.workflows.job_search import resume_search

router = APIRouter(tags=["jobs"])


@router.get("/jobs")
async def list_jobs(
    session: Session,
    user: CurrentUser,
    job_filter: Annotated[JobFilter, Query(alias="filter")] = JobFilter.ALL,
    cursor: str | None = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> Page[JobSummary]:
    """List the jobs that the user booked, newest first."""
    return await list_customer_jobs(session, customer_id=user.id, job_filter=job_filter, cursor=cursor, limit=limit)


@router.get("/jobs/{job_id}")
async def get_job(job_id: UUID, session: Session, context: Context, user: CurrentUser) -> JobResponse:
    """Return a job to its customer or its driver."""
    job = await service.get_job(session, match_current_party(user.id), job_id=job_id)
    return await build_job_response(session, context.settings, job, viewer_id=user.id)


@router.post("/jobs/{job_id}/cancel")
async def cancel_job(
    job_id: UUID, body: CancelJobRequest, session: Session, context: Context, user: CurrentUser
) -> JobResponse:
    job = await cancel_customer_job(session, job_id=job_id, customer=user, expected_fee_cents=body.expected_fee_cents)
    return await build_job_response(session, context.settings, job, viewer_id=user.id)


@router.post("/jobs/{job_id}/keep-waiting")
async def keep_waiting(job_id: UUID, session: Session, context: Context, user: CurrentUser) -> JobResponse:
    job = await resume_search(session, context.settings, job_id=job_id, customer=user)
    return await build_job_response(session, context.settings, job, viewer_id=user.id)


@router.post("/jobs/{job_id}/replace-driver")
async def replace_driver(job_id: UUID, session: Session, context: Context, user: CurrentUser) -> JobResponse:
    job = await replace_no_show(session, context.settings, job_id=job_id, customer=user)
    return await build_job_response(session, context.settings, job, viewer_id=user.id)
