from datetime import timedelta

from sqlalchemy import delete, exists, select

from longbed.core.clock import get_current_time
from longbed.core.context import AppContext
from longbed.domains.jobs.models import Job
from longbed.domains.payments.models import Payment, PaymentStatus
from longbed.domains.quotes.models import Quote
from longbed.worker.definitions import TaskDefinition

PURGE_BATCH_SIZE = 10_000


async def purge_unbooked_quotes(context: AppContext) -> None:
    """Delete old quotes, and so their addresses and contacts, with the payments that booked no job."""
    cutoff = get_current_time() - timedelta(days=context.settings.unbooked_quote_retention_days)
    has_unfinished_payment = exists().where(
        Payment.quote_id == Quote.id, Payment.status.not_in([PaymentStatus.DECLINED, PaymentStatus.VOIDED])
    )
    statement = (
        select(Quote.id)
        .where(Quote.created_at < cutoff, ~exists().where(Job.quote_id == Quote.id), ~has_unfinished_payment)
        .limit(PURGE_BATCH_SIZE)
        # Account deletion locks several quotes too, so waiting for one could deadlock.
        .with_for_update(skip_locked=True)
    )
    async with context.open_session() as session:
        quote_ids = (await session.scalars(statement)).all()
        await session.execute(delete(Payment).where(Payment.quote_id.in_(quote_ids)))
        await session.execute(delete(Quote).where(Quote.id.in_(quote_ids)))


TASKS = [TaskDefinition(purge_unbooked_quotes, interval_s=3600)]
