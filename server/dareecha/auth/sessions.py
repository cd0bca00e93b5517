"""Session tokens: a signed JWT that names a revocable `user_sessions` row."""

from datetime import timedelta
from uuid import UUID

import jwt
from sqlalchemy.ext.asyncio import AsyncSession

from dareecha.auth.models import User, UserSession
from dareecha.clock import get_current_time
from dareecha.errors import UnauthorizedError
from dareecha.settings import Settings

SESSION_IDLE_TIMEOUT = timedelta(days=90)
LAST_USED_UPDATE_INTERVAL = timedelta(days=1)
TOKEN_ALGORITHM = "HS256"
SESSION_AUDIENCE = "session"


async def create_session_token(session: AsyncSession, *, settings: Settings, user: User) -> str:
    user_session = UserSession(user_id=user.id)
    session.add(user_session)
    await session.flush()
    claims = {"sid": str(user_session.id), "aud": SESSION_AUDIENCE}
    return jwt.encode(claims, settings.session_secret.get_secret_value(), TOKEN_ALGORITHM)


async def authenticate_token(
    session: AsyncSession, *, settings: Settings, token: str
) -> UserSession:
    secret = settings.session_secret.get_secret_value()
    try:
        claims = jwt.decode(token, secret, [TOKEN_ALGORITHM], audience=SESSION_AUDIENCE)
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError("session token is invalid") from error

    now = get_current_time()
    user_session = await session.get(UserSession, UUID(claims["sid"]))
    if user_session is None or now - user_session.last_used_at > SESSION_IDLE_TIMEOUT:
        raise UnauthorizedError("session is revoked or expired")
    if now - user_session.last_used_at > LAST_USED_UPDATE_INTERVAL:
        user_session.last_used_at = now
    return user_session
