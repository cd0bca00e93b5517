import pytest

from tests.factories import create_moderator, create_profile


@pytest.fixture
async def moderator_client(session, create_client):
    moderator = await create_moderator(session)
    await create_profile(session, user=moderator, handle="zarina")
    return await create_client(moderator)
