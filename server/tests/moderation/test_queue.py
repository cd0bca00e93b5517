from datetime import timedelta

import pytest

from dareecha.clock import get_current_time, get_pakistan_date
from dareecha.opportunities.transitions import Action
from dareecha.reports.models import Report
from tests.factories import (
    commit_action,
    create_live_opportunity,
    create_organization,
    create_pending_opportunity,
    create_profile,
    create_user,
    insert_row,
)
from tests.moderation.requests import (
    commit_edit,
    list_items,
    list_paged_items,
    post_approval,
    post_rejection,
)

QUEUE_PATH = "/moderation/opportunities"
LIST_PATHS = [
    QUEUE_PATH,
    "/moderation/reports",
    "/moderation/organizations",
    "/moderation/suspensions",
    "/moderation/history",
]


async def create_row_for_every_list(session, moderator_client):
    user = await create_user(session, posting_suspended_at=get_current_time())
    organization = await create_organization(session, members=[user])
    opportunity = await create_pending_opportunity(
        session, submitted_by=user.id, organization_id=organization.id
    )
    await post_approval(moderator_client, opportunity)
    await session.refresh(opportunity)
    await insert_row(session, Report(opportunity_id=opportunity.id, reason="fake"))
    await commit_edit(session, opportunity, title="Edited title")


async def create_resubmission(session, moderator_client, reason):
    user = await create_user(session)
    opportunity = await create_pending_opportunity(session, submitted_by=user.id)
    await post_rejection(moderator_client, opportunity, reason)
    await session.refresh(opportunity)
    return await commit_edit(session, opportunity)


async def test_edits_come_first_then_the_nearest_deadline(session, moderator_client):
    today = get_pakistan_date()
    await create_pending_opportunity(session, title="Later", deadline=today + timedelta(5))
    await create_pending_opportunity(session, title="Today", deadline=today)
    await commit_edit(session, await create_live_opportunity(session), title="Edited")
    await create_live_opportunity(session)
    items = await list_paged_items(moderator_client, QUEUE_PATH)
    assert [item["title"] for item in items] == ["Edited", "Today", "Later"]


async def test_an_item_carries_its_flags(session, moderator_client):
    await create_pending_opportunity(session, apply_url="https://bit.ly/abc")
    [item] = await list_items(moderator_client, QUEUE_PATH)
    assert [flag["code"] for flag in item["flags"]] == ["shortened_link"]


async def test_a_duplicate_of_a_fake_names_it_without_its_contact(session, moderator_client):
    fake = await create_live_opportunity(session, title="Clerk, call 03001234567", link_key="key")
    await commit_action(session, fake, Action.ARCHIVE_FAKE)
    await create_pending_opportunity(session, link_key="key")
    [item] = await list_items(moderator_client, QUEUE_PATH)
    duplicate = item["flags"][0]["duplicate"]
    assert (duplicate["title"], duplicate["archiveReason"]) == ("Clerk, call …", "fake")


async def test_an_item_carries_the_submitter_record(session, moderator_client):
    user = await create_user(session)
    await create_profile(session, user=user, handle="poster")
    await create_live_opportunity(session, submitted_by=user.id)
    fake = await create_live_opportunity(session, submitted_by=user.id)
    await commit_action(session, fake, Action.ARCHIVE_FAKE)
    for _ in range(2):
        rejected = await create_pending_opportunity(session, submitted_by=user.id)
        await post_rejection(moderator_client, rejected, "Duplicate")
    await create_pending_opportunity(session, submitted_by=user.id)
    [item] = await list_items(moderator_client, QUEUE_PATH)
    expected = {"handle": "poster", "approvedCount": 1, "rejectedCount": 2, "fakeCount": 1}
    assert expected.items() <= item["submitter"].items()


async def test_a_resubmission_stays_in_the_rejected_count(session, moderator_client):
    await create_resubmission(session, moderator_client, "Asks for a fee")
    [item] = await list_items(moderator_client, QUEUE_PATH)
    assert item["submitter"]["rejectedCount"] == 1


async def test_a_resubmission_carries_its_previous_reject_reason(session, moderator_client):
    await create_resubmission(session, moderator_client, "Asks for a fee")
    [item] = await list_items(moderator_client, QUEUE_PATH)
    assert item["previousRejectReason"] == "Asks for a fee"


async def test_an_approval_clears_the_previous_reject_reason(session, moderator_client):
    opportunity = await create_resubmission(session, moderator_client, "Asks for a fee")
    await post_approval(moderator_client, opportunity)
    await session.refresh(opportunity)
    await commit_edit(session, opportunity)
    [item] = await list_items(moderator_client, QUEUE_PATH)
    assert item["previousRejectReason"] is None


@pytest.mark.parametrize("is_member", [True, False])
async def test_an_item_says_whether_its_submitter_left_the_organization(
    session, moderator_client, is_member
):
    user = await create_user(session)
    organization = await create_organization(session, members=[user] if is_member else [])
    await create_pending_opportunity(session, submitted_by=user.id, organization_id=organization.id)
    [item] = await list_items(moderator_client, QUEUE_PATH)
    assert item["isSubmitterFormerMember"] is not is_member


async def test_an_edit_lists_its_changed_fields(session, moderator_client):
    opportunity = await create_live_opportunity(session, apply_url="https://old.example/a")
    organization = await create_organization(session, name="Coast Trust")
    await commit_edit(
        session, opportunity, apply_url="https://new.example/a", organization_id=organization.id
    )
    [item] = await list_items(moderator_client, QUEUE_PATH)
    assert [tuple(change.values()) for change in item["changes"]] == [
        ("applyUrl", "https://old.example/a", "https://new.example/a"),
        ("organization", "", "Coast Trust"),
    ]


async def test_a_long_text_change_lists_only_the_changed_sentences(session, moderator_client):
    opportunity = await create_live_opportunity(
        session, description="Visit the villages. It is free. Record the results."
    )
    await commit_edit(
        session, opportunity, description="Visit the villages. Pay Rs 500. Record the results."
    )
    [item] = await list_items(moderator_client, QUEUE_PATH)
    assert item["changes"] == [
        {"field": "description", "previous": "It is free.", "current": "Pay Rs 500."}
    ]


async def test_counts_cover_the_queue_reports_and_requests(session, moderator_client):
    await create_row_for_every_list(session, moderator_client)
    await create_pending_opportunity(session)
    assert (await moderator_client.get("/moderation/counts")).json() == {
        "pendingOpportunityCount": 2,
        "reportedOpportunityCount": 1,
        "organizationRequestCount": 0,
    }


@pytest.mark.parametrize("path", LIST_PATHS)
async def test_query_count_does_not_grow_with_the_rows(
    session, moderator_client, sql_statements, path
):
    statement_counts = set()
    for _ in range(3):
        await create_row_for_every_list(session, moderator_client)
        sql_statements.clear()
        await list_items(moderator_client, path)
        statement_counts.add(len(sql_statements))
    assert len(statement_counts) == 1


@pytest.mark.parametrize("path", LIST_PATHS)
async def test_pages_add_up_to_the_whole_list(session, moderator_client, path):
    for _ in range(3):
        await create_row_for_every_list(session, moderator_client)
    items = await list_paged_items(moderator_client, path)
    assert len(items) == 3
    assert items == await list_items(moderator_client, path)


@pytest.mark.parametrize("path", LIST_PATHS)
async def test_a_list_is_403_for_a_user(session, create_client, path):
    client = await create_client(await create_user(session))
    assert (await client.get(path)).status_code == 403
