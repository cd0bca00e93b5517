import asyncio
from datetime import timedelta
from uuid import uuid4

import pytest

from dareecha.clock import get_pakistan_date
from dareecha.opportunities.transitions import Action
from dareecha.saved_items import service
from tests.factories import (
    commit_action,
    create_live_opportunity,
    create_pending_opportunity,
    create_user,
)


@pytest.fixture
async def opportunity(session):
    return await create_live_opportunity(session)


@pytest.fixture
async def saved_opportunity(user_client, opportunity):
    await save_opportunity(user_client, opportunity)
    return opportunity


@pytest.fixture
def limit_of_one(monkeypatch):
    monkeypatch.setattr(service, "MAX_SAVED_ITEM_COUNT", 1)


async def save_opportunity(client, opportunity):
    return await client.post("/saved", json={"opportunityId": str(opportunity.id)})


async def list_items(client):
    return (await client.get("/saved")).json()["items"]


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/saved"),
        ("POST", "/saved"),
        ("DELETE", "/saved/{id}"),
        ("PUT", "/saved/{id}/applied"),
        ("DELETE", "/saved/{id}/applied"),
    ],
)
async def test_route_requires_session(client, method, path):
    assert (await client.request(method, path.format(id=uuid4()))).status_code == 401


async def test_list_holds_full_public_detail(user_client, saved_opportunity):
    detail = (await user_client.get(f"/opportunities/{saved_opportunity.id}")).json()

    assert [item["opportunity"] for item in await list_items(user_client)] == [detail]


async def test_save_returns_the_listed_item(user_client, opportunity):
    response = await save_opportunity(user_client, opportunity)

    assert [response.json()] == await list_items(user_client)


async def test_list_is_sorted_by_deadline(user_client, session):
    for day_count in (9, 2, 5):
        deadline = get_pakistan_date() + timedelta(days=day_count)
        opportunity = await create_live_opportunity(
            session, title=f"Day {day_count}", deadline=deadline
        )
        await save_opportunity(user_client, opportunity)

    titles = [item["opportunity"]["title"] for item in await list_items(user_client)]
    assert titles == ["Day 2", "Day 5", "Day 9"]


async def test_list_omits_other_accounts_items(session, create_client, saved_opportunity):
    assert await list_items(await create_client(await create_user(session))) == []


async def test_list_query_count_is_independent_of_item_count(
    user_client, session, saved_opportunity, sql_statements
):
    sql_statements.clear()
    await list_items(user_client)
    single_item_query_count = len(sql_statements)
    for _ in range(3):
        await save_opportunity(user_client, await create_live_opportunity(session))

    sql_statements.clear()
    await list_items(user_client)

    assert len(sql_statements) == single_item_query_count


async def test_unchanged_list_returns_304(user_client, saved_opportunity):
    etag = (await user_client.get("/saved")).headers["ETag"]

    assert (await user_client.get("/saved", headers={"If-None-Match": etag})).status_code == 304


async def test_closure_changes_etag(user_client, session, saved_opportunity):
    etag = (await user_client.get("/saved")).headers["ETag"]
    await commit_action(session, saved_opportunity, Action.ARCHIVE_EXPIRED)

    assert (await user_client.get("/saved", headers={"If-None-Match": etag})).status_code == 200


@pytest.mark.parametrize(
    ("action", "availability"),
    [
        (Action.EDIT, "updating"),
        (Action.ARCHIVE_EXPIRED, "closed"),
        (Action.ARCHIVE_FAKE, "removed"),
    ],
)
async def test_item_stays_listed_with_its_availability(
    user_client, session, saved_opportunity, action, availability
):
    await commit_action(session, saved_opportunity, action)

    [item] = await list_items(user_client)
    assert item["opportunity"]["availability"] == availability


async def test_pending_edit_does_not_reach_saved_copy(user_client, session, saved_opportunity):
    saved_opportunity.title = "Unreviewed title"
    await commit_action(session, saved_opportunity, Action.EDIT)

    [item] = await list_items(user_client)
    assert item["opportunity"]["title"] == "Field Officer"


async def test_never_approved_opportunity_cannot_be_saved(user_client, session):
    opportunity = await create_pending_opportunity(session)

    assert (await save_opportunity(user_client, opportunity)).status_code == 404


async def test_never_approved_opportunity_cannot_be_marked_applied(user_client, session):
    opportunity = await create_pending_opportunity(session)

    assert (await user_client.put(f"/saved/{opportunity.id}/applied")).status_code == 404


async def test_malformed_id_returns_422(user_client):
    assert (await user_client.post("/saved", json={"opportunityId": "1"})).status_code == 422


async def test_replayed_save_keeps_timestamps(user_client, opportunity):
    applied_item = (await user_client.put(f"/saved/{opportunity.id}/applied")).json()

    await save_opportunity(user_client, opportunity)

    assert await list_items(user_client) == [applied_item]


async def test_replayed_applied_mark_keeps_first_time(user_client, saved_opportunity):
    path = f"/saved/{saved_opportunity.id}/applied"
    applied_at = (await user_client.put(path)).json()["appliedAt"]

    assert applied_at is not None
    assert (await user_client.put(path)).json()["appliedAt"] == applied_at


async def test_simultaneous_saves_all_succeed(user_client, opportunity):
    responses = await asyncio.gather(
        *(save_opportunity(user_client, opportunity) for _ in range(3))
    )

    assert [response.status_code for response in responses] == [200, 200, 200]


async def test_clearing_applied_mark_keeps_item(user_client, opportunity):
    await user_client.put(f"/saved/{opportunity.id}/applied")

    await user_client.delete(f"/saved/{opportunity.id}/applied")

    assert [item["appliedAt"] for item in await list_items(user_client)] == [None]


async def test_delete_removes_item(user_client, saved_opportunity):
    await user_client.delete(f"/saved/{saved_opportunity.id}")

    assert await list_items(user_client) == []


@pytest.mark.parametrize("path", ["/saved/{id}", "/saved/{id}/applied"])
async def test_delete_of_absent_item_returns_204(user_client, path):
    assert (await user_client.delete(path.format(id=uuid4()))).status_code == 204


@pytest.mark.parametrize("path", ["/saved/{id}", "/saved/{id}/applied"])
async def test_delete_leaves_other_accounts_item(
    user_client, session, create_client, opportunity, path
):
    applied_item = (await user_client.put(f"/saved/{opportunity.id}/applied")).json()
    other_client = await create_client(await create_user(session))

    await other_client.delete(path.format(id=opportunity.id))

    assert await list_items(user_client) == [applied_item]


async def test_save_over_limit_returns_409(user_client, session, saved_opportunity, limit_of_one):
    response = await save_opportunity(user_client, await create_live_opportunity(session))

    assert (response.status_code, response.json()["code"]) == (409, "saved_limit_reached")


async def test_replayed_save_at_limit_succeeds(user_client, saved_opportunity, limit_of_one):
    assert (await save_opportunity(user_client, saved_opportunity)).status_code == 200


async def test_simultaneous_saves_respect_limit(user_client, session, limit_of_one):
    opportunities = [await create_live_opportunity(session) for _ in range(3)]

    await asyncio.gather(*(save_opportunity(user_client, item) for item in opportunities))

    assert len(await list_items(user_client)) == 1
