import asyncio
from datetime import timedelta

import pytest

from dareecha.clock import get_pakistan_day_start
from dareecha.reports.models import Report
from dareecha.reports.service import MAX_DAILY_REPORT_COUNT
from tests.factories import (
    create_live_opportunity,
    create_pending_opportunity,
    insert_row,
)
from tests.moderation.requests import commit_edit, list_items, post_archival

GROUPS_PATH = "/moderation/reports"


@pytest.fixture
async def opportunity(session):
    return await create_live_opportunity(session)


async def post_report(client, opportunity):
    return await client.post(f"/opportunities/{opportunity.id}/reports", json={"reason": "fake"})


async def post_dismissal(client, opportunity, **body):
    path = f"/moderation/opportunities/{opportunity.id}/dismiss-reports"
    return await client.post(path, json=body)


async def create_report(session, opportunity, **overrides):
    row = Report(opportunity_id=opportunity.id, **{"reason": "fake", **overrides})
    return await insert_row(session, row)


async def test_a_user_reports_an_opportunity_once(user_client, opportunity):
    responses = await asyncio.gather(*(post_report(user_client, opportunity) for _ in range(2)))
    assert sorted(response.status_code for response in responses) == [201, 409]


async def test_reporting_an_unapproved_opportunity_is_404(session, user_client):
    response = await post_report(user_client, await create_pending_opportunity(session))
    assert response.status_code == 404


async def test_reporting_a_removed_opportunity_is_409(user_client, moderator_client, opportunity):
    await post_archival(moderator_client, opportunity, "fake")
    assert (await post_report(user_client, opportunity)).json()["code"] == "already_removed"


@pytest.mark.parametrize(("second_offset", "expected_status"), [(0, 429), (-1, 201)])
async def test_the_quota_counts_reports_since_midnight_in_pakistan(
    session, user, user_client, opportunity, second_offset, expected_status
):
    created_at = get_pakistan_day_start() + timedelta(seconds=second_offset)
    for _ in range(MAX_DAILY_REPORT_COUNT):
        reported = await create_live_opportunity(session)
        await create_report(session, reported, user_id=user.id, created_at=created_at)
    assert (await post_report(user_client, opportunity)).status_code == expected_status


async def test_reports_are_grouped_with_the_most_reported_first(
    session, moderator_client, opportunity
):
    await create_report(session, await create_live_opportunity(session))
    await create_report(session, opportunity, note="Asked for money")
    await create_report(session, opportunity, reason="expired")
    groups = await list_items(moderator_client, GROUPS_PATH)
    assert [(group["reportCount"], len(group["reasons"]), group["notes"]) for group in groups] == [
        (2, 2, ["Asked for money"]),
        (1, 1, []),
    ]


async def test_dismissal_leaves_a_newer_report_open(session, moderator_client, opportunity):
    await create_report(session, opportunity)
    [group] = await list_items(moderator_client, GROUPS_PATH)
    await create_report(session, opportunity, note="Newer")
    await post_dismissal(moderator_client, opportunity, lastReportedAt=group["lastReportedAt"])
    [group] = await list_items(moderator_client, GROUPS_PATH)
    assert (group["reportCount"], group["notes"]) == (1, ["Newer"])


async def test_a_second_dismissal_is_409(session, moderator_client, opportunity):
    await create_report(session, opportunity)
    responses = [await post_dismissal(moderator_client, opportunity) for _ in range(2)]
    assert [response.status_code for response in responses] == [204, 409]


async def test_a_reported_opportunity_can_be_archived_after_an_edit(
    session, moderator_client, opportunity
):
    await create_report(session, opportunity)
    await commit_edit(session, opportunity, title="Edited title")
    response = await post_archival(moderator_client, opportunity, "fake")
    assert response.json()["status"] == "archived"
    assert await list_items(moderator_client, GROUPS_PATH) == []
