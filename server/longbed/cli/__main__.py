import typer

from longbed.cli.import_metro import import_metro

app = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)
app.command()(import_metro)


@app.callback()
def describe_app() -> None:
    """Operate a Longbed server."""


if __name__ == "__main__":
    app()
