from uuid import uuid4

from dareecha.pagination import MAX_PAGE_SIZE
from dareecha.response_cache import (
    MAX_QUERY_STRING_BYTES,
    MAX_SIZE_BYTES,
    CachedResponse,
    ResponseCache,
)
from tests.factories import create_live_opportunity, create_user
from tests.opportunities.requests import list_titles


async def test_repeated_public_request_runs_no_query(client, sql_statements):
    await client.get("/opportunities")
    sql_statements.clear()

    await client.get("/opportunities")

    assert sql_statements == []


async def test_full_sync_batch_is_cached(client, sql_statements):
    params = {"id": [str(uuid4()) for _ in range(MAX_PAGE_SIZE)]}
    await client.get("/sync/opportunities", params=params)
    sql_statements.clear()

    response = await client.get("/sync/opportunities", params=params)

    assert (response.status_code, sql_statements) == (200, [])


async def test_response_to_an_oversized_query_string_is_not_cached(client, sql_statements):
    params = {"unused": "x" * MAX_QUERY_STRING_BYTES}
    await client.get("/opportunities", params=params)
    sql_statements.clear()

    response = await client.get("/opportunities", params=params)

    assert (response.status_code, len(sql_statements)) == (200, 1)


async def test_approval_clears_the_cache(client, session):
    await list_titles(client)

    await create_live_opportunity(session)

    assert await list_titles(client) == ["Field Officer"]


async def test_compressed_response_is_not_served_to_a_client_without_gzip(client, session):
    for _ in range(5):
        await create_live_opportunity(session)
    compressed = await client.get("/opportunities", headers={"Accept-Encoding": "gzip"})

    plain = await client.get("/opportunities", headers={"Accept-Encoding": "identity"})

    assert [response.headers.get("content-encoding") for response in (compressed, plain)] == [
        "gzip",
        None,
    ]


async def test_account_response_is_not_cached(create_client, session):
    first_client = await create_client(await create_user(session))
    second_user = await create_user(session)
    second_client = await create_client(second_user)
    await first_client.get("/me")

    assert (await second_client.get("/me")).json()["id"] == str(second_user.id)


def test_response_read_before_a_clear_is_not_stored():
    cache = ResponseCache()
    generation = cache.generation
    cache.clear()

    cache.store_response("key", CachedResponse([], b"stale", "etag"), generation=generation)

    assert cache.get_response("key") is None


def test_oldest_response_is_evicted_at_the_size_limit():
    cache = ResponseCache()
    response = CachedResponse([], bytes(MAX_SIZE_BYTES // 2), "etag")

    for key in ["first", "second"]:
        cache.store_response(key, response, generation=cache.generation)

    assert [cache.get_response(key) for key in ["first", "second"]] == [None, response]
