"""One socket's queue, which keeps a slow client from delaying the others."""

import asyncio
from enum import IntEnum
from uuid import UUID

MAX_QUEUED_FRAME_COUNT = 256


class CloseCode(IntEnum):
    UNAUTHENTICATED = 4401
    """The app signs out."""
    HANDSHAKE_FAILED = 4400
    """The first frame was late or malformed, which says nothing about the session."""
    TRY_AGAIN_LATER = 1013
    """Events may have been lost, so the app reconnects and refetches."""


class Subscriber:
    def __init__(self, user_id: UUID, session_id: UUID) -> None:
        self.user_id = user_id
        self.session_id = session_id
        self.frames: asyncio.Queue[str] = asyncio.Queue(MAX_QUEUED_FRAME_COUNT)
        self.close_code: asyncio.Future[CloseCode | None] = asyncio.Future()

    def queue_frame(self, frame: str) -> None:
        if self.frames.full():
            self.close(CloseCode.TRY_AGAIN_LATER)
        if not self.close_code.done():
            self.frames.put_nowait(frame)

    def close(self, code: CloseCode | None) -> None:
        """`code` is None when the client has already disconnected."""
        if not self.close_code.done():
            self.close_code.set_result(code)
