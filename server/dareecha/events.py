"""Events between API processes, carried by PostgreSQL's LISTEN and NOTIFY."""

import asyncio
from collections.abc import Callable
from contextlib import suppress

import asyncpg
import structlog
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from dareecha.database import connect_database

RECONNECT_DELAY_SECONDS = 1
HEARTBEAT_INTERVAL_SECONDS = 15

# Receives the payload, or None after a (re)connection, when events may have been missed.
EventHandler = Callable[[str | None], None]

logger = structlog.get_logger()


async def publish_event(session: AsyncSession, *, channel: str, payload: str = "") -> None:
    """Queue an event that every process receives if and when `session` commits."""
    await session.execute(select(func.pg_notify(channel, payload)))


class EventListener:
    """Holds one connection per process and reconnects when it is lost."""

    def __init__(self, database_url: str) -> None:
        self._database_url = database_url
        self._handlers: dict[str, EventHandler] = {}

    def subscribe(self, channel: str, handler: EventHandler) -> None:
        """Register the handler of `channel`. Call before `run`."""
        self._handlers[channel] = handler

    async def run(self) -> None:
        while True:
            try:
                await self._listen_until_disconnected()
            except Exception as error:
                logger.warning("event_listener_disconnected", error=repr(error))
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _listen_until_disconnected(self) -> None:
        connection = await connect_database(self._database_url)
        disconnected = asyncio.Event()
        try:
            connection.add_termination_listener(lambda _: disconnected.set())
            for channel, handler in self._handlers.items():
                await connection.add_listener(channel, self._dispatch_event)
                handler(None)
            while not disconnected.is_set():
                # A connection that was dropped silently fails only when it is used.
                await connection.execute("SELECT 1")
                with suppress(TimeoutError):
                    await asyncio.wait_for(disconnected.wait(), HEARTBEAT_INTERVAL_SECONDS)
        finally:
            connection.terminate()

    def _dispatch_event(self, _: asyncpg.Connection, _pid: int, channel: str, payload: str) -> None:
        self._handlers[channel](payload)
