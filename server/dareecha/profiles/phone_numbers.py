"""Converts a phone number, as people type or paste it, to E.164."""

import re

from pydantic_core import PydanticCustomError

from dareecha.text import normalize_text

PAKISTAN_PREFIX = "+92"

_SEPARATORS = re.compile(r"[\s().\-\u2010-\u2015]")
# An optional country code and trunk zero, then a mobile or a landline number.
_PAKISTANI_NUMBER = re.compile(r"(?:\+?92)?0?(3[0-9]{9}|[24-9][0-9]{8,9})")
_INTERNATIONAL_NUMBER = re.compile(r"\+[1-9][0-9]{7,14}")


def normalize_phone_number(text: str) -> str:
    """Return `text` in E.164. A number without a country code is read as Pakistani."""
    number = re.sub("^00", "+", _SEPARATORS.sub("", normalize_text(text)))
    if pakistani_number := _PAKISTANI_NUMBER.fullmatch(number):
        return f"{PAKISTAN_PREFIX}{pakistani_number[1]}"
    if _INTERNATIONAL_NUMBER.fullmatch(number) and not number.startswith(PAKISTAN_PREFIX):
        return number
    raise PydanticCustomError("invalid_phone", "Enter a full phone number, like 0300 1234567.")
