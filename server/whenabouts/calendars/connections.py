"""Creates, reads and changes a user's calendar connections."""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import select

from whenabouts.accounts.dependencies import DeletionPendingError
from whenabouts.accounts.models import User
from whenabouts.calendars.errors import ConnectionNotFoundError, UnknownCalendarError
from whenabouts.calendars.grants import set_tokens
from whenabouts.calendars.models import CalendarConnection
from whenabouts.calendars.selection import merge_calendars
from whenabouts.providers.calendars.protocol import CalendarAccount, CalendarProviderType, Tokens
from whenabouts.runtime.task_queue import TaskName
from whenabouts.runtime.unit_of_work import UnitOfWork


def list_connections(unit_of_work: UnitOfWork, user_id: UUID) -> Sequence[CalendarConnection]:
    return unit_of_work.session.scalars(
        select(CalendarConnection)
        .where(CalendarConnection.user_id == user_id)
        .order_by(CalendarConnection.created_at, CalendarConnection.account_label)
    ).all()


def load_connection(
    unit_of_work: UnitOfWork, user_id: UUID, connection_id: UUID, *, lock: bool = False
) -> CalendarConnection:
    """Read the row anew, since a sync changes it in a transaction of its own."""
    connection = unit_of_work.session.get(
        CalendarConnection, connection_id, populate_existing=True, with_for_update=lock
    )
    if connection is None or connection.user_id != user_id:
        raise ConnectionNotFoundError(f"connection_id={connection_id}")
    return connection


def save_connection(
    unit_of_work: UnitOfWork,
    user_id: UUID,
    provider_type: CalendarProviderType,
    account: CalendarAccount,
    tokens: Tokens,
    *,
    device_time_zone: str,
) -> UUID:
    """Store a new grant. An account that is connected already keeps its choice of calendars."""
    session = unit_of_work.session
    # Locks the user, so that two calls for one account cannot both insert and none can follow
    # the removal of the user's calendars by a deletion request.
    user = session.get_one(
        User, user_id, populate_existing=True, with_for_update={"key_share": True}
    )
    if user.deletion_requested_at is not None:
        raise DeletionPendingError(f"user_id={user_id}")

    identity = {"user_id": user_id, "provider": provider_type, "account_id": account.id}
    connection = session.scalar(select(CalendarConnection).filter_by(**identity).with_for_update())
    if connection is None:
        connection = CalendarConnection(**identity, calendars=[], created_at=unit_of_work.now)
    else:
        _invalidate_blocks(connection)

    connection.account_label = account.label
    connection.calendars = merge_calendars(connection.calendars, account.calendars)
    connection.device_time_zone = device_time_zone
    connection.needs_reauth = False
    connection.included = True
    set_tokens(unit_of_work, connection, tokens)
    session.add(connection)
    session.flush()
    return connection.id


def update_connection(
    unit_of_work: UnitOfWork,
    connection: CalendarConnection,
    *,
    included: bool | None,
    calendar_ids: Collection[str] | None,
) -> None:
    """Apply the values that are not None. The caller has locked `connection`."""
    if included is not None:
        connection.included = included
    if calendar_ids is not None and set(calendar_ids) != set(connection.calendar_ids):
        _select_calendars(connection, set(calendar_ids))
    unit_of_work.enqueue(TaskName.SYNC_CALENDAR, connection.id)


def _select_calendars(connection: CalendarConnection, calendar_ids: set[str]) -> None:
    if unknown_ids := calendar_ids - {calendar["id"] for calendar in connection.calendars}:
        raise UnknownCalendarError(f"unknown_id_count={len(unknown_ids)}")
    connection.calendars = [
        {**calendar, "is_selected": calendar["id"] in calendar_ids}
        for calendar in connection.calendars
    ]
    _invalidate_blocks(connection)


def _invalidate_blocks(connection: CalendarConnection) -> None:
    """Outdate the stored blocks and every running sync, and make a new sync due."""
    connection.synced_until = None
    connection.stored_sync_number = connection.started_sync_number
    connection.sync_state = None
    connection.sync_started_at = None
