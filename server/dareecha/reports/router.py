from fastapi import APIRouter

from dareecha.auth.dependencies import CurrentModerator, CurrentUser
from dareecha.database import DatabaseSession
from dareecha.fields import PathId
from dareecha.moderation.inputs import ReportDismissal
from dareecha.pagination import DEFAULT_PAGE_SIZE, Cursor, Limit
from dareecha.reports import groups, service
from dareecha.reports.schemas import ReportCreate, ReportGroup, ReportReceipt
from dareecha.schemas import Page

router = APIRouter(tags=["reports"])


@router.post("/opportunities/{id}/reports", status_code=201)
async def create_report(
    session: DatabaseSession, user: CurrentUser, opportunity_id: PathId, body: ReportCreate
) -> ReportReceipt:
    report = await service.create_report(
        session, user=user, opportunity_id=opportunity_id, body=body
    )
    return ReportReceipt.model_validate(report)


@router.get("/moderation/reports")
async def list_report_groups(
    session: DatabaseSession,
    _moderator: CurrentModerator,
    cursor: Cursor = None,
    limit: Limit = DEFAULT_PAGE_SIZE,
) -> Page[ReportGroup]:
    return await groups.list_report_groups(session, cursor=cursor, limit=limit)


@router.post("/moderation/opportunities/{id}/dismiss-reports", status_code=204)
async def dismiss_reports(
    session: DatabaseSession,
    moderator: CurrentModerator,
    opportunity_id: PathId,
    body: ReportDismissal,
) -> None:
    await service.dismiss_reports(
        session,
        moderator=moderator,
        opportunity_id=opportunity_id,
        last_reported_at=body.last_reported_at,
        reason=body.reason,
    )
