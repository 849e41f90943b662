"""SMS segments. One character outside GSM-7 cuts a segment from 160 characters to 70."""

import math

GSM_BASIC_CHARACTERS = frozenset(
    "@£$¥èéùìòÇ\nØø\rÅåΔ_ΦΓΛΩΠΨΣΘΞÆæßÉ !\"#¤%&'()*+,-./0123456789:;<=>?"
    "¡ABCDEFGHIJKLMNOPQRSTUVWXYZÄÖÑÜ§¿abcdefghijklmnopqrstuvwxyzäöñüà"
)
GSM_EXTENSION_CHARACTERS = frozenset("\f^{}\\[~]|€")

_GSM_SUBSTITUTIONS = str.maketrans(
    {
        **dict.fromkeys("–—−‑·•", "-"),
        **dict.fromkeys("‘’`", "'"),
        **dict.fromkeys("“”", '"'),
        **dict.fromkeys("\u00a0\u2009\u202f", " "),
        "…": "...",
    }
)


def count_segments(text: str) -> int:
    if set(text) <= GSM_BASIC_CHARACTERS | GSM_EXTENSION_CHARACTERS:
        septet_count = len(text) + sum(character in GSM_EXTENSION_CHARACTERS for character in text)
        return 1 if septet_count <= 160 else math.ceil(septet_count / 153)
    code_unit_count = len(text.encode("utf-16-le")) // 2
    return 1 if code_unit_count <= 70 else math.ceil(code_unit_count / 67)


def minimize_segments(text: str) -> str:
    """Replace typographic punctuation with its GSM-7 equivalent if that saves a segment."""
    plain_text = text.translate(_GSM_SUBSTITUTIONS)
    return plain_text if count_segments(plain_text) < count_segments(text) else text
