"""Turns every refusal into an `ErrorResponse`."""

from collections.abc import Mapping
from typing import Any

import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from redis import RedisError
from sqlalchemy.exc import OperationalError
from starlette.exceptions import HTTPException

from whenabouts.core.errors import (
    DomainError,
    InternalError,
    InvalidInputError,
    PayloadTooLargeError,
    ServiceUnavailableError,
)
from whenabouts.core.schemas import ErrorResponse

logger = structlog.get_logger()

_USER_MESSAGES_BY_ERROR_TYPE = {
    "missing": "This is needed.",
    "string_too_short": "This is needed.",
    "string_too_long": "Use at most {max_length} characters.",
    "too_short": "Add at least {min_length}.",
    "too_long": "Add at most {max_length}.",
    "greater_than_equal": "Use {ge} or more.",
    "less_than_equal": "Use {le} or less.",
    "multiple_of": "Use steps of {multiple_of}.",
    "value_error": "{error}",
}


def build_error_response(error: DomainError) -> JSONResponse:
    body = ErrorResponse(
        code=error.code,
        message=error.user_message,
        fields={error.field: error.user_message} if error.field else {},
        people=list(error.people),
    )
    return JSONResponse(body.model_dump(), error.status_code)


async def handle_unexpected_error(_: Request, __: Exception) -> JSONResponse:
    """The exception is raised again after this response, and uvicorn logs it."""
    return build_error_response(InternalError())


def _describe_violation(violation: Mapping[str, Any]) -> str:
    template = _USER_MESSAGES_BY_ERROR_TYPE.get(violation["type"], "That doesn’t look right.")
    return template.format_map({"error": violation["msg"], **violation.get("ctx", {})})


def register_error_handlers(api: FastAPI) -> None:
    @api.exception_handler(DomainError)
    async def handle_domain_error(_: Request, error: DomainError) -> JSONResponse:
        if isinstance(error, ServiceUnavailableError):
            logger.warning("service_unavailable", code=error.code, exc_info=error)
        return build_error_response(error)

    @api.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        # The first element of `loc` is the source: body, query or path.
        fields = {
            ".".join(map(str, violation["loc"][1:])) or "body": _describe_violation(violation)
            for violation in error.errors()
        }
        body = ErrorResponse(
            code=InvalidInputError.code, message=InvalidInputError.user_message, fields=fields
        )
        return JSONResponse(body.model_dump(), InvalidInputError.status_code)

    @api.exception_handler(PayloadTooLargeError.status_code)
    async def handle_oversized_body(_: Request, error: HTTPException) -> JSONResponse:
        return build_error_response(PayloadTooLargeError(user_message=error.detail))

    @api.exception_handler(HTTPException)
    async def handle_http_error(_: Request, error: HTTPException) -> JSONResponse:
        body = ErrorResponse(code=f"http_{error.status_code}", message=error.detail)
        return JSONResponse(body.model_dump(), error.status_code, error.headers)

    @api.exception_handler(OperationalError)
    @api.exception_handler(RedisError)
    async def handle_storage_error(_: Request, error: Exception) -> JSONResponse:
        logger.error("storage_unavailable", error_type=type(error).__name__)
        return build_error_response(ServiceUnavailableError())
