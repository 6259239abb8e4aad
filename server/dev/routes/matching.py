"""Lets end-to-end tests start from an empty marketplace and skip long waits."""

from datetime import timedelta
from uuid import UUID

from fastapi import APIRouter
from sqlalchemy import select, update

from longbed.api.dependencies import Session
from longbed.core.clock import get_current_time
from longbed.core.schemas import RequestModel
from longbed.domains.jobs.models import CancellationCause, Job, match_statuses
from longbed.domains.jobs.service import lock_job, mark_job_changed
from longbed.domains.jobs.states import OPEN_STATUSES
from longbed.domains.matching.models import IS_OFFER_PENDING, Offer
from longbed.domains.quotes.models import Quote
from longbed.domains.tracking.models import DriverPresence, JobProgress
from longbed.workflows.job_cancellation import end_as_cancelled

router = APIRouter(prefix="/dev")


class FastForwardRequest(RequestModel):
    seconds: int


@router.post("/matching/reset", status_code=204)
async def reset_matching(session: Session) -> None:
    """Cancel every open job without a charge, and take every driver Offline."""
    for job_id in (await session.scalars(select(Job.id).where(match_statuses(OPEN_STATUSES)).order_by(Job.id))).all():
        job = await lock_job(session, job_id=job_id)
        if job.status in OPEN_STATUSES:
            await end_as_cancelled(session, job, cause=CancellationCause.OPS)
    await session.execute(update(DriverPresence).where(DriverPresence.is_online).values(is_online=False))


@router.post("/jobs/{job_id}/fast-forward", status_code=204)
async def fast_forward_job(job_id: UUID, body: FastForwardRequest, session: Session) -> None:
    """Move the job's deadlines, and its driver's arrival and last ping, `seconds` into the past."""
    elapsed = timedelta(seconds=body.seconds)
    job = await lock_job(session, job_id=job_id)
    for condition, column in (
        (Job.id == job.id, Job.deadline_at),
        (Job.id == job.id, Job.first_eta_at),
        ((Offer.job_id == job.id) & IS_OFFER_PENDING, Offer.expires_at),
        (JobProgress.job_id == job.id, JobProgress.arrived_at),
        (JobProgress.job_id == job.id, JobProgress.eta_computed_at),
        (DriverPresence.driver_id == job.driver_id, DriverPresence.last_seen_at),
    ):
        await session.execute(update(column.class_).where(condition).values({column: column - elapsed}))
    mark_job_changed(session, job)


@router.post("/quotes/{quote_id}/expire", status_code=204)
async def expire_quote(quote_id: UUID, session: Session) -> None:
    await session.execute(update(Quote).where(Quote.id == quote_id).values(expires_at=get_current_time()))
