"""Decides from the words around a date whether it is a deadline, a start or an end."""

from enum import Enum, auto

from dareecha.parsing.date_exclusions import APPLICATION, is_activity_subject, is_excluded_date
from dareecha.parsing.folding import compile_pattern, compile_terms


class DateRole(Enum):
    DEADLINE = auto()
    EXTENDED_DEADLINE = auto()
    HARD_COPY_DEADLINE = auto()
    APPLICATION_OPENING = auto()
    PUBLICATION = auto()
    START = auto()
    END = auto()
    OTHER = auto()


_DEADLINE_TERM = (
    r"last date|last day (?:to|for)|closing(?: date)?(?! ceremony)|due date|dead ?line"
    r"|a+kh[ie]?ri (?:tar(?:ee|i)kh|date)|آخری تاریخ|لاسٹ ڈیٹ"
)
_HARD_COPY = compile_terms(r"hard ?cop(?:y|ies)|ہارڈ کاپی")
_CONTACT_REQUEST = compile_terms(r"ra+bi?ta kar\w{1,3}|رابطہ کریں")
_CLOSING_CLAUSE = compile_pattern(r",? (?:and )?(?:will )?clos(?:es?|ing)(?: on)? $")
# The text between the dates of "20 Jan for BS and 30 Jan for MS".
_ALTERNATIVE = compile_pattern(r"(?: \([^)]{1,30}\)| for [\w ]{1,30})?(?:,|,? (?:and|or|now)) $")
_EXTENSION = compile_terms(
    r"extended (?:from|to|till|until|up ?to)|(?:date|deadline) (?:\w{1,4} ){0,2}extended",
    r"(?:extended|revised|new) (?:last date|closing date|deadline|date)|توسیع|بڑھا|barha",
)
_SUPERSEDED = compile_terms(r"old|previous(?:ly)?|original(?:ly)?|earlier|was|instead of|سابقہ")
_DEADLINE_AFTER = compile_pattern(rf" (?:is the |\()?(?:{_DEADLINE_TERM})(?: [^:]*|\)|\.?)$")
_UNTIL_AFTER = compile_pattern(r"(?: \S{1,8}){0,4}? (?:تک|سے پہلے|سے قبل|ta?k|se pehle)\b")
_START_AFTER = compile_pattern(r" (?:سے|کو|se|ko) (?:شروع|آغاز|منعقد|shuru|start)")
_UNTIL_BEFORE = compile_pattern(
    r"\b(?:by|before|till|until|up ?to|later than|(?:clos(?:es?|ing)|due|ends?)(?: on)?)"
    r"(?: (?:cob|eod|close of business|midnight|noon|\d\d?(?::\d\d)? ?[ap]m)(?: on)?)?"
    r"[ :,-]{0,3}(?:the )?(?:[a-z]{3,6}day,? )?$"
)
_CUES_BEFORE = {
    DateRole.DEADLINE: compile_terms(rf"(?:{_DEADLINE_TERM})(?: (?:for|of|to)\b[^,;:]{{0,70}})?"),
    DateRole.START: compile_terms(
        r"start(?:s|ing)?(?: date)?|begin(?:s|ning)?|commenc\w{1,5}(?: date)?|joining(?: date)?",
        r"(?:event|workshop|training|course|program(?:me)?|competition) dates?|held|runs?",
        r"(?:class(?:es)?|sessions?) from|event(?= ?:)",
        r"duration|when|^\W{0,2}(?:dates?|تاریخ)(?: (?:&|and) time)?(?= ?[:-])|بتاریخ|آغاز|دورانیہ",
    ),
    DateRole.END: compile_terms(r"end(?:s|ing)?(?: date)?|concludes?|اختتام"),
    DateRole.PUBLICATION: compile_terms(r"posted|published|dated|advertise\w{1,4}|اشاعت"),
    DateRole.OTHER: compile_terms(
        r"(?:tests?|exams?|interviews?)(?: (?:will |shall )?(?:be held|start|begin))?",
        r"results?|born|birth|age|years old|established|announced?|notified|graduated?",
        r"completed? (?:\w{1,8} )?degree|ٹیسٹ|انٹرویو|نتائج|عمر",
    ),
}


def classify_date(
    before: str, after: str, *, is_range: bool, previous_role: DateRole | None
) -> DateRole:
    """Return the role of a date, given the folded text `before` and `after` it.

    `previous_role` is the role of the preceding date in the same sentence.
    """
    if is_excluded_date(before, after):
        return DateRole.OTHER
    if previous_role is DateRole.APPLICATION_OPENING and _CLOSING_CLAUSE.match(before):
        return DateRole.DEADLINE
    if previous_role is DateRole.DEADLINE and _ALTERNATIVE.match(before):
        return DateRole.DEADLINE
    role = _classify_by_cues(before, after, is_range=is_range)
    is_hard_copy = role is DateRole.DEADLINE and _HARD_COPY.search(before)
    return DateRole.HARD_COPY_DEADLINE if is_hard_copy else role


def _classify_by_cues(before: str, after: str, *, is_range: bool) -> DateRole:
    cue_role = _find_nearest_cue(before)
    is_application = APPLICATION.search(before) is not None
    if _EXTENSION.search(before) and cue_role in (None, DateRole.DEADLINE):
        is_old_date = before.endswith("from ") and not is_range
        return DateRole.OTHER if is_old_date else DateRole.EXTENDED_DEADLINE
    if cue_role is DateRole.DEADLINE:
        return DateRole.OTHER if _SUPERSEDED.search(before) else DateRole.DEADLINE
    if cue_role is None and _DEADLINE_AFTER.match(after):
        return DateRole.DEADLINE
    if is_application and _UNTIL_BEFORE.search(before) and not _is_other_cue_last(before):
        return DateRole.DEADLINE
    is_application_period = is_application and not is_activity_subject(before)
    is_request = (
        is_application_period or APPLICATION.search(after) or _CONTACT_REQUEST.search(after)
    )
    if _UNTIL_AFTER.match(after) and cue_role is None and is_request:
        return DateRole.DEADLINE
    if is_application and cue_role in (None, DateRole.START):
        if not is_application_period:
            return DateRole.OTHER
        return DateRole.DEADLINE if is_range else DateRole.APPLICATION_OPENING
    if cue_role is None and (is_range or _START_AFTER.match(after)):
        return DateRole.START
    return cue_role or DateRole.OTHER


def _find_nearest_cue(before: str) -> DateRole | None:
    cues = [
        (match.end(), -match.start(), role)
        for role, pattern in _CUES_BEFORE.items()
        for match in pattern.finditer(before)
    ]
    return max(cues, key=lambda cue: cue[:2])[2] if cues else None


def _is_other_cue_last(before: str) -> bool:
    return _find_nearest_cue(APPLICATION.split(before)[-1]) is DateRole.OTHER
