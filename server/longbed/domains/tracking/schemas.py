from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from longbed.core.geo import Coordinate
from longbed.core.schemas import ApiModel, ClientTime, RequestModel

MAX_PINGS_PER_REQUEST = 500


class Ping(Coordinate):
    heading: float | None = Field(default=None, ge=0, le=360)
    recorded_at: ClientTime
    # The driver's job when the position was recorded.
    job_id: UUID | None = None


class PingBatchRequest(RequestModel):
    pings: list[Ping] = Field(min_length=1, max_length=MAX_PINGS_PER_REQUEST)


class LocationPingEvent(Ping):
    type: Literal["location.ping"]


class DriverPosition(ApiModel):
    lat: float
    lng: float
    heading: float | None
    recorded_at: datetime


class Eta(ApiModel):
    stop: Literal["pickup", "dropoff"]
    arrives_at: datetime
    # The road from the driver's position at computed_at to the stop.
    polyline: str
    computed_at: datetime


class DriverPositionEvent(ApiModel):
    type: Literal["driver.position"] = "driver.position"
    job_id: UUID
    position: DriverPosition
    # Set when this ping recomputed the ETA; otherwise the last one stands.
    eta: Eta | None
    # Whether the driver is within the arrival radius of the next stop.
    has_arrived: bool
