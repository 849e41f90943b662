import pytest

from tests.message_parser.support import parse_request


@pytest.mark.parametrize(
    "title",
    [
        "1:1",
        "Q3 review",
        "10k training",
        "Sprint 14 retro",
        "2nd interview",
        "Ravi’s 40th",
        "dinner for 4",
        "D&D",
        "C++ study",
        "book club",
        "get together",
        "check in",
        "quiz night",
        "morning swim",
        "SAT prep",
        "March madness",
        "Christmas party",
        "dinner at TGI Fridays",
        "Easter Sunday brunch",
        "year end review",
        "help with taxes",
        "lunch @home",
        "retro (part two)",
        "<b>party</b>",
    ],
)
def test_title_is_kept_as_typed(title):
    request = parse_request(f"{title} with Ines tomorrow 1h")
    assert (request.title, request.missing_parts) == (title, [])


@pytest.mark.parametrize(
    "text",
    [
        "hey, could you please set up a picnic with Ines tomorrow 1h thanks",
        "I’d like to have a picnic with Ines tomorrow for 1h",
        "Good evening! Find a time for a picnic with Ines tomorrow, 1h",
        "🧺 picnic 🧺 with Ines tomorrow 1h",
        "Tomorrow: picnic, 1h, with Ines",
        "1h with Ines tomorrow for a picnic",
    ],
)
def test_filler_and_other_parts_are_not_in_the_title(text):
    assert parse_request(text).title == "picnic"


def test_leading_at_sign_marks_a_title_up_to_with():
    request = parse_request("@Friday 5 minute talks with @ines tomorrow 1h")
    assert (request.title, request.missing_parts) == ("Friday 5 minute talks", [])


def test_leading_mention_is_a_person():
    request = parse_request("@U0123ABC chess tomorrow 1h")
    assert (request.title, request.participants) == ("chess", ["@U0123ABC"])


def test_title_is_one_line():
    assert parse_request("spring\ncleaning with Ines tomorrow 1h").title == "spring cleaning"


@pytest.mark.parametrize(
    "text",
    [
        "find a time with Ines",
        "schedule something with Ines",
        "ok Friday then",
        "make it 45 mins",
        "2h is fine",
        "hello",
    ],
)
def test_text_without_a_subject_has_no_title(text):
    assert parse_request(text).title is None
