"""Approval, rejection and archiving of an opportunity."""

from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from dareecha.auth.models import User
from dareecha.clock import get_pakistan_date
from dareecha.errors import ConflictError
from dareecha.moderation.alerts import (
    notify_deadline_change,
    notify_new_opportunity,
    notify_removal,
)
from dareecha.moderation.audit import record_action
from dareecha.moderation.inputs import OpportunityRejection
from dareecha.moderation.models import ModerationAction, ModerationActionType
from dareecha.notifications.delivery import notify_user
from dareecha.notifications.enums import NotificationEvent
from dareecha.opportunities.enums import ArchiveReason, OpportunityStatus, RejectReasonCode
from dareecha.opportunities.models import Opportunity, PublishedOpportunity
from dareecha.opportunities.transitions import (
    Action,
    apply_action,
    lock_opportunity,
    require_version,
)
from dareecha.reports.service import resolve_reports

_ARCHIVE_ACTIONS = {
    ArchiveReason.EXPIRED: Action.ARCHIVE_EXPIRED,
    ArchiveReason.FAKE: Action.ARCHIVE_FAKE,
}


async def _lock_pending_version(
    session: AsyncSession, *, opportunity_id: UUID, version: int
) -> Opportunity:
    opportunity = await lock_opportunity(session, opportunity_id=opportunity_id)
    if opportunity.status != OpportunityStatus.PENDING:
        raise ConflictError(
            f"opportunity {opportunity_id} has status {opportunity.status.value!r}, not 'pending'",
            code="already_decided",
        )
    require_version(opportunity, version)
    return opportunity


async def approve_opportunity(
    session: AsyncSession, *, moderator: User, opportunity_id: UUID, version: int
) -> Opportunity:
    opportunity = await _lock_pending_version(
        session, opportunity_id=opportunity_id, version=version
    )
    if opportunity.deadline < get_pakistan_date():
        raise ConflictError(f"deadline {opportunity.deadline} has passed", code="deadline_passed")
    previous_deadline = await session.scalar(
        select(PublishedOpportunity.deadline).filter_by(id=opportunity_id)
    )
    await apply_action(session, opportunity=opportunity, action=Action.APPROVE)
    # Checked after publication, which locks the organization. The error rolls it back.
    if (await session.get_one(PublishedOpportunity, opportunity_id)).organization_hidden:
        raise ConflictError(
            f"organization {opportunity.organization_id} is hidden", code="organization_hidden"
        )

    await notify_user(
        session,
        user_id=opportunity.submitted_by,
        event=NotificationEvent.SUBMISSION_APPROVED,
        parameters={"title": opportunity.title},
        target_id=opportunity_id,
    )
    if previous_deadline is None:
        await notify_new_opportunity(session, opportunity=opportunity)
    elif previous_deadline != opportunity.deadline:
        await notify_deadline_change(session, opportunity=opportunity)
    record_action(
        session,
        moderator=moderator,
        action_type=ModerationActionType.APPROVE_OPPORTUNITY,
        target_id=opportunity_id,
        target_name=opportunity.title,
        affected_user_id=opportunity.submitted_by,
    )
    return opportunity


async def apply_rejection(
    session: AsyncSession,
    *,
    opportunity: Opportunity,
    reason: str,
    reason_code: RejectReasonCode | None,
) -> None:
    """Reject a locked opportunity and notify its submitter."""
    await apply_action(
        session,
        opportunity=opportunity,
        action=Action.REJECT,
        reject_reason=reason,
        reject_reason_code=reason_code,
    )
    parameters = {"title": opportunity.title, "reason": reason}
    if reason_code:
        parameters["reasonCode"] = reason_code.value
    await notify_user(
        session,
        user_id=opportunity.submitted_by,
        event=NotificationEvent.SUBMISSION_REJECTED,
        parameters=parameters,
        target_id=opportunity.id,
    )


async def reject_opportunity(
    session: AsyncSession, *, moderator: User, opportunity_id: UUID, body: OpportunityRejection
) -> Opportunity:
    opportunity = await _lock_pending_version(
        session, opportunity_id=opportunity_id, version=body.version
    )
    await apply_rejection(
        session, opportunity=opportunity, reason=body.reason, reason_code=body.reason_code
    )
    record_action(
        session,
        moderator=moderator,
        action_type=ModerationActionType.REJECT_OPPORTUNITY,
        target_id=opportunity_id,
        target_name=opportunity.title,
        affected_user_id=opportunity.submitted_by,
        reason=body.reason,
    )
    return opportunity


async def archive_opportunity(
    session: AsyncSession, *, moderator: User, opportunity_id: UUID, reason: ArchiveReason
) -> Opportunity:
    opportunity = await lock_opportunity(session, opportunity_id=opportunity_id)
    await apply_action(session, opportunity=opportunity, action=_ARCHIVE_ACTIONS[reason])
    await resolve_reports(session, opportunity_id=opportunity_id)
    # The working copy may hold an unreviewed title. A fake's published title is redacted.
    title = (await session.get_one(PublishedOpportunity, opportunity_id)).title
    if reason == ArchiveReason.FAKE:
        await notify_removal(session, opportunity=opportunity, title=title)
        await session.execute(
            update(ModerationAction).filter_by(target_id=opportunity_id).values(target_name=title)
        )
    record_action(
        session,
        moderator=moderator,
        action_type=ModerationActionType.ARCHIVE_OPPORTUNITY,
        target_id=opportunity_id,
        target_name=title,
        affected_user_id=opportunity.submitted_by,
        reason=reason.value,
    )
    return opportunity
