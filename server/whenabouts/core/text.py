"""Checks and formatting for text that people type or read."""

import re
import unicodedata
from collections.abc import Sequence

# Control characters, lone surrogates and the bidirectional overrides that can disguise text.
_UNSAFE_CHARACTERS = re.compile("[\x00-\x1f\x7f-\x9f\ud800-\udfff\u202a-\u202e\u2066-\u2069]")
_ZERO_WIDTH_SPACES = re.compile("[\u200b\ufeff]")
# A bare domain needs a path or a common ending, so that "St.John" and "Dr.Lee" are not links.
_LINK = re.compile(
    r"://|\bwww\.|\w\.[a-z]{2,24}/"
    r"|\w\.(com|net|org|io|co|app|dev|info|biz|xyz|top|site|online|link|ly|gg|ru|cn|uk|de)\b",
    re.IGNORECASE,
)


def normalize_line(text: str) -> str:
    """Return `text` as one trimmed line without control characters or repeated spaces."""
    visible_text = _UNSAFE_CHARACTERS.sub(" ", _ZERO_WIDTH_SPACES.sub("", text))
    return " ".join(unicodedata.normalize("NFC", visible_text).split())


def contains_link(text: str) -> bool:
    return _LINK.search(text) is not None


def join_words(words: Sequence[str], conjunction: str = "and") -> str:
    """Join `words` as in a sentence: "Sam, Lee and Ana"."""
    if len(words) <= 1:
        return "".join(words)
    return f"{', '.join(words[:-1])} {conjunction} {words[-1]}"


def join_lines(*lines: str | None) -> str:
    return "\n".join(filter(None, lines))
