"""Repeats to the organizer what a search is using."""

import calendar
from datetime import date, datetime, time

from whenabouts.core.text import join_words
from whenabouts.message_parser import DEFAULT_START_TIME_RANGE, TIME_OF_DAY_PRESETS
from whenabouts.profiles.models import Profile
from whenabouts.scheduling.models import SchedulingRequest
from whenabouts.scheduling.names import join_names
from whenabouts.scheduling.time_filters import get_requested_filter, is_filter_implied
from whenabouts.scheduling.wording.times import (
    format_clock_time,
    format_date_range,
    format_duration,
)


def build_search_summary(
    request: SchedulingRequest, profile: Profile | None, *, is_recurring: bool
) -> str:
    names = join_names(request.invitees)
    # "March 9", sent on March 10, is nearly a year ahead.
    year = (
        "" if request.range_start.year == request.created_at.year else f" {request.range_end.year}"
    )
    details = [
        format_date_range(request.range_start, request.range_end) + year,
        _describe_weekdays(request.weekdays),
        _describe_start_times(request),
        format_duration(request.duration_minutes),
        f"{profile.name} profile" if profile else None,
        "also outside your usual hours" if request.ignores_usual_hours else None,
    ]
    recurrence = " Plans don’t repeat, so this is for the first one." if is_recurring else ""
    return (
        f"Finding times for “{request.title}” with {names}: {', '.join(filter(None, details))}."
        f"{recurrence} The options follow in a moment."
    )


def _describe_weekdays(weekdays: list[int] | None) -> str | None:
    if not weekdays:
        return None
    return f"{join_words([calendar.day_abbr[weekday] for weekday in weekdays], 'or')} only"


def _describe_start_times(request: SchedulingRequest) -> str | None:
    start_times = get_requested_filter(request)
    if start_times == DEFAULT_START_TIME_RANGE and is_filter_implied(request):
        return None
    for time_of_day, preset in TIME_OF_DAY_PRESETS.items():
        if preset == start_times:
            return f"{time_of_day} if possible" if is_filter_implied(request) else time_of_day
    earliest, latest = start_times.earliest_start_time, start_times.latest_start_time
    if earliest is not None and latest is not None:
        if earliest == latest:
            return f"at {_format_time(earliest)}"
        return f"starting {_format_time(earliest)}–{_format_time(latest)}"
    if earliest is not None:
        return f"from {_format_time(earliest)}"
    return "any time of day" if latest is None else f"starting by {_format_time(latest)}"


def _format_time(value: time) -> str:
    return format_clock_time(datetime.combine(date.min, value))
