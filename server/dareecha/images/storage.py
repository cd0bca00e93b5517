"""The image files in MEDIA_DIRECTORY. Every function here blocks."""

from collections.abc import Iterable
from contextlib import suppress
from pathlib import Path
from typing import get_args
from uuid import UUID

import structlog

from dareecha.errors import ServiceUnavailableError
from dareecha.images.paths import ImageSize, build_file_name
from dareecha.images.processing import ProcessedImage

logger = structlog.get_logger()


def delete_image_files(*, media_directory: Path, image_ids: Iterable[UUID]) -> None:
    for image_id in image_ids:
        for size in get_args(ImageSize):
            (media_directory / build_file_name(image_id, size)).unlink(missing_ok=True)


def write_image_files(*, media_directory: Path, image_id: UUID, image: ProcessedImage) -> None:
    """Write every size, or leave no file and raise ServiceUnavailableError."""
    try:
        media_directory.mkdir(parents=True, exist_ok=True)
        for size, content in image.items():
            (media_directory / build_file_name(image_id, size)).write_bytes(content)
    except OSError as error:
        logger.error("image_write_failed", media_directory=str(media_directory), error=str(error))
        with suppress(OSError):
            delete_image_files(media_directory=media_directory, image_ids=[image_id])
        raise ServiceUnavailableError(
            f"MEDIA_DIRECTORY is not writable: {error.strerror}", code="storage_unavailable"
        ) from error
