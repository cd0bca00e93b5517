"""The daily job. It is idempotent, and an advisory lock admits one run at a time."""

import asyncio
from pathlib import Path
from typing import NamedTuple

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from dareecha.images.storage import delete_image_files
from dareecha.jobs.expiry import archive_expired_opportunities, reject_expired_submissions
from dareecha.jobs.retention import (
    delete_idle_sessions,
    delete_old_notifications,
    delete_unused_images,
)

# Any constant that no other advisory lock in the database uses.
DAILY_JOB_LOCK_KEY = 0x6461696C79


class DailyJobResult(NamedTuple):
    archived_count: int
    rejected_count: int
    deleted_image_count: int


async def try_lock_daily_job(session: AsyncSession) -> bool:
    """Take the lock until the transaction ends, or return False if another process holds it."""
    return bool(await session.scalar(select(func.pg_try_advisory_xact_lock(DAILY_JOB_LOCK_KEY))))


async def run_daily_job(session: AsyncSession, *, media_directory: Path) -> DailyJobResult:
    """Wait for the lock, run every step and commit."""
    await session.execute(select(func.pg_advisory_xact_lock(DAILY_JOB_LOCK_KEY)))
    await delete_old_notifications(session)
    await delete_idle_sessions(session)
    image_ids = await delete_unused_images(session)
    archived_count = await archive_expired_opportunities(session)
    rejected_count = await reject_expired_submissions(session)
    await session.commit()
    await asyncio.to_thread(
        delete_image_files, media_directory=media_directory, image_ids=image_ids
    )
    return DailyJobResult(archived_count, rejected_count, len(image_ids))
