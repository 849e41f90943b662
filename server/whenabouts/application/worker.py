"""Assembles the features' tasks into the Celery app that workers and beat run."""

from celery import Celery

from whenabouts.account_deletion import tasks as deletion_tasks
from whenabouts.accounts import tasks as account_tasks
from whenabouts.calendars import tasks as calendar_tasks
from whenabouts.conversations import tasks as conversation_tasks
from whenabouts.outbox import tasks as outbox_tasks
from whenabouts.runtime.runtime import Runtime, TaskDefinition
from whenabouts.runtime.task_queue import create_celery
from whenabouts.scheduling import tasks as scheduling_tasks

TASKS: list[TaskDefinition] = [
    *outbox_tasks.TASKS,
    *account_tasks.TASKS,
    *calendar_tasks.TASKS,
    *scheduling_tasks.TASKS,
    *conversation_tasks.TASKS,
    *deletion_tasks.TASKS,
]


def _register_task(celery: Celery, runtime: Runtime, task: TaskDefinition) -> None:
    @celery.task(name=task.name.value, shared=False)
    def run_task(*arguments: str) -> None:
        task.run(runtime, *arguments)


def create_worker(runtime: Runtime) -> Celery:
    celery = create_celery(runtime.settings)
    for task in TASKS:
        _register_task(celery, runtime, task)
    celery.conf.beat_schedule = {
        task.name.value: {
            "task": task.name.value,
            "schedule": task.interval,
            # A run that waited for a whole interval is superseded by the next one.
            "options": {"expires": task.interval.total_seconds()},
        }
        for task in TASKS
        if task.interval
    }
    return celery
