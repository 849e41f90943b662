"""Converts between plain text and the markup of Slack messages."""

import re
from xml.sax.saxutils import escape, unescape

_ENTITY = re.compile(r"<([^<>|]*)(?:\|([^<>]*))?>")


def escape_text(text: str) -> str:
    """Escape `&`, `<` and `>`, so that `<!channel>` or `<@U01>` stays text."""
    return escape(text)


def unwrap_markup(text: str) -> str:
    """Return the text as its sender typed it, with a mention as `@` and the user id."""
    return unescape(_ENTITY.sub(_unwrap_entity, text))


def _unwrap_entity(match: re.Match[str]) -> str:
    target, label = match.groups()
    if target.startswith("@"):
        return target
    # Slack also links digit strings that are not phone numbers, so the label is what was typed.
    return label or target.removeprefix("tel:").removeprefix("mailto:")
