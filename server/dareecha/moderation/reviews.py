"""The queue and the moderator's view of one working copy."""

from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import Select, and_, exists, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from dareecha.errors import NotFoundError
from dareecha.fields import CalendarDate
from dareecha.flags.service import list_flags
from dareecha.moderation.changes import list_changes
from dareecha.moderation.models import ModerationAction, ModerationActionType
from dareecha.moderation.schemas import OpportunityReview
from dareecha.moderation.submitters import list_submitter_records
from dareecha.opportunities.enums import ArchiveReason, OpportunityStatus
from dareecha.opportunities.models import Opportunity, PublishedOpportunity
from dareecha.opportunities.redaction import build_redacted_fields
from dareecha.organizations.models import Organization, OrganizationMember
from dareecha.pagination import CursorTime, decode_cursor, split_page
from dareecha.schemas import Page
from dareecha.submissions.projections import build_working_copy

_SortKey = tuple[bool, CalendarDate, CursorTime, UUID]
_SORT_KEY_ADAPTER: TypeAdapter[_SortKey] = TypeAdapter(_SortKey)
# Edits of approved opportunities sort first, because those are off the feed while they wait.
_SORT_COLUMNS = (
    Opportunity.approved_at.is_(None),
    Opportunity.deadline,
    Opportunity.created_at,
    Opportunity.id,
)

_IS_SUBMITTER_FORMER_MEMBER = and_(
    Opportunity.organization_id.is_not(None),
    ~exists().where(
        OrganizationMember.organization_id == Opportunity.organization_id,
        OrganizationMember.user_id == Opportunity.submitted_by,
    ),
)
# A resubmission clears reject_reason, so it is read from the history. An approval has no reason.
_LAST_DECISION_REASON = (
    select(ModerationAction.reason)
    .where(
        ModerationAction.affected_user_id == Opportunity.submitted_by,
        ModerationAction.target_id == Opportunity.id,
        ModerationAction.type.in_(
            [ModerationActionType.APPROVE_OPPORTUNITY, ModerationActionType.REJECT_OPPORTUNITY]
        ),
    )
    .order_by(ModerationAction.created_at.desc())
    .limit(1)
    .label("previous_reject_reason")
)


async def _load_reviews(
    session: AsyncSession, statement: Select[Opportunity], *, base_url: str
) -> list[OpportunityReview]:
    previous_organization = aliased(Organization)
    result = await session.execute(
        statement.add_columns(
            Organization,
            PublishedOpportunity,
            previous_organization.name.label("previous_organization_name"),
            _IS_SUBMITTER_FORMER_MEMBER.label("is_submitter_former_member"),
            _LAST_DECISION_REASON,
        )
        .outerjoin_from(Opportunity, Organization)
        .outerjoin_from(Opportunity, PublishedOpportunity)
        .outerjoin_from(PublishedOpportunity, previous_organization)
    )
    rows = result.all()
    opportunities: list[Opportunity] = [row[0] for row in rows]
    flags = await list_flags(session, opportunities)
    submitters = await list_submitter_records(
        session, user_ids={item.submitted_by for item in opportunities if item.submitted_by}
    )

    reviews = []
    for row in rows:
        opportunity, organization, record = row[:3]
        review = OpportunityReview(
            **dict(build_working_copy(opportunity, organization=organization, base_url=base_url)),
            submitter=submitters.get(opportunity.submitted_by),
            is_submitter_former_member=row.is_submitter_former_member,
            previous_reject_reason=row.previous_reject_reason,
            flags=flags[opportunity.id],
            changes=[],
        )
        if opportunity.archive_reason == ArchiveReason.FAKE:
            review = review.model_copy(
                update=build_redacted_fields(opportunity)
                | {
                    "image_url": None,
                    "thumbnail_url": None,
                    "flags": [],
                    "previous_reject_reason": None,
                }
            )
        elif record is not None:
            review.changes = list_changes(
                previous=record,
                previous_organization_name=row.previous_organization_name,
                current=opportunity,
                current_organization_name=organization.name if organization else None,
            )
        reviews.append(review)
    return reviews


async def get_review(
    session: AsyncSession, *, opportunity_id: UUID, base_url: str
) -> OpportunityReview:
    statement = select(Opportunity).where(Opportunity.id == opportunity_id)
    reviews = await _load_reviews(session, statement, base_url=base_url)
    if not reviews:
        raise NotFoundError(f"opportunity {opportunity_id} does not exist")
    return reviews[0]


async def list_queue(
    session: AsyncSession, *, cursor: str | None, limit: int, base_url: str
) -> Page[OpportunityReview]:
    statement = (
        select(Opportunity)
        .where(Opportunity.status == OpportunityStatus.PENDING)
        .order_by(*_SORT_COLUMNS)
        .limit(limit + 1)
    )
    if cursor:
        sort_key = decode_cursor(cursor, _SORT_KEY_ADAPTER)
        statement = statement.where(tuple_(*_SORT_COLUMNS) > sort_key)
    reviews, next_cursor = split_page(
        await _load_reviews(session, statement, base_url=base_url),
        limit=limit,
        get_sort_key=lambda review: (
            review.approved_at is None,
            review.deadline,
            review.created_at,
            review.id,
        ),
    )
    return Page[OpportunityReview](items=list(reviews), next_cursor=next_cursor)
