import pytest
from sqlalchemy import select

from longbed.domains.auth.codes import delete_expired_codes
from longbed.domains.auth.models import SignInCode, SmsOutboxMessage
from tests.factories.sign_in import EMAIL, request_email_code, verify_code
from tests.factories.users import create_customer


def build_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"


async def list_text_messages(context):
    async with context.open_session() as session:
        return (await session.scalars(select(SmsOutboxMessage))).all()


async def test_verified_code_creates_customer_with_working_token(client, context):
    code = await request_email_code(client, context)

    token = (await verify_code(client, code)).json()["token"]

    user = (await client.get("/me", headers={"Authorization": f"Bearer {token}"})).json()
    assert (user["email"], user["displayName"], user["roles"]) == (EMAIL, "", ["customer"])


async def test_other_spelling_of_email_signs_in_existing_user(client, context):
    customer = await create_customer(context, email=EMAIL)
    code = await request_email_code(client, context, " Sam@Example.COM ")

    response = await verify_code(client, code)

    assert response.json()["user"]["id"] == str(customer.id)


async def test_wrong_code_returns_401(client, context):
    code = await request_email_code(client, context)

    response = await verify_code(client, build_wrong_code(code))

    assert (response.status_code, response.json()["code"]) == (401, "wrong_code")


@pytest.mark.parametrize(("wrong_attempt_count", "expected_status"), [(4, 200), (5, 401)])
async def test_code_allows_five_attempts(client, context, wrong_attempt_count, expected_status):
    code = await request_email_code(client, context)
    for _ in range(wrong_attempt_count):
        await verify_code(client, build_wrong_code(code))

    assert (await verify_code(client, code)).status_code == expected_status


@pytest.mark.parametrize(("elapsed_s", "expected_status"), [(599, 200), (600, 401)])
async def test_code_lasts_ten_minutes(client, context, clock, elapsed_s, expected_status):
    code = await request_email_code(client, context)
    clock.shift(elapsed_s)

    assert (await verify_code(client, code)).status_code == expected_status


async def test_code_works_once(client, context):
    code = await request_email_code(client, context)
    await verify_code(client, code)

    assert (await verify_code(client, code)).json()["code"] == "code_expired"


async def test_eleventh_request_for_one_identifier_is_rate_limited(client, context):
    for _ in range(10):
        await request_email_code(client, context)

    response = await client.post("/auth/request", json={"identifier": EMAIL})

    assert (response.status_code, response.json()["code"]) == (429, "rate_limited")


async def test_phone_code_from_sms_outbox_signs_in(client, context):
    await client.post("/auth/request", json={"identifier": "(202) 555-0142"})
    [message] = await list_text_messages(context)

    response = await verify_code(client, message.body[:6], "202.555.0142")

    assert response.json()["user"]["phone"] == "+12025550142"


async def test_phone_code_is_deleted_at_expiry(client, context, clock):
    await client.post("/auth/request", json={"identifier": "(202) 555-0142"})
    clock.shift(600)

    async with context.open_session() as session:
        await delete_expired_codes(session)

    assert await list_text_messages(context) == []


async def test_token_expires_after_ninety_days(client, context, clock):
    customer = await create_customer(context)
    clock.shift(90 * 24 * 3600)

    assert (await client.get("/me", headers=customer.headers)).status_code == 401


async def test_code_links_second_identifier(client, context):
    customer = await create_customer(context, email=None, phone="+12025550142")
    code = await request_email_code(client, context)

    response = await client.post("/me/identifiers", json={"identifier": EMAIL, "code": code}, headers=customer.headers)

    assert (response.json()["email"], response.json()["phone"]) == (EMAIL, "+12025550142")


async def test_identifier_of_another_user_cannot_be_linked(client, context):
    await create_customer(context, email=EMAIL)
    customer = await create_customer(context)
    code = await request_email_code(client, context)

    response = await client.post("/me/identifiers", json={"identifier": EMAIL, "code": code}, headers=customer.headers)

    assert (response.status_code, response.json()["code"]) == (409, "identifier_in_use")


async def test_name_with_nul_character_is_refused_by_field(client, context):
    customer = await create_customer(context)

    response = await client.patch("/me", json={"displayName": "Sam\x00"}, headers=customer.headers)

    assert (response.status_code, list(response.json()["fields"])) == (422, ["displayName"])


async def test_signed_out_token_is_refused_as_unauthenticated(client, context):
    customer = await create_customer(context)
    await client.post("/auth/sign-out", json={}, headers=customer.headers)

    assert (await client.get("/me", headers=customer.headers)).json()["code"] == "unauthenticated"


@pytest.mark.parametrize("setting_overrides", [{"sign_in_requests_per_address_per_hour": 2}])
async def test_codes_for_different_identifiers_are_rate_limited_per_client_address(client):
    responses = [await client.post("/auth/request", json={"identifier": f"{name}@example.com"}) for name in "abc"]

    assert [response.status_code for response in responses] == [200, 200, 429]


async def test_code_and_its_identifier_are_stored_as_hashes(client, context):
    await request_email_code(client, context)

    async with context.open_session() as session:
        hashes = (await session.execute(select(SignInCode.identifier_hash, SignInCode.code_hash))).one()
    assert [len(bytes.fromhex(text)) for text in hashes] == [32, 32]


async def test_code_request_fails_while_smtp_is_down(client, gateways):
    gateways.email.is_available = False

    response = await client.post("/auth/request", json={"identifier": EMAIL})

    assert (response.status_code, response.json()["code"]) == (503, "email_unavailable")
