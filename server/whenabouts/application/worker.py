"""Assembles the features' tasks into the Celery app that workers and beat run."""

import time
from typing import Any

import structlog
from celery import Celery, signals

from whenabouts.account_deletion import tasks as deletion_tasks
from whenabouts.accounts import tasks as account_tasks
from whenabouts.application.startup import prepare_process
from whenabouts.calendars import tasks as calendar_tasks
from whenabouts.conversations import tasks as conversation_tasks
from whenabouts.core.logging import HTTP_REQUEST_ID_KEY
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

logger = structlog.get_logger()


@signals.setup_logging.connect
def keep_logging_configuration(**_: Any) -> None:
    """Celery replaces the entry's logging configuration unless this signal has a receiver."""


@signals.worker_init.connect
def prepare_worker_process(**_: Any) -> None:
    prepare_process()


def _run_and_log(runtime: Runtime, task: TaskDefinition, arguments: tuple[str, ...]) -> None:
    start_time = time.perf_counter()
    try:
        task.run(runtime, *arguments)
    except Exception as error:
        # Celery keeps no result and retries nothing; beat re-enqueues the work from its row.
        logger.error("task_failed", arguments=arguments, exc_info=error)
    else:
        duration_ms = round((time.perf_counter() - start_time) * 1000, 1)
        logger.info("task_finished", duration_ms=duration_ms)


def _register_task(celery: Celery, runtime: Runtime, task: TaskDefinition) -> None:
    @celery.task(name=task.name.value, shared=False)
    def run_task(*arguments: str) -> None:
        # The header names the HTTP request that caused the task, also through earlier tasks.
        headers = run_task.request.headers or {}
        with structlog.contextvars.bound_contextvars(
            task=task.name.value,
            task_id=run_task.request.id,
            **{HTTP_REQUEST_ID_KEY: headers.get(HTTP_REQUEST_ID_KEY)},
        ):
            _run_and_log(runtime, task, arguments)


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
