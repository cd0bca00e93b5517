import pytest
import structlog
from structlog.testing import LogCapture

from dareecha.database import open_request_session
from dareecha.middleware import request_log, unhandled_errors


@pytest.fixture
def log_entries(app, monkeypatch):
    """Entries as the configured processors leave them, before they are rendered as JSON."""
    capture = LogCapture()
    processors = [*structlog.get_config()["processors"][:-1], capture]
    for module in (request_log, unhandled_errors):
        monkeypatch.setattr(module, "logger", structlog.wrap_logger(None, processors=processors))
    return capture.entries


async def test_each_entry_has_the_request_id_of_its_response(client, log_entries):
    responses = [await client.get("/health"), await client.get("/unknown")]

    request_ids = [entry["request_id"] for entry in log_entries]
    assert request_ids == [response.headers["x-request-id"] for response in responses]
    assert len(set(request_ids)) == 2


async def test_traceback_entry_has_the_request_id_of_its_response(app, client, log_entries):
    app.dependency_overrides[open_request_session] = lambda: 1 / 0

    response = await client.get("/ready")

    assert "ZeroDivisionError" in log_entries[0]["exception"]
    assert log_entries[0]["request_id"] == response.headers["x-request-id"]


@pytest.mark.parametrize("url", ["/opportunities?q=SECRET23", "/p/SECRET23", "/profiles/SECRET23"])
async def test_entry_omits_queries_headers_and_public_codes(client, log_entries, url):
    await client.get(url, headers={"Authorization": "Bearer SECRET23"})

    [entry] = log_entries
    assert "SECRET23" not in str(entry)
