from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from dareecha.moderation.models import ModerationAction
from dareecha.moderation.schemas import AccountReference, HistoryEntry
from dareecha.pagination import CursorTime, decode_cursor, split_page
from dareecha.profiles.models import Profile
from dareecha.schemas import Page

_SORT_KEY_ADAPTER: TypeAdapter[tuple[CursorTime, UUID]] = TypeAdapter(tuple[CursorTime, UUID])


def _build_account_reference(user_id: UUID | None, handle: str | None) -> AccountReference | None:
    return AccountReference(id=user_id, handle=handle) if user_id else None


async def list_history(
    session: AsyncSession, *, cursor: str | None, limit: int
) -> Page[HistoryEntry]:
    moderator_profile = aliased(Profile)
    statement = (
        select(ModerationAction, moderator_profile.handle, Profile.handle)
        .outerjoin(moderator_profile, moderator_profile.user_id == ModerationAction.moderator_id)
        .outerjoin(Profile, Profile.user_id == ModerationAction.affected_user_id)
        .order_by(ModerationAction.created_at.desc(), ModerationAction.id.desc())
        .limit(limit + 1)
    )
    if cursor:
        sort_key = decode_cursor(cursor, _SORT_KEY_ADAPTER)
        statement = statement.where(
            tuple_(ModerationAction.created_at, ModerationAction.id) < sort_key
        )
    entries = [
        HistoryEntry(
            id=action.id,
            type=action.type,
            moderator=_build_account_reference(action.moderator_id, moderator_handle),
            affected_user=_build_account_reference(action.affected_user_id, affected_handle),
            target_id=action.target_id,
            target_name=action.target_name,
            reason=action.reason,
            created_at=action.created_at,
        )
        for action, moderator_handle, affected_handle in await session.execute(statement)
    ]
    items, next_cursor = split_page(
        entries, limit=limit, get_sort_key=lambda entry: (entry.created_at, entry.id)
    )
    return Page[HistoryEntry](items=list(items), next_cursor=next_cursor)
