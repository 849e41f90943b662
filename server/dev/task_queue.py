"""A task queue without workers, for seeding and tests."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from typing import NamedTuple

from whenabouts.application.worker import TASKS
from whenabouts.providers.clock import Clock
from whenabouts.runtime.runtime import Runtime
from whenabouts.runtime.task_queue import TaskName


class PendingTask(NamedTuple):
    due_time: datetime
    name: TaskName
    arguments: Sequence[str]


class ManualTaskQueue:
    """Holds tasks until `run_due_tasks` runs them in the calling thread."""

    def __init__(self, clock: Clock) -> None:
        self.pending_tasks: list[PendingTask] = []
        self._clock = clock

    def enqueue(self, name: TaskName, arguments: Sequence[str], delay_seconds: float) -> None:
        due_time = self._clock.get_current_time() + timedelta(seconds=delay_seconds)
        self.pending_tasks.append(PendingTask(due_time, name, arguments))

    def run_due_tasks(self, runtime: Runtime) -> None:
        """Run every due task in order, those that the tasks enqueue included."""
        definitions = {definition.name: definition for definition in TASKS}
        while task := self._find_due_task():
            self.pending_tasks.remove(task)
            definitions[task.name].run(runtime, *task.arguments)

    def _find_due_task(self) -> PendingTask | None:
        now = self._clock.get_current_time()
        return next((task for task in self.pending_tasks if task.due_time <= now), None)
