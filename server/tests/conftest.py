"""Tests commit for real, so locks and NOTIFY behave as in production; tables are emptied after."""

import pytest
from httpx2 import ASGITransport, AsyncClient
from hypothesis import HealthCheck
from hypothesis import settings as hypothesis_settings
from sqlalchemy import event

from dareecha.auth.sessions import create_session_token
from dareecha.main import create_app
from dareecha.migrations.runner import upgrade_database
from dareecha.tables import metadata
from devtools.databases import create_temporary_database
from devtools.settings import build_test_settings
from tests.factories import create_user

hypothesis_settings.register_profile(
    "seeded",
    derandomize=True,
    deadline=None,
    database=None,
    suppress_health_check=list(HealthCheck),
)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        upgrade_database(url)
        yield url


@pytest.fixture(scope="session")
def settings(database_url, tmp_path_factory):
    return build_test_settings(
        database_url=database_url, media_directory=tmp_path_factory.mktemp("media")
    )


@pytest.fixture(scope="session")
async def shared_app(settings):
    app = create_app(settings)
    yield app
    await app.state.engine.dispose()
    await app.state.read_engine.dispose()


@pytest.fixture
async def app(shared_app):
    """The application without its lifespan: no event listener and no scheduled job."""
    yield shared_app
    shared_app.dependency_overrides.clear()
    shared_app.state.response_cache.clear()
    async with shared_app.state.engine.begin() as connection:
        for table in reversed(metadata.sorted_tables):
            await connection.execute(table.delete())


@pytest.fixture
async def session(app):
    async with app.state.session_factory() as session:
        yield session


@pytest.fixture
def client(app, settings):
    """A signed-out client."""
    return AsyncClient(transport=ASGITransport(app), base_url=settings.public_base_url)


@pytest.fixture
def create_client(app, session, settings):
    """Returns a function that signs `user` in and returns a client with that session."""

    async def create_signed_in_client(user):
        token = await create_session_token(session, settings=settings, user=user)
        await session.commit()
        return AsyncClient(
            transport=ASGITransport(app),
            base_url=settings.public_base_url,
            headers={"Authorization": f"Bearer {token}"},
        )

    return create_signed_in_client


@pytest.fixture
async def user(session):
    """A user without a profile or a PIN."""
    return await create_user(session)


@pytest.fixture
async def user_client(create_client, user):
    return await create_client(user)


@pytest.fixture
def sql_statements(app):
    """The statements executed so far. Clear it before the request under test."""
    statements = []
    engines = [app.state.engine.sync_engine, app.state.read_engine.sync_engine]

    def record_statement(_connection, _cursor, statement, *_):
        statements.append(statement)

    for engine in engines:
        event.listen(engine, "before_cursor_execute", record_statement)
    yield statements
    for engine in engines:
        event.remove(engine, "before_cursor_execute", record_statement)
