"""Closes the opportunities whose deadline has passed in Pakistan."""

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from dareecha.clock import get_current_time, get_pakistan_date
from dareecha.moderation.decisions import apply_rejection
from dareecha.opportunities.enums import OpportunityStatus, RejectReasonCode
from dareecha.opportunities.models import Opportunity
from dareecha.opportunities.publication import set_availability
from dareecha.opportunities.transitions import TRANSITIONS, Action

EXPIRED_REJECT_REASON = "The deadline passed before this could be reviewed."


async def archive_expired_opportunities(session: AsyncSession) -> int:
    transition = TRANSITIONS[Action.ARCHIVE_EXPIRED]
    result = await session.scalars(
        update(Opportunity)
        .where(
            Opportunity.status == OpportunityStatus.LIVE, Opportunity.deadline < get_pakistan_date()
        )
        .values(
            status=transition.target,
            archive_reason=transition.archive_reason,
            version=Opportunity.version + 1,
            updated_at=get_current_time(),
        )
        .returning(Opportunity.id)
    )
    opportunity_ids = result.all()
    if opportunity_ids:
        await set_availability(
            session, opportunity_ids=opportunity_ids, availability=transition.availability
        )
    return len(opportunity_ids)


async def reject_expired_submissions(session: AsyncSession) -> int:
    result = await session.scalars(
        select(Opportunity)
        .where(
            Opportunity.status == OpportunityStatus.PENDING,
            Opportunity.deadline < get_pakistan_date(),
        )
        .with_for_update(key_share=True)
    )
    opportunities = result.all()
    for opportunity in opportunities:
        await apply_rejection(
            session,
            opportunity=opportunity,
            reason=EXPIRED_REJECT_REASON,
            reason_code=RejectReasonCode.EXPIRED_IN_QUEUE,
        )
    return len(opportunities)
