"""Runs uvicorn in the test process, where its pool and its statements can be inspected."""

import asyncio
import json
import socket as sockets
from contextlib import AsyncExitStack

import pytest
import uvicorn
from sqlalchemy import select, text

from dareecha.auth.models import User
from dareecha.notifications import stream
from dareecha.notifications.delivery import notify_users
from dareecha.notifications.enums import NotificationEvent
from dareecha.notifications.subscriptions import MAX_QUEUED_UPDATE_COUNT, CloseCode, Subscription
from tests.factories import create_user
from tests.notifications.factories import create_notification, list_bodies
from tests.notifications.sockets import (
    LISTENER_CONDITION,
    connect_socket,
    get_token,
    open_stream,
    receive_text,
    receive_update,
    wait_for_close_code,
    wait_for_listeners,
)

INSERT_USERS = text("""
    INSERT INTO users (id, auth_subject, role, created_at, pin_failed_count)
    SELECT gen_random_uuid(), 'subject-' || number, 'user', now(), 0
    FROM generate_series(1, 2000) AS number
""")


@pytest.fixture
async def server_url(app):
    await wait_for_listeners(app, 0)
    server = uvicorn.Server(uvicorn.Config(app, lifespan="off", log_config=None))
    with sockets.create_server(("127.0.0.1", 0)) as listener:
        async with asyncio.TaskGroup() as group:
            group.create_task(server.serve([listener]))
            tasks = [
                group.create_task(app.state.event_listener.run()),
                group.create_task(app.state.notification_broadcaster.run()),
            ]
            await wait_for_listeners(app, 1)
            yield f"http://127.0.0.1:{listener.getsockname()[1]}"
            server.should_exit = True
            for task in tasks:
                task.cancel()


async def test_socket_receives_only_its_own_notifications(server_url, session, user, user_client):
    async with open_stream(server_url, user_client) as socket:
        await create_notification(session, await create_user(session), "Other")
        await create_notification(session, user, "Own")
        update = await receive_update(socket)

    assert (list_bodies(update), update["unreadCount"]) == (["Own"], 1)


async def test_each_session_of_a_user_is_notified(server_url, session, user, create_client):
    async with (
        open_stream(server_url, await create_client(user)) as first_socket,
        open_stream(server_url, await create_client(user)) as second_socket,
    ):
        await create_notification(session, user)

        assert await receive_update(first_socket) == await receive_update(second_socket)


async def test_reconnecting_catches_up(server_url, session, user, user_client):
    async with open_stream(server_url, user_client) as socket:
        checkpoint = socket.first_update["checkpoint"]
    await create_notification(session, user, "Missed")

    async with open_stream(server_url, user_client, since=checkpoint) as socket:
        assert list_bodies(socket.first_update) == ["Missed"]


@pytest.mark.parametrize(
    ("message", "expected_code"),
    [
        (json.dumps({"token": "invalid"}), CloseCode.UNAUTHORIZED),
        (json.dumps({"token": "a" * 2000}), CloseCode.INVALID_REQUEST),
        ("not json", CloseCode.INVALID_REQUEST),
        (b"binary", CloseCode.INVALID_REQUEST),
    ],
    ids=["invalid token", "too long", "not json", "binary"],
)
async def test_invalid_request_closes_the_socket(server_url, message, expected_code):
    async with connect_socket(server_url) as socket:
        await socket.send(message)

        assert await wait_for_close_code(socket) == expected_code


async def test_socket_without_a_request_times_out(server_url, monkeypatch):
    monkeypatch.setattr(stream, "REQUEST_TIMEOUT_SECONDS", 0.01)

    async with connect_socket(server_url) as socket:
        assert await wait_for_close_code(socket) == CloseCode.REQUEST_TIMEOUT


async def test_idle_socket_receives_heartbeats(server_url, user_client, monkeypatch):
    monkeypatch.setattr(stream, "HEARTBEAT_INTERVAL_SECONDS", 0.01)

    async with open_stream(server_url, user_client) as socket:
        assert await receive_text(socket) == "heartbeat"


async def test_idle_socket_holds_no_database_connection(app, server_url, user_client):
    async with open_stream(server_url, user_client):
        assert app.state.engine.pool.checkedout() == 0


async def test_second_socket_of_a_session_replaces_the_first(server_url, user_client):
    async with open_stream(server_url, user_client) as socket, open_stream(server_url, user_client):
        assert await wait_for_close_code(socket) == CloseCode.REPLACED


async def test_revoked_session_cannot_connect(server_url, user_client):
    await user_client.delete("/auth/session")

    async with connect_socket(server_url) as socket:
        await socket.send(json.dumps({"token": get_token(user_client)}))

        assert await wait_for_close_code(socket) == CloseCode.UNAUTHORIZED


async def test_listener_reconnection_makes_clients_reconnect(server_url, session, user_client):
    async with open_stream(server_url, user_client) as socket:
        await session.execute(
            text(
                f"SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE {LISTENER_CONDITION}"
            )
        )

        assert await wait_for_close_code(socket) == CloseCode.TRY_AGAIN_LATER


async def test_fan_out_runs_one_query_for_all_sockets(
    server_url, session, create_client, sql_statements
):
    await session.execute(INSERT_USERS)
    clients = [await create_client(await create_user(session)) for _ in range(25)]
    async with AsyncExitStack() as stack:
        open_sockets = [
            await stack.enter_async_context(open_stream(server_url, client)) for client in clients
        ]
        await notify_users(
            session, user_ids=select(User.id), event=NotificationEvent.ID_CREATED, parameters={}
        )
        sql_statements.clear()
        await session.commit()
        await asyncio.gather(*map(receive_update, open_sockets))

    assert len(sql_statements) == 1


def test_subscription_that_falls_behind_is_closed():
    subscription = Subscription(user_id=None, session_id=None)

    for _ in range(MAX_QUEUED_UPDATE_COUNT + 1):
        subscription.enqueue_update("update")

    assert subscription.queue.get_nowait() == CloseCode.TRY_AGAIN_LATER
