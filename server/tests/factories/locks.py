import asyncio

from sqlalchemy import text

LOCK_WAIT_TIMEOUT_S = 20
POLL_INTERVAL_S = 0.01
COUNT_BLOCKED_CONNECTIONS = text(
    "SELECT count(*) FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


async def start_blocked_task(context, coroutine):
    """Run `coroutine` until it waits for a row lock, and return its task."""
    task = asyncio.create_task(coroutine)
    async with asyncio.timeout(LOCK_WAIT_TIMEOUT_S):
        while True:
            async with context.open_session() as session:
                if await session.scalar(COUNT_BLOCKED_CONNECTIONS):
                    return task
            await asyncio.sleep(POLL_INTERVAL_S)
