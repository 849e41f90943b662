"""Short notation for search inputs. The default week starts on Monday, 2027-02-08, in UTC."""

from datetime import UTC, date, datetime, time
from zoneinfo import ZoneInfo

from whenabouts.slot_search import Interval, Member, Response, SearchInput, Window, evaluate_slots

MONDAY, TUESDAY, WEDNESDAY, THURSDAY, FRIDAY, SATURDAY, SUNDAY = range(7)
WEEKDAY_NAMES = ["Mon", "Tue", "Wed", "Thu", "Fri", "Sat", "Sun"]


def parse_instant(text):
    """Parse "Tue 18:00" in the default week, or an ISO 8601 datetime with an offset."""
    if text[0].isdigit():
        return datetime.fromisoformat(text)
    weekday_name, clock_time = text.split()
    day = date(2027, 2, 8 + WEEKDAY_NAMES.index(weekday_name))
    return datetime.combine(day, time.fromisoformat(clock_time), UTC)


def format_starts(slots, time_zone="UTC"):
    return [slot.start.astimezone(ZoneInfo(time_zone)).strftime("%a %H:%M") for slot in slots]


def build_interval(start, end):
    return Interval(parse_instant(start), parse_instant(end))


def build_yes(start, end):
    return Response(parse_instant(start), parse_instant(end), is_available=True)


def build_no(start, end):
    return Response(parse_instant(start), parse_instant(end), is_available=False)


def build_windows(start, end, weekdays=range(7)):
    return [Window(day, time.fromisoformat(start), time.fromisoformat(end)) for day in weekdays]


def build_member(**overrides):
    """By default the member is free at all times."""
    defaults = {
        "time_zone": "UTC",
        "windows": build_windows("00:00", "00:00"),
        "min_notice_hours": 0,
        "buffer_minutes": 0,
        "max_per_day": 3,
    }
    return Member(**(defaults | overrides))


def build_search(*members, **overrides):
    defaults = {
        "now": datetime(2020, 1, 1, tzinfo=UTC),
        "time_zone": "UTC",
        "range_start": date(2027, 2, 8),
        "range_end": date(2027, 2, 14),
        "duration_minutes": 60,
    }
    return SearchInput(members=members, **(defaults | overrides))


def evaluate_slot(search_input, start):
    [slot] = evaluate_slots(search_input, [parse_instant(start)])
    return slot


def get_member_state(member, start, **overrides):
    return evaluate_slot(build_search(member, **overrides), start).member_states[0]
