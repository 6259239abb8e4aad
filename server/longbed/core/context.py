import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass, field

from redis.asyncio import Redis
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession

from longbed.core.broker import RedisPublisher, create_redis_client
from longbed.core.database import create_database_engine
from longbed.core.email import EmailGateway
from longbed.core.outbox import Publisher, PublishingSession
from longbed.core.payments import PaymentGateway
from longbed.core.push import PushGateway
from longbed.core.routing import RoutingGateway
from longbed.core.settings import Settings


@dataclass(frozen=True)
class Gateways:
    payment: PaymentGateway
    routing: RoutingGateway
    email: EmailGateway
    push: PushGateway | None


@dataclass(frozen=True)
class AppContext:
    """What one process shares between its requests or tasks."""

    settings: Settings
    gateways: Gateways
    engine: AsyncEngine
    redis: Redis
    publisher: Publisher
    # Held while a ping recomputes an ETA.
    eta_lock: asyncio.Lock = field(default_factory=asyncio.Lock)

    @asynccontextmanager
    async def open_session(self) -> AsyncIterator[AsyncSession]:
        """Yield a session that commits when the block ends and rolls back when it raises."""
        async with PublishingSession(
            self.engine, expire_on_commit=False, info={"publisher": self.publisher}
        ) as session:
            yield session
            await session.commit()


@asynccontextmanager
async def open_context(settings: Settings, gateways: Gateways) -> AsyncIterator[AppContext]:
    engine = create_database_engine(settings.database_url, pool_size=settings.database_pool_size)
    redis = create_redis_client(settings)
    try:
        yield AppContext(settings, gateways, engine, redis, RedisPublisher(settings, redis))
    finally:
        await redis.aclose()
        await engine.dispose()
