"""One transaction, with the tasks and events that follow its commit."""

from collections.abc import Iterable
from types import TracebackType
from typing import NamedTuple, Self
from uuid import UUID

import structlog
from kombu.exceptions import OperationalError as BrokerError
from redis import RedisError

from whenabouts.core.events import Event, EventEnvelope, build_event_topic
from whenabouts.runtime.runtime import Runtime
from whenabouts.runtime.task_queue import TaskName

logger = structlog.get_logger()


class _PendingTask(NamedTuple):
    name: TaskName
    arguments: tuple[str, ...]
    delay_seconds: float


class UnitOfWork:
    """Commits when its `with` block ends, and rolls back if the block raises.

    Service functions take one and never commit. A write that must survive a refusal opens a
    second one: `with UnitOfWork(unit_of_work.runtime) as separate_unit`.
    """

    def __init__(self, runtime: Runtime) -> None:
        self.runtime = runtime
        self.settings = runtime.settings
        self.providers = runtime.providers
        self.session = runtime.session_factory()
        self.now = runtime.providers.clock.get_current_time()
        self._tasks: list[_PendingTask] = []
        self._envelopes: list[EventEnvelope] = []

    def enqueue(self, name: TaskName, *arguments: str | UUID, delay_seconds: float = 0) -> None:
        """Enqueue a task once, after the commit. `arguments` are ids, never handles or text."""
        self._tasks.append(_PendingTask(name, tuple(map(str, arguments)), delay_seconds))

    def publish(self, user_ids: Iterable[UUID], event: Event) -> None:
        """Send `event` to the sockets of `user_ids` after the commit."""
        self._envelopes.append(EventEnvelope(user_ids=list(user_ids), event=event))

    def __enter__(self) -> Self:
        return self

    def __exit__(
        self,
        error_type: type[BaseException] | None,
        error: BaseException | None,
        traceback: TracebackType | None,
    ) -> None:
        with self.session:
            if error is not None:
                return
            self.session.commit()
        self._dispatch_side_effects()

    def _dispatch_side_effects(self) -> None:
        try:
            pipeline = self.runtime.redis.pipeline(transaction=False)
            for envelope in self._envelopes:
                pipeline.publish(build_event_topic(self.settings), envelope.model_dump_json())
            pipeline.execute()
            for task in dict.fromkeys(self._tasks):
                self.runtime.task_queue.enqueue(*task)
        except (RedisError, BrokerError):
            # The write is committed, so the caller must see success. Beat re-enqueues the
            # tasks from their rows, and the app refetches when its socket reconnects.
            logger.warning("side_effects_not_dispatched", task_count=len(self._tasks))
