import asyncio
from datetime import timedelta

import pytest
from typer.testing import CliRunner

from dareecha.cli import cli
from dareecha.clock import get_pakistan_date
from tests.factories import create_live_opportunity, create_moderator, create_profile, create_user


@pytest.fixture
def run_command(settings):
    async def invoke_in_thread(*arguments, **overrides):
        env = {
            "DATABASE_URL": settings.database_url,
            "MEDIA_DIRECTORY": str(settings.media_directory),
        }
        return await asyncio.to_thread(CliRunner().invoke, cli, arguments, env=env | overrides)

    return invoke_in_thread


async def test_grant_by_handle_applies_to_the_next_request(session, create_client, run_command):
    user = await create_user(session)
    await create_profile(session, user=user, handle="Zarina")
    client = await create_client(user)
    await run_command("grant-moderator", "@zarina")
    assert (await client.get("/moderation/counts")).status_code == 200


async def test_revoke_by_id_applies_to_the_next_request(session, create_client, run_command):
    user = await create_moderator(session)
    client = await create_client(user)
    await run_command("revoke-moderator", str(user.id))
    assert (await client.get("/moderation/counts")).status_code == 403


async def test_the_archive_command_prints_its_counts(session, run_command):
    await create_live_opportunity(session, deadline=get_pakistan_date() - timedelta(days=1))
    result = await run_command("archive-expired-opportunities")
    assert result.stdout == "Archived: 1. Rejected: 0. Unused images deleted: 0.\n"


async def test_an_unknown_user_is_one_error_line(run_command):
    result = await run_command("grant-moderator", "nobody")
    assert (result.exit_code, result.stderr) == (
        1,
        "Error: no user has the id or handle 'nobody'\n",
    )


async def test_a_missing_setting_is_one_error_line(run_command):
    result = await run_command("migrate", DATABASE_URL="")
    assert (result.exit_code, result.stderr) == (1, "Error: DATABASE_URL: Field required\n")


@pytest.mark.parametrize("command", ["migrate", "archive-expired-opportunities"])
async def test_a_missing_database_is_one_error_line(settings, run_command, command):
    result = await run_command(command, DATABASE_URL=f"{settings.database_url}_missing")
    [line] = result.stderr.splitlines()
    assert "DATABASE_URL" in line
