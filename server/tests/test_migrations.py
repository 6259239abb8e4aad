import sys

import pytest
from alembic import command

from dev.database import build_scratch_database_url, create_database, drop_database
from dev.settings import MIGRATION_DIRECTORY
from longbed.core.migrations import build_alembic_config


@pytest.fixture
def alembic_config():
    database_url = build_scratch_database_url("test")
    create_database(database_url)
    yield build_alembic_config(database_url, script_directory=MIGRATION_DIRECTORY)
    drop_database(database_url)


def test_migrations_build_schema_of_models(alembic_config, capsys):
    alembic_config.stdout = sys.stdout
    command.upgrade(alembic_config, "head")

    command.check(alembic_config)

    assert "No new upgrade operations detected" in capsys.readouterr().out
