import pytest

from dareecha.clock import get_current_time
from dareecha.organizations.models import OrganizationStatus
from tests.factories import create_image, create_live_opportunity, create_organization, create_user

DESCRIPTION = "Now also runs a hostel for students."


@pytest.fixture
async def member(session):
    return await create_user(session)


@pytest.fixture
async def member_client(member, create_client):
    return await create_client(member)


@pytest.fixture
async def organization(session, member):
    logo = await create_image(session)
    return await create_organization(
        session, members=[member], requested_by=member.id, logo_image_id=logo.id
    )


async def patch_organization(client, organization, **body):
    return await client.patch(f"/organizations/{organization.id}", json=body)


async def test_new_description_replaces_cached_list(client, member_client, organization):
    await client.get("/organizations")
    await patch_organization(member_client, organization, description=DESCRIPTION)
    assert (await client.get("/organizations")).json()["items"][0]["description"] == DESCRIPTION


async def test_description_edit_keeps_the_logo(member_client, organization):
    response = await patch_organization(member_client, organization, description=DESCRIPTION)
    assert response.json()["logoImageId"] == str(organization.logo_image_id)


async def test_description_edit_keeps_the_manifest(session, client, member_client, organization):
    await create_live_opportunity(session, organization_id=organization.id)
    manifest = (await client.get("/sync/manifest")).json()
    await patch_organization(member_client, organization, description=DESCRIPTION)
    assert (await client.get("/sync/manifest")).json() == manifest


async def test_new_logo_revises_opportunities(session, client, member, member_client, organization):
    opportunity = await create_live_opportunity(session, organization_id=organization.id)
    image = await create_image(session, uploader_id=member.id)

    await patch_organization(member_client, organization, logoImageId=str(image.id))

    detail = (await client.get(f"/opportunities/{opportunity.id}")).json()
    assert detail["revision"] == 2
    assert image.id.hex in detail["organization"]["logoUrl"]


async def test_null_removes_the_logo(member_client, organization):
    response = await patch_organization(member_client, organization, logoImageId=None)
    assert response.json()["logoUrl"] is None


async def test_another_users_image_is_refused(session, member_client, organization):
    image = await create_image(session, uploader_id=(await create_user(session)).id)
    response = await patch_organization(member_client, organization, logoImageId=str(image.id))
    [error] = response.json()["fieldErrors"]
    assert (error["field"], error["code"]) == ("logoImageId", "unknown_image")


async def test_current_logo_is_accepted_from_any_member(member_client, organization):
    logo_image_id = str(organization.logo_image_id)
    response = await patch_organization(member_client, organization, logoImageId=logo_image_id)
    assert response.status_code == 200


@pytest.mark.parametrize(
    "body",
    [
        {"verified": True},
        {"name": "Other Name"},
        {"type": "government"},
        {"city": "zhob"},
        {"description": " "},
        {"description": None},
    ],
)
async def test_other_changes_are_refused(member_client, organization, body):
    assert (await patch_organization(member_client, organization, **body)).status_code == 422


async def test_non_member_cannot_edit(session, create_client, organization):
    client = await create_client(await create_user(session))
    response = await patch_organization(client, organization, description=DESCRIPTION)
    assert (response.status_code, response.json()["code"]) == (403, "not_a_member")


async def test_suspended_member_cannot_edit(session, member, member_client, organization):
    member.posting_suspended_at = get_current_time()
    await session.commit()
    response = await patch_organization(member_client, organization, description=DESCRIPTION)
    assert response.json()["code"] == "posting_suspended"


async def test_hidden_organization_cannot_be_edited(session, member, member_client):
    hidden = await create_organization(session, members=[member], status=OrganizationStatus.HIDDEN)
    response = await patch_organization(member_client, hidden, description=DESCRIPTION)
    assert response.status_code == 404


async def test_membership_is_listed_once(member_client, organization):
    items = (await member_client.get("/me/organizations")).json()["items"]
    assert [(item["id"], item["status"]) for item in items] == [(str(organization.id), "approved")]


async def test_leaving_removes_the_organization_from_the_list(member_client, organization):
    await member_client.delete(f"/me/organizations/{organization.id}")
    assert (await member_client.get("/me/organizations")).json()["items"] == []


async def test_leaving_is_idempotent(member_client, organization):
    await member_client.delete(f"/me/organizations/{organization.id}")
    assert (await member_client.delete(f"/me/organizations/{organization.id}")).status_code == 204


async def test_leaving_keeps_other_members(session, member, member_client, create_client):
    colleague = await create_user(session)
    organization = await create_organization(session, members=[member, colleague])
    await member_client.delete(f"/me/organizations/{organization.id}")
    response = await (await create_client(colleague)).get("/me/organizations")
    assert len(response.json()["items"]) == 1
