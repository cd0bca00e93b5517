import pytest
from sqlalchemy import delete, func, select

from dareecha.auth.models import User
from dareecha.notifications.delivery import notify_user, notify_users
from dareecha.notifications.enums import NotificationEvent as Event
from dareecha.notifications.models import Notification, NotificationPreference
from tests.factories import create_user, insert_row
from tests.notifications.factories import create_notification

PARAMETERS = dict.fromkeys(["title", "body", "name", "reason", "deadline"], "Sample")


async def count_rows(session):
    return await session.scalar(select(func.count()).select_from(Notification))


@pytest.mark.parametrize("event", Event)
async def test_event_is_written_for_a_user_without_preferences(session, user, event):
    await notify_user(session, user_id=user.id, event=event, parameters=PARAMETERS)

    assert await count_rows(session) == 1


@pytest.mark.parametrize(
    ("event", "expected_count"),
    [
        (Event.PIN_CHANGED, 0),
        (Event.SUBMISSION_APPROVED, 0),
        (Event.OPPORTUNITY_PUBLISHED, 1),
        (Event.SAVED_REMOVED, 1),
        (Event.ANNOUNCEMENT, 1),
    ],
)
async def test_opting_out_suppresses_only_account_updates(session, user, event, expected_count):
    await insert_row(session, NotificationPreference(user_id=user.id, account_updates=False))

    await notify_user(session, user_id=user.id, event=event, parameters=PARAMETERS)

    assert await count_rows(session) == expected_count


async def test_rollback_discards_the_row(session, user):
    await notify_user(session, user_id=user.id, event=Event.ID_CREATED)
    await session.rollback()

    assert await count_rows(session) == 0


async def test_braces_in_a_parameter_stay_text(session, user):
    assert (await create_notification(session, user, "{title} {0}")).body == "{title} {0}"


async def test_fan_out_is_one_statement(session, sql_statements):
    for _ in range(3):
        await create_user(session)
    sql_statements.clear()

    await notify_users(session, user_ids=select(User.id), event=Event.ID_CREATED, parameters={})

    assert (len(sql_statements), await count_rows(session)) == (1, 3)


async def test_fan_out_skips_an_account_that_is_being_deleted(app, session, user):
    await create_user(session)
    async with app.state.session_factory() as deletion_session:
        await deletion_session.execute(delete(User).where(User.id == user.id))
        await notify_users(session, user_ids=select(User.id), event=Event.ID_CREATED, parameters={})
        await deletion_session.commit()

    assert await count_rows(session) == 1
