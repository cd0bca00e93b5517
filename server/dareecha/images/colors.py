"""Conversion of any JPEG or PNG pixel format to opaque 8-bit sRGB."""

from io import BytesIO
from math import ceil

from PIL import Image, ImageCms

_SRGB_PROFILE = ImageCms.createProfile("sRGB")
_STRIP_ROW_COUNT = 32


def _flatten_strip(strip: Image.Image) -> Image.Image:
    if strip.mode == "I;16":
        # convert() alone clips 16-bit samples at 255 instead of scaling them.
        return strip.point(lambda sample: sample / 257).convert("L")
    return Image.alpha_composite(Image.new("RGBA", strip.size, "white"), strip.convert("RGBA"))


def flatten_pixels(image: Image.Image, *, reduction_factor: int) -> Image.Image:
    """Return an 8-bit image without a palette, with any transparency composited over white.

    An image that needs conversion is converted and shrunk by `reduction_factor` in strips, which
    avoids a second full-size copy.
    """
    if image.mode in ("L", "RGB", "CMYK") and not image.has_transparency_data:
        return image
    width, height = (ceil(edge / reduction_factor) for edge in image.size)
    output = Image.new("RGB", (width, height))
    strip_height = _STRIP_ROW_COUNT * reduction_factor
    for top in range(0, image.height, strip_height):
        strip = image.crop((0, top, image.width, min(top + strip_height, image.height)))
        output.paste(_flatten_strip(strip).reduce(reduction_factor), (0, top // reduction_factor))
    return output


def convert_to_srgb(image: Image.Image, *, icc_profile: bytes | None) -> Image.Image:
    """Apply `icc_profile`. Like a browser, ignore one that is corrupt or for another mode."""
    if not icc_profile:
        return image.convert("RGB")
    try:
        source_profile = ImageCms.getOpenProfile(BytesIO(icc_profile))
        transform = ImageCms.buildTransform(source_profile, _SRGB_PROFILE, image.mode, "RGB")
    except ImageCms.PyCMSError:
        return image.convert("RGB")
    return transform.apply(image)
