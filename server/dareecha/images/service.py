import asyncio
from concurrent.futures import ThreadPoolExecutor
from pathlib import Path
from typing import BinaryIO
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dareecha.auth.locks import lock_user
from dareecha.auth.models import User
from dareecha.errors import InvalidFieldError
from dareecha.images.limits import MAX_DAILY_UPLOAD_COUNT
from dareecha.images.models import Image
from dareecha.images.processing import ProcessedImage, process_image
from dareecha.images.storage import write_image_files
from dareecha.quotas import require_daily_quota

# One thread, so that a worker holds one decoded image at a time, in one malloc arena.
_processing_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="image-processing")


async def _require_upload_quota(session: AsyncSession, *, user: User) -> None:
    await require_daily_quota(
        session,
        name="upload",
        is_own_row=Image.uploader_id == user.id,
        created_at=Image.created_at,
        max_row_count=MAX_DAILY_UPLOAD_COUNT,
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
