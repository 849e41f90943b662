"""Removes connections with their tokens and blocks, and revokes their grants."""

from functools import partial
from uuid import UUID

import structlog
from sqlalchemy import ColumnElement, delete, exists, select

from whenabouts.calendars.models import CalendarConnection
from whenabouts.calendars.parallel import run_in_parallel
from whenabouts.providers.calendars.protocol import CalendarProviderError
from whenabouts.runtime.runtime import Runtime
from whenabouts.runtime.unit_of_work import UnitOfWork

REVOCATION_TIMEOUT_SECONDS = 2

logger = structlog.get_logger()


def remove_connection(unit_of_work: UnitOfWork, user_id: UUID, connection_id: UUID) -> None:
    _remove_connections(
        unit_of_work, CalendarConnection.user_id == user_id, CalendarConnection.id == connection_id
    )


def remove_user_calendars(unit_of_work: UnitOfWork, user_id: UUID) -> None:
    _remove_connections(unit_of_work, CalendarConnection.user_id == user_id)


def _remove_connections(unit_of_work: UnitOfWork, *conditions: ColumnElement[bool]) -> None:
    connections = unit_of_work.session.scalars(
        delete(CalendarConnection).where(*conditions).returning(CalendarConnection)
    ).all()
    run_in_parallel(
        [
            partial(revoke_grant, unit_of_work.runtime, connection)
            for connection in connections
            if not _is_account_connected(unit_of_work, connection)
        ],
        timeout_seconds=REVOCATION_TIMEOUT_SECONDS,
    )


def _is_account_connected(unit_of_work: UnitOfWork, removed: CalendarConnection) -> bool:
    """Revoking ends an account's whole grant, which another user's connection may rely on."""
    has_connection = exists().where(
        CalendarConnection.provider == removed.provider,
        CalendarConnection.account_id == removed.account_id,
        ~CalendarConnection.needs_reauth,
    )
    return unit_of_work.session.execute(select(has_connection)).scalar_one()


def revoke_grant(runtime: Runtime, connection: CalendarConnection) -> None:
    provider = runtime.providers.calendars.get(connection.provider)
    if provider is None:
        return
    try:
        provider.revoke_grant(runtime.cipher.decrypt(connection.encrypted_refresh_token))
    except CalendarProviderError as error:
        logger.warning(
            "calendar_grant_not_revoked", provider=connection.provider, error=repr(error)
        )
