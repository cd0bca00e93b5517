"""Temporary databases on the PostgreSQL server at DATABASE_URL."""

import asyncio
import os
from contextlib import contextmanager
from urllib.parse import urlsplit
from uuid import uuid4

import asyncpg

SERVER_URL = os.environ.get(
    "DATABASE_URL", "postgresql://dareecha:dareecha@localhost:5432/dareecha"
)


def build_database_url(database_name):
    return urlsplit(SERVER_URL)._replace(path=f"/{database_name}").geturl()


async def execute_admin_statement(statement):
    connection = await asyncpg.connect(build_database_url("postgres"))
    try:
        await connection.execute(statement)
    finally:
        await connection.close()


def run_in_new_loop(coroutine):
    """Unlike asyncio.run, this leaves the tests' event loop installed."""
    with asyncio.Runner(loop_factory=asyncio.new_event_loop) as runner:
        return runner.run(coroutine)


@contextmanager
def create_temporary_database():
    name = f"dareecha_test_{uuid4().hex}"
    run_in_new_loop(
        execute_admin_statement(f"CREATE DATABASE {name} TEMPLATE template0 ENCODING 'UTF8'")
    )
    try:
        yield build_database_url(name)
    finally:
        run_in_new_loop(execute_admin_statement(f"DROP DATABASE {name} WITH (FORCE)"))
