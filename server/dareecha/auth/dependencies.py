from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from dareecha.auth.models import Role, User, UserSession
from dareecha.auth.sessions import authenticate_token
from dareecha.database import DatabaseSession
from dareecha.errors import ForbiddenError, UnauthorizedError
from dareecha.settings import AppSettings

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def get_current_user_session(
    session: DatabaseSession, settings: AppSettings, credentials: BearerCredentials
) -> UserSession:
    if credentials is None:
        raise UnauthorizedError("Authorization header with a bearer token is required")
    return await authenticate_token(session, settings=settings, token=credentials.credentials)


CurrentUserSession = Annotated[UserSession, Depends(get_current_user_session)]


async def get_current_user(user_session: CurrentUserSession) -> User:
    return user_session.user


CurrentUser = Annotated[User, Depends(get_current_user)]


async def get_current_moderator(user: CurrentUser) -> User:
    if user.role != Role.MODERATOR:
        raise ForbiddenError("route requires the moderator role")
    return user


CurrentModerator = Annotated[User, Depends(get_current_moderator)]
