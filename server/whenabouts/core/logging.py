"""Structured logs: one JSON object a line, without users' data."""

import logging
import sys
import traceback
from typing import Any

import psycopg
import structlog
from structlog.typing import EventDict, Processor, WrappedLogger

HTTP_REQUEST_ID_KEY = "http_request_id"
MAX_CAUSE_COUNT = 5

# uvicorn gives these its own plain-text handlers before it imports the application.
_UVICORN_LOGGER_NAMES = ("uvicorn", "uvicorn.error", "uvicorn.access")
# Other libraries quote data: slack_sdk a response's body, and discord.py a request's URL.
_LOGGERS_WITH_SAFE_TEXT = ("celery", "kombu", "uvicorn", "py.warnings")


def _redact_library_text(_: WrappedLogger, __: str, event_dict: EventDict) -> EventDict:
    """Replace a library's message with the line that logged it."""
    record: logging.LogRecord = event_dict["_record"]
    if not record.name.startswith(_LOGGERS_WITH_SAFE_TEXT):
        event_dict["event"] = "library_message"
        event_dict["source"] = f"{record.pathname}:{record.lineno}"
    return event_dict


def _describe_exception(error: BaseException) -> dict[str, Any]:
    description: dict[str, Any] = {
        "type": f"{type(error).__module__}.{type(error).__qualname__}",
        "frames": [
            f"{frame.f_code.co_filename}:{line_number} in {frame.f_code.co_name}"
            for frame, line_number in traceback.walk_tb(error.__traceback__)
        ],
    }
    if isinstance(error, psycopg.Error):
        description |= {"sqlstate": error.sqlstate, "constraint": error.diag.constraint_name}
    if isinstance(error, BaseExceptionGroup):
        description["members"] = [_describe_exception(member) for member in error.exceptions]
    return description


def _describe_exception_chain(error: BaseException | None) -> list[dict[str, Any]]:
    descriptions: list[dict[str, Any]] = []
    while error is not None and len(descriptions) <= MAX_CAUSE_COUNT:
        descriptions.append(_describe_exception(error))
        error = error.__cause__ or error.__context__
    return descriptions


def redact_exception(_: WrappedLogger, __: str, event_dict: EventDict) -> EventDict:
    """Replace `exc_info` with types and frames. An exception's text can quote any value."""
    exc_info = event_dict.pop("exc_info", None)
    if not exc_info:
        return event_dict
    if exc_info is True:
        exc_info = sys.exc_info()
    error = exc_info if isinstance(exc_info, BaseException) else exc_info[1]
    event_dict["exceptions"] = _describe_exception_chain(error)
    if not event_dict["_from_structlog"]:
        # Libraries repeat the exception's text in their message.
        event_dict["event"] = "unhandled_exception"
    return event_dict


def configure_logging(
    level: int = logging.INFO, *, exception_processor: Processor = redact_exception
) -> None:
    """`level` applies to this package. Below WARNING libraries log URLs, which contain tokens."""
    context_processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.stdlib.add_log_level,
        structlog.stdlib.add_logger_name,
        structlog.processors.TimeStamper(fmt="iso"),
    ]
    structlog.configure(
        processors=[
            structlog.stdlib.filter_by_level,
            *context_processors,
            structlog.stdlib.ProcessorFormatter.wrap_for_formatter,
        ],
        logger_factory=structlog.stdlib.LoggerFactory(),
    )
    handler = logging.StreamHandler()
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            foreign_pre_chain=[*context_processors, _redact_library_text],
            processors=[
                exception_processor,
                structlog.stdlib.ProcessorFormatter.remove_processors_meta,
                structlog.processors.JSONRenderer(),
            ],
        )
    )
    logging.basicConfig(handlers=[handler], level=logging.WARNING, force=True)
    logging.captureWarnings(True)
    logging.getLogger("whenabouts").setLevel(level)
    for name in _UVICORN_LOGGER_NAMES:
        uvicorn_logger = logging.getLogger(name)
        uvicorn_logger.handlers.clear()
        uvicorn_logger.setLevel(logging.WARNING)
        uvicorn_logger.propagate = True
