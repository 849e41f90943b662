"""Date phrases: days and periods, with ranges, deadlines, exclusions and recurrence."""

from dataclasses import replace
from datetime import timedelta

from whenabouts.message_parser.cursor import Cursor, restore_on_failure
from whenabouts.message_parser.date_terms import (
    INVALID_DATE_TERM,
    DateTerm,
    list_dates_between,
)
from whenabouts.message_parser.days import (
    DateContext,
    DayPattern,
    read_day,
    read_day_number,
    read_month_reference,
    read_year,
)
from whenabouts.message_parser.periods import read_named_period, read_period, read_period_end
from whenabouts.message_parser.results import MAX_RANGE_DAYS

_EXCLUSIONS = (
    "not|but not|just not|no|except|except for|excluding|other than|apart from|besides|but no"
    "|any day but|any day except|can't do|i can't do|but i can't do|avoid|skip"
)
_PREPOSITIONS = "on|for|in|over|during|of|on a|on the|any day|one day|any|a"


@restore_on_failure
def read_date_term(cursor: Cursor, context: DateContext) -> DateTerm | None:
    is_excluded = cursor.accept(_EXCLUSIONS) is not None
    is_recurring = cursor.accept("every|every other|each") is not None
    term = _read_dates(cursor, context)
    if term is None and cursor.accept(_PREPOSITIONS):
        term = _read_dates(cursor, context)
    if term is None:
        return None
    # The "but" of "not this week but next week" introduces no further exclusion.
    if is_excluded and not cursor.is_at(_EXCLUSIONS):
        cursor.accept("but|, but")
    return replace(term, is_excluded=is_excluded, is_recurring=is_recurring)


@restore_on_failure
def read_listed_day_number(cursor: Cursor, previous_term: DateTerm) -> DateTerm | None:
    """Read the "or 21" of "April 20 or 21", which is in the month of `previous_term`."""
    is_after_day_number = cursor.peek(-1).is_digits or cursor.copy(-1).is_at("st|nd|rd|th")
    if not (is_after_day_number and previous_term.dates):
        return None
    pattern = cursor.accept("or|and|&|,|, or|, and") and read_day_number(cursor)
    if not pattern:
        return None
    previous_day = max(previous_term.dates)
    day = pattern.find_date(previous_day)
    if day is None or day.month != previous_day.month:
        return None
    return replace(previous_term, dates=previous_term.dates | {day})


def _read_dates(cursor: Cursor, context: DateContext) -> DateTerm | None:
    return (
        _read_deadline(cursor, context)
        or _read_range(cursor, context)
        or read_period(cursor, context)
        or _read_single_day(cursor, context)
    )


def _read_single_day(cursor: Cursor, context: DateContext) -> DateTerm | None:
    pattern = read_day(cursor, context)
    if pattern is None:
        return None
    day = pattern.find_date(context.reference_date)
    return DateTerm(
        dates=frozenset({day} if day else ()),
        weekdays=frozenset({day.weekday()} if day and pattern.is_bare_weekday else ()),
        is_tentative=pattern.is_tentative,
    )


@restore_on_failure
def _read_deadline(cursor: Cursor, context: DateContext) -> DateTerm | None:
    preposition = cursor.accept(
        "by|before|until|through|no later than|on or before|between now and|from now until"
        "|from now to|from now through|now through|now until|now to"
    )
    if not preposition:
        return None
    today = context.reference_date
    period_end = read_period_end(cursor, context)
    term = period_end or read_named_period(cursor, context) or _read_day_in_week(cursor, context)
    if term is None or not term.dates:
        return term
    is_exclusive = preposition == "before" and not period_end
    last_date = min(term.dates) - timedelta(days=1) if is_exclusive else max(term.dates)
    is_this_month = term.is_month and today in term.dates
    return DateTerm(list_dates_between(today, last_date), is_month=is_this_month)


def _read_day_in_week(cursor: Cursor, context: DateContext) -> DateTerm | None:
    term = _read_single_day(cursor, context)
    if term is None or not term.weekdays or not cursor.is_at("next week|of next week"):
        return term
    cursor.accept("next week|of next week")
    return DateTerm(frozenset({context.get_monday(1) + timedelta(days=min(term.weekdays))}))


@restore_on_failure
def _read_range(cursor: Cursor, context: DateContext) -> DateTerm | None:
    preposition = cursor.accept("from|between")
    start = read_day(cursor, context)
    has_bare_start = start is None
    start = start or read_day_number(cursor)
    if start is None:
        return None
    cursor.accept_attached(".")
    is_spaced_dash = cursor.is_at("-") and not cursor.peek().is_attached
    if not cursor.accept("and|&|-|to" if preposition == "between" else "-|to|through|until"):
        return None
    end = read_day(cursor, context) or read_day_number(cursor)
    if end is None or (has_bare_start and end.month is None):
        return None
    if start.is_bare_weekday and end.is_bare_weekday:
        return _create_weekday_range(start, end, context)
    if start.is_bare_weekday and (is_spaced_dash or end.weekday is None) and not preposition:
        # In "Friday - March 19" the dash is a separator.
        return _create_day(replace(end, weekday=start.weekday), context) if is_spaced_dash else None
    end = replace(end, year=end.year or read_year(cursor))
    return _create_range(start, end, context)


@restore_on_failure
def read_day_numbers_in_month(cursor: Cursor, context: DateContext) -> DateTerm | None:
    """Read "3-7 May" or "3 or 4 May", whose start also resembles a time or a numeric date."""
    cursor.accept("from|between|on")
    start = read_day_number(cursor)
    conjunction = start and cursor.accept("-|or")
    end = conjunction and read_day_number(cursor)
    month = end and read_month_reference(cursor, context)
    if not (start and end and month):
        return None
    term = _create_range(start, replace(month, day=end.day), context)
    if conjunction == "or" and term.dates:
        return DateTerm(frozenset({min(term.dates), max(term.dates)}))
    return term


def _create_day(pattern: DayPattern, context: DateContext) -> DateTerm:
    day = pattern.find_date(context.reference_date)
    return DateTerm(frozenset({day})) if day else INVALID_DATE_TERM


def _create_weekday_range(start: DayPattern, end: DayPattern, context: DateContext) -> DateTerm:
    term = _create_range(start, end, context)
    return replace(term, weekdays=frozenset(day.weekday() for day in term.dates))


def _create_range(start: DayPattern, end: DayPattern, context: DateContext) -> DateTerm:
    today = context.reference_date
    if start.day and end.day and start.day <= end.day and not start.month:
        start = replace(start, month=end.month, year=end.year)
    elif start.day and end.month and not start.month:
        start = replace(start, month=(end.month - 2) % 12 + 1)
    is_reversed = start.day and end.day and not end.month and 0 < start.day - end.day < 15
    if is_reversed:
        # "March 20 to 18" is a mistake, while "March 30 to 2" ends in April.
        return INVALID_DATE_TERM
    if end.year and start.month and end.month and not start.year and start.month <= end.month:
        start = replace(start, year=end.year)
    # A range that is in progress, such as "March 8-12" on March 10, is not next year's.
    recent_date = today - timedelta(days=MAX_RANGE_DAYS)
    for earliest_date in (recent_date, today) if start.month else (today,):
        first_date = start.find_date(earliest_date)
        last_date = first_date and end.find_date(first_date)
        if first_date and last_date and (last_date >= today or start.year):
            return DateTerm(list_dates_between(first_date, last_date))
    return INVALID_DATE_TERM
