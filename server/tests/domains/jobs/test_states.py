"""Checks transition_job against the product's rules, written out apart from the state table."""

from uuid import uuid4

import pytest
from hypothesis import strategies
from hypothesis.stateful import RuleBasedStateMachine, initialize, invariant, rule
from sqlalchemy.ext.asyncio import AsyncSession

from longbed.domains.jobs.models import Job
from longbed.domains.jobs.service import JobStateError, transition_job
from longbed.domains.jobs.states import TRANSITIONS, JobStatus

CANCELLATIONS = {"cancel": "cancelled", "ops_cancel": "cancelled"}
UNASSIGNMENTS = {"withdraw": "searching", "replace_driver": "searching"}
EXPECTED_TARGETS = {
    "scheduled": {"start_search": "searching", **CANCELLATIONS},
    "searching": {"accept": "assigned", "time_out_search": "unmatched", **CANCELLATIONS},
    "unmatched": {"keep_waiting": "searching", **CANCELLATIONS},
    "assigned": {"depart": "en_route_pickup", **UNASSIGNMENTS, **CANCELLATIONS},
    "en_route_pickup": {"start": "loaded", **UNASSIGNMENTS, **CANCELLATIONS},
    "loaded": {"complete": "delivered", "ops_complete": "delivered", "ops_cancel": "cancelled"},
    "delivered": {"capture": "paid"},
    "paid": {},
    "cancelled": {},
}


class JobStateMachine(RuleBasedStateMachine):
    @initialize(status=strategies.sampled_from(JobStatus))
    def create_job(self, status):
        self.session = AsyncSession()
        self.job = Job(id=uuid4(), customer_id=uuid4(), status=status, version=1)
        self.expected_statuses = [status]

    @rule(action=strategies.sampled_from(sorted(TRANSITIONS)))
    def apply_action(self, action):
        expected_status = EXPECTED_TARGETS[self.expected_statuses[-1]].get(action)
        if expected_status is None:
            with pytest.raises(JobStateError):
                transition_job(self.session, self.job, action)
        else:
            transition_job(self.session, self.job, action)
            self.expected_statuses.append(expected_status)

    @invariant()
    def check_status_and_version(self):
        assert (self.job.status, self.job.version) == (self.expected_statuses[-1], len(self.expected_statuses))

    @invariant()
    def check_events(self):
        assert [event.to_status for event in self.session.new] == self.expected_statuses[1:]


TestJobStateMachine = JobStateMachine.TestCase
