import asyncio
from pathlib import Path
from typing import Annotated

import typer
from sqlalchemy.exc import OperationalError
from sqlalchemy.ext.asyncio import AsyncSession

import longbed
from longbed.core.database import create_database_engine
from longbed.core.migrations import migrate_database
from longbed.domains.users.identifiers import Identifier, InvalidIdentifierError, parse_identifier
from longbed.domains.users.models import Role
from longbed.domains.users.service import get_or_create_user, grant_role, rename_user

# The wheel carries server/migrations inside the package.
MIGRATION_DIRECTORY = Path(longbed.__file__).parent / "migrations"

DatabaseUrl = Annotated[str, typer.Option(envvar="DATABASE_URL")]


def run_migrations(database_url: DatabaseUrl) -> None:
    """Bring the database schema up to date."""
    try:
        migrate_database(database_url, script_directory=MIGRATION_DIRECTORY)
    except OperationalError as error:
        raise SystemExit(f"PostgreSQL at DATABASE_URL failed: {error.orig}") from None
    typer.echo("The schema is up to date.")


def create_ops_user(email: str, name: Annotated[str, typer.Option()], database_url: DatabaseUrl) -> None:
    """Give the user with this email address the ops role, creating the user if needed."""
    try:
        identifier = parse_identifier(email)
    except InvalidIdentifierError as error:
        raise typer.BadParameter(str(error)) from None
    asyncio.run(store_ops_user(database_url, identifier=identifier, name=name))
    typer.echo(f"{identifier.value} can sign in to the console.")


async def store_ops_user(database_url: str, *, identifier: Identifier, name: str) -> None:
    engine = create_database_engine(database_url, pool_size=1)
    try:
        async with AsyncSession(engine) as session, session.begin():
            user = await get_or_create_user(session, identifier=identifier)
            rename_user(user, display_name=name)
            grant_role(session, user=user, role=Role.OPS)
    finally:
        await engine.dispose()
