"""Ends sessions and tells every API process, so that it can close their sockets."""

from uuid import UUID

from sqlalchemy import ColumnElement, Text, cast, delete, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from dareecha.auth.models import UserSession
from dareecha.auth.signing import decode_token, encode_token
from dareecha.errors import ForbiddenError
from dareecha.notifications.models import NotificationPreference
from dareecha.settings import Settings

# The payload is the session id.
SESSION_REVOKED_CHANNEL = "session_revoked"
REVOCATION_AUDIENCE = "revocation"


def encode_revocation_token(*, settings: Settings, user_session: UserSession) -> str:
    """A phone that signs out offline erases its session token and sends this one later."""
    claims: dict[str, object] = {"sid": str(user_session.id)}
    return encode_token(claims, settings=settings, audience=REVOCATION_AUDIENCE)


def decode_revocation_token(token: str, *, settings: Settings) -> UUID:
    claims = decode_token(token, settings=settings, audience=REVOCATION_AUDIENCE)
    if claims is None:
        raise ForbiddenError("revocationToken is invalid")
    return UUID(claims["sid"])


async def _delete_sessions(session: AsyncSession, condition: ColumnElement[bool]) -> set[UUID]:
    """Delete and publish in one statement. Return the ids of the sessions' users."""
    deleted = (
        delete(UserSession).where(condition).returning(UserSession.id, UserSession.user_id).cte()
    )
    event = func.pg_notify(SESSION_REVOKED_CHANNEL, cast(deleted.c.id, Text))
    return set(await session.scalars(select(deleted.c.user_id, event)))


async def revoke_session(session: AsyncSession, *, session_id: UUID) -> None:
    """End one session and clear its user's device token. An unknown id changes nothing."""
    user_ids = await _delete_sessions(session, UserSession.id == session_id)
    await session.execute(
        update(NotificationPreference)
        .where(NotificationPreference.user_id.in_(user_ids))
        .values(device_token=None)
    )


async def revoke_all_sessions(session: AsyncSession, *, user_id: UUID) -> None:
    await _delete_sessions(session, UserSession.user_id == user_id)
