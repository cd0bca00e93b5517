"""Splits and stems text in Python, so that search does not depend on the database's locale."""

import re

from Stemmer import Stemmer

from dareecha.text import normalize_text

MAX_TOKEN_LENGTH = 40

# Letters and digits, keeping the suffixes of "c++" and "c#".
_TOKEN = re.compile(r"[^\W_]+(?:\+\+|#)?")
_stemmer = Stemmer("english")


def split_tokens(text: str) -> list[str]:
    """Return the distinct normalized tokens. None contains a quote or a tsquery operator."""
    tokens = _TOKEN.findall(normalize_text(text))
    return list(dict.fromkeys(token[:MAX_TOKEN_LENGTH] for token in tokens))


def stem_token(token: str) -> str:
    stem: str = _stemmer.stemWord(token)
    return stem
