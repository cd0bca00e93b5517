from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from dareecha.auth.models import User
from dareecha.moderation.models import ModerationAction, ModerationActionType


def record_action(
    session: AsyncSession,
    *,
    moderator: User,
    action_type: ModerationActionType,
    target_id: UUID | None = None,
    target_name: str | None = None,
    affected_user_id: UUID | None = None,
    reason: str | None = None,
) -> None:
    session.add(
        ModerationAction(
            moderator_id=moderator.id,
            type=action_type,
            target_id=target_id,
            target_name=target_name,
            affected_user_id=affected_user_id,
            reason=reason,
        )
    )
