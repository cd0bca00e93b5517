"""Decides whether a deadline label or an instruction to apply governs a date."""

from dareecha.parsing.contacts import EMAIL_ADDRESS
from dareecha.parsing.deadline_vocabulary import (
    ACTIVITY,
    APPLICATION,
    DEADLINE_TERM,
    EXCLUSION,
    EXTENSION,
)
from dareecha.parsing.folding import compile_pattern, compile_terms

# An enclosure, as in "forms along with the fee challan", does not change the date's subject.
_ENCLOSURE = compile_pattern(
    rf"(?P<document>{APPLICATION.pattern}),? "
    r"(?:along ?with|with(?! late| double)|and(?! get| receive)) "
    r"[^.;:]{1,160}?(?= (?:to|should|must|is|by) |:)| بمعہ? .{1,80}"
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
# Text after a date that restricts or replaces it, as in "20 Jan for fee payment".
_QUALIFIER_AFTER = compile_pattern(
    r",? ?\((?![^)]{0,40}\bwill )| ?,? (?:is )?(?:for|was|tentative)\b"
)
_SUPERSEDED_AFTER = compile_pattern(r" (?:سے بڑھا|کی بجائے|کے بجائے|se barha|thi\b|تھی)")

# The punctuation, time of day and weekday between a cue and its date.
_DATE_PREFIX = (
    r"(?:[\W\d]|(?<![^\W\d])(?:is|will be|shall be|on|at|the|date|time|and|[ap]\.?m|cob|eod|noon"
    r"|midnight|p[ks]t|close of business|[a-z]{3,6}day|hai|ہے|مورخہ|بروز \w{1,8})\b){0,40}$"
)
_DIRECT_LABEL = compile_pattern(rf"{DEADLINE_TERM.pattern}{_DATE_PREFIX}")
# The subject of a label, as in "last date for the post of Clerk", but not "last date to join".
_LABEL_SUBJECT = compile_pattern(
    r" ?\(| without late fee| for (?!.{0,30}\bof (?:the )?(?:course|training))(?:[\w-]+ ){0,5}"
    rf"(?:posts?|positions?|jobs?|scholarships?|students|candidates|{ACTIVITY.pattern})\b"
)
_UNTIL_BEFORE = compile_pattern(
    r"\b(?:by|before|till?|until|through|up ?to|later than|latest|clos(?:es?|ing)|due|ends?)\b"
    + _DATE_PREFIX
)
_UNTIL_AFTER = compile_pattern(r"(?: \S{1,8}){0,4}? (?:تک|سے پہلے|سے قبل|ta?k|se pehle)\b")
_TRAILING_LABEL = compile_pattern(rf" (?:is the |\()?{DEADLINE_TERM.pattern}")
# An extension with no subject of its own, as in "Update: now extended till".
_BARE_EXTENSION = compile_pattern(
    rf"\W*(?:(?:update|note|the|date|it|is|has|been|now|سے|se)\W+){{0,6}}{EXTENSION.pattern}"
    rf"(?: (?:to|till|until|up ?to|from|کر(?: کے)?|kar))?{_DATE_PREFIX}"
)
_LATE_REJECTION = compile_pattern(r"\b(?:not|no \w{1,12} \w{1,5}) be (?:accept|entertain|consider)")
_SUBMISSION = compile_terms(r"open|accepted|received|reach|clos(?:es?|ing)|due")
_QUESTION = compile_pattern(r"(?:is|kya|کیا) ")
_OPENING = compile_pattern(r"\b(?:from|opens?(?: on)?)\W*$")


def find_deadline_clause(before: str, after: str, *, is_range: bool) -> str | None:
    """Return the clause before a date if it states the application deadline, otherwise None.

    `before` and `after` are the folded text of the date's sentence, up to any adjacent date.
    """
    clause = _trim_to_last_clause(_ENCLOSURE.sub(r"\g<document>", EMAIL_ADDRESS.sub("", before)))
    tail = _CLAUSE_END.split(EMAIL_ADDRESS.sub("", after), maxsplit=1)[0]
    is_opening = _OPENING.search(clause) and not is_range
    if is_opening or _QUESTION.match(clause) or _is_excluded(clause, tail):
        return None
    is_deadline = _has_label(clause, tail) or _has_instruction(clause, tail, is_range=is_range)
    return clause if is_deadline else None


def has_trailing_cue(after: str) -> bool:
    """Return whether the cue follows the date, as in "20 Jan is the last date" or "20 Jan tak"."""
    return bool(DEADLINE_TERM.search(after) or _UNTIL_AFTER.match(after))


def _trim_to_last_clause(text: str) -> str:
    """Drop the preceding clauses of `text`, unless they are a condition on the last one."""
    return text if _CONDITION.match(text) else _CLAUSE_START.split(text)[-1]


def _is_excluded(clause: str, tail: str) -> bool:
    if EXCLUSION.search(clause) or _SUPERSEDED_AFTER.match(tail):
        return True
    is_tail_relevant = _QUALIFIER_AFTER.match(tail) or (
        has_trailing_cue(tail) and not DEADLINE_TERM.search(clause)
    )
    return bool(is_tail_relevant and EXCLUSION.search(tail))


def _has_label(clause: str, tail: str) -> bool:
    """Return whether "last date" or a synonym names the date, directly or with a subject."""
    if _DIRECT_LABEL.search(clause) or _TRAILING_LABEL.match(tail):
        return True
    label = DEADLINE_TERM.search(clause)
    if EXTENSION.search(clause):
        return bool(label or APPLICATION.search(clause) or _BARE_EXTENSION.match(clause))
    if label is None:
        return False
    return bool(APPLICATION.search(clause) or _LABEL_SUBJECT.match(clause, label.end()))


def _has_instruction(clause: str, tail: str, *, is_range: bool) -> bool:
    """Return whether the date limits an application, as in "send your CV by 20 Jan"."""
    if _UNTIL_AFTER.match(tail):
        is_request = APPLICATION.search(clause) and not _ends_with_activity(clause)
        return bool(is_request or APPLICATION.search(tail))
    if not APPLICATION.search(clause):
        return False
    if clause.endswith(" after "):
        return _LATE_REJECTION.search(clause + tail) is not None
    if is_range:
        return not _ends_with_activity(clause)
    limit = _UNTIL_BEFORE.search(clause)
    if limit is None:
        return False
    # "Apply for the course by" is a deadline, whereas "a course until" is its duration.
    return limit[0].startswith(("by", "before", "late")) or not _ends_with_activity(clause)


def _ends_with_activity(clause: str) -> bool:
    """Return whether the activity is the last subject, as in "register for the workshop on"."""
    return ACTIVITY.search(_SUBMISSION.split(APPLICATION.split(clause)[-1])[-1]) is not None
