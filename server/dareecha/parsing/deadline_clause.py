"""Decides whether a deadline cue governs a date, with only allowlisted words around both."""

from dareecha.parsing.contacts import EMAIL_ADDRESS
from dareecha.parsing.deadline_vocabulary import (
    APPLICATION,
    DEADLINE_TERM,
    EXTENSION,
    is_deadline_wording,
)
from dareecha.parsing.folding import compile_pattern, compile_terms

# Free text that names an enclosure, the opportunity, the recipient or the applicants' district.
_FREE_PHRASE = compile_pattern(
    rf"(?P<document>{APPLICATION.pattern}),? (?:along ?with|with|and|complete in all) "
    r"[^.;]{1,160}?(?= (?:to|should|must) )"
    r"| for the posts? of [^,;:]{1,60}?(?= is | by |:)"
    r"| for [\w -]{0,40}(?:scholarship|course|workshop|program(?:me)?|internship)(?= is | by |:)"
    r"| to the [^.;]{1,60}?(?= by | before )|(?<=students) (?:from|of) \w{1,20}"
    r"| بمعہ? .{1,80}|^ضلع .{1,30} کے "
)
_CLAUSE_START = compile_pattern(
    rf"(?:[,;(]| -| and| so) ?"
    rf"(?=(?:the )?(?:{DEADLINE_TERM.pattern}|{APPLICATION.pattern}|{EXTENSION.pattern}))"
    # An unpunctuated post, as in "course in Kharan last date" or "age 18-30 last date".
    r"|(?:\d\d| in \w{1,20}) (?=last date)"
)
# An opening clause that qualifies the next one, as in "For selected students, last date".
_CONDITION = compile_pattern(
    r"(?:[•-] )?(?:for|if|once|after|in case)\b"
    r"|\D{0,20}(?<!no )\b(?:fees?|challan|interview)\b\D*$"
)
_CLAUSE_END = compile_pattern(
    r",(?! for )|;|(?: [a-z]{1,12})?(?<!\d):| - | (?:and|at|through|via|to|on|with|using|اور) "
)
_UNTIL_BEFORE = compile_terms(r"by|before|till|until|up ?to|later than|clos(?:es?|ing)|due|ends?")
_UNTIL_AFTER = compile_pattern(r"(?: \S{1,8}){0,4}? (?:تک|سے پہلے|سے قبل|ta?k|se pehle)\b")
_QUESTION = compile_pattern(r"(?:is|kya|کیا) ")
_OPENING = compile_pattern(r"\b(?:from|opens?(?: on)?)\W*$")


def find_deadline_clause(before: str, after: str, *, is_range: bool) -> str | None:
    """Return the clause before a date if it states the application deadline, otherwise None.

    `before` and `after` are the folded text of the date's sentence, up to any adjacent date.
    """
    wording = _FREE_PHRASE.sub(r"\g<document>", EMAIL_ADDRESS.sub("", before))
    clause = _trim_to_last_clause(wording)
    tail = _CLAUSE_END.split(EMAIL_ADDRESS.sub("", after), maxsplit=1)[0]
    is_opening = _OPENING.search(clause) and not is_range
    if is_opening or _QUESTION.match(clause) or not is_deadline_wording(f"{clause} {tail}"):
        return None
    return clause if _has_deadline_cue(clause, tail, is_range=is_range) else None


def has_trailing_cue(after: str) -> bool:
    """Return whether the cue follows the date, as in "20 Jan is the last date" or "20 Jan tak"."""
    return bool(DEADLINE_TERM.search(after) or _UNTIL_AFTER.match(after))


def _trim_to_last_clause(text: str) -> str:
    """Drop the preceding clauses of `text`, unless they are a condition on the last one."""
    return text if _CONDITION.match(text) else _CLAUSE_START.split(text)[-1]


def _has_deadline_cue(clause: str, tail: str, *, is_range: bool) -> bool:
    if DEADLINE_TERM.search(f"{clause} {tail}") or EXTENSION.search(clause):
        return True
    if _UNTIL_AFTER.match(tail):
        return APPLICATION.search(f"{clause} {tail}") is not None
    return bool(APPLICATION.search(clause) and (is_range or _UNTIL_BEFORE.search(clause)))
