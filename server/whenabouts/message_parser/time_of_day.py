"""Times of day: "evening", "after 6pm", "at 19:30", "2-5pm", "anytime"."""

from dataclasses import dataclass
from enum import Enum, auto

from whenabouts.message_parser.cursor import Cursor, restore_on_failure
from whenabouts.message_parser.duration import read_length_minutes
from whenabouts.message_parser.numerals import read_cardinal
from whenabouts.message_parser.presets import TimeOfDay
from whenabouts.message_parser.vocabulary import MONTHS, WEEKDAYS

DAY_PARTS = {
    word: time_of_day
    for time_of_day, words in {
        TimeOfDay.MORNING: "morning mornings morn",
        TimeOfDay.MIDDAY: "midday lunchtime",
        TimeOfDay.AFTERNOON: "afternoon afternoons arvo",
        TimeOfDay.EVENING: "evening evenings night nights dinnertime",
    }.items()
    for word in words.split()
}
_DAY_PARTS_BY_PHRASE = {
    "after work": TimeOfDay.EVENING,
    "after lunch": TimeOfDay.AFTERNOON,
    "before lunch": TimeOfDay.MORNING,
    "lunch time": TimeOfDay.MIDDAY,
    "at lunch time": TimeOfDay.MIDDAY,
    "in the am": TimeOfDay.MORNING,
}
_DAY_PART_PHRASES = "|".join(_DAY_PARTS_BY_PHRASE)


class Relation(Enum):
    """How a clock time constrains the meeting."""

    AT = auto()
    AFTER = auto()
    BEFORE = auto()
    BY = auto()
    UNTIL = auto()


_PREPOSITIONS = {
    Relation.AT: "at|@|around|at around|at about|about|~|starting at|starting",
    Relation.AFTER: "after|from|not before|no earlier than|not until",
    Relation.BEFORE: "before",
    Relation.BY: "by|not after|no later than",
    Relation.UNTIL: "until|done by|ending by|finish by",
}


@dataclass(frozen=True)
class ClockTime:
    """`hour` is 0 to 23, or 1 to 12 if `needs_meridiem`. `is_bare` means only a number, as "7"."""

    hour: int
    minute: int
    needs_meridiem: bool = False
    is_bare: bool = False


@dataclass(frozen=True)
class ClockTerm:
    relation: Relation
    clock_time: ClockTime


@dataclass(frozen=True)
class ClockRangeTerm:
    """`is_window` distinguishes "between 2 and 5pm" from "2-5pm", which can state a duration."""

    start: ClockTime
    end: ClockTime
    is_window: bool


@dataclass(frozen=True)
class DayPartTerm:
    time_of_day: TimeOfDay


@dataclass(frozen=True)
class AnyTimeTerm:
    pass


TimeTerm = ClockTerm | ClockRangeTerm | DayPartTerm | AnyTimeTerm


def read_time_term(cursor: Cursor) -> TimeTerm | None:
    if cursor.accept("anytime|any time|at any time|any time of day|whenever"):
        return AnyTimeTerm()
    return _read_clock_range(cursor) or _read_clock_term(cursor) or _read_day_part(cursor)


def is_at_quantity(cursor: Cursor) -> bool:
    """Whether the number at `cursor` starts a duration or a clock time, and so is no date."""
    clock_time = _read_clock_time(cursor.copy())
    is_clock_time = clock_time is not None and not clock_time.is_bare
    return is_clock_time or read_length_minutes(cursor.copy()) is not None


@restore_on_failure
def _read_day_part(cursor: Cursor) -> DayPartTerm | None:
    if phrase := cursor.accept(_DAY_PART_PHRASES):
        return DayPartTerm(_DAY_PARTS_BY_PHRASE[phrase])
    is_after_day = cursor.peek(-1).value in WEEKDAYS or cursor.peek(-1).value == "tomorrow"
    if is_after_day and cursor.accept("am|a . m|a . m ."):
        return DayPartTerm(TimeOfDay.MORNING)
    cursor.accept("in the|during the|at|around|any|one|some")
    cursor.accept("early|late|mid|mid -")
    time_of_day = cursor.accept_key(DAY_PARTS)
    return DayPartTerm(time_of_day) if time_of_day else None


@restore_on_failure
def _read_clock_term(cursor: Cursor) -> ClockTerm | None:
    relation = next((key for key, words in _PREPOSITIONS.items() if cursor.accept(words)), None)
    clock_time = _read_clock_time(cursor)
    if clock_time is None:
        return None
    if clock_time.is_bare and (relation is None or _is_at_date_continuation(cursor)):
        return None
    if cursor.accept("or later|or after|onward|onwards|and later"):
        relation = Relation.AFTER
    elif cursor.accept("or earlier|or before|at the latest"):
        relation = Relation.BY
    cursor.accept("ish|- ish|sharp")
    return ClockTerm(relation or Relation.AT, clock_time)


@restore_on_failure
def _read_clock_range(cursor: Cursor) -> ClockRangeTerm | None:
    preposition = cursor.accept("between|from|at")
    start = _read_clock_time(cursor)
    is_window = preposition == "between"
    if start is None or not cursor.accept("and|&|-|to" if is_window else "-|to|until"):
        return None
    end = _read_clock_time(cursor)
    if end is None or (end.is_bare and _is_at_date_continuation(cursor)):
        return None
    if end.is_bare and start.is_bare and not preposition:
        return None
    return ClockRangeTerm(start, end, is_window)


@restore_on_failure
def _read_clock_time(cursor: Cursor) -> ClockTime | None:
    if cursor.accept("noon|12 noon"):
        return ClockTime(12, 0)
    hour_token = cursor.peek()
    if read_length_minutes(cursor.copy()) is not None:
        return None
    hour = read_cardinal(cursor)
    if hour is None:
        return None
    minute = _read_minute(cursor)
    if minute is None and hour_token.is_digits and hour >= 100 and cursor.is_at("am|pm"):
        hour, minute = divmod(hour, 100)
    meridiem = cursor.accept("am|pm|a . m|p . m|a . m .|p . m .") or cursor.accept_attached("a|p")
    if hour > 23 or (minute or 0) > 59:
        return None
    if meridiem and 1 <= hour <= 12:
        return ClockTime(hour % 12 + (12 if meridiem[0] == "p" else 0), minute or 0)
    is_24_hour = hour > 12 or hour_token.text.startswith("0")
    if is_24_hour:
        return ClockTime(hour, minute) if minute is not None else None
    has_suffix = cursor.accept("o'clock|oclock|ish") is not None
    is_bare = minute is None and not has_suffix
    return ClockTime(hour, minute or 0, needs_meridiem=True, is_bare=is_bare)


@restore_on_failure
def _read_minute(cursor: Cursor) -> int | None:
    separator = cursor.accept_attached(":|.")
    digits = cursor.advance()
    if not separator or not digits.is_attached or len(digits.text) != 2:
        return None
    # "7.30pm" and "at 7.30" are times, while "7.03.2027" and "7.03." are dates.
    is_date = separator == "." and not (
        cursor.is_at("am|pm")
        or (digits.value in ("00", "15", "30", "45") and not cursor.is_at("."))
    )
    return None if is_date else digits.number


def _is_at_date_continuation(cursor: Cursor) -> bool:
    token = cursor.peek()
    return (
        token.value in MONTHS
        or cursor.is_at("of|days|weeks|day|week|in next month|next month")
        or (token.is_attached and token.is_word)
        or (token.is_attached and cursor.is_at("/|-|.|:") and cursor.peek(1).is_digits)
    )
