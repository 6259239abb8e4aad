from pathlib import Path

from alembic import command
from alembic.config import Config


def build_alembic_config(database_url: str, *, script_directory: Path) -> Config:
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", str(script_directory))
    return config


def migrate_database(database_url: str, *, script_directory: Path) -> None:
    command.upgrade(build_alembic_config(database_url, script_directory=script_directory), "head")
