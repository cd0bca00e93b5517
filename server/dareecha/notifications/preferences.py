from collections.abc import Mapping
from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from dareecha.notifications.models import NotificationPreference
from dareecha.notifications.schemas import NotificationPreferences, NotificationPreferencesInput


async def _upsert_preference(
    session: AsyncSession, user_id: UUID, values: Mapping[str, object]
) -> None:
    await session.execute(
        insert(NotificationPreference)
        .values(user_id=user_id, **values)
        .on_conflict_do_update(index_elements=["user_id"], set_=values)
    )


async def get_preferences(session: AsyncSession, *, user_id: UUID) -> NotificationPreferences:
    row = await session.get(NotificationPreference, user_id)
    if row is None:
        return NotificationPreferences(categories=[], cities=[], account_updates=True)
    return NotificationPreferences.model_validate(row)


async def save_preferences(
    session: AsyncSession, *, user_id: UUID, preferences: NotificationPreferencesInput
) -> NotificationPreferences:
    await _upsert_preference(session, user_id, preferences.model_dump(mode="json", by_alias=False))
    return NotificationPreferences.model_validate(preferences)


async def save_device_token(
    session: AsyncSession, *, user_id: UUID, device_token: str | None
) -> None:
    """An installation belongs to one account: the one that registered it last."""
    if device_token is not None:
        await session.execute(select(func.pg_advisory_xact_lock(func.hashtext(device_token))))
        await session.execute(
            update(NotificationPreference)
            .where(NotificationPreference.device_token == device_token)
            .values(device_token=None)
        )
    await _upsert_preference(session, user_id, {"device_token": device_token})
