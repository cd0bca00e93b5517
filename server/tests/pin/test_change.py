from datetime import timedelta

import pytest
import time_machine

from dareecha.clock import get_current_time
from tests.factories import create_profile, create_user
from tests.pin.requests import (
    build_pin_headers,
    fetch_pin_headers,
    list_notification_events,
    set_pin,
    verify_pin,
)


@pytest.fixture
async def new_user(session, minimum_bcrypt_cost):
    return await create_user(session)


@pytest.fixture
async def new_client(create_client, new_user):
    return await create_client(new_user)


async def test_first_pin_needs_no_token(new_client):
    await set_pin(new_client, "123456")

    assert (await new_client.get("/me")).json()["hasPin"] is True


@pytest.mark.parametrize(("pin", "expected_status"), [("0042", 200), ("00042", 403), ("۰۰۴۲", 200)])
async def test_pin_keeps_leading_zeros_in_any_script(new_client, pin, expected_status):
    await set_pin(new_client, "0042")

    assert (await verify_pin(new_client, pin)).status_code == expected_status


@pytest.mark.parametrize("pin", ["123", "1234567", "12a4", "12 34", "-123", "²³⁴⁵", "", 1234, None])
async def test_malformed_pin_returns_422(new_client, pin):
    assert (await set_pin(new_client, pin)).status_code == 422


async def test_first_pin_completes_onboarding(session, new_user, new_client):
    profile = await create_profile(session, user=new_user, completed_step=6)

    await set_pin(new_client, "1234")

    await session.refresh(profile)
    assert profile.completed_step == 8
    assert await list_notification_events(session) == ["id_created"]


async def test_change_replaces_the_pin(user_client):
    await set_pin(user_client, "5678", await fetch_pin_headers(user_client))

    assert (await verify_pin(user_client)).status_code == 403
    assert (await verify_pin(user_client, "5678")).status_code == 200


async def test_change_writes_a_notification(session, user_client):
    await set_pin(user_client, "5678", await fetch_pin_headers(user_client))

    assert await list_notification_events(session) == ["pin_changed"]


@pytest.mark.parametrize("headers", [None, {"X-Pin-Token": "invalid"}])
async def test_change_without_a_valid_token_returns_403(user_client, headers):
    response = await set_pin(user_client, "5678", headers)

    assert (response.status_code, response.json()["code"]) == (403, "pin_required")


async def test_session_token_is_not_a_pin_token(user_client):
    headers = {"X-Pin-Token": user_client.headers["Authorization"].split()[1]}

    assert (await set_pin(user_client, "5678", headers)).status_code == 403


@pytest.mark.parametrize(("minutes", "expected_status"), [(4, 200), (5, 403)])
async def test_token_lasts_five_minutes(user_client, minutes, expected_status):
    headers = await fetch_pin_headers(user_client)

    with time_machine.travel(get_current_time() + timedelta(minutes=minutes)):
        assert (await set_pin(user_client, "5678", headers)).status_code == expected_status


async def test_token_is_bound_to_its_session(create_client, user, user_client):
    headers = await fetch_pin_headers(await create_client(user))

    assert (await set_pin(user_client, "5678", headers)).status_code == 403


async def test_change_invalidates_earlier_tokens(user_client):
    headers = await fetch_pin_headers(user_client)
    await set_pin(user_client, "5678", headers)

    assert (await set_pin(user_client, "9012", headers)).status_code == 403


async def test_change_returns_a_token_for_the_new_pin(user_client):
    response = await set_pin(user_client, "5678", await fetch_pin_headers(user_client))

    assert (await set_pin(user_client, "9012", build_pin_headers(response))).status_code == 200
