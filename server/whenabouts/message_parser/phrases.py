"""Division of a request into phrases. The parts can come in any order."""

from dataclasses import dataclass

from whenabouts.message_parser.cursor import Cursor, restore_on_failure
from whenabouts.message_parser.date_terms import DateTerm
from whenabouts.message_parser.dates import (
    read_date_term,
    read_day_numbers_in_month,
    read_listed_day_number,
)
from whenabouts.message_parser.days import DateContext
from whenabouts.message_parser.duration import DurationTerm, read_duration
from whenabouts.message_parser.handles import (
    is_mention,
    read_handle,
    read_phone_number,
    skip_phone_digits,
)
from whenabouts.message_parser.people import (
    PeopleTerm,
    read_additional_people,
    read_expected_people,
    read_introduced_people,
)
from whenabouts.message_parser.time_of_day import (
    ClockTerm,
    DayPartTerm,
    TimeTerm,
    read_time_term,
)
from whenabouts.message_parser.tokens import Token, TokenType, join_tokens
from whenabouts.message_parser.vocabulary import FUNCTION_WORDS

Term = PeopleTerm | DateTerm | TimeTerm | DurationTerm

_PROPER_NAMES_WITH_WEEKDAY = "tgi friday|tgi fridays|ruby tuesday|ruby tuesdays|saturday night live"
# Read as a weekday, "Good Friday" would become this Friday.
_NAMED_DAYS = (
    "good friday|black friday|cyber monday|easter sunday|easter monday|palm sunday"
    "|super bowl sunday|superbowl sunday|fat tuesday|shrove tuesday|ash wednesday"
)


@dataclass(frozen=True)
class Phrase:
    """Consecutive tokens and their meaning. `term` is None for text that no rule matched."""

    tokens: list[Token]
    term: Term | None = None


def split_phrases(
    tokens: list[Token], context: DateContext, *, expects_participants: bool
) -> list[Phrase]:
    """Return phrases that cover `tokens` in order. No two unmatched phrases are adjacent."""
    phrases = _scan_phrases(tokens, context, expects_participants)
    merged: list[Phrase] = []
    for index, phrase in enumerate(phrases):
        previous = merged[-1] if merged else None
        following = phrases[index + 1] if index + 1 < len(phrases) else None
        if _is_ordinary_text(phrase, previous, following):
            phrase = Phrase(phrase.tokens)
        if previous and previous.term is None and phrase.term is None:
            previous.tokens.extend(phrase.tokens)
        else:
            merged.append(phrase)
    return merged


def _scan_phrases(
    tokens: list[Token], context: DateContext, expects_participants: bool
) -> list[Phrase]:
    cursor = Cursor(tokens)
    # Before a "with", an @word is part of the title, as in "lunch @home with Sam".
    with_index = next((index for index, token in enumerate(tokens) if token.value == "with"), 0)
    phrases: list[Phrase] = []
    has_people = False
    if (
        expects_participants
        and not with_index
        and (people := read_expected_people(cursor, context))
    ):
        phrases.append(Phrase(tokens[: cursor.index], people))
        has_people = True
    while not cursor.is_at_end:
        start_index = cursor.index
        if name_tokens := _read_name_with_weekday(cursor):
            phrases.append(Phrase(name_tokens))
            continue
        term: Term | None = (
            read_introduced_people(cursor, context)
            or (read_additional_people(cursor, context) if has_people else None)
            or _read_schedule_term(cursor, context)
            or _read_unintroduced_handle(cursor, context, allows_any=start_index >= with_index)
        )
        if term is None and not skip_phone_digits(cursor):
            cursor.advance()
        has_people = has_people or isinstance(term, PeopleTerm)
        phrases.append(Phrase(tokens[start_index : cursor.index], term))
    return phrases


def _read_name_with_weekday(cursor: Cursor) -> list[Token] | None:
    """A named day keeps its weekday token, which marks it as an unclear date outside a title."""
    start_index = cursor.index
    if value := cursor.accept(_PROPER_NAMES_WITH_WEEKDAY):
        tokens = cursor.tokens[start_index : cursor.index]
        return [Token(TokenType.WORD, join_tokens(tokens), value, tokens[0].is_attached)]
    return cursor.tokens[start_index : cursor.index] if cursor.accept(_NAMED_DAYS) else None


@restore_on_failure
def _read_schedule_term(cursor: Cursor, context: DateContext) -> Term | None:
    is_punctuation = cursor.peek().is_symbol and not cursor.is_at("@|~|.")
    if is_punctuation or cursor.is_inside_word or _is_inside_number(cursor):
        return None
    term: Term | None = (
        read_duration(cursor)
        or read_day_numbers_in_month(cursor, context)
        or read_time_term(cursor)
        or read_date_term(cursor, context)
    )
    while isinstance(term, DateTerm) and (extended := _read_next_day(cursor, context, term)):
        term = extended
    return None if cursor.is_inside_word else term


def _read_next_day(cursor: Cursor, context: DateContext, term: DateTerm) -> DateTerm | None:
    following = read_date_term(cursor.copy(1), context)
    is_full_date = following is not None and not following.is_tentative
    return None if is_full_date else read_listed_day_number(cursor, term)


def _is_inside_number(cursor: Cursor) -> bool:
    """Whether the position follows the "1:" of "1:1" or the "#" of "#2"."""
    previous = cursor.peek(-1)
    is_after_separator = previous.value in (":", ".") and cursor.peek(-2).is_digits
    return (
        cursor.peek().is_digits
        and cursor.peek().is_attached
        and (is_after_separator or previous.value in ("#", "$"))
    )


def _read_unintroduced_handle(
    cursor: Cursor, context: DateContext, *, allows_any: bool
) -> PeopleTerm | None:
    if cursor.is_inside_word:
        return None
    if allows_any or is_mention(cursor.peek()):
        handle = read_handle(cursor, context.region_code)
    else:
        handle = read_phone_number(cursor, context.region_code)
    return PeopleTerm([handle]) if handle else None


def _is_ordinary_text(phrase: Phrase, previous: Phrase | None, following: Phrase | None) -> bool:
    """Whether a matched phrase belongs to the words around it: "game night", "at 5 Guys"."""
    term = phrase.term
    is_before_noun = following is not None and _is_noun(following, following.tokens[0])
    if isinstance(term, DateTerm):
        return term.is_tentative and is_before_noun
    if isinstance(term, ClockTerm):
        return term.clock_time.is_bare and is_before_noun
    if not isinstance(term, DayPartTerm):
        return False
    if phrase.tokens[0].value == "night":
        is_after_date = previous is not None and isinstance(previous.term, DateTerm)
        is_after_noun = previous is not None and _is_noun(previous, previous.tokens[-1])
        return is_after_noun or (is_before_noun and not is_after_date)
    # "Good morning" and "Morning!" are greetings.
    if previous is None:
        return following is not None and following.tokens[0].value == "!"
    return previous.tokens[-1].value == "good" and len(phrase.tokens) == 1


def _is_noun(phrase: Phrase, token: Token) -> bool:
    return phrase.term is None and token.is_word and token.value not in FUNCTION_WORDS
