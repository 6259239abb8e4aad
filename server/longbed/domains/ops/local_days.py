"""The console's days are those of the first service area."""

from datetime import date, datetime, time
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from longbed.domains.service_areas.models import ServiceArea


async def get_ops_timezone(session: AsyncSession) -> ZoneInfo:
    statement = select(ServiceArea.timezone).order_by(ServiceArea.is_active.desc(), ServiceArea.created_at).limit(1)
    return ZoneInfo(await session.scalar(statement) or "UTC")


def get_day_end(day: date, timezone: ZoneInfo) -> datetime:
    return datetime.combine(day, time.max, timezone)
