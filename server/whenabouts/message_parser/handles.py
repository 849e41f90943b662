"""Phone numbers and `@handle`s."""

import re

import phonenumbers

from whenabouts.message_parser.cursor import Cursor
from whenabouts.message_parser.time_of_day import is_at_quantity
from whenabouts.message_parser.tokens import Token, TokenType, join_tokens

MIN_PHONE_DIGITS = 7
_MAX_PHONE_DIGITS = 17
_MAX_PHONE_TOKENS = 20
_PHONE_PUNCTUATION = frozenset("()-.")
_MENTION_PATTERN = re.compile(r"@(?:[UW](?=[A-Z]{0,11}\d)[A-Z\d]{6,12}|\d{15,21})")


def is_mention(token: Token) -> bool:
    """Whether `token` is a Slack or Discord user id, which is never a title."""
    return _MENTION_PATTERN.fullmatch(token.text) is not None


def read_handle(cursor: Cursor, region_code: str) -> str | None:
    """Read an `@handle` as typed, or a phone number as E.164."""
    if cursor.peek().token_type is TokenType.HANDLE:
        return cursor.advance().text
    return read_phone_number(cursor, region_code)


def read_phone_number(cursor: Cursor, region_code: str) -> str | None:
    """Read the longest valid phone number, as E.164."""
    for end_index in reversed(_find_phone_end_indexes(cursor)):
        text = join_tokens(cursor.tokens[cursor.index : end_index])
        try:
            number = phonenumbers.parse(text, region_code.upper())
        except phonenumbers.NumberParseException:
            continue
        if phonenumbers.is_valid_number(number):
            cursor.index = end_index
            return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)
    return None


def skip_phone_digits(cursor: Cursor) -> bool:
    """Advance over digits that resemble a phone number, and return whether there were any."""
    end_indexes = _find_phone_end_indexes(cursor)
    if end_indexes:
        cursor.index = end_indexes[-1]
    return bool(end_indexes)


def _find_phone_end_indexes(start: Cursor) -> list[int]:
    cursor = start.copy()
    cursor.accept("+|(|( +")
    end_indexes = []
    digit_count = 0
    while cursor.index - start.index < _MAX_PHONE_TOKENS:
        token = cursor.peek()
        if token.value in _PHONE_PUNCTUATION and digit_count:
            cursor.advance()
            continue
        if not token.is_digits or (not token.is_attached and is_at_quantity(cursor)):
            break
        cursor.advance()
        digit_count += len(token.text)
        if digit_count > _MAX_PHONE_DIGITS or cursor.is_inside_word or _is_at_date_slash(cursor):
            break
        if digit_count >= MIN_PHONE_DIGITS:
            end_indexes.append(cursor.index)
    return end_indexes


def _is_at_date_slash(cursor: Cursor) -> bool:
    return cursor.is_at("/") and len(cursor.peek(-1).text) <= 2
