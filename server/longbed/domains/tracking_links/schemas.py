from datetime import datetime

from longbed.core.schemas import ApiModel
from longbed.domains.jobs.states import JobStatus


class TrackingLinkResponse(ApiModel):
    # None while the job is not shared.
    url: str | None


class SharedDriver(ApiModel):
    first_name: str
    truck: str
    plate: str


class SharedTracking(ApiModel):
    """All that the holder of a tracking link may know: no address, position, item, price or customer."""

    status: JobStatus
    scheduled_for: datetime | None
    # At the pickup until the job is loaded, then at the drop-off.
    arrives_at: datetime | None
    has_driver_arrived: bool
    driver: SharedDriver | None
