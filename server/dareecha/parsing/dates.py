"""Picks the deadline, start date and end date of a post."""

import re
from collections.abc import Iterator
from dataclasses import dataclass, replace
from datetime import date

from dareecha.parsing.date_mentions import (
    DateMention,
    WrittenDate,
    list_date_mentions,
    resolve_date,
)
from dareecha.parsing.date_roles import DateRole, classify_date
from dareecha.parsing.deadline_clause import has_trailing_cue
from dareecha.parsing.folding import compile_pattern, compile_terms, fold_text, split_sentences
from dareecha.parsing.links import remove_links

_MAX_CUE_DISTANCE = 240
_MAX_HEADING_LENGTH = 60
# More dates than this in one role make a timetable, from which no single date can be chosen.
_MAX_DATES_PER_ROLE = 6
_TITLE_YEAR = re.compile(r" (20\d\d)(?:-\d{2,4})?$")
# Wording that revokes or moves a date, after which only an explicit extension is reliable.
_AMENDMENT = compile_terms(
    r"(?:been|is|now|date|deadline) extended|extended (?:to|till|until|by)|new date|correction",
    r"postponed|rescheduled|moved to|changed to|brought forward|(?:been|is|stands) cancell?ed",
    r"(?:now|already|are) closed|typo|ملتوی|منسوخ|توسیع|بڑھا|تبدیل|barha|multavi",
)
# A heading that limits the next line to one stage or group, such as "Fee payment:".
_SCOPE_HEADING = compile_pattern(
    r"(?:fees?|payment|challan|hostel|tests?|interviews?)(?: [a-z]{1,12})?:"
    r"|(?:for )?(?:selected|shortlisted|successful) [a-z]{1,12}:?"
)


@dataclass(frozen=True)
class PostDates:
    deadline: date | None
    start_date: date | None
    end_date: date | None


def extract_dates(text: str, *, title: str | None, today: date) -> PostDates:
    """Return each date that `text` states unambiguously; a past deadline is omitted."""
    mentions: dict[DateRole, list[DateMention]] = {role: [] for role in DateRole}
    for role, mention in _classify_mentions(text):
        mentions[role].append(mention)

    # A year-less date follows the date of the post, which may be years old.
    publications = {item.last for item in mentions[DateRole.PUBLICATION] if item.last.year}
    published_on = _resolve_unique(publications, anchor=today, earliest=date.min)
    posted_on = min(published_on or _find_title_year_end(title) or today, today)

    deadlines = mentions[DateRole.EXTENDED_DEADLINE]
    if not deadlines and not _AMENDMENT.search(fold_text(text)):
        deadlines = mentions[DateRole.DEADLINE] or mentions[DateRole.HARD_COPY_DEADLINE]
    deadline = _resolve_unique(
        {mention.last for mention in deadlines}, anchor=posted_on, earliest=today
    )
    starts = {_get_range_start(mention, today) for mention in mentions[DateRole.START]}
    start_date = _resolve_unique(starts, anchor=posted_on, earliest=today)
    ends = {mention.last for mention in mentions[DateRole.START] if mention.first}
    ends |= {mention.last for mention in mentions[DateRole.END]}
    end_date = _resolve_unique(ends, anchor=start_date or posted_on, earliest=start_date or today)
    return PostDates(deadline, start_date, end_date)


def _find_title_year_end(title: str | None) -> date | None:
    """Return 31 December of the year that ends `title`, as in "Merit Scholarship 2025"."""
    match = _TITLE_YEAR.search(fold_text(title or ""))
    return date(int(match[1]), 12, 31) if match else None


def _classify_mentions(text: str) -> Iterator[tuple[DateRole, DateMention]]:
    heading = ""
    for sentence in split_sentences(remove_links(text)):
        mentions = list_date_mentions(sentence)
        role = None
        for index, mention in enumerate(mentions):
            previous_end = mentions[index - 1].end if index else 0
            next_start = mentions[index + 1].start if index + 1 < len(mentions) else len(sentence)
            before = sentence[max(previous_end, mention.start - _MAX_CUE_DISTANCE) : mention.start]
            after = sentence[mention.end : min(next_start, mention.end + _MAX_CUE_DISTANCE)]
            is_bare_date = _is_date_prefix(before) and not has_trailing_cue(after)
            if index == 0 and (is_bare_date or _SCOPE_HEADING.fullmatch(heading)):
                before = f"{heading} {before}"
            is_range = mention.first is not None
            role = classify_date(before, after, is_range=is_range, previous_role=role)
            yield role, mention
        heading = sentence if not mentions and _is_heading(sentence) else ""


def _is_date_prefix(text: str) -> bool:
    word = text.strip(" •-,")
    return not word or (word.isalpha() and word.endswith("day"))


def _is_heading(sentence: str) -> bool:
    has_own_value = bool(sentence.partition(":")[2].strip(" -"))
    return len(sentence) <= _MAX_HEADING_LENGTH and not has_own_value


def _get_range_start(mention: DateMention, today: date) -> WrittenDate:
    """Return the first date of `mention`, taking a missing year from its last date."""
    if mention.first is None or mention.first.year is not None:
        return mention.first or mention.last
    if mention.last.year is None or mention.last.year > today.year:
        return mention.first
    return replace(mention.first, year=mention.last.year)


def _resolve_unique(
    written_dates: set[WrittenDate], *, anchor: date, earliest: date
) -> date | None:
    if len(written_dates) > _MAX_DATES_PER_ROLE:
        return None
    dates = {resolve_date(written_date, anchor=anchor) for written_date in written_dates}
    unique_date = dates.pop() if len(dates) == 1 else None
    return unique_date if unique_date and unique_date >= earliest else None
