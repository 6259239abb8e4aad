import os
from uuid import uuid4

from sqlalchemy import Connection, NullPool, create_engine, make_url, text

from dev.settings import DEFAULT_DATABASE_URL
from longbed.core.broker import create_redis_client
from longbed.core.database import CONNECT_TIMEOUT_S, parse_database_url
from longbed.core.settings import Settings


def build_scratch_database_url(purpose: str) -> str:
    """Return the URL of a new database name on the server at DATABASE_URL."""
    url = make_url(os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL))
    return url.set(database=f"longbed_{purpose}_{uuid4().hex[:12]}").render_as_string(hide_password=False)


def connect_to_cluster(database_url: str) -> Connection:
    url = parse_database_url(database_url).set(database="postgres")
    engine = create_engine(
        url, poolclass=NullPool, isolation_level="AUTOCOMMIT", connect_args={"connect_timeout": CONNECT_TIMEOUT_S}
    )
    return engine.connect()


def quote_database_name(connection: Connection, database_url: str) -> str:
    return connection.dialect.identifier_preparer.quote(str(parse_database_url(database_url).database))


def create_database(database_url: str) -> None:
    """Create the database that `database_url` names, unless it exists."""
    name = parse_database_url(database_url).database
    with connect_to_cluster(database_url) as connection:
        if not connection.scalar(text("SELECT true FROM pg_database WHERE datname = :name"), {"name": name}):
            connection.execute(text(f"CREATE DATABASE {quote_database_name(connection, database_url)}"))


def drop_database(database_url: str) -> None:
    with connect_to_cluster(database_url) as connection:
        connection.execute(
            text(f"DROP DATABASE IF EXISTS {quote_database_name(connection, database_url)} WITH (FORCE)")
        )


async def delete_redis_keys(settings: Settings) -> None:
    async with create_redis_client(settings) as redis:
        async for key in redis.scan_iter(f"{settings.redis_namespace}:*", count=10_000):
            await redis.delete(key)
