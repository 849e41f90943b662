"""Gives each HTTP request an id, and logs one line when it ends."""

import time
from uuid import uuid4

import structlog
from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from whenabouts.core.logging import HTTP_REQUEST_ID_KEY

logger = structlog.get_logger()


class RequestLoggingMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return
        request_id = uuid4().hex
        structlog.contextvars.bind_contextvars(**{HTTP_REQUEST_ID_KEY: request_id})
        start_time = time.perf_counter()
        status_code = 500

        async def send_with_request_id(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                MutableHeaders(scope=message)["X-Request-ID"] = request_id
            await send(message)

        try:
            await self._app(scope, receive, send_with_request_id)
        finally:
            # The route's name stands in for the URL, which can contain a guest's token.
            logger.info(
                "http_request",
                route=scope["route"].name if "route" in scope else None,
                status_code=status_code,
                duration_ms=round((time.perf_counter() - start_time) * 1000, 1),
            )
