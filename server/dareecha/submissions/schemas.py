from datetime import date, datetime
from uuid import UUID

from pydantic import Field

from dareecha.opportunities.criteria import EligibilityCriteria
from dareecha.opportunities.enums import (
    ArchiveReason,
    Category,
    Mode,
    OpportunityStatus,
    RejectReasonCode,
)
from dareecha.opportunities.schemas import OrganizationReference
from dareecha.pagination import DEFAULT_PAGE_SIZE, Cursor, Limit
from dareecha.schemas import ApiModel


class WorkingCopySummary(ApiModel):
    id: UUID
    category: Category
    title: str
    city: str
    region: str | None
    mode: Mode
    deadline: date
    organization: OrganizationReference | None
    status: OpportunityStatus
    reject_reason: str | None
    reject_reason_code: RejectReasonCode | None
    archive_reason: ArchiveReason | None
    version: int
    created_at: datetime
    updated_at: datetime
    approved_at: datetime | None


class WorkingCopy(WorkingCopySummary):
    """The latest content, reviewed or not. It is for editors and moderators only."""

    description: str
    eligibility: str
    benefits: str
    start_date: date | None
    end_date: date | None
    how_to_apply: str
    apply_url: str | None
    contact: str | None
    tags: list[str]
    criteria: EligibilityCriteria | None
    organization_id: UUID | None
    image_id: UUID | None
    image_url: str | None
    thumbnail_url: str | None


class SubmissionSummary(WorkingCopySummary):
    is_own: bool
    can_edit: bool
    can_withdraw: bool


class Submission(WorkingCopy, SubmissionSummary):
    pass


class SubmissionCounts(ApiModel):
    pending: int = 0
    live: int = 0
    rejected: int = 0
    withdrawn: int = 0
    archived: int = 0


class SubmissionQuery(ApiModel):
    """`organizationId` lists that organization's opportunities instead of the caller's own."""

    status: list[OpportunityStatus] = Field(default=[], max_length=len(OpportunityStatus))
    organization_id: UUID | None = None
    cursor: Cursor = None
    limit: Limit = DEFAULT_PAGE_SIZE
