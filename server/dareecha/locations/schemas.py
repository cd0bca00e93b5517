from collections.abc import Collection
from typing import Annotated

from pydantic import AfterValidator
from pydantic_core import PydanticCustomError

from dareecha.locations.catalog import (
    ALL_BALOCHISTAN,
    CITIES,
    DISTRICTS,
    OPPORTUNITY_LOCATIONS,
    REGIONS,
)


def _build_slug_validator(known_slugs: Collection[str]) -> AfterValidator:
    def validate_slug(slug: str) -> str:
        if slug not in known_slugs:
            raise PydanticCustomError("unknown_location", "Choose a place from the list.")
        return slug

    return AfterValidator(validate_slug)


CitySlug = Annotated[str, _build_slug_validator(CITIES)]
OpportunityCitySlug = Annotated[str, _build_slug_validator(OPPORTUNITY_LOCATIONS)]
RegionSlug = Annotated[str, _build_slug_validator(REGIONS)]
DistrictSlug = Annotated[str, _build_slug_validator(DISTRICTS)]
DomicileSlug = Annotated[str, _build_slug_validator({*DISTRICTS, ALL_BALOCHISTAN})]
