"""Open reports grouped by opportunity, the most reported first."""

from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import BigInteger, Text, func, literal, select, tuple_
from sqlalchemy.dialects.postgresql import ARRAY, aggregate_order_by
from sqlalchemy.ext.asyncio import AsyncSession

from dareecha.opportunities.models import Opportunity, PublishedOpportunity
from dareecha.opportunities.projections import ProjectionRow
from dareecha.pagination import CursorInteger, decode_cursor, split_page
from dareecha.reports.models import Report, ReportReason
from dareecha.reports.schemas import ReportGroup, ReportReasonCount
from dareecha.schemas import Page

MAX_NOTE_COUNT = 5

_SORT_KEY_ADAPTER: TypeAdapter[tuple[CursorInteger, UUID]] = TypeAdapter(tuple[CursorInteger, UUID])

_NOTES = func.array_agg(
    aggregate_order_by(Report.note, Report.created_at.desc()), type_=ARRAY(Text)
).filter(Report.note.is_not(None))
_SELECT_GROUPS = (
    select(
        PublishedOpportunity.id,
        PublishedOpportunity.title,
        PublishedOpportunity.category,
        Opportunity.status,
        func.count().label("report_count"),
        func.max(Report.created_at).label("last_reported_at"),
        _NOTES[1:MAX_NOTE_COUNT].label("notes"),
        *(func.count().filter(Report.reason == reason).label(reason) for reason in ReportReason),
    )
    .join_from(Report, PublishedOpportunity)
    .join_from(PublishedOpportunity, Opportunity)
    .where(Report.resolved_at.is_(None))
    .group_by(PublishedOpportunity.id, Opportunity.id)
    .order_by(func.count().desc(), PublishedOpportunity.id.desc())
)


def _build_group(row: ProjectionRow) -> ReportGroup:
    fields = row._asdict()
    reasons = [
        ReportReasonCount(reason=reason, report_count=fields[reason])
        for reason in ReportReason
        if fields[reason]
    ]
    return ReportGroup.model_validate(fields | {"reasons": reasons, "notes": row.notes or []})


async def list_report_groups(
    session: AsyncSession, *, cursor: str | None, limit: int
) -> Page[ReportGroup]:
    statement = _SELECT_GROUPS.limit(limit + 1)
    if cursor:
        report_count, opportunity_id = decode_cursor(cursor, _SORT_KEY_ADAPTER)
        statement = statement.having(
            tuple_(func.count(), PublishedOpportunity.id)
            < tuple_(literal(report_count, BigInteger), literal(opportunity_id))
        )
    groups, next_cursor = split_page(
        [_build_group(row) for row in await session.execute(statement)],
        limit=limit,
        get_sort_key=lambda group: (group.report_count, group.id),
    )
    return Page[ReportGroup](items=list(groups), next_cursor=next_cursor)
