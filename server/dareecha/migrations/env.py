import asyncio

from alembic import context
from sqlalchemy import Connection

from dareecha.database import create_database_engine
from dareecha.settings import DatabaseSettings
from dareecha.tables import metadata


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=metadata)
    with context.begin_transaction():
        context.run_migrations()


async def connect_and_migrate() -> None:
    database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
    engine = create_database_engine(database_url, timeout_seconds=None)
    try:
        async with engine.connect() as connection:
            await connection.run_sync(run_migrations)
    finally:
        await engine.dispose()


# A loop of its own leaves the event loop of a calling program installed.
with asyncio.Runner(loop_factory=asyncio.new_event_loop) as runner:
    runner.run(connect_and_migrate())
