"""The start time filter that a request states or that its title implies."""

from whenabouts.message_parser.presets import StartTimeRange, get_implied_start_time_range
from whenabouts.scheduling.inputs import RequestFields
from whenabouts.scheduling.models import SchedulingRequest

ANY_START_TIME = StartTimeRange(None, None)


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
