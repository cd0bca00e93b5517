import asyncio
from datetime import datetime, timedelta
from unittest.mock import AsyncMock

import time_machine
from structlog.testing import capture_logs

from dareecha.clock import get_current_time
from dareecha.pin import service
from tests.factories import create_user
from tests.pin.requests import WRONG_PIN, list_notification_events, send_wrong_pins, verify_pin


async def test_wrong_pin_returns_403_with_the_remaining_attempts(user_client):
    responses = await send_wrong_pins(user_client, 4)

    results = [(item.status_code, item.json()["remainingAttempts"]) for item in responses]
    assert results == [(403, 4), (403, 3), (403, 2), (403, 1)]


async def test_fifth_failure_locks_for_15_minutes(user_client):
    now = get_current_time().replace(microsecond=0)
    with time_machine.travel(now, tick=False):
        *_, response = await send_wrong_pins(user_client, 5)

    assert response.status_code == 423
    assert datetime.fromisoformat(response.json()["lockedUntil"]) == now + timedelta(minutes=15)
    assert response.json()["retryAfterSeconds"] == 900


async def test_correct_pin_is_refused_while_locked(user_client):
    await send_wrong_pins(user_client, 5)

    with time_machine.travel(get_current_time() + timedelta(minutes=14)):
        assert (await verify_pin(user_client)).status_code == 423


async def test_lock_applies_to_every_session(create_client, user, user_client):
    await send_wrong_pins(user_client, 5)

    assert (await verify_pin(await create_client(user))).status_code == 423


async def test_correct_pin_is_accepted_after_the_lock(user_client):
    await send_wrong_pins(user_client, 5)

    with time_machine.travel(get_current_time() + timedelta(minutes=15, seconds=1)):
        assert (await verify_pin(user_client)).status_code == 200


async def test_expired_lock_restores_five_attempts(user_client):
    await send_wrong_pins(user_client, 5)

    with time_machine.travel(get_current_time() + timedelta(minutes=16)):
        assert (await verify_pin(user_client, WRONG_PIN)).json()["remainingAttempts"] == 4


async def test_correct_pin_resets_the_failure_count(user_client):
    await send_wrong_pins(user_client, 4)
    await verify_pin(user_client)

    assert (await verify_pin(user_client, WRONG_PIN)).json()["remainingAttempts"] == 4


async def test_20_concurrent_wrong_pins_evaluate_five(user_client, monkeypatch):
    is_matching_pin = AsyncMock(wraps=service.is_matching_pin)
    monkeypatch.setattr(service, "is_matching_pin", is_matching_pin)

    responses = await asyncio.gather(*(verify_pin(user_client, WRONG_PIN) for _ in range(20)))

    assert is_matching_pin.await_count == 5
    assert sorted(response.status_code for response in responses) == [403] * 4 + [423] * 16


async def test_lock_writes_one_notification(session, user_client):
    await send_wrong_pins(user_client, 7)

    assert await list_notification_events(session) == ["pin_locked"]


async def test_verification_without_a_pin_returns_409(session, create_client):
    client = await create_client(await create_user(session))

    assert (await verify_pin(client)).status_code == 409


async def test_logs_and_errors_hold_no_pin_or_token(user_client):
    secrets = ["۸۶۴۲۰۹", "8642x9", user_client.headers["Authorization"].split()[1]]

    with capture_logs() as log_entries:
        responses = [await verify_pin(user_client, pin) for pin in secrets[:2]]

    output = str([log_entries, [response.json() for response in responses]])
    assert log_entries
    assert [secret for secret in secrets if secret in output] == []
