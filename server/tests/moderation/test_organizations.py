import pytest

from dareecha.organizations.models import OrganizationStatus
from tests.factories import (
    create_live_opportunity,
    create_organization,
    create_profile,
    create_user,
)
from tests.moderation.requests import list_items, list_notifications


def build_path(organization, suffix=""):
    return f"/moderation/organizations/{organization.id}{suffix}"


@pytest.fixture
async def user(session):
    user = await create_user(session)
    await create_profile(session, user=user, handle="Asfand")
    return user


@pytest.fixture
async def pending_organization(session, user):
    return await create_organization(
        session, status=OrganizationStatus.PENDING, requested_by=user.id
    )


@pytest.fixture
async def organization(session):
    organization = await create_organization(session, name="Coast Trust")
    await create_live_opportunity(session, organization_id=organization.id)
    return organization


async def list_member_handles(client, organization):
    members = (await client.get(build_path(organization))).json()["members"]
    return [member["handle"] for member in members]


async def test_approval_makes_the_requester_a_member(moderator_client, pending_organization):
    await moderator_client.post(build_path(pending_organization, "/approve"))
    assert await list_member_handles(moderator_client, pending_organization) == ["Asfand"]


async def test_approval_does_not_verify(moderator_client, pending_organization):
    await moderator_client.post(build_path(pending_organization, "/approve"))
    body = (await moderator_client.get(build_path(pending_organization))).json()
    assert (body["status"], body["verified"]) == ("approved", False)


@pytest.mark.parametrize(
    ("suffix", "expected_event"),
    [("/approve", "organization_approved"), ("/decline", "organization_declined")],
)
async def test_a_decision_notifies_the_requester(
    session, moderator_client, pending_organization, user, suffix, expected_event
):
    await moderator_client.post(build_path(pending_organization, suffix), json={"reason": "Why"})
    assert [row.event for row in await list_notifications(session, user)] == [expected_event]


async def test_a_second_decision_is_409(moderator_client, pending_organization):
    await moderator_client.post(build_path(pending_organization, "/decline"), json={"reason": "No"})
    response = await moderator_client.post(build_path(pending_organization, "/approve"))
    assert response.status_code == 409


async def test_verifying_a_request_is_409(moderator_client, pending_organization):
    path = build_path(pending_organization, "/verification")
    assert (await moderator_client.put(path, json={"verified": True})).status_code == 409


async def test_verification_reaches_the_feed(client, moderator_client, organization):
    await list_items(client, "/opportunities")
    await moderator_client.put(build_path(organization, "/verification"), json={"verified": True})
    [item] = await list_items(client, "/opportunities")
    assert item["organization"]["verified"] is True


async def test_a_member_cannot_verify(session, create_client, user):
    organization = await create_organization(session, members=[user])
    client = await create_client(user)
    response = await client.put(build_path(organization, "/verification"), json={"verified": True})
    assert response.status_code == 403


async def test_a_corrected_name_is_searchable(client, moderator_client, organization):
    body = {"name": "Makran Foundation", "type": "initiative"}
    await moderator_client.put(build_path(organization, "/identity"), json=body)
    assert len(await list_items(client, "/opportunities", q="makran foundation")) == 1


async def test_hiding_removes_listings_until_unhidden(client, moderator_client, organization):
    path = build_path(organization, "/visibility")
    await moderator_client.put(path, json={"hidden": True, "reason": "Impersonation"})
    assert await list_items(client, "/opportunities") == []
    await moderator_client.put(path, json={"hidden": False})
    assert len(await list_items(client, "/opportunities")) == 1


async def test_hiding_without_a_reason_is_422(moderator_client, organization):
    path = build_path(organization, "/visibility")
    assert (await moderator_client.put(path, json={"hidden": True})).status_code == 422


@pytest.mark.usefixtures("user")
async def test_a_member_is_added_by_handle_as_typed(moderator_client, organization):
    await moderator_client.post(build_path(organization, "/members"), json={"handle": " @ASFAND "})
    assert await list_member_handles(moderator_client, organization) == ["Asfand"]


@pytest.mark.parametrize(
    ("handle", "expected_code"), [("nobody", "unknown_handle"), ("asfand", "already_member")]
)
async def test_an_unusable_handle_is_a_field_error(
    session, moderator_client, user, handle, expected_code
):
    path = build_path(await create_organization(session, members=[user]), "/members")
    response = await moderator_client.post(path, json={"handle": handle})
    assert response.json()["fieldErrors"][0]["code"] == expected_code


async def test_removing_a_member_is_recorded(session, moderator_client, user):
    organization = await create_organization(session, members=[user])
    path = build_path(organization, f"/members/{user.id}/remove")
    await moderator_client.post(path, json={"reason": "Left the job"})
    [entry] = await list_items(moderator_client, "/moderation/history")
    assert (entry["affectedUser"]["handle"], entry["reason"]) == ("Asfand", "Left the job")
    assert await list_member_handles(moderator_client, organization) == []


async def test_requests_are_listed_first(moderator_client, organization, pending_organization):
    items = await list_items(moderator_client, "/moderation/organizations")
    assert [item["name"] for item in items] == [pending_organization.name, organization.name]


@pytest.mark.usefixtures("organization")
@pytest.mark.parametrize(("text", "expected_count"), [(" coast  TR", 1), ("%", 0)])
async def test_the_list_filters_by_literal_name(moderator_client, text, expected_count):
    items = await list_items(moderator_client, "/moderation/organizations", q=text)
    assert len(items) == expected_count


async def test_a_correction_to_a_name_in_use_is_422(session, moderator_client, organization):
    path = build_path(await create_organization(session), "/identity")
    response = await moderator_client.put(path, json={"name": organization.name, "type": "ngo"})
    assert response.json()["fieldErrors"][0]["code"] == "name_taken"
