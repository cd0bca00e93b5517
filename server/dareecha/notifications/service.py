"""Reads a user's notifications and marks them read."""

from datetime import datetime, timedelta
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import ColumnElement, func, select, true, update
from sqlalchemy.ext.asyncio import AsyncSession

from dareecha.clock import get_current_time
from dareecha.notifications.models import Notification
from dareecha.notifications.schemas import NotificationItem, NotificationUpdate
from dareecha.pagination import CursorInteger, decode_cursor, split_page
from dareecha.schemas import Page

MAX_UPDATE_ITEM_COUNT = 20
# A row becomes visible at commit, later than its `created_at` and possibly after a higher id.
CHECKPOINT_OVERLAP = timedelta(minutes=5)

_CURSOR_KEY = TypeAdapter(tuple[CursorInteger])


async def list_notifications(
    session: AsyncSession, *, user_id: UUID, cursor: str | None, limit: int
) -> Page[NotificationItem]:
    query = select(Notification).where(Notification.user_id == user_id)
    if cursor is not None:
        (last_id,) = decode_cursor(cursor, _CURSOR_KEY)
        query = query.where(Notification.id < last_id)
    result = await session.scalars(query.order_by(Notification.id.desc()).limit(limit + 1))
    rows, next_cursor = split_page(result.all(), limit=limit, get_sort_key=lambda row: (row.id,))
    return Page(
        items=[NotificationItem.model_validate(row) for row in rows], next_cursor=next_cursor
    )


async def count_unread(session: AsyncSession, *, user_id: UUID) -> int:
    query = select(func.count()).where(Notification.user_id == user_id, ~Notification.read)
    return (await session.execute(query)).scalar_one()


async def get_update(
    session: AsyncSession, *, user_id: UUID, since: datetime | None
) -> NotificationUpdate:
    """Return what a client has missed. Without `since` it has no gap, so there are no items."""
    checkpoint = get_current_time()
    items = []
    if since is not None:
        rows = await session.scalars(
            select(Notification)
            .where(Notification.user_id == user_id, ~Notification.read)
            .where(Notification.created_at > since - CHECKPOINT_OVERLAP)
            .order_by(Notification.id.desc())
            .limit(MAX_UPDATE_ITEM_COUNT)
        )
        items = [NotificationItem.model_validate(row) for row in rows]
    unread_count = await count_unread(session, user_id=user_id)
    return NotificationUpdate(items=items, unread_count=unread_count, checkpoint=checkpoint)


async def _mark_matching_read(
    session: AsyncSession, user_id: UUID, condition: ColumnElement[bool]
) -> None:
    await session.execute(
        update(Notification)
        .where(Notification.user_id == user_id, ~Notification.read, condition)
        .values(read=True)
    )


async def mark_read(session: AsyncSession, *, user_id: UUID, ids: list[int]) -> None:
    """Ids that are deleted or belong to another user are ignored."""
    await _mark_matching_read(session, user_id, Notification.id.in_(ids))


async def mark_all_read(session: AsyncSession, *, user_id: UUID, up_to_id: int | None) -> None:
    condition = true() if up_to_id is None else Notification.id <= up_to_id
    await _mark_matching_read(session, user_id, condition)
