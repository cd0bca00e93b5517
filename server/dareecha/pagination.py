"""Keyset pagination. A cursor is the base64url JSON of the last row's sort key."""

import base64
from collections.abc import Callable, Sequence
from datetime import UTC, datetime
from typing import Annotated, TypeVar

from fastapi import Query
from pydantic import AwareDatetime, Field, TypeAdapter
from pydantic_core import to_json

from dareecha.errors import InvalidInputError

DEFAULT_PAGE_SIZE = 20
MAX_PAGE_SIZE = 50

Cursor = Annotated[str | None, Query(max_length=1000)]
Limit = Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)]

# Sort-key members, bounded so that every decoded value is one that PostgreSQL accepts.
CursorInteger = Annotated[int, Field(ge=0, le=2**63 - 1)]
CursorTime = Annotated[
    AwareDatetime, Field(ge=datetime(2000, 1, 1, tzinfo=UTC), le=datetime(3000, 1, 1, tzinfo=UTC))
]
CursorText = Annotated[str, Field(pattern=r"^[^\x00]*$")]

RowT = TypeVar("RowT")
KeyT = TypeVar("KeyT")


def decode_cursor(cursor: str, key_adapter: TypeAdapter[KeyT]) -> KeyT:
    try:
        return key_adapter.validate_json(base64.urlsafe_b64decode(f"{cursor}=="))
    except ValueError as error:
        raise InvalidInputError(
            f"cursor is malformed: {cursor!r}", code="invalid_cursor"
        ) from error


def split_page(
    rows: Sequence[RowT], *, limit: int, get_sort_key: Callable[[RowT], tuple[object, ...]]
) -> tuple[Sequence[RowT], str | None]:
    """Turn the result of a query for `limit + 1` rows into one page and the next cursor."""
    if len(rows) <= limit:
        return rows, None
    key_json = to_json(get_sort_key(rows[limit - 1]))
    return rows[:limit], base64.urlsafe_b64encode(key_json).decode().rstrip("=")
