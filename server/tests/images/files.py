from io import BytesIO

from PIL import Image


def encode_image(image, image_format="PNG", **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def build_jpeg(size=(320, 180)):
    return encode_image(Image.effect_noise(size, 40).convert("RGB"), "JPEG")
