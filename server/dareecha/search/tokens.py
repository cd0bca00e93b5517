"""Splits and stems text in Python, so that search does not depend on the database's locale."""

import re

from Stemmer import Stemmer

from dareecha.search.vocabulary import STOP_WORDS
from dareecha.text import normalize_text

MAX_TOKEN_LENGTH = 40

# Letters and digits, keeping the suffixes of "c++" and "c#".
_TOKEN = re.compile(r"[^\W_]+(?:\+\+|#)?")
_STOP_TOKENS = frozenset(normalize_text(STOP_WORDS).split())
_stemmer = Stemmer("english")


def split_tokens(text: str) -> list[str]:
    """Return the distinct normalized tokens. None contains a quote or a tsquery operator."""
    tokens = _TOKEN.findall(normalize_text(text))
    return list(dict.fromkeys(token[:MAX_TOKEN_LENGTH] for token in tokens))


def split_query_tokens(query: str) -> list[str]:
    """Return the tokens that a match needs. Stop words count only if `query` has no others."""
    tokens = split_tokens(query)
    return [token for token in tokens if token not in _STOP_TOKENS] or tokens


def stem_token(token: str) -> str:
    stem: str = _stemmer.stemWord(token)
    return stem
