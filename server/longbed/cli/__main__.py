import typer

from longbed.cli.administration import create_ops_user, run_migrations
from longbed.cli.import_metro import import_metro
from longbed.cli.processes import run_api, run_beat, run_worker

app = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)
app.command("api")(run_api)
app.command("worker")(run_worker)
app.command("beat")(run_beat)
app.command("migrate")(run_migrations)
app.command()(create_ops_user)
app.command()(import_metro)


@app.callback()
def describe_app() -> None:
    """Operate a Longbed server."""


if __name__ == "__main__":
    app()
