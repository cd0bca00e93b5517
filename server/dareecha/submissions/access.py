"""Who may read and change a working copy."""

from uuid import UUID

from sqlalchemy import ColumnElement, Select, exists, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from dareecha.auth.models import User
from dareecha.errors import FieldError, ForbiddenError, NotFoundError
from dareecha.images.service import require_own_image
from dareecha.opportunities.models import Opportunity
from dareecha.opportunities.transitions import lock_opportunity
from dareecha.organizations.models import Organization, OrganizationMember, OrganizationStatus


def select_organization_ids(user: User) -> Select[UUID]:
    """Select the public organizations of which `user` is a member."""
    return (
        select(OrganizationMember.organization_id)
        .join(Organization)
        .where(
            OrganizationMember.user_id == user.id,
            Organization.status == OrganizationStatus.APPROVED,
        )
        .correlate(None)
    )


def build_readable_condition(user: User) -> ColumnElement[bool]:
    return or_(
        Opportunity.submitted_by == user.id,
        Opportunity.organization_id.in_(select_organization_ids(user)),
    )


async def lock_submission(
    session: AsyncSession, *, user: User, opportunity_id: UUID
) -> Opportunity:
    """Lock an opportunity that `user` may read. Any other is reported as missing."""
    opportunity = await lock_opportunity(session, opportunity_id=opportunity_id)
    is_readable = exists().where(Opportunity.id == opportunity_id, build_readable_condition(user))
    if not await session.scalar(select(is_readable)):
        raise NotFoundError(f"opportunity {opportunity_id} does not exist")
    return opportunity


def build_organization_error(*, code: str, message: str) -> ForbiddenError:
    """`message` is for users."""
    return ForbiddenError(
        f"field 'organizationId' is not permitted: {code}",
        code=code,
        field_errors=[FieldError(field="organizationId", code=code, message=message)],
    )


async def require_membership(
    session: AsyncSession, *, user: User, organization_id: UUID | None
) -> None:
    if organization_id is None:
        return
    membership = select_organization_ids(user).where(Organization.id == organization_id)
    if await session.scalar(membership) is None:
        raise build_organization_error(
            code="not_a_member", message="You are not a member of this organization."
        )


def require_posting_permission(user: User) -> None:
    if user.posting_suspended_at is not None:
        raise ForbiddenError(f"posting is suspended for user {user.id}", code="posting_suspended")


async def require_usable_image(session: AsyncSession, *, user: User, image_id: UUID | None) -> None:
    """Allow an own upload, or the image of an opportunity that `user` edits or posts again."""
    if image_id is None:
        return
    is_reusable = exists().where(
        Opportunity.image_id == image_id,
        build_readable_condition(user),
    )
    if not await session.scalar(select(is_reusable)):
        await require_own_image(session, user=user, image_id=image_id)
