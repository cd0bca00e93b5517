"""Request bodies. Error messages here are shown to users."""

import re
from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, ValidationInfo, field_validator, model_validator
from pydantic_core import PydanticCustomError

from dareecha.clock import get_pakistan_date
from dareecha.fields import (
    CalendarDate,
    HttpsUrl,
    SingleLine,
    Version,
    normalize_https_url,
    remove_duplicate_tags,
)
from dareecha.locations.schemas import OpportunityCitySlug
from dareecha.opportunities.criteria import EligibilityCriteriaInput
from dareecha.opportunities.enums import Category, Mode
from dareecha.schemas import RequestModel

MAX_TITLE_LENGTH = 120
MAX_DESCRIPTION_LENGTH = 5000
MAX_SECTION_LENGTH = 2000

_INSECURE_LINK = re.compile(r"\b(?!https:)[a-z]+://\S*|\bjavascript:\S*", re.IGNORECASE)


def _validate_contact(contact: str) -> str:
    """A contact is free text, but a link in it is subject to the https rule."""
    if insecure_link := _INSECURE_LINK.search(contact):
        normalize_https_url(insecure_link[0])
    return contact


Title = Annotated[str, Field(min_length=5, max_length=MAX_TITLE_LENGTH), SingleLine]
Description = Annotated[str, Field(min_length=30, max_length=MAX_DESCRIPTION_LENGTH)]
SectionText = Annotated[str, Field(max_length=MAX_SECTION_LENGTH)]
Contact = Annotated[str, Field(max_length=200), SingleLine, AfterValidator(_validate_contact)]
Tag = Annotated[str, Field(min_length=1, max_length=30), SingleLine]
Tags = Annotated[list[Tag], Field(max_length=10), AfterValidator(remove_duplicate_tags)]


class OpportunityInput(RequestModel):
    """Complete content. A validator sees only the fields declared before its own."""

    category: Category
    title: Title
    description: Description
    eligibility: SectionText = ""
    benefits: SectionText = ""
    city: OpportunityCitySlug
    mode: Mode
    start_date: CalendarDate | None = None
    end_date: CalendarDate | None = None
    deadline: CalendarDate
    how_to_apply: SectionText = ""
    contact: Contact | None = None
    apply_url: HttpsUrl | None = None
    tags: Tags = Field(default_factory=list)
    criteria: EligibilityCriteriaInput | None = None
    image_id: UUID | None = None
    organization_id: UUID | None = None

    @model_validator(mode="before")
    @classmethod
    def add_absent_apply_url(cls, body: object) -> object:
        """Unlike `validate_default`, this reports an error under the camelCase name."""
        return {"applyUrl": None} | body if isinstance(body, dict) else body

    @field_validator("end_date")
    @classmethod
    def validate_date_order(cls, end_date: date | None, info: ValidationInfo) -> date | None:
        start_date = info.data.get("start_date")
        if start_date and end_date and end_date < start_date:
            raise PydanticCustomError("date_order", "The end date is before the start date.")
        return end_date

    @field_validator("deadline")
    @classmethod
    def validate_deadline(cls, deadline: date) -> date:
        if deadline < get_pakistan_date():
            raise PydanticCustomError(
                "deadline_passed", "The deadline has passed. Pick today or later."
            )
        return deadline

    @field_validator("apply_url")
    @classmethod
    def validate_apply_method(cls, apply_url: str | None, info: ValidationInfo) -> str | None:
        if apply_url is None and info.data.get("category") == Category.GOVERNMENT_PROGRAM:
            raise PydanticCustomError(
                "official_link_required", "A government program needs its official link."
            )
        # An invalid contact is absent from `info.data` and has its own error.
        if apply_url is None and info.data.get("contact", "") is None:
            raise PydanticCustomError(
                "apply_url_or_contact_required", "Add a link to apply, or a contact."
            )
        return apply_url


class OpportunityCreate(OpportunityInput):
    accepts_posting_rules: bool = Field(
        default=False, description="Must be true in an account's first submission."
    )


class OpportunityUpdate(RequestModel):
    """An absent field keeps its value and null clears it. The result is validated as a whole."""

    version: Version
    category: Category | None = None
    title: Title | None = None
    description: Description | None = None
    eligibility: SectionText | None = None
    benefits: SectionText | None = None
    city: OpportunityCitySlug | None = None
    mode: Mode | None = None
    start_date: CalendarDate | None = None
    end_date: CalendarDate | None = None
    deadline: CalendarDate | None = None
    how_to_apply: SectionText | None = None
    contact: Contact | None = None
    apply_url: HttpsUrl | None = None
    tags: Tags | None = None
    criteria: EligibilityCriteriaInput | None = None
    image_id: UUID | None = None
    organization_id: UUID | None = None
