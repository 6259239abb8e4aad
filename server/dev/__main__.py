import asyncio
from typing import Annotated

import typer

from dev.database import delete_redis_keys, drop_database
from dev.preparation import prepare_stack
from dev.settings import load_dev_settings
from dev.simulation.fleet import run_fleet

cli = typer.Typer(add_completion=False, pretty_exceptions_enable=False, no_args_is_help=True)


@cli.command("prepare")
def run_prepare(has_activity: Annotated[bool, typer.Option("--activity/--no-activity")] = True) -> None:
    """Create and migrate the database, import the map if it changed, and seed the test logins."""
    asyncio.run(prepare_stack(load_dev_settings(), has_activity=has_activity))


@cli.command("drop")
def run_drop() -> None:
    """Drop the database at DATABASE_URL, and delete the Redis keys of REDIS_NAMESPACE."""
    settings = load_dev_settings()
    drop_database(settings.database_url)
    asyncio.run(delete_redis_keys(settings))


@cli.command("simulate")
def run_simulate() -> None:
    """Run the simulated drivers against the API at PUBLIC_URL."""
    asyncio.run(run_fleet(load_dev_settings()))


cli()
