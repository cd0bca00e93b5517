from datetime import datetime
from uuid import UUID

from pydantic import Field

from dareecha.opportunities.enums import Category, OpportunityStatus
from dareecha.reports.models import ReportReason
from dareecha.schemas import ApiModel, RequestModel


class ReportCreate(RequestModel):
    reason: ReportReason
    note: str | None = Field(default=None, max_length=500)


class ReportReceipt(ApiModel):
    id: UUID
    reason: ReportReason
    note: str | None
    created_at: datetime


class ReportReasonCount(ApiModel):
    reason: ReportReason
    report_count: int


class ReportGroup(ApiModel):
    """The open reports of the opportunity `id`. `notes` holds the newest ones only."""

    id: UUID
    title: str
    category: Category
    status: OpportunityStatus
    report_count: int
    reasons: list[ReportReasonCount]
    notes: list[str]
    last_reported_at: datetime
