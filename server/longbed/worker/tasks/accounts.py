from longbed.core.context import AppContext
from longbed.worker.definitions import TaskDefinition
from longbed.workflows.account_erasure import erase_personal_data, list_unfinished_erasures


async def finish_account_erasures(context: AppContext) -> None:
    async with context.open_session() as session:
        user_ids = await list_unfinished_erasures(session)
    for user_id in user_ids:
        async with context.open_session() as session:
            await erase_personal_data(session, context.settings, user_id=user_id)


TASKS = [TaskDefinition(finish_account_erasures, interval_s=3600)]
