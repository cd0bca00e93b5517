import asyncio
from datetime import timedelta

import pytest

from dareecha.clock import get_current_time, get_pakistan_day_start
from dareecha.organizations.models import OrganizationStatus
from dareecha.organizations.service import MAX_DAILY_REQUEST_COUNT
from tests.factories import create_organization, create_user


async def post_request(client, **overrides):
    body = {
        "name": "Hingol Youth Forum",
        "type": "initiative",
        "city": "gwadar",
        "description": "Runs weekend reading groups on the coast.",
    }
    return await client.post("/organizations", json=body | overrides)


async def fetch_own_organizations(client):
    return (await client.get("/me/organizations")).json()["items"]


def list_field_errors(response):
    return [(error["field"], error["code"]) for error in response.json()["fieldErrors"]]


async def test_request_needs_a_session(client):
    assert (await post_request(client)).status_code == 401


async def test_request_is_listed_as_pending(user_client):
    await post_request(user_client, name="  Hingol \n Forum ")
    [item] = await fetch_own_organizations(user_client)
    assert (item["name"], item["status"], item["verified"]) == ("Hingol Forum", "pending", False)


async def test_declined_request_carries_its_reason(session, user, user_client):
    await create_organization(
        session, requested_by=user.id, status=OrganizationStatus.DECLINED, decline_reason="Unclear"
    )
    [item] = await fetch_own_organizations(user_client)
    assert (item["status"], item["declineReason"]) == ("declined", "Unclear")


async def test_other_users_request_is_not_listed(session, user_client, create_client):
    await post_request(await create_client(await create_user(session)))
    assert await fetch_own_organizations(user_client) == []


@pytest.mark.parametrize(
    ("field", "value", "code"),
    [
        ("name", "a" * 101, "too_long"),
        ("name", "???", "invalid_name"),
        ("description", "Too short", "too_short"),
        ("description", "a" * 1001, "too_long"),
        ("city", "atlantis", "unknown_location"),
    ],
)
async def test_invalid_value_is_reported_on_its_field(user_client, field, value, code):
    assert list_field_errors(await post_request(user_client, **{field: value})) == [(field, code)]


@pytest.mark.parametrize("overrides", [{"verified": True}, {"status": "approved"}])
async def test_request_cannot_set_a_moderators_field(user_client, overrides):
    assert (await post_request(user_client, **overrides)).status_code == 422


@pytest.mark.parametrize(
    ("status", "code"),
    [("approved", "name_taken"), ("hidden", "name_taken"), ("pending", "name_requested")],
)
async def test_duplicate_name_is_refused_in_any_spelling(session, user_client, status, code):
    await create_organization(session, name="Koh-e-Batil Trust", status=status)
    response = await post_request(user_client, name="koh e batil TRUST.")
    assert list_field_errors(response) == [("name", code)]


async def test_declined_name_can_be_requested_again(session, user_client):
    await create_organization(session, name="Bolan Trust", status=OrganizationStatus.DECLINED)
    assert (await post_request(user_client, name="Bolan Trust")).status_code == 201


async def test_simultaneous_requests_take_a_name_once(session, create_client):
    clients = [await create_client(await create_user(session)) for _ in range(4)]
    responses = await asyncio.gather(*map(post_request, clients))
    assert sorted(response.status_code for response in responses) == [201, 422, 422, 422]


async def test_quota_holds_under_simultaneous_requests(user_client):
    names = [f"Forum {index}" for index in range(MAX_DAILY_REQUEST_COUNT + 2)]
    responses = await asyncio.gather(*(post_request(user_client, name=name) for name in names))
    status_codes = sorted(response.status_code for response in responses)
    assert status_codes == [201] * MAX_DAILY_REQUEST_COUNT + [429, 429]


async def test_quota_ignores_the_previous_pakistan_day(session, user, user_client):
    created_at = get_pakistan_day_start() - timedelta(seconds=1)
    for _ in range(MAX_DAILY_REQUEST_COUNT):
        await create_organization(session, requested_by=user.id, created_at=created_at)
    assert (await post_request(user_client)).status_code == 201


async def test_suspended_user_cannot_request(session, create_client):
    user = await create_user(session, posting_suspended_at=get_current_time())
    assert (await post_request(await create_client(user))).json()["code"] == "posting_suspended"
