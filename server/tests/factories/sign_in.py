from tests.factories.users import Account

EMAIL = "sam@example.com"


async def request_email_code(client, context, identifier=EMAIL):
    response = await client.post("/auth/request", json={"identifier": identifier})
    assert response.status_code == 200
    return context.gateways.email.sent[-1].subject[:6]


async def verify_code(client, code, identifier=EMAIL):
    return await client.post("/auth/verify", json={"identifier": identifier, "code": code})


async def sign_in(client, context, account):
    code = await request_email_code(client, context, account.user.email)
    response = await verify_code(client, code, account.user.email)
    return Account(account.user, response.raise_for_status().json()["token"])
