"""Finds what keeps the stated parts from being a valid request."""

from datetime import date
from typing import NamedTuple

from whenabouts.conversations.request_parts import PARTS_BY_ERROR_CODE, RequestParts
from whenabouts.conversations.wording import problems as wording
from whenabouts.message_parser import RequestErrorCode, RequestPart
from whenabouts.scheduling.errors import InvalidRequestFieldError
from whenabouts.scheduling.validation import validate_fields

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


def list_problems(
    parts: RequestParts, error_code: RequestErrorCode | None, *, today: date
) -> list[Problem]:
    """`error_code` is that of the text that was last merged into `parts`."""
    problems = [
        Problem(phrase.part, UNCLEAR_PHRASE_CODE, wording.describe_unclear_phrase(phrase))
        for phrase in parts.unclear_phrases
    ]
    if error_code:
        message = wording.MESSAGES_BY_ERROR_CODE[error_code]
        problems.append(Problem(PARTS_BY_ERROR_CODE[error_code], error_code, message))
    if fields := parts.build_fields():
        try:
            validate_fields(fields, today=today)
        except InvalidRequestFieldError as error:
            part = _PARTS_BY_FIELD.get(error.field)
            problems.append(Problem(part, error.code, error.user_message))
    return problems
