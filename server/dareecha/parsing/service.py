"""Turns a forwarded post into proposed submission fields."""

from datetime import date

from pydantic_core import PydanticCustomError

from dareecha.fields import normalize_https_url
from dareecha.parsing.category import extract_category
from dareecha.parsing.cleaning import clean_text
from dareecha.parsing.contacts import extract_contact
from dareecha.parsing.dates import extract_dates
from dareecha.parsing.labels import Label, Section, filter_sections, join_sections, split_sections
from dareecha.parsing.links import extract_apply_url
from dareecha.parsing.mode import extract_mode
from dareecha.parsing.places import extract_city
from dareecha.parsing.schemas import ParsedOpportunity
from dareecha.parsing.title import extract_title

MIN_TITLE_LENGTH, MAX_TITLE_LENGTH = 5, 120
MIN_DESCRIPTION_LENGTH, MAX_DESCRIPTION_LENGTH = 30, 5000
MAX_SECTION_LENGTH = 1000
MAX_CONTACT_LENGTH = 100


def parse_post(text: str, *, today: date) -> ParsedOpportunity:
    """Return the fields that `text` states. Every value satisfies the submission limits."""
    cleaned_text = clean_text(text)
    sections = split_sections(cleaned_text)
    title = extract_title(sections, max_length=MAX_TITLE_LENGTH)
    description = _truncate_text(cleaned_text, MAX_DESCRIPTION_LENGTH)
    dates = extract_dates(cleaned_text, today=today)
    return ParsedOpportunity(
        title=_filter_length(title, MIN_TITLE_LENGTH, MAX_TITLE_LENGTH),
        category=extract_category(title, cleaned_text),
        description=_filter_length(description, MIN_DESCRIPTION_LENGTH, MAX_DESCRIPTION_LENGTH),
        eligibility=_extract_section(sections, Label.ELIGIBILITY, Label.CRITERION),
        benefits=_extract_section(sections, Label.BENEFITS),
        city=extract_city(title, sections),
        mode=extract_mode(cleaned_text, sections),
        start_date=dates.start_date,
        end_date=dates.end_date,
        deadline=dates.deadline,
        how_to_apply=_extract_section(sections, Label.HOW_TO_APPLY),
        apply_url=_filter_url(extract_apply_url(cleaned_text)),
        contact=_filter_length(extract_contact(cleaned_text), 1, MAX_CONTACT_LENGTH),
    )


def _extract_section(sections: list[Section], *labels: Label) -> str | None:
    text = join_sections(filter_sections(sections, *labels))
    return _truncate_text(text, MAX_SECTION_LENGTH) or None


def _truncate_text(text: str, max_length: int) -> str:
    if len(text) <= max_length:
        return text
    return text[: max_length - 1].rsplit(maxsplit=1)[0] + "…"


def _filter_length(value: str | None, min_length: int, max_length: int) -> str | None:
    return value if value and min_length <= len(value) <= max_length else None


def _filter_url(url: str | None) -> str | None:
    try:
        return normalize_https_url(url) if url else None
    except PydanticCustomError:
        return None
