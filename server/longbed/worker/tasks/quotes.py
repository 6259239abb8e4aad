from datetime import timedelta

from sqlalchemy import delete, exists, select

from longbed.core.clock import get_current_time
from longbed.core.context import AppContext
from longbed.domains.jobs.models import Job
from longbed.domains.payments.models import Payment
from longbed.domains.quotes.models import Quote
from longbed.worker.definitions import TaskDefinition


async def purge_unbooked_quotes(context: AppContext) -> None:
    """Delete old quotes, and so their addresses and contacts, unless a job or a payment references them."""
    cutoff = get_current_time() - timedelta(days=context.settings.unbooked_quote_retention_days)
    unbooked_quote_ids = (
        select(Quote.id)
        .where(
            Quote.created_at < cutoff,
            ~exists().where(Job.quote_id == Quote.id),
            ~exists().where(Payment.quote_id == Quote.id),
        )
        # Account deletion locks several quotes too, so waiting for one could deadlock.
        .with_for_update(skip_locked=True)
    )
    async with context.open_session() as session:
        await session.execute(delete(Quote).where(Quote.id.in_(unbooked_quote_ids)))


TASKS = [TaskDefinition(purge_unbooked_quotes, interval_s=3600)]
