import asyncio
from urllib.parse import urlsplit

import pytest
from httpx2 import AsyncClient

from devtools.server_process import run_server
from devtools.settings import build_environment
from tests.faults.polling import TIMEOUT_SECONDS


@pytest.fixture(scope="module")
async def server(settings):
    async with run_server(build_environment(settings)) as server:
        yield server


async def test_oversized_body_is_refused_before_it_is_sent(server):
    url = urlsplit(server.url)
    reader, writer = await asyncio.open_connection(url.hostname, url.port)

    writer.write(b"POST /auth/session HTTP/1.1\r\nHost: test\r\nContent-Length: 1000000000\r\n\r\n")
    status_line = await asyncio.wait_for(reader.readline(), TIMEOUT_SECONDS)
    writer.close()

    assert status_line.startswith(b"HTTP/1.1 413")


async def test_deeply_nested_json_is_refused(server):
    async with AsyncClient(base_url=server.url, timeout=TIMEOUT_SECONDS) as client:
        response = await client.post(
            "/auth/session",
            content="[" * 100_000 + "]" * 100_000,
            headers={"Content-Type": "application/json"},
        )

    assert (response.status_code, response.json()["code"]) == (400, "bad_request")
