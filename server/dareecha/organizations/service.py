"""What requesters and members may do. Moderators' actions are in the moderation package."""

from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from dareecha.auth.locks import lock_user
from dareecha.auth.models import User
from dareecha.errors import ForbiddenError, InvalidFieldError, NotFoundError
from dareecha.images.service import require_own_image
from dareecha.opportunities.publication import refresh_organization
from dareecha.organizations.models import (
    Organization,
    OrganizationMember,
    OrganizationStatus,
    build_name_key,
)
from dareecha.organizations.schemas import OrganizationCreate, OrganizationUpdate
from dareecha.quotas import require_daily_quota
from dareecha.response_cache import invalidate_public_responses
from dareecha.submissions.access import require_posting_permission

MAX_DAILY_REQUEST_COUNT = 3


async def require_unused_name(
    session: AsyncSession, *, name: str, excluded_id: UUID | None = None
) -> None:
    """Refuse a name whose key another organization has. A declined request frees its name."""
    name_key = build_name_key(name)
    # Held until commit, so that two transactions cannot both take the name.
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(name_key, 0))))
    status = await session.scalar(
        select(Organization.status).where(
            Organization.name_key == name_key,
            Organization.status != OrganizationStatus.DECLINED,
            Organization.id.is_distinct_from(excluded_id),
        )
    )
    if status == OrganizationStatus.PENDING:
        raise InvalidFieldError(
            field="name",
            code="name_requested",
            message="An organization with this name is already waiting for review.",
        )
    if status is not None:
        raise InvalidFieldError(
            field="name",
            code="name_taken",
            message="This organization is already on Dareecha. A moderator can add you to it.",
        )


async def create_request(session: AsyncSession, *, user: User, body: OrganizationCreate) -> UUID:
    await lock_user(session, user=user)
    require_posting_permission(user)
    await require_unused_name(session, name=body.name)
    await require_daily_quota(
        session,
        name="organization",
        is_own_row=Organization.requested_by == user.id,
        created_at=Organization.created_at,
        max_row_count=MAX_DAILY_REQUEST_COUNT,
    )
    organization = Organization(**body.model_dump(by_alias=False), requested_by=user.id)
    session.add(organization)
    await session.flush()
    return organization.id


async def _lock_member_organization(
    session: AsyncSession, *, user: User, organization_id: UUID
) -> Organization:
    organization = await session.get(
        Organization, organization_id, with_for_update={"key_share": True}
    )
    if organization is None or organization.status != OrganizationStatus.APPROVED:
        raise NotFoundError(f"organization {organization_id} does not exist")
    if await session.get(OrganizationMember, (organization_id, user.id)) is None:
        raise ForbiddenError(
            f"user {user.id} is not a member of organization {organization_id}", code="not_a_member"
        )
    return organization


async def edit_organization(
    session: AsyncSession, *, user: User, organization_id: UUID, update: OrganizationUpdate
) -> None:
    organization = await _lock_member_organization(
        session, user=user, organization_id=organization_id
    )
    require_posting_permission(user)
    if update.description is not None:
        organization.description = update.description
        await invalidate_public_responses(session)

    has_logo_field = "logo_image_id" in update.model_fields_set
    if has_logo_field and update.logo_image_id != organization.logo_image_id:
        if update.logo_image_id is not None:
            await require_own_image(
                session, user=user, image_id=update.logo_image_id, field="logoImageId"
            )
        organization.logo_image_id = update.logo_image_id
        # Opportunities carry the logo but not the description, so only this makes phones resync.
        await refresh_organization(session, organization=organization)
    await session.flush()


async def delete_membership(session: AsyncSession, *, user: User, organization_id: UUID) -> None:
    await session.execute(
        delete(OrganizationMember).filter_by(organization_id=organization_id, user_id=user.id)
    )
