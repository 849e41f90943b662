"""The start time filter that a request states or that its title implies."""

from datetime import time

from whenabouts.message_parser.presets import (
    TIME_OF_DAY_PRESETS,
    StartTimeRange,
    get_implied_start_time_range,
)
from whenabouts.scheduling.inputs import RequestFields
from whenabouts.scheduling.models import SchedulingRequest
from whenabouts.scheduling.request_schemas import TimeOfDayChoice

ANY_START_TIME = StartTimeRange(None, None)
_CHOICES_BY_FILTER = {
    ANY_START_TIME: TimeOfDayChoice.ANY,
    **{preset: TimeOfDayChoice(name) for name, preset in TIME_OF_DAY_PRESETS.items()},
}


def get_stated_filter(fields: RequestFields | SchedulingRequest) -> StartTimeRange:
    return StartTimeRange(fields.earliest_start_time, fields.latest_start_time)


def is_filter_implied(fields: RequestFields | SchedulingRequest) -> bool:
    return not fields.is_any_time and get_stated_filter(fields) == ANY_START_TIME


def get_requested_filter(fields: RequestFields | SchedulingRequest) -> StartTimeRange:
    if is_filter_implied(fields):
        return get_implied_start_time_range(fields.title)
    return get_stated_filter(fields)


def get_applied_filter(request: SchedulingRequest) -> StartTimeRange:
    return ANY_START_TIME if request.is_implied_filter_dropped else get_requested_filter(request)


def get_time_of_day_choice(start_filter: StartTimeRange) -> TimeOfDayChoice:
    return _CHOICES_BY_FILTER.get(start_filter, TimeOfDayChoice.CUSTOM)


def serialize_time(value: time | None) -> str | None:
    return None if value is None else value.isoformat("minutes")
