"""Keeps a connection's tokens valid, and reports when the provider no longer accepts them."""

from collections.abc import Callable
from datetime import timedelta
from typing import TypeVar

from sqlalchemy import select

from whenabouts.calendars.models import CalendarConnection
from whenabouts.calendars.notices import notify_needs_reauth
from whenabouts.providers.calendars.protocol import (
    AccessTokenRefusedError,
    CalendarProvider,
    Tokens,
)
from whenabouts.runtime.runtime import Runtime
from whenabouts.runtime.unit_of_work import UnitOfWork

ACCESS_TOKEN_EXPIRY_MARGIN = timedelta(minutes=2)

Result = TypeVar("Result")


def set_tokens(unit_of_work: UnitOfWork, connection: CalendarConnection, tokens: Tokens) -> None:
    cipher = unit_of_work.runtime.cipher
    connection.encrypted_refresh_token = cipher.encrypt(tokens.refresh_token)
    connection.encrypted_access_token = cipher.encrypt(tokens.access_token)
    connection.access_token_expires_at = unit_of_work.now + tokens.access_token_lifetime


def call_with_access_token(
    runtime: Runtime,
    provider: CalendarProvider,
    connection: CalendarConnection,
    call: Callable[[str], Result],
) -> Result:
    """Run `call` with the stored access token, or with a new one if that has expired.

    `connection` is detached. It is updated along with its row when the tokens change.
    """
    now = runtime.providers.clock.get_current_time()
    if now + ACCESS_TOKEN_EXPIRY_MARGIN < connection.access_token_expires_at:
        try:
            return call(runtime.cipher.decrypt(connection.encrypted_access_token))
        except AccessTokenRefusedError:
            pass

    tokens = provider.refresh_tokens(runtime.cipher.decrypt(connection.encrypted_refresh_token))
    # Committed before `call`, so that a rotated refresh token survives the call's failure.
    with UnitOfWork(runtime) as unit_of_work:
        if current := _lock_if_tokens_unchanged(unit_of_work, connection):
            set_tokens(unit_of_work, current, tokens)
            connection.encrypted_refresh_token = current.encrypted_refresh_token
    return call(tokens.access_token)


def record_refused_grant(unit_of_work: UnitOfWork, connection: CalendarConnection) -> None:
    """Set `needs_reauth` and tell the user, unless they know or have reconnected meanwhile."""
    current = _lock_if_tokens_unchanged(unit_of_work, connection)
    if current is not None and not current.needs_reauth:
        current.needs_reauth = True
        notify_needs_reauth(unit_of_work, current)


def _lock_if_tokens_unchanged(
    unit_of_work: UnitOfWork, connection: CalendarConnection
) -> CalendarConnection | None:
    current = unit_of_work.session.scalar(
        select(CalendarConnection).where(CalendarConnection.id == connection.id).with_for_update()
    )
    if current is None:
        return None
    # Key rotation changes the ciphertext of an unchanged token.
    decrypt = unit_of_work.runtime.cipher.decrypt
    is_unchanged = decrypt(current.encrypted_refresh_token) == decrypt(
        connection.encrypted_refresh_token
    )
    return current if is_unchanged else None
