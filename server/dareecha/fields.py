"""Field types that several domains share. Error messages here are shown to users."""

import re
from datetime import date
from typing import Annotated
from uuid import UUID

from fastapi import Path
from pydantic import AfterValidator, BeforeValidator, Field, HttpUrl, ValidationError
from pydantic_core import PydanticCustomError

from dareecha.text import normalize_text

MAX_URL_LENGTH = 2000

_SCHEME = re.compile(r"([a-z][a-z0-9+-]*):(?!\d)", re.IGNORECASE)
_ISO_DATE = re.compile(r"[0-9]{4}-[0-9]{2}-[0-9]{2}")
_HOST = re.compile(r"([a-z0-9_-]+\.)+[a-z][a-z0-9-]+")


def _collapse_whitespace(value: object) -> object:
    return " ".join(value.split()) if isinstance(value, str) else value


def _require_iso_date(value: object) -> object:
    """Refuse timestamps, which pydantic would otherwise convert through a time zone."""
    if type(value) is date or (isinstance(value, str) and _ISO_DATE.fullmatch(value)):
        return value
    raise PydanticCustomError("invalid_date", "Pick a date.")


def _is_valid_url(url: str) -> bool:
    # Browsers and URL parsers disagree about the host when these characters are present.
    if "\\" in url or " " in url or not url.isprintable() or not re.match("https://[^/]", url):
        return False
    try:
        parsed_url = HttpUrl(url)
    except ValidationError:
        return False
    has_credentials = bool(parsed_url.username or parsed_url.password)
    return not has_credentials and _HOST.fullmatch(parsed_url.host or "") is not None


def normalize_https_url(text: str) -> str:
    """Add a missing `https://` and validate. Everything after the scheme is kept verbatim."""
    scheme = _SCHEME.match(text)
    if scheme and scheme[1].lower() != "https":
        raise PydanticCustomError("https_required", "Use a secure link that starts with https://")
    url = f"https:{text[scheme.end() :]}" if scheme else f"https://{text}"
    if len(url) > MAX_URL_LENGTH or not _is_valid_url(url):
        raise PydanticCustomError(
            "invalid_url", "Enter a full link, like https://example.org/apply"
        )
    return url


def remove_duplicate_tags(tags: list[str]) -> list[str]:
    """Keep the first spelling of the tags that are equal after `normalize_text`."""
    tags_by_key: dict[str, str] = {}
    for tag in tags:
        tags_by_key.setdefault(normalize_text(tag), tag)
    return list(tags_by_key.values())


# Goes after the length constraints: Annotated[str, Field(max_length=120), SingleLine].
SingleLine = BeforeValidator(_collapse_whitespace)
HttpsUrl = Annotated[str, Field(max_length=MAX_URL_LENGTH), AfterValidator(normalize_https_url)]
CalendarDate = Annotated[
    date, Field(ge=date(1900, 1, 1), le=date(2100, 1, 1)), BeforeValidator(_require_iso_date)
]
Version = Annotated[int, Field(ge=1, le=2**31 - 1)]
PathId = Annotated[UUID, Path(alias="id")]
