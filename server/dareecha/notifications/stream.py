"""The WebSocket protocol.

The client sends one `StreamRequest`. The server answers with the `NotificationUpdate` since the
client's checkpoint, and then sends one per event, or `HEARTBEAT_MESSAGE` while there is none.
"""

import asyncio
from contextlib import suppress

from fastapi import WebSocket, WebSocketDisconnect
from pydantic import ValidationError

from dareecha.auth.models import UserSession
from dareecha.auth.sessions import authenticate_token
from dareecha.database import is_database_unavailable
from dareecha.errors import UnauthorizedError
from dareecha.notifications.broadcaster import NotificationBroadcaster
from dareecha.notifications.schemas import StreamRequest
from dareecha.notifications.service import get_update
from dareecha.notifications.subscriptions import CloseCode, Subscription

REQUEST_TIMEOUT_SECONDS = 10
MAX_REQUEST_LENGTH = 2000
# React Native does not report protocol pings, so a client needs this to detect a dead connection.
HEARTBEAT_INTERVAL_SECONDS = 45
HEARTBEAT_MESSAGE = "heartbeat"


async def _receive_text(websocket: WebSocket) -> str:
    """Return the next message; a binary one is returned as an empty string."""
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    return message.get("text") or ""


async def _receive_request(websocket: WebSocket) -> StreamRequest | CloseCode:
    try:
        text = await asyncio.wait_for(_receive_text(websocket), REQUEST_TIMEOUT_SECONDS)
        if len(text) > MAX_REQUEST_LENGTH:
            return CloseCode.INVALID_REQUEST
        return StreamRequest.model_validate_json(text)
    except TimeoutError:
        return CloseCode.REQUEST_TIMEOUT
    except ValidationError:
        return CloseCode.INVALID_REQUEST


async def _authenticate_request(websocket: WebSocket, request: StreamRequest) -> UserSession:
    state = websocket.app.state
    async with state.session_factory() as session, session.begin():
        return await authenticate_token(session, settings=state.settings, token=request.token)


async def _send_queued_updates(websocket: WebSocket, subscription: Subscription) -> CloseCode:
    while True:
        try:
            entry = await asyncio.wait_for(subscription.queue.get(), HEARTBEAT_INTERVAL_SECONDS)
        except TimeoutError:
            await websocket.send_text(HEARTBEAT_MESSAGE)
            continue
        if isinstance(entry, CloseCode):
            return entry
        await websocket.send_text(entry.model_dump_json())


async def _close_on_input(websocket: WebSocket, subscription: Subscription) -> None:
    """End the subscription when the client disconnects or sends a second message."""
    await websocket.receive()
    subscription.close(CloseCode.INVALID_REQUEST)


async def _serve_request(websocket: WebSocket, request: StreamRequest) -> CloseCode:
    broadcaster: NotificationBroadcaster = websocket.app.state.notification_broadcaster
    user_session = await _authenticate_request(websocket, request)
    user_id = user_session.user_id
    with broadcaster.open_subscription(user_id=user_id, session_id=user_session.id) as subscription:
        # Both reads follow the subscription, so no row or revocation falls between them and it.
        await _authenticate_request(websocket, request)
        async with websocket.app.state.session_factory() as session:
            missed_update = await get_update(session, user_id=user_id, since=request.since)
        await websocket.send_text(missed_update.model_dump_json())

        input_task = asyncio.create_task(_close_on_input(websocket, subscription))
        try:
            return await _send_queued_updates(websocket, subscription)
        finally:
            input_task.cancel()


async def _serve_connection(websocket: WebSocket) -> CloseCode:
    request = await _receive_request(websocket)
    if isinstance(request, CloseCode):
        return request
    try:
        return await _serve_request(websocket, request)
    except UnauthorizedError:
        return CloseCode.UNAUTHORIZED
    except Exception as error:
        if is_database_unavailable(error):
            return CloseCode.TRY_AGAIN_LATER
        raise


async def serve_stream(websocket: WebSocket) -> None:
    """A database connection is held only during a query, never while the socket is idle."""
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        await websocket.close(await _serve_connection(websocket))
