"""Validates the parts of a request that messages have stated."""

from datetime import date
from typing import NamedTuple

from whenabouts.conversations.request_parts import PARTS_BY_ERROR_CODE, RequestParts
from whenabouts.conversations.wording import problems as wording
from whenabouts.message_parser import RequestErrorCode, RequestPart
from whenabouts.scheduling.errors import InvalidRequestFieldError
from whenabouts.scheduling.validation import validate_fields, validate_title

UNCLEAR_PHRASE_CODE = "unclear_phrase"

_PARTS_BY_FIELD: dict[str | None, RequestPart] = {
    "durationMin": RequestPart.DURATION,
    "rangeStart": RequestPart.WHEN,
    "rangeEnd": RequestPart.WHEN,
    "weekdays": RequestPart.WHEN,
    "earliestStartTime": RequestPart.TIME_OF_DAY,
    "latestStartTime": RequestPart.TIME_OF_DAY,
}


class Problem(NamedTuple):
    part: RequestPart | None
    """None for the title."""
    code: str
    message: str


def list_text_problems(parts: RequestParts, error_code: RequestErrorCode | None) -> list[Problem]:
    """`error_code` is that of the text that was last merged into `parts`."""
    problems = [
        Problem(phrase.part, UNCLEAR_PHRASE_CODE, wording.describe_unclear_phrase(phrase))
        for phrase in parts.unclear_phrases
    ]
    if error_code:
        message = wording.MESSAGES_BY_ERROR_CODE[error_code]
        problems.append(Problem(PARTS_BY_ERROR_CODE[error_code], error_code, message))
    return problems


def list_problems(
    parts: RequestParts, error_code: RequestErrorCode | None, *, today: date
) -> list[Problem]:
    """Return the text's problems, and the first that would make a new request invalid."""
    problems = list_text_problems(parts, error_code)
    try:
        validate_title(parts.display_title)
        if fields := parts.build_fields():
            validate_fields(fields, today=today)
    except InvalidRequestFieldError as error:
        problems.append(Problem(_PARTS_BY_FIELD.get(error.field), error.code, error.user_message))
    return problems
