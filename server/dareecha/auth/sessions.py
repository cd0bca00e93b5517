"""Session tokens: a signed JWT that names a revocable `user_sessions` row."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from dareecha.auth.models import User, UserSession
from dareecha.auth.signing import decode_token, encode_token
from dareecha.clock import get_current_time
from dareecha.errors import UnauthorizedError
from dareecha.settings import Settings

SESSION_IDLE_TIMEOUT = timedelta(days=90)
LAST_USED_UPDATE_INTERVAL = timedelta(days=1)
SESSION_AUDIENCE = "session"


async def create_user_session(session: AsyncSession, *, user: User) -> UserSession:
    user_session = UserSession(user_id=user.id)
    session.add(user_session)
    await session.flush()
    return user_session


def encode_session_token(*, settings: Settings, user_session: UserSession) -> str:
    return encode_token({"sid": str(user_session.id)}, settings=settings, audience=SESSION_AUDIENCE)


async def create_session_token(session: AsyncSession, *, settings: Settings, user: User) -> str:
    user_session = await create_user_session(session, user=user)
    return encode_session_token(settings=settings, user_session=user_session)


async def authenticate_token(
    session: AsyncSession, *, settings: Settings, token: str
) -> UserSession:
    claims = decode_token(token, settings=settings, audience=SESSION_AUDIENCE)
    if claims is None:
        raise UnauthorizedError("session token is invalid")

    now = get_current_time()
    user_session = await session.get(UserSession, UUID(claims["sid"]))
    if user_session is None or now - user_session.last_used_at > SESSION_IDLE_TIMEOUT:
        raise UnauthorizedError("session is revoked or expired")
    if now - user_session.last_used_at > LAST_USED_UPDATE_INTERVAL:
        # A statement, because a flush fails on a session that was revoked since it was read.
        await session.execute(
            update(UserSession).filter_by(id=user_session.id).values(last_used_at=now)
        )
        # Releases the row lock, for which an account deletion would wait while it holds the user.
        await session.commit()
    return user_session
