from typing import Annotated

from pydantic import Field, ValidationInfo, field_validator
from pydantic_core import PydanticCustomError

from dareecha.locations.catalog import DISTRICTS
from dareecha.locations.schemas import DomicileSlug
from dareecha.profiles.enums import EducationLevel, Gender
from dareecha.schemas import ApiModel, RequestModel

Age = Annotated[int, Field(ge=5, le=100)]


class EligibilityCriteria(ApiModel):
    """`domicileDistricts` is empty for no requirement, or ["all-balochistan"] for any district."""

    domicile_districts: list[str]
    min_age: int | None
    max_age: int | None
    min_education_level: EducationLevel | None
    gender: Gender | None
    has_other_requirements: bool


class EligibilityCriteriaInput(RequestModel):
    domicile_districts: list[DomicileSlug] = Field(default=[], max_length=len(DISTRICTS))
    min_age: Age | None = None
    max_age: Age | None = None
    min_education_level: EducationLevel | None = None
    gender: Gender | None = None
    has_other_requirements: bool

    @field_validator("max_age")
    @classmethod
    def validate_age_order(cls, max_age: int | None, info: ValidationInfo) -> int | None:
        min_age = info.data.get("min_age")
        if min_age is not None and max_age is not None and max_age < min_age:
            raise PydanticCustomError("age_order", "The maximum age is below the minimum age.")
        return max_age
