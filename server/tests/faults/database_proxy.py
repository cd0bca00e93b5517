import asyncio
from contextlib import suppress
from urllib.parse import urlsplit


async def forward_stream(reader, writer):
    with suppress(OSError):
        while data := await reader.read(65536):
            writer.write(data)
    writer.close()


class DatabaseProxy:
    """A loopback TCP proxy in front of PostgreSQL. Stopping it makes the database unreachable."""

    def __init__(self, database_url):
        self._target = urlsplit(database_url)
        self._port = 0
        self._writers = []

    @property
    def database_url(self):
        credentials = self._target.netloc.rpartition("@")[0]
        return self._target._replace(netloc=f"{credentials}@127.0.0.1:{self._port}").geturl()

    async def start(self):
        self._server = await asyncio.start_server(self._forward_connection, "127.0.0.1", self._port)
        self._port = self._server.sockets[0].getsockname()[1]

    def stop(self):
        self._server.close()
        for writer in self._writers:
            writer.transport.abort()

    async def _forward_connection(self, client_reader, client_writer):
        self._writers.append(client_writer)
        reader, writer = await asyncio.open_connection(
            self._target.hostname, self._target.port or 5432
        )
        self._writers.append(writer)
        await asyncio.gather(
            forward_stream(client_reader, writer), forward_stream(reader, client_writer)
        )
