import time

import pytest

from tests.auth.provider import AUTHORIZATION
from tests.pin.requests import (
    build_pin_headers,
    fetch_pin_headers,
    send_wrong_pins,
    set_pin,
    verify_pin,
)


async def reset_pin(client):
    return await client.post("/me/pin/reset", json=AUTHORIZATION)


async def test_fresh_sign_in_replaces_a_locked_pin(user_client, provider):
    await send_wrong_pins(user_client, 5)

    await set_pin(user_client, "5678", build_pin_headers(await reset_pin(user_client)))

    assert (await verify_pin(user_client, "5678")).status_code == 200


@pytest.mark.parametrize("offset_seconds", [-301, 3600])
async def test_auth_time_outside_five_minutes_is_refused(user_client, provider, offset_seconds):
    provider.claims = {"auth_time": int(time.time()) + offset_seconds}

    response = await reset_pin(user_client)

    assert (response.status_code, response.json()["code"]) == (403, "stale_sign_in")


async def test_missing_auth_time_is_refused(user_client, provider):
    provider.claims = {"auth_time": None}

    response = await reset_pin(user_client)

    assert (response.status_code, response.json()["code"]) == (403, "stale_sign_in")


async def test_another_subject_is_refused(user_client, provider):
    provider.claims = {"sub": "subject-2"}

    response = await reset_pin(user_client)

    assert (response.status_code, response.json()["code"]) == (403, "wrong_account")


async def test_reset_invalidates_earlier_tokens(user_client, provider):
    headers = await fetch_pin_headers(user_client)

    await reset_pin(user_client)

    assert (await set_pin(user_client, "5678", headers)).status_code == 403


async def test_abandoned_reset_keeps_the_pin_required(user_client, provider):
    await reset_pin(user_client)

    assert (await set_pin(user_client, "5678")).status_code == 403


async def test_reset_holds_no_connection_during_provider_requests(user_client, provider):
    await reset_pin(user_client)

    assert provider.checked_out_connection_counts == [0, 0, 0]
