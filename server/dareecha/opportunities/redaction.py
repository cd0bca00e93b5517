"""Removes every way to reach the author of an opportunity that was archived as fake."""

import re

from dareecha.opportunities.models import OpportunityContent

# A link, a host name, an e-mail address, an @handle or a phone number.
_CONTACT = re.compile(r"\S*(?:://|@|\w\.[a-z]{2,})\S*|\+?\d(?:[\s().-]*\d){6,}", re.IGNORECASE)


def redact_contacts(text: str) -> str:
    return _CONTACT.sub("…", text)


def build_redacted_fields(content: OpportunityContent) -> dict[str, object]:
    """Return replacements for every content field that could hold a link or a contact."""
    return {
        "title": redact_contacts(content.title),
        "description": "",
        "eligibility": "",
        "benefits": "",
        "how_to_apply": "",
        "apply_url": None,
        "contact": None,
        "image_id": None,
        "tags": [],
        "criteria": None,
    }
