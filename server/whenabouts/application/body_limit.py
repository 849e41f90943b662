"""Refuses an oversized request body without reading the rest of it."""

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from whenabouts.application.error_handlers import build_error_response
from whenabouts.core.errors import PayloadTooLargeError
from whenabouts.core.settings import Settings

PHOTO_UPLOAD_PATH = "/account/photo"


class BodyLimitMiddleware:
    """Unlike Starlette's limit, which answers in plain text, this ends in an `ErrorResponse`."""

    def __init__(self, app: ASGIApp, settings: Settings) -> None:
        self._app = app
        self._settings = settings

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return
        max_bytes, user_message = self._get_limit(scope["path"])
        if int(Headers(scope=scope).get("content-length", 0)) > max_bytes:
            response = build_error_response(PayloadTooLargeError(user_message=user_message))
            await response(scope, receive, send)
            return
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            message = await receive()
            received_bytes += len(message.get("body", b""))
            if received_bytes > max_bytes:
                # FastAPI turns any other exception during body parsing into a 400.
                raise HTTPException(PayloadTooLargeError.status_code, user_message)
            return message

        await self._app(scope, receive_within_limit, send)

    def _get_limit(self, path: str) -> tuple[int, str]:
        settings = self._settings
        if path == PHOTO_UPLOAD_PATH:
            # `max_body_bytes` leaves room for the multipart framing around the photo.
            return (
                settings.max_photo_bytes + settings.max_body_bytes,
                f"Photos can be up to {settings.max_photo_bytes // 2**20} MB.",
            )
        return settings.max_body_bytes, PayloadTooLargeError.user_message
