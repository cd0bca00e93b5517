"""Turns query tokens into a tsquery in which every token must match."""

from collections.abc import Iterable

from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncConnection

from dareecha.search.tokens import stem_token

MIN_PREFIX_LENGTH = 2
MIN_CORRECTABLE_LENGTH = 4
MAX_CORRECTED_TOKEN_COUNT = 8

# For each token that starts no known term: its nearest terms by trigram similarity.
_SELECT_CORRECTIONS = text("""
    SELECT token, ARRAY(
        SELECT term FROM search_terms WHERE term % token
        ORDER BY similarity(term, token) DESC, term LIMIT 3
    )
    FROM unnest(CAST(:tokens AS text[])) AS token
    WHERE NOT EXISTS (
        SELECT FROM search_terms WHERE term >= token AND term < token || chr(1114111)
    )
""")


def _build_clause(token: str, corrections: Iterable[str] = ()) -> str:
    """Match `token` as a prefix, or its stem, or the stem of one of `corrections`."""
    prefix_marker = ":*" if len(token) >= MIN_PREFIX_LENGTH else ""
    stems = sorted({stem_token(word) for word in (token, *corrections)} - {token})
    alternatives = [f"'{token}'{prefix_marker}", *(f"'{stem}'" for stem in stems)]
    return f"({' | '.join(alternatives)})"


def build_search_query(tokens: list[str]) -> str:
    return " & ".join(_build_clause(token) for token in tokens)


async def correct_search_query(connection: AsyncConnection, *, tokens: list[str]) -> str | None:
    """Return a query that also matches the neighbours of misspelled tokens, if there are any."""
    correctable_tokens = [
        token for token in tokens if len(token) >= MIN_CORRECTABLE_LENGTH and token.isalpha()
    ][:MAX_CORRECTED_TOKEN_COUNT]
    rows = await connection.execute(_SELECT_CORRECTIONS, {"tokens": correctable_tokens})
    corrections = {token: terms for token, terms in rows if terms}
    if not corrections:
        return None
    return " & ".join(_build_clause(token, corrections.get(token, ())) for token in tokens)
