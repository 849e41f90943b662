"""The OAuth authorization code flow with PKCE, which Google and Microsoft share."""

from collections.abc import Callable, Collection, Mapping
from datetime import timedelta

import httpx
from authlib.integrations.base_client import OAuthError
from authlib.integrations.httpx_client import OAuth2Client
from pydantic import BaseModel, SecretStr
from pydantic_settings import BaseSettings

from whenabouts.providers.calendars.protocol import (
    GrantRefusedError,
    MissingScopeError,
    ProviderUnavailableError,
    Tokens,
)
from whenabouts.providers.urls import ProviderUrl

# Any other error, such as `invalid_client`, is the operator's or the provider's to fix.
_REFUSED_GRANT_ERRORS = {
    "invalid_grant",
    "interaction_required",
    "consent_required",
    "admin_policy_enforced",
}


class CalendarProviderSettings(BaseSettings):
    client_id: str
    client_secret: SecretStr
    authorization_url: ProviderUrl
    token_url: ProviderUrl
    api_url: ProviderUrl
    timeout_seconds: float = 10
    retry_delay_seconds: float = 0.25


class _TokenResponse(BaseModel):
    access_token: str
    expires_in: int
    refresh_token: str | None = None
    scope: str | None = None
    """Omitted only when it equals the requested scope (RFC 6749, section 5.1)."""


class OAuthFlow:
    def __init__(
        self,
        settings: CalendarProviderSettings,
        required_scopes: Collection[str],
        authorization_parameters: Mapping[str, str],
    ) -> None:
        self._settings = settings
        self._required_scopes = required_scopes
        self._authorization_parameters = authorization_parameters
        # Loading the root certificates is slow, so every client shares one context.
        self._ssl_context = httpx.create_ssl_context()

    def build_authorization_url(self, *, state: str, redirect_uri: str, code_verifier: str) -> str:
        with self._create_client() as client:
            url, _ = client.create_authorization_url(
                self._settings.authorization_url,
                state=state,
                code_verifier=code_verifier,
                redirect_uri=redirect_uri,
                **self._authorization_parameters,
            )
        return str(url)

    def exchange_code(self, *, code: str, redirect_uri: str, code_verifier: str) -> Tokens:
        return self._request_tokens(
            lambda client: client.fetch_token(
                self._settings.token_url,
                grant_type="authorization_code",
                code=code,
                redirect_uri=redirect_uri,
                code_verifier=code_verifier,
            )
        )

    def refresh_tokens(self, refresh_token: str) -> Tokens:
        # Authlib puts `refresh_token` into a response that has no new one.
        return self._request_tokens(
            lambda client: client.refresh_token(self._settings.token_url, refresh_token)
        )

    def _create_client(self) -> OAuth2Client:
        """Return a client for one call, because a client remembers the last user's tokens."""
        return OAuth2Client(
            self._settings.client_id,
            self._settings.client_secret.get_secret_value(),
            token_endpoint_auth_method="client_secret_post",
            code_challenge_method="S256",
            timeout=self._settings.timeout_seconds,
            verify=self._ssl_context,
        )

    def _request_tokens(self, send_request: Callable[[OAuth2Client], object]) -> Tokens:
        try:
            with self._create_client() as client:
                response = _TokenResponse.model_validate(send_request(client))
        except OAuthError as error:
            if error.error in _REFUSED_GRANT_ERRORS:
                raise GrantRefusedError(f"oauth_error={error.error}") from None
            raise ProviderUnavailableError(f"oauth_error={error.error}") from None
        except (httpx.HTTPError, ValueError) as error:
            raise ProviderUnavailableError(f"error_type={type(error).__name__}") from None

        if response.scope is not None:
            self._check_scopes(response.scope.split())
        if response.refresh_token is None:
            raise GrantRefusedError("the token response has no refresh_token")
        return Tokens(
            access_token=response.access_token,
            access_token_lifetime=timedelta(seconds=response.expires_in),
            refresh_token=response.refresh_token,
        )

    def _check_scopes(self, granted_scopes: Collection[str]) -> None:
        granted_names = {_get_scope_name(scope) for scope in granted_scopes}
        for scope in self._required_scopes:
            if _get_scope_name(scope) not in granted_names:
                raise MissingScopeError(f"scope={scope} was not granted")


def _get_scope_name(scope: str) -> str:
    """Microsoft returns scopes with or without their URL prefix, and in either case."""
    return scope.rpartition("/")[2].casefold()
