"""Each test pauses one transaction, starts another, and resumes once that one waits for a lock."""

import asyncio
from datetime import UTC, date, datetime, timedelta
from uuid import UUID

import pytest
from sqlalchemy import delete, text, update

from dareecha.auth.models import User, UserSession
from dareecha.clock import get_current_time
from dareecha.database import open_request_session
from dareecha.jobs.daily import run_daily_job
from dareecha.jobs.sessions import open_job_session
from dareecha.moderation.decisions import approve_opportunity
from dareecha.moderation.organizations.requests import approve_request
from dareecha.notifications.models import Notification
from dareecha.opportunities.models import PublishedOpportunity
from dareecha.opportunities.publication import refresh_organization
from dareecha.opportunities.transitions import lock_opportunity
from dareecha.organizations.models import OrganizationStatus
from tests.factories import (
    create_live_opportunity,
    create_moderator,
    create_organization,
    create_pending_opportunity,
    create_profile,
    insert_row,
)
from tests.faults.polling import wait_until
from tests.moderation.requests import commit_edit, post_approval
from tests.notifications.factories import create_notification

SELECT_HAS_WAITING_CONNECTION = text("""
    SELECT EXISTS (
        SELECT FROM pg_stat_activity
        WHERE datname = current_database() AND wait_event_type = 'Lock'
    )
""")


@pytest.fixture
async def moderator(session):
    return await create_moderator(session)


@pytest.fixture
def start_until_blocked(app):
    """Returns a function that runs a coroutine as a task until it waits for a lock or ends."""

    async def start_task(coroutine):
        task = asyncio.create_task(coroutine)

        async def is_blocked():
            async with app.state.read_engine.connect() as connection:
                return task.done() or await connection.scalar(SELECT_HAS_WAITING_CONNECTION)

        await wait_until(is_blocked)
        return task

    return start_task


async def test_account_deletion_waits_for_the_approval_of_its_submission(
    session, user, user_client, moderator, start_until_blocked
):
    opportunity = await create_pending_opportunity(session, submitted_by=user.id)
    await lock_opportunity(session, opportunity_id=opportunity.id)
    deletion = await start_until_blocked(user_client.delete("/me"))

    await approve_opportunity(
        session, moderator=moderator, opportunity_id=opportunity.id, version=1
    )
    await session.commit()

    assert (await deletion).status_code == 204


async def test_account_deletion_waits_for_the_approval_of_its_organization(
    session, user, user_client, moderator, start_until_blocked
):
    organization = await create_organization(
        session, status=OrganizationStatus.PENDING, requested_by=user.id
    )
    await session.refresh(organization, with_for_update={"key_share": True})
    deletion = await start_until_blocked(user_client.delete("/me"))

    await approve_request(session, moderator=moderator, organization_id=organization.id)
    await session.commit()

    assert (await deletion).status_code == 204


async def test_daily_job_waits_for_no_row_of_an_account_that_is_being_deleted(
    session, settings, user
):
    await create_notification(session, user)
    await session.execute(update(Notification).values(created_at=datetime(2020, 1, 1, tzinfo=UTC)))
    await insert_row(
        session, UserSession(user_id=user.id, last_used_at=datetime(2020, 1, 1, tzinfo=UTC))
    )
    await session.execute(delete(User))

    async with open_job_session(settings.database_url) as job_session:
        await job_session.execute(text("SET LOCAL lock_timeout = '1s'"))
        result = await run_daily_job(job_session, media_directory=settings.media_directory)

    assert result == (0, 0, 0)


async def test_daily_job_and_organization_change_lock_records_in_the_same_order(
    app, session, settings, start_until_blocked
):
    organization = await create_organization(session)
    for index in (3, 2, 1):
        opportunity = await create_live_opportunity(
            session, id=UUID(int=index), organization_id=organization.id, deadline=date(2020, 1, 1)
        )
    # The job would otherwise reach this record last, when it rejects the edit.
    await commit_edit(session, opportunity)
    await session.get(PublishedOpportunity, opportunity.id, with_for_update={"key_share": True})

    async with app.state.session_factory() as job_session:
        job = await start_until_blocked(
            run_daily_job(job_session, media_directory=settings.media_directory)
        )
        await refresh_organization(session, organization=organization)
        await session.commit()

        assert await job == (2, 1, 0)


async def test_member_whose_account_was_just_deleted_is_unknown(
    session, user, moderator, create_client, start_until_blocked
):
    organization = await create_organization(session)
    profile = await create_profile(session, user=user)
    client = await create_client(moderator)
    path = f"/moderation/organizations/{organization.id}/members"
    await session.execute(delete(User).filter_by(id=user.id))
    request = await start_until_blocked(client.post(path, json={"handle": profile.handle}))

    await session.commit()

    assert (await request).json()["fieldErrors"][0]["code"] == "unknown_handle"


async def test_notification_skips_an_account_that_is_being_deleted(app, session, user):
    await session.execute(delete(User))

    async with app.state.session_factory() as other_session:
        await other_session.execute(text("SET LOCAL lock_timeout = '1s'"))

        assert await create_notification(other_session, user) is None


async def test_request_survives_the_revocation_of_its_session(
    session, user_client, start_until_blocked
):
    last_used_at = get_current_time() - timedelta(days=2)
    await session.execute(update(UserSession).values(last_used_at=last_used_at))
    await session.commit()
    await session.execute(delete(UserSession))
    request = await start_until_blocked(user_client.get("/me"))

    await session.commit()

    assert (await request).status_code == 200


async def test_reference_to_a_row_that_was_just_deleted_is_503(
    session, moderator, create_client, start_until_blocked
):
    opportunity = await create_pending_opportunity(session)
    client = await create_client(moderator)
    await session.execute(delete(User))
    request = await start_until_blocked(post_approval(client, opportunity))

    await session.commit()

    response = await request
    assert (response.status_code, response.json()["code"]) == (503, "concurrent_change")


async def test_deadlock_is_503(app, session, client):
    async def raise_deadlock():
        await session.execute(text("DO $$ BEGIN RAISE deadlock_detected; END $$"))

    app.dependency_overrides[open_request_session] = raise_deadlock

    response = await client.get("/ready")

    assert (response.status_code, response.json()["code"]) == (503, "concurrent_change")
