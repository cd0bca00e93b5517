"""Request bodies of the moderator routes."""

from typing import Annotated

from pydantic import Field

from dareecha.fields import Version
from dareecha.opportunities.enums import ArchiveReason, RejectReasonCode
from dareecha.pagination import CursorTime
from dareecha.schemas import RequestModel

MAX_REASON_LENGTH = 500

Reason = Annotated[str, Field(min_length=1, max_length=MAX_REASON_LENGTH)]


class OpportunityApproval(RequestModel):
    """`version` is the version that the moderator saw."""

    version: Version


class OpportunityRejection(OpportunityApproval):
    """`reasonCode` is set when `reason` is the unedited text of a standard reason."""

    reason: Reason
    reason_code: RejectReasonCode | None = None


class OpportunityArchival(RequestModel):
    reason: ArchiveReason


class ReportDismissal(RequestModel):
    """Reports made after `lastReportedAt`, which the moderator has not seen, stay open."""

    last_reported_at: CursorTime | None = None
    reason: Reason | None = None


class SuspensionUpdate(RequestModel):
    suspended: bool
    reason: Reason
