"""Reads the stored busy times of many users, for slot search."""

from collections.abc import Collection
from datetime import datetime, timedelta
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, select

from whenabouts.calendars.models import BusyBlock, CalendarConnection
from whenabouts.runtime.unit_of_work import UnitOfWork

MAX_BLOCK_AGE = timedelta(minutes=5)
SEARCH_GRACE_PERIOD = timedelta(seconds=30)
"""Blocks that were fresh when a search began still count as checked when it ends."""
RANGE_MARGIN = timedelta(hours=6)
"""Widens every range, since a slot and its buffer can reach beyond the range of its start."""

IS_ACTIVE = and_(CalendarConnection.included, ~CalendarConnection.needs_reauth)
"""Matches the connections whose blocks count as conflicts."""


class CalendarState(StrEnum):
    CONNECTED = "connected"
    NOT_CONNECTED = "not_connected"
    NOT_CHECKED = "not_checked"


def build_freshness_condition(now: datetime, end: datetime) -> ColumnElement[bool]:
    """Match the connections whose blocks are recent and cover the time up to `end`."""
    return and_(
        CalendarConnection.last_sync_at >= now - MAX_BLOCK_AGE,
        CalendarConnection.synced_until >= end + RANGE_MARGIN,
    ).is_(True)


def load_busy_intervals(
    unit_of_work: UnitOfWork, user_ids: Collection[UUID], start: datetime, end: datetime
) -> dict[UUID, list[tuple[datetime, datetime]]]:
    """Return each user's busy intervals near the range, in no order and possibly overlapping."""
    # One row of arrays for each user loads several times as fast as one row for each block.
    rows = unit_of_work.session.execute(
        select(
            CalendarConnection.user_id,
            func.array_agg(BusyBlock.start),
            func.array_agg(BusyBlock.end),
        )
        .join(BusyBlock, BusyBlock.calendar_connection_id == CalendarConnection.id)
        .where(
            CalendarConnection.user_id.in_(user_ids),
            IS_ACTIVE,
            BusyBlock.start < end + RANGE_MARGIN,
            BusyBlock.end > start - RANGE_MARGIN,
        )
        .group_by(CalendarConnection.user_id)
    )
    intervals = {user_id: list(zip(starts, ends, strict=True)) for user_id, starts, ends in rows}
    return {user_id: intervals.get(user_id, []) for user_id in user_ids}


def load_calendar_states(
    unit_of_work: UnitOfWork, user_ids: Collection[UUID], end: datetime
) -> dict[UUID, CalendarState]:
    """Return whether all of each user's included calendars have just been read up to `end`.

    The result describes this moment, so call it right after `refresh_stale_calendars`.
    """
    search_start = unit_of_work.now - SEARCH_GRACE_PERIOD
    is_checked = and_(IS_ACTIVE, build_freshness_condition(search_start, end))
    rows = unit_of_work.session.execute(
        select(CalendarConnection.user_id, func.bool_and(is_checked))
        .where(CalendarConnection.user_id.in_(user_ids), CalendarConnection.included)
        .group_by(CalendarConnection.user_id)
    )
    return dict.fromkeys(user_ids, CalendarState.NOT_CONNECTED) | {
        user_id: CalendarState.CONNECTED if are_all_checked else CalendarState.NOT_CHECKED
        for user_id, are_all_checked in rows
    }
