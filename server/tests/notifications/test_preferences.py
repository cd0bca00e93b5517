import asyncio

import pytest
from sqlalchemy import select

from dareecha.notifications.models import NotificationPreference
from tests.factories import create_user

PATH = "/me/notification-preferences"
PREFERENCES = {"categories": ["job"], "cities": ["quetta"], "accountUpdates": False}


async def register_device(client, device_token="installation-1"):
    response = await client.put("/me/device-token", json={"deviceToken": device_token})
    assert response.status_code == 204


async def list_registered_user_ids(session):
    query = select(NotificationPreference.user_id).where(
        NotificationPreference.device_token.is_not(None)
    )
    return list(await session.scalars(query))


async def test_default_is_account_updates_only(user_client):
    expected = {"categories": [], "cities": [], "accountUpdates": True}

    assert (await user_client.get(PATH)).json() == expected


async def test_saving_replaces_the_preferences(user_client):
    await user_client.put(PATH, json=PREFERENCES | {"categories": ["internship"]})
    await user_client.put(PATH, json=PREFERENCES)

    assert (await user_client.get(PATH)).json() == PREFERENCES


async def test_duplicate_values_are_removed(user_client):
    response = await user_client.put(PATH, json=PREFERENCES | {"cities": ["quetta", "quetta"]})

    assert response.json() == PREFERENCES


@pytest.mark.parametrize("field", ["categories", "cities"])
async def test_unknown_value_is_refused(user_client, field):
    response = await user_client.put(PATH, json=PREFERENCES | {field: ["unknown"]})

    assert response.json()["fieldErrors"][0]["field"] == f"{field}.0"


async def test_registering_a_device_keeps_the_preferences(user_client):
    await user_client.put(PATH, json=PREFERENCES)
    await register_device(user_client)

    assert (await user_client.get(PATH)).json() == PREFERENCES


async def test_saving_preferences_keeps_the_device_token(session, user, user_client):
    await register_device(user_client)
    await user_client.put(PATH, json=PREFERENCES)

    assert await list_registered_user_ids(session) == [user.id]


async def test_next_account_takes_over_the_installation(session, create_client, user_client):
    await register_device(user_client)
    next_user = await create_user(session)

    await register_device(await create_client(next_user))

    assert await list_registered_user_ids(session) == [next_user.id]


async def test_concurrent_registrations_leave_one_owner(session, create_client):
    clients = [await create_client(await create_user(session)) for _ in range(4)]

    await asyncio.gather(*map(register_device, clients))

    assert len(await list_registered_user_ids(session)) == 1


async def test_null_clears_the_device_token(session, user_client):
    await register_device(user_client)
    await register_device(user_client, None)

    assert await list_registered_user_ids(session) == []


async def test_sign_out_clears_the_device_token(session, user_client):
    await register_device(user_client)
    await user_client.delete("/auth/session")

    assert await list_registered_user_ids(session) == []
