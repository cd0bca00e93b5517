from datetime import timedelta

import pytest
import time_machine

from dareecha.clock import get_current_time
from dareecha.notifications.delivery import notify_user
from dareecha.notifications.enums import NotificationEvent
from tests.factories import create_user
from tests.notifications.factories import create_notification, list_bodies


async def fetch_update(client, **parameters):
    return (await client.get("/notifications/updates", params=parameters)).json()


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/notifications"),
        ("GET", "/notifications/unread-count"),
        ("GET", "/notifications/updates"),
        ("POST", "/notifications/read"),
        ("POST", "/notifications/read-all"),
        ("GET", "/me/notification-preferences"),
        ("PUT", "/me/notification-preferences"),
        ("PUT", "/me/device-token"),
        ("POST", "/moderation/announcements"),
    ],
)
async def test_route_requires_a_session(client, method, path):
    assert (await client.request(method, path, json={})).status_code == 401


async def test_list_pages_newest_first(session, user, user_client):
    for title in ("First", "Second", "Third"):
        await create_notification(session, user, title)

    first_page = (await user_client.get("/notifications?limit=2")).json()
    cursor = first_page["nextCursor"]
    second_page = (await user_client.get(f"/notifications?limit=2&cursor={cursor}")).json()

    assert (list_bodies(first_page), list_bodies(second_page)) == (["Third", "Second"], ["First"])


async def test_list_omits_notifications_of_other_users(session, user_client):
    await create_notification(session, await create_user(session))

    assert (await user_client.get("/notifications")).json()["items"] == []


async def test_list_refuses_a_malformed_cursor(user_client):
    assert (await user_client.get("/notifications?cursor=abc")).status_code == 422


async def test_list_runs_two_queries(session, user, user_client, sql_statements):
    for _ in range(5):
        await create_notification(session, user)
    sql_statements.clear()

    await user_client.get("/notifications")

    assert len(sql_statements) == 2


async def test_mark_read_is_idempotent(session, user, user_client):
    notification = await create_notification(session, user)
    await create_notification(session, user)

    for _ in range(2):
        await user_client.post("/notifications/read", json={"ids": [str(notification.id)]})

    assert (await user_client.get("/notifications/unread-count")).json() == {"unreadCount": 1}


async def test_mark_read_ignores_a_notification_of_another_user(session, user_client):
    notification = await create_notification(session, await create_user(session))

    await user_client.post("/notifications/read", json={"ids": [str(notification.id)]})

    await session.refresh(notification)
    assert not notification.read


@pytest.mark.parametrize("ids", [["abc"], ["9" * 19], ["1"] * 101])
async def test_mark_read_refuses_invalid_ids(user_client, ids):
    assert (await user_client.post("/notifications/read", json={"ids": ids})).status_code == 422


async def test_mark_all_read_clears_the_count(session, user, user_client):
    await create_notification(session, user)

    assert (await user_client.post("/notifications/read-all", json={})).json()["unreadCount"] == 0


async def test_mark_all_read_leaves_later_notifications_unread(session, user, user_client):
    seen = await create_notification(session, user)
    await create_notification(session, user)

    response = await user_client.post("/notifications/read-all", json={"upToId": str(seen.id)})

    assert response.json()["unreadCount"] == 1


async def test_update_without_a_checkpoint_has_only_the_count(session, user, user_client):
    await create_notification(session, user)

    update = await fetch_update(user_client)

    assert (update["items"], update["unreadCount"]) == ([], 1)


async def test_update_omits_rows_from_before_the_checkpoint(session, user, user_client):
    with time_machine.travel(get_current_time() - timedelta(hours=1)):
        await create_notification(session, user, "Old")
    checkpoint = (await fetch_update(user_client))["checkpoint"]
    await create_notification(session, user, "New")

    assert list_bodies(await fetch_update(user_client, since=checkpoint)) == ["New"]


async def test_update_omits_rows_that_were_read(session, user, user_client):
    checkpoint = (await fetch_update(user_client))["checkpoint"]
    await create_notification(session, user)
    await user_client.post("/notifications/read-all", json={})

    assert (await fetch_update(user_client, since=checkpoint))["items"] == []


async def test_update_has_a_row_that_committed_after_the_checkpoint(session, user, user_client):
    await notify_user(session, user_id=user.id, event=NotificationEvent.ID_CREATED)
    checkpoint = (await fetch_update(user_client))["checkpoint"]
    await session.commit()

    assert len((await fetch_update(user_client, since=checkpoint))["items"]) == 1


async def test_update_is_limited_to_twenty_items(session, user, user_client):
    checkpoint = (await fetch_update(user_client))["checkpoint"]
    for _ in range(21):
        await create_notification(session, user)

    update = await fetch_update(user_client, since=checkpoint)

    assert (len(update["items"]), update["unreadCount"]) == (20, 21)
