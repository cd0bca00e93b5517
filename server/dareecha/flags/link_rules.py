"""Rules about a post's links and ways of contact."""

from dareecha.parsing.contacts import EMAIL_ADDRESS, LANDLINE_NUMBER, MOBILE_NUMBER
from dareecha.parsing.folding import compile_terms, fold_text, split_sentences
from dareecha.parsing.links import (
    GOVERNMENT_DOMAINS,
    has_host_in,
    is_messaging_link,
    list_link_texts,
)

_OFFICIAL_DOMAINS = (*GOVERNMENT_DOMAINS, "edu.pk")
_SHORTENER_DOMAINS = (
    *("bit.ly", "bitly.com", "tinyurl.com", "t.co", "t.ly", "goo.gl", "ow.ly", "is.gd", "v.gd"),
    *("cutt.ly", "rb.gy", "shorturl.at", "tiny.cc", "rebrand.ly", "buff.ly", "lnkd.in", "s.id"),
)
_MAP_DOMAINS = ("maps.app.goo.gl",)
_MESSENGER = r"(?:whats ?app|wats ?app|telegram|inbox|dm|واٹس ?ایپ|ٹیلی ?گرام|ان ?باکس)"
_MESSENGER_NAME = compile_terms(_MESSENGER)
_MESSAGING_ONLY = compile_terms(
    rf"{_MESSENGER}(?: \w{{1,8}})? only|(?:only|sirf|صرف)(?: \w{{1,8}}){{0,2}} {_MESSENGER}",
    r"(?:inbox|dm) (?:me|us|for|kar\w{1,3})|ان ?باکس (?:کریں|میں)",
)
_OTHER_CHANNEL = compile_terms(
    r"(?<!no )(?<!not )(?<!n't )call|visit|walk[- ]in|in person|by (?:post|courier|hand)",
    r"address|p\.? ?o\.? box|کال(?! نہ)|تشریف|بذریعہ ڈاک|دفتر",
)


def find_shortened_link(text: str) -> str | None:
    links = (link for link in list_link_texts(text) if not has_host_in(link, _MAP_DOMAINS))
    return next((link for link in links if has_host_in(link, _SHORTENER_DOMAINS)), None)


def find_unofficial_link(text: str) -> str | None:
    """Return the first link in `text` outside Pakistan's government and education domains."""
    links = list_link_texts(text)
    return next((link for link in links if not has_host_in(link, _OFFICIAL_DOMAINS)), None)


def find_messaging_only_contact(text: str) -> str | None:
    """Return the text that names a messenger, if `text` offers no other way of contact."""
    folded_text = fold_text(text)
    links = list_link_texts(text)
    has_other_address = EMAIL_ADDRESS.search(folded_text) or LANDLINE_NUMBER.search(folded_text)
    if has_other_address or not all(map(is_messaging_link, links)):
        return None

    sentences = split_sentences(text)
    if sentence := next((s for s in sentences if _MESSAGING_ONLY.search(fold_text(s))), None):
        return sentence
    if _OTHER_CHANNEL.search(folded_text):
        return None
    chat_sentences = [s for s in sentences if _is_chat_number(fold_text(s))]
    chat_numbers = _find_mobile_numbers("\n".join(chat_sentences + links))
    if _find_mobile_numbers(text) - chat_numbers:
        return None
    return next(iter(chat_sentences + links), None)


def _is_chat_number(sentence: str) -> bool:
    return bool(_MESSENGER_NAME.search(sentence) and MOBILE_NUMBER.search(sentence))


def _find_mobile_numbers(text: str) -> set[str]:
    numbers = MOBILE_NUMBER.findall(fold_text(text).replace("/", " "))
    return {"".join(filter(str.isdigit, number))[-10:] for number in numbers}
