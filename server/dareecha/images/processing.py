"""Validates an uploaded image and re-encodes it. Every function here blocks."""

import struct
from contextlib import closing
from io import SEEK_END, BytesIO
from math import prod
from typing import BinaryIO

from PIL import ExifTags, Image, ImageOps, JpegImagePlugin, PngImagePlugin

from dareecha.errors import InvalidFieldError, PayloadTooLargeError
from dareecha.images.colors import convert_to_srgb, flatten_pixels
from dareecha.images.limits import (
    MAX_IMAGE_BYTES,
    MAX_IMAGE_EDGE_PIXELS,
    MAX_IMAGE_PIXELS,
    MAX_UNSUBSAMPLED_PROGRESSIVE_PIXELS,
)
from dareecha.images.paths import ImageSize

ProcessedImage = dict[ImageSize, bytes]

OUTPUT_EDGE_PIXELS: dict[ImageSize, int] = {"display": 1600, "thumbnail": 480}
JPEG_QUALITY = 80

_SIGNATURES = (b"\xff\xd8\xff", b"\x89PNG\r\n\x1a\n")
_CHROMA_SUBSAMPLING_420 = 2
_DECODING_ERRORS = (OSError, SyntaxError, ValueError, EOFError, struct.error)
_ERROR_MESSAGES = {
    "unsupported_image_type": "Use a JPEG or PNG image.",
    "damaged_image": "This image is damaged or incomplete. Pick another one.",
    "too_many_pixels": (
        f"Use an image of at most {MAX_IMAGE_PIXELS // 10**6} megapixels "
        f"({MAX_UNSUBSAMPLED_PROGRESSIVE_PIXELS // 10**6} for a progressive JPEG without 4:2:0 "
        f"subsampling) and {MAX_IMAGE_EDGE_PIXELS:,} pixels a side."
    ),
}

# By default, compressed PNG text chunks may expand to 64 MB.
PngImagePlugin.MAX_TEXT_MEMORY = 4 * 1024 * 1024


def _build_file_error(code: str) -> InvalidFieldError:
    return InvalidFieldError(field="file", code=code, message=_ERROR_MESSAGES[code])


def _validate_file(file: BinaryIO) -> None:
    byte_count = file.seek(0, SEEK_END)
    if byte_count > MAX_IMAGE_BYTES:
        raise PayloadTooLargeError(f"file has {byte_count} bytes; the limit is {MAX_IMAGE_BYTES}")
    file.seek(0)
    if not file.read(8).startswith(_SIGNATURES):
        raise _build_file_error("unsupported_image_type")


def _validate_size(image: Image.Image) -> None:
    is_unsubsampled_progressive = (
        "progressive" in image.info
        and JpegImagePlugin.get_sampling(image) != _CHROMA_SUBSAMPLING_420
    )
    max_pixel_count = (
        MAX_UNSUBSAMPLED_PROGRESSIVE_PIXELS if is_unsubsampled_progressive else MAX_IMAGE_PIXELS
    )
    if prod(image.size) > max_pixel_count or max(image.size) > MAX_IMAGE_EDGE_PIXELS:
        raise _build_file_error("too_many_pixels")


def _decode_display_image(file: BinaryIO) -> Image.Image:
    """Return upright sRGB pixels no larger than the display size."""
    max_size = (OUTPUT_EDGE_PIXELS["display"],) * 2
    with closing(Image.open(file, formats=("JPEG", "PNG"))) as source:
        _validate_size(source)
        # Lets the JPEG decoder skip detail that the display size cannot show.
        scale = max(1.0, max(source.size) / max_size[0])
        source.draft(None, (int(source.width / scale) or 1, int(source.height / scale) or 1))
        source.load()
        orientation = source.getexif().get(ExifTags.Base.Orientation, 1)
        icc_profile = source.info.get("icc_profile")
        image = flatten_pixels(source, reduction_factor=int(scale))
        if image is not source:
            source.close()
        image.thumbnail(max_size, Image.Resampling.LANCZOS)
        image = convert_to_srgb(image, icc_profile=icc_profile)
    image.info.clear()
    image.getexif()[ExifTags.Base.Orientation] = orientation
    ImageOps.exif_transpose(image, in_place=True)
    return image


def _encode_jpeg(image: Image.Image, *, max_edge_pixels: int) -> bytes:
    resized_image = image.copy()
    resized_image.thumbnail((max_edge_pixels, max_edge_pixels), Image.Resampling.LANCZOS)
    output = BytesIO()
    resized_image.save(output, "JPEG", quality=JPEG_QUALITY, optimize=True, progressive=True)
    return output.getvalue()


def process_image(file: BinaryIO) -> ProcessedImage:
    """Return one JPEG without metadata for each size, or raise an ApiError that names the cause."""
    _validate_file(file)
    try:
        image = _decode_display_image(file)
    except Image.DecompressionBombError as error:
        raise _build_file_error("too_many_pixels") from error
    except _DECODING_ERRORS as error:
        raise _build_file_error("damaged_image") from error
    return {
        size: _encode_jpeg(image, max_edge_pixels=max_edge_pixels)
        for size, max_edge_pixels in OUTPUT_EDGE_PIXELS.items()
    }
