"""Generated commands, which the grammar of the parsers' own property tests rarely forms."""

from hypothesis import given, settings
from hypothesis import strategies as st

from whenabouts.message_parser import parse_command_text, split_request_letter

COMMAND_WORDS = ["pick", "book", "search", "status", "call off", "decline", "join", "stop", "B"]
ARGUMENT_WORDS = ["option", "plan", "and", "again", "B", "I", "0", "2", "two", "²", "٣", "#", "."]

command_texts = st.builds(
    lambda command, arguments: " ".join([command, *arguments]),
    st.sampled_from(COMMAND_WORDS),
    st.lists(st.sampled_from(COMMAND_WORDS + ARGUMENT_WORDS) | st.text(max_size=3), max_size=4),
)


@settings(derandomize=True, deadline=None, max_examples=500)
@given(command_texts | st.text(st.characters(), max_size=80))
def test_request_letter_is_absent_or_one_capital(text):
    command = parse_command_text(text)

    letters = {split_request_letter(text)[0], command.request_letter if command else None}

    assert letters <= {None, *"ABCDEFGHIJKLMNOPQRSTUVWXYZ"}
