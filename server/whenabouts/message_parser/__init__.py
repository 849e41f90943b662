"""Rule-based parsers for inbound messages. They are pure and accept any text."""

from whenabouts.message_parser.commands import (
    parse_command_text,
    parse_command_type,
    split_request_letter,
)
from whenabouts.message_parser.contact_answers import parse_contact_answer
from whenabouts.message_parser.presets import (
    DEFAULT_START_TIME_RANGE,
    TIME_OF_DAY_PRESETS,
    StartTimeRange,
    TimeOfDay,
    get_implied_start_time_range,
    get_implied_time_of_day,
)
from whenabouts.message_parser.replies import parse_reply_text
from whenabouts.message_parser.requests import parse_request_text
from whenabouts.message_parser.results import (
    CommandType,
    ContactAnswer,
    ParsedCommand,
    ParsedReply,
    ParsedRequest,
    ReplyType,
    RequestErrorCode,
    RequestPart,
    UnclearPhrase,
)

__all__ = [
    "DEFAULT_START_TIME_RANGE",
    "TIME_OF_DAY_PRESETS",
    "CommandType",
    "ContactAnswer",
    "ParsedCommand",
    "ParsedReply",
    "ParsedRequest",
    "ReplyType",
    "RequestErrorCode",
    "RequestPart",
    "StartTimeRange",
    "TimeOfDay",
    "UnclearPhrase",
    "get_implied_start_time_range",
    "get_implied_time_of_day",
    "parse_command_text",
    "parse_command_type",
    "parse_contact_answer",
    "parse_reply_text",
    "parse_request_text",
    "split_request_letter",
]
