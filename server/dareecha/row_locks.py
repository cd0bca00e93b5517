"""Row locks, in an order that keeps simultaneous transactions from waiting for each other.

A transaction locks in this order: the acting user, opportunities, organizations, published
records. It locks several rows of one table in the order of their ids.
"""

from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute


async def lock_rows(
    session: AsyncSession, *, id_column: InstrumentedAttribute[UUID], condition: ColumnElement[bool]
) -> list[UUID]:
    """Lock the rows that match `condition` and return their ids. UPDATE alone has no order."""
    statement = select(id_column).where(condition).order_by(id_column)
    return list(await session.scalars(statement.with_for_update(key_share=True)))
