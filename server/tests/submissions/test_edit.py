import asyncio
from datetime import date

import pytest

from dareecha.clock import get_current_time
from dareecha.opportunities.enums import OpportunityStatus
from dareecha.opportunities.transitions import Action
from tests.factories import (
    commit_action,
    create_image,
    create_live_opportunity,
    create_organization,
    create_pending_opportunity,
)
from tests.submissions.requests import edit_opportunity, get_field_errors, list_titles


@pytest.fixture
async def opportunity(session, user):
    return await create_pending_opportunity(session, submitted_by=user.id)


async def test_edit_keeps_absent_fields(session, user, user_client):
    apply_url = "https://example.org/%D9%81?a=b+c"
    opportunity = await create_pending_opportunity(
        session, submitted_by=user.id, apply_url=apply_url
    )

    body = (await edit_opportunity(user_client, opportunity, title="New title")).json()

    assert (body["title"], body["applyUrl"], body["version"]) == ("New title", apply_url, 2)


async def test_blank_value_clears_an_optional_field(session, user, user_client):
    opportunity = await create_pending_opportunity(session, submitted_by=user.id, benefits="Meals")

    assert (await edit_opportunity(user_client, opportunity, benefits="")).json()["benefits"] == ""


async def test_required_field_cannot_be_cleared(user_client, opportunity):
    response = await edit_opportunity(user_client, opportunity, title=None)

    assert get_field_errors(response) == {"title": "required"}


async def test_edit_is_validated_with_the_stored_fields(user_client, opportunity):
    response = await edit_opportunity(user_client, opportunity, applyUrl=None)

    assert get_field_errors(response) == {"applyUrl": "apply_url_or_contact_required"}


async def test_resubmission_needs_a_current_deadline(session, user, user_client):
    opportunity = await create_pending_opportunity(
        session, submitted_by=user.id, deadline=date(2020, 1, 1)
    )

    response = await edit_opportunity(user_client, opportunity)

    assert get_field_errors(response) == {"deadline": "deadline_passed"}


async def test_resubmission_clears_the_reject_reason(session, user_client, opportunity):
    await commit_action(session, opportunity, Action.REJECT, reject_reason="Broken link")

    body = (await edit_opportunity(user_client, opportunity)).json()

    assert (body["status"], body["rejectReason"]) == ("pending", None)


async def test_edit_of_a_live_opportunity_is_not_public(session, user, user_client):
    opportunity = await create_live_opportunity(session, submitted_by=user.id)

    await edit_opportunity(user_client, opportunity, title="Unreviewed title")

    public_view = (await user_client.get(f"/opportunities/{opportunity.id}")).json()
    assert (public_view["title"], public_view["availability"]) == ("Field Officer", "updating")


async def test_refused_edit_leaves_the_opportunity_in_the_feed(session, user, user_client):
    opportunity = await create_live_opportunity(session, submitted_by=user.id)

    await edit_opportunity(user_client, opportunity, applyUrl=None)

    assert await list_titles(user_client, "/opportunities") == ["Field Officer"]


async def test_one_of_two_simultaneous_edits_is_stale(user_client, opportunity):
    responses = await asyncio.gather(*(edit_opportunity(user_client, opportunity) for _ in "ab"))

    assert sorted(response.status_code for response in responses) == [200, 409]


@pytest.mark.parametrize(
    ("status", "expected_edit_status", "expected_withdraw_status"),
    [
        (OpportunityStatus.PENDING, 200, 200),
        (OpportunityStatus.LIVE, 200, 409),
        (OpportunityStatus.REJECTED, 200, 409),
        (OpportunityStatus.WITHDRAWN, 409, 409),
        (OpportunityStatus.ARCHIVED, 409, 409),
    ],
)
async def test_status_decides_the_allowed_actions(
    session, user, user_client, status, expected_edit_status, expected_withdraw_status
):
    fields = {"status": status, "reject_reason": "Reason", "approved_at": get_current_time()}
    edited = await create_pending_opportunity(session, submitted_by=user.id, **fields)
    withdrawn = await create_pending_opportunity(session, submitted_by=user.id, **fields)

    edit_response = await edit_opportunity(user_client, edited)
    withdraw_response = await user_client.post(f"/opportunities/{withdrawn.id}/withdraw")

    assert edit_response.status_code == expected_edit_status
    assert withdraw_response.status_code == expected_withdraw_status


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/me/submissions/{}"),
        ("PATCH", "/opportunities/{}"),
        ("POST", "/opportunities/{}/withdraw"),
    ],
)
async def test_submission_of_another_user_is_404(session, user_client, method, path):
    opportunity = await create_pending_opportunity(session)

    response = await user_client.request(method, path.format(opportunity.id), json={"version": 1})

    assert response.status_code == 404


async def test_suspended_user_cannot_edit(session, user, user_client, opportunity):
    user.posting_suspended_at = get_current_time()
    await session.commit()

    assert (await edit_opportunity(user_client, opportunity)).json()["code"] == "posting_suspended"


async def test_member_edits_an_opportunity_with_another_users_image(session, user, user_client):
    organization = await create_organization(session, members=[user])
    opportunity = await create_live_opportunity(
        session, organization_id=organization.id, image_id=(await create_image(session)).id
    )

    assert (await edit_opportunity(user_client, opportunity, title="New title")).status_code == 200


async def test_only_the_submitter_changes_the_organization(session, user, user_client):
    organization = await create_organization(session, members=[user])
    opportunity = await create_live_opportunity(session, organization_id=organization.id)

    response = await edit_opportunity(user_client, opportunity, organizationId=None)

    assert get_field_errors(response) == {"organizationId": "organization_locked"}


@pytest.mark.parametrize("changes", [{"title": "New title"}, {"organizationId": None}])
async def test_former_member_cannot_edit(session, user, user_client, changes):
    opportunity = await create_live_opportunity(
        session, submitted_by=user.id, organization_id=(await create_organization(session)).id
    )

    assert (await edit_opportunity(user_client, opportunity, **changes)).status_code == 403


async def test_edit_cannot_name_a_foreign_organization(session, user_client, opportunity):
    organization = await create_organization(session)

    response = await edit_opportunity(user_client, opportunity, organizationId=str(organization.id))

    assert get_field_errors(response) == {"organizationId": "not_a_member"}
