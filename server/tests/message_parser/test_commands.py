import pytest

from whenabouts.message_parser import (
    CommandType,
    ParsedCommand,
    parse_command_text,
    split_request_letter,
)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("STOP", CommandType.OPT_OUT),
        (" stop. ", CommandType.OPT_OUT),
        ("Cancel", CommandType.OPT_OUT),
        ("opt-out", CommandType.OPT_OUT),
        ("Start", CommandType.OPT_IN),
        ("yes", CommandType.OPT_IN),
        ("help?", CommandType.HELP),
        ("Liked “PICK 2”", CommandType.REACTION),
        ("status please", CommandType.STATUS),
        ("Search again", CommandType.SEARCH),
        ("call-off!", CommandType.CALL_OFF),
        ("DECLINE", CommandType.DECLINE),
        ("“join”", CommandType.JOIN),
    ],
)
def test_command_ignores_case_and_punctuation(text, expected):
    assert parse_command_text(text) == ParsedCommand(expected)


@pytest.mark.parametrize(
    "text", ["PICK 2", "pick2", "Pick #2!", "pick option two", "pick ２", "book 2"]
)
def test_pick_has_an_option_number(text):
    assert parse_command_text(text) == ParsedCommand(CommandType.PICK, option_number=2)


@pytest.mark.parametrize("text", ["pick", "pick 1 or 2"])
def test_pick_without_a_single_number_has_no_option_number(text):
    assert parse_command_text(text) == ParsedCommand(CommandType.PICK)


@pytest.mark.parametrize("text", ["b: pick 2", "PICK B 2", "pick 2 for plan b"])
def test_command_takes_a_request_letter(text):
    expected = ParsedCommand(CommandType.PICK, option_number=2, request_letter="B")
    assert parse_command_text(text) == expected


@pytest.mark.parametrize(
    ("text", "expected_letter", "expected_text"),
    [
        ("SEARCH next week", None, "next week"),
        ("search: 6/21-6/25", None, "6/21-6/25"),
        ("search a week from Friday", None, "a week from Friday"),
        ("search A anytime", "A", "anytime"),
    ],
)
def test_search_keeps_the_remaining_text(text, expected_letter, expected_text):
    command = parse_command_text(text)
    assert (command.request_letter, command.search_text) == (expected_letter, expected_text)


@pytest.mark.parametrize(
    "text",
    [
        "",
        "2",
        "yes 2",
        "pick up kids with Ravi Friday 30m",
        "status meeting with Ines tomorrow 1h",
        "search committee lunch with Ines tomorrow 1h",
        "stop by with Ravi tomorrow",
        "help with taxes",
        "book club with Ravi Friday 1h",
        "book a table",
        "join the gym with Ravi",
    ],
)
def test_text_that_only_starts_with_a_command_word_is_no_command(text):
    assert parse_command_text(text) is None


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("B 1 3", ("B", "1 3")),
        ("b2", ("B", "2")),
        ("Plan A: none", ("A", "none")),
        ("c) pick 2", ("C", "pick 2")),
        ("b.", ("B", "")),
    ],
)
def test_request_letter_is_split_off(text, expected):
    assert split_request_letter(text) == expected


@pytest.mark.parametrize("text", ["1 3", "I can do 2", "a 2h hike with Ravi", "w/ Ravi", ""])
def test_text_without_a_request_letter_is_unchanged(text):
    assert split_request_letter(text) == (None, text)
