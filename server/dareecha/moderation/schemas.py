from datetime import datetime
from enum import StrEnum
from uuid import UUID

from dareecha.flags.schemas import Flag
from dareecha.moderation.models import ModerationActionType
from dareecha.opportunities.enums import ArchiveReason, OpportunityStatus
from dareecha.schemas import ApiModel
from dareecha.submissions.schemas import WorkingCopy


class AccountReference(ApiModel):
    """`handle` is null for an account without a profile."""

    id: UUID
    handle: str | None


class SubmitterRecord(AccountReference):
    created_at: datetime
    is_suspended: bool
    approved_count: int
    rejected_count: int
    fake_count: int


class ChangedField(StrEnum):
    APPLY_URL = "applyUrl"
    CONTACT = "contact"
    DEADLINE = "deadline"
    TITLE = "title"
    ORGANIZATION = "organization"
    CATEGORY = "category"
    CITY = "city"
    MODE = "mode"
    START_DATE = "startDate"
    END_DATE = "endDate"
    DESCRIPTION = "description"
    ELIGIBILITY = "eligibility"
    BENEFITS = "benefits"
    HOW_TO_APPLY = "howToApply"
    IMAGE = "image"
    TAGS = "tags"
    CRITERIA = "criteria"


class ContentChange(ApiModel):
    """For a long text, `previous` has the removed sentences and `current` the added ones.

    Both are empty for the image and the criteria, which have no text form.
    """

    field: ChangedField
    previous: str
    current: str


class OpportunityReview(WorkingCopy):
    """`submitter` is null for a deleted account. `changes` compares with the approved content.

    `previousRejectReason` is set when a moderator's last decision was a rejection.
    """

    submitter: SubmitterRecord | None
    is_submitter_former_member: bool
    previous_reject_reason: str | None
    flags: list[Flag]
    changes: list[ContentChange]


class OpportunityDecision(ApiModel):
    id: UUID
    status: OpportunityStatus
    version: int
    reject_reason: str | None
    archive_reason: ArchiveReason | None


class ModerationCounts(ApiModel):
    pending_opportunity_count: int
    reported_opportunity_count: int
    organization_request_count: int


class Suspension(AccountReference):
    suspended_at: datetime
    reason: str | None


class HistoryEntry(ApiModel):
    """`moderator` and `affectedUser` are null once their accounts are deleted."""

    id: UUID
    type: ModerationActionType
    moderator: AccountReference | None
    affected_user: AccountReference | None
    target_id: UUID | None
    target_name: str | None
    reason: str | None
    created_at: datetime
