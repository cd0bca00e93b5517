"""Finds phone numbers and email addresses."""

import re

from dareecha.parsing.folding import compile_terms, fold_text, split_sentences
from dareecha.parsing.links import list_link_texts
from dareecha.text import convert_digits_to_ascii

_COUNTRY_PREFIX = r"(?:(?:\+|00)?92[ -]?0?|0)"
MOBILE_NUMBER = re.compile(rf"(?<![\d/=+]){_COUNTRY_PREFIX}3\d\d(?:[ -]?\d){{7}}(?!\d)")
EMAIL_ADDRESS = re.compile(
    r"(?<![a-z0-9._%+-])[a-z0-9][a-z0-9._%+-]{0,63}@(?:[a-z0-9-]{1,63}\.){1,5}[a-z]{2,24}"
)
LANDLINE_NUMBER = re.compile(
    r"(?<![\d/=+-])(?:\(0[24-9]\d{1,2}\)|(?:\+92[ -]?|0)[24-9]\d{1,2})[ -]?\d{6,8}(?!-?\d)"
)
_CONTACT = re.compile(f"{EMAIL_ADDRESS.pattern}|{MOBILE_NUMBER.pattern}|{LANDLINE_NUMBER.pattern}")
_CONTACT_CUE = compile_terms(
    r"contact|call|phone|cell|e-?mail|whatsapp|cvs?|resumes?|queries|ra+bta|رابطہ|فون|ای میل"
)


def list_contacts(text: str) -> list[str]:
    """Return the phone numbers and email addresses in `text`, with ASCII digits."""
    return [
        convert_digits_to_ascii(text[match.start() : match.end()])
        for match in _CONTACT.finditer(fold_text(text))
    ]


def extract_contact(text: str) -> str | None:
    """Return the first contact that is introduced as one, or else the first contact."""
    first_contact = None
    for sentence in split_sentences(text):
        words = (word for word in sentence.split(" ") if not list_link_texts(word))
        contacts = list_contacts(" ".join(words))
        if contacts and _CONTACT_CUE.search(fold_text(sentence)):
            return contacts[0]
        first_contact = first_contact or next(iter(contacts), None)
    return first_contact
