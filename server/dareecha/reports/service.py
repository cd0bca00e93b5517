from datetime import datetime
from uuid import UUID

from sqlalchemy import exists, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from dareecha.auth.locks import lock_user
from dareecha.auth.models import User
from dareecha.clock import get_current_time
from dareecha.errors import ConflictError, NotFoundError
from dareecha.moderation.audit import record_action
from dareecha.moderation.models import ModerationActionType
from dareecha.opportunities.enums import ArchiveReason
from dareecha.opportunities.models import PublishedOpportunity
from dareecha.opportunities.transitions import lock_opportunity
from dareecha.quotas import require_daily_quota
from dareecha.reports.models import Report
from dareecha.reports.schemas import ReportCreate

MAX_DAILY_REPORT_COUNT = 10


async def create_report(
    session: AsyncSession, *, user: User, opportunity_id: UUID, body: ReportCreate
) -> Report:
    await lock_user(session, user=user)
    opportunity = await lock_opportunity(session, opportunity_id=opportunity_id)
    if opportunity.approved_at is None:
        raise NotFoundError(f"opportunity {opportunity_id} does not exist")
    if opportunity.archive_reason == ArchiveReason.FAKE:
        raise ConflictError(
            f"opportunity {opportunity_id} is archived as fake", code="already_removed"
        )
    is_reported = exists().where(Report.opportunity_id == opportunity_id, Report.user_id == user.id)
    if await session.scalar(select(is_reported)):
        raise ConflictError(
            f"user {user.id} has already reported opportunity {opportunity_id}",
            code="already_reported",
        )
    await require_daily_quota(
        session,
        name="report",
        is_own_row=Report.user_id == user.id,
        created_at=Report.created_at,
        max_row_count=MAX_DAILY_REPORT_COUNT,
    )
    report = Report(
        opportunity_id=opportunity_id, user_id=user.id, reason=body.reason, note=body.note
    )
    session.add(report)
    await session.flush()
    return report


async def resolve_reports(
    session: AsyncSession, *, opportunity_id: UUID, last_reported_at: datetime | None = None
) -> int:
    """Resolve the open reports made up to `last_reported_at`, or all, and return their count."""
    statement = (
        update(Report)
        .where(Report.opportunity_id == opportunity_id, Report.resolved_at.is_(None))
        .values(resolved_at=get_current_time())
        .returning(Report.id)
    )
    if last_reported_at is not None:
        statement = statement.where(Report.created_at <= last_reported_at)
    return len((await session.scalars(statement)).all())


async def dismiss_reports(
    session: AsyncSession,
    *,
    moderator: User,
    opportunity_id: UUID,
    last_reported_at: datetime | None,
    reason: str | None,
) -> None:
    await lock_opportunity(session, opportunity_id=opportunity_id)
    resolved_count = await resolve_reports(
        session, opportunity_id=opportunity_id, last_reported_at=last_reported_at
    )
    if resolved_count == 0:
        raise ConflictError(
            f"opportunity {opportunity_id} has no open report", code="no_open_reports"
        )
    record_action(
        session,
        moderator=moderator,
        action_type=ModerationActionType.DISMISS_REPORTS,
        target_id=opportunity_id,
        target_name=(await session.get_one(PublishedOpportunity, opportunity_id)).title,
        reason=reason,
    )
