"""Converts between plain text and the markup of Discord messages."""

import re

_LINK_OR_MARKUP = re.compile(r"(?P<link>https?://[^\s<]+)|[\\*_~`|<>\[\]#@]|^-", re.MULTILINE)
_MENTION = re.compile(r"<@!?(\d+)>")


def escape_text(text: str) -> str:
    """Escape Markdown and mentions outside links. A backslash inside a link would break it."""
    return _LINK_OR_MARKUP.sub(lambda match: match["link"] or f"\\{match[0]}", text)


def unwrap_mentions(text: str) -> str:
    """Write each mention as `@` and the user id."""
    return _MENTION.sub(r"@\1", text)
