import json
import logging
from io import StringIO

import pytest
from httpx import ASGITransport, AsyncClient

from longbed.core.logs import create_log_formatter
from tests.factories.sockets import open_socket, receive_event
from tests.factories.users import create_customer

LOW_LIMITS = {"requests_per_user_per_minute": 2, "requests_per_address_per_minute": 2}


@pytest.fixture
def log_output(caplog):
    caplog.set_level(logging.INFO, "longbed")
    handler = logging.StreamHandler(StringIO())
    handler.setFormatter(create_log_formatter())
    logging.getLogger("longbed").addHandler(handler)
    yield handler.stream
    logging.getLogger("longbed").removeHandler(handler)


async def test_body_over_2_mb_is_refused(client):
    response = await client.post("/auth/request", content=bytes(2 * 1024 * 1024 + 1))

    assert (response.status_code, response.json()["code"]) == (413, "payload_too_large")


async def test_chunked_body_over_2_mb_is_refused(client):
    async def generate_chunks():
        for _ in range(3):
            yield bytes(1024 * 1024)

    assert (await client.post("/auth/request", content=generate_chunks())).status_code == 413


async def test_deeply_nested_json_is_refused(client):
    response = await client.post("/auth/request", content="[" * 100_000, headers={"Content-Type": "application/json"})

    assert response.status_code == 400


@pytest.mark.parametrize("setting_overrides", [LOW_LIMITS])
async def test_request_past_user_rate_is_refused(client, context):
    customer = await create_customer(context)

    responses = [await client.get("/me", headers=customer.headers) for _ in range(3)]

    assert [response.status_code for response in responses] == [200, 200, 429]
    assert 0 < int(responses[-1].headers["Retry-After"]) <= 60


@pytest.mark.parametrize("setting_overrides", [LOW_LIMITS])
async def test_anonymous_requests_do_not_limit_user_at_same_address(client, context):
    customer = await create_customer(context)

    responses = [await client.get("/config") for _ in range(3)] + [await client.get("/me", headers=customer.headers)]

    assert [response.status_code for response in responses] == [200, 200, 429, 200]


@pytest.mark.parametrize("setting_overrides", [{"requests_per_user_per_minute": 20}])
async def test_socket_event_past_user_rate_is_refused(context, socket_url):
    async with open_socket(socket_url, await create_customer(context)) as websocket:
        for _ in range(20):
            await websocket.send('{"type": "heartbeat"}')
            await receive_event(websocket, "heartbeat.ack")

        await websocket.send('{"type": "heartbeat"}')

        assert (await receive_event(websocket, "error"))["code"] == "rate_limited"


async def test_other_origin_is_not_allowed_by_default(client):
    response = await client.get("/config", headers={"Origin": "https://other.example"})

    assert "Access-Control-Allow-Origin" not in response.headers


async def test_response_is_not_cached_or_sniffed(client):
    headers = (await client.get("/config")).headers

    assert (headers["Cache-Control"], headers["X-Content-Type-Options"]) == ("no-store", "nosniff")


async def test_request_log_has_request_id_and_route_template_only(client, log_output):
    response = await client.get("/jobs/7420-12th-St?q=924+5th+St")

    entry = json.loads(log_output.getvalue())
    assert (entry["request_id"], entry["route"]) == (response.headers["X-Request-Id"], "/jobs/{job_id}")
    assert "St" not in log_output.getvalue()


def test_exception_log_has_type_but_not_message(log_output):
    logging.getLogger("longbed").error("failed", exc_info=ValueError("sam@example.com"))

    assert json.loads(log_output.getvalue())["exceptions"] == [{"type": "ValueError", "frames": []}]
    assert "sam@" not in log_output.getvalue()


async def test_unhandled_error_has_error_body_and_request_id(app, log_output):
    @app.get("/fault")
    async def raise_error():
        raise ValueError("sam@example.com")

    async with AsyncClient(transport=ASGITransport(app, raise_app_exceptions=False)) as client:
        response = await client.get("http://api.test/fault")

    assert (response.status_code, response.json()["code"]) == (500, "internal_error")
    assert response.headers["X-Request-Id"] == json.loads(log_output.getvalue().splitlines()[0])["request_id"]
