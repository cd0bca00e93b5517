import pytest

from tests.contract.operations import LIST_ROUTES
from tests.contract.requests import send_request


@pytest.mark.parametrize("route", LIST_ROUTES)
async def test_query_count_does_not_grow_with_the_items(
    app, add_rows, create_permitted_client, valid_requests, sql_statements, route
):
    client = await create_permitted_client(route)
    request = valid_requests[route]

    async def count_items_and_queries():
        app.state.response_cache.clear()
        sql_statements.clear()
        response = await send_request(client, route, request)
        return len(response.json()["items"]), len(sql_statements)

    initial_item_count, initial_query_count = await count_items_and_queries()
    added_rows = await add_rows()
    if "id" in request.query:
        request = request._replace(query={"id": [request.query["id"], added_rows.live_id]})
    item_count, query_count = await count_items_and_queries()

    assert item_count > initial_item_count > 0
    assert query_count == initial_query_count
