"""Connects an account through its provider's OAuth flow."""

from uuid import UUID

import structlog

from whenabouts.accounts.oauth import consume_oauth_attempt, start_oauth_attempt
from whenabouts.calendars.connections import save_connection
from whenabouts.calendars.errors import (
    AuthorizationRefusedError,
    PermissionMissingError,
    ProviderNotConfiguredError,
    ProviderUnreachableError,
)
from whenabouts.providers.calendars.protocol import (
    CalendarProvider,
    CalendarProviderType,
    GrantRefusedError,
    MissingScopeError,
    ProviderUnavailableError,
)
from whenabouts.runtime.unit_of_work import UnitOfWork

logger = structlog.get_logger()


def start_authorization(
    unit_of_work: UnitOfWork, user_id: UUID, provider_type: CalendarProviderType, return_url: str
) -> str:
    """Return the URL of the provider's consent page."""
    provider = _get_provider(unit_of_work, provider_type)
    attempt = start_oauth_attempt(
        unit_of_work, user_id, purpose=provider_type, return_url=return_url
    )
    return provider.build_authorization_url(
        state=attempt.state, redirect_uri=attempt.redirect_uri, code_verifier=attempt.code_verifier
    )


def complete_authorization(
    unit_of_work: UnitOfWork,
    user_id: UUID,
    provider_type: CalendarProviderType,
    *,
    code: str,
    state: str,
    device_time_zone: str,
) -> UUID:
    """Return the id of the new or repaired connection."""
    provider = _get_provider(unit_of_work, provider_type)
    attempt = consume_oauth_attempt(unit_of_work, user_id, purpose=provider_type, state=state)
    try:
        tokens = provider.exchange_code(
            code=code, redirect_uri=attempt.redirect_uri, code_verifier=attempt.code_verifier
        )
        account = provider.fetch_account(tokens.access_token)
    except MissingScopeError as error:
        raise PermissionMissingError(str(error)) from None
    except GrantRefusedError as error:
        raise AuthorizationRefusedError(str(error)) from None
    except ProviderUnavailableError as error:
        logger.warning("calendar_not_connected", provider=provider_type, error=repr(error))
        raise ProviderUnreachableError(str(error)) from None
    return save_connection(
        unit_of_work, user_id, provider_type, account, tokens, device_time_zone=device_time_zone
    )


def _get_provider(
    unit_of_work: UnitOfWork, provider_type: CalendarProviderType
) -> CalendarProvider:
    provider = unit_of_work.providers.calendars.get(provider_type)
    if provider is None:
        raise ProviderNotConfiguredError(f"provider={provider_type} has no credentials")
    return provider
