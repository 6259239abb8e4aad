import sys

from redis.exceptions import RedisError
from sqlalchemy.exc import DBAPIError

from dev.accounts import TEST_LOGINS, get_or_create_account
from dev.activity_seed.run import seed_activity
from dev.database import create_database
from dev.gateways import create_dev_gateways
from dev.sample_map import ensure_dev_map
from dev.settings import MIGRATION_DIRECTORY
from longbed.core.broker import create_redis_client
from longbed.core.context import open_context
from longbed.core.database import parse_database_url
from longbed.core.migrations import migrate_database
from longbed.core.settings import Settings


def prepare_database(settings: Settings) -> None:
    try:
        create_database(settings.database_url)
    except DBAPIError as error:
        url = parse_database_url(settings.database_url).set(drivername="postgresql")
        sys.exit(
            f"Cannot use PostgreSQL at {url}: {str(error.orig).splitlines()[0]}\n"
            "Start PostgreSQL, or set DATABASE_URL to postgresql://USER:PASSWORD@HOST:5432/longbed_dev "
            "with a user who may create databases."
        )
    migrate_database(settings.database_url, script_directory=MIGRATION_DIRECTORY)


async def check_redis(settings: Settings) -> None:
    try:
        async with create_redis_client(settings) as redis:
            await redis.ping()
    except RedisError as error:
        sys.exit(f"Cannot use Redis: {error}\nStart Redis, or set REDIS_URL to redis://HOST:6379/0.")


async def prepare_stack(settings: Settings, *, has_activity: bool) -> None:
    prepare_database(settings)
    await check_redis(settings)
    async with open_context(settings, create_dev_gateways(settings)) as context:
        await ensure_dev_map(context)
        if has_activity:
            await seed_activity(context)
        for login in TEST_LOGINS:
            await get_or_create_account(context, login)
