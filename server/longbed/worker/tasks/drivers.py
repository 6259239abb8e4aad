from longbed.core.context import AppContext
from longbed.worker.definitions import TaskDefinition
from longbed.workflows.driver_eligibility import list_drivers_near_expiry, send_due_reminder, suspend_if_uninsured


async def enforce_insurance_expiry(context: AppContext) -> None:
    async with context.open_session() as session:
        driver_ids = await list_drivers_near_expiry(session)
    for driver_id in driver_ids:
        async with context.open_session() as session:
            if not await suspend_if_uninsured(session, driver_id=driver_id):
                await send_due_reminder(session, driver_id=driver_id)


TASKS = [TaskDefinition(enforce_insurance_expiry, interval_s=60)]
