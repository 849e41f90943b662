from datetime import time

import pytest

from tests.message_parser.support import parse_request
from whenabouts.message_parser import (
    StartTimeRange,
    get_implied_start_time_range,
    get_implied_time_of_day,
)


def get_filters(request):
    return request.earliest_start_time, request.latest_start_time


@pytest.mark.parametrize(
    ("phrase", "expected"),
    [
        ("Friday morning", (time(6), time(11, 45))),
        ("Friday around lunchtime", (time(11), time(13, 30))),
        ("Friday in the afternoon", (time(12), time(16, 45))),
        ("tonight", (time(17), time(22))),
        ("Friday after work", (time(17), time(22))),
        ("Friday afternoon or evening", (time(12), time(22))),
        ("Friday after 6pm", (time(18), None)),
        ("Friday not before 10 a.m.", (time(10), None)),
        ("Friday before noon", (None, time(11, 45))),
        ("Friday at 7pm", (time(19), time(19))),
        ("Friday 7pm my time", (time(19), time(19))),
        ("Friday @7pm", (time(19), time(19))),
        ("Friday 19:40", (time(19, 45), time(19, 45))),
        ("Friday at 3", (time(15), time(15))),
        ("Friday night at 8", (time(20), time(20))),
        ("Friday evening after 7", (time(19), time(22))),
        ("Friday between 11 and 2pm", (time(11), time(13))),
    ],
)
def test_time_phrase_sets_start_time_filters(phrase, expected):
    assert get_filters(parse_request(f"chess with Ravi {phrase} for 1h")) == expected


@pytest.mark.parametrize(("title", "expected"), [("breakfast", time(8)), ("dinner", time(20))])
def test_meal_in_title_decides_between_am_and_pm(title, expected):
    assert parse_request(f"{title} with Ravi Friday at 8").earliest_start_time == expected


def test_clock_range_states_start_and_duration():
    request = parse_request("chess with Ravi Friday 7-9:30pm")
    assert (get_filters(request), request.duration_minutes) == ((time(19), time(19)), 150)


@pytest.mark.parametrize(
    "phrase",
    [
        "Friday at 8",
        "Friday 10am or 4pm",
        "Friday morning or evening",
        "Friday morning or Saturday afternoon",
        "Friday, no mornings",
        "Friday 3pm PST",
        "Friday 3pm (PT)",
        "Friday at 3pm New York time",
        "Friday morning her time",
        "Friday after class",
    ],
)
def test_uncertain_time_is_reported_and_sets_no_filter(phrase):
    request = parse_request(f"chess with Ravi {phrase} for 1h")
    assert get_filters(request) == (None, None)
    assert [phrase.part for phrase in request.unclear_phrases] == ["time_of_day"]


@pytest.mark.parametrize(
    "text",
    [
        "quiz night with Ravi Friday 1h",
        "Good morning! chess with Ravi Friday 1h",
        "dinner with Ravi Friday 1h",
        "chess with Ravi at 5 Oaks Friday 1h",
    ],
)
def test_title_greeting_or_address_sets_no_filter(text):
    assert get_filters(parse_request(text)) == (None, None)


def test_anytime_is_reported():
    assert parse_request("anytime next week").is_any_time


@pytest.mark.parametrize(
    ("title", "expected"),
    [
        ("Team Breakfast", "morning"),
        ("brunch!", "midday"),
        ("lunch and drinks", "midday"),
        ("supper club", "evening"),
        ("lunchbox shopping", None),
    ],
)
def test_title_implies_the_preset_of_its_first_meal_word(title, expected):
    assert get_implied_time_of_day(title) == expected


def test_title_without_a_meal_implies_six_onward():
    assert get_implied_start_time_range("chess") == StartTimeRange(time(6), None)


def test_heart_emoticon_is_not_a_time():
    assert parse_request("chess with Ravi Friday 1h <3").unclear_phrases == []
