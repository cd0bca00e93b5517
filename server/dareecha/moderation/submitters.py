from collections.abc import Collection
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from dareecha.auth.models import User
from dareecha.moderation.models import ModerationAction, ModerationActionType
from dareecha.moderation.schemas import SubmitterRecord
from dareecha.opportunities.enums import ArchiveReason
from dareecha.opportunities.models import Opportunity
from dareecha.profiles.models import Profile


async def list_submitter_records(
    session: AsyncSession, *, user_ids: Collection[UUID]
) -> dict[UUID | None, SubmitterRecord]:
    is_fake = Opportunity.archive_reason.is_not_distinct_from(ArchiveReason.FAKE)
    # Counted in the history, which a resubmission does not erase and the daily job does not write.
    rejected_count = select(func.count()).where(
        ModerationAction.affected_user_id == User.id,
        ModerationAction.type == ModerationActionType.REJECT_OPPORTUNITY,
    )
    rows = await session.execute(
        select(
            User.id,
            Profile.handle,
            User.created_at,
            User.posting_suspended_at.is_not(None).label("is_suspended"),
            func.count(Opportunity.approved_at).filter(~is_fake).label("approved_count"),
            rejected_count.label("rejected_count"),
            func.count().filter(is_fake).label("fake_count"),
        )
        .join_from(User, Opportunity)
        .outerjoin_from(User, Profile)
        .where(User.id.in_(user_ids))
        .group_by(User.id, Profile.handle)
    )
    return {row.id: SubmitterRecord.model_validate(row) for row in rows}
