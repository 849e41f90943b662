"""Weeks, weekends, months and counted days: "next week", "in April", "the next 10 days"."""

import calendar
from dataclasses import replace
from datetime import date, timedelta

from whenabouts.message_parser.cursor import Cursor, restore_on_failure
from whenabouts.message_parser.date_terms import INVALID_DATE_TERM, DateTerm, list_dates
from whenabouts.message_parser.days import (
    DateContext,
    DayPattern,
    get_monday,
    read_day,
    read_day_number,
    read_month_reference,
    read_year,
)
from whenabouts.message_parser.numerals import read_cardinal, read_ordinal
from whenabouts.message_parser.vocabulary import MONTHS, PLURAL_WEEKDAYS, WEEKDAYS

_SATURDAY, _SUNDAY = 5, 6
_WEEKEND = frozenset({_SATURDAY, _SUNDAY})
_WORKWEEK = frozenset(range(_SATURDAY))
_MAX_COUNT = 999
_DAYS_PER_MONTH = 30
_DAYS_BY_UNIT = {"day": 1, "days": 1, "week": 7, "weeks": 7, "fortnight": 14}
_WEEKDAY_SETS = {
    "weekends": _WEEKEND,
    "weekday": _WORKWEEK,
    "weekdays": _WORKWEEK,
    "weeknight": _WORKWEEK,
    "weeknights": _WORKWEEK,
} | {name: frozenset({weekday}) for name, weekday in PLURAL_WEEKDAYS.items()}
_OFFSETS_BY_MODIFIER = {
    "last": -1,
    "this": 0,
    "later this": 0,
    "rest of the": 0,
    "rest of this": 0,
    "rest of my": 0,
    "the rest of the": 0,
    "the rest of this": 0,
    "next": 1,
}
_MODIFIERS = "|".join(_OFFSETS_BY_MODIFIER)


def read_period(cursor: Cursor, context: DateContext) -> DateTerm | None:
    return (
        _read_week_of_day(cursor, context)
        or _read_part_of_month(cursor, context)
        or _read_upcoming_days(cursor, context)
        or _read_offset(cursor, context)
        or read_named_period(cursor, context)
        or _read_month(cursor, context)
        or _read_weekday_set(cursor)
    )


@restore_on_failure
def read_named_period(cursor: Cursor, context: DateContext) -> DateTerm | None:
    """Read "this week", "next month", "the weekend", "the week after next"."""
    if cursor.accept("the week after next|week after next"):
        cursor.accept("week")
        return _create_period("week", 2, context)
    if cursor.accept("the weekend after next|weekend after next"):
        return _create_period("weekend", 2, context)
    if cursor.accept("weekend|the weekend|this coming weekend|coming weekend|upcoming weekend"):
        return replace(_create_period("weekend", 0, context), weekdays=_WEEKEND)
    modifier = cursor.accept(_MODIFIERS)
    if modifier == "this" and cursor.accept("or next"):
        return _create_period_pair(cursor.accept("week|weekend|month"), context)
    unit = cursor.accept("week|weekend|month")
    if not modifier or not unit:
        return None
    if modifier == "this" and _read_or_next(cursor):
        return _create_period_pair(unit, context)
    return _create_period(unit, _OFFSETS_BY_MODIFIER[modifier], context)


@restore_on_failure
def read_period_end(cursor: Cursor, context: DateContext) -> DateTerm | None:
    """Read "the end of the month" and return the whole period."""
    if not cursor.accept("end of|the end of"):
        return None
    if unit := cursor.accept("week|the week|month|the month"):
        return _create_period(unit.removeprefix("the "), 0, context)
    month = read_month_reference(cursor, context)
    return _create_month(month, context) if month else read_named_period(cursor, context)


@restore_on_failure
def _read_or_next(cursor: Cursor) -> bool | None:
    if not cursor.accept("or next|or the next|and next"):
        return None
    has_own_noun = cursor.is_at("week|weekend|month") or cursor.peek().value in WEEKDAYS
    return None if has_own_noun else True


@restore_on_failure
def _read_week_of_day(cursor: Cursor, context: DateContext) -> DateTerm | None:
    cursor.accept("the")
    unit = cursor.accept("week of|weekend of|week starting|week beginning|week commencing")
    pattern = unit and (read_day(cursor, context) or read_day_number(cursor))
    if not pattern:
        return None
    day = pattern.find_date(context.reference_date)
    if day is None:
        return INVALID_DATE_TERM
    if unit == "weekend of":
        return DateTerm(list_dates(get_monday(day) + timedelta(days=_SATURDAY), 2))
    if unit != "week of":
        return DateTerm(list_dates(day, 7))
    # People who name a week by its Sunday mean either the week before or the week after it.
    is_ambiguous = day.weekday() == _SUNDAY
    return INVALID_DATE_TERM if is_ambiguous else DateTerm(list_dates(get_monday(day), 7))


@restore_on_failure
def _read_part_of_month(cursor: Cursor, context: DateContext) -> DateTerm | None:
    """Read "the first Friday of next month" or "the last weekend in May"."""
    cursor.accept("the")
    position = -1 if cursor.accept("last") else read_ordinal(cursor)
    if not position:
        return None
    day_count = 2 if cursor.accept("weekend") else 1
    weekday = _SATURDAY if day_count == 2 else cursor.accept_key(WEEKDAYS)
    month = read_month_reference(cursor, context) if weekday is not None else None
    if month is None:
        return None
    matches = sorted(day for day in _create_month(month, context).dates if day.weekday() == weekday)
    if position > len(matches):
        return INVALID_DATE_TERM
    return DateTerm(list_dates(matches[position - 1 if position > 0 else -1], day_count))


@restore_on_failure
def _read_upcoming_days(cursor: Cursor, context: DateContext) -> DateTerm | None:
    """Read "next 10 days", "within two weeks" or "over the next month", which start today."""
    prefix = cursor.accept("next|the next|the coming|within|within the next")
    if not prefix:
        return None
    day_count = _read_day_count(cursor, _DAYS_BY_UNIT | {"months": _DAYS_PER_MONTH})
    if day_count is None and prefix != "next":
        day_count = (
            _DAYS_PER_MONTH if cursor.accept("month|a month") else cursor.accept_key(_DAYS_BY_UNIT)
        )
        if day_count == 1:
            return INVALID_DATE_TERM
    return None if day_count is None else DateTerm(list_dates(context.reference_date, day_count))


@restore_on_failure
def _read_offset(cursor: Cursor, context: DateContext) -> DateTerm | None:
    """Read "in 3 days", "two weeks from Friday" or "a week starting tomorrow"."""
    has_preposition = cursor.accept("in")
    day_count = _read_day_count(cursor, _DAYS_BY_UNIT)
    if day_count is None:
        return None
    is_in_weeks = cursor.peek(-1).value not in ("day", "days")
    if has_preposition or cursor.is_at("from now"):
        cursor.accept("from now|time")
        day = context.reference_date + timedelta(days=day_count)
        week_dates = list_dates(get_monday(day), 7) if is_in_weeks else frozenset()
        return DateTerm(frozenset({day}), week_dates=week_dates)
    relation = cursor.accept("from|after|starting|starting on|starting from")
    pattern = relation and read_day(cursor, context)
    if not pattern:
        return None
    base_date = pattern.find_date(context.reference_date)
    if base_date is None:
        return INVALID_DATE_TERM
    if relation in ("from", "after"):
        return DateTerm(frozenset({base_date + timedelta(days=day_count)}))
    return DateTerm(list_dates(base_date, day_count))


@restore_on_failure
def _read_day_count(cursor: Cursor, days_by_unit: dict[str, int]) -> int | None:
    if cursor.accept("couple|couple of|a couple|a couple of"):
        count: int | None = 2
    else:
        count = 1 if cursor.accept("a") else read_cardinal(cursor)
    unit_days = cursor.accept_key(days_by_unit)
    return min(count, _MAX_COUNT) * unit_days if count is not None and unit_days else None


@restore_on_failure
def _read_month(cursor: Cursor, context: DateContext) -> DateTerm | None:
    # A month name alone can be a person or part of a title, so it needs a preposition.
    is_whole_text = len(cursor.tokens) == 1
    has_preposition = cursor.accept("in|during|this|throughout|all of")
    if not (has_preposition or is_whole_text) or read_day(cursor.copy(), context):
        return None
    month = cursor.accept_key(MONTHS)
    return _create_month(DayPattern(read_year(cursor), month), context) if month else None


def _read_weekday_set(cursor: Cursor) -> DateTerm | None:
    weekdays = cursor.accept_key(_WEEKDAY_SETS)
    return DateTerm(weekdays=weekdays) if weekdays else None


def _create_period(unit: str, offset: int, context: DateContext) -> DateTerm:
    if unit == "week":
        return DateTerm(list_dates(context.get_monday(offset), 7))
    if unit == "weekend":
        return DateTerm(list_dates(context.get_monday(offset) + timedelta(days=_SATURDAY), 2))
    month_start = context.get_month_start(offset)
    return _create_month(DayPattern(month_start.year, month_start.month), context)


def _create_period_pair(unit: str | None, context: DateContext) -> DateTerm | None:
    if unit is None:
        return None
    return DateTerm(_create_period(unit, 0, context).dates | _create_period(unit, 1, context).dates)


def _create_month(pattern: DayPattern, context: DateContext) -> DateTerm:
    today = context.reference_date
    month = pattern.month or today.month
    year = pattern.year or (today.year if month >= today.month else today.year + 1)
    _, day_count = calendar.monthrange(year, month)
    return DateTerm(list_dates(date(year, month, 1), day_count), is_month=True)
