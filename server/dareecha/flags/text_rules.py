"""Applies every text rule to the content of one opportunity."""

from collections.abc import Callable

from dareecha.flags.identity_rule import find_identity_request
from dareecha.flags.link_rules import (
    find_messaging_only_contact,
    find_shortened_link,
    find_unofficial_link,
)
from dareecha.flags.payment_rule import find_personal_payment
from dareecha.flags.schemas import Flag, FlagCode
from dareecha.opportunities.enums import Category
from dareecha.parsing.cleaning import normalize_characters

_MAX_MATCHED_TEXT_LENGTH = 300
_RULES: dict[FlagCode, Callable[[str], str | None]] = {
    FlagCode.PERSONAL_PAYMENT: find_personal_payment,
    FlagCode.IDENTITY_REQUEST: find_identity_request,
    FlagCode.MESSAGING_ONLY_CONTACT: find_messaging_only_contact,
    FlagCode.SHORTENED_LINK: find_shortened_link,
}


def list_text_flags(text: str, *, category: Category | None) -> list[Flag]:
    """Return at most one flag per rule for `text`, which includes the link and the contact."""
    lines = text.replace("*", "").splitlines()
    plain_text = "\n".join(map(normalize_characters, lines))
    matches = {code: find_match(plain_text) for code, find_match in _RULES.items()}
    if category == Category.GOVERNMENT_PROGRAM:
        matches[FlagCode.UNOFFICIAL_GOVERNMENT_LINK] = find_unofficial_link(plain_text)
    return [
        Flag(code=code, matched_text=matched_text[:_MAX_MATCHED_TEXT_LENGTH], duplicate=None)
        for code, matched_text in matches.items()
        if matched_text
    ]
