from datetime import timedelta

import pytest

from dareecha.clock import get_pakistan_date
from dareecha.flags.link_key import build_link_key
from dareecha.flags.service import list_flags
from dareecha.opportunities.transitions import Action
from tests.factories import (
    commit_action,
    create_live_opportunity,
    create_pending_opportunity,
    create_user,
)

LINK = "https://example.org/apply?id=7"


def build_link_columns(url=LINK):
    return {"apply_url": url, "link_key": build_link_key(url)}


async def list_new_submission_flags(session, **overrides):
    opportunity = await create_pending_opportunity(session, **overrides)
    return (await list_flags(session, [opportunity]))[opportunity.id]


@pytest.fixture
async def list_similar_ids(session, create_client):
    client = await create_client(await create_user(session))

    async def post_draft(**draft):
        response = await client.post("/opportunities/similar", json={"title": "Driver", **draft})
        return [item["id"] for item in response.json()["items"]]

    return post_draft


async def test_list_flags_applies_text_rules_to_contact(session):
    [flag] = await list_new_submission_flags(session, apply_url=None, contact="WhatsApp only")

    assert (flag.code, flag.matched_text) == ("messaging_only_contact", "WhatsApp only")


async def test_list_flags_names_rejected_opportunity_with_same_link(session):
    other = await create_pending_opportunity(session, title="Driver", **build_link_columns())
    await commit_action(session, other, Action.REJECT, reject_reason="Not genuine")

    [flag] = await list_new_submission_flags(session, **build_link_columns(f"{LINK}&utm_source=wa"))

    assert (flag.duplicate.id, flag.duplicate.status) == (other.id, "rejected")


async def test_list_flags_detects_same_title_city_and_deadline(session):
    other = await create_live_opportunity(session)

    [flag] = await list_new_submission_flags(session, title="FIELD OFFICERS required")

    assert (flag.code, flag.duplicate.id) == ("duplicate_opportunity", other.id)


@pytest.mark.parametrize(
    "difference",
    [{"city": "zhob"}, {"title": "Finance Officer"}, {"deadline": get_pakistan_date()}],
    ids=["city", "title", "deadline"],
)
async def test_list_flags_ignores_different_post_on_same_portal(session, difference):
    home_page_columns = build_link_columns("https://example.org/")
    await create_live_opportunity(session, **home_page_columns)

    assert await list_new_submission_flags(session, **home_page_columns, **difference) == []


async def test_list_flags_ignores_withdrawn_opportunity(session):
    other = await create_pending_opportunity(session, **build_link_columns())
    await commit_action(session, other, Action.WITHDRAW)

    assert await list_new_submission_flags(session, **build_link_columns()) == []


async def test_list_flags_returns_three_duplicates_each_from_one_query(session, sql_statements):
    opportunities = [
        await create_pending_opportunity(session, title=f"Post {index}", **build_link_columns())
        for index in range(6)
    ]
    sql_statements.clear()

    flags = await list_flags(session, opportunities)

    assert [len(item_flags) for item_flags in flags.values()] == [3] * 6
    assert len(sql_statements) == 1


async def test_list_flags_accepts_empty_queue(session):
    assert await list_flags(session, []) == {}


async def test_similar_returns_open_opportunity_with_same_link(session, list_similar_ids):
    opportunity = await create_live_opportunity(session, **build_link_columns())

    assert await list_similar_ids(applyUrl="example.org/apply/?id=7") == [str(opportunity.id)]


async def test_similar_returns_same_title_city_and_deadline(session, list_similar_ids):
    opportunity = await create_live_opportunity(session, title="Drivers needed")
    await create_live_opportunity(session, title="Cook needed")

    ids = await list_similar_ids(city="quetta", deadline=str(opportunity.deadline))

    assert ids == [str(opportunity.id)]


async def test_similar_omits_unpublished_and_closed_opportunities(session, list_similar_ids):
    yesterday = get_pakistan_date() - timedelta(days=1)
    await create_pending_opportunity(session, **build_link_columns())
    await create_live_opportunity(session, deadline=yesterday, **build_link_columns())

    assert await list_similar_ids(applyUrl=LINK) == []


async def test_similar_omits_excluded_id(session, list_similar_ids):
    opportunity = await create_live_opportunity(session, **build_link_columns())

    assert await list_similar_ids(applyUrl=LINK, excludeId=str(opportunity.id)) == []


async def test_similar_returns_401_without_session(client):
    assert (await client.post("/opportunities/similar", json={"title": "Job"})).status_code == 401
