from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from longbed.api.dependencies import Context, CurrentAgent, Session
from longbed.core.schemas import Page, QueryText
from longbed.domains.jobs.service import get_job
from longbed.domains.ops.job_details import build_ops_job
from longbed.domains.ops.job_search import search_jobs, search_records
from longbed.domains.ops.schemas import MAX_SEARCH_LENGTH, OpsJob, OpsJobQuery, OpsJobSummary, SearchResults

router = APIRouter(tags=["ops"])


@router.get("/ops/jobs")
async def list_ops_jobs(
    query: Annotated[OpsJobQuery, Query()], session: Session, agent: CurrentAgent
) -> Page[OpsJobSummary]:
    return await search_jobs(session, query)


@router.get("/ops/jobs/{job_id}")
async def get_ops_job(job_id: UUID, session: Session, context: Context, agent: CurrentAgent) -> OpsJob:
    return await build_ops_job(session, context.settings, await get_job(session, job_id=job_id))


@router.get("/ops/search")
async def search_ops_records(
    q: Annotated[QueryText, Query(max_length=MAX_SEARCH_LENGTH)], session: Session, agent: CurrentAgent
) -> SearchResults:
    """Return the first few jobs and people that match `q`."""
    return await search_records(session, query_text=q)
