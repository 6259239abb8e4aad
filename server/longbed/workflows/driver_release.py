from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from longbed.domains.tracking.models import JobProgress
from longbed.workflows.driver_eligibility import suspend_if_uninsured


async def release_driver(session: AsyncSession, *, job_id: UUID, driver_id: UUID | None) -> None:
    """Stop tracking a driver who has left the locked job, and apply a suspension that waited for the job's end."""
    if driver_id is not None:
        await session.execute(delete(JobProgress).where(JobProgress.job_id == job_id))
        await suspend_if_uninsured(session, driver_id=driver_id)
