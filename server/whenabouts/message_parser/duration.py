"""Durations: "2h", "1h30", "90 mins", "an hour and a half"."""

import math
from dataclasses import dataclass
from fractions import Fraction

from whenabouts.message_parser.cursor import Cursor, restore_on_failure
from whenabouts.message_parser.numerals import read_cardinal, read_digits
from whenabouts.message_parser.results import DURATION_STEP_MINUTES
from whenabouts.message_parser.tokens import Token
from whenabouts.message_parser.vocabulary import MONTHS

_MAX_BARE_HOURS = 4
_HOUR_UNITS = "h|hr|hrs|hour|hours|hs"
_MINUTE_UNITS = "m|min|mins|minute|minutes|mn"
_APPROXIMATIONS = "about|around|approx|approx .|approximately|roughly|like|maybe|just|only|up to|~"
_FRACTION_WORDS = {"half": Fraction(1, 2), "quarter": Fraction(1, 4)}


@dataclass(frozen=True)
class DurationTerm:
    """`minutes` is a multiple of 15, or None for a vague length such as "2-3 hours"."""

    minutes: int | None


@restore_on_failure
def read_duration(cursor: Cursor) -> DurationTerm | None:
    cursor.accept("for|lasting")
    cursor.accept(_APPROXIMATIONS)
    if _read_vague_length(cursor):
        return DurationTerm(None)
    minutes = read_length_minutes(cursor)
    if minutes is None:
        return None
    cursor.accept("long|- long|ish|- ish|or so|or less|max|tops|total")
    return DurationTerm(_round_up(minutes))


def parse_bare_duration(tokens: list[Token]) -> DurationTerm | None:
    """Interpret a text that is only a number: up to 4 as hours, and from 15 as minutes."""
    cursor = Cursor(tokens)
    cursor.accept(_APPROXIMATIONS)
    amount = _read_numeric_amount(cursor)
    if amount is None or not all(token.is_symbol for token in tokens[cursor.index :]):
        return None
    if amount <= _MAX_BARE_HOURS:
        return DurationTerm(_round_up(amount * 60))
    return DurationTerm(_round_up(amount) if amount >= DURATION_STEP_MINUTES else None)


@restore_on_failure
def read_length_minutes(cursor: Cursor) -> Fraction | None:
    """Read an amount with its unit, and the minutes that may follow an amount of hours."""
    if cursor.is_at("hour and a half|hour and half|hour long|hour - long"):
        amount: Fraction | None = Fraction(1)
    else:
        amount = _read_word_amount(cursor) or _read_numeric_amount(cursor)
    if amount is None:
        return None
    cursor.accept_attached("-|ish")
    if cursor.peek(-1).is_word and cursor.is_at("h|m"):
        return None
    if cursor.accept(_MINUTE_UNITS):
        return amount
    if not cursor.accept(_HOUR_UNITS):
        return None
    extra_minutes = _read_added_fraction(cursor, 60) or _read_added_minutes(cursor) or 0
    return amount * 60 + extra_minutes


@restore_on_failure
def _read_vague_length(cursor: Cursor) -> bool | None:
    if cursor.accept("all day|half a day|half day|the whole day|a few hours|few hours|a while"):
        return True
    lower = _read_numeric_amount(cursor)
    if lower is None or not (cursor.accept("to|or") or cursor.accept_attached("-")):
        return None
    upper = _read_numeric_amount(cursor)
    if upper is None or upper <= lower:
        return None
    return True if cursor.accept(_HOUR_UNITS) or cursor.accept(_MINUTE_UNITS) else None


@restore_on_failure
def _read_word_amount(cursor: Cursor) -> Fraction | None:
    has_article = cursor.accept("a|an")
    if cursor.accept("couple|couple of"):
        return Fraction(2)
    fraction = (
        Fraction(3, 4)
        if cursor.accept("three quarters|three - quarters")
        else cursor.accept_key(_FRACTION_WORDS)
    )
    if fraction:
        cursor.accept("a|an|of an")
        return fraction
    return Fraction(1) if has_article else None


@restore_on_failure
def _read_numeric_amount(cursor: Cursor) -> Fraction | None:
    if fraction := _read_slash_fraction(cursor):
        cursor.accept("an|of an")
        return fraction
    if not cursor.peek().is_attached and (decimals := _read_decimals(cursor)):
        return decimals
    whole = read_cardinal(cursor)
    if whole is None:
        return None
    if cursor.peek().is_attached and (decimals := _read_decimals(cursor)) is not None:
        return whole + decimals
    return whole + (_read_slash_fraction(cursor) or _read_added_fraction(cursor, 1) or Fraction(0))


@restore_on_failure
def _read_decimals(cursor: Cursor) -> Fraction | None:
    """Read the ".5" of "1.5", the ",5" of "1,5" or the ":30" of "1:30"."""
    separator = cursor.accept(".|,|:")
    digits = cursor.advance()
    if not separator or not digits.is_attached or digits.number is None:
        return None
    if separator == ":":
        return Fraction(digits.number, 60) if len(digits.text) == 2 else None
    if separator == "," and digits.number != 5:
        return None
    return Fraction(digits.number, 10 ** len(digits.text))


def _read_slash_fraction(cursor: Cursor) -> Fraction | None:
    fraction = cursor.accept("1 / 2|1 / 4|3 / 4")
    return Fraction(fraction.replace(" ", "")) if fraction else None


@restore_on_failure
def _read_added_fraction(cursor: Cursor, multiplier: int) -> Fraction | None:
    if not cursor.accept("and|and a|&|& a"):
        return None
    fraction = cursor.accept_key(_FRACTION_WORDS)
    return fraction * multiplier if fraction else None


@restore_on_failure
def _read_added_minutes(cursor: Cursor) -> int | None:
    cursor.accept("and|&")
    is_attached = cursor.peek().is_attached
    minutes = read_digits(cursor) if is_attached else read_cardinal(cursor)
    if minutes is None or minutes >= 60:
        return None
    if cursor.accept(_MINUTE_UNITS) or is_attached:
        return minutes
    # In "1h 30" the number is minutes, but in "1h 30 April" and "1h 15/4" it starts a date.
    starts_date = (
        cursor.peek().value in MONTHS
        or cursor.is_at("of|to|st|th")
        or (cursor.is_at("/|-|.|:") and cursor.peek(1).is_digits)
    )
    return minutes if minutes % DURATION_STEP_MINUTES == 0 and not starts_date else None


def _round_up(minutes: Fraction) -> int:
    return math.ceil(minutes / DURATION_STEP_MINUTES) * DURATION_STEP_MINUTES
