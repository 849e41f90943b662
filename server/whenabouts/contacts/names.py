"""Comparison of a typed name with a saved one."""

import re
import unicodedata

# These letters have no Unicode decomposition into a base letter and an accent.
_BASE_LETTERS = str.maketrans({"ø": "o", "ł": "l", "đ": "d", "ı": "i", "æ": "ae", "œ": "oe"})
_IGNORED_CHARACTERS = re.compile(r"[\u0300-\u036f'’.@]")


def _split_name(name: str) -> list[str]:
    decomposed_name = unicodedata.normalize("NFKD", name.casefold()).translate(_BASE_LETTERS)
    return _IGNORED_CHARACTERS.sub("", decomposed_name).replace("-", " ").split()


def matches_name(typed_name: str, full_name: str) -> bool:
    """Tell whether `typed_name` is `full_name` or its first words, ignoring case and accents."""
    typed_words = _split_name(typed_name)
    return bool(typed_words) and _split_name(full_name)[: len(typed_words)] == typed_words
