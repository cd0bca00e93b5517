from collections.abc import Collection
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from dareecha.auth.models import User
from dareecha.moderation.schemas import SubmitterRecord
from dareecha.opportunities.enums import ArchiveReason, OpportunityStatus
from dareecha.opportunities.models import Opportunity
from dareecha.profiles.models import Profile


async def list_submitter_records(
    session: AsyncSession, *, user_ids: Collection[UUID]
) -> dict[UUID | None, SubmitterRecord]:
    is_fake = Opportunity.archive_reason.is_not_distinct_from(ArchiveReason.FAKE)
    is_rejected = Opportunity.status == OpportunityStatus.REJECTED
    rows = await session.execute(
        select(
            User.id,
            Profile.handle,
            User.created_at,
            User.posting_suspended_at.is_not(None).label("is_suspended"),
            func.count(Opportunity.approved_at).filter(~is_fake).label("approved_count"),
            func.count().filter(is_rejected).label("rejected_count"),
            func.count().filter(is_fake).label("fake_count"),
        )
        .join_from(User, Opportunity)
        .outerjoin_from(User, Profile)
        .where(User.id.in_(user_ids))
        .group_by(User.id, Profile.handle)
    )
    return {row.id: SubmitterRecord.model_validate(row) for row in rows}
