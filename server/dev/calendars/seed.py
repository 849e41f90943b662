"""Connects a stand-in account without its consent page, for demo data."""

from uuid import UUID

from dev.calendars.accounts import ACCOUNTS_BY_ADDRESS
from whenabouts.calendars.connections import save_connection
from whenabouts.calendars.sync import sync_calendar
from whenabouts.runtime.runtime import Runtime
from whenabouts.runtime.unit_of_work import UnitOfWork


def connect_stand_in_calendar(
    runtime: Runtime, user_id: UUID, address: str, time_zone: str = "America/New_York"
) -> UUID:
    """Connect and sync the account at `address` for a committed user. Return the connection id."""
    provider_type = ACCOUNTS_BY_ADDRESS[address].provider
    provider = runtime.providers.calendars[provider_type]
    tokens = provider.exchange_code(code=address, redirect_uri="", code_verifier="")
    account = provider.fetch_account(tokens.access_token)
    with UnitOfWork(runtime) as unit_of_work:
        connection_id = save_connection(
            unit_of_work, user_id, provider_type, account, tokens, device_time_zone=time_zone
        )
    sync_calendar(runtime, connection_id)
    return connection_id
