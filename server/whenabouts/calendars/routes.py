from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from whenabouts.accounts.dependencies import CurrentUser
from whenabouts.accounts.oauth_schemas import OAuthAuthorization, OAuthStart
from whenabouts.calendars.authorization import complete_authorization, start_authorization
from whenabouts.calendars.connections import list_connections, load_connection, update_connection
from whenabouts.calendars.removal import remove_connection
from whenabouts.calendars.schemas import (
    CalendarAuthorizationCompletion,
    CalendarConnectionResponse,
    CalendarConnectionUpdate,
)
from whenabouts.calendars.sync import sync_calendar_now
from whenabouts.providers.calendars.protocol import CalendarProviderType
from whenabouts.runtime.dependencies import UnitOfWorkDependency
from whenabouts.runtime.unit_of_work import UnitOfWork

router = APIRouter(prefix="/calendars", tags=["calendars"])


@router.get("")
def list_calendar_connections(
    unit_of_work: UnitOfWorkDependency, user: CurrentUser
) -> list[CalendarConnectionResponse]:
    return [
        CalendarConnectionResponse.from_connection(connection, unit_of_work.now)
        for connection in list_connections(unit_of_work, user.id)
    ]


@router.post("/oauth/{provider}/start")
def start_calendar_authorization(
    provider: CalendarProviderType,
    body: OAuthStart,
    unit_of_work: UnitOfWorkDependency,
    user: CurrentUser,
) -> OAuthAuthorization:
    url = start_authorization(unit_of_work, user.id, provider, body.return_url)
    return OAuthAuthorization(authorization_url=url)


@router.post("/oauth/{provider}/complete")
def complete_calendar_authorization(
    provider: CalendarProviderType,
    body: CalendarAuthorizationCompletion,
    unit_of_work: UnitOfWorkDependency,
    user: CurrentUser,
) -> CalendarConnectionResponse:
    """Connect the account, or repair its connection, and sync it."""
    # Committed first, because the sync reads the connection in a transaction of its own.
    with UnitOfWork(unit_of_work.runtime) as separate_unit:
        connection_id = complete_authorization(
            separate_unit,
            user.id,
            provider,
            code=body.code,
            state=body.state,
            device_time_zone=body.time_zone,
        )
    return _sync_and_reload(unit_of_work, user.id, connection_id)


@router.patch("/{connection_id}")
def update_calendar_connection(
    connection_id: UUID,
    body: CalendarConnectionUpdate,
    unit_of_work: UnitOfWorkDependency,
    user: CurrentUser,
) -> CalendarConnectionResponse:
    connection = load_connection(unit_of_work, user.id, connection_id, lock=True)
    update_connection(
        unit_of_work, connection, included=body.included, calendar_ids=body.calendar_ids
    )
    return CalendarConnectionResponse.from_connection(connection, unit_of_work.now)


@router.post("/{connection_id}/sync")
def sync_calendar_connection(
    connection_id: UUID, unit_of_work: UnitOfWorkDependency, user: CurrentUser
) -> CalendarConnectionResponse:
    """Sync now. With a slow provider the status is `syncing`, and the sync continues."""
    load_connection(unit_of_work, user.id, connection_id)
    unit_of_work.runtime.rate_limiter.consume(
        unit_of_work.settings.calendar_syncs_per_connection_limit,
        scope="calendar_sync",
        key=str(connection_id),
        user_message="This calendar was just synced. Please try again in a minute.",
    )
    return _sync_and_reload(unit_of_work, user.id, connection_id)


@router.delete("/{connection_id}", status_code=HTTPStatus.NO_CONTENT)
def remove_calendar_connection(
    connection_id: UUID, unit_of_work: UnitOfWorkDependency, user: CurrentUser
) -> None:
    """Succeeds also when the caller has no such connection, so that it can be repeated."""
    remove_connection(unit_of_work, user.id, connection_id)


def _sync_and_reload(
    unit_of_work: UnitOfWork, user_id: UUID, connection_id: UUID
) -> CalendarConnectionResponse:
    sync_calendar_now(unit_of_work, connection_id)
    connection = load_connection(unit_of_work, user_id, connection_id)
    return CalendarConnectionResponse.from_connection(connection, unit_of_work.now)
