"""Recent addresses are read from the customer's jobs, so there is no second copy to erase."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from longbed.domains.jobs.models import Job
from longbed.domains.quotes.models import Quote
from longbed.domains.quotes.stops import Stop

MAX_RECENT_ADDRESS_COUNT = 8
SCANNED_JOB_COUNT = 20


async def list_recent_addresses(session: AsyncSession, *, customer_id: UUID) -> list[Stop]:
    """Return the distinct stops of the latest jobs, newest first, each with the details that it last had."""
    rows = await session.execute(
        select(Quote.pickup, Quote.dropoff)
        .join(Job, Job.quote_id == Quote.id)
        .where(Job.customer_id == customer_id)
        .order_by(Job.created_at.desc(), Job.id.desc())
        .limit(SCANNED_JOB_COUNT)
    )
    stops_by_label: dict[str, Stop] = {}
    for pickup, dropoff in rows:
        stops_by_label.setdefault(pickup.label, pickup)
        stops_by_label.setdefault(dropoff.label, dropoff)
    return list(stops_by_label.values())[:MAX_RECENT_ADDRESS_COUNT]
