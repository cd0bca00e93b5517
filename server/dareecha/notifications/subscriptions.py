"""The outgoing side of one open WebSocket."""

import asyncio
from enum import IntEnum
from uuid import UUID

from dareecha.notifications.schemas import NotificationUpdate

MAX_QUEUED_UPDATE_COUNT = 50


class CloseCode(IntEnum):
    INVALID_REQUEST = 1008
    # Updates may have been missed. The client reconnects and catches up.
    TRY_AGAIN_LATER = 1013
    UNAUTHORIZED = 4401
    REQUEST_TIMEOUT = 4408
    REPLACED = 4409


class Subscription:
    def __init__(self, *, user_id: UUID, session_id: UUID) -> None:
        self.user_id = user_id
        self.session_id = session_id
        self.queue: asyncio.Queue[NotificationUpdate | CloseCode] = asyncio.Queue()
        self._is_closed = False

    def enqueue_update(self, update: NotificationUpdate) -> None:
        if self.queue.qsize() >= MAX_QUEUED_UPDATE_COUNT:
            self.close(CloseCode.TRY_AGAIN_LATER)
        if not self._is_closed:
            self.queue.put_nowait(update)

    def close(self, code: CloseCode) -> None:
        """Discard the queued updates and make `code` the last entry of the queue."""
        if self._is_closed:
            return
        self._is_closed = True
        while not self.queue.empty():
            self.queue.get_nowait()
        self.queue.put_nowait(code)
