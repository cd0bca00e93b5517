"""Decides from the words around a date whether it is a deadline, a start or an end."""

from enum import Enum, auto

from dareecha.parsing.folding import compile_pattern, compile_terms


class DateRole(Enum):
    DEADLINE = auto()
    EXTENDED_DEADLINE = auto()
    APPLICATION_OPENING = auto()
    PUBLICATION = auto()
    START = auto()
    END = auto()
    OTHER = auto()


_DEADLINE_TERM = (
    r"last date|last day (?:to|for)|closing(?: date)?(?! ceremony)|due date|dead ?line"
    r"|a+kh[ie]?ri (?:tar(?:ee|i)kh|date)|آخری تاریخ|لاسٹ ڈیٹ"
)
_APPLICATION_TERM = (
    r"apply|applications?|register|registrations?|admissions?|submi(?:t|tted|ssions?)|entries"
    r"|nominations?|sign ?up|enrol{1,2}(?:ment)?|cvs?|resumes?|forms?|darkh[wa]{1,3}st\w{0,3}"
    r"|درخواست(?:یں|وں)?|اپلائی|رجسٹریشن|رجسٹر|فارم|داخل[ےہ]|سی وی"
)
_FEE_TERM = r"fees?|challan|payment|فیس|چالان"
_APPLICATION = compile_terms(_APPLICATION_TERM)
_FEE = compile_terms(_FEE_TERM)
_SECONDARY_STAGE = compile_terms(
    r"early[- ]bird|(?:shortlisted|selected) (?:candidates|applicants)"
)
_EXTENSION = compile_terms(
    r"extended (?:from|to|till|until|up ?to)|(?:date|deadline) (?:\w{1,4} ){0,2}extended",
    r"(?:extended|revised|new) (?:last date|closing date|deadline|date)|توسیع|بڑھا|barha",
)
_SUPERSEDED = compile_terms(r"old|previous(?:ly)?|original(?:ly)?|earlier|was|instead of|سابقہ")
_SUPERSEDED_AFTER = compile_pattern(r" (?:سے بڑھا|کی بجائے|کے بجائے|se barha)")
_DEADLINE_AFTER = compile_pattern(rf" (?:is the |\()?(?:{_DEADLINE_TERM})(?: [^:]*|\)|\.?)$")
_UNTIL_AFTER = compile_pattern(r"(?: \S{1,8}){0,4}? (?:تک|سے پہلے|سے قبل|tak|se pehle)\b")
_START_AFTER = compile_pattern(r" (?:سے|کو|se|ko) (?:شروع|آغاز|منعقد|shuru|start)")
_UNTIL_BEFORE = compile_pattern(
    r"\b(?:by|before|till|until|up ?to|later than|(?:clos(?:es?|ing)|due|ends?)(?: on)?)"
    r"[ :,-]{0,3}(?:the )?(?:[a-z]{3,6}day,? )?$"
)
_CUES_BEFORE = {
    DateRole.DEADLINE: compile_terms(rf"(?:{_DEADLINE_TERM})(?: (?:for|of|to)\b[^,;:]{{0,70}})?"),
    DateRole.START: compile_terms(
        r"start(?:s|ing)?(?: date)?|begin(?:s|ning)?|commenc\w{1,5}(?: date)?|joining(?: date)?",
        r"(?:event|workshop|training|course|program(?:me)?|competition) dates?|held|runs?",
        r"(?:class(?:es)?|sessions?) from|event(?= ?:)",
        r"duration|when|^\W{0,2}(?:dates?|تاریخ)(?: (?:&|and) time)?(?= ?[:-])|آغاز|دورانیہ",
    ),
    DateRole.END: compile_terms(r"end(?:s|ing)?(?: date)?|concludes?|اختتام"),
    DateRole.PUBLICATION: compile_terms(r"posted|published|dated|advertise\w{1,4}|اشاعت"),
    DateRole.OTHER: compile_terms(
        r"(?:tests?|exams?|interviews?)(?: (?:will |shall )?(?:be held|start|begin))?",
        r"results?|born|birth|age|years old|established|announced?|notified|graduated?",
        r"completed? (?:\w{1,8} )?degree|ٹیسٹ|انٹرویو|نتائج|عمر",
    ),
}


def classify_date(before: str, after: str, *, is_range: bool) -> DateRole:
    """Return the role of a date, given the folded text `before` and `after` it."""
    cue_role = _find_nearest_cue(before)
    is_application = _APPLICATION.search(before) is not None
    is_fee_date = _FEE.search(before) is not None and not is_application
    if is_fee_date or _SECONDARY_STAGE.search(before) or _SUPERSEDED_AFTER.match(after):
        return DateRole.OTHER
    if _EXTENSION.search(before) and cue_role in (None, DateRole.DEADLINE):
        is_old_date = before.endswith("from ") and not is_range
        return DateRole.OTHER if is_old_date else DateRole.EXTENDED_DEADLINE
    if cue_role is DateRole.DEADLINE:
        return DateRole.OTHER if _SUPERSEDED.search(before) else DateRole.DEADLINE
    if cue_role is None and _DEADLINE_AFTER.match(after):
        return DateRole.DEADLINE
    if is_application and _UNTIL_BEFORE.search(before) and not _is_other_cue_last(before):
        return DateRole.DEADLINE
    if _UNTIL_AFTER.match(after) and cue_role is None and _APPLICATION.search(before + after):
        return DateRole.DEADLINE
    if is_application and cue_role in (None, DateRole.START):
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
    return _find_nearest_cue(_APPLICATION.split(before)[-1]) is DateRole.OTHER
