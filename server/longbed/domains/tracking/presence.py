from uuid import UUID

from sqlalchemy import update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from longbed.core.clock import get_current_time
from longbed.core.geo import Located
from longbed.core.outbox import publish_event
from longbed.domains.auth.sessions import Principal
from longbed.domains.tracking.models import DriverPresence
from longbed.domains.users.schemas import UserUpdatedEvent


async def set_online(session: AsyncSession, *, principal: Principal, position: Located) -> None:
    """Put the driver Online in the session of `principal`, which takes over from any other session."""
    driver_id = principal.user.id
    now = get_current_time()
    values = {
        "is_online": True,
        "auth_session_id": principal.auth_session_id,
        "lat": position.lat,
        "lng": position.lng,
        "recorded_at": now,
        "last_seen_at": now,
    }
    await session.execute(
        insert(DriverPresence)
        .values(driver_id=driver_id, **values)
        .on_conflict_do_update(index_elements=[DriverPresence.driver_id], set_=values)
    )
    publish_event(session, UserUpdatedEvent(), user_ids=[driver_id])


async def set_offline(session: AsyncSession, *, driver_id: UUID) -> None:
    """Take a driver without an active job out of matching. The next pass over due jobs expires any pending offer."""
    await session.execute(update(DriverPresence).where(DriverPresence.driver_id == driver_id).values(is_online=False))
    publish_event(session, UserUpdatedEvent(), user_ids=[driver_id])
