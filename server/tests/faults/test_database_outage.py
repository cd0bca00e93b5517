import asyncio
from contextlib import asynccontextmanager
from uuid import uuid4

import pytest
from httpx2 import AsyncClient
from sqlalchemy import text

from devtools.server_process import run_server
from devtools.settings import build_environment
from tests.factories import create_live_opportunity
from tests.faults.database_proxy import DatabaseProxy
from tests.faults.polling import wait_until
from tests.opportunities.requests import list_titles

MAX_REQUESTS_PER_TASK = 2000
EXPECTED_OUTCOMES = {(200, None), (503, "service_unavailable")}
TERMINATE_CONNECTIONS = text("""
    SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database() AND application_name = 'outage_test'
""")


@pytest.fixture
async def proxy(database_url):
    proxy = DatabaseProxy(f"{database_url}?application_name=outage_test")
    await proxy.start()
    yield proxy
    proxy.stop()


@pytest.fixture
async def server_client(app, settings, proxy):
    """A client of a real server process whose response cache never expires by itself."""
    environment = build_environment(settings) | {"DATABASE_URL": proxy.database_url}
    async with (
        run_server(environment, factory="tests.faults.unexpiring_cache_app:create_app") as server,
        AsyncClient(base_url=server.url, timeout=60) as client,
    ):
        yield client


@asynccontextmanager
async def generate_load(client, opportunity):
    """Send uncached reads through both connection pools, and yield their outcomes in order."""
    outcomes = []

    async def send_requests(path):
        for _ in range(MAX_REQUESTS_PER_TASK):
            response = await client.get(path, params={"unique": uuid4().hex})
            outcomes.append((response.status_code, response.json().get("code")))
            await asyncio.sleep(0.01)

    paths = ["/opportunities", f"/opportunities/{opportunity.id}"] * 4
    async with asyncio.TaskGroup() as group:
        tasks = [group.create_task(send_requests(path)) for path in paths]
        yield outcomes
        for task in tasks:
            task.cancel()


async def wait_for_consecutive_status(outcomes, expected_status):
    start_index = len(outcomes)

    async def has_consecutive_status():
        return [status for status, _ in outcomes[start_index:][-30:]] == [expected_status] * 30

    await wait_until(has_consecutive_status)


async def wait_for_opportunity_count(client, expected_count):
    async def has_expected_count():
        response = await client.get("/opportunities")
        return response.is_success and len(response.json()["items"]) == expected_count

    await wait_until(has_expected_count)


async def test_unreachable_database_gives_503_until_it_returns(server_client, session, proxy):
    async with generate_load(server_client, await create_live_opportunity(session)) as outcomes:
        await wait_for_consecutive_status(outcomes, 200)
        proxy.stop()
        await wait_for_consecutive_status(outcomes, 503)
        await proxy.start()
        await wait_for_consecutive_status(outcomes, 200)

    assert set(outcomes) == EXPECTED_OUTCOMES


async def test_terminated_connections_are_replaced_under_load(server_client, session):
    async with generate_load(server_client, await create_live_opportunity(session)) as outcomes:
        for _ in range(5):
            await wait_for_consecutive_status(outcomes, 200)
            await session.execute(TERMINATE_CONNECTIONS)
            await session.commit()
        await wait_for_consecutive_status(outcomes, 200)

    assert set(outcomes) == EXPECTED_OUTCOMES


async def test_approval_in_another_process_clears_the_cache(server_client, session):
    await wait_for_opportunity_count(server_client, 0)

    await create_live_opportunity(session)
    await wait_for_opportunity_count(server_client, 1)

    assert await list_titles(server_client) == ["Field Officer"]


async def test_cache_follows_approvals_during_and_after_an_outage(server_client, session, proxy):
    await wait_for_opportunity_count(server_client, 0)
    proxy.stop()
    await create_live_opportunity(session, title="During outage")
    await proxy.start()
    await wait_for_opportunity_count(server_client, 1)

    await create_live_opportunity(session, title="After outage")
    await wait_for_opportunity_count(server_client, 2)

    assert await list_titles(server_client) == ["After outage", "During outage"]
