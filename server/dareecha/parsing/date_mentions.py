"""Finds written dates and date ranges in folded text and converts them with dateparser."""

import re
from dataclasses import dataclass, replace
from datetime import date, timedelta

from dateparser.date import DateDataParser

from dareecha.parsing.folding import compile_pattern

# A year-less date further ahead than this more probably belongs to the previous year.
_MAX_YEARLESS_DISTANCE = timedelta(days=240)

_MONTH_NAME = (
    r"(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?"
    r"|sep(?:t(?:ember)?)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?"
    r"|جنوری|فروری|مارچ|اپریل|مئی|جون|جولائی|اگست|ستمبر|اکتوبر|نومبر|دسمبر)(?![^\W\d])"
)
_DAY_NUMBER = r"(?:[0-3]?\d(?!\d)|یکم)"
_ORDINAL = r"(?: ?(?:st|nd|rd|th)\b)?"
_RANGE_WORD = r"(?: ?- ?| (?:to|till|until|through|and|&|se|ta|تا|سے) )"
_YEAR = r"(?:[.,]{0,2} ?[-/]? ?(?P<year>(?:19|20)\d\d)(?!\d)ء?)"
_SHORT_YEAR = r"(?:(?:[-/]| ?'|,? (?=\d\d(?:$|[.,;)])))(?P<short_year>\d\d)(?![\d:]| ?[a-z]{2}))"
_DATE_PATTERNS = [
    compile_pattern(rf"(?<![a-z\d/]){pattern}")
    for pattern in (
        r"(?P<year>20\d\d)[-/.](?P<month>[01]?\d)[-/.](?P<day>[0-3]?\d)(?!\d)",
        r"(?P<day>[0-3]?\d) ?[-/.۔] ?(?P<month>\d\d?) ?[-/.۔] ?"
        r"(?:(?P<year>(?:19|20)\d\d)|(?P<short_year>\d\d))(?!\d)ء?",
        rf"(?:(?P<first_day>{_DAY_NUMBER}){_ORDINAL}{_RANGE_WORD})?(?P<day>{_DAY_NUMBER}){_ORDINAL}"
        rf"(?: of | ?[-/.,]? ?)(?P<month>{_MONTH_NAME})(?:{_YEAR}|{_SHORT_YEAR})?",
        rf"(?P<month>{_MONTH_NAME})[.-]? ?(?:(?P<first_day>{_DAY_NUMBER}){_ORDINAL}{_RANGE_WORD}"
        rf"(?!\d\d?(?::| ?[ap]m)))?(?P<day>{_DAY_NUMBER}){_ORDINAL}{_YEAR}?",
        r"(?:(?<=date: )|(?<=date )|(?<=deadline: )|(?<=تاریخ: ))"
        r"(?P<day>[0-3]?\d)/(?P<month>[01]?\d)(?![\d/])",
    )
]
_WEEKDAY_NAMES = ("monday", "tuesday", "wednesday", "thursday", "friday", "saturday", "sunday")
_WEEKDAY = rf"(?P<weekday>{'|'.join(_WEEKDAY_NAMES)}),? (?:the )?"
_WEEKDAY_BEFORE = compile_pattern(rf"{_WEEKDAY}$")
_MAX_WEEKDAY_LENGTH = len("wednesday, the ")
_RANGE_SEPARATOR = compile_pattern(rf"{_RANGE_WORD}(?:{_WEEKDAY})?")
_DATE_PARSER = DateDataParser(
    languages=["en", "ur"],
    settings={"DATE_ORDER": "DMY", "STRICT_PARSING": True, "PARSERS": ["absolute-time"]},
)


@dataclass(frozen=True)
class WrittenDate:
    day: int
    month: str
    year: int | None
    weekday: int | None = None


@dataclass(frozen=True)
class DateMention:
    """One date, or a range from `first` to `last`, at offsets `start` to `end` of a sentence."""

    start: int
    end: int
    first: WrittenDate | None
    last: WrittenDate


def list_date_mentions(sentence: str) -> list[DateMention]:
    """Return the dates and ranges in the folded `sentence`, in order of appearance."""
    matches: list[re.Match[str]] = []
    remaining_text = sentence
    for pattern in _DATE_PATTERNS:
        matches.extend(pattern.finditer(remaining_text))
        remaining_text = pattern.sub(lambda match: "\0" * len(match[0]), remaining_text)

    mentions: list[DateMention] = []
    for match in sorted(matches, key=re.Match.start):
        mention = _build_mention(match)
        if mentions and _RANGE_SEPARATOR.fullmatch(sentence, mentions[-1].end, mention.start):
            previous = mentions.pop()
            mention = replace(mention, start=previous.start, first=previous.first or previous.last)
        mentions.append(mention)
    return mentions


def resolve_date(written_date: WrittenDate, *, anchor: date) -> date | None:
    """Return the calendar date; a year-less one is its next occurrence from `anchor`.

    A year-less date whose weekday differs from the written one belongs to another year.
    """
    if written_date.year is not None:
        return _parse_date(written_date, written_date.year)
    for year in (anchor.year, anchor.year + 1):
        candidate = _parse_date(written_date, year)
        if candidate and anchor <= candidate <= anchor + _MAX_YEARLESS_DISTANCE:
            return candidate if written_date.weekday in (None, candidate.weekday()) else None
    return None


def _parse_date(written_date: WrittenDate, year: int) -> date | None:
    parsed = _DATE_PARSER.get_date_data(f"{written_date.day} {written_date.month} {year}").date_obj
    # dateparser may reorder the parts of an impossible day-first date.
    is_day_first = parsed is not None and (parsed.day, parsed.year) == (written_date.day, year)
    return parsed.date() if parsed and is_day_first else None


def _build_mention(match: re.Match[str]) -> DateMention:
    groups = match.groupdict()
    year_text = groups.get("year") or (groups.get("short_year") and f"20{groups['short_year']}")
    last = WrittenDate(_parse_day(match["day"]), match["month"], int(year_text or 0) or None)
    if groups.get("first_day"):
        first = replace(last, day=_parse_day(match["first_day"]))
        return DateMention(match.start(), match.end(), first, last)
    return DateMention(
        match.start(), match.end(), None, replace(last, weekday=_find_weekday(match))
    )


def _find_weekday(date_match: re.Match[str]) -> int | None:
    start = date_match.start()
    match = _WEEKDAY_BEFORE.search(date_match.string, max(0, start - _MAX_WEEKDAY_LENGTH), start)
    return _WEEKDAY_NAMES.index(match["weekday"]) if match else None


def _parse_day(day: str) -> int:
    return int(day) if day.isdigit() else 1
