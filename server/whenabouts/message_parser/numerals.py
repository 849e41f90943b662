"""Cardinal and ordinal numbers, in digits or in words."""

from whenabouts.message_parser.cursor import Cursor, restore_on_failure
from whenabouts.message_parser.vocabulary import index_words

CARDINALS = index_words(
    "zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen"
    " fifteen sixteen seventeen eighteen nineteen",
    start=0,
)
ORDINALS = index_words(
    "first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth thirteenth"
    " fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth twentieth",
    start=1,
) | {"thirtieth": 30}
_TENS = index_words("twenty thirty forty/fourty fifty sixty seventy eighty ninety", start=2)


def read_digits(cursor: Cursor) -> int | None:
    return cursor.advance().number if cursor.peek().number is not None else None


def read_cardinal(cursor: Cursor) -> int | None:
    """Read "45", "five" or "forty-five"."""
    if cursor.peek().is_digits:
        return read_digits(cursor)
    tens = cursor.accept_key(_TENS)
    if tens is None:
        return cursor.accept_key(CARDINALS)
    return tens * 10 + (_read_units_word(cursor, CARDINALS) or 0)


@restore_on_failure
def read_ordinal(cursor: Cursor) -> int | None:
    """Read "21st", "ninth" or "twenty-first"."""
    if (number := read_digits(cursor)) is not None:
        return number if cursor.accept_attached("st|nd|rd|th") else None
    tens = cursor.accept_key(_TENS)
    if tens is None:
        return cursor.accept_key(ORDINALS)
    units = _read_units_word(cursor, ORDINALS)
    return tens * 10 + units if units else None


@restore_on_failure
def _read_units_word(cursor: Cursor, numbers_by_word: dict[str, int]) -> int | None:
    cursor.accept_attached("-")
    units = cursor.accept_key(numbers_by_word)
    return units if units and units < 10 else None
