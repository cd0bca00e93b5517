"""Two real server processes on one database."""

import pytest
from httpx2 import AsyncClient

from dareecha.notifications.subscriptions import CloseCode
from devtools.server_process import run_server
from devtools.settings import build_environment
from tests.factories import create_moderator
from tests.notifications.factories import list_bodies
from tests.notifications.sockets import (
    open_stream,
    receive_update,
    wait_for_close_code,
    wait_for_listeners,
)


@pytest.fixture(scope="module")
async def workers(shared_app, settings):
    environment = build_environment(settings)
    async with run_server(environment) as first, run_server(environment) as second:
        await wait_for_listeners(shared_app, 2)
        yield first, second


async def test_event_on_one_worker_reaches_a_socket_on_another(
    workers, session, create_client, user_client
):
    headers = (await create_client(await create_moderator(session))).headers
    announcement = {"title": "Exam dates", "body": "The dates are published."}

    async with open_stream(workers[0].url, user_client) as socket, AsyncClient() as client:
        url = f"{workers[1].url}/moderation/announcements"
        await client.post(url, json=announcement, headers=headers)

        assert list_bodies(await receive_update(socket)) == [announcement["body"]]


async def test_sign_out_on_one_worker_closes_the_socket_on_another(workers, user_client):
    async with open_stream(workers[0].url, user_client) as socket, AsyncClient() as client:
        await client.delete(f"{workers[1].url}/auth/session", headers=user_client.headers)

        assert await wait_for_close_code(socket) == CloseCode.UNAUTHORIZED
