import asyncio
from concurrent.futures import ThreadPoolExecutor
from pathlib import Path
from typing import BinaryIO
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from dareecha.auth.locks import lock_user
from dareecha.auth.models import User
from dareecha.clock import get_pakistan_day_start
from dareecha.errors import InvalidFieldError, QuotaExceededError
from dareecha.images.limits import MAX_DAILY_UPLOAD_COUNT
from dareecha.images.models import Image
from dareecha.images.processing import ProcessedImage, process_image
from dareecha.images.storage import write_image_files

# One thread, so that a worker holds one decoded image at a time, in one malloc arena.
_processing_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="image-processing")


async def _require_upload_quota(session: AsyncSession, *, user: User) -> None:
    upload_count = await session.scalar(
        select(func.count()).where(
            Image.uploader_id == user.id, Image.created_at >= get_pakistan_day_start()
        )
    )
    if (upload_count or 0) >= MAX_DAILY_UPLOAD_COUNT:
        raise QuotaExceededError(
            f"daily limit of {MAX_DAILY_UPLOAD_COUNT} uploads is reached",
            code="upload_quota_exceeded",
        )


async def store_image(
    session: AsyncSession, *, uploader_id: UUID | None, image: ProcessedImage, media_directory: Path
) -> Image:
    row = Image(uploader_id=uploader_id)
    session.add(row)
    await session.flush()
    await asyncio.to_thread(
        write_image_files, media_directory=media_directory, image_id=row.id, image=image
    )
    return row


async def create_image(
    session: AsyncSession, *, user: User, file: BinaryIO, media_directory: Path
) -> Image:
    await _require_upload_quota(session, user=user)
    # Returns the connection to the pool while the upload waits for the processing thread.
    await session.commit()
    loop = asyncio.get_running_loop()
    image = await loop.run_in_executor(_processing_executor, process_image, file)

    await lock_user(session, user=user)
    await _require_upload_quota(session, user=user)
    return await store_image(
        session, uploader_id=user.id, image=image, media_directory=media_directory
    )


async def require_own_image(
    session: AsyncSession, *, user: User, image_id: UUID, field: str = "imageId"
) -> None:
    """Raise a field error unless `user` uploaded `image_id`. The row lock blocks its deletion."""
    owned_image_id = await session.scalar(
        select(Image.id)
        .where(Image.id == image_id, Image.uploader_id == user.id)
        .with_for_update(read=True, key_share=True)
    )
    if owned_image_id is None:
        raise InvalidFieldError(
            field=field,
            code="unknown_image",
            message="This image is no longer available. Add it again.",
        )
