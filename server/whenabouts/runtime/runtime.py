"""The long-lived objects of one process."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import timedelta

from redis import Redis
from sqlalchemy.orm import Session, sessionmaker

from whenabouts.core.database import create_session_factory
from whenabouts.core.encryption import Cipher
from whenabouts.core.rate_limits import RateLimiter
from whenabouts.core.settings import Settings
from whenabouts.providers.registry import Providers
from whenabouts.runtime.task_queue import CeleryTaskQueue, TaskName, TaskQueue, create_celery

REDIS_TIMEOUT_SECONDS = 5


@dataclass(frozen=True)
class Runtime:
    settings: Settings
    providers: Providers
    session_factory: sessionmaker[Session]
    redis: Redis
    task_queue: TaskQueue
    cipher: Cipher
    rate_limiter: RateLimiter


@dataclass(frozen=True)
class TaskDefinition:
    """An idempotent function of the runtime and string ids. Beat runs it every `interval`."""

    name: TaskName
    run: Callable[..., None]
    interval: timedelta | None = None


def create_runtime(settings: Settings, providers: Providers) -> Runtime:
    cipher = Cipher(settings)
    return Runtime(
        settings=settings,
        providers=providers,
        session_factory=create_session_factory(settings),
        redis=Redis.from_url(settings.redis_url, socket_timeout=REDIS_TIMEOUT_SECONDS),
        task_queue=CeleryTaskQueue(create_celery(settings)),
        cipher=cipher,
        rate_limiter=RateLimiter(settings, cipher),
    )
