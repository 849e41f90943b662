"""Conversions from local time to POSIX timestamps.

The search computes with timestamps because Python compares and subtracts two datetimes of one
zone by their wall-clock time, which is wrong across a DST change.
"""

from collections import defaultdict
from collections.abc import Iterable
from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from whenabouts.slot_search.intervals import merge_intervals
from whenabouts.slot_search.models import Window

Span = tuple[float, float]
"""The start and end timestamps of a half-open interval."""

SECONDS_PER_MINUTE = 60
SECONDS_PER_HOUR = 3600
SECONDS_PER_DAY = 86400
ONE_DAY = timedelta(days=1)
TWO_DAYS = timedelta(days=2)


def get_local_date(timestamp: float, zone: ZoneInfo) -> date:
    return datetime.fromtimestamp(timestamp, zone).date()


def list_dates(first_date: date, last_date: date) -> list[date]:
    ordinals = range(first_date.toordinal(), last_date.toordinal() + 1)
    return [date.fromordinal(ordinal) for ordinal in ordinals]


def get_date_span(local_date: date, zone: ZoneInfo) -> Span:
    return (
        datetime.combine(local_date, time.min, zone).timestamp(),
        datetime.combine(local_date + ONE_DAY, time.min, zone).timestamp(),
    )


def expand_windows(
    windows: Iterable[Window], zone: ZoneInfo, first_date: date, last_date: date
) -> list[Span]:
    """Return the merged occurrences of `windows` that start on `first_date` to `last_date`."""
    offsets_by_weekday = defaultdict(list)
    for window in windows:
        offsets_by_weekday[window.weekday].append(_get_wall_clock_offsets(window))

    spans = []
    for local_date in list_dates(first_date, last_date):
        midnight = datetime.combine(local_date, time.min, zone)
        midnight_timestamp = midnight.timestamp()
        # Without a DST change, wall-clock time equals elapsed time and needs no slow conversion.
        has_dst_change = zone.utcoffset(midnight) != zone.utcoffset(midnight + TWO_DAYS)
        for start, end in offsets_by_weekday[local_date.weekday()]:
            if has_dst_change:
                spans.append((_get_timestamp(midnight, start), _get_timestamp(midnight, end)))
            else:
                spans.append((midnight_timestamp + start, midnight_timestamp + end))
    return merge_intervals(spans)


def _get_wall_clock_offsets(window: Window) -> tuple[int, int]:
    """Return the start and end of `window` in wall-clock seconds from the preceding midnight."""
    start, end = (
        boundary.hour * SECONDS_PER_HOUR + boundary.minute * SECONDS_PER_MINUTE + boundary.second
        for boundary in (window.start, window.end)
    )
    return start, end if end > start else end + SECONDS_PER_DAY


def _get_timestamp(midnight: datetime, wall_clock_seconds: int) -> float:
    return (midnight + timedelta(seconds=wall_clock_seconds)).timestamp()
