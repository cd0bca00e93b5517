"""Every write is idempotent, because phones replay changes whose response they did not get."""

from uuid import UUID

from sqlalchemy import delete, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from dareecha.auth.locks import lock_user
from dareecha.auth.models import User
from dareecha.clock import get_current_time
from dareecha.errors import ConflictError
from dareecha.opportunities.projections import SELECT_DETAILS, build_detail, published
from dareecha.opportunities.service import get_published_opportunity
from dareecha.saved_items.models import SavedItem
from dareecha.saved_items.schemas import MAX_SAVED_ITEM_COUNT, SavedOpportunity


async def list_saved_items(
    session: AsyncSession, *, user: User, base_url: str
) -> list[SavedOpportunity]:
    rows = await session.execute(
        SELECT_DETAILS.add_columns(SavedItem.saved_at, SavedItem.applied_at)
        .join(SavedItem, SavedItem.opportunity_id == published.id)
        .where(SavedItem.user_id == user.id)
        .order_by(published.deadline, published.id)
    )
    return [
        SavedOpportunity(
            opportunity=build_detail(row, base_url=base_url),
            saved_at=row.saved_at,
            applied_at=row.applied_at,
        )
        for row in rows
    ]


async def _require_capacity(session: AsyncSession, *, user: User) -> None:
    item_count = await session.execute(select(func.count()).where(SavedItem.user_id == user.id))
    if item_count.scalar_one() >= MAX_SAVED_ITEM_COUNT:
        # Not 429, which tells a phone that the same request will succeed later.
        raise ConflictError(
            f"user {user.id} has the maximum of {MAX_SAVED_ITEM_COUNT} saved items",
            code="saved_limit_reached",
        )


async def save_opportunity(
    session: AsyncSession, *, user: User, opportunity_id: UUID, mark_applied: bool, base_url: str
) -> SavedOpportunity:
    """Save a once-approved opportunity. An existing `saved_at` or `applied_at` is kept."""
    opportunity = await get_published_opportunity(
        session, opportunity_id=opportunity_id, base_url=base_url
    )
    await lock_user(session, user=user)
    item = await session.get(SavedItem, (user.id, opportunity_id), with_for_update=True)
    if item is None:
        await _require_capacity(session, user=user)
        item = SavedItem(user_id=user.id, opportunity_id=opportunity_id)
        session.add(item)
    if mark_applied and item.applied_at is None:
        item.applied_at = get_current_time()
    await session.flush()
    return SavedOpportunity(
        opportunity=opportunity, saved_at=item.saved_at, applied_at=item.applied_at
    )


async def clear_applied_mark(session: AsyncSession, *, user: User, opportunity_id: UUID) -> None:
    await session.execute(
        update(SavedItem)
        .where(SavedItem.user_id == user.id, SavedItem.opportunity_id == opportunity_id)
        .values(applied_at=None)
    )


async def delete_saved_item(session: AsyncSession, *, user: User, opportunity_id: UUID) -> None:
    await session.execute(
        delete(SavedItem).where(
            SavedItem.user_id == user.id, SavedItem.opportunity_id == opportunity_id
        )
    )
