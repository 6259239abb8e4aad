import logging
from uuid import UUID

from longbed.core.clock import get_current_time
from longbed.core.context import AppContext
from longbed.core.outbox import enqueue_task
from longbed.domains.durable_tasks.models import DurableTask
from longbed.domains.durable_tasks.service import (
    TASK_LIFETIME,
    claim_durable_task,
    delete_durable_tasks,
    list_due_task_ids,
)
from longbed.worker.definitions import TaskDefinition, load_task_definitions

logger = logging.getLogger(__name__)


async def run_durable_task(context: AppContext, task_id: str) -> None:
    async with context.open_session() as session:
        task = await claim_durable_task(session, task_id=UUID(task_id))
    if task is None:
        return
    await load_task_definitions()[task.name].function(context, *task.arguments)
    async with context.open_session() as session:
        await delete_durable_tasks(session, DurableTask.id == task.id)


async def retry_durable_tasks(context: AppContext) -> None:
    async with context.open_session() as session:
        for name in await delete_durable_tasks(session, DurableTask.created_at < get_current_time() - TASK_LIFETIME):
            logger.error("task %s is dropped after failing for lifetime_days=%d", name, TASK_LIFETIME.days)
        for task_id in await list_due_task_ids(session):
            enqueue_task(session, "run_durable_task", task_id)


TASKS = [TaskDefinition(run_durable_task), TaskDefinition(retry_durable_tasks, interval_s=30)]
