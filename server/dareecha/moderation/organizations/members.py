from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from dareecha.auth.models import User
from dareecha.errors import InvalidFieldError
from dareecha.moderation.accounts import select_user_by_handle
from dareecha.moderation.models import ModerationActionType
from dareecha.moderation.organizations.changes import (
    ACCEPTED_STATUSES,
    lock_organization,
    record_organization_action,
)
from dareecha.moderation.organizations.schemas import MemberAddition
from dareecha.organizations.models import OrganizationMember


async def insert_member(session: AsyncSession, *, organization_id: UUID, user_id: UUID) -> bool:
    """Return False if the user was a member already."""
    inserted_user_id = await session.scalar(
        insert(OrganizationMember)
        .values(organization_id=organization_id, user_id=user_id)
        .on_conflict_do_nothing()
        .returning(OrganizationMember.user_id)
    )
    return inserted_user_id is not None


async def add_member(
    session: AsyncSession, *, moderator: User, organization_id: UUID, body: MemberAddition
) -> None:
    organization = await lock_organization(
        session, organization_id=organization_id, statuses=ACCEPTED_STATUSES
    )
    user = await session.scalar(
        # The lock skips an account that is being deleted, which would violate the foreign key.
        select_user_by_handle(body.handle).with_for_update(read=True, key_share=True, of=User)
    )
    if user is None:
        raise InvalidFieldError(
            field="handle", code="unknown_handle", message="No account has this handle."
        )
    if not await insert_member(session, organization_id=organization_id, user_id=user.id):
        raise InvalidFieldError(
            field="handle", code="already_member", message="This account is already a member."
        )
    record_organization_action(
        session,
        moderator=moderator,
        organization=organization,
        action_type=ModerationActionType.ADD_MEMBER,
        affected_user_id=user.id,
        reason=body.reason,
    )


async def remove_member(
    session: AsyncSession,
    *,
    moderator: User,
    organization_id: UUID,
    user_id: UUID,
    reason: str | None,
) -> None:
    """Do nothing if the user is not a member."""
    organization = await lock_organization(
        session, organization_id=organization_id, statuses=ACCEPTED_STATUSES
    )
    member = await session.get(OrganizationMember, (organization_id, user_id))
    if member is None:
        return
    await session.delete(member)
    record_organization_action(
        session,
        moderator=moderator,
        organization=organization,
        action_type=ModerationActionType.REMOVE_MEMBER,
        affected_user_id=user_id,
        reason=reason,
    )
