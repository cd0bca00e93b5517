from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from dareecha.accounts.schemas import build_account
from dareecha.auth.models import User
from dareecha.auth.revocation import encode_revocation_token
from dareecha.auth.schemas import CreatedSession
from dareecha.auth.sessions import create_user_session, encode_session_token
from dareecha.settings import Settings


async def _get_or_create_user(session: AsyncSession, *, subject: str) -> User:
    # The no-op update makes RETURNING yield the row that a concurrent sign-in inserted.
    statement = (
        insert(User)
        .values(auth_subject=subject)
        .on_conflict_do_update(index_elements=[User.auth_subject], set_={"role": User.role})
        .returning(User)
    )
    return (await session.scalars(statement)).one()


async def sign_in_user(
    session: AsyncSession, *, settings: Settings, subject: str
) -> CreatedSession:
    user = await _get_or_create_user(session, subject=subject)
    user_session = await create_user_session(session, user=user)
    return CreatedSession(
        token=encode_session_token(settings=settings, user_session=user_session),
        revocation_token=encode_revocation_token(settings=settings, user_session=user_session),
        user=build_account(user),
    )
