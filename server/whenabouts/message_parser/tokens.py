"""Normalization of a text and its division into tokens."""

import re
import unicodedata
from dataclasses import dataclass
from enum import Enum, auto

_MAX_NUMBER_DIGITS = 6
_OPENING_SYMBOLS = {")": "(", '"': '"', "]": "[", ">": "<"}
_EMOJI_VARIATION_SELECTOR = "\ufe0f"

# Applied before NFKC, which would turn "1½" into "11⁄2" and leave the others unchanged.
_CHARACTER_REPLACEMENTS = str.maketrans(
    {"½": ".5", "¼": ".25", "¾": ".75", "\u20e3": " ", "\r": "\n", "、": ",", "。": "."}
    | dict.fromkeys("\u00ad\u200b\u200e\u200f\u202a\u202b\u202c\u202d\u202e\u2060\ufeff", "")
    | dict.fromkeys("\u2066\u2067\u2068\u2069", "")
)
_PUNCTUATION_REPLACEMENTS = str.maketrans(
    dict.fromkeys("‘’ʼ`", "'") | dict.fromkeys("“”„«»", '"') | dict.fromkeys("‐‑‒–—―−", "-")
)

# Matches the masked text, in which every letter except "w" and "o" is an "a".
_TOKEN_PATTERN = re.compile(
    r"""
      (?P<handle> (?<![awo\d]) @ [awo\d_] [awo\d_.-]*+ )
    | (?P<word> w/o(?![awo]) | w/ | [awo]++ (?:'[awo]++)*+ )
    | (?P<number> \d++ )
    | (?P<symbol> \n | [^\s\ufe0f] )
    """,
    re.VERBOSE,
)
_CLOCK_AFTER_AT_SIGN_PATTERN = re.compile(r"@(?=(?:\d{1,2}(?:\.\d\d)?(?:[ap]m?)?|noon)\b)", re.I)

_SPELLING_VARIANTS = {
    "with": "w/ w wth wiht",
    "without": "w/o",
    "tomorrow": "tmrw tmr tmw tmrow tmro tomo tomoz tomorow tommorow tommorrow tomorro",
    "today": "tdy",
    "tonight": "tonite",
    "night": "nite",
    "next": "nxt",
    "week": "wk",
    "weeks": "wks",
    "weekend": "wknd wkend wkd",
    "weekends": "wknds",
    "through": "thru",
    "until": "til till untill",
    "between": "btwn",
    "please": "pls plz",
    "thanks": "thx thanx tysm",
    "christmas": "xmas",
    "can't": "cant cannot",
    "don't": "dont",
    "doesn't": "doesnt",
    "won't": "wont",
    "isn't": "isnt",
    "let's": "lets",
    "i'm": "im",
}
_CANONICAL_SPELLINGS = {
    variant: word for word, variants in _SPELLING_VARIANTS.items() for variant in variants.split()
}


class TokenType(Enum):
    WORD = auto()
    NUMBER = auto()
    HANDLE = auto()
    SYMBOL = auto()
    END = auto()


@dataclass(frozen=True)
class Token:
    """`text` is as typed. `value` is lowercase, with canonical spelling and punctuation.

    `is_attached` means that no whitespace precedes the token, as for the "h" of "2h".
    """

    token_type: TokenType
    text: str
    value: str
    is_attached: bool

    @property
    def is_word(self) -> bool:
        return self.token_type is TokenType.WORD

    @property
    def is_symbol(self) -> bool:
        return self.token_type is TokenType.SYMBOL

    @property
    def is_digits(self) -> bool:
        return self.token_type is TokenType.NUMBER

    @property
    def is_alphanumeric(self) -> bool:
        return self.is_word or self.is_digits

    @property
    def number(self) -> int | None:
        return int(self.text) if self.is_digits and len(self.text) <= _MAX_NUMBER_DIGITS else None


END_TOKEN = Token(TokenType.END, "", "", is_attached=False)


def tokenize_text(text: str) -> list[Token]:
    """Split `text` into words, digit runs, `@handle`s and single symbols, newlines included."""
    text = unicodedata.normalize("NFKC", text.translate(_CHARACTER_REPLACEMENTS))
    text = text.removesuffix("<3")  # A heart, and no number.
    text = _CLOCK_AFTER_AT_SIGN_PATTERN.sub("@ ", text)
    plain_text = text.translate(_PUNCTUATION_REPLACEMENTS)
    masked_text = "".join(map(_mask_letter, plain_text))
    tokens: list[Token] = []
    end = 0
    while match := _TOKEN_PATTERN.search(masked_text, end):
        token_type = TokenType[str(match.lastgroup).upper()]
        start = match.start()
        is_attached = bool(tokens) and start == end and tokens[-1].text[-1] != "\n"
        length = len(match[0].rstrip(".-") if token_type is TokenType.HANDLE else match[0])
        end = start + length
        value = plain_text[start:end].casefold()
        tokens.append(
            Token(token_type, text[start:end], _CANONICAL_SPELLINGS.get(value, value), is_attached)
        )
    return tokens


def join_tokens(tokens: list[Token]) -> str:
    """Return the text of `tokens` as typed, on one line and with single spaces."""
    text = "".join(token.text if token.is_attached else f" {token.text}" for token in tokens)
    return " ".join(text.split())


def strip_symbols(tokens: list[Token]) -> list[Token]:
    """Remove the punctuation and emoji around `tokens`."""
    indexes = [index for index, token in enumerate(tokens) if not token.is_symbol]
    if not indexes:
        return []
    end_index = indexes[-1] + 1
    return restore_closing_symbol(tokens[indexes[0] : end_index], tokens[end_index:])


def restore_closing_symbol(tokens: list[Token], removed: list[Token]) -> list[Token]:
    """Append the first of `removed` if it closes a bracket or quote that `tokens` opens."""
    opening_symbol = _OPENING_SYMBOLS.get(removed[0].value) if removed else None
    is_open = any(token.value == opening_symbol for token in tokens)
    return [*tokens, removed[0]] if is_open else tokens


def _mask_letter(character: str) -> str:
    # `\w` excludes combining marks, which would split words in scripts such as Devanagari.
    if character in "wWoO":
        return character.lower()
    is_letter = unicodedata.category(character)[0] in "LM"
    return "a" if is_letter and character != _EMOJI_VARIATION_SELECTOR else character
