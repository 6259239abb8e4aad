from uuid import UUID

from longbed.api.socket_events import ClientEvent, HeartbeatAckEvent, HeartbeatEvent, ServerEvent
from longbed.core.clock import get_current_time
from longbed.core.context import AppContext
from longbed.domains.auth.sessions import Principal
from longbed.domains.messaging.job_chat import send_chat_message
from longbed.domains.messaging.schemas import MessageAckEvent, MessageSendEvent
from longbed.domains.messaging.support import send_support_message
from longbed.domains.tracking.pings import record_pings
from longbed.domains.tracking.schemas import LocationPingEvent
from longbed.domains.users.models import User


async def handle_client_event(context: AppContext, *, principal: Principal, event: ClientEvent) -> ServerEvent | None:
    """Apply one event in a transaction of its own, and return the reply if it has one."""
    match event:
        case HeartbeatEvent():
            return HeartbeatAckEvent(server_time=get_current_time())
        case LocationPingEvent():
            async with context.open_session() as session:
                await record_pings(session, context, principal=principal, pings=[event])
        case MessageSendEvent():
            await send_socket_message(context, user_id=principal.user.id, event=event)
            return MessageAckEvent(id=event.id)
    return None


async def send_socket_message(context: AppContext, *, user_id: UUID, event: MessageSendEvent) -> None:
    settings = context.settings
    async with context.open_session() as session:
        # The socket's own user object dates from the handshake.
        sender = await session.get_one(User, user_id)
        if event.channel == "job":
            await send_chat_message(session, settings, job_id=event.channel_id, sender=sender, request=event)
        else:
            await send_support_message(session, settings, thread_id=event.channel_id, sender=sender, request=event)
