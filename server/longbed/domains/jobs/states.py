"""The job state table. Every status change is checked against it."""

from enum import StrEnum


class JobStatus(StrEnum):
    SCHEDULED = "scheduled"
    SEARCHING = "searching"
    UNMATCHED = "unmatched"
    ASSIGNED = "assigned"
    EN_ROUTE_PICKUP = "en_route_pickup"
    LOADED = "loaded"
    DELIVERED = "delivered"
    PAID = "paid"
    CANCELLED = "cancelled"


class JobAction(StrEnum):
    BOOK = "book"
    START_SEARCH = "start_search"
    TIME_OUT_SEARCH = "time_out_search"
    KEEP_WAITING = "keep_waiting"
    ACCEPT = "accept"
    DEPART = "depart"
    WITHDRAW = "withdraw"
    REPLACE_DRIVER = "replace_driver"
    START = "start"
    COMPLETE = "complete"
    CAPTURE = "capture"
    CANCEL = "cancel"
    OPS_COMPLETE = "ops_complete"
    OPS_CANCEL = "ops_cancel"
    # A driver's queued step that arrived after the job was cancelled or reassigned. It changes no status.
    LATE_STEP = "late_step"


WAITING_STATUSES = frozenset({JobStatus.SCHEDULED, JobStatus.SEARCHING, JobStatus.UNMATCHED})
PICKUP_STATUSES = frozenset({JobStatus.ASSIGNED, JobStatus.EN_ROUTE_PICKUP})
# The job has a driver who is working on it.
ACTIVE_STATUSES = PICKUP_STATUSES | {JobStatus.LOADED}
OPEN_STATUSES = WAITING_STATUSES | ACTIVE_STATUSES
COMPLETED_STATUSES = frozenset({JobStatus.DELIVERED, JobStatus.PAID})

# Each action's source statuses and its target status.
TRANSITIONS: dict[JobAction, tuple[frozenset[JobStatus], JobStatus]] = {
    JobAction.START_SEARCH: (frozenset({JobStatus.SCHEDULED}), JobStatus.SEARCHING),
    JobAction.TIME_OUT_SEARCH: (frozenset({JobStatus.SEARCHING}), JobStatus.UNMATCHED),
    JobAction.KEEP_WAITING: (frozenset({JobStatus.UNMATCHED}), JobStatus.SEARCHING),
    JobAction.ACCEPT: (frozenset({JobStatus.SEARCHING}), JobStatus.ASSIGNED),
    JobAction.DEPART: (frozenset({JobStatus.ASSIGNED}), JobStatus.EN_ROUTE_PICKUP),
    JobAction.WITHDRAW: (PICKUP_STATUSES, JobStatus.SEARCHING),
    JobAction.REPLACE_DRIVER: (PICKUP_STATUSES, JobStatus.SEARCHING),
    JobAction.START: (frozenset({JobStatus.EN_ROUTE_PICKUP}), JobStatus.LOADED),
    JobAction.COMPLETE: (frozenset({JobStatus.LOADED}), JobStatus.DELIVERED),
    JobAction.CAPTURE: (frozenset({JobStatus.DELIVERED}), JobStatus.PAID),
    JobAction.CANCEL: (WAITING_STATUSES | PICKUP_STATUSES, JobStatus.CANCELLED),
    JobAction.OPS_COMPLETE: (frozenset({JobStatus.LOADED}), JobStatus.DELIVERED),
    JobAction.OPS_CANCEL: (OPEN_STATUSES, JobStatus.CANCELLED),
}


def get_target_status(status: JobStatus, action: JobAction) -> JobStatus | None:
    """Return the status that `action` leads to from `status`, or None when the table forbids it."""
    source_statuses, target_status = TRANSITIONS[action]
    return target_status if status in source_statuses else None
