"""Decisions on requests for a new organization."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from dareecha.auth.models import User
from dareecha.moderation.models import ModerationActionType
from dareecha.moderation.organizations.changes import lock_organization, record_organization_action
from dareecha.moderation.organizations.members import insert_member
from dareecha.notifications.delivery import notify_user
from dareecha.notifications.enums import NotificationEvent
from dareecha.opportunities.publication import refresh_organization
from dareecha.organizations.models import OrganizationStatus


async def approve_request(session: AsyncSession, *, moderator: User, organization_id: UUID) -> None:
    organization = await lock_organization(
        session, organization_id=organization_id, statuses=[OrganizationStatus.PENDING]
    )
    organization.status = OrganizationStatus.APPROVED
    if organization.requested_by is not None:
        await insert_member(
            session, organization_id=organization_id, user_id=organization.requested_by
        )
    await refresh_organization(session, organization=organization)
    await notify_user(
        session,
        user_id=organization.requested_by,
        event=NotificationEvent.ORGANIZATION_APPROVED,
        parameters={"name": organization.name},
        target_id=organization_id,
    )
    record_organization_action(
        session,
        moderator=moderator,
        organization=organization,
        action_type=ModerationActionType.APPROVE_ORGANIZATION,
        affected_user_id=organization.requested_by,
    )


async def decline_request(
    session: AsyncSession, *, moderator: User, organization_id: UUID, reason: str
) -> None:
    organization = await lock_organization(
        session, organization_id=organization_id, statuses=[OrganizationStatus.PENDING]
    )
    organization.status = OrganizationStatus.DECLINED
    organization.decline_reason = reason
    await notify_user(
        session,
        user_id=organization.requested_by,
        event=NotificationEvent.ORGANIZATION_DECLINED,
        parameters={"name": organization.name, "reason": reason},
        target_id=organization_id,
    )
    record_organization_action(
        session,
        moderator=moderator,
        organization=organization,
        action_type=ModerationActionType.DECLINE_ORGANIZATION,
        affected_user_id=organization.requested_by,
        reason=reason,
    )
