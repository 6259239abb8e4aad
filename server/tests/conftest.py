"""Tests run on real PostgreSQL and Redis, in a database and a key namespace of their own."""

from dataclasses import replace
from datetime import UTC, datetime
from uuid import uuid4

import hypothesis
import pytest
import time_machine
from httpx import ASGITransport, AsyncClient
from sqlalchemy import text

from dev.database import build_scratch_database_url, create_database, delete_redis_keys, drop_database
from dev.push import FakePushGateway
from longbed.api.app import create_app
from longbed.core.broker import RedisPublisher, create_redis_client
from longbed.core.context import AppContext, Gateways
from longbed.core.database import create_database_engine
from longbed.core.settings import Settings
from longbed.domains.metadata import load_metadata
from tests.factories.sockets import serve_app
from tests.factories.users import create_agent, create_customer
from tests.fakes.email import FakeEmailGateway
from tests.fakes.payments import FakePaymentGateway
from tests.fakes.publisher import RecordingPublisher
from tests.fakes.routing import FakeRoutingGateway

# A Wednesday, 10:00 in Washington.
START_TIME = datetime(2027, 1, 13, 15, 0, tzinfo=UTC)

hypothesis.settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis.settings.load_profile("seeded")


@pytest.fixture(scope="session")
def database_url():
    url = build_scratch_database_url("test")
    create_database(url)
    yield url
    drop_database(url)


@pytest.fixture(scope="session")
async def engine(database_url):
    engine = create_database_engine(database_url, pool_size=8)
    async with engine.begin() as connection:
        await connection.execute(text("CREATE EXTENSION pg_trgm"))
        await connection.run_sync(load_metadata().create_all)
    yield engine
    await engine.dispose()


async def delete_all_rows(engine):
    # One statement, so that foreign keys are checked after every table is empty.
    deletes = ", ".join(f"d{index} AS (DELETE FROM {name})" for index, name in enumerate(load_metadata().tables))
    async with engine.begin() as connection:
        await connection.execute(text(f"WITH {deletes} SELECT"))


@pytest.fixture
def clock():
    """Freezes the time at START_TIME. Move it with clock.shift(seconds) or clock.move_to(time)."""
    with time_machine.travel(START_TIME, tick=False) as traveller:
        yield traveller


@pytest.fixture
def setting_overrides():
    """Parametrize this name to run a test with other settings."""
    return {}


@pytest.fixture
def settings(database_url, tmp_path, setting_overrides):
    settings = Settings(
        database_url=database_url,
        redis_namespace=f"longbed-test-{uuid4().hex[:12]}",
        token_secret="test-only-secret-0123456789abcdefghij",
        public_url="http://api.test",
        photo_directory=tmp_path / "photos",
        map_directory=tmp_path / "maps",
        email_sender="Longbed <hello@longbed.example>",
        has_sms_relay=True,
        payment_tokenization_url="http://api.test/payment-tokens",
    )
    return settings.model_copy(update=setting_overrides)


@pytest.fixture
def gateways(settings):
    return Gateways(
        payment=FakePaymentGateway(settings),
        routing=FakeRoutingGateway(),
        email=FakeEmailGateway(),
        push=FakePushGateway(),
    )


@pytest.fixture
async def context(settings, gateways, engine, clock):
    async with create_redis_client(settings) as redis:
        context = AppContext(settings, gateways, engine, redis, RedisPublisher(settings, redis))
        yield replace(context, publisher=RecordingPublisher(context.publisher))
    await delete_redis_keys(settings)
    await delete_all_rows(engine)


@pytest.fixture
def publisher(context):
    return context.publisher


@pytest.fixture
def app(context):
    app = create_app(context.settings, context.gateways)
    app.state.context = context
    return app


@pytest.fixture
async def client(app):
    async with AsyncClient(transport=ASGITransport(app), base_url="http://api.test") as client:
        yield client


@pytest.fixture
async def socket_url(app):
    async with serve_app(app) as url:
        yield url


@pytest.fixture
async def customer(context):
    return await create_customer(context)


@pytest.fixture
async def agent(context):
    return await create_agent(context)


@pytest.fixture
def customer_client(client, customer):
    client.headers.update(customer.headers)
    return client
