from datetime import timedelta

from sqlalchemy import exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from dareecha.auth.models import User
from dareecha.clock import get_current_time
from dareecha.errors import ConflictError
from dareecha.moderation.audit import record_action
from dareecha.moderation.models import ModerationAction, ModerationActionType
from dareecha.notifications.delivery import notify_users
from dareecha.notifications.enums import NotificationEvent
from dareecha.notifications.schemas import AnnouncementInput

DUPLICATE_WINDOW = timedelta(hours=24)


async def _is_duplicate(session: AsyncSession, announcement: AnnouncementInput) -> bool:
    is_recorded = exists().where(
        ModerationAction.type == ModerationActionType.SEND_ANNOUNCEMENT,
        ModerationAction.created_at > get_current_time() - DUPLICATE_WINDOW,
        ModerationAction.target_name == announcement.title,
        ModerationAction.reason == announcement.body,
    )
    return (await session.execute(select(is_recorded))).scalar_one()


async def send_announcement(
    session: AsyncSession, *, moderator: User, announcement: AnnouncementInput
) -> None:
    """Notify every user. A retry after a lost response is refused, so nobody gets it twice."""
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtext(announcement.title))))
    if await _is_duplicate(session, announcement):
        raise ConflictError(
            f"announcement {announcement.title!r} was already sent within {DUPLICATE_WINDOW}",
            code="duplicate_announcement",
        )
    await notify_users(
        session,
        user_ids=select(User.id),
        event=NotificationEvent.ANNOUNCEMENT,
        parameters={"title": announcement.title, "body": announcement.body},
    )
    record_action(
        session,
        moderator=moderator,
        action_type=ModerationActionType.SEND_ANNOUNCEMENT,
        target_name=announcement.title,
        reason=announcement.body,
    )
