import asyncio
from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import select

from dareecha.clock import get_current_time
from dareecha.moderation.models import ModerationAction
from tests.factories import create_moderator
from tests.notifications.factories import list_bodies

PATH = "/moderation/announcements"
ANNOUNCEMENT = {"title": "Never pay for a job", "body": "Report any listing that asks for money."}


@pytest.fixture
async def moderator_client(session, create_client):
    return await create_client(await create_moderator(session))


async def test_announcement_reaches_every_user(moderator_client, user_client):
    await moderator_client.post(PATH, json=ANNOUNCEMENT)

    assert list_bodies((await user_client.get("/notifications")).json()) == [ANNOUNCEMENT["body"]]


async def test_announcement_is_audited(session, moderator_client):
    await moderator_client.post(PATH, json=ANNOUNCEMENT)

    action = await session.scalar(select(ModerationAction))
    assert (action.type, action.target_name) == ("send_announcement", ANNOUNCEMENT["title"])


async def test_announcement_requires_the_moderator_role(user_client):
    assert (await user_client.post(PATH, json=ANNOUNCEMENT)).status_code == 403


async def test_concurrent_duplicates_are_sent_once(moderator_client):
    responses = await asyncio.gather(
        *(moderator_client.post(PATH, json=ANNOUNCEMENT) for _ in range(2))
    )

    assert sorted(response.status_code for response in responses) == [204, 409]


async def test_announcement_can_be_repeated_after_a_day(moderator_client):
    await moderator_client.post(PATH, json=ANNOUNCEMENT)

    with time_machine.travel(get_current_time() + timedelta(hours=25)):
        assert (await moderator_client.post(PATH, json=ANNOUNCEMENT)).status_code == 204


@pytest.mark.parametrize(
    ("field", "value"), [("title", "  "), ("title", "a" * 81), ("body", ""), ("body", "a" * 501)]
)
async def test_length_limits_are_enforced(moderator_client, field, value):
    response = await moderator_client.post(PATH, json=ANNOUNCEMENT | {field: value})

    assert response.json()["fieldErrors"][0]["field"] == field
