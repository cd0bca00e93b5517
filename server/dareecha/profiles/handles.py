"""Handles are unique regardless of letter case."""

from uuid import UUID

from sqlalchemy import exists, func, select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from dareecha.errors import InvalidFieldError
from dareecha.profiles.models import HANDLE_INDEX_NAME, Profile


async def is_handle_available(session: AsyncSession, *, handle: str, user_id: UUID) -> bool:
    is_taken = exists().where(
        func.lower(Profile.handle) == handle.lower(), Profile.user_id != user_id
    )
    return not await session.scalar(select(is_taken))


async def flush_profile(session: AsyncSession) -> None:
    """Write the pending profile. The unique index decides between concurrent claims of a handle."""
    try:
        await session.flush()
    except IntegrityError as error:
        if HANDLE_INDEX_NAME not in str(error.orig):
            raise
        raise InvalidFieldError(
            field="handle", code="handle_taken", message="This handle is taken. Try another."
        ) from None
