"""Canonical identity of an application link, used for duplicate detection."""

import hashlib
import re
from urllib.parse import parse_qsl, unquote, urlencode, urlsplit

_TRACKING_PARAMETER = re.compile(
    r"utm_\w+|fbclid|gclid|msclkid|igsh|igshid|mibextid|mc_cid|mc_eid|usp|si|trk|_ga", re.IGNORECASE
)
_LANGUAGE_PARAMETERS = frozenset({"lang", "language", "hl", "locale"})
_INDEX_DOCUMENT = re.compile(r"/(?:index|default)\.(?:html?|php|aspx?|jsp)$", re.IGNORECASE)
_HOME_PAGE_PATH = re.compile(
    r"(?:/(?:en|ur|english))?(?:/(?:home|careers?|jobs|vacancies|login|signin)(?:\.\w{3,4})?)?",
    re.IGNORECASE,
)


def canonicalize_link(url: str) -> str | None:
    """Return `url` without the parts that do not change its target.

    Returns None if `url` is malformed or is a portal's home page, which unrelated
    opportunities share.
    """
    try:
        parts = urlsplit(url.strip())
        port = parts.port
    except ValueError:
        return None
    if not parts.hostname:
        return None

    host = parts.hostname.rstrip(".").removeprefix("www.")
    authority = host if port in (None, 80, 443) else f"{host}:{port}"
    path = _INDEX_DOCUMENT.sub("", unquote(parts.path)).rstrip("/")
    parameters = sorted(
        (name, value)
        for name, value in parse_qsl(parts.query, keep_blank_values=True)
        if not _TRACKING_PARAMETER.fullmatch(name) and name.lower() not in _LANGUAGE_PARAMETERS
    )
    # A single-page portal keeps its route in the fragment; any other fragment is an anchor.
    is_route = parts.fragment.startswith(("/", "!/"))
    path += parts.fragment.lstrip("!").rstrip("/") if is_route else ""

    if not parameters and _HOME_PAGE_PATH.fullmatch(path):
        return None
    return f"{authority}{path}?{urlencode(parameters)}".removesuffix("?")


def build_link_key(url: str | None) -> str | None:
    """Return the SHA-256 hex digest of the canonical `url`, or None if it has no canonical form.

    The digest keeps the value within PostgreSQL's B-tree entry limit for any URL length.
    """
    canonical_link = canonicalize_link(url) if url else None
    if canonical_link is None:
        return None
    return hashlib.sha256(canonical_link.encode(errors="replace")).hexdigest()
