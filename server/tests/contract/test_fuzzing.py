"""Any input gets a success or a 4xx in the error shape. Each request changes one valid value."""

from urllib.parse import quote

import pytest
from hypothesis import Phase, given, settings
from hypothesis import strategies as st

from dareecha.errors import ErrorResponse
from tests.contract.operations import (
    OPERATIONS,
    PAGED_ROUTES,
    WRITE_ROUTES,
    list_parameter_names,
    list_property_names,
)
from tests.contract.requests import Request, send_request
from tests.contract.strategies import (
    build_replacements,
    decode_sort_key,
    encode_sort_key,
    integers,
    list_json_paths,
    replace_at_path,
    texts,
    times,
)

pytestmark = pytest.mark.usefixtures("request_rollback")

# An example covers every field of a route, so a few are enough, and shrinking one is too slow.
fuzz_settings = settings(max_examples=8, phases=[Phase.generate])
url_texts = (texts | times | integers.map(str)).map(lambda text: text.replace("\ud800", ""))


def has_input(route):
    """A read counts if it has a query parameter other than those of paging."""
    if route in WRITE_ROUTES:
        return "requestBody" in OPERATIONS[route] or "parameters" in OPERATIONS[route]
    return bool(set(list_parameter_names(route, "query")) - {"cursor", "limit"})


async def assert_handled(client, route, request):
    response = await send_request(client, route, request)
    assert response.status_code < 500, request
    if response.is_error:
        ErrorResponse.model_validate(response.json())


def draw_requests(data, route, request, row_ids):
    """Return one copy of `request` for each of its values, with that value replaced."""
    requests = []
    for name in request.path:
        segment = data.draw(st.sampled_from(row_ids) | url_texts.map(quote))
        requests.append(request._replace(path=request.path | {name: segment}))
    for name in list_parameter_names(route, "query"):
        requests.append(request._replace(query=request.query | {name: data.draw(url_texts)}))
    for name in list_parameter_names(route, "header"):
        header = data.draw(st.text(st.characters(min_codepoint=32, max_codepoint=255)))
        requests.append(request._replace(headers={name: header.encode("latin-1")}))
    for path, value in list_json_paths(request.body) if request.body else []:
        replacement = data.draw(build_replacements(value, row_ids=row_ids))
        requests.append(request._replace(body=replace_at_path(request.body, path, replacement)))
    if request.file:
        index, patch = data.draw(st.integers(0, 200)), data.draw(st.binary(min_size=1))
        content = request.file[:index] + patch + request.file[index + len(patch) :]
        requests.append(request._replace(file=content))
    return requests


@pytest.fixture
async def route_client(create_permitted_client, route):
    return await create_permitted_client(route)


@pytest.fixture
async def sort_key(add_rows, rows, route_client, route):
    """The decoded cursor of a real second page."""
    await add_rows()
    response = await send_request(route_client, route, Request(query={"limit": 1}))
    return decode_sort_key(response.json()["nextCursor"])


def test_valid_requests_have_every_body_field(valid_requests):
    fields = {route: set(valid_requests[route].body or ()) for route in WRITE_ROUTES}

    assert fields == {
        route: set(list_property_names(OPERATIONS[route].get("requestBody", {})))
        for route in WRITE_ROUTES
    }


@pytest.mark.parametrize("route", [route for route in OPERATIONS if has_input(route)])
@fuzz_settings
@given(data=st.data())
async def test_route_handles_any_value(route_client, valid_requests, rows, route, data):
    for request in draw_requests(data, route, valid_requests[route], list(vars(rows).values())):
        await assert_handled(route_client, route, request)


@pytest.mark.parametrize("route", PAGED_ROUTES)
@fuzz_settings
@given(data=st.data())
async def test_paged_route_handles_any_sort_key(route_client, sort_key, rows, route, data):
    for path, value in list_json_paths(sort_key):
        replacement = data.draw(build_replacements(value, row_ids=[rows.live_id]))
        cursor = encode_sort_key(replace_at_path(sort_key, path, replacement))
        await assert_handled(route_client, route, Request(query={"cursor": cursor}))
