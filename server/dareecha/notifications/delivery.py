"""Writes notification rows in the transaction of their event."""

from uuid import UUID

from sqlalchemy import Select, insert, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from dareecha.auth.models import User
from dareecha.notifications.enums import NotificationEvent
from dareecha.notifications.models import Notification
from dareecha.notifications.templates import TEMPLATES


async def notify_users(
    session: AsyncSession,
    *,
    user_ids: Select[UUID],
    event: NotificationEvent,
    parameters: dict[str, str],
    target_id: UUID | None = None,
) -> None:
    """Write one row for each id that `user_ids` selects, in a single INSERT ... SELECT."""
    template = TEMPLATES[event]
    values = {
        "type": template.type,
        "event": event,
        "parameters": parameters,
        "title": template.title.format_map(parameters),
        "body": template.body.format_map(parameters),
        "target_id": target_id,
    }
    columns = Notification.__table__.c
    rows = user_ids.add_columns(
        *(literal(value, columns[name].type) for name, value in values.items())
    )
    await session.execute(insert(Notification).from_select(["user_id", *values], rows))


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
