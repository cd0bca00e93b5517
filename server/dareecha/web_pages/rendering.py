"""Renders templates into responses that can run no script and load nothing from elsewhere."""

import base64
import hashlib
import re
from importlib.resources import files
from urllib.parse import urlsplit

from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader, StrictUndefined
from markupsafe import Markup

from dareecha.settings import Settings
from dareecha.web_pages.localization import STRINGS, Language, format_city, format_date

STATIC_DIRECTORY = files(__package__) / "static"

_STYLESHEET = re.sub(
    r"\s*([{};,])\s*|(:) ", r"\1\2", (STATIC_DIRECTORY / "page.css").read_text("utf-8")
)
_STYLESHEET_HASH = base64.b64encode(hashlib.sha256(_STYLESHEET.encode()).digest()).decode()
_SECURITY_HEADERS = {
    "Content-Security-Policy": (
        f"default-src 'none'; style-src 'sha256-{_STYLESHEET_HASH}'; img-src 'self'; "
        "base-uri 'none'; form-action 'none'; frame-ancestors 'none'"
    ),
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
}
PRIVATE_HEADERS = {"Cache-Control": "no-store", "X-Robots-Tag": "noindex, nofollow"}

_environment = Environment(
    loader=PackageLoader(__package__),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
    auto_reload=False,
)
_environment.filters |= {
    "format_date": format_date,
    "format_city": format_city,
    "get_host": lambda url: urlsplit(url).hostname,
}


def render_page(
    template_name: str, *, settings: Settings, language: Language, **context: object
) -> HTMLResponse:
    html = _environment.get_template(template_name).render(
        language=language,
        strings=STRINGS[language],
        stylesheet=Markup(_STYLESHEET),
        base_url=settings.public_base_url,
        download_url=settings.app_download_url,
        **context,
    )
    return HTMLResponse(html, headers=_SECURITY_HEADERS | {"Cache-Control": "no-cache"})


def render_message_page(
    message_key: str, *, status_code: int, settings: Settings, language: Language
) -> HTMLResponse:
    response = render_page(
        "message.html", settings=settings, language=language, message_key=message_key
    )
    response.status_code = status_code
    response.headers.update(PRIVATE_HEADERS)
    return response
