"""Copies busy times from the providers into `BusyBlock` rows.

A sync holds no transaction while it calls the provider, so syncs of one connection can overlap.
Each takes a number when it starts, and the result with the highest number is the one kept.
"""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import partial
from uuid import UUID
from zoneinfo import ZoneInfo

import structlog
from sqlalchemy import delete, insert, select, update

from whenabouts.accounts.models import User
from whenabouts.calendars.busy_blocks import IS_ACTIVE, RANGE_MARGIN, build_freshness_condition
from whenabouts.calendars.grants import call_with_access_token, record_refused_grant
from whenabouts.calendars.models import BusyBlock, CalendarConnection, StoredCalendar, SyncState
from whenabouts.calendars.parallel import run_in_parallel
from whenabouts.calendars.selection import merge_calendars
from whenabouts.profiles.models import Profile
from whenabouts.providers.calendars.protocol import (
    CalendarProvider,
    CalendarProviderError,
    GrantRefusedError,
    ProviderUnavailableError,
    TimeRange,
)
from whenabouts.runtime.runtime import Runtime
from whenabouts.runtime.task_queue import TaskName
from whenabouts.runtime.unit_of_work import UnitOfWork
from whenabouts.slot_search import merge_intervals

DEFAULT_HORIZON = timedelta(days=62)

logger = structlog.get_logger()


@dataclass(frozen=True)
class _SyncAttempt:
    connection: CalendarConnection
    """Detached, with the values that it had when the attempt started."""
    started_at: datetime
    time_range: TimeRange
    time_zone: ZoneInfo


@dataclass(frozen=True)
class _SyncResult:
    account_label: str
    calendars: list[StoredCalendar]
    busy_ranges: list[tuple[datetime, datetime]]


def refresh_stale_calendars(
    unit_of_work: UnitOfWork, user_ids: Collection[UUID], end: datetime
) -> None:
    """Sync the users' calendars that are stale or not covered up to `end`, in parallel.

    The syncs commit by themselves, so call this before `unit_of_work` locks a user. A sync that
    exceeds `calendar_refresh_timeout_seconds` continues after this function has returned.
    """
    stale_ids = unit_of_work.session.scalars(
        select(CalendarConnection.id).where(
            CalendarConnection.user_id.in_(user_ids),
            IS_ACTIVE,
            ~build_freshness_condition(unit_of_work.now, end),
        )
    )
    run_in_parallel(
        [
            partial(sync_calendar, unit_of_work.runtime, connection_id, end + RANGE_MARGIN)
            for connection_id in stale_ids
        ],
        timeout_seconds=unit_of_work.settings.calendar_refresh_timeout_seconds,
    )


def sync_calendar_now(unit_of_work: UnitOfWork, connection_id: UUID) -> None:
    """Sync a committed connection. The wait is bounded as in `refresh_stale_calendars`."""
    run_in_parallel(
        [partial(sync_calendar, unit_of_work.runtime, connection_id)],
        timeout_seconds=unit_of_work.settings.calendar_refresh_timeout_seconds,
    )


def sync_calendar(
    runtime: Runtime, connection_id: UUID, required_until: datetime | None = None
) -> None:
    """Replace the connection's blocks, or record why they could not be read."""
    with UnitOfWork(runtime) as unit_of_work:
        attempt = _start_attempt(unit_of_work, connection_id, required_until)
    if attempt is None:
        return

    try:
        result = _fetch_result(runtime, attempt)
    except CalendarProviderError as error:
        logger.warning("calendar_sync_failed", connection_id=str(connection_id), error=repr(error))
        with UnitOfWork(runtime) as unit_of_work:
            if isinstance(error, GrantRefusedError):
                record_refused_grant(unit_of_work, attempt.connection)
            _finish_attempt(unit_of_work, attempt, SyncState.FAILED)
    else:
        with UnitOfWork(runtime) as unit_of_work:
            _store_result(unit_of_work, attempt, result)
            _finish_attempt(unit_of_work, attempt, SyncState.SUCCEEDED)


def _start_attempt(
    unit_of_work: UnitOfWork, connection_id: UUID, required_until: datetime | None
) -> _SyncAttempt | None:
    session, now = unit_of_work.session, unit_of_work.now
    connection = session.get(CalendarConnection, connection_id, with_for_update=True)
    if connection is None or connection.needs_reauth:
        return None

    end = max(now + DEFAULT_HORIZON, connection.required_until or now, required_until or now)
    connection.required_until = end
    connection.started_sync_number += 1
    connection.sync_state = SyncState.RUNNING
    connection.sync_started_at = now

    profile_time_zone = session.scalar(
        select(Profile.time_zone)
        .join(User, User.default_profile_id == Profile.id)
        .where(User.id == connection.user_id)
    )
    return _SyncAttempt(
        connection=connection,
        started_at=now,
        time_range=TimeRange(now - RANGE_MARGIN, end),
        time_zone=ZoneInfo(profile_time_zone or connection.device_time_zone),
    )


def _fetch_result(runtime: Runtime, attempt: _SyncAttempt) -> _SyncResult:
    provider = runtime.providers.calendars.get(attempt.connection.provider)
    if provider is None:
        raise ProviderUnavailableError(f"provider={attempt.connection.provider} has no credentials")
    return call_with_access_token(
        runtime, provider, attempt.connection, partial(_read_account, provider, attempt)
    )


def _read_account(
    provider: CalendarProvider, attempt: _SyncAttempt, access_token: str
) -> _SyncResult:
    account = provider.fetch_account(access_token)
    calendars = merge_calendars(attempt.connection.calendars, account.calendars)
    calendar_ids = [calendar["id"] for calendar in calendars if calendar["is_selected"]]
    busy_ranges = provider.fetch_busy_ranges(
        access_token, calendar_ids, attempt.time_range, attempt.time_zone
    )
    return _SyncResult(account.label, calendars, merge_intervals(busy_ranges))


def _store_result(unit_of_work: UnitOfWork, attempt: _SyncAttempt, result: _SyncResult) -> None:
    session = unit_of_work.session
    sync_number = attempt.connection.started_sync_number
    connection = session.get(CalendarConnection, attempt.connection.id, with_for_update=True)
    if connection is None or connection.stored_sync_number >= sync_number:
        return

    connection.stored_sync_number = sync_number
    connection.last_sync_at = attempt.started_at
    connection.synced_until = attempt.time_range.end
    connection.account_label = result.account_label
    connection.calendars = result.calendars
    unit_of_work.enqueue(TaskName.RANK_USER_REQUESTS, connection.user_id)
    _replace_blocks(unit_of_work, connection, set(result.busy_ranges))


def _replace_blocks(
    unit_of_work: UnitOfWork,
    connection: CalendarConnection,
    busy_ranges: set[tuple[datetime, datetime]],
) -> None:
    """Write only the differences, since most syncs change few blocks or none."""
    session, is_owned = unit_of_work.session, BusyBlock.calendar_connection_id == connection.id
    rows = session.execute(select(BusyBlock.start, BusyBlock.end).where(is_owned))
    stored_ranges = {(start, end) for start, end in rows}
    if outdated_starts := [start for start, _ in stored_ranges - busy_ranges]:
        session.execute(delete(BusyBlock).where(is_owned, BusyBlock.start.in_(outdated_starts)))
    if new_ranges := busy_ranges - stored_ranges:
        owner = {"calendar_connection_id": connection.id, "user_id": connection.user_id}
        session.execute(
            insert(BusyBlock), [owner | {"start": start, "end": end} for start, end in new_ranges]
        )


def _finish_attempt(unit_of_work: UnitOfWork, attempt: _SyncAttempt, state: SyncState) -> None:
    unit_of_work.session.execute(
        update(CalendarConnection)
        .where(
            CalendarConnection.id == attempt.connection.id,
            CalendarConnection.started_sync_number == attempt.connection.started_sync_number,
        )
        .values(sync_state=state)
    )
