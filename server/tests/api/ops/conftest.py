import pytest
from sqlalchemy import event

from tests.factories.users import create_agent


@pytest.fixture
async def fetch_as_agent(client, context):
    agent = await create_agent(context)

    async def fetch_json(path, **params):
        return (await client.get(path, params=params, headers=agent.headers)).raise_for_status().json()

    return fetch_json


@pytest.fixture
def count_queries(engine, fetch_as_agent):
    async def count_path_queries(path, **params):
        statements = []

        def record_statement(statement, **_):
            statements.append(statement)

        event.listen(engine.sync_engine, "before_cursor_execute", record_statement, named=True)
        await fetch_as_agent(path, **params)
        event.remove(engine.sync_engine, "before_cursor_execute", record_statement)
        return len(statements)

    return count_path_queries
