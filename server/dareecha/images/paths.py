"""File names and URLs of stored images. Every image is stored as two JPEG files."""

import re
from typing import Literal
from uuid import UUID

ImageSize = Literal["display", "thumbnail"]

FILE_NAME_PATTERN = re.compile(r"[0-9a-f]{32}-(display|thumbnail)\.jpg")


def build_file_name(image_id: UUID, size: ImageSize) -> str:
    return f"{image_id.hex}-{size}.jpg"


def build_image_url(base_url: str, image_id: UUID | None, size: ImageSize) -> str | None:
    return f"{base_url}/media/{build_file_name(image_id, size)}" if image_id else None
