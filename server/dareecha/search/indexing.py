"""Builds the search vectors of a published opportunity."""

from collections.abc import Iterable
from dataclasses import dataclass

from sqlalchemy import Text, func, literal, select
from sqlalchemy.dialects.postgresql import ARRAY, insert
from sqlalchemy.ext.asyncio import AsyncSession

from dareecha.locations.catalog import list_location_names
from dareecha.opportunities.models import OpportunityContent
from dareecha.search.models import SearchTerm
from dareecha.search.tokens import split_tokens, stem_token
from dareecha.search.vocabulary import CATEGORY_TERMS, MODE_TERMS


@dataclass(frozen=True)
class SearchDocument:
    headline_vector: str
    full_vector: str
    terms: list[str]


def _build_vector(tokens: list[str]) -> str:
    return " ".join(f"'{lexeme}'" for lexeme in {*tokens, *map(stem_token, tokens)})


def build_search_document(
    content: OpportunityContent, *, organization_name: str | None
) -> SearchDocument:
    """Index title, organization and tags as the headline, and the rest in the full vector only."""
    headline = " ".join([content.title, organization_name or "", *content.tags])
    body = [content.description, CATEGORY_TERMS[content.category], MODE_TERMS[content.mode]]
    terms = split_tokens(" ".join([headline, *body, *list_location_names(content.city)]))
    return SearchDocument(_build_vector(split_tokens(headline)), _build_vector(terms), terms)


async def add_search_terms(session: AsyncSession, *, terms: Iterable[str]) -> None:
    # Sorted, so that simultaneous approvals lock rows in the same order.
    new_terms = select(func.unnest(literal(sorted(set(terms)), ARRAY(Text))))
    await session.execute(
        insert(SearchTerm).from_select(["term"], new_terms).on_conflict_do_nothing()
    )
