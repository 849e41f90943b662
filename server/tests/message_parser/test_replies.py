import pytest

from whenabouts.message_parser import ParsedReply, ReplyType, parse_reply_text


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("3", [3]),
        ("5 2", [2, 5]),
        ("2, 3 & 5", [2, 3, 5]),
        ("245", [2, 4, 5]),
        ("1-3 and 5", [1, 2, 3, 5]),
        ("４，５", [4, 5]),
        ("4️⃣5️⃣", [4, 5]),
        ("ONE OR FOUR", [1, 4]),
        ("the first one", [1]),
        ("2nd or last", [2, 5]),
        ("Hi! I can do #2 or #4, thanks Ravi 😊", [2, 4]),
        ("3 or 4, can’t wait!", [3, 4]),
        ("2 or 3, either works", [2, 3]),
        ("1 works, 2 doesn't", [1]),
        ("not 1, but 4", [4]),
        ("2 is best but 4 works too", [2, 4]),
        ("count me in for 2", [2]),
        ("all of the above", [1, 2, 3, 4, 5]),
        ("all good but 3 is best", [1, 2, 3, 4, 5]),
        ("everything but 2, 4", [1, 3, 5]),
        ("can't do 2 but the rest work", [1, 3, 4, 5]),
    ],
)
def test_reply_selects_options(text, expected):
    assert parse_reply_text(text, option_count=5) == ParsedReply(ReplyType.SELECTION, expected)


@pytest.mark.parametrize(
    "text",
    ["0", "zero", "Neither", "nope, none work", "can't make any of them", "0 - away that week"],
)
def test_refusal_selects_no_option(text):
    assert parse_reply_text(text, option_count=5) == ParsedReply(ReplyType.SELECTION, [])


@pytest.mark.parametrize(
    "text",
    [
        "",
        "8",
        "1 2 7",
        "10",
        "11",
        "0 4",
        "+1",
        "3pm",
        "2:30",
        "3/15",
        "1...3",
        "the 3rd",
        "first two",
        "can't do 2",
        "1 and 2 don't work",
        "1 yes 2 no",
        "none but 3",
        "maybe 2",
        "2, not sure yet",
        "free after 5",
        "2 kids are sick",
        "1 works for 2 of us",
        "who is this?",
    ],
)
def test_uncertain_reply_is_invalid(text):
    assert parse_reply_text(text, option_count=5) == ParsedReply(ReplyType.INVALID, [])


@pytest.mark.parametrize(
    ("text", "option_count", "expected"),
    [("all", 3, [1, 2, 3]), ("both", 2, [1, 2]), ("the last one", 4, [4])],
)
def test_relative_selection_follows_option_count(text, option_count, expected):
    assert parse_reply_text(text, option_count=option_count).option_numbers == expected


def test_number_above_option_count_is_invalid():
    assert parse_reply_text("4", option_count=3).reply_type is ReplyType.INVALID


@pytest.mark.parametrize(
    "text",
    [
        "Liked “1 3”",
        'Laughed at "Options: 1) Thu"',
        "Reacted 🎉 to “2”",
        '👍 to "2"',
        "Loved an image",
    ],
)
def test_tapback_is_a_reaction(text):
    assert parse_reply_text(text, option_count=5) == ParsedReply(ReplyType.REACTION, [])
