from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import Select, or_, select

from whenabouts.calendars.busy_blocks import IS_ACTIVE
from whenabouts.calendars.models import CalendarConnection
from whenabouts.calendars.sync import sync_calendar
from whenabouts.runtime.runtime import Runtime, TaskDefinition
from whenabouts.runtime.task_queue import TaskName
from whenabouts.runtime.unit_of_work import UnitOfWork

SYNC_INTERVAL = timedelta(minutes=15)


def _select_due_ids(now: datetime) -> Select[UUID]:
    started_at = CalendarConnection.sync_started_at
    return select(CalendarConnection.id).where(
        IS_ACTIVE, or_(started_at.is_(None), started_at <= now - SYNC_INTERVAL)
    )


def sync_calendar_if_due(runtime: Runtime, connection_id: str) -> None:
    """Check again, since a backlog in the queue can hold several tasks for one connection."""
    with UnitOfWork(runtime) as unit_of_work:
        due_id = unit_of_work.session.scalar(
            _select_due_ids(unit_of_work.now).where(CalendarConnection.id == UUID(connection_id))
        )
    if due_id is not None:
        sync_calendar(runtime, due_id)


def enqueue_due_syncs(runtime: Runtime) -> None:
    with UnitOfWork(runtime) as unit_of_work:
        due_ids = unit_of_work.session.scalars(_select_due_ids(unit_of_work.now)).all()
    for connection_id in due_ids:
        runtime.task_queue.enqueue(TaskName.SYNC_CALENDAR, [str(connection_id)], 0)


TASKS = [
    TaskDefinition(TaskName.SYNC_CALENDAR, sync_calendar_if_due),
    # Looking every minute spreads the syncs over `SYNC_INTERVAL`. In one burst they would delay
    # the messages that share their queue.
    TaskDefinition(TaskName.ENQUEUE_CALENDAR_SYNCS, enqueue_due_syncs, timedelta(minutes=1)),
]
