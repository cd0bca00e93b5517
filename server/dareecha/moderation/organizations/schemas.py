from datetime import datetime
from uuid import UUID

from pydantic import Field, ValidationInfo, field_validator
from pydantic_core import PydanticCustomError

from dareecha.moderation.inputs import Reason
from dareecha.moderation.schemas import AccountReference
from dareecha.organizations.models import OrganizationStatus, OrganizationType
from dareecha.organizations.schemas import OrganizationName
from dareecha.pagination import DEFAULT_PAGE_SIZE, Cursor, CursorText, Limit
from dareecha.schemas import ApiModel, RequestModel


class ModeratedOrganizationSummary(ApiModel):
    id: UUID
    name: str
    type: OrganizationType
    city: str
    logo_url: str | None
    verified: bool
    status: OrganizationStatus
    created_at: datetime


class ModeratedOrganization(ModeratedOrganizationSummary):
    description: str
    decline_reason: str | None
    requester: AccountReference | None
    members: list[AccountReference]


class ModeratedOrganizationQuery(ApiModel):
    q: CursorText = Field(default="", max_length=200)
    cursor: Cursor = None
    limit: Limit = DEFAULT_PAGE_SIZE


class OrganizationDecline(RequestModel):
    reason: Reason


class VerificationUpdate(RequestModel):
    verified: bool
    reason: Reason | None = None


class OrganizationVisibilityUpdate(RequestModel):
    hidden: bool
    reason: Reason | None = Field(default=None, validate_default=True)

    @field_validator("reason")
    @classmethod
    def require_reason_to_hide(cls, reason: str | None, info: ValidationInfo) -> str | None:
        if info.data.get("hidden") and reason is None:
            raise PydanticCustomError("required", "Give a reason.")
        return reason


class OrganizationCorrection(RequestModel):
    name: OrganizationName
    type: OrganizationType
    reason: Reason | None = None


class MemberAddition(RequestModel):
    handle: str = Field(min_length=1, max_length=50)
    reason: Reason | None = None


class MemberRemoval(RequestModel):
    reason: Reason | None = None
