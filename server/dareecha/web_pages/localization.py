"""The pages' bundled strings and their locale-dependent formats."""

import tomllib
from datetime import date
from importlib.resources import files
from typing import Annotated, Any, Literal, get_args

from fastapi import Depends

from dareecha.locations.catalog import OPPORTUNITY_LOCATIONS

Language = Literal["en", "ur"]


def _load_locales(prefix: str) -> dict[Language, dict[str, Any]]:
    directory = files(__package__) / "locales"
    return {
        language: tomllib.loads((directory / f"{prefix}{language}.toml").read_text("utf-8"))
        for language in get_args(Language)
    }


STRINGS = _load_locales("")
POLICIES = _load_locales("policies.")


async def get_language(lang: str = "en") -> Language:
    return "ur" if lang == "ur" else "en"


PageLanguage = Annotated[Language, Depends(get_language)]


def format_date(value: date | None, language: Language) -> str:
    if value is None:
        return ""
    return f"{value.day} {STRINGS[language]['months'][value.month - 1]} {value.year}"


def format_city(slug: str | None, language: Language) -> str:
    location = OPPORTUNITY_LOCATIONS.get(slug or "")
    if location is None:
        return ""
    return location.name_urdu if language == "ur" else location.name
