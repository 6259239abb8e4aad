import logging
from uuid import UUID

from longbed.core.context import AppContext
from longbed.worker.definitions import TaskDefinition
from longbed.workflows.job_search import advance_job, list_due_job_ids

logger = logging.getLogger(__name__)


async def advance_waiting_job(context: AppContext, job_id: str) -> None:
    async with context.open_session() as session:
        await advance_job(session, context.settings, job_id=UUID(job_id))


async def advance_due_jobs(context: AppContext) -> None:
    async with context.open_session() as session:
        job_ids = await list_due_job_ids(session)
    for job_id in job_ids:
        try:
            await advance_waiting_job(context, str(job_id))
        except Exception:
            # One failing job must not block the jobs after it on every pass.
            logger.exception("advance_job failed for job_id=%s", job_id)


TASKS = [TaskDefinition(advance_waiting_job), TaskDefinition(advance_due_jobs, interval_s=1)]
