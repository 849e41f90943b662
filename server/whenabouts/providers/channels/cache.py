"""Caches providers' answers in Redis, so that all processes together stay within a rate limit."""

from collections.abc import Callable
from datetime import timedelta
from typing import TypeVar

from pydantic import TypeAdapter
from redis import Redis

ValueT = TypeVar("ValueT")


class ResponseCache:
    def __init__(self, redis: Redis, key_prefix: str) -> None:
        self._redis = redis
        self._key_prefix = f"{key_prefix}:channels"

    def get_or_fetch(
        self,
        key: str,
        value_type: TypeAdapter[ValueT],
        lifetime: timedelta,
        fetch_value: Callable[[], ValueT],
    ) -> ValueT:
        redis_key = f"{self._key_prefix}:{key}"
        if (document := self._redis.get(redis_key)) is not None:
            return value_type.validate_json(document)
        value = fetch_value()
        self._redis.set(redis_key, value_type.dump_json(value), ex=lifetime)
        return value
