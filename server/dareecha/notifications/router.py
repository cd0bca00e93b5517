from typing import Annotated

from fastapi import APIRouter, Query, WebSocket

from dareecha.auth.dependencies import CurrentModerator, CurrentUser
from dareecha.database import DatabaseSession
from dareecha.notifications import announcements, preferences, service
from dareecha.notifications.schemas import (
    AnnouncementInput,
    DeviceTokenInput,
    MarkAllReadInput,
    MarkReadInput,
    NotificationItem,
    NotificationPreferences,
    NotificationPreferencesInput,
    NotificationUpdate,
    UnreadCount,
)
from dareecha.notifications.stream import serve_stream
from dareecha.pagination import DEFAULT_PAGE_SIZE, Cursor, CursorTime, Limit
from dareecha.schemas import Page

router = APIRouter(tags=["notifications"])


@router.get("/notifications")
async def list_notifications(
    session: DatabaseSession,
    user: CurrentUser,
    cursor: Cursor = None,
    limit: Limit = DEFAULT_PAGE_SIZE,
) -> Page[NotificationItem]:
    return await service.list_notifications(session, user_id=user.id, cursor=cursor, limit=limit)


@router.get("/notifications/unread-count")
async def get_unread_count(session: DatabaseSession, user: CurrentUser) -> UnreadCount:
    return UnreadCount(unread_count=await service.count_unread(session, user_id=user.id))


@router.get("/notifications/updates")
async def get_notification_update(
    session: DatabaseSession, user: CurrentUser, since: Annotated[CursorTime | None, Query()] = None
) -> NotificationUpdate:
    """What the WebSocket /notifications/stream sends first, for clients that poll."""
    return await service.get_update(session, user_id=user.id, since=since)


@router.websocket("/notifications/stream")
async def stream_notifications(websocket: WebSocket) -> None:
    await serve_stream(websocket)


@router.post("/notifications/read")
async def mark_notifications_read(
    session: DatabaseSession, user: CurrentUser, body: MarkReadInput
) -> UnreadCount:
    await service.mark_read(session, user_id=user.id, ids=list(map(int, body.ids)))
    return await get_unread_count(session, user)


@router.post("/notifications/read-all")
async def mark_all_notifications_read(
    session: DatabaseSession, user: CurrentUser, body: MarkAllReadInput
) -> UnreadCount:
    up_to_id = None if body.up_to_id is None else int(body.up_to_id)
    await service.mark_all_read(session, user_id=user.id, up_to_id=up_to_id)
    return await get_unread_count(session, user)


@router.get("/me/notification-preferences")
async def get_notification_preferences(
    session: DatabaseSession, user: CurrentUser
) -> NotificationPreferences:
    return await preferences.get_preferences(session, user_id=user.id)


@router.put("/me/notification-preferences")
async def save_notification_preferences(
    session: DatabaseSession, user: CurrentUser, body: NotificationPreferencesInput
) -> NotificationPreferences:
    return await preferences.save_preferences(session, user_id=user.id, preferences=body)


@router.put("/me/device-token", status_code=204)
async def save_device_token(
    session: DatabaseSession, user: CurrentUser, body: DeviceTokenInput
) -> None:
    await preferences.save_device_token(session, user_id=user.id, device_token=body.device_token)


@router.post("/moderation/announcements", status_code=204)
async def send_announcement(
    session: DatabaseSession, moderator: CurrentModerator, body: AnnouncementInput
) -> None:
    await announcements.send_announcement(session, moderator=moderator, announcement=body)
