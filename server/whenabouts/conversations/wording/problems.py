"""Why a request's text was not accepted. The app's one-line input shows these too."""

import textwrap

from whenabouts.message_parser import RequestErrorCode, RequestPart, UnclearPhrase
from whenabouts.message_parser.results import (
    MAX_DURATION_MINUTES,
    MAX_PARTICIPANT_COUNT,
    MAX_RANGE_DAYS,
    MIN_DURATION_MINUTES,
)
from whenabouts.scheduling.wording.times import format_duration

MAX_QUOTATION_LENGTH = 80
FULL_PHONE_DIGITS = 10

MESSAGES_BY_ERROR_CODE = {
    RequestErrorCode.DURATION_OUT_OF_RANGE: (
        f"Plans can be {format_duration(MIN_DURATION_MINUTES)} to "
        f"{format_duration(MAX_DURATION_MINUTES)} long."
    ),
    RequestErrorCode.RANGE_TOO_LONG: f"We can search up to {MAX_RANGE_DAYS} days at a time.",
    RequestErrorCode.RANGE_IN_PAST: "That date has passed.",
    RequestErrorCode.TOO_MANY_PARTICIPANTS: f"You can invite up to {MAX_PARTICIPANT_COUNT} people.",
}

_UNCLEAR_PHRASE_TEMPLATES = {
    RequestPart.WHO: "{} doesn’t look like a name or a full phone number.",
    RequestPart.WHEN: "We couldn’t tell which days {} means.",
    RequestPart.DURATION: "We couldn’t tell how long {} means.",
    RequestPart.TIME_OF_DAY: "We couldn’t tell what time of day {} means in your time zone.",
}


def quote_text(text: str) -> str:
    """Quote what the sender typed, on one line of bounded length."""
    lines = textwrap.wrap(text, MAX_QUOTATION_LENGTH, max_lines=1, placeholder="…")
    return f"“{''.join(lines)}”"


def describe_unclear_phrase(phrase: UnclearPhrase) -> str:
    digit_count = sum(map(str.isdecimal, phrase.text))
    is_full_number = digit_count >= FULL_PHONE_DIGITS and not any(map(str.isalpha, phrase.text))
    if phrase.part is RequestPart.WHO and is_full_number:
        return (
            f"{quote_text(phrase.text)} isn’t a valid phone number. Check its area code and digits."
        )
    return _UNCLEAR_PHRASE_TEMPLATES[phrase.part].format(quote_text(phrase.text))
