"""Runs the API as a real uvicorn process on a free loopback port."""

import asyncio
import os
import socket
import sys
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from dataclasses import dataclass
from pathlib import Path

import httpx2

STARTUP_TIMEOUT_SECONDS = 90
SERVER_DIRECTORY = Path(__file__).parent.parent


@dataclass(frozen=True)
class ServerProcess:
    url: str
    process: asyncio.subprocess.Process


def _find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return int(listener.getsockname()[1])


async def _wait_until_healthy(server: ServerProcess) -> None:
    async with asyncio.timeout(STARTUP_TIMEOUT_SECONDS), httpx2.AsyncClient() as client:
        while server.process.returncode is None:
            with suppress(httpx2.TransportError):
                await client.get(f"{server.url}/health")
                return
            await asyncio.sleep(0.1)
    raise RuntimeError(f"uvicorn exited at startup with code {server.process.returncode}")


@asynccontextmanager
async def run_server(
    environment: dict[str, str], *, factory: str = "dareecha.main:create_app"
) -> AsyncIterator[ServerProcess]:
    port = _find_free_port()
    process = await asyncio.create_subprocess_exec(
        *(sys.executable, "-m", "uvicorn", "--factory", factory),
        *("--port", str(port), "--log-level", "warning"),
        cwd=SERVER_DIRECTORY,
        env=os.environ | environment,
        stdout=asyncio.subprocess.DEVNULL,
    )
    try:
        server = ServerProcess(f"http://127.0.0.1:{port}", process)
        await _wait_until_healthy(server)
        yield server
    finally:
        with suppress(ProcessLookupError):
            process.kill()
        await process.wait()
