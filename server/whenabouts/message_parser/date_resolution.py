"""Combination of a text's date terms into one range and a weekday filter."""

from dataclasses import dataclass, replace
from datetime import date, timedelta

from whenabouts.message_parser.date_terms import DateTerm, list_dates_between
from whenabouts.message_parser.days import get_monday
from whenabouts.message_parser.results import MAX_RANGE_DAYS, RequestErrorCode

_ALL_WEEKDAYS = frozenset(range(7))
_CONJUNCTIONS = frozenset({"or", "and", "&", "/", "+"})
_CONNECTING_WORDS = frozenset({",", "(", "maybe", "possibly", "else", "even", "sometime", "the"})


@dataclass(frozen=True)
class ResolvedDates:
    range_start: date | None = None
    range_end: date | None = None
    weekdays: list[int] | None = None
    error_code: RequestErrorCode | None = None


def merge_alternatives(first: DateTerm, second: DateTerm, separators: set[str]) -> DateTerm | None:
    """Return the union of two consecutive terms if they are alternatives, or else None.

    `separators` holds the token values between the terms. "Tue or Thu" and "Mon, Wed" are
    alternatives, while in "next week, Tuesday" one term restricts the other.
    """
    if second.is_excluded or not (first.is_valid and second.is_valid):
        return None
    are_weekdays = bool(first.weekdays and second.weekdays)
    is_listed = separators == {","} and (are_weekdays or len(first.dates) == len(second.dates) == 1)
    is_ascending = are_weekdays and not separators and max(first.weekdays) < min(second.weekdays)
    is_joined = separators & _CONJUNCTIONS and separators <= _CONJUNCTIONS | _CONNECTING_WORDS
    if not (is_joined or is_listed or is_ascending):
        return None
    if are_weekdays:
        return replace(
            first, dates=first.dates | second.dates, weekdays=first.weekdays | second.weekdays
        )
    if not (first.dates and second.dates):
        return None
    second_dates = second.dates
    if second.weekdays and max(second_dates) < min(first.dates) and len(first.dates) < 7:
        # The Thursday of "next Tue or Thu" is in the same week as the Tuesday.
        monday = get_monday(min(first.dates))
        second_dates = frozenset(monday + timedelta(days=weekday) for weekday in second.weekdays)
    return DateTerm(first.dates | second_dates, is_excluded=first.is_excluded)


def resolve_date_terms(terms: list[DateTerm], reference_date: date) -> ResolvedDates | None:
    """Intersect `terms`. Return None if no date remains, or if a request cannot express them."""
    if not all(term.is_valid for term in terms):
        return None
    included = [term for term in terms if not term.is_excluded]
    filters = [term for term in included if term.weekdays]
    anchors = [term for term in included if not term.weekdays]
    weekdays = _ALL_WEEKDAYS.intersection(*(term.weekdays for term in filters))
    weekdays -= {weekday for term in terms if term.is_excluded for weekday in term.weekdays}
    date_sets = [
        term.week_dates if filters and term.week_dates else term.dates
        for term in anchors or filters
        if term.dates
    ]
    excluded_dates = {
        day for term in terms if term.is_excluded and not term.weekdays for day in term.dates
    }
    if not date_sets:
        if excluded_dates or not weekdays:
            return None
        return ResolvedDates(weekdays=None if weekdays == _ALL_WEEKDAYS else sorted(weekdays))
    dates = {day for day in frozenset.intersection(*date_sets) if day.weekday() in weekdays}
    dates -= excluded_dates
    if not dates:
        return None
    if max(dates) < reference_date:
        return ResolvedDates(error_code=RequestErrorCode.RANGE_IN_PAST)
    dates = {day for day in dates if day >= reference_date}
    if any(term.is_recurring for term in included):
        dates = _keep_first_days(dates, 7)
    elif any(term.is_month for term in included):
        dates = _keep_first_days(dates, MAX_RANGE_DAYS)
    return _convert_to_range(dates)


def _keep_first_days(dates: set[date], day_count: int) -> set[date]:
    first_date = min(dates)
    return {day for day in dates if (day - first_date).days < day_count}


def _convert_to_range(dates: set[date]) -> ResolvedDates | None:
    range_start, range_end = min(dates), max(dates)
    if (range_end - range_start).days >= MAX_RANGE_DAYS:
        return ResolvedDates(error_code=RequestErrorCode.RANGE_TOO_LONG)
    skipped_dates = list_dates_between(range_start, range_end) - dates
    weekdays = {day.weekday() for day in dates}
    if any(day.weekday() in weekdays for day in skipped_dates):
        return None
    return ResolvedDates(range_start, range_end, sorted(weekdays) if skipped_dates else None)
