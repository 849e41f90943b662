"""Combination of a text's time terms into start-time filters."""

from dataclasses import dataclass
from datetime import time

from whenabouts.message_parser.presets import TIME_OF_DAY_PRESETS, TimeOfDay
from whenabouts.message_parser.results import MAX_DURATION_MINUTES
from whenabouts.message_parser.time_of_day import (
    ClockRangeTerm,
    ClockTerm,
    ClockTime,
    DayPartTerm,
    Relation,
    TimeTerm,
)

_STEP_MINUTES = 15
_HALF_DAY_MINUTES = 12 * 60
_DAY_MINUTES = 24 * 60
# With no "am" or "pm", 12 to 5 can only mean the afternoon. Other hours need context.
_AFTERNOON_HOURS = (12, 1, 2, 3, 4, 5)


@dataclass(frozen=True)
class ResolvedTime:
    """`duration_minutes` is the length of a range such as "7-9pm", if the text has no other."""

    earliest_start_time: time | None = None
    latest_start_time: time | None = None
    duration_minutes: int | None = None


@dataclass(frozen=True)
class _Bounds:
    """Minutes after midnight."""

    earliest: int | None = None
    latest: int | None = None
    duration_minutes: int | None = None


def resolve_time_terms(
    terms: list[TimeTerm], *, duration_minutes: int | None, implied_time_of_day: TimeOfDay | None
) -> ResolvedTime | None:
    """Return the filters, or None if `terms` are ambiguous or contradict each other."""
    day_parts = [term.time_of_day for term in terms if isinstance(term, DayPartTerm)]
    context = day_parts[0] if day_parts else implied_time_of_day
    preset = _merge_day_parts(day_parts)
    stated = _merge_clock_bounds(
        [
            _resolve_clock_term(term, context, duration_minutes)
            if isinstance(term, ClockTerm)
            else _resolve_clock_range(term, context, duration_minutes)
            for term in terms
            if isinstance(term, ClockTerm | ClockRangeTerm)
        ]
    )
    if preset is None or stated is None:
        return None
    earliest = preset.earliest if stated.earliest is None else stated.earliest
    latest = preset.latest if stated.latest is None else stated.latest
    if latest is not None and latest < (earliest or 0):
        return None
    return ResolvedTime(
        _convert_to_time(earliest), _convert_to_time(latest), stated.duration_minutes
    )


def _merge_day_parts(day_parts: list[TimeOfDay]) -> _Bounds | None:
    """Return the union of the presets, or None if it has a gap, as "morning or evening" has."""
    start_minutes = {
        minutes
        for preset in (TIME_OF_DAY_PRESETS[day_part] for day_part in set(day_parts))
        for minutes in range(
            _convert_to_minutes(preset.earliest_start_time or time.min),
            _convert_to_minutes(preset.latest_start_time or time.max) + 1,
            _STEP_MINUTES,
        )
    }
    if not start_minutes:
        return _Bounds()
    earliest, latest = min(start_minutes), max(start_minutes)
    has_gap = latest - earliest != (len(start_minutes) - 1) * _STEP_MINUTES
    return None if has_gap else _Bounds(earliest, latest)


def _merge_clock_bounds(all_bounds: list[_Bounds | None]) -> _Bounds | None:
    resolved = [bounds for bounds in all_bounds if bounds]
    earliest = {bounds.earliest for bounds in resolved} - {None}
    latest = {bounds.latest for bounds in resolved} - {None}
    if len(resolved) < len(all_bounds) or len(earliest) > 1 or len(latest) > 1:
        return None
    duration_minutes = resolved[0].duration_minutes if resolved else None
    return _Bounds(next(iter(earliest), None), next(iter(latest), None), duration_minutes)


def _resolve_clock_term(
    term: ClockTerm, context: TimeOfDay | None, duration_minutes: int | None
) -> _Bounds | None:
    minutes = _resolve_clock_time(term.clock_time, context)
    if minutes is None:
        return None
    return {
        Relation.AT: _Bounds(minutes, minutes),
        Relation.AFTER: _Bounds(earliest=minutes),
        Relation.BEFORE: _Bounds(latest=minutes - _STEP_MINUTES),
        Relation.BY: _Bounds(latest=minutes),
        Relation.UNTIL: _Bounds(latest=minutes - (duration_minutes or _STEP_MINUTES)),
    }[term.relation]


def _resolve_clock_range(
    term: ClockRangeTerm, context: TimeOfDay | None, duration_minutes: int | None
) -> _Bounds | None:
    # A side with no "am" or "pm" is less than 12 hours from the other side.
    has_meridiem = not (term.start.needs_meridiem or term.end.needs_meridiem)
    length = (_round_clock_time(term.end) - _round_clock_time(term.start)) % (
        _DAY_MINUTES if has_meridiem else _HALF_DAY_MINUTES
    )
    start = _resolve_clock_time(term.start, context)
    end = _resolve_clock_time(term.end, context)
    if end is not None and (start is None or not term.end.needs_meridiem):
        start = (end - length) % _DAY_MINUTES
    if start is None or length == 0:
        return None
    if duration_minutes is None and not term.is_window and length <= MAX_DURATION_MINUTES:
        return _Bounds(start, start, length)
    return _Bounds(start, start + max(length - (duration_minutes or _STEP_MINUTES), 0))


def _resolve_clock_time(clock_time: ClockTime, context: TimeOfDay | None) -> int | None:
    minutes = _round_clock_time(clock_time)
    if not clock_time.needs_meridiem:
        return minutes
    morning_minutes = minutes - _HALF_DAY_MINUTES if clock_time.hour == 12 else minutes
    if context is TimeOfDay.EVENING and clock_time.hour == 12:
        return None
    if context is TimeOfDay.MORNING and clock_time.hour != 12:
        return morning_minutes
    if clock_time.hour in _AFTERNOON_HOURS or context in (TimeOfDay.AFTERNOON, TimeOfDay.EVENING):
        return morning_minutes + _HALF_DAY_MINUTES
    return morning_minutes if context is TimeOfDay.MIDDAY else None


def _round_clock_time(clock_time: ClockTime) -> int:
    return clock_time.hour * 60 + round(clock_time.minute / _STEP_MINUTES) * _STEP_MINUTES


def _convert_to_minutes(value: time) -> int:
    return value.hour * 60 + value.minute


def _convert_to_time(minutes: int | None) -> time | None:
    if minutes is None:
        return None
    return time(*divmod(min(minutes, _DAY_MINUTES - _STEP_MINUTES), 60))
