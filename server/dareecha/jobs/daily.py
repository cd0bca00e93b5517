"""The daily job. It is idempotent, and an advisory lock admits one run at a time."""

import asyncio
from pathlib import Path
from typing import NamedTuple

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from dareecha.clock import get_pakistan_date
from dareecha.images.storage import delete_image_files
from dareecha.jobs.expiry import archive_expired_opportunities, reject_expired_submissions
from dareecha.jobs.retention import (
    delete_idle_sessions,
    delete_old_notifications,
    delete_unused_images,
)
from dareecha.opportunities.enums import OpportunityStatus
from dareecha.opportunities.models import Opportunity, PublishedOpportunity
from dareecha.row_locks import lock_rows

# Any constant that no other advisory lock in the database uses.
DAILY_JOB_LOCK_KEY = 0x6461696C79


class DailyJobResult(NamedTuple):
    archived_count: int
    rejected_count: int
    deleted_image_count: int


async def try_lock_daily_job(session: AsyncSession) -> bool:
    """Take the lock until the transaction ends, or return False if another process holds it."""
    return bool(await session.scalar(select(func.pg_try_advisory_xact_lock(DAILY_JOB_LOCK_KEY))))


async def _lock_expired_opportunities(session: AsyncSession) -> None:
    """Take the row locks of archiving and rejecting at once, which keeps them in id order."""
    is_expired = Opportunity.status.in_([OpportunityStatus.LIVE, OpportunityStatus.PENDING]) & (
        Opportunity.deadline < get_pakistan_date()
    )
    await lock_rows(session, id_column=Opportunity.id, condition=is_expired)
    has_expired = PublishedOpportunity.id.in_(select(Opportunity.id).where(is_expired))
    await lock_rows(session, id_column=PublishedOpportunity.id, condition=has_expired)


async def run_daily_job(session: AsyncSession, *, media_directory: Path) -> DailyJobResult:
    """Wait for the lock, run every step and commit."""
    await session.execute(select(func.pg_advisory_xact_lock(DAILY_JOB_LOCK_KEY)))
    await _lock_expired_opportunities(session)
    archived_count = await archive_expired_opportunities(session)
    rejected_count = await reject_expired_submissions(session)
    # These skip locked rows, so the job waits for no request that could be waiting for it.
    await delete_old_notifications(session)
    await delete_idle_sessions(session)
    image_ids = await delete_unused_images(session)
    await session.commit()
    await asyncio.to_thread(
        delete_image_files, media_directory=media_directory, image_ids=image_ids
    )
    return DailyJobResult(archived_count, rejected_count, len(image_ids))
