from longbed.core.context import AppContext
from longbed.domains.auth.codes import delete_expired_codes
from longbed.domains.auth.sessions import delete_expired_sessions
from longbed.worker.definitions import TaskDefinition


async def purge_expired_credentials(context: AppContext) -> None:
    async with context.open_session() as session:
        await delete_expired_codes(session)
        await delete_expired_sessions(session)


TASKS = [TaskDefinition(purge_expired_credentials, interval_s=60)]
