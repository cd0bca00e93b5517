import pytest

from tests.factories import create_user


@pytest.fixture
async def user(session):
    return await create_user(session)


@pytest.fixture
async def user_client(create_client, user):
    return await create_client(user)
