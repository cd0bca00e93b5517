from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dareecha.opportunities.projections import (
    SELECT_DETAILS,
    build_detail,
    build_open_condition,
    published,
)
from dareecha.sync.schemas import SyncBatch, SyncManifest

MANIFEST_SIZE = 500

_NEWEST_FIRST = (published.approved_at.desc(), published.id.desc())


async def build_manifest(session: AsyncSession) -> SyncManifest:
    rows = await session.execute(
        select(published.id, published.revision)
        .where(build_open_condition())
        .order_by(*_NEWEST_FIRST)
        .limit(MANIFEST_SIZE)
    )
    return SyncManifest.model_validate({"items": rows.all()})


async def build_batch(
    session: AsyncSession, *, opportunity_ids: list[UUID], base_url: str
) -> SyncBatch:
    rows = await session.execute(
        SELECT_DETAILS.where(build_open_condition(), published.id.in_(opportunity_ids)).order_by(
            *_NEWEST_FIRST
        )
    )
    return SyncBatch(items=[build_detail(row, base_url=base_url) for row in rows])
