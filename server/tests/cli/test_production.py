import pytest
from httpx import ASGITransport, AsyncClient
from sqlalchemy import select

from longbed.api.app import create_app
from longbed.cli.administration import store_ops_user
from longbed.cli.production import load_gateways, load_settings
from longbed.domains.users.identifiers import parse_identifier
from longbed.domains.users.models import User
from tests.factories.environment import PRODUCTION_ENVIRONMENT


@pytest.fixture
def production_environment(monkeypatch):
    for name, value in PRODUCTION_ENVIRONMENT.items():
        monkeypatch.setenv(name, value)


@pytest.mark.usefixtures("production_environment")
@pytest.mark.parametrize("variable_name", ["DATABASE_URL", "TOKEN_SECRET", "PAYMENT_GATEWAY"])
def test_entry_refuses_missing_setting(monkeypatch, variable_name):
    monkeypatch.delenv(variable_name)

    with pytest.raises(SystemExit, match=variable_name):
        load_gateways(load_settings())


@pytest.mark.usefixtures("production_environment")
@pytest.mark.parametrize("token_secret", ["short", "a" * 64, "changeme" * 8])
def test_entry_refuses_weak_secret(monkeypatch, token_secret):
    monkeypatch.setenv("TOKEN_SECRET", token_secret)

    with pytest.raises(SystemExit, match="TOKEN_SECRET"):
        load_settings()


@pytest.mark.usefixtures("production_environment")
def test_entry_refuses_gateway_that_cannot_be_imported(monkeypatch):
    monkeypatch.setenv("PAYMENT_GATEWAY", "missing_module:create_gateway")

    with pytest.raises(SystemExit, match="cannot be imported"):
        load_gateways(load_settings())


@pytest.mark.usefixtures("production_environment")
def test_entry_has_no_dev_route():
    settings = load_settings()

    paths = create_app(settings, load_gateways(settings)).openapi()["paths"]

    assert "/me" in paths
    assert [path for path in paths if path.startswith("/dev/")] == []


@pytest.mark.parametrize("setting_overrides", [{"has_sms_relay": False}])
async def test_phone_sign_in_is_refused_without_sms_relay(client):
    response = await client.post("/auth/request", json={"identifier": "(202) 555-0142"})

    assert response.json()["code"] == "phone_sign_in_unavailable"


async def test_readiness_fails_without_database(settings, gateways, tmp_path):
    # A socket directory in which no server listens.
    app = create_app(settings.model_copy(update={"database_url": f"postgresql:///longbed?host={tmp_path}"}), gateways)

    async with app.router.lifespan_context(app), AsyncClient(transport=ASGITransport(app)) as client:
        statuses = [(await client.get(f"http://api.test{path}")).status_code for path in ("/health", "/health/ready")]

    assert statuses == [204, 503]


async def test_first_ops_user_gets_ops_role(context, database_url):
    await store_ops_user(database_url, identifier=parse_identifier("Olive@example.com"), name="Olive Park")

    async with context.open_session() as session:
        [user] = await session.scalars(select(User))
    assert (user.email, user.roles) == ("olive@example.com", ["customer", "ops"])
