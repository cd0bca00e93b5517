from typing import Annotated

from pydantic import AfterValidator, Field
from pydantic_core import PydanticCustomError

from dareecha.schemas import ApiModel, RequestModel
from dareecha.text import convert_digits_to_ascii


def _normalize_pin(text: str) -> str:
    pin = convert_digits_to_ascii(text)
    if not (pin.isascii() and pin.isdigit()):
        raise PydanticCustomError("invalid_pin", "Use digits only.")
    return pin


class PinInput(RequestModel):
    pin: Annotated[
        str, Field(min_length=4, max_length=6, repr=False), AfterValidator(_normalize_pin)
    ]


class PinGrant(ApiModel):
    """Send `pinToken` as the X-Pin-Token header of a protected request."""

    pin_token: str
