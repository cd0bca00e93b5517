"""Turns a forwarded post into proposed submission fields."""

from datetime import date

from pydantic import TypeAdapter, ValidationError

from dareecha.fields import HttpsUrl
from dareecha.parsing.category import extract_category
from dareecha.parsing.cities import extract_city
from dareecha.parsing.cleaning import clean_text
from dareecha.parsing.contacts import extract_contact
from dareecha.parsing.dates import extract_dates
from dareecha.parsing.labels import Label, Section, filter_sections, join_sections, split_sections
from dareecha.parsing.links import extract_apply_url
from dareecha.parsing.mode import extract_mode
from dareecha.parsing.schemas import ParsedOpportunity
from dareecha.parsing.title import extract_title
from dareecha.submissions.inputs import (
    MAX_DESCRIPTION_LENGTH,
    MAX_SECTION_LENGTH,
    MAX_TITLE_LENGTH,
    Contact,
    Description,
    Title,
)

_TITLE = TypeAdapter[str](Title)
_DESCRIPTION = TypeAdapter[str](Description)
_URL = TypeAdapter[str](HttpsUrl)
_CONTACT = TypeAdapter[str](Contact)


def parse_post(text: str, *, today: date) -> ParsedOpportunity:
    """Return the fields that `text` states. Every value satisfies the submission limits."""
    cleaned_text = clean_text(text)
    sections = split_sections(cleaned_text)
    title = extract_title(sections, max_length=MAX_TITLE_LENGTH)
    description = _truncate_text(cleaned_text, MAX_DESCRIPTION_LENGTH)
    dates = extract_dates(cleaned_text, title=title, today=today)
    return ParsedOpportunity(
        title=_filter_valid(title, _TITLE),
        category=extract_category(title, cleaned_text),
        description=_filter_valid(description, _DESCRIPTION),
        eligibility=_extract_section(sections, Label.ELIGIBILITY, Label.CRITERION),
        benefits=_extract_section(sections, Label.BENEFITS),
        city=extract_city(title, sections),
        mode=extract_mode(cleaned_text, sections),
        start_date=dates.start_date,
        end_date=dates.end_date,
        deadline=dates.deadline,
        how_to_apply=_extract_section(sections, Label.HOW_TO_APPLY),
        apply_url=_filter_valid(extract_apply_url(cleaned_text), _URL),
        contact=_filter_valid(extract_contact(cleaned_text), _CONTACT),
    )


def _extract_section(sections: list[Section], *labels: Label) -> str | None:
    text = join_sections(filter_sections(sections, *labels))
    return _truncate_text(text, MAX_SECTION_LENGTH) or None


def _truncate_text(text: str, max_length: int) -> str:
    if len(text) <= max_length:
        return text
    return text[: max_length - 1].rsplit(maxsplit=1)[0] + "…"


def _filter_valid(value: str | None, field_type: TypeAdapter[str]) -> str | None:
    try:
        return field_type.validate_python(value)
    except ValidationError:
        return None
