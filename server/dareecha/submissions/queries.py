"""Reads of the working copies that a user submitted or shares through an organization."""

from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import ColumnElement, Select, func, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from dareecha.auth.models import User
from dareecha.errors import NotFoundError
from dareecha.opportunities.models import Opportunity
from dareecha.organizations.models import Organization
from dareecha.pagination import CursorTime, decode_cursor, split_page
from dareecha.schemas import Page
from dareecha.submissions.access import (
    build_readable_condition,
    require_membership,
    select_organization_ids,
)
from dareecha.submissions.projections import build_submission
from dareecha.submissions.schemas import (
    Submission,
    SubmissionCounts,
    SubmissionQuery,
    SubmissionSummary,
)

_SORT_KEY_ADAPTER: TypeAdapter[tuple[CursorTime, UUID]] = TypeAdapter(tuple[CursorTime, UUID])


async def _load_submissions(
    session: AsyncSession, statement: Select[Opportunity], *, user: User, base_url: str
) -> list[Submission]:
    is_member = Opportunity.organization_id.in_(select_organization_ids(user)).is_(True)
    rows = await session.execute(
        statement.add_columns(Organization, is_member).outerjoin_from(Opportunity, Organization)
    )
    return [
        build_submission(
            row[0], organization=row[1], is_member=row[2], user_id=user.id, base_url=base_url
        )
        for row in rows
    ]


async def _build_scope_condition(
    session: AsyncSession, *, user: User, organization_id: UUID | None
) -> ColumnElement[bool]:
    if organization_id is None:
        return Opportunity.submitted_by == user.id
    await require_membership(session, user=user, organization_id=organization_id)
    return Opportunity.organization_id == organization_id


async def get_submission(
    session: AsyncSession, *, user: User, opportunity_id: UUID, base_url: str
) -> Submission:
    statement = select(Opportunity).where(
        Opportunity.id == opportunity_id, build_readable_condition(user)
    )
    submissions = await _load_submissions(session, statement, user=user, base_url=base_url)
    if not submissions:
        raise NotFoundError(f"opportunity {opportunity_id} does not exist")
    return submissions[0]


async def list_submissions(
    session: AsyncSession, *, user: User, query: SubmissionQuery, base_url: str
) -> Page[SubmissionSummary]:
    scope = await _build_scope_condition(session, user=user, organization_id=query.organization_id)
    statement = (
        select(Opportunity)
        .where(scope)
        .order_by(Opportunity.created_at.desc(), Opportunity.id.desc())
        .limit(query.limit + 1)
    )
    if query.status:
        statement = statement.where(Opportunity.status.in_(query.status))
    if query.cursor:
        sort_key = decode_cursor(query.cursor, _SORT_KEY_ADAPTER)
        statement = statement.where(tuple_(Opportunity.created_at, Opportunity.id) < sort_key)
    submissions, next_cursor = split_page(
        await _load_submissions(session, statement, user=user, base_url=base_url),
        limit=query.limit,
        get_sort_key=lambda submission: (submission.created_at, submission.id),
    )
    return Page[SubmissionSummary](items=list(submissions), next_cursor=next_cursor)


async def count_submissions(
    session: AsyncSession, *, user: User, organization_id: UUID | None
) -> SubmissionCounts:
    scope = await _build_scope_condition(session, user=user, organization_id=organization_id)
    rows = await session.execute(
        select(Opportunity.status, func.count()).where(scope).group_by(Opportunity.status)
    )
    return SubmissionCounts.model_validate({status.value: count for status, count in rows})
