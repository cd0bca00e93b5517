import pytest

from tests.factories import create_user
from tests.profiles.requests import save_profile, set_pin


@pytest.fixture
async def user_client(session, create_client):
    """A signed-in user without a profile or a PIN."""
    return await create_client(await create_user(session))


@pytest.fixture
async def owner_client(user_client):
    """A signed-in user who has completed onboarding."""
    await save_profile(user_client)
    await set_pin(user_client)
    return user_client
