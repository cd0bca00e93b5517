import pytest

from dareecha.database import open_request_session
from dareecha.middleware.request_limits import MAX_JSON_BODY_BYTES

JSON_HEADERS = {"Content-Type": "application/json"}


def get_status_and_code(response):
    return response.status_code, response.json()["code"]


async def test_unknown_route_returns_404_in_the_error_shape(client):
    assert get_status_and_code(await client.get("/unknown")) == (404, "not_found")


async def test_oversized_body_returns_413(client):
    response = await client.post("/auth/session", content=bytes(MAX_JSON_BODY_BYTES + 1))

    assert get_status_and_code(response) == (413, "payload_too_large")


async def test_oversized_chunked_body_returns_413(client):
    async def generate_chunks():
        yield bytes(MAX_JSON_BODY_BYTES)
        yield b" "

    response = await client.post("/auth/session", content=generate_chunks(), headers=JSON_HEADERS)

    assert get_status_and_code(response) == (413, "payload_too_large")


async def test_deeply_nested_json_returns_400(client):
    response = await client.post("/auth/session", content="[" * 100_000, headers=JSON_HEADERS)

    assert get_status_and_code(response) == (400, "bad_request")


@pytest.mark.parametrize(
    ("error", "expected"),
    [
        (ConnectionRefusedError(), (503, "service_unavailable")),
        (KeyError(), (500, "internal_error")),
    ],
)
async def test_unhandled_error_returns_the_error_shape(app, client, error, expected):
    def raise_error():
        raise error

    app.dependency_overrides[open_request_session] = raise_error

    assert get_status_and_code(await client.get("/ready")) == expected
