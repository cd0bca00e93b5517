from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import structlog
from apscheduler.schedulers.asyncio import AsyncIOScheduler
from apscheduler.triggers.cron import CronTrigger

from dareecha.clock import PAKISTAN_TIME_ZONE, get_current_time
from dareecha.jobs.daily import run_daily_job, try_lock_daily_job
from dareecha.jobs.sessions import open_job_session
from dareecha.settings import Settings

DAILY_TRIGGER = CronTrigger(hour=0, minute=5, timezone=PAKISTAN_TIME_ZONE)

logger = structlog.get_logger()


async def run_scheduled_job(settings: Settings) -> None:
    """Run the daily job unless another worker is running it."""
    try:
        async with open_job_session(settings.database_url) as session:
            if await try_lock_daily_job(session):
                result = await run_daily_job(session, media_directory=settings.media_directory)
                logger.info("daily_job_finished", **result._asdict())
    except Exception:
        logger.exception("daily_job_failed")


@asynccontextmanager
async def run_scheduler(settings: Settings) -> AsyncIterator[None]:
    """Run the daily job in the background now and after every midnight in Pakistan."""
    scheduler = AsyncIOScheduler(timezone=PAKISTAN_TIME_ZONE)
    scheduler.add_job(
        run_scheduled_job,
        DAILY_TRIGGER,
        args=[settings],
        next_run_time=get_current_time(),
        # The default skips a run that starts more than one second late.
        misfire_grace_time=None,
    )
    scheduler.start()
    try:
        yield
    finally:
        scheduler.shutdown()
