from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from dareecha.database import DatabaseSession
from dareecha.pagination import MAX_PAGE_SIZE
from dareecha.settings import AppSettings
from dareecha.sync.schemas import SyncBatch, SyncManifest
from dareecha.sync.service import build_batch, build_manifest

router = APIRouter(prefix="/sync", tags=["sync"])


@router.get("/manifest")
async def get_sync_manifest(session: DatabaseSession) -> SyncManifest:
    """List the newest open opportunities. Answers 304 when If-None-Match has the current ETag."""
    return await build_manifest(session)


@router.get("/opportunities")
async def list_sync_opportunities(
    session: DatabaseSession,
    settings: AppSettings,
    opportunity_ids: Annotated[list[UUID], Query(alias="id", max_length=MAX_PAGE_SIZE)],
) -> SyncBatch:
    """Return the full text of each requested opportunity that is still open."""
    return await build_batch(
        session, opportunity_ids=opportunity_ids, base_url=settings.public_base_url
    )
