"""The steps that begin and end every moderator change of an organization."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from dareecha.auth.models import User
from dareecha.errors import ConflictError, NotFoundError
from dareecha.moderation.audit import record_action
from dareecha.moderation.models import ModerationActionType
from dareecha.organizations.models import Organization, OrganizationStatus

ACCEPTED_STATUSES = (OrganizationStatus.APPROVED, OrganizationStatus.HIDDEN)


async def lock_organization(
    session: AsyncSession, *, organization_id: UUID, statuses: Collection[OrganizationStatus]
) -> Organization:
    """Load an organization under a row lock, or raise ConflictError outside `statuses`."""
    organization = await session.get(
        Organization, organization_id, with_for_update={"key_share": True}, populate_existing=True
    )
    if organization is None:
        raise NotFoundError(f"organization {organization_id} does not exist")
    if organization.status not in statuses:
        raise ConflictError(
            f"action is not allowed in status {organization.status.value!r}",
            code="illegal_transition",
        )
    return organization


def record_organization_action(
    session: AsyncSession,
    *,
    moderator: User,
    organization: Organization,
    action_type: ModerationActionType,
    affected_user_id: UUID | None = None,
    reason: str | None = None,
) -> None:
    record_action(
        session,
        moderator=moderator,
        action_type=action_type,
        target_id=organization.id,
        target_name=organization.name,
        affected_user_id=affected_user_id,
        reason=reason,
    )
