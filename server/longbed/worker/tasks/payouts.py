from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select

from longbed.core.clock import get_current_time, get_day_start
from longbed.core.context import AppContext
from longbed.domains.payouts.schedule import ONE_DAY, find_latest_payout_day
from longbed.domains.payouts.service import create_payout, execute_payout, list_owed_driver_ids
from longbed.domains.service_areas.models import ServiceArea
from longbed.worker.definitions import TaskDefinition


async def run_payouts(context: AppContext) -> None:
    """Create each area's payouts for its latest payout day, in one transaction for each driver."""
    async with context.open_session() as session:
        areas = await session.execute(select(ServiceArea.id, ServiceArea.timezone))
        for area_id, timezone in areas.all():
            zone = ZoneInfo(timezone)
            payout_day = find_latest_payout_day(get_current_time().astimezone(zone))
            period_end, cutoff = payout_day - ONE_DAY, get_day_start(payout_day, zone)
            for driver_id in await list_owed_driver_ids(
                session, service_area_id=area_id, period_end=period_end, cutoff=cutoff
            ):
                await create_payout(session, driver_id=driver_id, period_end=period_end, cutoff=cutoff)
                await session.commit()


async def process_payout(context: AppContext, payout_id: str) -> None:
    async with context.open_session() as session:
        await execute_payout(session, context.gateways.payment, payout_id=UUID(payout_id))


TASKS = [TaskDefinition(run_payouts, interval_s=5 * 60), TaskDefinition(process_payout)]
