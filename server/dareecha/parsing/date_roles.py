"""Decides from the words around a date whether it is a deadline, a start or an end."""

from enum import Enum, auto

from dareecha.parsing.deadline_clause import find_deadline_clause
from dareecha.parsing.deadline_vocabulary import APPLICATION, DEADLINE_TERM, EXTENSION, HARD_COPY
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


_CLOSING_CLAUSE = compile_pattern(r",? (?:and )?(?:will )?clos(?:es?|ing)(?: on)? $")
_START_AFTER = compile_pattern(r" (?:سے|کو|se|ko) (?:شروع|آغاز|منعقد|shuru|start)")
_CUES_BEFORE = {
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
        DEADLINE_TERM.pattern,
    ),
}


def classify_date(
    before: str, after: str, *, is_range: bool, previous_role: DateRole | None
) -> DateRole:
    """Return the role of a date, given the folded text `before` and `after` it.

    `previous_role` is the role of the preceding date in the same sentence.
    """
    if previous_role is DateRole.APPLICATION_OPENING and _CLOSING_CLAUSE.match(before):
        return DateRole.DEADLINE
    clause = find_deadline_clause(before, after, is_range=is_range)
    if clause is not None:
        return _classify_deadline(clause)
    cue_role = _find_nearest_cue(before)
    if cue_role in (None, DateRole.START, DateRole.END) and APPLICATION.search(before):
        return DateRole.APPLICATION_OPENING
    if cue_role is None and (is_range or _START_AFTER.match(after)):
        return DateRole.START
    if cue_role is None and previous_role is DateRole.DEADLINE and not before.endswith(" on "):
        # An unexplained date after a deadline, as in "20 Jan (Quetta), 25 Jan", competes with it.
        return DateRole.DEADLINE
    return cue_role or DateRole.OTHER


def _classify_deadline(clause: str) -> DateRole:
    if HARD_COPY.search(clause):
        return DateRole.HARD_COPY_DEADLINE
    return DateRole.EXTENDED_DEADLINE if EXTENSION.search(clause) else DateRole.DEADLINE


def _find_nearest_cue(before: str) -> DateRole | None:
    cues = [
        (match.end(), -match.start(), role)
        for role, pattern in _CUES_BEFORE.items()
        for match in pattern.finditer(before)
    ]
    return max(cues, key=lambda cue: cue[:2])[2] if cues else None
