"""Picks the title of a post."""

from dareecha.parsing.contacts import list_contacts
from dareecha.parsing.folding import compile_terms, fold_text, split_sentences
from dareecha.parsing.labels import Label, Section, filter_sections
from dareecha.parsing.links import list_links

_MAX_LEADING_SECTION_COUNT = 5
_PREAMBLE = compile_terms(
    r"a[sa]{1,3}lam[a-z -]{0,6}(?:a?lai?[ck]um|ale[iy]?kum)|salam|aoa|bismillah",
    r"hello|hi|dear|all|everyone|friends|students|members|dosto|sathiyo|دوستو|ساتھیو",
    r"(?:good|great|big) news|attention(?: please| students)?|urgent(?:ly)?|breaking|reminder",
    r"(?:important |new )?(?:announcement|notice|update)|we(?: are|'re) hiring|(?:now )?hiring",
    r"(?:new )?(?:jobs?|career|vacancy|scholarship|opportunity) (?:alert|opportunity|announcement)",
    r"(?:last date|deadline|date) extended|situations? vacant|apply now",
    r"walk[- ]in interviews?|zar(?:oo|u)rat hai|ضرورت ہے|آسامیاں خالی ہیں",
    r"(?:government|govt\.?) of (?:balochistan|pakistan)|حکومت (?:بلوچستان|پاکستان)",
    r"^(?:office of the|dated|(?:advertisement|advt\.?|ad) no\.?) .*|corrigendum|khush ?khabri",
    r"(?:only|just|last) \w{1,5} days?(?: left| to go| remaining)?",
    r"بسم اللہ(?: الرحم\S{1,3} الرحیم)?|ا?ل?سلام و? ?علیکم(?: و ?رحمت?ہ? اللہ)?(?: و ?برکاتہ)?",
    r"خوش ?خبری|(?:ضروری|اہم) (?:اعلان|اطلاع)|توجہ فرمائیں|اشتہار",
)


def extract_title(sections: list[Section], *, max_length: int) -> str | None:
    """Return the only labelled title, or else the first line that is not a preamble."""
    labelled_titles = filter_sections(sections, Label.TITLE)
    if len(labelled_titles) == 1 and len(labelled_titles[0].lines) == 1:
        return labelled_titles[0].value

    for section in sections[:_MAX_LEADING_SECTION_COUNT]:
        if section.label is not None:
            return None
        if _is_preamble(section.value):
            continue
        candidates = [section.value, *split_sentences(section.value)[:1]]
        titles = (line for line in candidates if len(line) <= max_length and _is_prose(line))
        return next((title.strip(" :-•.۔") for title in titles), None)
    return None


def _is_preamble(line: str) -> bool:
    return not any(character.isalpha() for character in _PREAMBLE.sub("", fold_text(line)))


def _is_prose(line: str) -> bool:
    return not list_links(line) and not list_contacts(line)
