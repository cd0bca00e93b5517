"""The paged list of open opportunities: filters, sort order and search ranking."""

from collections.abc import Sequence
from datetime import date
from functools import cache
from typing import Any, Literal, NamedTuple
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import (
    ColumnElement,
    Executable,
    Select,
    any_,
    bindparam,
    literal_column,
    tuple_,
    union_all,
)
from sqlalchemy.dialects.postgresql import TSQUERY
from sqlalchemy.ext.asyncio import AsyncConnection

from dareecha.clock import get_pakistan_date
from dareecha.locations.catalog import list_slugs_matching_city, list_slugs_matching_region
from dareecha.opportunities.enums import OpportunitySort
from dareecha.opportunities.models import IS_LISTED
from dareecha.opportunities.projections import (
    SELECT_SUMMARIES,
    ProjectionRow,
    build_summaries,
    published,
)
from dareecha.opportunities.schemas import OpportunityQuery, OpportunitySummary
from dareecha.pagination import CursorTime, decode_cursor, split_page
from dareecha.schemas import Page
from dareecha.search.service import build_search_query, correct_search_query
from dareecha.search.tokens import split_query_tokens


class SortOrder(NamedTuple):
    column: ColumnElement[Any]
    is_descending: bool
    # A cursor is (rank, sort value, id). Rank 1 marks a search match outside the headline.
    cursor_adapter: TypeAdapter[tuple[int, Any, UUID]]


_SORT_ORDERS = {
    OpportunitySort.NEWEST: SortOrder(
        published.approved_at, True, TypeAdapter(tuple[Literal[0, 1], CursorTime, UUID])
    ),
    OpportunitySort.CLOSING_SOON: SortOrder(
        published.deadline, False, TypeAdapter(tuple[Literal[0, 1], date, UUID])
    ),
}

_FILTERS = {
    "category": published.category == bindparam("category"),
    "mode": published.mode == bindparam("mode"),
    "organization_id": published.organization_id == bindparam("organization_id"),
    "city_slugs": published.city == any_(bindparam("city_slugs")),
    "region_city_slugs": published.city == any_(bindparam("region_city_slugs")),
}
_SEARCH_QUERY = bindparam("search_query", type_=TSQUERY)
_MATCHES_HEADLINE = published.headline_vector.bool_op("@@")(_SEARCH_QUERY)
_RANK_CONDITIONS = [
    _MATCHES_HEADLINE,
    published.full_vector.bool_op("@@")(_SEARCH_QUERY) & ~_MATCHES_HEADLINE,
]


@cache
def _build_statement(
    parameter_names: frozenset[str], sort: OpportunitySort, cursor_rank: int | None
) -> Executable:
    """Build the statement once per combination of filters: building costs more than running."""
    order = _SORT_ORDERS[sort]
    key_columns = (order.column, published.id)
    key = tuple_(*key_columns)
    cursor_key = tuple_(
        bindparam("cursor_value", type_=order.column.type),
        bindparam("cursor_id", type_=published.id.type),
    )

    def select_rank(rank: int) -> Select[*tuple[Any, ...]]:
        statement = (
            SELECT_SUMMARIES.add_columns(literal_column(str(rank)).label("rank"))
            .where(IS_LISTED, published.deadline >= bindparam("today"))
            .where(*(condition for name, condition in _FILTERS.items() if name in parameter_names))
            .order_by(*(column.desc() if order.is_descending else column for column in key_columns))
            .limit(bindparam("row_count"))
        )
        if "search_query" in parameter_names:
            statement = statement.where(_RANK_CONDITIONS[rank])
        if rank == cursor_rank:
            statement = statement.where(
                key < cursor_key if order.is_descending else key > cursor_key
            )
        return statement

    if "search_query" not in parameter_names or cursor_rank == 1:
        return select_rank(cursor_rank or 0)
    # PostgreSQL runs the branches in order, and skips the second when the first fills the page.
    return union_all(select_rank(0), select_rank(1)).limit(bindparam("row_count"))


async def _fetch_rows(
    connection: AsyncConnection, query: OpportunityQuery, search_query: str | None
) -> Sequence[ProjectionRow]:
    cursor_rank, cursor_value, cursor_id = (
        decode_cursor(query.cursor, _SORT_ORDERS[query.sort].cursor_adapter)
        if query.cursor
        else (None, None, None)
    )
    candidates = {
        "today": get_pakistan_date(),
        "row_count": query.limit + 1,
        "category": query.category,
        "mode": query.mode,
        "organization_id": query.organization_id,
        "city_slugs": query.city and list_slugs_matching_city(query.city),
        "region_city_slugs": query.region and list_slugs_matching_region(query.region),
        "search_query": search_query,
        "cursor_value": cursor_value,
        "cursor_id": cursor_id,
    }
    parameters = {name: value for name, value in candidates.items() if value is not None}
    statement = _build_statement(frozenset(parameters), query.sort, cursor_rank)
    return (await connection.execute(statement, parameters)).all()


async def _search_rows(
    connection: AsyncConnection, query: OpportunityQuery
) -> Sequence[ProjectionRow]:
    tokens = split_query_tokens(query.q)
    if not tokens:
        return []
    if rows := await _fetch_rows(connection, query, build_search_query(tokens)):
        return rows
    corrected_query = await correct_search_query(connection, tokens=tokens)
    return await _fetch_rows(connection, query, corrected_query) if corrected_query else []


async def list_open_opportunities(
    connection: AsyncConnection, *, query: OpportunityQuery, base_url: str
) -> Page[OpportunitySummary]:
    if query.q.strip():
        rows = await _search_rows(connection, query)
    else:
        rows = await _fetch_rows(connection, query, None)
    sort_column = _SORT_ORDERS[query.sort].column
    page_rows, next_cursor = split_page(
        rows,
        limit=query.limit,
        get_sort_key=lambda row: (row.rank, getattr(row, sort_column.name), row.id),
    )
    items = build_summaries(page_rows, base_url=base_url)
    return Page[OpportunitySummary](items=items, next_cursor=next_cursor)
