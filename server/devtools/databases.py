"""Temporary databases on the PostgreSQL server at DATABASE_URL."""

import asyncio
import os
from collections.abc import Iterator
from contextlib import contextmanager
from urllib.parse import urlsplit
from uuid import uuid4

import asyncpg

DEFAULT_DATABASE_URL = "postgresql://dareecha:dareecha@localhost:5432/dareecha"


def _build_database_url(database_name: str) -> str:
    server_url = os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL
    return urlsplit(server_url)._replace(path=f"/{database_name}").geturl()


def _execute_admin_statement(statement: str) -> None:
    # A loop of its own leaves the event loop of the tests installed.
    with asyncio.Runner(loop_factory=asyncio.new_event_loop) as runner:
        connection = runner.run(asyncpg.connect(_build_database_url("postgres")))
        try:
            runner.run(connection.execute(statement))
        finally:
            runner.run(connection.close())


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of an empty database, and drop it afterwards."""
    name = f"dareecha_test_{uuid4().hex}"
    _execute_admin_statement(f"CREATE DATABASE {name} TEMPLATE template0 ENCODING 'UTF8'")
    try:
        yield _build_database_url(name)
    finally:
        _execute_admin_statement(f"DROP DATABASE {name} WITH (FORCE)")
