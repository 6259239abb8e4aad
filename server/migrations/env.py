import os
from typing import Literal

from alembic import context
from alembic.autogenerate.api import AutogenContext
from sqlalchemy import NullPool, create_engine

from longbed.core.database import PydanticJson, parse_database_url
from longbed.domains.metadata import load_metadata


def render_item(item_type: str, item: object, autogen_context: AutogenContext) -> str | Literal[False]:
    """Render PydanticJson columns as plain JSONB, so that migrations import no application code."""
    if isinstance(item, PydanticJson):
        autogen_context.imports.add("from sqlalchemy.dialects import postgresql")
        return "postgresql.JSONB()"
    return False


database_url = context.config.attributes.get("database_url") or os.environ["DATABASE_URL"]
with create_engine(parse_database_url(database_url), poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=load_metadata(), render_item=render_item)
    with context.begin_transaction():
        context.run_migrations()
