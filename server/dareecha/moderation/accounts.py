"""Roles and posting suspensions."""

from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import Select, func, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from dareecha.auth.models import Role, User
from dareecha.clock import get_current_time
from dareecha.errors import NotFoundError
from dareecha.moderation.audit import record_action
from dareecha.moderation.models import ModerationAction, ModerationActionType
from dareecha.moderation.schemas import Suspension
from dareecha.pagination import CursorTime, decode_cursor, split_page
from dareecha.profiles.models import Profile
from dareecha.schemas import Page

_SORT_KEY_ADAPTER: TypeAdapter[tuple[CursorTime, UUID]] = TypeAdapter(tuple[CursorTime, UUID])


def select_user_by_handle(handle: str) -> Select[User]:
    """`handle` may start with "@" and is matched regardless of letter case."""
    normalized_handle = handle.strip().removeprefix("@").lower()
    return select(User).join(Profile).where(func.lower(Profile.handle) == normalized_handle)


async def set_role(session: AsyncSession, *, user_id_or_handle: str, role: Role) -> User:
    try:
        statement = select(User).filter_by(id=UUID(user_id_or_handle))
    except ValueError:
        statement = select_user_by_handle(user_id_or_handle)
    user = await session.scalar(statement)
    if user is None:
        raise NotFoundError(f"no user has the id or handle {user_id_or_handle!r}")
    user.role = role
    return user


async def set_suspension(
    session: AsyncSession, *, moderator: User, user_id: UUID, is_suspended: bool, reason: str
) -> None:
    user = await session.get(
        User, user_id, with_for_update={"key_share": True}, populate_existing=True
    )
    if user is None:
        raise NotFoundError(f"user {user_id} does not exist")
    if (user.posting_suspended_at is not None) == is_suspended:
        return
    user.posting_suspended_at = get_current_time() if is_suspended else None
    record_action(
        session,
        moderator=moderator,
        action_type=(
            ModerationActionType.SUSPEND_USER
            if is_suspended
            else ModerationActionType.REINSTATE_USER
        ),
        affected_user_id=user_id,
        reason=reason,
    )


async def list_suspensions(
    session: AsyncSession, *, cursor: str | None, limit: int
) -> Page[Suspension]:
    latest_reason = (
        select(ModerationAction.reason)
        .where(
            ModerationAction.affected_user_id == User.id,
            ModerationAction.type == ModerationActionType.SUSPEND_USER,
        )
        .order_by(ModerationAction.created_at.desc())
        .limit(1)
        .label("reason")
    )
    statement = (
        select(
            User.id, Profile.handle, User.posting_suspended_at.label("suspended_at"), latest_reason
        )
        .outerjoin_from(User, Profile)
        .where(User.posting_suspended_at.is_not(None))
        .order_by(User.posting_suspended_at.desc(), User.id.desc())
        .limit(limit + 1)
    )
    if cursor:
        sort_key = decode_cursor(cursor, _SORT_KEY_ADAPTER)
        statement = statement.where(tuple_(User.posting_suspended_at, User.id) < sort_key)
    items, next_cursor = split_page(
        [Suspension.model_validate(row) for row in await session.execute(statement)],
        limit=limit,
        get_sort_key=lambda suspension: (suspension.suspended_at, suspension.id),
    )
    return Page[Suspension](items=list(items), next_cursor=next_cursor)
