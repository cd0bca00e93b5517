"""Passes new notification rows to the WebSockets of this process."""

import asyncio
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

import structlog
from sqlalchemy import Uuid, any_, func, literal, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession, async_sessionmaker
from sqlalchemy.orm import aliased

from dareecha.auth.revocation import SESSION_REVOKED_CHANNEL
from dareecha.clock import get_current_time
from dareecha.events import EventListener
from dareecha.notifications.delivery import NOTIFICATIONS_CHANNEL
from dareecha.notifications.models import Notification
from dareecha.notifications.schemas import NotificationItem, NotificationUpdate
from dareecha.notifications.subscriptions import CloseCode, Subscription

logger = structlog.get_logger()


async def _load_updates(
    session: AsyncSession, *, id_range: str, user_ids: set[UUID]
) -> dict[UUID, NotificationUpdate]:
    first_id, last_id = map(int, id_range.split(":"))
    checkpoint = get_current_time()
    unread = aliased(Notification)
    unread_count = select(func.count()).where(unread.user_id == Notification.user_id, ~unread.read)
    rows = await session.execute(
        select(Notification, unread_count.scalar_subquery())
        .where(Notification.id.between(first_id, last_id), ~Notification.read)
        # One array parameter: a statement accepts at most 32,767 parameters.
        .where(Notification.user_id == any_(literal(list(user_ids), ARRAY(Uuid))))
        .order_by(Notification.id.desc())
    )
    updates: dict[UUID, NotificationUpdate] = {}
    for row, count in rows:
        empty_update = NotificationUpdate(items=[], unread_count=count, checkpoint=checkpoint)
        update = updates.setdefault(row.user_id, empty_update)
        update.items.append(NotificationItem.model_validate(row))
    return updates


class NotificationBroadcaster:
    """Runs one query per event, whatever the number of open sockets."""

    def __init__(
        self, session_factory: async_sessionmaker[AsyncSession], event_listener: EventListener
    ) -> None:
        self._session_factory = session_factory
        self._subscriptions_by_session: dict[UUID, Subscription] = {}
        self._id_ranges: asyncio.Queue[str] = asyncio.Queue()
        event_listener.subscribe(NOTIFICATIONS_CHANNEL, self._handle_new_rows)
        event_listener.subscribe(SESSION_REVOKED_CHANNEL, self._handle_revocation)

    @contextmanager
    def open_subscription(self, *, user_id: UUID, session_id: UUID) -> Iterator[Subscription]:
        """A session has one socket in a process; its earlier one is closed."""
        if previous_subscription := self._subscriptions_by_session.get(session_id):
            previous_subscription.close(CloseCode.REPLACED)
        subscription = Subscription(user_id=user_id, session_id=session_id)
        self._subscriptions_by_session[session_id] = subscription
        try:
            yield subscription
        finally:
            if self._subscriptions_by_session.get(session_id) is subscription:
                del self._subscriptions_by_session[session_id]

    async def run(self) -> None:
        while True:
            id_range = await self._id_ranges.get()
            try:
                await self._broadcast_rows(id_range)
            except Exception as error:
                logger.warning("notification_broadcast_failed", error=repr(error))
                self._close_subscriptions()

    async def _broadcast_rows(self, id_range: str) -> None:
        subscriptions = list(self._subscriptions_by_session.values())
        if not subscriptions:
            return
        user_ids = {subscription.user_id for subscription in subscriptions}
        async with self._session_factory() as session:
            updates = await _load_updates(session, id_range=id_range, user_ids=user_ids)
        for subscription in subscriptions:
            if update := updates.get(subscription.user_id):
                subscription.enqueue_update(update)

    def _close_subscriptions(self) -> None:
        """Reconnecting recovers both missed rows and a missed revocation."""
        for subscription in self._subscriptions_by_session.values():
            subscription.close(CloseCode.TRY_AGAIN_LATER)

    def _handle_new_rows(self, id_range: str | None) -> None:
        if id_range is None:
            self._close_subscriptions()
        else:
            self._id_ranges.put_nowait(id_range)

    def _handle_revocation(self, session_id: str | None) -> None:
        if session_id is None:
            self._close_subscriptions()
        elif subscription := self._subscriptions_by_session.get(UUID(session_id)):
            subscription.close(CloseCode.UNAUTHORIZED)
