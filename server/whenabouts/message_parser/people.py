"""Lists of people: "with Sam, @lee and 212 555 0142"."""

from dataclasses import dataclass, field

from whenabouts.message_parser.cursor import Cursor, restore_on_failure
from whenabouts.message_parser.dates import read_date_term
from whenabouts.message_parser.days import DateContext
from whenabouts.message_parser.duration import read_duration
from whenabouts.message_parser.handles import read_handle, read_phone_number, skip_phone_digits
from whenabouts.message_parser.time_of_day import read_time_term
from whenabouts.message_parser.tokens import join_tokens
from whenabouts.message_parser.vocabulary import (
    ACTIVITY_WORDS,
    CALENDAR_WORDS,
    DATE_MODIFIERS,
    FUNCTION_WORDS,
    create_word_set,
)

_MAX_NAME_WORDS = 4
_CONJUNCTIONS = "and|&|+|plus|n|and also"
_SEPARATORS = f"{_CONJUNCTIONS}|,|/|;|, and|, &|, +|, plus|, \n"
_SENDER = "me|myself|i|us"
_RELATIONSHIPS = "my friend|my friends|my buddy|my coworker|my colleague|both"
_HONORIFICS = create_word_set("dr mr mrs ms prof st")
_NON_NAME_WORDS = FUNCTION_WORDS | CALENDAR_WORDS | ACTIVITY_WORDS | DATE_MODIFIERS
# Given names that are also grammar words. They are names directly after "with" or "and".
_AMBIGUOUS_NAMES = create_word_set("sun mon thu can yo")


@dataclass(frozen=True)
class PeopleTerm:
    """`unclear_texts` holds invalid phone numbers and undecided choices ("Sam or Lee")."""

    participants: list[str] = field(default_factory=list)
    names_by_phone_number: dict[str, str] = field(default_factory=dict)
    unclear_texts: list[str] = field(default_factory=list)


@restore_on_failure
def read_introduced_people(cursor: Cursor, context: DateContext) -> PeopleTerm | None:
    """Read "with" or "invite" and the list after it, which can be empty."""
    if not cursor.accept("with|with :|with \n|with : \n|invite|inviting|invite :"):
        return None
    term = read_people(cursor, context)
    # In "help with math with Sam", the first "with" belongs to the title.
    return None if cursor.is_at("with") else term or PeopleTerm()


@restore_on_failure
def read_additional_people(cursor: Cursor, context: DateContext) -> PeopleTerm | None:
    """Read the "and Lee" of "with Sam tomorrow and Lee"."""
    if not cursor.accept(f"{_CONJUNCTIONS}|also") or cursor.peek().text.islower():
        return None
    return read_people(cursor, context)


@restore_on_failure
def read_people(cursor: Cursor, context: DateContext) -> PeopleTerm | None:
    term = PeopleTerm()
    start_index = cursor.index
    if not _read_person(cursor, context, term):
        return None
    while True:
        end_index = cursor.index
        is_choice = cursor.accept("or|, or") is not None
        has_separator = is_choice or _accept_separator(cursor)
        is_possible = has_separator or not cursor.peek().is_word or not cursor.peek(-1).is_word
        if not (is_possible and _read_person(cursor, context, term)):
            cursor.index = end_index
            return term
        if is_choice and not term.unclear_texts:
            term.unclear_texts.append(join_tokens(cursor.tokens[start_index : cursor.index]))


def _accept_separator(cursor: Cursor) -> bool:
    is_country_prefix = cursor.is_at("+") and cursor.peek(1).is_digits
    return not is_country_prefix and cursor.accept(_SEPARATORS) is not None


def _read_person(cursor: Cursor, context: DateContext, term: PeopleTerm) -> bool:
    """Append the person at `cursor` to `term`, and return whether there was one."""
    start_index = cursor.index
    if cursor.accept(_SENDER):
        return True
    if _is_at_other_part(cursor, context) and not _is_at_ambiguous_name(cursor):
        return False
    if handle := read_handle(cursor, context.region_code):
        term.participants.append(handle)
    elif skip_phone_digits(cursor):
        term.unclear_texts.append(join_tokens(cursor.tokens[start_index : cursor.index]))
    elif name := _read_name(cursor, context):
        # "Sam 212 555 0142" is one person, whom the number identifies.
        phone_number = _read_phone_number_after_name(cursor, context)
        term.participants.append(phone_number or name)
        if phone_number:
            term.names_by_phone_number[phone_number] = name
    return cursor.index > start_index


@restore_on_failure
def _read_phone_number_after_name(cursor: Cursor, context: DateContext) -> str | None:
    cursor.accept("at|:")
    if _is_at_other_part(cursor, context):
        return None
    phone_number = read_phone_number(cursor, context.region_code)
    cursor.accept_attached(")")
    return phone_number


@restore_on_failure
def _read_name(cursor: Cursor, context: DateContext) -> str | None:
    cursor.accept(_RELATIONSHIPS)
    start_index = cursor.index
    for word_index in range(_MAX_NAME_WORDS):
        is_ambiguous_name = word_index == 0 and _is_at_ambiguous_name(cursor)
        if not (is_ambiguous_name or _is_at_name_word(cursor, context)):
            break
        _skip_name_word(cursor, context)
    return join_tokens(cursor.tokens[start_index : cursor.index]) or None


def _skip_name_word(cursor: Cursor, context: DateContext) -> None:
    """Advance over a word with its attached parts: "Jean-Luc", "Dr.", "J.R.", "sam_92"."""
    word = cursor.advance()
    while cursor.peek().is_attached:
        following = cursor.copy(1)
        is_joined = following.peek().is_attached and following.peek().is_alphanumeric
        is_abbreviation = word.value in _HONORIFICS or (len(word.text) == 1 and word.text.isascii())
        if cursor.is_inside_word or (cursor.is_at(".") and is_abbreviation):
            word = cursor.advance()
        elif cursor.is_at("-|_|.|@") and is_joined and not _is_at_other_part(following, context):
            cursor.advance()
            word = cursor.advance()
        else:
            return


def _is_at_name_word(cursor: Cursor, context: DateContext) -> bool:
    token = cursor.peek()
    return (
        token.is_word
        and token.value not in _NON_NAME_WORDS
        and not (token.value == "n" and cursor.peek(1).is_word and token.text.islower())
        and not _is_at_other_part(cursor, context)
    )


def _is_at_ambiguous_name(cursor: Cursor) -> bool:
    is_after_introducer = cursor.peek(-1).value in ("with", "and", "&")
    return is_after_introducer and cursor.peek().value in _AMBIGUOUS_NAMES


def _is_at_other_part(cursor: Cursor, context: DateContext) -> bool:
    return bool(
        read_duration(cursor.copy())
        or read_time_term(cursor.copy())
        or read_date_term(cursor.copy(), context)
    )
