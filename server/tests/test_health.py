import pytest


@pytest.mark.parametrize("method", ["GET", "HEAD"])
async def test_health_returns_204_without_a_query(client, sql_statements, method):
    response = await client.request(method, "/health")

    assert (response.status_code, sql_statements) == (204, [])


async def test_ready_returns_204_when_the_database_answers(client):
    assert (await client.get("/ready")).status_code == 204
