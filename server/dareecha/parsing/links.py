"""Finds web links and picks the one for applying."""

import re
from urllib.parse import urlsplit

from dareecha.parsing.folding import compile_terms, fold_text

_MAX_CUE_DISTANCE = 80
_HOST = r"(?:[a-z0-9-]{1,63}\.){1,6}"
# A suffix that is also a word needs a path: "Send CV.Online test follows" holds no link.
_BARE_SUFFIXES = (
    r"com|org|net|edu|gov|pk|io|xyz|(?:ly|gle|gl|gd|gy|cc|ee|at|id|co|me|info|online)(?=/)"
)
_TAIL = r"[!#-;=?-\[\]_a-z~]*"
_LINK = re.compile(
    rf"(?<![a-z0-9@/-])(?:https?://[a-z0-9]{_TAIL}"
    rf"|(?<![._])(?:www\.{_HOST}[a-z]{{2,24}}|{_HOST}(?:{_BARE_SUFFIXES}))"
    rf"(?![a-z0-9@-]|\.[a-z0-9])(?:[/?]{_TAIL})?)"
)
# Degrees and frameworks that look like a bare domain name.
_NOT_A_LINK = re.compile(r"(?:[bmid]\.com|(?:asp|vb|ado)\.net|socket\.io)(?:/|$)")
GOVERNMENT_DOMAINS = ("gov.pk", "gob.pk")
_MESSAGING_HOSTS = ("wa.me", "wa.link", "whatsapp.com", "t.me", "telegram.me")
_SOCIAL_HOSTS = ("facebook.com", "fb.com", "instagram.com", "youtube.com", "youtu.be", "x.com")
_MAP_HOSTS = ("maps.app.goo.gl", "maps.google.com")
_APPLY_CUE = compile_terms(
    r"apply|applications?|register|registration|form|sign ?up|enrol{1,2}|portal|submit",
    r"اپلائی|درخواست(?:یں)?|رجسٹریشن|رجسٹر|فارم",
)
_PROMOTION_CUE = compile_terms(r"follow|subscribe|more (?:jobs|updates|scholarships)|فالو")


def list_links(text: str) -> list[re.Match[str]]:
    """Return a match in the folded `text` for each link, trailing punctuation included."""
    return [match for match in _LINK.finditer(fold_text(text)) if not _NOT_A_LINK.match(match[0])]


def list_link_texts(text: str) -> list[str]:
    """Return each link in `text` as it was written."""
    return [_strip_punctuation(text[match.start() : match.end()]) for match in list_links(text)]


def remove_links(text: str) -> str:
    """Return the folded `text` with each link replaced by a space."""
    return _LINK.sub(" ", fold_text(text))


def get_host(link: str) -> str:
    """Return the lower-case host of `link`, or an empty string if `link` is malformed."""
    try:
        return (urlsplit(link if "://" in link else f"//{link}").hostname or "").rstrip(".")
    except ValueError:
        return ""


def has_host_in(link: str, domains: tuple[str, ...]) -> bool:
    """Return whether the host of `link` is one of `domains` or a subdomain of one."""
    return f".{get_host(link)}".endswith(tuple(f".{domain}" for domain in domains))


def is_messaging_link(link: str) -> bool:
    return has_host_in(link, _MESSAGING_HOSTS)


def extract_apply_url(text: str) -> str | None:
    """Return the first link introduced as the one for applying, or else the only link."""
    other_urls = set()
    previous_end = 0
    for match in list_links(text):
        preceding_text = text[max(previous_end, match.start() - _MAX_CUE_DISTANCE) : match.start()]
        cue_text = fold_text(preceding_text.rstrip().rpartition("\n")[2])
        previous_end = match.end()
        link = _strip_punctuation(text[match.start() : match.end()])
        if is_messaging_link(link) or has_host_in(link, _MAP_HOSTS) or "." not in get_host(link):
            continue
        if _APPLY_CUE.search(cue_text) and not has_host_in(link, _SOCIAL_HOSTS):
            return _convert_to_https(link)
        if not _PROMOTION_CUE.search(cue_text) and not has_host_in(link, _SOCIAL_HOSTS):
            other_urls.add(_convert_to_https(link))
    return other_urls.pop() if len(other_urls) == 1 else None


def _strip_punctuation(link: str) -> str:
    stripped_link = link.rstrip(".,;:!?')]")
    has_open_parenthesis = stripped_link.count("(") > stripped_link.count(")")
    is_closed_next = link[len(stripped_link) :].startswith(")")
    return f"{stripped_link})" if has_open_parenthesis and is_closed_next else stripped_link


def _convert_to_https(link: str) -> str:
    address = re.sub(r"^https?://", "", link, flags=re.IGNORECASE)
    return "https://" + re.sub(r"^[^/?#]+", lambda authority: authority[0].lower(), address)
