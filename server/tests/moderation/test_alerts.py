from datetime import timedelta

import pytest

from dareecha.notifications.models import NotificationPreference
from dareecha.saved_items.models import SavedItem
from tests.factories import (
    create_live_opportunity,
    create_pending_opportunity,
    create_user,
    insert_row,
)
from tests.moderation.requests import commit_edit, list_notifications, post_approval, post_archival


async def create_subscriber(session, *, categories=("job",), cities=()):
    user = await create_user(session)
    await insert_row(
        session,
        NotificationPreference(user_id=user.id, categories=list(categories), cities=list(cities)),
    )
    return user


async def create_saver(session, opportunity):
    user = await create_user(session)
    await insert_row(session, SavedItem(user_id=user.id, opportunity_id=opportunity.id))
    return user


async def list_events(session, user):
    return [notification.event for notification in await list_notifications(session, user)]


@pytest.mark.parametrize(
    ("categories", "cities", "opportunity_city", "expected_count"),
    [
        (["job"], ["quetta"], "quetta", 1),
        (["job"], [], "quetta", 1),
        (["job"], [], "outside-balochistan", 1),
        (["job"], ["turbat", "gwadar"], "all-balochistan", 1),
        (["job"], ["outside-balochistan"], "all-balochistan", 0),
        (["job"], ["all-balochistan"], "quetta", 1),
        (["job"], ["all-balochistan"], "outside-balochistan", 0),
        (["job"], ["turbat"], "quetta", 0),
        (["scholarship"], [], "quetta", 0),
        ([], ["quetta"], "quetta", 0),
    ],
)
async def test_first_approval_alerts_matching_preferences(
    session, moderator_client, categories, cities, opportunity_city, expected_count
):
    user = await create_subscriber(session, categories=categories, cities=cities)
    opportunity = await create_pending_opportunity(session, city=opportunity_city)
    await post_approval(moderator_client, opportunity)
    assert await list_events(session, user) == ["opportunity_published"] * expected_count


async def test_the_submitter_gets_no_new_opportunity_alert(session, moderator_client):
    user = await create_subscriber(session)
    opportunity = await create_pending_opportunity(session, submitted_by=user.id)
    await post_approval(moderator_client, opportunity)
    assert await list_events(session, user) == ["submission_approved"]


async def test_approval_of_an_edit_sends_no_new_opportunity_alert(session, moderator_client):
    user = await create_subscriber(session)
    opportunity = await commit_edit(session, await create_live_opportunity(session))
    await post_approval(moderator_client, opportunity)
    assert await list_events(session, user) == []


@pytest.mark.parametrize(("day_count", "expected"), [(3, ["saved_deadline_changed"]), (0, [])])
async def test_savers_are_notified_only_when_the_deadline_changes(
    session, moderator_client, day_count, expected
):
    opportunity = await create_live_opportunity(session)
    user = await create_saver(session, opportunity)
    await commit_edit(session, opportunity, deadline=opportunity.deadline + timedelta(day_count))
    await post_approval(moderator_client, opportunity)
    assert await list_events(session, user) == expected


@pytest.mark.parametrize(("reason", "expected"), [("fake", ["saved_removed"]), ("expired", [])])
async def test_savers_are_warned_only_about_a_fake(session, moderator_client, reason, expected):
    opportunity = await create_live_opportunity(session)
    user = await create_saver(session, opportunity)
    await post_archival(moderator_client, opportunity, reason)
    assert await list_events(session, user) == expected


async def test_the_warning_has_the_approved_title_without_contacts(session, moderator_client):
    opportunity = await create_live_opportunity(session, title="Clerk, call 03001234567")
    user = await create_saver(session, opportunity)
    await commit_edit(session, opportunity, title="Unreviewed title")
    await post_archival(moderator_client, opportunity, "fake")
    [notification] = await list_notifications(session, user)
    assert notification.parameters == {"title": "Clerk, call …"}


async def test_archiving_a_fake_deletes_its_alerts(session, moderator_client):
    user = await create_subscriber(session)
    opportunity = await create_pending_opportunity(session)
    await post_approval(moderator_client, opportunity)
    await post_archival(moderator_client, opportunity, "fake")
    assert await list_events(session, user) == []
