from fastapi import APIRouter
from sqlalchemy import select

from longbed.api.dependencies import Context, Session

router = APIRouter(tags=["health"])


@router.get("/health", status_code=204)
async def check_liveness() -> None:
    """Answer while the process runs."""


@router.get("/health/ready", status_code=204)
async def check_readiness(session: Session, context: Context) -> None:
    """Answer 503 unless PostgreSQL and Redis both respond."""
    await session.execute(select(1))
    await context.redis.ping()
