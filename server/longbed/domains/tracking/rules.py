from datetime import datetime, timedelta

from longbed.core.geo import Located, compute_distance_m
from longbed.core.settings import Settings
from longbed.domains.jobs.models import Job
from longbed.domains.jobs.states import PICKUP_STATUSES
from longbed.domains.tracking.models import DriverPresence, JobProgress

ARRIVAL_RADIUS_M = 300
ONLINE_PING_INTERVAL_S = 10
JOB_PING_INTERVAL_S = 3
MAX_PING_LEAD = timedelta(seconds=30)
# 15 km/h in a straight line, which is slow enough for any detour.
UNROUTED_SPEED_M_PER_MIN = 250


def is_at_stop(position: Located, stop: Located) -> bool:
    return compute_distance_m(position, stop) <= ARRIVAL_RADIUS_M


def estimate_unrouted_duration(distance_m: int) -> timedelta:
    """Return the time allowed for a straight-line `distance_m` from a position off the road network."""
    return timedelta(minutes=distance_m / UNROUTED_SPEED_M_PER_MIN)


def compute_stale_time(settings: Settings, presence: DriverPresence) -> datetime:
    return presence.last_seen_at + timedelta(seconds=settings.stale_location_timeout_s)


def is_location_stale(settings: Settings, presence: DriverPresence, *, now: datetime) -> bool:
    return now >= compute_stale_time(settings, presence)


def compute_replaceable_time(settings: Settings, job: Job, presence: DriverPresence) -> datetime | None:
    """Return when the driver becomes a no-show if no ping comes first.

    A driver last seen at the pickup may be loading without a signal, and is never one.
    """
    if job.status not in PICKUP_STATUSES or is_at_stop(presence, job.quote.pickup):
        return None
    stale_time = compute_stale_time(settings, presence)
    if job.first_eta_at is None:
        return stale_time
    expected_time = max(job.first_eta_at, job.quote.scheduled_for or job.first_eta_at)
    return min(stale_time, expected_time + timedelta(seconds=settings.late_driver_timeout_s))


def compute_cannot_pick_up_time(settings: Settings, job: Job, progress: JobProgress) -> datetime | None:
    """Return when the driver's wait at the pickup is long enough. Waiting before a scheduled slot does not count."""
    if job.status not in PICKUP_STATUSES or progress.arrived_at is None:
        return None
    wait_started_at = max(progress.arrived_at, job.quote.scheduled_for or progress.arrived_at)
    return wait_started_at + timedelta(seconds=settings.pickup_wait_s)
