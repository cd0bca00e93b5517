"""Decides whether two titles name the same opportunity."""

import re
from difflib import SequenceMatcher

from dareecha.parsing.cleaning import normalize_characters
from dareecha.parsing.folding import compile_pattern, fold_text

_MIN_WORD_SIMILARITY = 0.85
_WORD = re.compile(r"[^\W_]+[+#]*")
_FILLER_WORD = compile_pattern(
    r"a|an|the|of|for|in|at|and|to|urgent(?:ly)?|required|needed|wanted|hiring|new|apply|now"
    r"|vacancy|jobs?|program(?:me)?|20\d\d|کا|کی|کے|میں|لیے|لئے|برائے|درکار|ہے"
)


def is_near_identical_title(title: str, other_title: str) -> bool:
    """Return whether the titles differ only in order, case, filler words and misspellings.

    Words are compared one by one, because "Junior Clerk" and "Senior Clerk" are different jobs
    although most of their characters agree.
    """
    words, other_words = _split_words(title), _split_words(other_title)
    return (
        bool(words)
        and all(_has_similar_word(word, other_words) for word in words - other_words)
        and all(_has_similar_word(word, words) for word in other_words - words)
    )


def _split_words(title: str) -> set[str]:
    words = set(_WORD.findall(fold_text(normalize_characters(title))))
    return {word for word in words if not _FILLER_WORD.fullmatch(word)} or words


def _has_similar_word(word: str, candidates: set[str]) -> bool:
    return word.isalpha() and any(
        SequenceMatcher(None, word, candidate).ratio() >= _MIN_WORD_SIMILARITY
        for candidate in candidates
    )
