from datetime import datetime

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from dareecha.clock import get_pakistan_day_start
from dareecha.errors import QuotaExceededError


async def require_daily_quota(
    session: AsyncSession,
    *,
    name: str,
    is_own_row: ColumnElement[bool],
    created_at: InstrumentedAttribute[datetime],
    max_row_count: int,
) -> None:
    """Raise "<name>_quota_exceeded" if `max_row_count` rows were created today in Pakistan.

    Call after `lock_user`, so that simultaneous requests count each other's rows.
    """
    row_count = await session.execute(
        select(func.count()).where(is_own_row, created_at >= get_pakistan_day_start())
    )
    if row_count.scalar_one() >= max_row_count:
        raise QuotaExceededError(
            f"daily {name} quota of {max_row_count} is reached", code=f"{name}_quota_exceeded"
        )
