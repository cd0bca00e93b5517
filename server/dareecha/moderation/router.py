from fastapi import APIRouter, Depends

from dareecha.auth.dependencies import CurrentModerator, get_current_moderator
from dareecha.database import DatabaseSession
from dareecha.fields import PathId
from dareecha.moderation import accounts, counts, decisions, history, reviews
from dareecha.moderation.inputs import (
    OpportunityApproval,
    OpportunityArchival,
    OpportunityRejection,
    SuspensionUpdate,
)
from dareecha.moderation.organizations.router import router as organizations_router
from dareecha.moderation.schemas import (
    HistoryEntry,
    ModerationCounts,
    OpportunityDecision,
    OpportunityReview,
    Suspension,
)
from dareecha.pagination import DEFAULT_PAGE_SIZE, Cursor, Limit
from dareecha.schemas import Page
from dareecha.settings import AppSettings

router = APIRouter(
    prefix="/moderation", tags=["moderation"], dependencies=[Depends(get_current_moderator)]
)
router.include_router(organizations_router)


@router.get("/counts")
async def get_moderation_counts(session: DatabaseSession) -> ModerationCounts:
    return await counts.count_open_items(session)


@router.get("/opportunities")
async def list_moderation_queue(
    session: DatabaseSession,
    settings: AppSettings,
    cursor: Cursor = None,
    limit: Limit = DEFAULT_PAGE_SIZE,
) -> Page[OpportunityReview]:
    """List pending opportunities: edits of approved ones first, then by nearest deadline."""
    return await reviews.list_queue(
        session, cursor=cursor, limit=limit, base_url=settings.public_base_url
    )


@router.get("/opportunities/{id}")
async def get_opportunity_review(
    session: DatabaseSession, settings: AppSettings, opportunity_id: PathId
) -> OpportunityReview:
    return await reviews.get_review(
        session, opportunity_id=opportunity_id, base_url=settings.public_base_url
    )


@router.post("/opportunities/{id}/approve")
async def approve_opportunity(
    session: DatabaseSession,
    moderator: CurrentModerator,
    opportunity_id: PathId,
    body: OpportunityApproval,
) -> OpportunityDecision:
    opportunity = await decisions.approve_opportunity(
        session, moderator=moderator, opportunity_id=opportunity_id, version=body.version
    )
    return OpportunityDecision.model_validate(opportunity)


@router.post("/opportunities/{id}/reject")
async def reject_opportunity(
    session: DatabaseSession,
    moderator: CurrentModerator,
    opportunity_id: PathId,
    body: OpportunityRejection,
) -> OpportunityDecision:
    opportunity = await decisions.reject_opportunity(
        session, moderator=moderator, opportunity_id=opportunity_id, body=body
    )
    return OpportunityDecision.model_validate(opportunity)


@router.post("/opportunities/{id}/archive")
async def archive_opportunity(
    session: DatabaseSession,
    moderator: CurrentModerator,
    opportunity_id: PathId,
    body: OpportunityArchival,
) -> OpportunityDecision:
    """Archive an opportunity that has been approved at least once, and resolve its reports."""
    opportunity = await decisions.archive_opportunity(
        session, moderator=moderator, opportunity_id=opportunity_id, reason=body.reason
    )
    return OpportunityDecision.model_validate(opportunity)


@router.get("/suspensions")
async def list_suspensions(
    session: DatabaseSession, cursor: Cursor = None, limit: Limit = DEFAULT_PAGE_SIZE
) -> Page[Suspension]:
    return await accounts.list_suspensions(session, cursor=cursor, limit=limit)


@router.put("/users/{id}/suspension", status_code=204)
async def set_suspension(
    session: DatabaseSession, moderator: CurrentModerator, user_id: PathId, body: SuspensionUpdate
) -> None:
    await accounts.set_suspension(
        session,
        moderator=moderator,
        user_id=user_id,
        is_suspended=body.suspended,
        reason=body.reason,
    )


@router.get("/history")
async def list_moderation_history(
    session: DatabaseSession, cursor: Cursor = None, limit: Limit = DEFAULT_PAGE_SIZE
) -> Page[HistoryEntry]:
    return await history.list_history(session, cursor=cursor, limit=limit)
