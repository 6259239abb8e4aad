from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from longbed.domains.jobs.models import Job


async def find_quote_job_id(session: AsyncSession, *, quote_id: UUID, customer_id: UUID) -> UUID | None:
    return await session.scalar(select(Job.id).where(Job.quote_id == quote_id, Job.customer_id == customer_id))
