"""One participant's state in one slot of 60 minutes."""

from datetime import date

import pytest

from tests.slot_search.builders import (
    MONDAY,
    SUNDAY,
    TUESDAY,
    build_interval,
    build_member,
    build_no,
    build_search,
    build_windows,
    build_yes,
    evaluate_slot,
    get_member_state,
    parse_instant,
)
from whenabouts.slot_search import Guest, has_hard_conflict


@pytest.mark.parametrize(
    ("start", "expected"),
    [
        ("Tue 17:45", "unavailable"),
        ("Tue 18:00", "free"),
        ("Tue 20:00", "free"),
        ("Tue 20:15", "unavailable"),
        ("Wed 18:00", "unavailable"),
    ],
)
def test_window_must_contain_the_whole_slot(start, expected):
    member = build_member(windows=build_windows("18:00", "21:00", [TUESDAY]))

    assert get_member_state(member, start) == expected


@pytest.mark.parametrize(
    ("start", "expected"),
    [("Tue 18:00", "unavailable"), ("Tue 18:15", "free"), ("Tue 18:30", "unavailable")],
)
def test_window_between_steps_is_not_widened(start, expected):
    member = build_member(windows=build_windows("18:05", "19:25"))

    assert get_member_state(member, start) == expected


@pytest.mark.parametrize(
    ("start", "expected"),
    [("Sun 23:30", "free"), ("Mon 01:00", "free"), ("Sun 01:00", "unavailable")],
)
def test_overnight_window_continues_into_the_next_weekday(start, expected):
    member = build_member(windows=build_windows("22:00", "02:00", [SUNDAY]))

    assert get_member_state(member, start) == expected


@pytest.mark.parametrize(
    ("second_start", "expected"), [("11:30", "free"), ("12:00", "free"), ("12:01", "unavailable")]
)
def test_slot_spans_two_windows_only_if_they_touch(second_start, expected):
    windows = build_windows("09:00", "12:00") + build_windows(second_start, "15:00")

    assert get_member_state(build_member(windows=windows), "Tue 11:15") == expected


def test_windows_that_touch_at_midnight_are_merged():
    windows = build_windows("22:00", "00:00", [MONDAY]) + build_windows("00:00", "01:00", [TUESDAY])

    assert get_member_state(build_member(windows=windows), "Mon 23:30") == "free"


def test_nested_window_does_not_shorten_the_outer_window():
    windows = build_windows("09:00", "17:00") + build_windows("10:00", "11:00")

    assert get_member_state(build_member(windows=windows), "Tue 15:00") == "free"


@pytest.mark.parametrize(
    ("buffer_minutes", "start", "expected"),
    [
        (0, "Tue 11:00", "free"),
        (0, "Tue 11:15", "unavailable"),
        (0, "Tue 12:45", "unavailable"),
        (0, "Tue 13:00", "free"),
        (20, "Tue 10:30", "free"),
        (20, "Tue 10:45", "unavailable"),
        (20, "Tue 13:15", "unavailable"),
        (20, "Tue 13:30", "free"),
    ],
)
@pytest.mark.parametrize("field", ["busy_blocks", "scheduled_meetings"])
def test_busy_time_is_extended_by_the_buffer(field, buffer_minutes, start, expected):
    busy_time = {field: [build_interval("Tue 12:00", "Tue 13:00")]}
    member = build_member(buffer_minutes=buffer_minutes, **busy_time)

    assert get_member_state(member, start) == expected


@pytest.mark.parametrize("start", ["Tue 11:00", "Tue 13:00"])
def test_overlap_of_a_second_or_less_is_a_conflict(start):
    member = build_member(busy_blocks=[build_interval("Tue 11:59:59", "Tue 13:00:00.000001")])

    assert get_member_state(member, start) == "unavailable"


@pytest.mark.parametrize(
    ("start", "expected"), [("Tue 08:45", "unavailable"), ("Tue 09:00", "free")]
)
def test_notice_is_counted_from_now(start, expected):
    member = build_member(min_notice_hours=24)

    assert get_member_state(member, start, now=parse_instant("Mon 09:00")) == expected


@pytest.mark.parametrize(
    ("start", "expected"),
    [
        ("Mon 23:00", "free"),
        ("Mon 23:15", "unavailable"),
        ("Tue 23:45", "unavailable"),
        ("Wed 00:00", "free"),
    ],
)
def test_slot_that_overlaps_a_holiday_is_unavailable(start, expected):
    assert get_member_state(build_member(holidays=[date(2027, 2, 9)]), start) == expected


@pytest.mark.parametrize(
    ("max_per_day", "start", "expected"),
    [
        (3, "Tue 18:00", "free"),
        (2, "Tue 18:00", "unavailable"),
        (2, "Mon 23:45", "free"),
        (2, "Wed 00:00", "free"),
    ],
)
def test_daily_maximum_applies_to_the_start_date(max_per_day, start, expected):
    meetings = [build_interval("Tue 09:00", "Tue 10:00"), build_interval("Tue 12:00", "Tue 13:00")]
    member = build_member(max_per_day=max_per_day, scheduled_meetings=meetings)

    assert get_member_state(member, start) == expected


def test_busy_blocks_do_not_count_toward_the_daily_maximum():
    member = build_member(max_per_day=1, busy_blocks=[build_interval("Tue 09:00", "Tue 10:00")])

    assert get_member_state(member, "Tue 18:00") == "free"


@pytest.mark.parametrize(
    "overrides",
    [
        {"windows": []},
        {"busy_blocks": [build_interval("Tue 18:00", "Tue 19:00")]},
        {"buffer_minutes": 30, "scheduled_meetings": [build_interval("Tue 17:00", "Tue 18:00")]},
    ],
    ids=["outside windows", "busy block", "buffer of a meeting"],
)
def test_yes_overrides_the_profile_and_the_calendar(overrides):
    member = build_member(responses=[build_yes("Tue 18:00", "Tue 19:00")], **overrides)

    assert get_member_state(member, "Tue 18:00") == "confirmed"


def test_scheduled_meeting_overrides_a_yes():
    member = build_member(
        responses=[build_yes("Tue 18:00", "Tue 19:00")],
        scheduled_meetings=[build_interval("Tue 18:45", "Tue 20:00")],
    )

    assert get_member_state(member, "Tue 18:00") == "unavailable"


def test_yes_overrides_a_no_to_a_nearby_slot():
    responses = [build_yes("Tue 18:00", "Tue 19:00"), build_no("Tue 19:00", "Tue 20:00")]

    assert get_member_state(build_member(responses=responses), "Tue 18:00") == "confirmed"


def test_no_overrides_a_members_free_time():
    member = build_member(responses=[build_no("Tue 18:00", "Tue 19:00")])

    assert get_member_state(member, "Tue 18:00") == "unavailable"


@pytest.mark.parametrize(
    ("responses", "expected"),
    [
        ([], "pending"),
        ([build_yes("Tue 18:00", "Tue 19:00")], "confirmed"),
        ([build_yes("Tue 18:15", "Tue 19:15")], "pending"),
        ([build_yes("Tue 18:00", "Tue 20:00")], "pending"),
        ([build_no("Tue 15:00", "Tue 16:00")], "pending"),
        ([build_no("Tue 15:15", "Tue 16:15")], "unavailable"),
        ([build_no("Tue 20:45", "Tue 21:45")], "unavailable"),
        ([build_no("Tue 21:00", "Tue 22:00")], "pending"),
    ],
)
def test_guest_is_pending_unless_a_response_covers_the_slot(responses, expected):
    search_input = build_search(build_member(), guests=[Guest(responses=responses)])

    assert evaluate_slot(search_input, "Tue 18:00").guest_states == (expected,)


@pytest.mark.parametrize("field", ["busy_blocks", "scheduled_meetings"])
def test_hard_conflict_is_reported_despite_a_yes(field):
    busy_time = {field: [build_interval("Tue 18:30", "Tue 19:30")]}
    member = build_member(responses=[build_yes("Tue 18:00", "Tue 19:00")], **busy_time)

    assert has_hard_conflict(member, parse_instant("Tue 18:00"), parse_instant("Tue 19:00"))


def test_buffer_and_windows_are_not_hard_conflicts():
    member = build_member(
        windows=[], buffer_minutes=60, busy_blocks=[build_interval("Tue 19:00", "Tue 20:00")]
    )

    assert not has_hard_conflict(member, parse_instant("Tue 18:00"), parse_instant("Tue 19:00"))
