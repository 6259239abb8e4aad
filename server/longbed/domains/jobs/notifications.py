from sqlalchemy.ext.asyncio import AsyncSession

from longbed.domains.jobs.models import Job
from longbed.domains.notifications.service import enqueue_push


def notify_customer(session: AsyncSession, job: Job, *, title: str, body: str) -> None:
    enqueue_push(session, user_id=job.customer_id, title=title, body=body, path=f"jobs/{job.id}")


def notify_driver(session: AsyncSession, job: Job, *, title: str, body: str) -> None:
    if job.driver_id is not None:
        enqueue_push(session, user_id=job.driver_id, title=title, body=body, path=f"active-job/{job.id}")
