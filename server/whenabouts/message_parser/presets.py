"""Time-of-day presets, and the preset that a title implies."""

import re
from dataclasses import dataclass
from datetime import time
from enum import StrEnum


class TimeOfDay(StrEnum):
    MORNING = "morning"
    MIDDAY = "midday"
    AFTERNOON = "afternoon"
    EVENING = "evening"


@dataclass(frozen=True)
class StartTimeRange:
    """Inclusive bounds on a slot's local start time. None leaves that side open."""

    earliest_start_time: time | None
    latest_start_time: time | None


TIME_OF_DAY_PRESETS = {
    TimeOfDay.MORNING: StartTimeRange(time(6), time(11, 45)),
    TimeOfDay.MIDDAY: StartTimeRange(time(11), time(13, 30)),
    TimeOfDay.AFTERNOON: StartTimeRange(time(12), time(16, 45)),
    TimeOfDay.EVENING: StartTimeRange(time(17), time(22)),
}
DEFAULT_START_TIME_RANGE = StartTimeRange(time(6), None)

_TIME_OF_DAY_BY_TITLE_WORD = {
    "breakfast": TimeOfDay.MORNING,
    "brunch": TimeOfDay.MIDDAY,
    "lunch": TimeOfDay.MIDDAY,
    "dinner": TimeOfDay.EVENING,
    "supper": TimeOfDay.EVENING,
    "drinks": TimeOfDay.EVENING,
}


def get_implied_time_of_day(title: str) -> TimeOfDay | None:
    """Return the preset of the first meal word in `title`, or None if it has none."""
    for word in re.findall(r"\w+", title.casefold()):
        if word in _TIME_OF_DAY_BY_TITLE_WORD:
            return _TIME_OF_DAY_BY_TITLE_WORD[word]
    return None


def get_implied_start_time_range(title: str) -> StartTimeRange:
    """Return the filters that apply to a request with `title` and no filters of its own."""
    time_of_day = get_implied_time_of_day(title)
    return TIME_OF_DAY_PRESETS[time_of_day] if time_of_day else DEFAULT_START_TIME_RANGE
