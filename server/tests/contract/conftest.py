from collections import defaultdict

import pytest
from sqlalchemy.ext.asyncio import AsyncSession

from dareecha.auth.revocation import encode_revocation_token
from dareecha.auth.sessions import create_user_session
from dareecha.database import open_request_session
from tests.auth.fixtures import minimum_bcrypt_cost, provider
from tests.contract.requests import OWNER_PUBLIC_CODE, USER_HANDLE, Request, build_valid_requests
from tests.contract.scenario import create_rows
from tests.factories import create_profile
from tests.pin.requests import create_user_with_pin, fetch_pin_headers

__all__ = ["minimum_bcrypt_cost", "provider"]


@pytest.fixture
async def accounts(session, settings, minimum_bcrypt_cost, provider):
    """`owner` has the rows of the scenario, and is the account that `provider` signs in."""
    owner = await create_user_with_pin(session, settings, auth_subject="subject-1")
    user = await create_user_with_pin(session, settings)
    moderator = await create_user_with_pin(session, settings, role="moderator")
    await create_profile(session, user=owner, public_code=OWNER_PUBLIC_CODE)
    await create_profile(session, user=user, handle=USER_HANDLE)
    await create_profile(session, user=moderator)
    return {"owner": owner, "user": user, "moderator": moderator}


@pytest.fixture
def add_rows(session, accounts):
    return lambda: create_rows(session, owner=accounts["owner"], moderator=accounts["moderator"])


@pytest.fixture
async def rows(add_rows):
    return await add_rows()


@pytest.fixture
async def valid_requests(session, settings, accounts, rows):
    user_session = await create_user_session(session, user=accounts["user"])
    await session.commit()
    token = encode_revocation_token(settings=settings, user_session=user_session)
    return defaultdict(Request, build_valid_requests(rows, revocation_token=token))


@pytest.fixture
def create_role_client(client, create_client, accounts):
    """Returns a function that signs a role in and passes its PIN check."""

    async def create_verified_client(role):
        if role == "visitor":
            return client
        role_client = await create_client(accounts[role])
        role_client.headers.update(await fetch_pin_headers(role_client))
        return role_client

    return create_verified_client


@pytest.fixture
def create_permitted_client(create_role_client):
    """Returns a function that signs in the role for which a route is meant."""
    return lambda route: create_role_client("moderator" if "/moderation/" in route else "owner")


@pytest.fixture
def request_rollback(app):
    """Rolls back every request after its commit, so that each one meets the same rows."""

    async def open_rolled_back_session():
        async with (
            app.state.engine.connect() as connection,
            connection.begin() as transaction,
            AsyncSession(
                connection, expire_on_commit=False, join_transaction_mode="rollback_only"
            ) as session,
        ):
            yield session
            await session.commit()
            await transaction.rollback()

    app.dependency_overrides[open_request_session] = open_rolled_back_session
