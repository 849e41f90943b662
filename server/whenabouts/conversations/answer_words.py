"""The fixed answers to this package's questions. None is a keyword that SMS gateways reserve."""

import re

from whenabouts.message_parser.vocabulary import COURTESY_WORDS, create_word_set

_CONFIRMATIONS = {"confirm", "confirmed", "i confirm"}
_DISMISSALS = {"never mind", "nevermind", "nvm", "forget it", "scrap that", "start over"}
_REFUSALS = _DISMISSALS | {"keep", "keep it", "no", "nope", "don't", "dont"}
_SKIP_WORD = "skip"
_THANKS = re.compile(r"\b(thanks|thank you|thx|ty|cheers)\b", re.IGNORECASE)
_WORDS_AROUND_THANKS = create_word_set(
    "you thx ty so much a lot great perfect cool awesome got it sounds good see then there"
)
_ADDITION = re.compile(
    r"^(?:(?:oh and|and|also|add|plus)\b\W*)+|\b(?:too|as well)\b", re.IGNORECASE
)
_CORRECTION = re.compile(r"\bI meant? (.+)", re.IGNORECASE)


def _list_words(text: str) -> list[str]:
    words = re.findall(r"[\w'@-]+", text.casefold().replace("’", "'"))
    return [word for word in words if word not in COURTESY_WORDS and word != "yes"]


def _normalize_answer(text: str) -> str:
    return " ".join(_list_words(text))


def is_confirmation(text: str) -> bool:
    return _normalize_answer(text) in _CONFIRMATIONS


def is_refusal(text: str) -> bool:
    return _normalize_answer(text) in _REFUSALS


def is_dismissal(text: str) -> bool:
    return _normalize_answer(text) in _DISMISSALS


def has_digits(text: str) -> bool:
    return any(character.isdigit() for character in text)


def is_only_courtesy(text: str) -> bool:
    return not _list_words(text)


def is_only_thanks(text: str) -> bool:
    return _THANKS.search(text) is not None and _WORDS_AROUND_THANKS.issuperset(_list_words(text))


def parse_addition(text: str) -> str | None:
    """Return "Lee" for "also Lee" or "Lee too", and None if `text` has no such word."""
    remaining_text, match_count = _ADDITION.subn("", text)
    return remaining_text if match_count else None


def parse_correction(text: str) -> str | None:
    """Return "Sam" for "sorry, I meant Sam"."""
    match = _CORRECTION.search(text)
    return match[1] if match else None


def parse_skip(text: str) -> str | None:
    """Return "lee" for "SKIP Lee", "" for "SKIP" or "skip them", and None for any other text."""
    first_word, _, name = _normalize_answer(text).partition(" ")
    if first_word != _SKIP_WORD:
        return None
    return "" if name in ("him", "her", "them", "it", "all", "both") else name
