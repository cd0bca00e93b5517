import asyncio
from datetime import timedelta
from uuid import UUID

import pytest
from sqlalchemy import select

from dareecha.clock import get_current_time, get_pakistan_day_start
from dareecha.flags.link_key import build_link_key
from dareecha.opportunities.models import Opportunity
from dareecha.opportunities.transitions import Action
from dareecha.organizations.models import OrganizationStatus
from tests.factories import (
    commit_action,
    create_image,
    create_organization,
    create_pending_opportunity,
    create_user,
)
from tests.submissions.requests import get_field_errors, list_titles, submit_opportunity


async def approve_submission(session, response):
    opportunity = await session.get_one(Opportunity, UUID(response.json()["id"]))
    await commit_action(session, opportunity, Action.APPROVE)


async def test_submission_requires_a_session(client):
    assert (await submit_opportunity(client)).status_code == 401


async def test_submission_is_pending_and_absent_from_the_feed(user_client):
    response = await submit_opportunity(user_client)

    assert response.json()["status"] == "pending"
    assert await list_titles(user_client, "/opportunities") == []


async def test_link_key_is_stored(session, user_client):
    await submit_opportunity(user_client, applyUrl="https://example.org/jobs/7")

    link_key = await session.scalar(select(Opportunity.link_key))

    assert link_key == build_link_key("https://example.org/jobs/7")


async def test_criteria_are_stored(user_client):
    criteria = {"maxAge": 30, "hasOtherRequirements": False}

    response = await submit_opportunity(user_client, criteria=criteria)

    assert criteria.items() <= response.json()["criteria"].items()


async def test_first_submission_requires_the_posting_rules(user_client):
    response = await submit_opportunity(user_client, acceptsPostingRules=False)

    assert get_field_errors(response) == {"acceptsPostingRules": "posting_rules_required"}


async def test_posting_rules_are_accepted_once(user_client):
    await submit_opportunity(user_client)

    assert (await submit_opportunity(user_client, acceptsPostingRules=False)).status_code == 201


async def test_suspended_user_cannot_submit(session, create_client):
    user = await create_user(session, posting_suspended_at=get_current_time())

    response = await submit_opportunity(await create_client(user))

    assert (response.status_code, response.json()["code"]) == (403, "posting_suspended")


async def test_member_submits_for_an_organization(session, user, user_client):
    organization = await create_organization(session, members=[user])

    response = await submit_opportunity(user_client, organizationId=str(organization.id))

    assert response.json()["organization"]["name"] == organization.name


async def test_non_member_cannot_submit_for_an_organization(session, user_client):
    organization = await create_organization(session)

    response = await submit_opportunity(user_client, organizationId=str(organization.id))

    assert get_field_errors(response) == {"organizationId": "not_a_member"}


async def test_member_cannot_submit_for_a_hidden_organization(session, user, user_client):
    hidden = await create_organization(session, members=[user], status=OrganizationStatus.HIDDEN)

    assert (await submit_opportunity(user_client, organizationId=str(hidden.id))).status_code == 403


async def test_own_image_is_attached(session, user, user_client):
    image = await create_image(session, uploader_id=user.id)

    response = await submit_opportunity(user_client, imageId=str(image.id))

    assert image.id.hex in response.json()["imageUrl"]


async def test_image_of_another_user_is_refused(session, user_client):
    image = await create_image(session, uploader_id=(await create_user(session)).id)

    response = await submit_opportunity(user_client, imageId=str(image.id))

    assert get_field_errors(response) == {"imageId": "unknown_image"}


async def test_member_reuses_the_image_of_an_organization_opportunity(session, user, user_client):
    organization = await create_organization(session, members=[user])
    image = await create_image(session)
    await create_pending_opportunity(session, organization_id=organization.id, image_id=image.id)

    assert (await submit_opportunity(user_client, imageId=str(image.id))).status_code == 201


async def test_quota_holds_under_simultaneous_requests(user_client):
    responses = await asyncio.gather(*(submit_opportunity(user_client) for _ in range(14)))

    assert sorted(response.status_code for response in responses) == [201] * 10 + [429] * 4


@pytest.mark.parametrize(("offset_seconds", "expected_status"), [(-1, 201), (0, 429)])
async def test_quota_counts_from_pakistan_midnight(
    session, user, user_client, offset_seconds, expected_status
):
    created_at = get_pakistan_day_start() + timedelta(seconds=offset_seconds)
    for _ in range(10):
        await create_pending_opportunity(session, submitted_by=user.id, created_at=created_at)

    assert (await submit_opportunity(user_client)).status_code == expected_status


async def test_simultaneous_retries_create_one_opportunity(user_client):
    responses = await asyncio.gather(
        *(submit_opportunity(user_client, idempotency_key="key") for _ in range(12))
    )

    assert len({(response.json()["id"], response.json()["version"]) for response in responses}) == 1


async def test_retry_of_the_tenth_submission_succeeds(user_client):
    for index in range(10):
        await submit_opportunity(user_client, idempotency_key=f"key-{index}")

    assert (await submit_opportunity(user_client, idempotency_key="key-9")).status_code == 201


async def test_idempotency_key_is_scoped_to_its_user(session, create_client, user_client):
    other_client = await create_client(await create_user(session))

    first = await submit_opportunity(user_client, idempotency_key="key")
    second = await submit_opportunity(other_client, idempotency_key="key")

    assert first.json()["id"] != second.json()["id"]


async def test_retry_with_changed_content_edits_the_submission(user_client):
    await submit_opportunity(user_client, idempotency_key="key")

    await submit_opportunity(user_client, idempotency_key="key", title="Senior Field Officer")

    assert await list_titles(user_client) == ["Senior Field Officer"]


async def test_identical_retry_leaves_an_approved_opportunity_live(session, user_client):
    fields = {"idempotency_key": "key", "criteria": {"hasOtherRequirements": True}}
    await approve_submission(session, await submit_opportunity(user_client, **fields))

    assert (await submit_opportunity(user_client, **fields)).json()["status"] == "live"


async def test_changed_retry_after_review_is_409(session, user_client):
    await approve_submission(session, await submit_opportunity(user_client, idempotency_key="key"))

    response = await submit_opportunity(user_client, idempotency_key="key", title="Another title")

    assert (response.status_code, response.json()["code"]) == (409, "idempotency_key_reused")
