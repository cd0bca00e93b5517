import pytest

from dareecha.parsing.service import parse_post
from tests.factories import create_user


@pytest.fixture
async def signed_in_client(session, create_client):
    return await create_client(await create_user(session))


async def test_parse_returns_proposed_fields(signed_in_client):
    text = "Driver required in Zhob\nLast date: 3/2/2099"

    fields = (await signed_in_client.post("/opportunities/parse", json={"text": text})).json()

    assert (fields["city"], fields["deadline"], fields["applyUrl"]) == ("zhob", "2099-02-03", None)


async def test_parse_returns_401_without_session(client):
    assert (await client.post("/opportunities/parse", json={"text": "Job"})).status_code == 401


@pytest.mark.parametrize(("length", "status_code"), [(20_000, 200), (20_001, 422)])
async def test_parse_limits_text_length(signed_in_client, length, status_code):
    response = await signed_in_client.post("/opportunities/parse", json={"text": "ک" * length})

    assert response.status_code == status_code


async def test_parsing_holds_no_database_connection(app, session, create_client, monkeypatch):
    client = await create_client(await create_user(session))
    connection_counts = []

    def record_connection_count(text, *, today):
        connection_counts.append(app.state.engine.pool.checkedout())
        return parse_post(text, today=today)

    monkeypatch.setattr("dareecha.parsing.router.parse_post", record_connection_count)

    await client.post("/opportunities/parse", json={"text": "Field Officer"})

    assert connection_counts == [0]
