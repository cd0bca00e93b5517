from sqlalchemy import select

from dareecha.notifications.delivery import notify_user
from dareecha.notifications.enums import NotificationEvent
from dareecha.notifications.models import Notification


async def create_notification(session, user, title="Field Officer"):
    await notify_user(
        session,
        user_id=user.id,
        event=NotificationEvent.OPPORTUNITY_PUBLISHED,
        parameters={"title": title},
    )
    await session.commit()
    return await session.scalar(select(Notification).order_by(Notification.id.desc()).limit(1))


def list_bodies(page):
    return [item["body"] for item in page["items"]]
