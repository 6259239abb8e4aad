"""Requests generated from the OpenAPI file, valid and invalid, never cause a server error."""

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings
from schemathesis import GenerationMode

from benchmarks.harness.operations import OPENAPI_PATH, load_operations
from tests.api.access import rules
from tests.api.access.records import create_records
from tests.factories.users import create_agent

EXAMPLE_COUNT = 12
SCHEMA = schemathesis.openapi.from_path(OPENAPI_PATH)
OPERATIONS = load_operations()
# They end the session, so they run last.
LAST_NAMES = ["delete_account", "sign_out"]


def generate_cases(name, mode):
    cases = []

    @settings(max_examples=EXAMPLE_COUNT, phases=[Phase.generate], suppress_health_check=list(HealthCheck))
    @given(SCHEMA.find_operation_by_id(name).as_strategy(generation_mode=mode))
    def collect_case(case):
        cases.append(case)

    collect_case()
    return cases


def build_request(case, path_values):
    """Point the case at stored records, so that it gets past the 404."""
    case.path_parameters |= {name: path_values[name] for name in case.path_parameters.keys() & path_values.keys()}
    arguments = case.as_transport_kwargs(base_url="http://api.test")
    return {key: value for key, value in arguments.items() if key in ("method", "url", "params", "json", "files")}


@pytest.mark.parametrize("mode", [GenerationMode.POSITIVE, GenerationMode.NEGATIVE])
async def test_generated_requests_cause_no_server_error(client, context, clock, mode):
    records = await create_records(client, context, clock)
    agent = await create_agent(context)
    failures = []
    status_codes = set()
    for name in [*sorted(OPERATIONS.keys() - LAST_NAMES), *LAST_NAMES]:
        if mode == GenerationMode.NEGATIVE and not has_input(name):
            continue
        is_for_driver = name in rules.DRIVER | rules.OPEN_TO_FORMER_DRIVER
        caller = (
            agent
            if OPERATIONS[name].path.startswith("/ops/")
            else records.haul.driver
            if is_for_driver
            else records.haul.customer
        )
        for case in generate_cases(name, mode):
            request = build_request(case, records.path_values)
            try:
                response = await client.request(**request, headers=caller.headers)
                status_codes.add(response.status_code)
                if response.is_server_error:
                    failures.append((name, request, response.text))
            except Exception as error:
                failures.append((name, request, repr(error)))

    assert failures == []
    assert (200 if mode == GenerationMode.POSITIVE else 422) in status_codes


def has_input(name):
    definition = SCHEMA.find_operation_by_id(name).definition.raw
    return "requestBody" in definition or "parameters" in definition
