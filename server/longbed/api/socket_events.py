"""The messages of the WebSocket at /socket. They are added to the OpenAPI file, so their types are generated."""

from datetime import datetime
from typing import Annotated, Literal

from pydantic import Field

from longbed.core.schemas import ApiModel, RequestModel
from longbed.domains.drivers.schemas import DriverUpdatedEvent
from longbed.domains.jobs.schemas import JobStatusEvent
from longbed.domains.ledger.schemas import EarningsUpdatedEvent
from longbed.domains.matching.schemas import OfferExpiredEvent, OfferNewEvent
from longbed.domains.messaging.schemas import MessageAckEvent, MessageNewEvent, MessageSendEvent, ThreadUpdatedEvent
from longbed.domains.tracking.schemas import DriverPositionEvent, LocationPingEvent
from longbed.domains.users.schemas import UserUpdatedEvent


class HeartbeatEvent(RequestModel):
    type: Literal["heartbeat"]


class HeartbeatAckEvent(ApiModel):
    type: Literal["heartbeat.ack"] = "heartbeat.ack"
    server_time: datetime


class SocketErrorEvent(ApiModel):
    """The last client event was refused. The socket stays open."""

    type: Literal["error"] = "error"
    code: str
    message: str


type ServerEvent = Annotated[
    DriverPositionEvent
    | EarningsUpdatedEvent
    | DriverUpdatedEvent
    | HeartbeatAckEvent
    | JobStatusEvent
    | MessageAckEvent
    | MessageNewEvent
    | OfferExpiredEvent
    | OfferNewEvent
    | SocketErrorEvent
    | ThreadUpdatedEvent
    | UserUpdatedEvent,
    Field(discriminator="type"),
]

type ClientEvent = Annotated[HeartbeatEvent | LocationPingEvent | MessageSendEvent, Field(discriminator="type")]
