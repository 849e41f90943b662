"""Lists of people: "with Sam, @lee and 212 555 0142"."""

from dataclasses import dataclass, field

from whenabouts.message_parser.cursor import Cursor, restore_on_failure
from whenabouts.message_parser.dates import read_date_term
from whenabouts.message_parser.days import DateContext
from whenabouts.message_parser.duration import read_duration
from whenabouts.message_parser.handles import read_phone_number, skip_phone_digits
from whenabouts.message_parser.numerals import CARDINALS
from whenabouts.message_parser.time_of_day import read_time_term
from whenabouts.message_parser.tokens import TokenType, join_tokens
from whenabouts.message_parser.vocabulary import (
    ACTIVITY_WORDS,
    CALENDAR_WORDS,
    DATE_MODIFIERS,
    FUNCTION_WORDS,
    create_word_set,
)

_MAX_NAME_WORDS = 4
_INTRODUCERS = "with|with .|with :|with \n|with : \n|invite|inviting|invite :|when is|when are"
_CONJUNCTIONS = "and|&|+|plus|n"
_SEPARATORS = f"{_CONJUNCTIONS}|,|/|;|, and|, &|, +|, plus|, \n"
_SENDER = "me|myself|i|us"
_RELATIONSHIPS = "my friend|my friends|my buddy|my coworker|my colleague|both"
_HONORIFICS = create_word_set("dr mr mrs ms prof st")
_LOCATION_WORDS = create_word_set(
    "near nearby downtown online virtually remotely outside here there somewhere together"
)
_CONVERSATION_WORDS = create_word_set(
    "who what how why where huh idk dunno actually make wait nevermind nobody none say"
    " tentatively duration"
)
_NON_NAME_WORDS = (
    FUNCTION_WORDS
    | CALENDAR_WORDS
    | ACTIVITY_WORDS
    | DATE_MODIFIERS
    | _LOCATION_WORDS
    | _CONVERSATION_WORDS
    | CARDINALS.keys()
)
# Given names that are also grammar words. They are names directly after "with" or "and".
_AMBIGUOUS_NAMES = create_word_set("sun mon thu can yo")


@dataclass(frozen=True)
class PeopleTerm:
    """`unclear_texts` holds invalid phone numbers and undecided choices ("Sam or Lee")."""

    participants: list[str] = field(default_factory=list)
    names_by_phone_number: dict[str, str] = field(default_factory=dict)
    unclear_texts: list[str] = field(default_factory=list)


@dataclass(frozen=True)
class _Person:
    """`name` is set only beside a phone number. All fields are empty for the sender."""

    participant: str = ""
    name: str = ""
    unclear_text: str = ""


@restore_on_failure
def read_introduced_people(cursor: Cursor, context: DateContext) -> PeopleTerm | None:
    """Read "with" or "invite" and the list after it, which can be empty."""
    if not cursor.accept(_INTRODUCERS):
        return None
    term = read_people(cursor, context)
    # In "help with math with Sam", the first "with" belongs to the title.
    return None if cursor.is_at("with") else term or PeopleTerm()


@restore_on_failure
def read_additional_people(cursor: Cursor, context: DateContext) -> PeopleTerm | None:
    """Read the "and Lee" of "with Sam tomorrow and Lee"."""
    if not cursor.accept(f"{_CONJUNCTIONS}|also") or cursor.peek().text.islower():
        return None
    return None if _is_at_other_part(cursor, context) else read_people(cursor, context)


@restore_on_failure
def read_expected_people(cursor: Cursor, context: DateContext) -> PeopleTerm | None:
    """Read the answer to a question for the people, which needs no "with"."""
    cursor.accept("actually|just|only|it's|oh|um|ok|sorry")
    cursor.accept(",")
    return read_people(cursor, context)


@restore_on_failure
def read_people(cursor: Cursor, context: DateContext) -> PeopleTerm | None:
    people: list[_Person] = []
    start_index = cursor.index
    person = _read_person(cursor, context)
    while person:
        if _read_alternative_person(cursor, context):
            person = _Person(unclear_text=join_tokens(cursor.tokens[start_index : cursor.index]))
        people.append(person)
        following = cursor.copy()
        # Handles need no separator, as in "@ana @ben".
        is_beside_handle = not (cursor.peek().is_word and cursor.peek(-1).is_word)
        if not (_accept_separator(following) or is_beside_handle):
            break
        start_index = following.index
        if person := _read_person(following, context):
            cursor.index = following.index
    if not people:
        return None
    return PeopleTerm(
        [person.participant for person in people if person.participant],
        {person.participant: person.name for person in people if person.name},
        [person.unclear_text for person in people if person.unclear_text],
    )


@restore_on_failure
def _read_alternative_person(cursor: Cursor, context: DateContext) -> _Person | None:
    return _read_person(cursor, context) if cursor.accept("or|, or") else None


def _accept_separator(cursor: Cursor) -> bool:
    is_country_prefix = cursor.is_at("+") and cursor.peek(1).is_digits
    if is_country_prefix:
        return False
    if cursor.is_at("\n") and not cursor.peek(1).text.islower():
        cursor.advance()
        return True
    if not cursor.accept(_SEPARATORS):
        return False
    cursor.accept("also|maybe|possibly")
    return True


def _read_person(cursor: Cursor, context: DateContext) -> _Person | None:
    if cursor.accept(_SENDER):
        return _Person()
    if cursor.peek().token_type is TokenType.HANDLE:
        return _Person(cursor.advance().text)
    name = _read_name(cursor, context)
    if name is None:
        return _read_phone_person(cursor, context)
    # "Sam 212 555 0142" is one person, whom the number identifies.
    return _read_phone_person(cursor, context, name) or _Person(name)


@restore_on_failure
def _read_phone_person(cursor: Cursor, context: DateContext, name: str = "") -> _Person | None:
    if name:
        cursor.accept("at|:")
    if _is_at_other_part(cursor, context):
        return None
    start_index = cursor.index
    phone_number = read_phone_number(cursor, context.region_code)
    if not (phone_number or skip_phone_digits(cursor)):
        return None
    cursor.accept_attached(")")
    if phone_number:
        return _Person(phone_number, name)
    return _Person(unclear_text=join_tokens(cursor.tokens[start_index : cursor.index]))


@restore_on_failure
def _read_name(cursor: Cursor, context: DateContext) -> str | None:
    cursor.accept(_RELATIONSHIPS)
    start_index = cursor.index
    for word_index in range(_MAX_NAME_WORDS):
        is_ambiguous_name = word_index == 0 and _is_at_ambiguous_name(cursor)
        if not (is_ambiguous_name or _is_at_name_word(cursor, context)):
            break
        if word_index > 0 and cursor.is_at("the|my|our"):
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
