from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import select

from dareecha.auth.models import UserSession
from dareecha.clock import get_current_time
from dareecha.notifications.models import NotificationPreference
from tests.auth.provider import build_bearer_headers, sign_in
from tests.factories import insert_row


async def get_status_after(client, *, days):
    with time_machine.travel(get_current_time() + timedelta(days=days)):
        return (await client.get("/me")).status_code


async def revoke_session(client, revocation_token):
    return await client.post("/auth/session/revoke", json={"revocationToken": revocation_token})


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer x"}, {"Authorization": "x"}])
async def test_request_without_a_valid_token_returns_401(client, headers):
    assert (await client.get("/me", headers=headers)).status_code == 401


async def test_session_ends_after_90_days_without_use(user_client):
    assert await get_status_after(user_client, days=91) == 401


async def test_use_extends_the_session(user_client):
    await get_status_after(user_client, days=89)

    assert await get_status_after(user_client, days=178) == 200


async def test_sign_out_revokes_the_session(user_client):
    await user_client.delete("/auth/session")

    assert (await user_client.get("/me")).status_code == 401


async def test_sign_out_keeps_other_sessions(create_client, user, user_client):
    other_client = await create_client(user)

    await user_client.delete("/auth/session")

    assert (await other_client.get("/me")).status_code == 200


async def test_sign_out_clears_the_device_token(session, user, user_client):
    await insert_row(session, NotificationPreference(user_id=user.id, device_token="device-1"))

    await user_client.delete("/auth/session")

    assert await session.scalar(select(NotificationPreference.device_token)) is None


async def test_sign_out_publishes_the_session_id(session, user_client, list_revoked_session_ids):
    session_id = await session.scalar(select(UserSession.id))

    await user_client.delete("/auth/session")

    assert await list_revoked_session_ids() == [str(session_id)]


async def test_revocation_token_ends_its_session(client, provider):
    body = (await sign_in(client)).json()

    await revoke_session(client, body["revocationToken"])

    response = await client.get("/me", headers=build_bearer_headers(body["token"]))
    assert response.status_code == 401


async def test_revocation_is_idempotent(client, provider):
    revocation_token = (await sign_in(client)).json()["revocationToken"]
    await revoke_session(client, revocation_token)

    assert (await revoke_session(client, revocation_token)).status_code == 204


async def test_revocation_token_does_not_authenticate(client, provider):
    revocation_token = (await sign_in(client)).json()["revocationToken"]

    response = await client.get("/me", headers=build_bearer_headers(revocation_token))

    assert response.status_code == 401


async def test_invalid_revocation_token_returns_403(client):
    assert (await revoke_session(client, "invalid")).status_code == 403
