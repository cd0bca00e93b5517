"""Compares an edited working copy with its last approved content."""

import re

from pydantic.alias_generators import to_snake

from dareecha.moderation.schemas import ChangedField, ContentChange
from dareecha.opportunities.models import OpportunityContent

_COLUMN_NAMES = {field: to_snake(field.value) for field in ChangedField} | {
    ChangedField.ORGANIZATION: "organization_id",
    ChangedField.IMAGE: "image_id",
}
_LONG_TEXT_FIELDS = {
    ChangedField.DESCRIPTION,
    ChangedField.ELIGIBILITY,
    ChangedField.BENEFITS,
    ChangedField.HOW_TO_APPLY,
}
_SENTENCE_BOUNDARY = re.compile(r"(?<=[.!?\u06d4\u061f])\s+|\n+")


def _subtract_sentences(text: str, other_text: str) -> str:
    other_sentences = set(_SENTENCE_BOUNDARY.split(other_text))
    return "\n".join(
        sentence for sentence in _SENTENCE_BOUNDARY.split(text) if sentence not in other_sentences
    ).strip()


def _format_value(
    field: ChangedField, content: OpportunityContent, organization_name: str | None
) -> str:
    if field in (ChangedField.IMAGE, ChangedField.CRITERIA):
        return ""
    if field == ChangedField.ORGANIZATION:
        return organization_name or ""
    if field == ChangedField.TAGS:
        return ", ".join(content.tags)
    return str(getattr(content, _COLUMN_NAMES[field]) or "")


def list_changes(
    *,
    previous: OpportunityContent,
    previous_organization_name: str | None,
    current: OpportunityContent,
    current_organization_name: str | None,
) -> list[ContentChange]:
    changes = []
    for field, column_name in _COLUMN_NAMES.items():
        if getattr(previous, column_name) == getattr(current, column_name):
            continue
        previous_text = _format_value(field, previous, previous_organization_name)
        current_text = _format_value(field, current, current_organization_name)
        if field in _LONG_TEXT_FIELDS:
            previous_text, current_text = (
                _subtract_sentences(previous_text, current_text),
                _subtract_sentences(current_text, previous_text),
            )
        changes.append(ContentChange(field=field, previous=previous_text, current=current_text))
    return changes
