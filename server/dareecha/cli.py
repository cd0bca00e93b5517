import typer

from dareecha.migrations.runner import upgrade_database
from dareecha.settings import DatabaseSettings

cli = typer.Typer(pretty_exceptions_enable=False, add_completion=False, no_args_is_help=True)


@cli.callback()
def describe_commands() -> None:
    """Operator commands of the Dareecha server."""


@cli.command("migrate")
def migrate_database() -> None:
    """Apply every pending migration to the database at DATABASE_URL."""
    upgrade_database(DatabaseSettings().database_url)
