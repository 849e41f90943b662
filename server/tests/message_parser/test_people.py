import pytest

from tests.message_parser.support import list_unclear_phrases, parse_request


def parse_people(phrase, **options):
    return parse_request(f"chess {phrase} tomorrow 1h", **options)


@pytest.mark.parametrize(
    ("phrase", "expected"),
    [
        ("with Ravi, Ines, and Bo", ["Ravi", "Ines", "Bo"]),
        ("w/ravi & ines", ["ravi", "ines"]),
        ("w. Ravi", ["Ravi"]),
        ("w ravi n ines", ["ravi", "ines"]),
        ("WITH RAVI + INES", ["RAVI", "INES"]),
        ("with:\nRavi\nInes\n", ["Ravi", "Ines"]),
        ("with me and my friend Ravi", ["Ravi"]),
        ("with Ravi and ravi", ["Ravi"]),
        ("with Ravi 🎉 and Ines", ["Ravi", "Ines"]),
        ("with Ravi tentatively", ["Ravi"]),
        ("with Ravi about the budget", ["Ravi"]),
        ("with Ravi but not Ines,", ["Ravi"]),
    ],
)
def test_list_is_split_into_people(phrase, expected):
    assert parse_people(phrase).participants == expected


@pytest.mark.parametrize(
    "name",
    ["Ana-María", "O’Neil", "Dr. Okafor", "J.R.", "Luis de la Vega", "李明", "प्रिया", "Ольга"],
)
def test_name_is_kept_as_typed(name):
    assert parse_people(f"with {name}").participants == [name]


@pytest.mark.parametrize("name", ["May", "June", "August", "Sunny", "Sun", "Thu Tran", "Max"])
def test_name_that_resembles_a_grammar_word_is_a_person(name):
    request = parse_request(f"chess with {name} 30 min tomorrow")
    assert (request.participants, request.missing_parts) == ([name], [])


def test_month_is_a_name_and_a_date_in_one_text():
    request = parse_request("chess with August on August 3 1h")
    assert (request.participants, request.range_start.month) == (["August"], 8)


def test_weekday_after_another_weekday_is_not_a_person():
    assert parse_request("chess with Ravi Tue and Thu 1h").participants == ["Ravi"]


def test_person_added_after_the_date_is_included():
    assert parse_request("chess with Ravi tomorrow and Ines").participants == ["Ravi", "Ines"]


@pytest.mark.parametrize(
    ("phrase", "expected"),
    [
        ("with @ravi.k @ines_9, @jo-ann.", ["@ravi.k", "@ines_9", "@jo-ann"]),
        ("@U0123ABC with @123456789012345678", ["@U0123ABC", "@123456789012345678"]),
        ("with (312) 555-0175", ["+13125550175"]),
        ("with 312 555 0175 206 555 0133", ["+13125550175", "+12065550133"]),
        ("with Ravi +44 20 7946 0958", ["+442079460958"]),
        ("with \u202a+1 312‑555‑0175\u202c", ["+13125550175"]),
    ],
)
def test_handles_and_phone_numbers_are_participants(phrase, expected):
    assert parse_people(phrase).participants == expected


def test_national_number_follows_the_region():
    assert parse_people("with 020 7946 0958", region_code="GB").participants == ["+442079460958"]


def test_duration_after_a_phone_number_is_not_part_of_it():
    request = parse_request("chess with +49 30 901820 45 min tomorrow")
    assert (request.participants, request.duration_minutes) == (["+4930901820"], 45)


def test_name_beside_a_phone_number_is_reported():
    request = parse_people("with Ravi (312-555-0175) and Ines")
    assert request.names_by_phone_number == {"+13125550175": "Ravi"}


@pytest.mark.parametrize(
    ("phrase", "expected_text"),
    [("555-0175", "555-0175"), ("Ravi 555-0175", "555-0175"), ("Ravi or Ines", "Ravi or Ines")],
)
def test_unclear_person_is_reported_and_the_others_are_kept(phrase, expected_text):
    request = parse_people(f"with Bo and {phrase}")
    assert request.participants == ["Bo"]
    assert list_unclear_phrases(request) == [("who", expected_text)]


@pytest.mark.parametrize(("count", "expected"), [(20, None), (21, "too_many_participants")])
def test_participant_count_is_limited_to_20(count, expected):
    handles = " ".join(f"@player{index}" for index in range(count))
    assert parse_people(f"with {handles}").error_code == expected


def test_expected_participants_need_no_with():
    request = parse_request("Ravi and @ines, 2h", expects_participants=True)
    assert (request.participants, request.title) == (["Ravi", "@ines"], None)


@pytest.mark.parametrize("text", ["make it 3 hours", "actually next week", "idk", "who is this?"])
def test_other_answer_has_no_expected_participants(text):
    assert parse_request(text, expects_participants=True).participants == []
