"""In 2027, Berlin skips 02:00 to 03:00 on March 28 and repeats it on October 31."""

from datetime import date, datetime, time
from zoneinfo import ZoneInfo

import pytest

from tests.slot_search.builders import (
    FRIDAY,
    MONDAY,
    SUNDAY,
    build_interval,
    build_member,
    build_search,
    build_windows,
    evaluate_slot,
    format_starts,
    get_member_state,
)
from whenabouts.slot_search import Interval, find_slots

BERLIN = "Europe/Berlin"
GAP_DATE = date(2027, 3, 28)
FOLD_DATE = date(2027, 10, 31)


def find_utc_starts_in_berlin(local_date, windows, **overrides):
    member = build_member(time_zone=BERLIN, windows=windows)
    search_input = build_search(
        member, time_zone=BERLIN, range_start=local_date, range_end=local_date, **overrides
    )
    return format_starts(find_slots(search_input))


@pytest.mark.parametrize(
    ("local_date", "expected"),
    [
        (GAP_DATE, ["Sun 00:00", "Sun 01:00"]),
        (FOLD_DATE, ["Sat 23:00", "Sun 00:00", "Sun 01:00", "Sun 02:00"]),
    ],
    ids=["gap", "fold"],
)
def test_window_across_a_dst_change_has_its_elapsed_length(local_date, expected):
    assert find_utc_starts_in_berlin(local_date, build_windows("01:00", "04:00")) == expected


def test_window_that_a_gap_inverts_has_no_slot():
    windows = build_windows("02:30", "03:00")

    assert find_utc_starts_in_berlin(GAP_DATE, windows, duration_minutes=15) == []


@pytest.mark.parametrize(
    ("local_date", "expected"),
    [(GAP_DATE, []), (FOLD_DATE, ["Sun 00:30", "Sun 01:30"])],
    ids=["gap", "fold"],
)
def test_start_time_filter_matches_each_occurrence_of_the_local_time(local_date, expected):
    starts = find_utc_starts_in_berlin(
        local_date,
        build_windows("00:00", "00:00"),
        earliest_start_time=time(2, 30),
        latest_start_time=time(2, 30),
    )

    assert starts == expected


def test_overnight_window_that_ends_in_a_gap_before_midnight_reaches_the_third_date():
    # Nuuk skips 23:00 to 00:00 on Saturday, 2027-03-27, so 23:30 becomes Sunday 00:30.
    windows = build_windows("23:30", "23:30", [FRIDAY])
    member = build_member(time_zone="America/Nuuk", windows=windows)

    assert get_member_state(member, "2027-03-28T00:00-01:00", duration_minutes=30) == "free"


def test_window_keeps_its_local_time_after_a_dst_change():
    member = build_member(time_zone=BERLIN, windows=build_windows("18:00", "19:00"))
    search_input = build_search(member, range_start=date(2027, 3, 27), range_end=GAP_DATE)

    assert format_starts(find_slots(search_input)) == ["Sat 17:00", "Sun 16:00"]


@pytest.mark.parametrize(
    ("start", "expected"),
    [("2027-10-31T02:00+02:00", "free"), ("2027-10-31T02:00+01:00", "unavailable")],
)
def test_busy_block_in_a_fold_covers_only_its_own_occurrence(start, expected):
    block_start = datetime(2027, 10, 31, 2, 0, fold=1, tzinfo=ZoneInfo(BERLIN))
    member = build_member(busy_blocks=[Interval(block_start, block_start.replace(minute=45))])

    assert get_member_state(member, start) == expected


@pytest.mark.parametrize(
    ("start", "expected"),
    [("2027-03-28T12:45+02:00", "unavailable"), ("2027-03-28T13:00+02:00", "free")],
)
def test_notice_counts_elapsed_hours_across_a_gap(start, expected):
    now = datetime(2027, 3, 27, 12, tzinfo=ZoneInfo(BERLIN))

    assert get_member_state(build_member(min_notice_hours=24), start, now=now) == expected


def test_score_counts_elapsed_hours_across_a_fold():
    search_input = build_search(
        build_member(), time_zone=BERLIN, range_start=FOLD_DATE, range_end=FOLD_DATE
    )

    assert evaluate_slot(search_input, "2027-10-31T23:00+01:00").score == 11


@pytest.mark.parametrize(
    ("time_zone", "expected"),
    [
        ("Asia/Kolkata", "Sun 03:30"),
        ("Australia/Eucla", "Sun 00:15"),
        ("Pacific/Chatham", "Sat 19:15"),
        ("Pacific/Kiritimati", "Sat 19:00"),
        ("America/St_Johns", "Sun 12:30"),
    ],
)
def test_window_is_local_to_the_members_zone(time_zone, expected):
    member = build_member(time_zone=time_zone, windows=build_windows("09:00", "10:00", [SUNDAY]))

    assert format_starts(find_slots(build_search(member))) == [expected]


def test_members_in_two_zones_meet_where_their_windows_intersect():
    tokyo = build_member(time_zone="Asia/Tokyo", windows=build_windows("08:00", "12:00"))
    denver = build_member(
        time_zone="America/Denver", windows=build_windows("19:00", "22:00", [MONDAY])
    )

    assert format_starts(find_slots(build_search(tokyo, denver)), "Asia/Tokyo") == ["Tue 11:00"]


@pytest.mark.parametrize(
    "overrides",
    [
        {"holidays": [date(2027, 2, 10)]},
        {"max_per_day": 1, "scheduled_meetings": [build_interval("Tue 16:00", "Tue 17:00")]},
    ],
    ids=["holiday", "daily maximum"],
)
@pytest.mark.parametrize(
    ("start", "expected"),
    [("Tue 14:00", "free"), ("Tue 15:00", "unavailable"), ("Wed 15:00", "free")],
)
def test_dates_are_local_to_the_members_zone(overrides, start, expected):
    member = build_member(time_zone="Asia/Tokyo", **overrides)

    assert get_member_state(member, start) == expected


def test_range_and_weekday_filter_are_local_to_the_requests_zone():
    member = build_member(time_zone="Pacific/Honolulu", windows=build_windows("23:00", "00:00"))
    search_input = build_search(member, time_zone="Pacific/Honolulu", weekdays=[SUNDAY])

    assert [slot.start.isoformat() for slot in find_slots(search_input)] == [
        "2027-02-15T09:00:00+00:00"
    ]


def test_one_option_per_date_uses_the_dates_of_the_requests_zone():
    member = build_member(time_zone="Asia/Tokyo", windows=build_windows("08:00", "12:00"))

    starts = format_starts(find_slots(build_search(member, time_zone="Asia/Tokyo")), "Asia/Tokyo")

    assert starts == ["Mon 08:00", "Tue 08:00", "Wed 08:00", "Thu 08:00", "Fri 08:00"]
