from sqlalchemy.ext.asyncio import AsyncSession

from dareecha.auth.models import User
from dareecha.errors import UnauthorizedError


async def lock_user(session: AsyncSession, *, user: User) -> None:
    """Reload `user` under a row lock, which serializes one account's quota and PIN checks."""
    locked_user = await session.get(
        User, user.id, with_for_update={"key_share": True}, populate_existing=True
    )
    if locked_user is None:
        raise UnauthorizedError(f"user {user.id} was deleted")
