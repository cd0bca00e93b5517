from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, field_validator
from pydantic_core import PydanticCustomError

from dareecha.fields import SingleLine
from dareecha.locations.schemas import CitySlug
from dareecha.opportunities.schemas import MAX_QUERY_LENGTH, OrganizationReference
from dareecha.organizations.models import OrganizationStatus, OrganizationType, build_name_key
from dareecha.pagination import DEFAULT_PAGE_SIZE, Cursor, Limit
from dareecha.schemas import ApiModel, RequestModel

# Compatibility characters expand when normalized, and the key must fit in a cursor.
MAX_NAME_KEY_BYTES = 600


def _validate_name(name: str) -> str:
    if not 0 < len(build_name_key(name).encode()) <= MAX_NAME_KEY_BYTES:
        raise PydanticCustomError("invalid_name", "Write the name in ordinary letters or digits.")
    return name


OrganizationName = Annotated[
    str, Field(min_length=2, max_length=100), SingleLine, AfterValidator(_validate_name)
]
OrganizationDescription = Annotated[str, Field(min_length=20, max_length=1000)]


class OrganizationCreate(RequestModel):
    name: OrganizationName
    type: OrganizationType
    city: CitySlug
    description: OrganizationDescription


class OrganizationUpdate(RequestModel):
    """What members may change. An omitted field is kept; a null `logoImageId` removes the logo."""

    description: OrganizationDescription | None = None
    logo_image_id: UUID | None = None

    @field_validator("description")
    @classmethod
    def require_description(cls, description: str | None) -> str:
        if description is None:
            raise PydanticCustomError("required", "Describe the organization.")
        return description


class PublicOrganization(OrganizationReference):
    type: OrganizationType
    city: str
    description: str
    open_opportunity_count: int


class MyOrganization(PublicOrganization):
    """A membership (approved or hidden) or the caller's own request (pending or declined)."""

    status: OrganizationStatus
    decline_reason: str | None
    logo_image_id: UUID | None


class OrganizationQuery(ApiModel):
    q: str = Field(default="", max_length=MAX_QUERY_LENGTH)
    type: OrganizationType | None = None
    verified: bool | None = None
    cursor: Cursor = None
    limit: Limit = DEFAULT_PAGE_SIZE
