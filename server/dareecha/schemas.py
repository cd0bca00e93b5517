"""Base classes of every request and response body."""

import re
from typing import Generic, TypeVar

from pydantic import BaseModel, ConfigDict, ValidationInfo, field_validator
from pydantic.alias_generators import to_camel
from pydantic_core import PydanticCustomError

_UNSTORABLE_CHARACTERS = re.compile("[\x00\ud800-\udfff]")
_BLANK_CHARACTERS = (
    " \t\n\r\f\v\x85\u00a0\u061c\u2000\u2001\u2002\u2003\u2004\u2005\u2006\u2007\u2008\u2009\u200a"
    "\u200b\u200c\u200d\u200e\u200f\u2028\u2029\u202a\u202b\u202c\u202d\u202e\u202f\u205f\u2060"
    "\u2066\u2067\u2068\u2069\u3000\ufeff"
)

ItemT = TypeVar("ItemT")


class ApiModel(BaseModel):
    """Serializes to camelCase and reads snake_case attributes of database rows."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


def _clean_value(value: object) -> object:
    if not isinstance(value, str):
        return value
    if _UNSTORABLE_CHARACTERS.search(value):
        raise PydanticCustomError(
            "invalid_character", "This has a character that can't be saved. Type it again."
        )
    return value.replace("\r\n", "\n").strip(_BLANK_CHARACTERS)


class RequestModel(ApiModel):
    """Refuses unknown fields, trims strings, and reads a blank optional string as None."""

    model_config = ConfigDict(extra="forbid", from_attributes=False, hide_input_in_errors=True)

    @field_validator("*", mode="before")
    @classmethod
    def clean_field(cls, value: object, info: ValidationInfo) -> object:
        if isinstance(value, list):
            return [_clean_value(item) for item in value]
        cleaned_value = _clean_value(value)
        if cleaned_value == "" and cls.model_fields[info.field_name or ""].default is None:
            return None
        return cleaned_value


class Page(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None
