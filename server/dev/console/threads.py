"""The console's messages. They are in Redis, because the API and the workers share them."""

import time
from datetime import datetime
from enum import StrEnum
from typing import Literal, cast
from uuid import uuid4

from pydantic import Field
from redis import Redis

from whenabouts.core.schemas import ApiModel
from whenabouts.core.settings import Settings
from whenabouts.providers.clock import Clock

MAX_LISTED_THREADS = 200


class ThreadChannel(StrEnum):
    SMS = "sms"
    SLACK = "slack"
    DISCORD = "discord"
    MAIL = "mail"


class ConsoleMessage(ApiModel):
    id: str = Field(default_factory=lambda: uuid4().hex)
    channel: ThreadChannel
    handle: str
    direction: Literal["inbound", "outbound"]
    """As the service sees it: an outbound message goes to `handle`."""
    subject: str | None
    text: str
    sent_at: datetime


class ThreadStore:
    def __init__(self, settings: Settings, clock: Clock) -> None:
        self._redis = Redis.from_url(settings.redis_url)
        self._index_key = f"{settings.redis_key_prefix}:console"
        self._clock = clock

    def append_message(
        self,
        channel: ThreadChannel,
        handle: str,
        direction: Literal["inbound", "outbound"],
        text: str,
        subject: str | None = None,
    ) -> ConsoleMessage:
        message = ConsoleMessage(
            channel=channel,
            handle=handle,
            direction=direction,
            subject=subject,
            text=text,
            sent_at=self._clock.get_current_time(),
        )
        key = self._build_key(channel, handle)
        pipeline = self._redis.pipeline()
        pipeline.rpush(key, message.model_dump_json())
        pipeline.zadd(self._index_key, {key: time.time()})
        pipeline.execute()
        return message

    def list_messages(self, channel: ThreadChannel, handle: str) -> list[ConsoleMessage]:
        documents = self._redis.lrange(self._build_key(channel, handle), 0, -1)
        return [ConsoleMessage.model_validate_json(document) for document in documents]

    def list_last_messages(self) -> list[ConsoleMessage]:
        """Return the last message of each thread, the most recent first."""
        keys = cast(list[bytes], self._redis.zrevrange(self._index_key, 0, MAX_LISTED_THREADS - 1))
        pipeline = self._redis.pipeline()
        for key in keys:
            pipeline.lindex(key, -1)
        return [ConsoleMessage.model_validate_json(document) for document in pipeline.execute()]

    def _build_key(self, channel: ThreadChannel, handle: str) -> str:
        return f"{self._index_key}:{channel}:{handle}"
