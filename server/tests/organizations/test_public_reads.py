from datetime import timedelta
from uuid import uuid4

import pytest

from dareecha.clock import get_pakistan_date
from dareecha.opportunities.transitions import Action
from dareecha.organizations.models import OrganizationStatus, OrganizationType
from tests.factories import (
    commit_action,
    create_live_opportunity,
    create_organization,
    create_pending_opportunity,
    create_user,
)

NON_PUBLIC_STATUSES = [status for status in OrganizationStatus if status != "approved"]


async def fetch_names(client, **parameters):
    response = await client.get("/organizations", params=parameters)
    return [item["name"] for item in response.json()["items"]]


@pytest.mark.parametrize("status", NON_PUBLIC_STATUSES)
async def test_list_omits_non_public_organization(session, client, status):
    await create_organization(session, status=status)
    assert await fetch_names(client) == []


@pytest.mark.parametrize("status", NON_PUBLIC_STATUSES)
async def test_detail_of_non_public_organization_is_404(session, client, status):
    organization = await create_organization(session, status=status)
    assert (await client.get(f"/organizations/{organization.id}")).status_code == 404


async def test_detail_of_unknown_id_is_404(client):
    assert (await client.get(f"/organizations/{uuid4()}")).status_code == 404


async def test_detail_has_only_public_fields(session, client):
    user = await create_user(session)
    organization = await create_organization(session, members=[user], requested_by=user.id)

    assert (await client.get(f"/organizations/{organization.id}")).json() == {
        "id": str(organization.id),
        "name": organization.name,
        "type": "ngo",
        "city": "quetta",
        "description": organization.description,
        "logoUrl": None,
        "verified": False,
        "openOpportunityCount": 0,
    }


async def test_list_is_identical_for_member_and_visitor(app, session, client, create_client):
    user = await create_user(session)
    await create_organization(session, members=[user])
    await create_organization(session, requested_by=user.id, status=OrganizationStatus.PENDING)

    member_response = await (await create_client(user)).get("/organizations")
    app.state.response_cache.clear()

    assert member_response.content == (await client.get("/organizations")).content


async def test_list_is_sorted_without_regard_to_case(session, client):
    for name in ("Zhob Trust", "aman Trust", "Bolan Trust"):
        await create_organization(session, name=name)
    assert await fetch_names(client) == ["aman Trust", "Bolan Trust", "Zhob Trust"]


async def test_type_and_verified_filters_combine(session, client):
    await create_organization(session, name="Expected", verified=True)
    await create_organization(session)
    await create_organization(session, verified=True, type=OrganizationType.COMPANY)
    assert await fetch_names(client, type="ngo", verified=True) == ["Expected"]


@pytest.mark.parametrize(
    ("name", "query"),
    [
        ("Chiltan Education Trust", "TRUST chil"),
        ("Bolan University", "universities"),
        ("Women\u2019s Network", "womens"),
        ("Koh-e-Batil Logistics", "koh e batil"),
        ("Café Collective", "cafe"),
        ("کتاب کاروان", "\u0643\u0650تاب"),
        ("100% Solar", "100%"),
    ],
)
async def test_search_matches_normalized_name(session, client, name, query):
    await create_organization(session, name=name)
    await create_organization(session, name="Unrelated")
    assert await fetch_names(client, q=query) == [name]


@pytest.mark.parametrize("query", ["Turbat", "Kech", "تربت"])
async def test_search_matches_city(session, client, query):
    await create_organization(session, name="Expected", city="turbat")
    await create_organization(session)
    assert await fetch_names(client, q=query) == ["Expected"]


@pytest.mark.parametrize("query", ["%", "_", "\\", "'", "Bo%an", "B_lan"])
async def test_search_treats_pattern_characters_as_text(session, client, query):
    await create_organization(session, name="Bolan Trust")
    assert await fetch_names(client, q=query) == []


async def test_search_follows_rename(session, client):
    organization = await create_organization(session, name="Bolan Trust")
    organization.name = "Hingol Trust"
    await session.commit()
    assert await fetch_names(client, q="hingol") == ["Hingol Trust"]


@pytest.mark.parametrize(
    "parameters", [{"q": "a" * 201}, {"q": "\x00"}, {"cursor": "x"}, {"type": "club"}]
)
async def test_invalid_parameter_is_422(client, parameters):
    assert (await client.get("/organizations", params=parameters)).status_code == 422


async def test_insertion_between_pages_does_not_repeat_an_item(session, client):
    for name in ("Bolan", "Chagai", "Duki"):
        await create_organization(session, name=name)
    first_page = (await client.get("/organizations", params={"limit": 2})).json()
    await create_organization(session, name="Awaran")

    assert await fetch_names(client, cursor=first_page["nextCursor"]) == ["Duki"]


async def test_count_includes_only_own_open_opportunities(session, client):
    organization = await create_organization(session)
    own = {"organization_id": organization.id}
    await create_live_opportunity(session, deadline=get_pakistan_date(), **own)
    await create_live_opportunity(session, deadline=get_pakistan_date() - timedelta(days=1), **own)
    await commit_action(session, await create_live_opportunity(session, **own), Action.EDIT)
    await create_pending_opportunity(session, **own)
    await create_live_opportunity(session)

    [item] = (await client.get("/organizations")).json()["items"]

    assert item["openOpportunityCount"] == 1


async def test_list_runs_one_statement(session, client, sql_statements):
    for _ in range(5):
        organization = await create_organization(session)
        await create_live_opportunity(session, organization_id=organization.id)
    sql_statements.clear()

    await client.get("/organizations")

    assert len(sql_statements) == 1
