"""The bounds on a request's fields that hold for every source, the app and messages alike."""

from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from whenabouts.core.text import contains_link
from whenabouts.message_parser.results import (
    DURATION_STEP_MINUTES,
    MAX_DURATION_MINUTES,
    MAX_RANGE_DAYS,
    MIN_DURATION_MINUTES,
)
from whenabouts.scheduling.errors import InvalidRequestFieldError
from whenabouts.scheduling.inputs import (
    MAX_DAYS_AHEAD,
    MAX_TITLE_LENGTH,
    RequestFields,
)


def get_local_date(instant: datetime, time_zone: str) -> date:
    return instant.astimezone(ZoneInfo(time_zone)).date()


def get_local_midnight(day: date, time_zone: str) -> datetime:
    return datetime.combine(day, time(), ZoneInfo(time_zone)).astimezone(UTC)


def validate_fields(
    fields: RequestFields, *, today: date, current_range_start: date | None = None
) -> None:
    """Raise for the first invalid field. An edit may keep a `current_range_start` that is past."""
    validate_title(fields.title)
    _validate_duration(fields.duration_minutes)
    _validate_range(fields, today, current_range_start)
    earliest, latest = fields.earliest_start_time, fields.latest_start_time
    if earliest and latest and earliest > latest:
        raise InvalidRequestFieldError(
            f"earliest_start_time={earliest} exceeds latest_start_time={latest}",
            user_message="The latest start can’t be before the earliest.",
            field="latestStartTime",
        )


def validate_title(title: str) -> None:
    if not 1 <= len(title) <= MAX_TITLE_LENGTH:
        raise InvalidRequestFieldError(
            f"len(title)={len(title)} is outside 1..{MAX_TITLE_LENGTH}",
            user_message=f"Use a title of up to {MAX_TITLE_LENGTH} characters.",
            field="title",
        )
    if contains_link(title):
        raise InvalidRequestFieldError(
            "title contains a link", user_message="A title can’t contain a link.", field="title"
        )


def _validate_duration(duration_minutes: int) -> None:
    allowed = range(MIN_DURATION_MINUTES, MAX_DURATION_MINUTES + 1, DURATION_STEP_MINUTES)
    if duration_minutes not in allowed:
        raise InvalidRequestFieldError(
            f"duration_minutes={duration_minutes} is not in {allowed}",
            user_message="Plans can be 15 minutes to 4 hours long, in steps of 15 minutes.",
            field="durationMin",
        )


def _validate_range(fields: RequestFields, today: date, current_range_start: date | None) -> None:
    start, end = fields.range_start, fields.range_end
    day_count = (end - start).days + 1
    if start < today and start != current_range_start:
        field, message = "rangeStart", "Start today or later."
    elif (start - today).days > MAX_DAYS_AHEAD:
        field, message = "rangeStart", "Plans can start up to a year ahead."
    elif day_count < 1:
        field, message = "rangeEnd", "The last day can’t be before the first."
    elif end < today:
        field, message = "rangeEnd", "End today or later."
    elif day_count > MAX_RANGE_DAYS:
        field, message = "rangeEnd", f"Pick up to {MAX_RANGE_DAYS} days."
    elif fields.weekdays is not None and not any(
        (start + timedelta(days=offset)).weekday() in fields.weekdays for offset in range(day_count)
    ):
        field, message = "weekdays", "None of those weekdays falls within your dates."
    else:
        return
    raise InvalidRequestFieldError(
        f"range_start={start} range_end={end} weekdays={fields.weekdays} today={today}",
        user_message=message,
        field=field,
    )
