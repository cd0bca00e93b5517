"""Request bodies. Error messages here are shown to users."""

import re
from datetime import date
from typing import Annotated

from pydantic import AfterValidator, BeforeValidator, Field, ValidationInfo, field_validator
from pydantic_core import PydanticCustomError

from dareecha.clock import get_pakistan_date
from dareecha.fields import CalendarDate, HttpsUrl, SingleLine, remove_duplicate_tags
from dareecha.locations.schemas import CitySlug, DistrictSlug
from dareecha.profiles.enums import EducationLevel, Gender
from dareecha.profiles.phone_numbers import normalize_phone_number
from dareecha.profiles.schemas import Visibility
from dareecha.schemas import RequestModel
from dareecha.text import convert_digits_to_ascii

HANDLE_PATTERN = "^[A-Za-z0-9_]+$"


def _clean_handle(value: object) -> object:
    if not isinstance(value, str):
        return value
    return convert_digits_to_ascii(value).strip().removeprefix("@")


def _validate_handle(handle: str) -> str:
    if not re.fullmatch(HANDLE_PATTERN, handle):
        raise PydanticCustomError("invalid_handle", "Use only English letters, digits and _")
    return handle


def _validate_display_name(display_name: str) -> str:
    if not any(character.isalpha() for character in display_name):
        raise PydanticCustomError("invalid_name", "Enter your name in letters.")
    return display_name


def _validate_dob(dob: date) -> date:
    if dob >= get_pakistan_date():
        raise PydanticCustomError("dob_not_past", "Pick a date in the past.")
    return dob


Handle = Annotated[
    str,
    Field(min_length=3, max_length=20, json_schema_extra={"pattern": HANDLE_PATTERN}),
    BeforeValidator(_clean_handle),
    AfterValidator(_validate_handle),
]
DisplayName = Annotated[
    str, Field(min_length=1, max_length=80), SingleLine, AfterValidator(_validate_display_name)
]
Phone = Annotated[str, Field(max_length=40), AfterValidator(normalize_phone_number)]
Interest = Annotated[str, Field(min_length=1, max_length=30), SingleLine]
Interests = Annotated[list[Interest], Field(max_length=20), AfterValidator(remove_duplicate_tags)]
Year = Annotated[int, Field(ge=1950, le=2100)]


class EducationInput(RequestModel):
    """`endYear` is null, or the expected year, while the course is in progress."""

    institution: Annotated[str, Field(min_length=1, max_length=120), SingleLine]
    level: EducationLevel
    field: Annotated[str, Field(max_length=80), SingleLine] = ""
    start_year: Year
    end_year: Year | None = None

    @field_validator("end_year")
    @classmethod
    def validate_year_order(cls, end_year: int | None, info: ValidationInfo) -> int | None:
        if end_year is not None and end_year < info.data.get("start_year", end_year):
            raise PydanticCustomError("year_order", "The end year is before the start year.")
        return end_year


class SocialLinkInput(RequestModel):
    platform: Annotated[str, Field(min_length=1, max_length=30), SingleLine]
    url: HttpsUrl


class ProfileInput(RequestModel):
    """The whole profile: an omitted field is cleared. `interests` holds categories and tags."""

    handle: Handle
    display_name: DisplayName
    dob: Annotated[CalendarDate, AfterValidator(_validate_dob)] | None = None
    gender: Gender | None = None
    city: CitySlug
    domicile_district: DistrictSlug | None = None
    education: list[EducationInput] = Field(default=[], max_length=10)
    interests: Interests = Field(default=[])
    phone: Phone | None = None
    socials: list[SocialLinkInput] = Field(default=[], max_length=6)
    visibility: Visibility = Visibility()
