"""Properties that hold for any text. Work is counted in function calls, which are deterministic."""

import cProfile
from datetime import date

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from tests.message_parser.support import parse_request
from whenabouts.message_parser import (
    parse_command_text,
    parse_contact_answer,
    parse_reply_text,
    split_request_letter,
)

MAX_MESSAGE_LENGTH = 1600
MAX_CALLS_PER_CHARACTER = 2000
GRAMMAR_FRAGMENTS = (
    "with and or not but except the of a an in on at by to from between after before until this"
    " next last every end week weeks weekend month days today tonight Friday sat May feb morning"
    " noon pm h min hours half first th thirty all none pick search Ravi @ravi 0 1 2 12 29 31 99"
    " 2028 999999 3125550175 @ : / - . , ( ) + ½"
)

grammar_texts = st.lists(
    st.tuples(st.sampled_from(GRAMMAR_FRAGMENTS.split()), st.sampled_from([" ", " ", "", "\n"])),
    min_size=1,
    max_size=12,
).map(lambda pairs: "".join(fragment + separator for fragment, separator in pairs))
any_texts = grammar_texts | st.text(st.characters(), max_size=80)


def run_all_parsers(text):
    parse_request(text)
    parse_reply_text(text, option_count=5)
    parse_command_text(text)
    split_request_letter(text)
    parse_contact_answer(text, region_code="US")


def count_calls(fragment, length):
    with cProfile.Profile() as profile:
        run_all_parsers((fragment * length)[:length])
    return sum(entry.callcount for entry in profile.getstats())


@settings(derandomize=True, deadline=None, max_examples=500)
@given(any_texts, st.dates(date(2020, 1, 1), date(2080, 1, 1)), st.sampled_from(["US", "DE", ""]))
def test_range_is_absent_or_within_the_limits(text, reference_date, region_code):
    request = parse_request(text, reference_date=reference_date, region_code=region_code)
    if "when" in request.missing_parts or request.range_start is None:
        assert (request.range_start, request.range_end) == (None, None)
    else:
        assert reference_date <= request.range_start <= request.range_end
        assert (request.range_end - request.range_start).days < 30


@settings(derandomize=True, deadline=None, max_examples=300)
@given(any_texts)
def test_duration_is_absent_or_within_the_limits(text):
    assert parse_request(text).duration_minutes in (None, *range(15, 241, 15))


@settings(derandomize=True, deadline=None, max_examples=300)
@given(any_texts, st.integers(1, 5))
def test_reply_selects_only_offered_options(text, option_count):
    reply = parse_reply_text(text, option_count=option_count)
    assert set(reply.option_numbers) <= set(range(1, option_count + 1))


@settings(derandomize=True, deadline=None, max_examples=300)
@given(any_texts)
def test_contact_answers_hold_only_handles(text):
    answers = parse_contact_answer(text, region_code="US")
    assert all(answer.handle[0] in "+@" for answer in answers)


@settings(derandomize=True, deadline=None, max_examples=15)
@given(grammar_texts)
def test_longest_message_takes_bounded_work(fragment):
    assert count_calls(fragment, MAX_MESSAGE_LENGTH) < MAX_CALLS_PER_CHARACTER * MAX_MESSAGE_LENGTH


@pytest.mark.parametrize(
    "fragment", ["1 ", "1-", "(", "with a ", "and Ravi ", "a-", "May 1 or ", "3125550175 "]
)
def test_work_is_linear_in_the_length(fragment):
    assert count_calls(fragment, 800) < 4.5 * count_calls(fragment, 200)
