"""`npm run metro:import`: the import command, with the dev database and map directory as its defaults."""

import typer

from dev.settings import load_dev_settings
from longbed.cli.import_metro import import_metro

if __name__ == "__main__":
    settings = load_dev_settings()
    app = typer.Typer(add_completion=False, pretty_exceptions_enable=False)
    app.command()(import_metro)
    app(default_map={"database_url": settings.database_url, "map_directory": settings.map_directory})
