"""The title: the text that is no other part and no polite filler."""

from whenabouts.message_parser.cursor import Cursor
from whenabouts.message_parser.date_terms import DateTerm
from whenabouts.message_parser.handles import is_mention
from whenabouts.message_parser.people import PeopleTerm
from whenabouts.message_parser.phrases import Phrase
from whenabouts.message_parser.time_of_day import DayPartTerm
from whenabouts.message_parser.tokens import (
    Token,
    TokenType,
    join_tokens,
    restore_closing_symbol,
    strip_symbols,
    tokenize_text,
)
from whenabouts.message_parser.vocabulary import (
    ACTIVITY_WORDS,
    COURTESY_WORDS,
    FUNCTION_WORDS,
    create_word_set,
)

_LEADING_FILLER = "|".join(
    [
        *sorted(COURTESY_WORDS),
        "hi there|hey there|thank you|whenabouts|so|um|actually|just|also|maybe|ideally|sometime",
        "can you|could you|would you|will you|can u|could u|can we|could we|can i|help me|help us",
        "i want|i need|i'd like|id like|i would like|i'd love|we want|we need|we'd like|we should",
        "i wanna|wanna|want|need|would like|would love",
        "looking|trying|hoping|i'm looking|i'm trying|i'm hoping|i was hoping|slot|timeslot",
        "let's|let's do|how about|what about|make it|try|are you free|when can i|when can we",
        "set up|setup|schedule|arrange|organize|organise|plan a|plan an|book a|book an|book me",
        "find|find me|find us|time|a time|some time|a good time|a slot|a day|times|pick a time",
        "have|grab|get|do|go for|go to|to|for|a|an|the|some|and|or|but|on|of|about|re|it's",
        "good morning|good afternoon|good evening|morning !|afternoon !|evening !",
    ]
)
# These are filler in "book lunch", but not in "book club" or "plan the trip".
_AMBIGUOUS_VERBS = "book|plan"
_TITLES_THAT_RESEMBLE_FILLER = "get together|get - together|time out"
# These function words can end a title, as in "check in" or "group work".
_TITLE_ENDINGS = create_word_set("work in over through end you away")
_TRAILING_FILLER = (FUNCTION_WORDS - _TITLE_ENDINGS) | {"a", "an", "the"}
_NON_TITLE_WORDS = (FUNCTION_WORDS - {"work"}) | {"something", "anything"}


def split_marked_title(tokens: list[Token]) -> tuple[str | None, list[Token]]:
    """Split off a title that a leading "@" marks. It runs up to "with"."""
    cursor = Cursor(tokens)
    while cursor.peek().is_symbol and cursor.peek().value != "@":
        cursor.advance()
    first = cursor.peek()
    if not first.value.startswith("@") or is_mention(first):
        return None, tokens
    unmarked = tokens[cursor.index + 1 :]
    if first.token_type is TokenType.HANDLE:
        unmarked = [Token(TokenType.WORD, first.text[1:], "", is_attached=False), *unmarked]
    with_index = next(
        (index for index, token in enumerate(unmarked) if token.value == "with"), None
    )
    if with_index is None:
        return None, tokenize_text(join_tokens(unmarked))
    return join_tokens(strip_symbols(unmarked[:with_index])) or None, unmarked[with_index:]


def find_title_indexes(phrases: list[Phrase]) -> list[int]:
    """Return the indexes of the phrases that form the title.

    These are the unmatched phrases before the people, or else the first one after them.
    """
    people_index = next(
        (index for index, phrase in enumerate(phrases) if isinstance(phrase.term, PeopleTerm)),
        len(phrases),
    )
    indexes = [
        index
        for index, phrase in enumerate(phrases)
        if phrase.term is None and _has_title_text(phrase)
    ]
    return [index for index in indexes if index < people_index] or indexes[:1]


def build_title(phrases: list[Phrase], title_indexes: list[int]) -> str | None:
    parts = []
    for index in title_indexes:
        tokens = _strip_filler(phrases[index].tokens)
        if _is_day_part_adjective(phrases, index - 1) and tokens[0] is phrases[index].tokens[0]:
            tokens = phrases[index - 1].tokens + tokens
        parts.append(join_tokens(tokens))
    return " ".join(parts) or None


def _is_day_part_adjective(phrases: list[Phrase], index: int) -> bool:
    """Whether the phrase is the "morning" of "morning run", as opposed to "Friday morning"."""
    if index < 0 or not isinstance(phrases[index].term, DayPartTerm):
        return False
    is_after_date = index > 0 and isinstance(phrases[index - 1].term, DateTerm)
    return len(phrases[index].tokens) == 1 and not is_after_date


def _has_title_text(phrase: Phrase) -> bool:
    tokens = _strip_filler(phrase.tokens)
    is_bare_number = len(tokens) == 1 and tokens[0].is_digits
    return not is_bare_number and any(
        not token.is_symbol and token.value not in _NON_TITLE_WORDS for token in tokens
    )


def _strip_filler(tokens: list[Token]) -> list[Token]:
    cursor = Cursor(tokens)
    while not cursor.is_at_end and not cursor.is_at(_TITLES_THAT_RESEMBLE_FILLER):
        following = cursor.copy()
        if cursor.peek().is_symbol and cursor.peek().value != "<":
            following.advance()
        elif not _accept_leading_filler(following):
            break
        cursor = following
    end_index = len(tokens)
    while end_index > cursor.index and _is_trailing_filler(tokens, end_index - 1):
        end_index -= 1
    return restore_closing_symbol(tokens[cursor.index : end_index], tokens[end_index:])


def _accept_leading_filler(cursor: Cursor) -> bool:
    is_verb = cursor.peek(1).value in ACTIVITY_WORDS and cursor.accept(_AMBIGUOUS_VERBS)
    if not (is_verb or cursor.accept(_LEADING_FILLER)):
        return False
    is_in_compound = (
        cursor.is_at("-|&") and cursor.peek().is_attached and cursor.peek(1).is_attached
    )
    return not (cursor.is_inside_word or is_in_compound)


def _is_trailing_filler(tokens: list[Token], index: int) -> bool:
    token = tokens[index]
    if token.is_symbol:
        return token.value not in ("+", "#") or not token.is_attached
    is_in_compound = token.is_attached and tokens[index - 1].value in ("-", "&")
    is_thank_you = token.value == "you" and tokens[index - 1].value == "thank"
    return is_thank_you or (token.value in _TRAILING_FILLER and not is_in_compound)
