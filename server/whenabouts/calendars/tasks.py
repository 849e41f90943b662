"""The periodic sync. It shares its worker with messages, and must never keep them waiting.

A batch that cannot run now is dropped instead of waiting in the queue. Its connections stay due,
so the next poll enqueues them again.
"""

from collections.abc import Sequence
from datetime import datetime, timedelta
from threading import BoundedSemaphore
from uuid import UUID

import structlog
from sqlalchemy import Select, or_, select

from whenabouts.calendars.busy_blocks import IS_ACTIVE
from whenabouts.calendars.models import CalendarConnection
from whenabouts.calendars.sync import sync_calendar
from whenabouts.runtime.runtime import Runtime, TaskDefinition
from whenabouts.runtime.task_queue import TaskName
from whenabouts.runtime.unit_of_work import UnitOfWork

SYNC_INTERVAL = timedelta(minutes=15)
POLL_INTERVAL = timedelta(seconds=10)
BATCH_DURATION = timedelta(seconds=9)
"""A batch starts no sync after this long, so that its thread is free for the next poll."""
BATCH_SIZE = 100
MAX_BATCHES_PER_PROCESS = 4
"""Half of a worker's threads."""
MAX_BATCHES_PER_POLL = 64
"""Enough for 16 workers, and few enough that dropping the surplus delays no message."""

logger = structlog.get_logger()

_batch_semaphore = BoundedSemaphore(MAX_BATCHES_PER_PROCESS)


def enqueue_due_syncs(runtime: Runtime) -> None:
    """Enqueue the due connections in batches, the most overdue first."""
    with UnitOfWork(runtime) as unit_of_work:
        due_ids = unit_of_work.session.scalars(
            _select_due_ids(unit_of_work.now)
            .order_by(CalendarConnection.sync_started_at.nulls_first())
            .limit(MAX_BATCHES_PER_POLL * BATCH_SIZE)
        ).all()
        for index in range(0, len(due_ids), BATCH_SIZE):
            unit_of_work.enqueue(TaskName.SYNC_CALENDAR, *due_ids[index : index + BATCH_SIZE])


def sync_due_calendars(runtime: Runtime, *connection_ids: str) -> None:
    """Sync a batch, unless this process already runs `MAX_BATCHES_PER_PROCESS` of them."""
    if not _batch_semaphore.acquire(blocking=False):
        return
    try:
        _sync_batch(runtime, connection_ids)
    finally:
        _batch_semaphore.release()


def _sync_batch(runtime: Runtime, connection_ids: Sequence[str]) -> None:
    clock = runtime.providers.clock
    deadline = clock.get_current_time() + BATCH_DURATION
    for connection_id in connection_ids:
        if clock.get_current_time() >= deadline:
            return
        # A search or another batch may have synced it since the poll.
        if _is_due(runtime, UUID(connection_id)):
            try:
                sync_calendar(runtime, UUID(connection_id))
            except Exception as error:  # One failing connection must not block the others.
                logger.error("calendar_job_failed", connection_id=connection_id, exc_info=error)


def _is_due(runtime: Runtime, connection_id: UUID) -> bool:
    with UnitOfWork(runtime) as unit_of_work:
        query = _select_due_ids(unit_of_work.now).where(CalendarConnection.id == connection_id)
        return unit_of_work.session.scalar(query) is not None


def _select_due_ids(now: datetime) -> Select[UUID]:
    started_at = CalendarConnection.sync_started_at
    return select(CalendarConnection.id).where(
        IS_ACTIVE, or_(started_at.is_(None), started_at <= now - SYNC_INTERVAL)
    )


TASKS = [
    TaskDefinition(TaskName.SYNC_CALENDAR, sync_due_calendars),
    TaskDefinition(TaskName.ENQUEUE_CALENDAR_SYNCS, enqueue_due_syncs, POLL_INTERVAL),
]
