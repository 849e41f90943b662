from dataclasses import replace
from datetime import time

import pytest

from tests.slot_search.builders import (
    MONDAY,
    WEDNESDAY,
    build_interval,
    build_member,
    build_no,
    build_search,
    build_windows,
    build_yes,
    evaluate_slot,
    format_starts,
    parse_instant,
)
from whenabouts.slot_search import Guest, evaluate_slots

YES = build_yes("Tue 12:00", "Tue 13:00")
NO = build_no("Tue 12:00", "Tue 13:00")
MIXED_GROUP = build_search(
    build_member(),
    build_member(windows=[]),
    build_member(responses=[YES]),
    guests=[Guest(responses=[NO]), Guest(), Guest(responses=[YES])],
)


def test_states_are_in_input_order():
    slot = evaluate_slot(MIXED_GROUP, "Tue 12:00")

    assert slot.member_states == ("free", "unavailable", "confirmed")
    assert slot.guest_states == ("unavailable", "pending", "confirmed")


def test_free_count_includes_confirmed_but_not_pending_participants():
    slot = evaluate_slot(MIXED_GROUP, "Tue 12:00")

    assert (slot.free_count, slot.pending_count, slot.confirmed_count) == (3, 1, 2)


def test_score_adds_participants_and_windows_and_subtracts_elapsed_days():
    assert evaluate_slot(MIXED_GROUP, "Tue 12:00").score == 10 * 4 + 2 * 2 - 1.5


def test_busy_member_inside_their_windows_earns_the_window_points():
    member = build_member(busy_blocks=[build_interval("Mon 00:00", "Mon 01:00")])

    assert evaluate_slot(build_search(member), "Mon 00:00").score == 2


def test_guests_yes_raises_free_count_but_not_the_score():
    silent = build_search(build_member(), guests=[Guest()])
    before = evaluate_slot(silent, "Tue 12:00")

    after = evaluate_slot(replace(silent, guests=[Guest(responses=[YES])]), "Tue 12:00")

    assert (after.free_count, after.score) == (before.free_count + 1, before.score)


@pytest.mark.parametrize("clock_time", ["00:15", "07:45", "16:00", "19:30", "22:45"])
def test_tie_goes_to_the_earlier_slot(clock_time):
    # The member's two window points on Wednesday offset exactly two days.
    busy_member = build_member(
        windows=build_windows("00:00", "00:00", [WEDNESDAY]),
        busy_blocks=[build_interval("Mon 00:00", "Fri 00:00")],
    )
    starts = [parse_instant(f"Wed {clock_time}"), parse_instant(f"Mon {clock_time}")]

    first, second = evaluate_slots(build_search(build_member(), busy_member), starts)

    assert first.score == second.score
    assert format_starts([first, second]) == [f"Mon {clock_time}", f"Wed {clock_time}"]


def test_rejected_option_falls_in_rank():
    guest = Guest(responses=[build_no("Mon 18:00", "Mon 19:00")])
    starts = [parse_instant("Mon 18:00"), parse_instant("Tue 18:00")]

    slots = evaluate_slots(build_search(build_member(), guests=[guest]), starts)

    assert format_starts(slots) == ["Tue 18:00", "Mon 18:00"]


@pytest.mark.parametrize(
    ("overrides", "expected_state"),
    [
        ({"now": parse_instant("Fri 00:00")}, "unavailable"),
        ({"range_end": parse_instant("Mon 00:00").date()}, "free"),
        ({"weekdays": [MONDAY]}, "free"),
        ({"earliest_start_time": time(20)}, "free"),
    ],
    ids=["past", "after the range", "other weekday", "before the earliest start"],
)
def test_evaluate_slots_includes_a_start_that_is_no_candidate(overrides, expected_state):
    slot = evaluate_slot(build_search(build_member(), **overrides), "Tue 12:00")

    assert slot.member_states == (expected_state,)


def test_evaluate_slots_returns_one_slot_for_one_instant_in_two_zones():
    starts = [parse_instant("2027-02-09T12:00Z"), parse_instant("2027-02-09T13:00+01:00")]

    assert format_starts(evaluate_slots(build_search(build_member()), starts)) == ["Tue 12:00"]


def test_evaluate_slots_without_starts_returns_no_slot():
    assert evaluate_slots(build_search(build_member()), []) == []
