"""Reads of organizations. Each is one SQL statement."""

from typing import Any, TypeVar
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import ColumnElement, func, select, tuple_, union
from sqlalchemy.ext.asyncio import AsyncSession

from dareecha.auth.models import User
from dareecha.errors import NotFoundError
from dareecha.images.paths import build_image_url
from dareecha.opportunities.projections import ProjectionRow, build_open_condition, published
from dareecha.organizations.models import Organization, OrganizationMember, OrganizationStatus
from dareecha.organizations.schemas import MyOrganization, OrganizationQuery, PublicOrganization
from dareecha.organizations.search import build_search_condition
from dareecha.pagination import CursorText, decode_cursor, split_page
from dareecha.schemas import Page

_CURSOR_KEY = TypeAdapter(tuple[CursorText, UUID])
_IS_PUBLIC = Organization.status == OrganizationStatus.APPROVED

ViewT = TypeVar("ViewT", bound=PublicOrganization)


async def _fetch_rows(
    session: AsyncSession, *, conditions: list[ColumnElement[bool]], limit: int
) -> list[ProjectionRow]:
    # PostgreSQL evaluates the count for the returned rows only, from an index.
    open_count = select(func.count()).where(
        published.organization_id == Organization.id, build_open_condition()
    )
    result = await session.execute(
        select(Organization.__table__, open_count.label("open_opportunity_count"))
        .where(*conditions)
        .order_by(Organization.name_key, Organization.id)
        .limit(limit)
    )
    return list(result)


def _build_fields(row: ProjectionRow, base_url: str) -> dict[str, Any]:
    return row._asdict() | {"logo_url": build_image_url(base_url, row.logo_image_id, "thumbnail")}


async def _fetch_page(
    session: AsyncSession,
    view: type[ViewT],
    *,
    conditions: list[ColumnElement[bool]],
    cursor: str | None,
    limit: int,
    base_url: str,
) -> Page[ViewT]:
    if cursor:
        sort_key = tuple_(Organization.name_key, Organization.id)
        conditions = [*conditions, sort_key > decode_cursor(cursor, _CURSOR_KEY)]
    rows, next_cursor = split_page(
        await _fetch_rows(session, conditions=conditions, limit=limit + 1),
        limit=limit,
        get_sort_key=lambda row: (row.name_key, row.id),
    )
    items = [view.model_validate(_build_fields(row, base_url)) for row in rows]
    return Page(items=items, next_cursor=next_cursor)


async def list_public_organizations(
    session: AsyncSession, *, query: OrganizationQuery, base_url: str
) -> Page[PublicOrganization]:
    conditions = [_IS_PUBLIC]
    if query.type is not None:
        conditions.append(Organization.type == query.type)
    if query.verified is not None:
        conditions.append(Organization.verified == query.verified)
    if query.q.strip():
        conditions.append(build_search_condition(query.q))
    return await _fetch_page(
        session,
        PublicOrganization,
        conditions=conditions,
        cursor=query.cursor,
        limit=query.limit,
        base_url=base_url,
    )


async def list_user_organizations(
    session: AsyncSession, *, user: User, cursor: str | None, limit: int, base_url: str
) -> Page[MyOrganization]:
    memberships = select(OrganizationMember.organization_id).filter_by(user_id=user.id)
    requests = select(Organization.id).where(
        Organization.requested_by == user.id,
        Organization.status.in_([OrganizationStatus.PENDING, OrganizationStatus.DECLINED]),
    )
    conditions: list[ColumnElement[bool]] = [
        Organization.id.in_(union(memberships, requests.correlate(None)))
    ]
    return await _fetch_page(
        session,
        MyOrganization,
        conditions=conditions,
        cursor=cursor,
        limit=limit,
        base_url=base_url,
    )


async def get_public_organization(
    session: AsyncSession, *, organization_id: UUID, base_url: str
) -> PublicOrganization:
    conditions = [_IS_PUBLIC, Organization.id == organization_id]
    rows = await _fetch_rows(session, conditions=conditions, limit=1)
    if not rows:
        raise NotFoundError(f"organization {organization_id} does not exist")
    return PublicOrganization.model_validate(_build_fields(rows[0], base_url))


async def get_member_view(
    session: AsyncSession, *, organization_id: UUID, base_url: str
) -> MyOrganization:
    """Read an existing organization whose member or requester the caller is known to be."""
    [row] = await _fetch_rows(session, conditions=[Organization.id == organization_id], limit=1)
    return MyOrganization.model_validate(_build_fields(row, base_url))
