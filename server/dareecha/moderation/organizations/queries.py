from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from dareecha.errors import NotFoundError
from dareecha.images.paths import build_image_url
from dareecha.moderation.organizations.schemas import (
    ModeratedOrganization,
    ModeratedOrganizationQuery,
    ModeratedOrganizationSummary,
)
from dareecha.moderation.schemas import AccountReference
from dareecha.organizations.models import Organization, OrganizationMember, OrganizationStatus
from dareecha.pagination import CursorText, decode_cursor, split_page
from dareecha.profiles.models import Profile
from dareecha.schemas import Page

_SortKey = tuple[bool, CursorText, UUID]
_SORT_KEY_ADAPTER: TypeAdapter[_SortKey] = TypeAdapter(_SortKey)
_IS_DECIDED = (Organization.status != OrganizationStatus.PENDING).label("is_decided")


def _build_summary(organization: Organization, base_url: str) -> ModeratedOrganizationSummary:
    return ModeratedOrganizationSummary(
        id=organization.id,
        name=organization.name,
        type=organization.type,
        city=organization.city,
        logo_url=build_image_url(base_url, organization.logo_image_id, "thumbnail"),
        verified=organization.verified,
        status=organization.status,
        created_at=organization.created_at,
    )


async def list_organizations(
    session: AsyncSession, *, query: ModeratedOrganizationQuery, base_url: str
) -> Page[ModeratedOrganizationSummary]:
    statement = (
        select(Organization, _IS_DECIDED)
        .where(
            Organization.status != OrganizationStatus.DECLINED,
            Organization.name.icontains(" ".join(query.q.split()), autoescape=True),
        )
        .order_by(_IS_DECIDED, Organization.name_key, Organization.id)
        .limit(query.limit + 1)
    )
    if query.cursor:
        sort_key = decode_cursor(query.cursor, _SORT_KEY_ADAPTER)
        statement = statement.where(
            tuple_(_IS_DECIDED, Organization.name_key, Organization.id) > sort_key
        )
    rows, next_cursor = split_page(
        (await session.execute(statement)).all(),
        limit=query.limit,
        get_sort_key=lambda row: (row.is_decided, row.Organization.name_key, row.Organization.id),
    )
    return Page[ModeratedOrganizationSummary](
        items=[_build_summary(row.Organization, base_url) for row in rows], next_cursor=next_cursor
    )


async def get_organization(
    session: AsyncSession, *, organization_id: UUID, base_url: str
) -> ModeratedOrganization:
    organization = await session.get(Organization, organization_id)
    if organization is None:
        raise NotFoundError(f"organization {organization_id} does not exist")
    requester = None
    if organization.requested_by is not None:
        handle = await session.scalar(
            select(Profile.handle).filter_by(user_id=organization.requested_by)
        )
        requester = AccountReference(id=organization.requested_by, handle=handle)
    members = await session.execute(
        select(OrganizationMember.user_id.label("id"), Profile.handle)
        .outerjoin(Profile, Profile.user_id == OrganizationMember.user_id)
        .where(OrganizationMember.organization_id == organization_id)
        .order_by(OrganizationMember.created_at)
    )
    return ModeratedOrganization(
        **dict(_build_summary(organization, base_url)),
        description=organization.description,
        decline_reason=organization.decline_reason,
        requester=requester,
        members=[AccountReference.model_validate(member) for member in members],
    )
