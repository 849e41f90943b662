"""Detection of unmatched text that could change the meaning of the matched phrases.

The "Friday" of "the Friday after Easter" or "Friday doesn't work" must not become the date.
"""

from itertools import takewhile

from whenabouts.message_parser.date_terms import DateTerm
from whenabouts.message_parser.duration import DurationTerm
from whenabouts.message_parser.people import PeopleTerm
from whenabouts.message_parser.phrases import Phrase
from whenabouts.message_parser.results import RequestPart, UnclearPhrase
from whenabouts.message_parser.time_of_day import AnyTimeTerm, ClockRangeTerm, ClockTerm
from whenabouts.message_parser.tokens import (
    Token,
    join_tokens,
    restore_closing_symbol,
    strip_symbols,
)
from whenabouts.message_parser.vocabulary import (
    CALENDAR_WORDS,
    DATE_MODIFIERS,
    FUNCTION_WORDS,
    MONTHS,
    NEGATION_WORDS,
    create_word_set,
)

_NEIGHBOR_WORD_COUNT = 4
_MAX_CLOCK_HOUR = 12
_PRECEDING_MODIFIERS = {
    RequestPart.WHEN: DATE_MODIFIERS,
    RequestPart.TIME_OF_DAY: create_word_set("after before past to but until"),
    RequestPart.DURATION: create_word_set("in within every after before"),
}
_FOLLOWING_MODIFIERS = {
    RequestPart.WHEN: create_word_set("after before following onward onwards week ago next last"),
    RequestPart.TIME_OF_DAY: frozenset(),
    RequestPart.DURATION: create_word_set("ago from before after earlier later"),
}
_TIME_ZONE_WORDS = create_word_set(
    "et est edt ct cst cdt mt mst mdt pt pst pdt utc gmt bst cet cest ist uk eastern central"
    " mountain pacific"
)
_OWN_TIME_ZONE_WORDS = create_word_set("my our local")
_VAGUE_DATE_WORDS = create_word_set("soon asap someday eventually spring summer autumn winter")
_VAGUE_TIME_WORDS = create_word_set("am pm midnight o'clock eve")
_SENTENCE_WORDS = create_word_set("i i'm i've we we're he he's she she's they is are has have")
_TITLE_ADJECTIVES = create_word_set("away bad busy no")
_DAILY_EVENTS = create_word_set("class school work church practice breakfast dinner dark midnight")
_TIME_PREPOSITIONS = create_word_set("after before")


def get_request_part(phrase: Phrase) -> RequestPart | None:
    if phrase.term is None or isinstance(phrase.term, AnyTimeTerm):
        return None
    if isinstance(phrase.term, PeopleTerm):
        return RequestPart.WHO
    if isinstance(phrase.term, DateTerm):
        return RequestPart.WHEN
    is_duration = isinstance(phrase.term, DurationTerm)
    return RequestPart.DURATION if is_duration else RequestPart.TIME_OF_DAY


def find_unclear_text(phrases: list[Phrase], title_indexes: list[int]) -> dict[int, UnclearPhrase]:
    """Return what is unclear, by the index of the unmatched phrase that causes it."""
    parts = {get_request_part(phrase) for phrase in phrases}
    date_count = sum(isinstance(phrase.term, DateTerm) for phrase in phrases)
    title_index_set = set(title_indexes)
    unclear_phrases = {}
    for index, phrase in enumerate(phrases):
        if phrase.term is not None:
            continue
        previous = phrases[index - 1] if index > 0 else Phrase([])
        following = phrases[index + 1] if index + 1 < len(phrases) else Phrase([])
        is_title = index in title_index_set
        unclear_phrase = _check_text_before(
            phrase, following, is_title=is_title
        ) or _check_text_after(phrase, previous, is_title=is_title)
        if not unclear_phrase and not is_title and date_count > 1:
            unclear_phrase = _check_remark_on_date(phrase, previous, following)
        # Calendar words are allowed in the title of a whole request, as in "year end party".
        is_established_title = is_title and (
            RequestPart.WHEN in parts or (index == 0 and RequestPart.WHO in parts)
        )
        if not (unclear_phrase or is_established_title):
            unclear_phrase = _check_isolated_text(phrase, parts, is_title=is_title)
        if unclear_phrase:
            unclear_phrases[index] = unclear_phrase
    return unclear_phrases


def _check_text_before(text: Phrase, phrase: Phrase, *, is_title: bool) -> UnclearPhrase | None:
    part = get_request_part(phrase)
    if part not in _PRECEDING_MODIFIERS:
        return None
    tokens = text.tokens[:-1] if text.tokens[-1].value == "-" else text.tokens
    neighbors = _take_neighbors(tokens[::-1])
    words = [token.value for token in neighbors if token.value not in ("the", "of")]
    is_negated = part is not RequestPart.DURATION and _has_negation(words, is_title=is_title)
    is_modified = bool(words) and words[0] in _PRECEDING_MODIFIERS[part]
    if not (is_negated or is_modified):
        return None
    quoted = neighbors[::-1] if is_negated or not is_title else _take_modifier(neighbors)[::-1]
    return UnclearPhrase(part, join_tokens(quoted + phrase.tokens))


def _check_text_after(text: Phrase, phrase: Phrase, *, is_title: bool) -> UnclearPhrase | None:
    part = get_request_part(phrase)
    if part not in _FOLLOWING_MODIFIERS:
        return None
    if part is RequestPart.TIME_OF_DAY and (time_zone := _take_time_zone(text.tokens)):
        return UnclearPhrase(part, join_tokens(phrase.tokens + time_zone))
    neighbors = _take_neighbors(text.tokens)
    words = [token.value for token in neighbors]
    if not words:
        return None
    if words[0] in _TIME_PREPOSITIONS and _DAILY_EVENTS.intersection(words):
        return UnclearPhrase(RequestPart.TIME_OF_DAY, join_tokens(neighbors))
    is_negated = part is not RequestPart.DURATION and _has_negation(words, is_title=is_title)
    is_clock = isinstance(phrase.term, ClockTerm | ClockRangeTerm)
    has_alternative = words[0] in ("or", "to", "until", "through") and (
        len(words) > 1
        and (neighbors[1].is_digits or words[1] in ("later", "after", "earlier", "so", "the"))
        and not is_title
    )
    has_number = is_clock and neighbors[0].is_digits
    if not (is_negated or has_alternative or has_number or words[0] in _FOLLOWING_MODIFIERS[part]):
        return None
    return UnclearPhrase(part, join_tokens(phrase.tokens + neighbors))


def _check_remark_on_date(
    text: Phrase, previous: Phrase, following: Phrase
) -> UnclearPhrase | None:
    """In "next week, I work Saturday", a sentence about a second date may well exclude it."""
    tokens_after = _take_neighbors(text.tokens)
    tokens_before = _take_neighbors(text.tokens[::-1])[::-1]
    for phrase, neighbors, quoted in (
        (previous, tokens_after, previous.tokens + tokens_after),
        (following, tokens_before, tokens_before + following.tokens),
    ):
        is_sentence = any(token.value in _SENTENCE_WORDS for token in neighbors)
        if is_sentence and isinstance(phrase.term, DateTerm):
            return UnclearPhrase(RequestPart.WHEN, join_tokens(quoted))
    return None


def _check_isolated_text(
    text: Phrase, parts: set[RequestPart | None], *, is_title: bool
) -> UnclearPhrase | None:
    tokens = [token for token in text.tokens if not token.is_symbol]
    words = {token.value for token in tokens}
    has_date = RequestPart.WHEN in parts
    if not tokens:
        return None
    quoted = join_tokens(strip_symbols(text.tokens))
    if words & CALENDAR_WORDS or (not has_date and words & _VAGUE_DATE_WORDS):
        return UnclearPhrase(RequestPart.WHEN, quoted)
    if is_title:
        return None
    if words & (MONTHS.keys() - {"may"}) or (not has_date and "day" in words):
        return UnclearPhrase(RequestPart.WHEN, quoted)
    if tokens[-1].value in _VAGUE_TIME_WORDS or tokens[0].value in _TIME_PREPOSITIONS:
        return UnclearPhrase(RequestPart.TIME_OF_DAY, quoted)
    numbers = tokens[1:] if tokens[0].value in ("at", "on", "for") else tokens
    if not numbers or not all(token.is_digits for token in numbers):
        return None
    if tokens[0].value == "at":
        return UnclearPhrase(RequestPart.TIME_OF_DAY, quoted)
    if RequestPart.DURATION not in parts and len(numbers) == 1:
        return UnclearPhrase(RequestPart.DURATION, quoted)
    is_hour = has_date and (numbers[0].number or 0) <= _MAX_CLOCK_HOUR
    return UnclearPhrase(RequestPart.TIME_OF_DAY if is_hour else RequestPart.WHEN, quoted)


def _has_negation(words: list[str], *, is_title: bool) -> bool:
    """`words` starts with the nearest word. "Going away party Friday" has no negation."""
    distant_words = set(words[1:]) - _TITLE_ADJECTIVES if is_title else set(words[1:])
    return not NEGATION_WORDS.isdisjoint({*words[:1], *distant_words})


def _take_neighbors(tokens: list[Token]) -> list[Token]:
    """Return the first words of `tokens`, up to any punctuation."""
    return list(takewhile(lambda token: not token.is_symbol, tokens[:_NEIGHBOR_WORD_COUNT]))


def _take_time_zone(tokens: list[Token]) -> list[Token]:
    """Return the leading "(PT)" or "London time". Times are read only in the sender's zone."""
    start_index = 1 if tokens[0].value in ("(", ",") else 0
    words = [token.value for token in _take_neighbors(tokens[start_index:])]
    if words and words[0] in _TIME_ZONE_WORDS:
        word_count = 1
    elif "time" in words[1:] and words[0] not in FUNCTION_WORDS | _OWN_TIME_ZONE_WORDS:
        word_count = words.index("time") + 1
    else:
        return []
    end_index = start_index + word_count
    return restore_closing_symbol(tokens[:end_index], tokens[end_index:])


def _take_modifier(neighbors: list[Token]) -> list[Token]:
    article_count = len(list(takewhile(lambda token: token.value in ("the", "of"), neighbors)))
    return neighbors[: article_count + 1]
