from longbed.core.context import AppContext
from longbed.domains.photos.service import delete_unattached_photos
from longbed.worker.definitions import TaskDefinition


async def purge_unattached_photos(context: AppContext) -> None:
    async with context.open_session() as session:
        await delete_unattached_photos(session, context.settings)


TASKS = [TaskDefinition(purge_unattached_photos, interval_s=3600)]
