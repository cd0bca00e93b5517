"""Draws the sample posters and logos."""

import textwrap
from io import BytesIO
from pathlib import Path

from PIL import Image, ImageDraw, ImageFont

FONT_PATH = (
    Path(__file__).parents[2]
    / "node_modules/@expo-google-fonts/plus-jakarta-sans/700Bold/PlusJakartaSans_700Bold.ttf"
)
POSTER_SIZE = (960, 540)
LOGO_SIZE = 256
GOLD = "#FCD34D"
DARK_RIDGE = [(0, 470), (130, 420), (330, 480), (560, 400), (700, 450), (840, 370), (960, 430)]
LIGHT_RIDGE = [(380, 480), (640, 310), (740, 380), (860, 250), (960, 340)]


def _encode_jpeg(image: Image.Image) -> bytes:
    buffer = BytesIO()
    image.save(buffer, "JPEG", quality=92)
    return buffer.getvalue()


def draw_poster(*, title: str, organizer: str, color: str) -> bytes:
    width, height = POSTER_SIZE
    image = Image.new("RGB", POSTER_SIZE, color)
    canvas = ImageDraw.Draw(image, "RGBA")
    canvas.circle((790, 220), 78, fill=GOLD)
    canvas.polygon([*LIGHT_RIDGE, (width, height), (380, height)], fill=color)
    canvas.polygon([*LIGHT_RIDGE, (width, height), (380, height)], fill="#FFFFFF38")
    canvas.polygon([*DARK_RIDGE, (width, height), (0, height)], fill="#0F172A")
    for x in range(20, width, 40):
        canvas.regular_polygon((x, height - 28, 10), 4, rotation=45, fill=GOLD)

    headline = textwrap.fill(title, width=20, max_lines=3, placeholder="…")
    canvas.text((56, 110), organizer.upper(), font=ImageFont.truetype(FONT_PATH, 24), fill=GOLD)
    canvas.text((56, 156), headline, font=ImageFont.truetype(FONT_PATH, 56), fill="white")
    return _encode_jpeg(image)


def draw_logo(*, name: str, color: str) -> bytes:
    center = LOGO_SIZE // 2
    image = Image.new("RGB", (LOGO_SIZE, LOGO_SIZE), color)
    canvas = ImageDraw.Draw(image)
    canvas.regular_polygon((center, center, 108), 4, rotation=45, fill=GOLD)
    canvas.regular_polygon((center, center, 94), 4, rotation=45, fill="white")
    font = ImageFont.truetype(FONT_PATH, 84)
    canvas.text((center, center), name[0], font=font, fill=color, anchor="mm")
    return _encode_jpeg(image)
