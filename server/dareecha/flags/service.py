from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from starlette.concurrency import run_in_threadpool

from dareecha.flags.duplicates import (
    MAX_DUPLICATE_COUNT,
    CandidateRow,
    list_duplicate_candidates,
    list_duplicate_flags,
)
from dareecha.flags.link_key import build_link_key
from dareecha.flags.schemas import Flag, SimilarOpportunityQuery
from dareecha.flags.text_rules import list_text_flags
from dareecha.flags.title_similarity import is_near_identical_title
from dareecha.opportunities.models import Opportunity
from dareecha.opportunities.projections import (
    SELECT_SUMMARIES,
    ProjectionRow,
    build_open_condition,
    build_summaries,
    published,
)
from dareecha.opportunities.schemas import OpportunitySummary


async def list_flags(
    session: AsyncSession, opportunities: Sequence[Opportunity]
) -> dict[UUID, list[Flag]]:
    """Return the flags of each opportunity by id, with one query for any number of them."""
    candidates = await list_duplicate_candidates(session, opportunities)
    return await run_in_threadpool(_build_flags, opportunities, candidates)


async def list_similar_opportunities(
    session: AsyncSession, *, query: SimilarOpportunityQuery, base_url: str
) -> list[OpportunitySummary]:
    """Return the open, published opportunities that look like the draft in `query`."""
    select_open = SELECT_SUMMARIES.where(
        build_open_condition(), published.id != query.exclude_id
    ).order_by(published.approved_at.desc())
    rows: list[ProjectionRow] = []
    if link_key := build_link_key(query.apply_url):
        same_link_ids = select(Opportunity.id).where(Opportunity.link_key == link_key)
        statement = select_open.where(published.id.in_(same_link_ids)).limit(MAX_DUPLICATE_COUNT)
        rows += await session.execute(statement)
    if query.city and query.deadline:
        statement = select_open.where(
            published.city == query.city, published.deadline == query.deadline
        )
        candidates = (await session.execute(statement)).all()
        rows += await run_in_threadpool(_filter_by_title, candidates, query.title)

    unique_rows = list({row.id: row for row in rows}.values())
    return build_summaries(unique_rows[:MAX_DUPLICATE_COUNT], base_url=base_url)


def _filter_by_title(rows: Sequence[ProjectionRow], title: str) -> list[ProjectionRow]:
    return [row for row in rows if is_near_identical_title(title, row.title)]


def _build_flags(
    opportunities: Sequence[Opportunity], candidates: Sequence[CandidateRow]
) -> dict[UUID, list[Flag]]:
    return {
        opportunity.id: [
            *list_text_flags(_join_content(opportunity), category=opportunity.category),
            *list_duplicate_flags(opportunity, candidates),
        ]
        for opportunity in opportunities
    }


def _join_content(opportunity: Opportunity) -> str:
    values = (
        opportunity.apply_url,
        opportunity.title,
        opportunity.description,
        opportunity.eligibility,
        opportunity.benefits,
        opportunity.how_to_apply,
        opportunity.contact,
        *opportunity.tags,
    )
    return "\n".join(value for value in values if value)
