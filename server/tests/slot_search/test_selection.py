from datetime import date, time

import pytest

from tests.slot_search.builders import (
    FRIDAY,
    MONDAY,
    SATURDAY,
    SUNDAY,
    TUESDAY,
    build_interval,
    build_member,
    build_no,
    build_search,
    build_windows,
    build_yes,
    format_starts,
    parse_instant,
)
from whenabouts.slot_search import Guest, find_slots

EVENINGS = build_windows("18:00", "21:00")
WEEKDAY_EVENINGS = build_windows("18:00", "21:00", range(5))


def find_starts(*members, **overrides):
    return format_starts(find_slots(build_search(*members, **overrides)))


def parse_instants(*texts):
    return [parse_instant(text) for text in texts]


def test_acceptance_3_equal_profiles_get_five_weekday_evenings():
    member = build_member(windows=WEEKDAY_EVENINGS)

    starts = find_starts(member, member)

    assert starts == ["Mon 18:00", "Tue 18:00", "Wed 18:00", "Thu 18:00", "Fri 18:00"]


def test_acceptance_4_busy_block_and_buffer_delay_the_option_on_that_day():
    member = build_member(
        windows=WEEKDAY_EVENINGS,
        buffer_minutes=15,
        busy_blocks=[build_interval("Tue 18:00", "Tue 19:30")],
    )

    starts = find_starts(build_member(windows=WEEKDAY_EVENINGS), member)

    assert [start for start in starts if start.startswith("Tue")] == ["Tue 19:45"]


def test_dates_are_reused_only_after_each_has_an_option():
    starts = find_starts(build_member(windows=EVENINGS), weekdays=[MONDAY, FRIDAY, SUNDAY])

    assert starts == ["Mon 18:00", "Mon 19:00", "Mon 20:00", "Fri 18:00", "Sun 18:00"]


def test_options_do_not_overlap():
    starts = find_starts(build_member(windows=EVENINGS), weekdays=[MONDAY], duration_minutes=75)

    assert starts == ["Mon 18:00", "Mon 19:15"]


def test_slot_may_end_after_the_range():
    starts = find_starts(
        build_member(), range_end=date(2027, 2, 8), earliest_start_time=time(23, 45)
    )

    assert starts == ["Mon 23:45"]


@pytest.mark.parametrize(
    ("now", "expected"), [("Mon 10:00", "Mon 10:00"), ("Mon 10:00:01", "Mon 10:15")]
)
def test_first_option_is_the_first_step_not_before_now(now, expected):
    assert find_starts(build_member(), now=parse_instant(now))[0] == expected


def test_start_time_filters_are_inclusive():
    starts = find_starts(
        build_member(),
        duration_minutes=15,
        weekdays=[SATURDAY],
        earliest_start_time=time(11),
        latest_start_time=time(11, 30),
    )

    assert starts == ["Sat 11:00", "Sat 11:15", "Sat 11:30"]


@pytest.mark.parametrize(
    "overrides",
    [
        {"now": parse_instant("2027-02-15T00:00Z")},
        {"weekdays": []},
        {"earliest_start_time": time(12, 5), "latest_start_time": time(12, 10)},
    ],
    ids=["past range", "no weekday", "filters between two steps"],
)
def test_search_without_candidates_returns_no_option(overrides):
    assert find_starts(build_member(), **overrides) == []


def test_slots_without_the_organizer_are_never_offered():
    assert find_starts(build_member(windows=[]), build_member(), build_member()) == []


def test_one_slot_with_every_member_excludes_partial_slots():
    member = build_member(windows=build_windows("20:00", "21:00", [SUNDAY]))

    assert find_starts(build_member(windows=EVENINGS), member) == ["Sun 20:00"]


def test_guests_no_does_not_exclude_a_slot():
    organizer = build_member(windows=build_windows("18:00", "19:00", [MONDAY, TUESDAY]))
    guest = Guest(responses=[build_no("Mon 18:00", "Mon 19:00")])

    assert find_starts(organizer, guests=[guest]) == ["Tue 18:00", "Mon 18:00"]


def test_larger_group_on_a_used_date_is_taken_before_a_smaller_group_on_a_new_date():
    sunday_member = build_member(windows=build_windows("18:00", "21:00", [SUNDAY]))

    starts = find_starts(build_member(windows=EVENINGS), sunday_member, build_member(windows=[]))

    assert starts == ["Sun 18:00", "Sun 19:00", "Sun 20:00", "Mon 18:00", "Tue 18:00"]


def test_later_slot_inside_more_windows_is_the_best_of_its_date():
    busy_member = build_member(
        windows=build_windows("20:00", "21:00"),
        busy_blocks=[build_interval("Mon 00:00", "Sun 23:00")],
    )

    assert find_starts(build_member(windows=EVENINGS), busy_member)[0] == "Mon 20:00"


def test_rerun_retains_the_two_best_confirmed_options():
    guest = Guest(
        responses=[build_yes(f"{day} 20:00", f"{day} 21:00") for day in ["Fri", "Sat", "Sun"]]
    )

    starts = find_starts(
        build_member(windows=EVENINGS),
        guests=[guest],
        current_slot_starts=parse_instants("Sun 20:00", "Sat 20:00", "Fri 20:00"),
    )

    assert starts == ["Mon 18:00", "Tue 18:00", "Wed 18:00", "Fri 20:00", "Sat 20:00"]


def test_rerun_does_not_retain_an_unconfirmed_option():
    starts = find_starts(build_member(), current_slot_starts=parse_instants("Sun 20:00"))

    assert "Sun 20:00" not in starts


def test_rerun_does_not_retain_a_confirmed_slot_that_is_no_current_option():
    organizer = build_member(responses=[build_yes("Sun 20:00", "Sun 21:00")])

    starts = find_starts(organizer, current_slot_starts=parse_instants("Mon 00:00"))

    assert "Sun 20:00" not in starts


def test_rerun_drops_a_past_option_that_the_organizer_confirmed():
    starts = find_starts(
        build_member(responses=[build_yes("Tue 20:00", "Tue 21:00")]),
        now=parse_instant("Tue 20:01"),
        current_slot_starts=parse_instants("Tue 20:00"),
    )

    assert "Tue 20:00" not in starts


def test_rerun_retains_a_confirmed_option_with_an_unavailable_member():
    starts = find_starts(
        build_member(responses=[build_yes("Sun 20:00", "Sun 21:00")]),
        build_member(windows=build_windows("18:00", "19:00", [MONDAY])),
        current_slot_starts=parse_instants("Sun 20:00"),
    )

    assert starts == ["Mon 18:00", "Sun 20:00"]


@pytest.mark.parametrize(
    ("busy_blocks", "overrides"),
    [
        ([build_interval("Tue 20:00", "Tue 21:00")], {}),
        ([], {"latest_start_time": time(19)}),
    ],
    ids=["organizer busy", "outside the filters"],
)
def test_rerun_drops_a_confirmed_option_that_is_no_candidate(busy_blocks, overrides):
    starts = find_starts(
        build_member(busy_blocks=busy_blocks),
        guests=[Guest(responses=[build_yes("Tue 20:00", "Tue 21:00")])],
        current_slot_starts=parse_instants("Tue 20:00"),
        **overrides,
    )

    assert "Tue 20:00" not in starts


def test_rerun_offers_new_times_to_a_guest_who_rejected_every_option():
    guest = Guest(responses=[build_no("Mon 09:00", "Mon 10:00")])
    search_input = build_search(
        build_member(windows=build_windows("09:00", "21:00", [MONDAY])),
        guests=[guest],
        current_slot_starts=parse_instants("Mon 09:00"),
    )

    slots = find_slots(search_input)

    assert format_starts(slots)[0] == "Mon 12:00"
    assert {slot.guest_states for slot in slots} == {("pending",)}
