from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from sqlalchemy.ext.asyncio import AsyncSession

from dareecha.database import create_database_engine, create_session_factory


@asynccontextmanager
async def open_job_session(database_url: str) -> AsyncIterator[AsyncSession]:
    """Open a session outside the request pool, without the requests' statement timeout."""
    engine = create_database_engine(database_url, timeout_seconds=None)
    try:
        async with create_session_factory(engine)() as session:
            yield session
    finally:
        await engine.dispose()
