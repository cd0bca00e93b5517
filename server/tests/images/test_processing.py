from io import BytesIO

import pytest
from PIL import ExifTags, Image, ImageCms

from dareecha.errors import InvalidFieldError, PayloadTooLargeError
from dareecha.images.limits import MAX_IMAGE_BYTES
from dareecha.images.processing import process_image
from tests.images.files import build_jpeg, encode_image

SIZE = (64, 32)
RED = (255, 0, 0)
WHITE = (255, 255, 255)
HEIC_HEADER = b"\x00\x00\x00\x18ftypheic\x00\x00\x00\x00mif1heic"


def decode_output(content, size="display"):
    return Image.open(BytesIO(process_image(BytesIO(content))[size]))


def get_refusal_code(content):
    with pytest.raises(InvalidFieldError) as error:
        process_image(BytesIO(content))
    return error.value.body.field_errors[0].code


@pytest.mark.parametrize(
    ("size", "expected_size"), [("display", (1600, 900)), ("thumbnail", (480, 270))]
)
def test_large_image_is_scaled_down(size, expected_size):
    content = encode_image(Image.new("RGB", (3840, 2160)), "JPEG")

    assert decode_output(content, size).size == expected_size


def test_large_transparent_image_is_flattened_to_its_last_row():
    output = decode_output(encode_image(Image.new("LA", (3301, 401), (0, 0))))

    assert min(output.convert("L").getextrema()) >= 250


def test_small_image_is_not_enlarged():
    assert decode_output(build_jpeg(SIZE)).size == SIZE


def test_one_pixel_high_image_is_accepted():
    assert decode_output(build_jpeg((8000, 1))).size == (1600, 1)


@pytest.mark.parametrize(
    ("image", "image_format", "options", "expected_color"),
    [
        (Image.new("CMYK", SIZE, (0, 255, 255, 0)), "JPEG", {}, RED),
        (Image.new("L", SIZE, 90), "JPEG", {}, (90, 90, 90)),
        (Image.new("RGB", SIZE, RED), "JPEG", {"icc_profile": b"corrupt"}, RED),
        (Image.new("P", SIZE, RED), "PNG", {}, RED),
        (Image.new("P", SIZE, RED), "PNG", {"transparency": 0}, WHITE),
        (Image.new("RGB", SIZE, RED), "PNG", {"transparency": RED}, WHITE),
        (Image.new("RGBA", SIZE, (0, 0, 0, 0)), "PNG", {}, WHITE),
        (Image.new("RGBA", SIZE, (*RED, 128)), "PNG", {}, (255, 127, 127)),
        (Image.new("LA", SIZE, (0, 0)), "PNG", {}, WHITE),
        (Image.new("1", SIZE, 1), "PNG", {}, WHITE),
        (Image.new("I;16", SIZE, 32896), "PNG", {}, (128, 128, 128)),
    ],
)
def test_pixel_format_keeps_its_appearance(image, image_format, options, expected_color):
    output = decode_output(encode_image(image, image_format, **options))

    assert output.getpixel((10, 10)) == pytest.approx(expected_color, abs=3)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG"])
def test_exif_orientation_is_applied(image_format):
    image = Image.new("RGB", SIZE, WHITE)
    image.paste(RED, (0, 0, 32, 32))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    output = decode_output(encode_image(image, image_format, exif=exif))

    assert output.size == (32, 64)
    assert output.getpixel((24, 8)) == pytest.approx(RED, abs=5)


def test_metadata_is_removed():
    exif = Image.Exif()
    exif[ExifTags.Base.Artist] = "private"
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitudeRef: "N"}
    content = encode_image(
        Image.new("RGB", SIZE),
        "JPEG",
        exif=exif,
        comment="private",
        xmp=b"private",
        icc_profile=ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes(),
    )

    assert [marker for marker, _ in decode_output(content).applist] == ["APP0"]


@pytest.mark.parametrize(
    "content", [HEIC_HEADER, b"", b"<svg/>", encode_image(Image.new("RGB", SIZE), "GIF")]
)
def test_other_formats_are_refused(content):
    assert get_refusal_code(content) == "unsupported_image_type"


@pytest.mark.parametrize("image_format", ["JPEG", "PNG"])
@pytest.mark.parametrize("byte_count", [12, 2000])
def test_truncated_file_is_refused(image_format, byte_count):
    content = encode_image(Image.effect_noise((320, 180), 40), image_format)

    assert get_refusal_code(content[:byte_count]) == "damaged_image"


@pytest.mark.parametrize("size", [(4000, 3251), (10001, 1), (14000, 14000)])
def test_pixel_limit_is_checked_before_decoding(size):
    header = encode_image(Image.new("1", size))[:100]

    assert get_refusal_code(header) == "too_many_pixels"


def test_file_at_the_byte_limit_is_accepted():
    assert decode_output(build_jpeg(SIZE).ljust(MAX_IMAGE_BYTES, b"\0")).size == SIZE


def test_file_over_the_byte_limit_is_refused():
    with pytest.raises(PayloadTooLargeError):
        process_image(BytesIO(build_jpeg().ljust(MAX_IMAGE_BYTES + 1, b"\0")))


@pytest.mark.parametrize(("mode", "options"), [("CMYK", {}), ("RGB", {"subsampling": "4:4:4"})])
def test_unsubsampled_progressive_jpeg_over_6_megapixels_is_refused(mode, options):
    content = encode_image(Image.new(mode, (3000, 2001)), "JPEG", progressive=True, **options)

    assert get_refusal_code(content) == "too_many_pixels"


def test_subsampled_progressive_jpeg_over_6_megapixels_is_accepted():
    content = encode_image(Image.new("RGB", (3200, 2000)), "JPEG", progressive=True)

    assert decode_output(content).size == (1600, 1000)
