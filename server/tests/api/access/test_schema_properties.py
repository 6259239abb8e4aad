"""Requests generated from the OpenAPI file, valid and invalid, never cause a server error."""

from uuid import uuid4

import schemathesis
from hypothesis import HealthCheck, Phase, given, settings
from schemathesis import GenerationMode

from benchmarks.harness.operations import OPENAPI_PATH, load_operations
from longbed.core.clock import get_current_time
from tests.api.access import rules
from tests.api.access.records import create_records
from tests.factories.areas import DROPOFF, PICKUP
from tests.factories.photos import build_jpeg
from tests.factories.users import create_agent

EXAMPLE_COUNT = 12
SCHEMA = schemathesis.openapi.from_path(OPENAPI_PATH)
OPERATIONS = load_operations()
DRIVER_NAMES = (
    rules.DRIVER
    | rules.OPEN_TO_FORMER_DRIVER
    | {"get_payout", "renew_insurance", "report_failed_pickup", "respond_to_offer", "sign_out"}
)
# They end a record that other operations need.
LAST_NAMES = [
    "complete_job",
    "cancel_job",
    "cancel_ops_job",
    "complete_ops_job",
    "replace_ops_job_driver",
    "withdraw_from_job",
    "deactivate_service_area",
    "set_default_payment_method",
    "remove_payment_method",
    "delete_account",
    "sign_out",
]
# No generated request holds the secret or the uploaded documents that these need.
UNREACHABLE_NAMES = {"add_identifier", "create_driver_application", "verify_code", *rules.SECRET_HOLDER}


def generate_cases(name, mode):
    cases = []

    @settings(
        max_examples=EXAMPLE_COUNT if has_input(name) else 1,
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )
    @given(SCHEMA.find_operation_by_id(name).as_strategy(generation_mode=mode))
    def collect_case(case):
        cases.append(case)

    collect_case()
    return cases


def build_known_values(records, agent):
    """Return valid values for the fields that a generator cannot guess."""
    path_values = records.path_values
    return {
        **dict(PICKUP),
        **dict.fromkeys(["deviceTime", "recordedAt", "takenAt"], get_current_time().isoformat()),
        "dateOfBirth": "1990-05-17",
        "insuranceExpiresOn": "2027-09-01",
        "assigneeId": str(agent.id),
        "contactPhone": "(202) 555-0177",
        "driverId": path_values["driver_id"],
        "id": str(uuid4()),
        "identifier": "sam@example.com",
        "itemPhotoIds": [],
        "jobId": path_values["job_id"],
        "lastMessageId": records.message_id,
        "paymentMethodId": path_values["method_id"],
        "photoIds": [],
        "quoteId": path_values["quote_id"],
        "serviceAreaId": path_values["area_id"],
        "userId": str(records.haul.customer.id),
    }


def replace_values(value, known_values):
    if isinstance(value, list):
        return [replace_values(item, known_values) for item in value]
    if not isinstance(value, dict):
        return value
    return {
        key: known_values[key]
        if key in known_values
        else replace_values(item, known_values | (dict(DROPOFF) if key == "dropoff" else {}))
        for key, item in value.items()
    }


def build_request(case, *, path_values, known_values):
    """Point the case at stored records, so that it gets past the 404."""
    case.path_parameters |= {name: path_values[name] for name in case.path_parameters.keys() & path_values.keys()}
    arguments = case.as_transport_kwargs(base_url="http://api.test")
    request = {key: value for key, value in arguments.items() if key in ("method", "url", "params", "json", "files")}
    if known_values and "files" in request:
        request |= {
            "data": {key: str(value) for key, value in case.body.items() if key != "file" and value is not None}
        }
        return replace_values(request, known_values) | {"files": {"file": build_jpeg()}}
    return replace_values(request, known_values)


def has_input(name):
    definition = SCHEMA.find_operation_by_id(name).definition.raw
    return "requestBody" in definition or "parameters" in definition


async def send_generated_requests(client, context, clock, mode):
    """Return each operation's responses. A server error raises, with its request in a note."""
    records = await create_records(client, context, clock)
    agent = await create_agent(context)
    responses = {}
    for name in [*sorted(OPERATIONS.keys() - LAST_NAMES), *LAST_NAMES]:
        if mode == GenerationMode.NEGATIVE and not has_input(name):
            continue
        caller = records.haul.driver if name in DRIVER_NAMES else records.haul.customer
        if OPERATIONS[name].path.startswith("/ops/"):
            caller = agent
        for index, case in enumerate(generate_cases(name, mode)):
            # Two of three valid cases get known values; the third keeps its generated ones.
            has_known_values = mode == GenerationMode.POSITIVE and index % 3 < 2
            known_values = build_known_values(records, agent) if has_known_values else {}
            request = build_request(case, path_values=records.path_values, known_values=known_values)
            try:
                response = await client.request(**request, headers=caller.headers)
                assert not response.is_server_error, response.text
            except Exception as error:
                error.add_note(f"request={request}")
                raise
            responses.setdefault(name, []).append(response)
    return responses


def has_reached_rules(response):
    """Return whether the request passed authorization, schema validation and the lookup of its record."""
    return response.is_success or not (response.status_code in (401, 403, 404) or response.json()["fields"])


async def test_valid_requests_reach_every_operation_without_server_error(client, context, clock):
    responses = await send_generated_requests(client, context, clock, GenerationMode.POSITIVE)

    assert {name for name in OPERATIONS if not any(map(has_reached_rules, responses[name]))} <= UNREACHABLE_NAMES


async def test_invalid_requests_are_refused_without_server_error(client, context, clock):
    responses = await send_generated_requests(client, context, clock, GenerationMode.NEGATIVE)

    assert 422 in {response.status_code for name in responses for response in responses[name]}
