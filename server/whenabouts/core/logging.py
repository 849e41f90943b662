"""Structured logs: one JSON object a line."""

import logging

import structlog

# At INFO these write URLs, which contain guests' tokens and providers' identifiers.
_LOGGERS_WITH_URLS = ("uvicorn.access", "httpx", "httpcore")


def configure_logging(level: int = logging.INFO) -> None:
    context_processors: list[structlog.typing.Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.stdlib.add_log_level,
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
            foreign_pre_chain=context_processors,
            processors=[
                structlog.stdlib.ProcessorFormatter.remove_processors_meta,
                structlog.processors.format_exc_info,
                structlog.processors.JSONRenderer(),
            ],
        )
    )
    logging.basicConfig(handlers=[handler], level=level, force=True)
    for name in _LOGGERS_WITH_URLS:
        logging.getLogger(name).setLevel(logging.WARNING)
