from longbed.api.socket_events import ClientEvent, HeartbeatAckEvent, HeartbeatEvent, ServerEvent
from longbed.core.clock import get_current_time
from longbed.core.context import AppContext
from longbed.domains.tracking.pings import record_pings
from longbed.domains.tracking.schemas import LocationPingEvent
from longbed.domains.users.models import User


async def handle_client_event(context: AppContext, *, user: User, event: ClientEvent) -> ServerEvent | None:
    """Apply one event in a transaction of its own, and return the reply if it has one."""
    match event:
        case HeartbeatEvent():
            return HeartbeatAckEvent(server_time=get_current_time())
        case LocationPingEvent():
            async with context.open_session() as session:
                await record_pings(session, context, driver_id=user.id, pings=[event])
    return None
