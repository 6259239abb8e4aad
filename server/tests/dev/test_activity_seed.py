from sqlalchemy import func, select

from dev.activity_seed.run import seed_activity
from dev.sample_map import ensure_dev_map
from longbed.core.clock import get_current_time
from longbed.domains.jobs.models import Job
from longbed.domains.ops.figures import count_queues
from longbed.domains.ops.overview import build_overview
from tests.factories.users import create_customer


async def summarize_jobs(context):
    async with context.open_session() as session:
        return (await session.execute(select(func.count(), func.max(Job.status_changed_at)))).one()


async def test_seed_fills_queues_and_leaves_matching_empty(context):
    await ensure_dev_map(context)

    await seed_activity(context)
    job_count, last_change_time = await summarize_jobs(context)

    async with context.open_session() as session:
        overview, queue_counts = await build_overview(session, context.settings), await count_queues(session)
    assert (overview.drivers, overview.jobs) == ([], [])
    assert (queue_counts.applications, queue_counts.waiting_threads, queue_counts.failed_payouts) == (3, 2, 1)
    assert job_count > 30
    assert last_change_time < get_current_time()


async def test_seed_leaves_a_database_with_users_unchanged(context):
    await create_customer(context)

    await seed_activity(context)

    assert await summarize_jobs(context) == (0, None)
