"""Renders the templates, with the headers and static files that every page shares."""

import hashlib
from pathlib import Path
from typing import Any

from fastapi import status
from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader, StrictUndefined

from whenabouts.core.settings import Settings

STATIC_PATH = "/static"
STATIC_FILES = {path.name: path for path in (Path(__file__).parent / "static").iterdir()}
PAGE_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'self'; script-src 'self'; font-src 'self'; "
        "img-src 'self'; form-action 'self'; base-uri 'none'; frame-ancestors 'none'"
    ),
    "X-Robots-Tag": "noindex, nofollow",
}

# The content hash lets browsers cache a file until it changes.
_STATIC_URLS = {
    name: f"{STATIC_PATH}/{name}?v={hashlib.sha256(path.read_bytes()).hexdigest()[:8]}"
    for name, path in STATIC_FILES.items()
}
_environment = Environment(
    loader=PackageLoader(__package__),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)
_environment.globals["static_urls"] = _STATIC_URLS


def render_page(
    settings: Settings, template_name: str, status_code: int = status.HTTP_200_OK, **context: Any
) -> HTMLResponse:
    template = _environment.get_template(f"{template_name}.html")
    content = template.render(public_url=settings.public_url, **context)
    return HTMLResponse(content, status_code, PAGE_HEADERS)
