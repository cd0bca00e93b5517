"""The attributes that only moderators set. Setting the current value records nothing."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from dareecha.auth.models import User
from dareecha.moderation.models import ModerationActionType as ActionType
from dareecha.moderation.organizations.changes import (
    ACCEPTED_STATUSES,
    lock_organization,
    record_organization_action,
)
from dareecha.moderation.organizations.schemas import (
    OrganizationCorrection,
    OrganizationVisibilityUpdate,
    VerificationUpdate,
)
from dareecha.opportunities.publication import refresh_organization
from dareecha.organizations.models import OrganizationStatus
from dareecha.organizations.service import require_unused_name


async def set_verification(
    session: AsyncSession, *, moderator: User, organization_id: UUID, body: VerificationUpdate
) -> None:
    organization = await lock_organization(
        session, organization_id=organization_id, statuses=ACCEPTED_STATUSES
    )
    if organization.verified == body.verified:
        return
    organization.verified = body.verified
    await refresh_organization(session, organization=organization)
    record_organization_action(
        session,
        moderator=moderator,
        organization=organization,
        action_type=(
            ActionType.VERIFY_ORGANIZATION if body.verified else ActionType.UNVERIFY_ORGANIZATION
        ),
        reason=body.reason,
    )


async def set_visibility(
    session: AsyncSession,
    *,
    moderator: User,
    organization_id: UUID,
    body: OrganizationVisibilityUpdate,
) -> None:
    organization = await lock_organization(
        session, organization_id=organization_id, statuses=ACCEPTED_STATUSES
    )
    status = OrganizationStatus.HIDDEN if body.hidden else OrganizationStatus.APPROVED
    if organization.status == status:
        return
    organization.status = status
    await refresh_organization(session, organization=organization)
    record_organization_action(
        session,
        moderator=moderator,
        organization=organization,
        action_type=ActionType.HIDE_ORGANIZATION if body.hidden else ActionType.UNHIDE_ORGANIZATION,
        reason=body.reason,
    )


async def correct_organization(
    session: AsyncSession, *, moderator: User, organization_id: UUID, body: OrganizationCorrection
) -> None:
    organization = await lock_organization(
        session,
        organization_id=organization_id,
        statuses=[OrganizationStatus.PENDING, *ACCEPTED_STATUSES],
    )
    await require_unused_name(session, name=body.name, excluded_id=organization_id)
    organization.name = body.name
    organization.type = body.type
    if not session.is_modified(organization):
        return
    await refresh_organization(session, organization=organization)
    record_organization_action(
        session,
        moderator=moderator,
        organization=organization,
        action_type=ActionType.EDIT_ORGANIZATION,
        reason=body.reason,
    )
