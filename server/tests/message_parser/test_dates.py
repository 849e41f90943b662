"""Unless a test sets another, the reference date is Wednesday, 2027-06-09."""

from datetime import date

import pytest

from tests.message_parser.support import list_unclear_phrases, parse_request


def parse_dates(phrase, **options):
    return parse_request(f"chess with Ravi {phrase} for 1h", **options)


def format_range(request):
    return f"{request.range_start:%b %d} to {request.range_end:%b %d}"


@pytest.mark.parametrize(
    ("phrase", "expected"),
    [
        ("later today", date(2027, 6, 9)),
        ("tmr", date(2027, 6, 10)),
        ("day after tomorrow", date(2027, 6, 11)),
        ("Wed", date(2027, 6, 9)),
        ("this Tuesday", date(2027, 6, 15)),
        ("next Thursday", date(2027, 6, 17)),
        ("Saturday of next week", date(2027, 6, 19)),
        ("next week, Thu", date(2027, 6, 17)),
        ("on June 24th", date(2027, 6, 24)),
        ("24 Jun", date(2027, 6, 24)),
        ("Aug. 6, 2027", date(2027, 8, 6)),
        ("the twenty-third of August", date(2027, 8, 23)),
        ("Thursday, June 24", date(2027, 6, 24)),
        ("Thursday - June 24", date(2027, 6, 24)),
        ("6/24", date(2027, 6, 24)),
        ("6/24/27", date(2027, 6, 24)),
        ("2027-06-24", date(2027, 6, 24)),
        ("the 3rd", date(2027, 7, 3)),
        ("Friday the 13th", date(2027, 8, 13)),
        ("January 8", date(2028, 1, 8)),
        ("in 5 days", date(2027, 6, 14)),
        ("a week from Saturday", date(2027, 6, 19)),
        ("Tuesday in three weeks", date(2027, 6, 29)),
        ("the last Sunday in July", date(2027, 7, 25)),
        ("on Halloween", date(2027, 10, 31)),
    ],
)
def test_single_day_starts_and_ends_the_range(phrase, expected):
    request = parse_dates(phrase)
    assert (request.range_start, request.range_end) == (expected, expected)


@pytest.mark.parametrize(
    ("phrase", "expected"),
    [
        ("this wk", "Jun 09 to Jun 13"),
        ("sometime next week", "Jun 14 to Jun 20"),
        ("this week or next", "Jun 09 to Jun 20"),
        ("week after next", "Jun 21 to Jun 27"),
        ("this wknd", "Jun 12 to Jun 13"),
        ("next weekend", "Jun 19 to Jun 20"),
        ("the weekend of July 10", "Jul 10 to Jul 11"),
        ("the week of July 14", "Jul 12 to Jul 18"),
        ("this month", "Jun 09 to Jun 30"),
        ("next 5 days", "Jun 09 to Jun 13"),
        ("within two weeks", "Jun 09 to Jun 22"),
        ("by Saturday", "Jun 09 to Jun 12"),
        ("before Saturday", "Jun 09 to Jun 11"),
        ("by Friday next week", "Jun 09 to Jun 18"),
        ("by end of month", "Jun 09 to Jun 30"),
        ("June 21–25", "Jun 21 to Jun 25"),
        ("21-25 June", "Jun 21 to Jun 25"),
        ("June 7-11", "Jun 09 to Jun 11"),
        ("6/28-7/2", "Jun 28 to Jul 02"),
        ("between Dec 29 and Jan 2", "Dec 29 to Jan 02"),
        ("Tue thru Thu next week", "Jun 15 to Jun 17"),
        ("today or tomorrow", "Jun 09 to Jun 10"),
        ("June 21, 22 or 23", "Jun 21 to Jun 23"),
        ("this week except today", "Jun 10 to Jun 13"),
        ("next week, no weekends", "Jun 14 to Jun 18"),
        ("not this week but next week", "Jun 14 to Jun 20"),
    ],
)
def test_period_sets_a_range_without_a_weekday_filter(phrase, expected):
    request = parse_dates(phrase)
    assert (format_range(request), request.weekdays) == (expected, None)


@pytest.mark.parametrize(
    ("phrase", "expected_range", "expected_weekdays"),
    [
        ("Mon or Fri", "Jun 11 to Jun 14", [0, 4]),
        ("Tue and Thu next week", "Jun 15 to Jun 17", [1, 3]),
        ("next Mon or Thu", "Jun 14 to Jun 17", [0, 3]),
        ("mon wed fri next week", "Jun 14 to Jun 18", [0, 2, 4]),
        ("weekends in September", "Sep 04 to Sep 26", [5, 6]),
        ("next week but not Friday", "Jun 14 to Jun 20", [0, 1, 2, 3, 5, 6]),
        ("next week except Wed and Thu", "Jun 14 to Jun 20", [0, 1, 4, 5, 6]),
    ],
)
def test_gaps_in_a_range_set_weekdays(phrase, expected_range, expected_weekdays):
    request = parse_dates(phrase)
    assert (format_range(request), request.weekdays) == (expected_range, expected_weekdays)


def test_named_month_is_cut_to_30_days():
    assert format_range(parse_dates("in August")) == "Aug 01 to Aug 30"


def test_this_weekend_on_sunday_is_only_sunday():
    request = parse_dates("this weekend", reference_date=date(2027, 6, 13))
    assert format_range(request) == "Jun 13 to Jun 13"


@pytest.mark.parametrize(
    ("region_code", "expected"), [("US", date(2027, 7, 8)), ("GB", date(2027, 8, 7))]
)
def test_numeric_date_follows_the_region(region_code, expected):
    assert parse_dates("7/8", region_code=region_code).range_start == expected


def test_recurring_weekday_selects_the_first_occurrence():
    request = parse_dates("every Monday in July")
    assert (format_range(request), request.is_recurring) == ("Jul 05 to Jul 05", True)


@pytest.mark.parametrize(
    ("phrase", "expected_weekdays"), [("weekends", [5, 6]), ("not Monday", [1, 2, 3, 4, 5, 6])]
)
def test_weekday_filter_alone_assumes_no_range(phrase, expected_weekdays):
    request = parse_dates(phrase)
    assert (request.weekdays, request.missing_parts) == (expected_weekdays, ["when"])


@pytest.mark.parametrize(
    "phrase",
    [
        "June 31",
        "Friday June 24",
        "24/6",
        "June 24 to 21",
        "early next week",
        "mid-July",
        "after Friday",
        "Friday after next",
        "the Monday before Thanksgiving",
        "in the next few days",
        "asap",
        "on Labor Day",
        "this week, Friday doesn't work",
        "next week, I work Saturday",
        "June 14 or June 28",
    ],
)
def test_uncertain_date_is_reported_and_never_guessed(phrase):
    request = parse_dates(phrase)
    assert request.range_start is None
    assert {phrase.part for phrase in request.unclear_phrases} == {"when"}


def test_unclear_date_is_quoted_as_typed():
    assert list_unclear_phrases(parse_dates("Early next wk")) == [("when", "Early next wk")]


@pytest.mark.parametrize(
    ("phrase", "expected"),
    [
        ("yesterday", "range_in_past"),
        ("last week", "range_in_past"),
        ("Monday this week", "range_in_past"),
        ("1/5/2027", "range_in_past"),
        ("July 1 to July 31", "range_too_long"),
        ("next 999999 weeks", "range_too_long"),
    ],
)
def test_rejected_range_has_an_error_code(phrase, expected):
    request = parse_dates(phrase)
    assert (request.error_code, request.range_start) == (expected, None)


def test_range_of_several_months_is_too_long():
    assert parse_request("in the next two months").error_code == "range_too_long"


@pytest.mark.parametrize("name", ["Good Friday", "Black Friday", "Super Bowl Sunday"])
def test_named_day_is_not_read_as_the_next_weekday(name):
    request = parse_request(f"dinner with Ines on {name} 2h")
    assert (request.range_start, list_unclear_phrases(request)) == (None, [("when", f"on {name}")])


def test_weekday_after_a_person_is_a_date_even_if_both_form_a_name():
    request = parse_request("dinner with Ruby Tuesday 2h")
    assert (request.participants, request.range_start) == (["Ruby"], date(2027, 6, 15))


def test_weekday_in_a_restaurants_name_does_not_affect_the_date():
    request = parse_request("dinner with Ines at TGI Fridays tomorrow 2h")
    assert (request.range_start, request.unclear_phrases) == (date(2027, 6, 10), [])
