"""Limits against abuse, counted in Redis so that every process shares them."""

import limits
from limits.storage import RedisStorage
from limits.strategies import MovingWindowRateLimiter

from whenabouts.core.encryption import Cipher
from whenabouts.core.errors import RateLimitExceededError
from whenabouts.core.settings import Settings


class RateLimiter:
    def __init__(self, settings: Settings, cipher: Cipher) -> None:
        storage = RedisStorage(settings.redis_url, key_prefix=f"{settings.redis_key_prefix}:limits")
        self._limiter = MovingWindowRateLimiter(storage)
        self._cipher = cipher

    def consume(
        self, limit: str, *, scope: str, key: str, user_message: str, cost: int = 1
    ) -> None:
        """Count `cost` uses by `key`, or raise if that exceeds `limit` (such as "5/hour")."""
        if not self._limiter.hit(
            limits.parse(limit), scope, self._cipher.compute_hash(key), cost=cost
        ):
            raise RateLimitExceededError(
                f"scope={scope} exceeds {limit}", user_message=user_message
            )
