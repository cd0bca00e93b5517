"""Separates requests from warnings such as "never share your OTP"."""

import re

from dareecha.parsing.folding import compile_terms, fold_text, split_sentences

_CONTRAST = re.compile(r";|,? \b(?:but|just|lekin|magar|لیکن|مگر)\b ", re.IGNORECASE)
_WARNING = compile_terms(
    r"(?:never|not|don'?t|won'?t|nobody|no one|no need)(?: (?!forget|miss|hesitate|wait|delay)"
    r"\w{1,12}){0,3}? (?:share|send|pay|give|tell|transfer|deposit|disclose|asks?|requests?)",
    r"beware|(?:anyone|someone|anybody|whoever)(?: who)? ask(?:s|ing)",
    r"(?:na|nah|mat|nahi|nahin) (?:bhe?i?j|bata|de|dein|dain|mang|maang)\w{0,4}",
    r"(?:share|send|jama|ada|transfer) (?:na|nah|mat|nahi|nahin)|hoshiy?ar",
    r"(?:نہ|مت|نہیں) (?:بھیج|بتا|دیں|مانگ)\w{0,4}|(?:شیئر|شئیر|جمع|ادا|طلب) (?:نہ|مت|نہیں)|ہوشیار",
)


def list_request_sentences(text: str) -> list[str]:
    """Return the sentences of `text`, without the clauses that are warnings."""
    requests = []
    for sentence in split_sentences(text):
        if _is_warning(sentence):
            requests += [clause for clause in _CONTRAST.split(sentence) if not _is_warning(clause)]
        else:
            requests.append(sentence)
    return requests


def _is_warning(text: str) -> bool:
    return _WARNING.search(fold_text(text)) is not None
