"""Response bodies."""

from datetime import date
from typing import Annotated, TypeVar

from pydantic import ConfigDict, Field
from pydantic.json_schema import SkipJsonSchema

from dareecha.profiles.enums import EducationLevel, Gender
from dareecha.schemas import ApiModel

ValueT = TypeVar("ValueT")
OmittedIfNone = Annotated[
    ValueT | SkipJsonSchema[None], Field(exclude_if=lambda value: value is None)
]


class EducationEntry(ApiModel):
    institution: str
    level: EducationLevel
    field: str
    start_year: int
    end_year: int | None


class SocialLink(ApiModel):
    platform: str
    url: str


class Visibility(ApiModel):
    """The fields that can be public. Each is private unless it is true here."""

    model_config = ConfigDict(extra="forbid", strict=True)

    display_name: bool = False
    city: bool = False
    education: bool = False
    dob: bool = False
    gender: bool = False
    interests: bool = False
    phone: bool = False
    socials: bool = False


class PublicProfile(ApiModel):
    """What anyone with the link sees. A private or empty field is absent."""

    model_config = ConfigDict(json_schema_serialization_defaults_required=False)

    public_code: str
    handle: str
    display_name: OmittedIfNone[str] = None
    city: OmittedIfNone[str] = None
    education: OmittedIfNone[list[EducationEntry]] = None
    dob: OmittedIfNone[date] = None
    gender: OmittedIfNone[Gender] = None
    interests: OmittedIfNone[list[str]] = None
    phone: OmittedIfNone[str] = None
    socials: OmittedIfNone[list[SocialLink]] = None


class ProfileFields(ApiModel):
    public_code: str
    handle: str
    display_name: str
    dob: date | None
    gender: Gender | None
    city: str
    domicile_district: str | None
    education: list[EducationEntry]
    interests: list[str]
    phone: str | None
    socials: list[SocialLink]
    visibility: Visibility
    completed_step: int


class MyProfile(ProfileFields):
    """The owner's view. `preview` is what `shareUrl` shows once `completedStep` is 8."""

    share_url: str
    preview: PublicProfile


class HandleAvailability(ApiModel):
    is_available: bool
