import asyncio
from contextlib import suppress
from datetime import timedelta

import pytest
from httpx2 import AsyncClient, TransportError
from sqlalchemy import select

from dareecha.clock import get_current_time, get_pakistan_date
from dareecha.notifications.enums import NotificationEvent
from dareecha.notifications.models import Notification, NotificationPreference
from dareecha.opportunities.enums import OpportunityStatus
from dareecha.opportunities.models import Opportunity, PublishedOpportunity
from devtools.server_process import run_server
from devtools.settings import build_environment
from tests.factories import create_moderator, create_user, insert_row

SUBMITTER_COUNT = 8
SUBMISSIONS_PER_USER = 10
APPROVALS_BEFORE_KILL = 20


async def submit_and_approve(client, *, submitter_headers, moderator_headers):
    """Yield ("submitted" or "approved", id) after each acknowledged write."""
    body = {
        "category": "job",
        "title": "Field Officer",
        "description": "Visit villages and record the results of each survey.",
        "city": "quetta",
        "mode": "onsite",
        "deadline": str(get_pakistan_date() + timedelta(days=10)),
        "contact": "jobs@example.org",
    }
    for _ in range(SUBMISSIONS_PER_USER):
        response = await client.post("/opportunities", json=body, headers=submitter_headers)
        submission = response.raise_for_status().json()
        yield "submitted", submission["id"]
        response = await client.post(
            f"/moderation/opportunities/{submission['id']}/approve",
            json={"version": submission["version"]},
            headers=moderator_headers,
        )
        response.raise_for_status()
        yield "approved", submission["id"]


@pytest.fixture
async def acknowledged_ids(session, settings, create_client):
    """Run simultaneous submissions and approvals, and SIGKILL the server in the middle."""
    subscriber = await create_user(session)
    await insert_row(session, NotificationPreference(user_id=subscriber.id, categories=["job"]))
    moderator_client = await create_client(await create_moderator(session))
    submitter_clients = [
        await create_client(
            await create_user(session, posting_rules_accepted_at=get_current_time())
        )
        for _ in range(SUBMITTER_COUNT)
    ]
    ids = {"submitted": set(), "approved": set()}

    async def write_until_killed(submitter_client):
        with suppress(TransportError):
            async for write_type, opportunity_id in submit_and_approve(
                client,
                submitter_headers=submitter_client.headers,
                moderator_headers=moderator_client.headers,
            ):
                ids[write_type].add(opportunity_id)
                if write_type == "approved" and len(ids["approved"]) == APPROVALS_BEFORE_KILL:
                    server.process.kill()

    async with (
        run_server(build_environment(settings)) as server,
        AsyncClient(base_url=server.url, timeout=60) as client,
    ):
        await asyncio.gather(*map(write_until_killed, submitter_clients))
    assert APPROVALS_BEFORE_KILL <= len(ids["approved"]) < SUBMITTER_COUNT * SUBMISSIONS_PER_USER
    # One snapshot for the test, because a commit sent before the kill may still be completing.
    await session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
    return ids


async def select_ids(session, statement):
    return {str(row_id) for row_id in await session.scalars(statement)}


async def test_every_acknowledged_write_survives_a_kill(session, acknowledged_ids):
    assert acknowledged_ids["submitted"] <= await select_ids(session, select(Opportunity.id))
    assert acknowledged_ids["approved"] <= await select_ids(
        session, select(PublishedOpportunity.id)
    )


@pytest.mark.usefixtures("acknowledged_ids")
async def test_no_approval_lacks_its_notifications_after_a_kill(session):
    live_ids = await select_ids(
        session, select(Opportunity.id).where(Opportunity.status == OpportunityStatus.LIVE)
    )

    for event in [NotificationEvent.SUBMISSION_APPROVED, NotificationEvent.OPPORTUNITY_PUBLISHED]:
        notified = select(Notification.target_id).where(Notification.event == event)
        assert await select_ids(session, notified) == live_ids
