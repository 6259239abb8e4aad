from datetime import timedelta

from sqlalchemy import delete

from longbed.core.clock import get_current_time
from longbed.core.context import AppContext
from longbed.domains.tracking.models import LocationPing
from longbed.worker.definitions import TaskDefinition


async def purge_old_pings(context: AppContext) -> None:
    cutoff = get_current_time() - timedelta(days=context.settings.ping_retention_days)
    async with context.open_session() as session:
        await session.execute(delete(LocationPing).where(LocationPing.recorded_at < cutoff))


TASKS = [TaskDefinition(purge_old_pings, interval_s=3600)]
