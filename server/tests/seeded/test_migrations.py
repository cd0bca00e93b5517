import asyncio

import asyncpg
from alembic import command

from dareecha.migrations.runner import build_alembic_config, upgrade_database
from dareecha.tables import metadata


async def downgrade_to_base(database_url):
    await asyncio.to_thread(command.downgrade, build_alembic_config(database_url), "base")


async def list_table_names(database_url):
    connection = await asyncpg.connect(database_url)
    rows = await connection.fetch("SELECT tablename FROM pg_tables WHERE schemaname = 'public'")
    await connection.close()
    return {row["tablename"] for row in rows} - {"alembic_version"}


async def test_downgrade_drops_every_table(seeded_settings):
    await downgrade_to_base(seeded_settings.database_url)

    assert await list_table_names(seeded_settings.database_url) == set()


async def test_upgrade_after_downgrade_creates_every_table(seeded_settings):
    await downgrade_to_base(seeded_settings.database_url)

    await asyncio.to_thread(upgrade_database, seeded_settings.database_url)

    assert await list_table_names(seeded_settings.database_url) == set(metadata.tables)
