"""Finds the other submissions that have an opportunity's link, or its title, city and deadline."""

from collections.abc import Sequence
from datetime import date, datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import func, select, tuple_, union
from sqlalchemy.ext.asyncio import AsyncSession

from dareecha.flags.schemas import DuplicateReference, Flag, FlagCode
from dareecha.flags.title_similarity import is_near_identical_title
from dareecha.opportunities.enums import ArchiveReason, OpportunityStatus
from dareecha.opportunities.models import Opportunity
from dareecha.opportunities.redaction import redact_contacts

MAX_DUPLICATE_COUNT = 3


class CandidateRow(NamedTuple):
    id: UUID
    title: str
    status: OpportunityStatus
    archive_reason: ArchiveReason | None
    created_at: datetime
    link_key: str | None
    city: str
    deadline: date


_SELECT_CANDIDATES = select(*(getattr(Opportunity, name) for name in CandidateRow._fields)).where(
    Opportunity.status != OpportunityStatus.WITHDRAWN
)


async def list_duplicate_candidates(
    session: AsyncSession, opportunities: Sequence[Opportunity]
) -> Sequence[CandidateRow]:
    """Return, newest first, the rows that share a link or a city and deadline with any input."""
    link_keys = {opportunity.link_key for opportunity in opportunities if opportunity.link_key}
    link_rank = func.row_number().over(
        partition_by=Opportunity.link_key, order_by=Opportunity.created_at.desc()
    )
    ranked_rows = (
        select(Opportunity.id, link_rank.label("link_rank"))
        .where(Opportunity.link_key.in_(link_keys))
        .where(Opportunity.status != OpportunityStatus.WITHDRAWN)
        .subquery()
    )
    # One extra row per link, because an input matches itself.
    same_link_ids = select(ranked_rows.c.id).where(
        ranked_rows.c.link_rank <= MAX_DUPLICATE_COUNT + 1
    )
    city_deadlines = {(opportunity.city, opportunity.deadline) for opportunity in opportunities}
    statement = union(
        _SELECT_CANDIDATES.where(Opportunity.id.in_(same_link_ids)),
        _SELECT_CANDIDATES.where(
            tuple_(Opportunity.city, Opportunity.deadline).in_(city_deadlines)
        ),
    )
    result = await session.execute(statement.order_by(statement.selected_columns.created_at.desc()))
    return [CandidateRow(*row) for row in result]


def list_duplicate_flags(
    opportunity: Opportunity, candidates: Sequence[CandidateRow]
) -> list[Flag]:
    link_key, city, deadline = opportunity.link_key, opportunity.city, opportunity.deadline
    related_candidates = [
        candidate
        for candidate in candidates
        if (link_key and candidate.link_key == link_key)
        or (candidate.city == city and candidate.deadline == deadline)
    ]
    flags = [
        Flag(
            code=FlagCode.DUPLICATE_OPPORTUNITY,
            matched_text=matched_text,
            duplicate=_build_reference(candidate),
        )
        for candidate in related_candidates
        if (matched_text := _find_shared_text(opportunity, candidate))
    ]
    return flags[:MAX_DUPLICATE_COUNT]


def _build_reference(candidate: CandidateRow) -> DuplicateReference:
    reference = DuplicateReference.model_validate(candidate)
    if reference.archive_reason == ArchiveReason.FAKE:
        reference.title = redact_contacts(reference.title)
    return reference


def _find_shared_text(opportunity: Opportunity, candidate: CandidateRow) -> str | None:
    if candidate.id == opportunity.id:
        return None
    if opportunity.link_key and opportunity.link_key == candidate.link_key:
        return opportunity.apply_url
    is_same_title = is_near_identical_title(opportunity.title, candidate.title)
    return opportunity.title if is_same_title else None
