"""Decides whether two titles name the same opportunity."""

import re
from difflib import SequenceMatcher
from functools import lru_cache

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


# A page of the queue compares each title with many others.
@lru_cache(2048)
def _split_words(title: str) -> frozenset[str]:
    words = frozenset(_WORD.findall(fold_text(normalize_characters(title))))
    return frozenset(word for word in words if not _FILLER_WORD.fullmatch(word)) or words


def _has_similar_word(word: str, candidates: frozenset[str]) -> bool:
    return word.isalpha() and any(_is_similar_word(word, candidate) for candidate in candidates)


def _is_similar_word(word: str, other_word: str) -> bool:
    # A letter that only one word has cannot match, which rules out most pairs cheaply.
    max_similarity = 1 - len(set(word) ^ set(other_word)) / (len(word) + len(other_word))
    return (
        max_similarity >= _MIN_WORD_SIMILARITY
        and SequenceMatcher(None, word, other_word).ratio() >= _MIN_WORD_SIMILARITY
    )
