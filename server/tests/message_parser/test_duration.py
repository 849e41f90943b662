import pytest

from tests.message_parser.support import list_unclear_phrases, parse_request


def parse_duration(phrase):
    return parse_request(f"chess with Ravi tomorrow {phrase}")


@pytest.mark.parametrize(
    ("phrase", "expected"),
    [
        ("3h", 180),
        ("75 mins", 75),
        ("1h45", 105),
        ("1 hr 30", 90),
        ("2h15m", 135),
        ("1.25 hours", 75),
        ("1,5h", 90),
        ("2½ hrs", 150),
        ("1 1/2 hours", 90),
        ("1:30 hrs", 90),
        ("３ｈ", 180),
        ("for half an hour", 30),
        ("for three quarters of an hour", 45),
        ("three and a half hours", 210),
        ("for about a couple of hours", 120),
        ("seventy-five minutes", 75),
        ("~45min", 45),
    ],
)
def test_duration_is_read_in_minutes(phrase, expected):
    assert parse_duration(phrase).duration_minutes == expected


@pytest.mark.parametrize(("phrase", "expected"), [("5 min", 15), ("61m", 75), ("1.1h", 75)])
def test_duration_rounds_up_to_15_minutes(phrase, expected):
    assert parse_duration(phrase).duration_minutes == expected


@pytest.mark.parametrize("phrase", ["0h", "4h 1m", "12 hours"])
def test_duration_outside_the_limits_has_an_error_code(phrase):
    request = parse_duration(phrase)
    assert (request.error_code, request.duration_minutes) == ("duration_out_of_range", None)


@pytest.mark.parametrize("phrase", ["1-2 hours", "all day", "a few hours", "1h, 2h", "for 2"])
def test_vague_duration_is_quoted_and_left_missing(phrase):
    request = parse_duration(phrase)
    assert request.missing_parts == ["duration"]
    assert list_unclear_phrases(request) == [("duration", phrase)]


@pytest.mark.parametrize(("text", "expected"), [("45", 45), ("3", 180), ("1.5", 90), ("7", None)])
def test_bare_number_is_hours_up_to_4_and_minutes_from_15(text, expected):
    assert parse_request(text).duration_minutes == expected


def test_delay_is_not_a_duration():
    assert parse_request("chess with Ravi in 2 hours").duration_minutes is None


def test_day_number_after_hours_is_not_minutes():
    request = parse_request("chess with Ravi 1h 15 July")
    assert (request.duration_minutes, request.range_start.day) == (60, 15)
