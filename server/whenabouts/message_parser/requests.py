"""The parser for a request, or for a fragment of one such as "2h this week"."""

from datetime import date
from itertools import pairwise

from whenabouts.message_parser.date_resolution import (
    ResolvedDates,
    merge_alternatives,
    resolve_date_terms,
)
from whenabouts.message_parser.date_terms import DateTerm
from whenabouts.message_parser.days import DateContext
from whenabouts.message_parser.duration import DurationTerm, parse_bare_duration
from whenabouts.message_parser.people import PeopleTerm
from whenabouts.message_parser.phrases import Phrase, split_phrases
from whenabouts.message_parser.presets import TimeOfDay, get_implied_time_of_day
from whenabouts.message_parser.results import (
    MAX_DURATION_MINUTES,
    MAX_PARTICIPANT_COUNT,
    MIN_DURATION_MINUTES,
    ParsedRequest,
    RequestErrorCode,
    RequestPart,
    UnclearPhrase,
)
from whenabouts.message_parser.time_of_day import AnyTimeTerm, DayPartTerm, TimeTerm
from whenabouts.message_parser.time_resolution import ResolvedTime, resolve_time_terms
from whenabouts.message_parser.title import build_title, find_title_indexes, split_marked_title
from whenabouts.message_parser.tokens import join_tokens, tokenize_text
from whenabouts.message_parser.unclear_text import find_unclear_text, get_request_part

_EVENING_DATE_WORDS = frozenset({"tonight", "weeknight", "weeknights"})


def parse_request_text(
    text: str, *, reference_date: date, region_code: str, expects_participants: bool = False
) -> ParsedRequest:
    """Return the parts that `text` states, and report the rest as missing or unclear.

    `reference_date` is the sender's current date. `region_code` selects the format of phone
    numbers and numeric dates. With `expects_participants`, leading names need no "with".
    """
    tokens = tokenize_text(text)
    title, tokens = (None, tokens) if expects_participants else split_marked_title(tokens)
    if bare_duration := parse_bare_duration(tokens):
        phrases = [Phrase(tokens, bare_duration)]
    else:
        context = DateContext(reference_date, region_code)
        phrases = split_phrases(tokens, context, expects_participants=expects_participants)
    title_indexes = [] if title else find_title_indexes(phrases)
    unclear_text = find_unclear_text(phrases, title_indexes)
    # Unclear text is no title, except at the start of a text that names people.
    has_people = any(isinstance(phrase.term, PeopleTerm) for phrase in phrases)
    rejected_indexes = unclear_text.keys() - ({0} if has_people else set())
    title_indexes = [index for index in title_indexes if index not in rejected_indexes]
    title = title or build_title(phrases, title_indexes)
    return _build_request(title, phrases, list(unclear_text.values()), reference_date)


def _build_request(
    title: str | None, phrases: list[Phrase], unclear: list[UnclearPhrase], reference_date: date
) -> ParsedRequest:
    participants = _resolve_participants(phrases, unclear)
    duration_minutes = _resolve_duration(phrases, unclear)
    dates = _resolve_dates(phrases, unclear, reference_date)
    times = _resolve_times(phrases, unclear, title, duration_minutes)
    if duration_minutes is None:
        duration_minutes = times.duration_minutes
    is_stated_by_part = {
        RequestPart.WHO: bool(participants),
        RequestPart.WHEN: bool(dates.range_start or dates.error_code),
        RequestPart.DURATION: duration_minutes is not None,
    }
    error_code = dates.error_code
    if duration_minutes is not None and not (
        MIN_DURATION_MINUTES <= duration_minutes <= MAX_DURATION_MINUTES
    ):
        duration_minutes, error_code = None, RequestErrorCode.DURATION_OUT_OF_RANGE
    if len(participants) > MAX_PARTICIPANT_COUNT:
        error_code = RequestErrorCode.TOO_MANY_PARTICIPANTS
    terms = [phrase.term for phrase in phrases]
    return ParsedRequest(
        title=title,
        participants=participants,
        names_by_phone_number={
            phone_number: name
            for term in terms
            if isinstance(term, PeopleTerm)
            for phone_number, name in term.names_by_phone_number.items()
        },
        duration_minutes=duration_minutes,
        range_start=dates.range_start,
        range_end=dates.range_end,
        earliest_start_time=times.earliest_start_time,
        latest_start_time=times.latest_start_time,
        weekdays=dates.weekdays,
        is_recurring=any(isinstance(term, DateTerm) and term.is_recurring for term in terms),
        is_any_time=AnyTimeTerm() in terms,
        missing_parts=[part for part, is_stated in is_stated_by_part.items() if not is_stated],
        unclear_phrases=unclear,
        error_code=error_code,
    )


# Each `_resolve_*` function appends to `unclear` what it cannot resolve. A duration, date or time
# that is listed there has no value, while the people who are clear are kept.


def _resolve_participants(phrases: list[Phrase], unclear: list[UnclearPhrase]) -> list[str]:
    participants_by_key: dict[str, str] = {}
    for phrase in phrases:
        if isinstance(phrase.term, PeopleTerm):
            unclear.extend(
                UnclearPhrase(RequestPart.WHO, text) for text in phrase.term.unclear_texts
            )
            for participant in phrase.term.participants:
                participants_by_key.setdefault(participant.casefold(), participant)
    return list(participants_by_key.values())


def _resolve_duration(phrases: list[Phrase], unclear: list[UnclearPhrase]) -> int | None:
    values = {phrase.term.minutes for phrase in phrases if isinstance(phrase.term, DurationTerm)}
    if not values or _is_unclear(RequestPart.DURATION, unclear):
        return None
    if len(values) > 1 or None in values:
        unclear.append(_quote_part(RequestPart.DURATION, phrases))
        return None
    return values.pop()


def _resolve_dates(
    phrases: list[Phrase], unclear: list[UnclearPhrase], reference_date: date
) -> ResolvedDates:
    if _is_unclear(RequestPart.WHEN, unclear):
        return ResolvedDates()
    terms: list[DateTerm] = []
    separators: set[str] = set()
    for phrase in phrases:
        if isinstance(phrase.term, DateTerm):
            if terms and (merged := merge_alternatives(terms[-1], phrase.term, separators)):
                terms[-1] = merged
            else:
                terms.append(phrase.term)
            separators = set()
        elif phrase.term is None:
            separators |= {token.value for token in phrase.tokens} - {"."}
        elif isinstance(phrase.term, PeopleTerm):
            separators = {"with"}
    dates = resolve_date_terms(terms, reference_date)
    if dates is None:
        unclear.append(_quote_part(RequestPart.WHEN, phrases))
    return dates or ResolvedDates()


def _resolve_times(
    phrases: list[Phrase],
    unclear: list[UnclearPhrase],
    title: str | None,
    duration_minutes: int | None,
) -> ResolvedTime:
    if _is_unclear(RequestPart.TIME_OF_DAY, unclear):
        return ResolvedTime()
    terms: list[TimeTerm] = []
    for phrase in phrases:
        if isinstance(phrase.term, TimeTerm):
            terms.append(phrase.term)
        elif _is_evening_date(phrase):
            terms.append(DayPartTerm(TimeOfDay.EVENING))
    times = resolve_time_terms(
        terms,
        duration_minutes=duration_minutes,
        implied_time_of_day=get_implied_time_of_day(title or ""),
    )
    if times is None or _has_day_part_per_date(phrases):
        unclear.append(_quote_part(RequestPart.TIME_OF_DAY, phrases))
        return ResolvedTime()
    return times


def _is_evening_date(phrase: Phrase) -> bool:
    is_included = isinstance(phrase.term, DateTerm) and not phrase.term.is_excluded
    return is_included and phrase.tokens[-1].value in _EVENING_DATE_WORDS


def _has_day_part_per_date(phrases: list[Phrase]) -> bool:
    """Whether dates have different day parts, as in "Friday morning or Saturday afternoon"."""
    day_parts = {
        phrase.term
        for previous, phrase in pairwise(phrases)
        if isinstance(previous.term, DateTerm) and isinstance(phrase.term, DayPartTerm)
    }
    return len(day_parts) > 1


def _is_unclear(part: RequestPart, unclear: list[UnclearPhrase]) -> bool:
    return any(phrase.part is part for phrase in unclear)


def _quote_part(part: RequestPart, phrases: list[Phrase]) -> UnclearPhrase:
    texts = [join_tokens(phrase.tokens) for phrase in phrases if get_request_part(phrase) is part]
    return UnclearPhrase(part, ", ".join(texts))
