import asyncio
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import Annotated, NoReturn

import asyncpg
import typer
from pydantic import ValidationError
from sqlalchemy.exc import DBAPIError

from dareecha.auth.models import Role
from dareecha.errors import ApiError
from dareecha.jobs.daily import DailyJobResult, run_daily_job
from dareecha.jobs.sessions import open_job_session
from dareecha.migrations.runner import upgrade_database
from dareecha.moderation.accounts import set_role
from dareecha.settings import DatabaseSettings

cli = typer.Typer(pretty_exceptions_enable=False, add_completion=False, no_args_is_help=True)

UserArgument = Annotated[str, typer.Argument(metavar="USER", help="A user id or a handle.")]


class DailyJobSettings(DatabaseSettings):
    media_directory: Path


def _exit_with_error(message: str) -> NoReturn:
    typer.echo(f"Error: {' '.join(message.split())}", err=True)
    raise typer.Exit(1)


@contextmanager
def _report_errors() -> Iterator[None]:
    """Print the errors that an operator can correct as one line, without a traceback."""
    try:
        yield
    except ValidationError as error:
        messages = [f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        _exit_with_error("; ".join(messages))
    except ApiError as error:
        _exit_with_error(str(error))
    except DBAPIError as error:
        _exit_with_error(f"the database at DATABASE_URL refused the command: {error.orig}")
    except (OSError, asyncpg.PostgresError) as error:
        # A file error names its file. Any other comes from connecting.
        source = "MEDIA_DIRECTORY" if getattr(error, "filename", None) else "DATABASE_URL"
        _exit_with_error(f"cannot use {source}: {str(error) or type(error).__name__}")


async def _set_role(user_id_or_handle: str, role: Role) -> None:
    async with open_job_session(DatabaseSettings().database_url) as session:
        user = await set_role(session, user_id_or_handle=user_id_or_handle, role=role)
        await session.commit()
    typer.echo(f"User {user.id} now has the role {role.value!r}.")


async def _run_daily_job(settings: DailyJobSettings) -> DailyJobResult:
    async with open_job_session(settings.database_url) as session:
        return await run_daily_job(session, media_directory=settings.media_directory)


@cli.callback()
def describe_commands() -> None:
    """Operator commands of the Dareecha server."""


@cli.command("migrate")
def migrate_database() -> None:
    """Apply every pending migration to the database at DATABASE_URL."""
    with _report_errors():
        upgrade_database(DatabaseSettings().database_url)


@cli.command("grant-moderator")
def grant_moderator(user: UserArgument) -> None:
    """Give a user the moderator role, effective on their next request."""
    with _report_errors():
        asyncio.run(_set_role(user, Role.MODERATOR))


@cli.command("revoke-moderator")
def revoke_moderator(user: UserArgument) -> None:
    """Take the moderator role from a user, effective on their next request."""
    with _report_errors():
        asyncio.run(_set_role(user, Role.USER))


@cli.command("archive-expired-opportunities")
def archive_expired_opportunities() -> None:
    """Run the daily job: close expired opportunities and delete outdated rows and uploads."""
    with _report_errors():
        result = asyncio.run(_run_daily_job(DailyJobSettings()))
    typer.echo(
        f"Archived: {result.archived_count}. Rejected: {result.rejected_count}. "
        f"Unused images deleted: {result.deleted_image_count}."
    )
