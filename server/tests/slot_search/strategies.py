"""Hypothesis strategies for searches that begin around a DST change."""

from dataclasses import replace
from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from hypothesis import strategies as st

from tests.slot_search.reference import find_slots_by_brute_force
from whenabouts.slot_search import Guest, Interval, Member, Response, SearchInput, Window

DST_CHANGES = [
    ("America/New_York", date(2027, 3, 14)),
    ("America/New_York", date(2027, 11, 7)),
    ("Europe/London", date(2027, 10, 31)),
    # Changes of 30 minutes.
    ("Australia/Lord_Howe", date(2027, 4, 4)),
    ("Australia/Lord_Howe", date(2027, 10, 3)),
    # Changes that skip or repeat the hour before or after midnight.
    ("America/Havana", date(2027, 3, 14)),
    ("America/Havana", date(2027, 11, 7)),
    ("America/Santiago", date(2027, 4, 3)),
    ("America/Nuuk", date(2027, 3, 27)),
    # An offset of 12:45.
    ("Pacific/Chatham", date(2027, 9, 26)),
]
OTHER_ZONES = ["UTC", "Asia/Kathmandu", "Pacific/Kiritimati", "Pacific/Pago_Pago", "Europe/Berlin"]
MAX_DAY_COUNT = 6

local_times = st.builds(time, st.integers(0, 23), st.sampled_from([0, 0, 15, 30, 45, 7, 59]))


@st.composite
def generate_instants(draw, range_start, time_zone):
    """Instants from a day before the range, on and off the grid, expressed in several zones."""
    step_count = draw(st.integers(-96, MAX_DAY_COUNT * 96))
    extra_seconds = draw(st.sampled_from([0, 0, 0, 0.5, 1, 420, 899]))
    instant = datetime.combine(range_start, time.min, UTC) + timedelta(
        minutes=15 * step_count, seconds=extra_seconds
    )
    return instant.astimezone(ZoneInfo(draw(st.sampled_from([time_zone, "UTC", "Asia/Kolkata"]))))


@st.composite
def generate_intervals(draw, instants):
    start = draw(instants)
    length = timedelta(minutes=draw(st.sampled_from([1, 15, 50, 60, 180, 1440, 3000])))
    return Interval(start, (start.astimezone(UTC) + length).astimezone(start.tzinfo))


@st.composite
def generate_windows(draw):
    windows = []
    for _ in range(draw(st.integers(1, 3))):
        start, end = draw(local_times), draw(local_times)
        omitted_weekdays = draw(st.sets(st.integers(0, 6), max_size=5))
        windows += [Window(day, start, end) for day in range(7) if day not in omitted_weekdays]
    return windows


@st.composite
def generate_searches(draw):
    time_zone, change_date = draw(st.sampled_from(DST_CHANGES))
    range_start = change_date - timedelta(days=draw(st.integers(-1, 2)))
    instants = generate_instants(range_start, time_zone)
    members = st.builds(
        Member,
        time_zone=st.just(time_zone) | st.sampled_from(OTHER_ZONES),
        windows=generate_windows(),
        min_notice_hours=st.sampled_from([0, 0, 3, 48]),
        buffer_minutes=st.sampled_from([0, 7, 15, 60]),
        max_per_day=st.integers(1, 2),
        holidays=st.lists(st.dates(range_start, range_start + timedelta(days=4)), max_size=1),
        busy_blocks=st.lists(generate_intervals(instants), max_size=5),
        scheduled_meetings=st.lists(generate_intervals(instants), max_size=3),
    )
    week_before = datetime.combine(range_start - timedelta(days=7), time.min, UTC)
    search_input = SearchInput(
        now=draw(st.just(week_before) | st.just(week_before + timedelta(days=6)) | instants),
        time_zone=draw(st.sampled_from([time_zone, time_zone, *OTHER_ZONES[:2]])),
        range_start=range_start,
        range_end=range_start + timedelta(days=draw(st.integers(0, MAX_DAY_COUNT - 1))),
        duration_minutes=draw(st.sampled_from([15, 45, 60, 120, 240])),
        members=draw(st.lists(members, min_size=1, max_size=5)),
        guests=[Guest()] * draw(st.integers(0, 3)),
    )
    if draw(st.booleans()):
        return search_input
    return replace(
        search_input,
        earliest_start_time=draw(st.none() | local_times),
        latest_start_time=draw(st.none() | local_times),
        weekdays=draw(st.none() | st.lists(st.integers(0, 6), min_size=3, unique=True)),
    )


@st.composite
def generate_reruns(draw):
    """Searches in which participants responded to earlier options and gained conflicts."""
    search_input = draw(generate_searches())
    options = find_slots_by_brute_force(search_input)
    if not options:
        return search_input
    option_intervals = st.sampled_from([Interval(slot.start, slot.end) for slot in options])

    def draw_responses():
        answers = [draw(st.sampled_from([True, False, None])) for _ in options]
        return [
            Response(option.start, option.end, answer)
            for option, answer in zip(options, answers, strict=True)
            if answer is not None
        ]

    def draw_conflicts():
        return draw(st.lists(option_intervals, max_size=1))

    members = [
        replace(
            member,
            responses=draw_responses(),
            busy_blocks=member.busy_blocks + draw_conflicts(),
            scheduled_meetings=member.scheduled_meetings + draw_conflicts(),
        )
        for member in search_input.members
    ]
    return replace(
        search_input,
        now=draw(st.sampled_from([search_input.now, options[0].start, options[0].end])),
        members=members,
        guests=[Guest(responses=draw_responses()) for _ in search_input.guests],
        current_slot_starts=[option.start for option in options],
    )
