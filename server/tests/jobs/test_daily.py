import asyncio
from datetime import UTC, date, datetime, timedelta

import pytest
import time_machine
from sqlalchemy import select

from dareecha.auth.models import UserSession
from dareecha.clock import get_current_time, get_pakistan_date
from dareecha.images.models import Image
from dareecha.images.paths import build_file_name
from dareecha.jobs.daily import run_daily_job, try_lock_daily_job
from dareecha.jobs.expiry import EXPIRED_REJECT_REASON
from dareecha.jobs.scheduler import DAILY_TRIGGER, run_scheduled_job, run_scheduler
from dareecha.notifications.delivery import notify_user
from dareecha.notifications.enums import NotificationEvent
from tests.factories import (
    create_image,
    create_live_opportunity,
    create_organization,
    create_pending_opportunity,
    create_user,
    insert_row,
)
from tests.moderation.requests import commit_edit, list_notifications


@pytest.fixture
def run_job(app, settings):
    async def run_job_in_new_session():
        async with app.state.session_factory() as session:
            return await run_daily_job(session, media_directory=settings.media_directory)

    return run_job_in_new_session


def get_yesterday():
    return get_pakistan_date() - timedelta(days=1)


async def create_old_image(session):
    return await create_image(session, created_at=get_current_time() - timedelta(hours=25))


@pytest.mark.parametrize(("hour", "expected_status"), [(18, "live"), (19, "archived")])
async def test_an_opportunity_is_archived_from_midnight_in_pakistan(
    session, run_job, hour, expected_status
):
    opportunity = await create_live_opportunity(session, deadline=date(2030, 3, 1))
    with time_machine.travel(datetime(2030, 3, 1, hour, 30, tzinfo=UTC)):
        await run_job()
    await session.refresh(opportunity)
    assert opportunity.status == expected_status


async def test_simultaneous_runs_reject_an_expired_submission_once(session, run_job):
    user = await create_user(session)
    await create_pending_opportunity(session, submitted_by=user.id, deadline=get_yesterday())
    await asyncio.gather(run_job(), run_job())
    notifications = await list_notifications(session, user)
    assert [row.parameters["reason"] for row in notifications] == [EXPIRED_REJECT_REASON]


async def test_an_expired_submission_is_rejected_with_a_code(session, run_job):
    opportunity = await create_pending_opportunity(session, deadline=get_yesterday())
    await run_job()
    await session.refresh(opportunity)
    assert (opportunity.status, opportunity.reject_reason_code) == ("rejected", "expired_in_queue")


async def test_a_pending_deadline_extension_stays_pending(session, run_job):
    opportunity = await create_live_opportunity(session, deadline=get_yesterday())
    await commit_edit(session, opportunity, deadline=get_pakistan_date())
    assert await run_job() == (0, 0, 0)


async def test_an_unused_day_old_image_is_deleted_with_its_files(session, settings, run_job):
    image = await create_old_image(session)
    path = settings.media_directory / build_file_name(image.id, "display")
    path.write_bytes(b"image")
    await run_job()
    assert (await session.scalar(select(Image.id)), path.exists()) == (None, False)


async def test_recent_and_referenced_images_are_kept(session, run_job):
    await create_image(session)
    await create_organization(session, logo_image_id=(await create_old_image(session)).id)
    published = await create_live_opportunity(
        session, image_id=(await create_old_image(session)).id
    )
    await commit_edit(session, published, image_id=(await create_old_image(session)).id)
    assert (await run_job()).deleted_image_count == 0


@pytest.mark.parametrize(("day_count", "expected_count"), [(89, 1), (91, 0)])
async def test_notifications_are_kept_for_90_days(session, run_job, day_count, expected_count):
    user = await create_user(session)
    await notify_user(session, user_id=user.id, event=NotificationEvent.ID_CREATED)
    await session.commit()
    with time_machine.travel(get_current_time() + timedelta(days=day_count)):
        await run_job()
    assert len(await list_notifications(session, user)) == expected_count


@pytest.mark.parametrize(("day_count", "expected_count"), [(89, 1), (91, 0)])
async def test_idle_sessions_are_kept_for_90_days(session, run_job, day_count, expected_count):
    user = await create_user(session)
    last_used_at = get_current_time() - timedelta(days=day_count)
    await insert_row(session, UserSession(user_id=user.id, last_used_at=last_used_at))
    await run_job()
    assert len((await session.scalars(select(UserSession.id))).all()) == expected_count


async def test_a_worker_skips_the_job_while_another_holds_the_lock(session, settings):
    opportunity = await create_live_opportunity(session, deadline=get_yesterday())
    await try_lock_daily_job(session)
    await run_scheduled_job(settings)
    await session.refresh(opportunity)
    assert opportunity.status == "live"


async def test_the_scheduler_runs_the_job_at_startup(settings, monkeypatch):
    calls = asyncio.Queue()
    monkeypatch.setattr("dareecha.jobs.scheduler.run_scheduled_job", calls.put)
    async with run_scheduler(settings):
        assert await asyncio.wait_for(calls.get(), timeout=30) is settings


def test_the_trigger_fires_just_after_midnight_in_pakistan():
    fire_time = DAILY_TRIGGER.get_next_fire_time(None, datetime(2030, 3, 1, 12, tzinfo=UTC))
    assert fire_time == datetime(2030, 3, 1, 19, 5, tzinfo=UTC)
