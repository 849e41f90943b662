"""Answers to a question for people's handles: "Sam 212 555 0142, Lee @lee"."""

from dataclasses import replace

from whenabouts.message_parser.cursor import Cursor
from whenabouts.message_parser.handles import read_handle, skip_phone_digits
from whenabouts.message_parser.results import ContactAnswer
from whenabouts.message_parser.tokens import Token, join_tokens, tokenize_text
from whenabouts.message_parser.vocabulary import COURTESY_WORDS, create_word_set

_SEPARATORS = create_word_set(", ; & and") | {"\n"}
_FILLER_WORDS = COURTESY_WORDS | create_word_set(
    "is it it's its at on for her his their she's he's number num phone cell mobile handle use try"
    " sure here here's that's you the"
)


def parse_contact_answer(text: str, *, region_code: str) -> list[ContactAnswer]:
    """Return each handle in `text` with the name beside it. A text with "with" is no answer."""
    cursor = Cursor(tokenize_text(text))
    if any(token.value == "with" for token in cursor.tokens):
        return []
    answers: list[ContactAnswer] = []
    pending_name: str | None = None
    segment: list[Token] = []
    follows_unnamed_handle = False
    while cursor.index <= len(cursor.tokens):
        handle = None if cursor.is_inside_word else read_handle(cursor, region_code)
        if handle:
            name = _extract_name(segment)
            if follows_unnamed_handle and name:
                # In "212 555 0142 Sam 646 555 0111 Lee", the names follow the handles.
                answers[-1], name = replace(answers[-1], name=name), None
            answers.append(ContactAnswer(name or pending_name, handle))
            pending_name, segment = None, []
            follows_unnamed_handle = answers[-1].name is None
        elif cursor.is_at_end or cursor.peek().value in _SEPARATORS:
            cursor.advance()
            name = _extract_name(segment)
            if follows_unnamed_handle:
                answers[-1], name = replace(answers[-1], name=name), None
            pending_name, segment, follows_unnamed_handle = name, [], False
        elif skip_phone_digits(cursor):
            pending_name, segment, follows_unnamed_handle = None, [], False
        else:
            segment.append(cursor.advance())
    return answers


def _extract_name(tokens: list[Token]) -> str | None:
    """Return the name in `tokens`, or None if there is none or they hold an invalid number."""
    indexes = [
        index
        for index, token in enumerate(tokens)
        if token.is_word and token.value not in _FILLER_WORDS
    ]
    if not indexes or any(token.is_digits for token in tokens):
        return None
    name = join_tokens(tokens[indexes[0] : indexes[-1] + 1])
    return name[:-2] if tokens[indexes[-1]].value.endswith("'s") else name
