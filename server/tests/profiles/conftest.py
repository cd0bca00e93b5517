import pytest

from tests.profiles.requests import save_profile, set_pin


@pytest.fixture
async def owner_client(user_client):
    """A signed-in user who has completed onboarding."""
    await save_profile(user_client)
    await set_pin(user_client)
    return user_client
