"""Durations, dates and times in words."""

from collections.abc import Sequence
from datetime import date, datetime
from zoneinfo import ZoneInfo

from whenabouts.scheduling.models import CandidateSlot

MAX_DAYS_AWAY_WITHOUT_DATE = 6


def format_duration(minutes: int) -> str:
    """Return "45 min", "1 hour" or "2 hours 30 min"."""
    hours, remaining_minutes = divmod(minutes, 60)
    parts = []
    if hours:
        parts.append("1 hour" if hours == 1 else f"{hours} hours")
    if remaining_minutes:
        parts.append(f"{remaining_minutes} min")
    return " ".join(parts)


def format_date(day: date) -> str:
    """Return "Thu Mar 18"."""
    return f"{day:%a %b} {day.day}"


def format_date_range(start: date, end: date) -> str:
    return format_date(start) if start == end else f"{format_date(start)} – {format_date(end)}"


def format_clock_time(local_time: datetime) -> str:
    """Return "7:00pm"."""
    suffix = "am" if local_time.hour < 12 else "pm"
    return f"{local_time.hour % 12 or 12}:{local_time.minute:02d}{suffix}"


def format_start(start: datetime, time_zone: str, *, includes_date: bool = True) -> str:
    """Return "Thu Mar 18 7:00pm" or "Thu 7:00pm"."""
    local_start = start.astimezone(ZoneInfo(time_zone))
    day = format_date(local_start) if includes_date else f"{local_start:%a}"
    return f"{day} {format_clock_time(local_start)}"


def format_slot(start: datetime, end: datetime, time_zone: str) -> str:
    """Return "Thu Mar 18 7:00pm–9:00pm"."""
    local_end = end.astimezone(ZoneInfo(time_zone))
    return f"{format_start(start, time_zone)}–{format_clock_time(local_end)}"


def format_time_zone(name: str) -> str:
    """Return "New York time" for "America/New_York"."""
    return f"{name.rpartition('/')[2].replace('_', ' ')} time"


def format_starts(slots: Sequence[CandidateSlot], time_zone: str, now: datetime) -> list[str]:
    """Format each start, all with their dates if a weekday alone would be ambiguous for any."""
    zone = ZoneInfo(time_zone)
    today = now.astimezone(zone).date()
    includes_date = any(
        (slot.start.astimezone(zone).date() - today).days > MAX_DAYS_AWAY_WITHOUT_DATE
        for slot in slots
    )
    return [format_start(slot.start, time_zone, includes_date=includes_date) for slot in slots]


def list_option_labels(slots: Sequence[CandidateSlot], time_zone: str, now: datetime) -> list[str]:
    starts = format_starts(slots, time_zone, now)
    return [f"{slot.option_number}) {start}" for slot, start in zip(slots, starts, strict=True)]


def format_options(slots: Sequence[CandidateSlot], time_zone: str, now: datetime) -> str:
    """Return "1) Thu 7:00pm 2) Sat 6:30pm"."""
    return " ".join(list_option_labels(slots, time_zone, now))
