import asyncio
import json
from contextlib import asynccontextmanager

from websockets.asyncio.client import connect

from tests.faults.polling import TIMEOUT_SECONDS, wait_until

LISTENER_CONDITION = "datname = current_database() AND query = 'SELECT 1'"


def connect_socket(server_url):
    return connect(f"{server_url.replace('http', 'ws')}/notifications/stream", proxy=None)


def get_token(client):
    return client.headers["Authorization"].removeprefix("Bearer ")


async def receive_text(socket):
    return await asyncio.wait_for(socket.recv(), TIMEOUT_SECONDS)


async def receive_update(socket):
    return json.loads(await receive_text(socket))


async def wait_for_close_code(socket):
    await asyncio.wait_for(socket.wait_closed(), TIMEOUT_SECONDS)
    return socket.close_code


async def wait_for_listeners(app, expected_count):
    """A listener sends its first heartbeat query once it has subscribed to every channel."""

    async def has_expected_count():
        async with app.state.read_engine.connect() as connection:
            result = await connection.exec_driver_sql(
                f"SELECT pid FROM pg_stat_activity WHERE {LISTENER_CONDITION}"
            )
            return len(result.all()) == expected_count

    await wait_until(has_expected_count)


@asynccontextmanager
async def open_stream(server_url, client, since=None):
    """Yield the authenticated socket, with its first update as `socket.first_update`."""
    async with connect_socket(server_url) as socket:
        await socket.send(json.dumps({"token": get_token(client), "since": since}))
        socket.first_update = await receive_update(socket)
        yield socket
