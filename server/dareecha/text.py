"""Text normalization for comparing and searching. Stored text keeps its original form."""

import re
import unicodedata

# Latin accents, Arabic-script vowel marks, tatweel, and zero-width and direction controls.
_IGNORED_CHARACTERS = re.compile(
    "[\u0300-\u036f\u0610-\u061a\u0640\u064b-\u065f\u0670\u06d6-\u06ed"
    "\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]"
)
_ASCII_DIGITS = str.maketrans("۰۱۲۳۴۵۶۷۸۹٠١٢٣٤٥٦٧٨٩", "0123456789" * 2)
_URDU_LETTERS = str.maketrans(
    {
        "\u0643": "\u06a9",  # Arabic kaf
        "\u064a": "\u06cc",  # Arabic yeh
        "\u0649": "\u06cc",  # alef maksura
        "\u0647": "\u06c1",  # Arabic heh
        "\u06d5": "\u06c1",  # ae
        "\u0629": "\u06c1",  # teh marbuta
        "\u06c3": "\u06c1",  # teh marbuta goal
    }
)


def convert_digits_to_ascii(text: str) -> str:
    return text.translate(_ASCII_DIGITS)


def normalize_text(text: str) -> str:
    """Fold case, diacritics, hamza, digits and Arabic letter variants. The length may change."""
    decomposed_text = unicodedata.normalize("NFKD", text).casefold()
    return convert_digits_to_ascii(_IGNORED_CHARACTERS.sub("", decomposed_text)).translate(
        _URDU_LETTERS
    )
