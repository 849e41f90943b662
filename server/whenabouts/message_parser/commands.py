"""Keywords, commands and request letters: "STOP", "PICK 2", "SEARCH next week", "B 1 3"."""

from dataclasses import replace

from whenabouts.message_parser.cursor import Cursor
from whenabouts.message_parser.numerals import read_cardinal
from whenabouts.message_parser.replies import is_reaction, parse_reply_text
from whenabouts.message_parser.results import CommandType, ParsedCommand, ReplyType
from whenabouts.message_parser.tokens import Token, join_tokens, tokenize_text
from whenabouts.message_parser.vocabulary import CALENDAR_WORDS, COURTESY_WORDS, FUNCTION_WORDS

_MAX_SINGLE_DIGIT = 9
# SMS gateways act on these only when they are the whole message.
_KEYWORDS = {
    CommandType.OPT_OUT: "stop|stopall|stop all|unsubscribe|cancel|end|quit|revoke|optout|opt out"
    "|please stop|stop please|stop texting me|stop messaging me|unsubscribe me",
    CommandType.OPT_IN: "start|yes|unstop",
    CommandType.HELP: "help|info",
}
_COMMAND_WORDS = {
    CommandType.PICK: "pick|book",
    CommandType.STATUS: "status",
    CommandType.CALL_OFF: "call off|calloff|call it off",
    CommandType.DECLINE: "decline|i decline",
    CommandType.JOIN: "join|rejoin",
}


def parse_command_text(text: str) -> ParsedCommand | None:
    """Return the command that is the whole of `text`, or None, as for "pick up kids with Sam"."""
    if is_reaction(text):
        return ParsedCommand(CommandType.REACTION)
    tokens = tokenize_text(text)
    cursor = Cursor([token for token in tokens if not token.is_symbol])
    for command_type, keywords in _KEYWORDS.items():
        following = cursor.copy()
        if following.accept(keywords) and following.is_at_end:
            return ParsedCommand(command_type)
    if command := _parse_command(tokens):
        return command
    request_letter, remainder = _split_leading_letter(tokens)
    command = _parse_command(remainder) if request_letter else None
    return replace(command, request_letter=request_letter) if command else None


def parse_command_type(text: str) -> CommandType | None:
    command = parse_command_text(text)
    return command.command_type if command else None


def split_request_letter(text: str) -> tuple[str | None, str]:
    """Return the uppercase request letter that starts `text`, if any, and the remaining text.

    A letter counts only by itself or before a reply or command, so "a call with Sam" has none.
    """
    request_letter, remainder = _split_leading_letter(tokenize_text(text))
    if request_letter is None:
        return None, text
    remaining_text = join_tokens(remainder)
    reply = parse_reply_text(remaining_text, option_count=_MAX_SINGLE_DIGIT)
    is_answer = reply.reply_type is ReplyType.SELECTION or _parse_command(remainder) is not None
    if is_answer:
        return request_letter, remaining_text
    is_only_letter = all(token.is_symbol or token.value in COURTESY_WORDS for token in remainder)
    return (request_letter, "") if is_only_letter else (None, text)


def _split_leading_letter(tokens: list[Token]) -> tuple[str | None, list[Token]]:
    cursor = Cursor(tokens)
    _skip_symbols(cursor)
    cursor.accept("plan|for|for plan")
    is_pronoun = cursor.is_at("i") and cursor.peek(1).is_word
    if is_pronoun or not _is_letter(cursor.peek()):
        return None, tokens
    request_letter = cursor.advance().text.upper()
    _skip_symbols(cursor)
    return request_letter, tokens[cursor.index :]


def _parse_command(tokens: list[Token]) -> ParsedCommand | None:
    cursor = Cursor(tokens)
    while cursor.peek().is_symbol or cursor.peek().value in COURTESY_WORDS:
        cursor.advance()
    if cursor.accept("search"):
        return _parse_search(cursor)
    cursor = Cursor([token for token in tokens[cursor.index :] if not token.is_symbol])
    command_type = next(
        (key for key, words in _COMMAND_WORDS.items() if cursor.accept(words)), None
    )
    if command_type is None:
        return None
    letters, numbers = [], []
    while not cursor.is_at_end:
        if cursor.accept("plan|for|option|number|no|and|or|please|thanks|thank you"):
            continue
        if _is_letter(cursor.peek()):
            letters.append(cursor.advance().text.upper())
        elif command_type is CommandType.PICK and (number := read_cardinal(cursor)) is not None:
            numbers.append(number)
        else:
            return None
    return ParsedCommand(
        command_type,
        option_number=numbers[0] if len(numbers) == 1 else None,
        request_letter=letters[0] if len(letters) == 1 else None,
    )


def _parse_search(cursor: Cursor) -> ParsedCommand | None:
    _skip_symbols(cursor)
    request_letter = None
    if not cursor.is_at("a week|a day|a month|a weekend|a weekday"):
        request_letter, remainder = _split_leading_letter(cursor.tokens[cursor.index :])
        cursor = Cursor(remainder)
    cursor.accept("again")
    _skip_symbols(cursor)
    first = cursor.peek()
    tokens = cursor.tokens[cursor.index :]
    # "Search committee meeting with Lee" is a request whose title starts with the command word.
    starts_with_noun = first.is_word and first.value not in CALENDAR_WORDS | FUNCTION_WORDS
    if starts_with_noun and any(token.value == "with" for token in tokens):
        return None
    search_text = join_tokens(tokens)
    return ParsedCommand(CommandType.SEARCH, search_text=search_text, request_letter=request_letter)


def _is_letter(token: Token) -> bool:
    return token.is_word and len(token.text) == 1 and token.text.isascii()


def _skip_symbols(cursor: Cursor) -> None:
    while cursor.peek().is_symbol:
        cursor.advance()
