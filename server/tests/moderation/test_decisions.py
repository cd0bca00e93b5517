import asyncio
from datetime import timedelta
from types import SimpleNamespace

import pytest

from dareecha.clock import get_pakistan_date
from dareecha.organizations.models import OrganizationStatus
from tests.factories import (
    create_live_opportunity,
    create_organization,
    create_pending_opportunity,
    create_user,
)
from tests.moderation.requests import (
    commit_edit,
    list_items,
    list_notifications,
    post_approval,
    post_archival,
    post_rejection,
)


async def test_approval_publishes_the_opportunity(session, client, moderator_client):
    opportunity = await create_pending_opportunity(session)
    await post_approval(moderator_client, opportunity)
    assert [item["id"] for item in await list_items(client, "/opportunities")] == [
        str(opportunity.id)
    ]


async def test_approval_notifies_the_submitter(session, moderator_client):
    user = await create_user(session)
    opportunity = await create_pending_opportunity(session, submitted_by=user.id)
    await post_approval(moderator_client, opportunity)
    assert [row.title for row in await list_notifications(session, user)] == ["Submission approved"]


async def test_approval_of_an_edited_version_is_409(session, moderator_client):
    opportunity = await create_pending_opportunity(session)
    reviewed_version = SimpleNamespace(id=opportunity.id, version=opportunity.version)
    await commit_edit(session, opportunity, title="Unreviewed title")
    response = await post_approval(moderator_client, reviewed_version)
    assert (response.status_code, response.json()["code"]) == (409, "stale_version")


@pytest.mark.parametrize(("day_offset", "expected_status"), [(-1, 409), (0, 200)])
async def test_approval_is_allowed_through_the_deadline_day(
    session, moderator_client, day_offset, expected_status
):
    deadline = get_pakistan_date() + timedelta(days=day_offset)
    opportunity = await create_pending_opportunity(session, deadline=deadline)
    assert (await post_approval(moderator_client, opportunity)).status_code == expected_status


async def test_approval_under_a_hidden_organization_publishes_nothing(
    session, client, moderator_client
):
    organization = await create_organization(session, status=OrganizationStatus.HIDDEN)
    opportunity = await create_pending_opportunity(session, organization_id=organization.id)
    response = await post_approval(moderator_client, opportunity)
    assert response.json()["code"] == "organization_hidden"
    assert (await client.get(f"/opportunities/{opportunity.id}")).status_code == 404


async def test_one_of_two_simultaneous_decisions_wins(session, moderator_client):
    user = await create_user(session)
    opportunity = await create_pending_opportunity(session, submitted_by=user.id)
    responses = await asyncio.gather(
        post_approval(moderator_client, opportunity),
        post_rejection(moderator_client, opportunity, "Duplicate"),
    )
    assert {response.json().get("code") for response in responses} == {None, "already_decided"}
    assert len(await list_notifications(session, user)) == 1


@pytest.mark.parametrize("reason", ["", "   ", "\n\u200f", "x" * 501])
async def test_rejection_with_a_blank_or_overlong_reason_is_422(session, moderator_client, reason):
    response = await post_rejection(
        moderator_client, await create_pending_opportunity(session), reason
    )
    assert [error["field"] for error in response.json()["fieldErrors"]] == ["reason"]


async def test_rejection_notifies_the_submitter_with_the_reason(session, moderator_client):
    user = await create_user(session)
    opportunity = await create_pending_opportunity(session, submitted_by=user.id)
    await post_rejection(moderator_client, opportunity, " The {link} is broken ")
    [notification] = await list_notifications(session, user)
    assert notification.parameters["reason"] == "The {link} is broken"


async def test_rejection_gives_the_submitter_its_code(session, create_client, moderator_client):
    user = await create_user(session)
    opportunity = await create_pending_opportunity(session, submitted_by=user.id)
    await post_rejection(moderator_client, opportunity, "Already listed", reasonCode="duplicate")
    [submission] = await list_items(await create_client(user), "/me/submissions")
    [notification] = await list_notifications(session, user)
    assert submission["rejectReasonCode"] == notification.parameters["reasonCode"] == "duplicate"


async def test_archiving_removes_the_opportunity_from_the_feed(session, client, moderator_client):
    await post_archival(moderator_client, await create_live_opportunity(session), "expired")
    assert await list_items(client, "/opportunities") == []


async def test_archiving_a_never_approved_opportunity_is_409(session, moderator_client):
    opportunity = await create_pending_opportunity(session)
    assert (await post_archival(moderator_client, opportunity, "fake")).status_code == 409


@pytest.mark.parametrize(
    "path",
    [
        "/opportunities/{id}",
        "/o/{id}",
        "/moderation/opportunities/{id}",
        "/moderation/history",
    ],
)
async def test_a_fake_opportunity_serves_no_link_or_contact(session, moderator_client, path):
    opportunity = await create_pending_opportunity(
        session,
        title="Typing job, call 03001234567",
        description="Send Rs 500 by Easypaisa to 03001234567 to register today.",
        apply_url="https://typing.example/apply",
        contact="03001234567",
    )
    await post_approval(moderator_client, opportunity)
    assert (await post_archival(moderator_client, opportunity, "fake")).status_code == 200
    text = (await moderator_client.get(path.format(id=opportunity.id))).text
    assert "03001234567" not in text
    assert "typing.example" not in text


async def test_history_records_the_moderator_and_the_reason(session, moderator_client):
    await post_approval(moderator_client, await create_pending_opportunity(session))
    await post_rejection(moderator_client, await create_pending_opportunity(session), "Duplicate")
    entries = await list_items(moderator_client, "/moderation/history")
    assert [(item["type"], item["moderator"]["handle"], item["reason"]) for item in entries] == [
        ("reject_opportunity", "zarina", "Duplicate"),
        ("approve_opportunity", "zarina", None),
    ]
