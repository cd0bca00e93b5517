from datetime import UTC, date, datetime, timedelta

import pytest
import time_machine

from dareecha.clock import get_current_time, get_pakistan_date
from dareecha.opportunities.enums import Category, Mode
from dareecha.opportunities.transitions import Action
from tests.factories import (
    commit_action,
    create_live_opportunity,
    create_organization,
    create_pending_opportunity,
)
from tests.opportunities.requests import list_all_ids, list_titles


async def test_feed_lists_newest_approval_first(client, session):
    await create_live_opportunity(session, title="Older post")
    await create_live_opportunity(session, title="Newer post")

    assert await list_titles(client) == ["Newer post", "Older post"]


async def test_reapproval_keeps_the_position_of_the_first_approval(client, session):
    older = await create_live_opportunity(session, title="Older post")
    await create_live_opportunity(session, title="Newer post")
    await commit_action(session, older, Action.EDIT)
    await commit_action(session, older, Action.APPROVE)

    assert await list_titles(client) == ["Newer post", "Older post"]


async def test_closing_soon_lists_nearest_deadline_first(client, session):
    await create_live_opportunity(session, title="Closes today", deadline=get_pakistan_date())
    await create_live_opportunity(session, title="Closes later")

    assert await list_titles(client, sort="closing_soon") == ["Closes today", "Closes later"]


async def test_feed_omits_pending_opportunity(client, session):
    await create_pending_opportunity(session)

    assert await list_titles(client) == []


async def test_feed_omits_opportunity_while_its_edit_is_pending(client, session):
    await commit_action(session, await create_live_opportunity(session), Action.EDIT)

    assert await list_titles(client) == []


@pytest.mark.parametrize(("hour", "minute", "expected_count"), [(18, 59, 1), (19, 0, 0)])
async def test_opportunity_closes_at_midnight_in_pakistan(
    client, session, hour, minute, expected_count
):
    await create_live_opportunity(session, deadline=date(2030, 3, 15))

    with time_machine.travel(datetime(2030, 3, 15, hour, minute, tzinfo=UTC)):
        assert len(await list_titles(client)) == expected_count


@pytest.mark.parametrize("sort", ["newest", "closing_soon"])
async def test_paging_returns_each_of_45_equal_sort_values_once(client, session, sort):
    approved_at = get_current_time()
    opportunities = [
        await create_live_opportunity(session, approved_at=approved_at) for _ in range(45)
    ]

    ids = await list_all_ids(client, sort=sort)

    assert sorted(ids) == sorted(str(opportunity.id) for opportunity in opportunities)


async def test_paging_is_unaffected_by_an_approval_between_pages(client, session):
    approved_at = get_current_time() - timedelta(minutes=1)
    opportunities = [
        await create_live_opportunity(session, approved_at=approved_at) for _ in range(45)
    ]
    first_page = (await client.get("/opportunities")).json()
    await create_live_opportunity(session)

    later_ids = await list_all_ids(client, cursor=first_page["nextCursor"])

    ids = [item["id"] for item in first_page["items"]] + later_ids
    assert sorted(ids) == sorted(str(opportunity.id) for opportunity in opportunities)


@pytest.mark.parametrize(
    ("parameters", "expected_titles"),
    [
        ({"city": "zhob"}, {"In zhob", "In all-balochistan"}),
        ({"region": "zhob"}, {"In zhob", "In sherani", "In all-balochistan"}),
        ({"city": "outside-balochistan"}, {"In outside-balochistan"}),
    ],
)
async def test_location_filter_matches_own_and_province_wide_opportunities(
    client, session, parameters, expected_titles
):
    for city in ["zhob", "sherani", "quetta", "all-balochistan", "outside-balochistan"]:
        await create_live_opportunity(session, title=f"In {city}", city=city)

    assert set(await list_titles(client, **parameters)) == expected_titles


async def test_category_filter_excludes_other_categories(client, session):
    await create_live_opportunity(session, title="Matching", category=Category.SCHOLARSHIP)
    await create_live_opportunity(session, category=Category.JOB)

    assert await list_titles(client, category="scholarship") == ["Matching"]


async def test_mode_filter_excludes_other_modes(client, session):
    await create_live_opportunity(session, title="Matching", mode=Mode.ONLINE)
    await create_live_opportunity(session, mode=Mode.ONSITE)

    assert await list_titles(client, mode="online") == ["Matching"]


async def test_organization_filter_excludes_community_posts(client, session):
    organization = await create_organization(session)
    await create_live_opportunity(session, title="Matching", organization_id=organization.id)
    await create_live_opportunity(session)

    assert await list_titles(client, organizationId=str(organization.id)) == ["Matching"]


async def test_feed_page_runs_one_query(client, session, sql_statements):
    for _ in range(3):
        organization = await create_organization(session)
        await create_live_opportunity(session, organization_id=organization.id)
    sql_statements.clear()

    await client.get("/opportunities")

    assert len(sql_statements) == 1


@pytest.mark.parametrize(
    "url",
    [
        "/opportunities?category=lottery",
        "/opportunities?city=atlantis",
        "/opportunities?region=atlantis",
        "/opportunities?cursor=not-a-cursor",
        "/opportunities?cursor=%D9%81",
        "/opportunities?organizationId=7",
        "/opportunities?limit=51",
        "/opportunities?q=a%00b",
        "/opportunities/not-a-uuid",
        "/opportunities/a%00b",
    ],
)
async def test_malformed_parameter_returns_422_in_the_error_shape(client, url):
    response = await client.get(url)

    assert response.status_code == 422
    assert {"code", "message", "fieldErrors"} <= response.json().keys()
