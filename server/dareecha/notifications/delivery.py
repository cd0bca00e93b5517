"""Writes notification rows in the transaction of their event."""

from uuid import UUID

from sqlalchemy import Select, exists, func, insert, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from dareecha.auth.models import User
from dareecha.clock import get_current_time
from dareecha.notifications.enums import NotificationEvent, NotificationType
from dareecha.notifications.models import Notification, NotificationPreference
from dareecha.notifications.templates import TEMPLATES

# The payload is "<first id>:<last id>" of the rows that one statement wrote.
NOTIFICATIONS_CHANNEL = "notifications_created"

ACCOUNT_UPDATE_TYPES = (NotificationType.ID_UPDATE, NotificationType.SUBMISSION_STATUS)


def _select_recipients(user_ids: Select[UUID], notification_type: NotificationType) -> Select[UUID]:
    # Skips an account that is being deleted, without waiting for that transaction.
    recipients = (
        select(User.id)
        .where(User.id.in_(user_ids.correlate(None)))
        .with_for_update(read=True, key_share=True, of=User, skip_locked=True)
    )
    if notification_type not in ACCOUNT_UPDATE_TYPES:
        return recipients
    has_opted_out = exists().where(
        NotificationPreference.user_id == User.id, ~NotificationPreference.account_updates
    )
    return recipients.where(~has_opted_out)


async def notify_users(
    session: AsyncSession,
    *,
    user_ids: Select[UUID],
    event: NotificationEvent,
    parameters: dict[str, str],
    target_id: UUID | None = None,
) -> None:
    """Write one row for each id that `user_ids` selects, and publish them, in one statement."""
    template = TEMPLATES[event]
    values = {
        "type": template.type,
        "event": event,
        "parameters": parameters,
        "title": template.title.format_map(parameters),
        "body": template.body.format_map(parameters),
        "target_id": target_id,
        "read": False,
        "created_at": get_current_time(),
    }
    columns = Notification.__table__.c
    rows = _select_recipients(user_ids, template.type).add_columns(
        *(literal(value, columns[name].type) for name, value in values.items())
    )
    inserted = (
        insert(Notification)
        .from_select(["user_id", *values], rows)
        .returning(Notification.id)
        .cte()
    )
    id_range = func.concat(func.min(inserted.c.id), ":", func.max(inserted.c.id))
    await session.execute(
        select(func.pg_notify(NOTIFICATIONS_CHANNEL, id_range)).having(func.count() > 0)
    )


async def notify_user(
    session: AsyncSession,
    *,
    user_id: UUID | None,
    event: NotificationEvent,
    parameters: dict[str, str] | None = None,
    target_id: UUID | None = None,
) -> None:
    """Notify one user. `user_id` is None for a deleted account, and nothing is written."""
    await notify_users(
        session,
        user_ids=select(User.id).where(User.id == user_id),
        event=event,
        parameters=parameters or {},
        target_id=target_id,
    )
