from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Header

from longbed.api.dependencies import Context, CurrentUser, Session
from longbed.core.schemas import QueryText
from longbed.domains.jobs.models import Job
from longbed.domains.jobs.service import get_job, lock_customer_job
from longbed.domains.tracking_links.schemas import SharedTracking, TrackingLinkResponse
from longbed.domains.tracking_links.service import (
    build_tracking_url,
    delete_link,
    find_link,
    get_or_create_link,
    read_shared_tracking,
)

router = APIRouter(tags=["tracking links"])


@router.get("/jobs/{job_id}/tracking-link")
async def get_tracking_link(
    job_id: UUID, session: Session, context: Context, user: CurrentUser
) -> TrackingLinkResponse:
    job = await get_job(session, Job.customer_id == user.id, job_id=job_id)
    link = await find_link(session, job=job)
    return TrackingLinkResponse(url=None if link is None else build_tracking_url(context.settings, link))


@router.post("/jobs/{job_id}/tracking-link")
async def create_tracking_link(
    job_id: UUID, session: Session, context: Context, user: CurrentUser
) -> TrackingLinkResponse:
    """Share the job. A repeat returns the same link until it is revoked."""
    job = await lock_customer_job(session, job_id=job_id, customer_id=user.id)
    link = await get_or_create_link(session, job=job)
    return TrackingLinkResponse(url=build_tracking_url(context.settings, link))


@router.delete("/jobs/{job_id}/tracking-link", status_code=204)
async def revoke_tracking_link(job_id: UUID, session: Session, user: CurrentUser) -> None:
    job = await lock_customer_job(session, job_id=job_id, customer_id=user.id)
    await delete_link(session, job_id=job.id)


@router.get("/shared-tracking")
async def get_shared_tracking(tracking_token: Annotated[QueryText, Header()], session: Session) -> SharedTracking:
    """Read a job's progress with a tracking link's token and no account."""
    return await read_shared_tracking(session, token=tracking_token)
