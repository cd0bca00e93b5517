"""Fixtures that the auth, pin and accounts tests share. Each conftest.py imports them."""

import bcrypt
import pytest

from dareecha.auth.revocation import SESSION_REVOKED_CHANNEL
from dareecha.database import connect_database
from tests.auth.provider import FakeProvider
from tests.pin.requests import create_user_with_pin


@pytest.fixture
def provider(app, settings):
    return FakeProvider(app, settings)


@pytest.fixture
def minimum_bcrypt_cost(monkeypatch):
    salt = bcrypt.gensalt(rounds=4)
    monkeypatch.setattr(bcrypt, "gensalt", lambda: salt)


@pytest.fixture
async def user(session, settings, minimum_bcrypt_cost):
    """A user who has a PIN and whom `provider` signs in."""
    return await create_user_with_pin(session, settings, auth_subject="subject-1")


@pytest.fixture
async def list_revoked_session_ids(database_url):
    session_ids = []
    connection = await connect_database(database_url)
    await connection.add_listener(
        SESSION_REVOKED_CHANNEL, lambda *args: session_ids.append(args[3])
    )

    async def list_session_ids():
        # Notifications that were committed earlier arrive before this query's result.
        await connection.execute("SELECT 1")
        return session_ids

    yield list_session_ids
    await connection.close()
