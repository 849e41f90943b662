"""The OAuth authorization code flow with PKCE, which Google and Microsoft share.

Authlib builds the requests and httpx sends them, since Authlib's own httpx client is deprecated.
"""

from collections.abc import Collection, Mapping
from datetime import timedelta

import httpx
from authlib.oauth2.rfc6749.parameters import prepare_grant_uri, prepare_token_request
from authlib.oauth2.rfc7636 import create_s256_code_challenge
from pydantic import BaseModel, SecretStr, ValidationError
from pydantic_settings import BaseSettings

from whenabouts.providers.calendars.protocol import (
    CalendarProviderError,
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

    def to_tokens(self, refresh_token: str) -> Tokens:
        return Tokens(self.access_token, timedelta(seconds=self.expires_in), refresh_token)


class _ErrorResponse(BaseModel):
    error: str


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
        self._client = httpx.Client(
            headers={"Content-Type": "application/x-www-form-urlencoded"},
            timeout=settings.timeout_seconds,
        )

    def build_authorization_url(self, *, state: str, redirect_uri: str, code_verifier: str) -> str:
        return prepare_grant_uri(
            self._settings.authorization_url,
            self._settings.client_id,
            response_type="code",
            redirect_uri=redirect_uri,
            state=state,
            code_challenge=create_s256_code_challenge(code_verifier),
            code_challenge_method="S256",
            **self._authorization_parameters,
        )

    def exchange_code(self, *, code: str, redirect_uri: str, code_verifier: str) -> Tokens:
        response = self._request_tokens(
            "authorization_code", code=code, redirect_uri=redirect_uri, code_verifier=code_verifier
        )
        if response.refresh_token is None:
            raise GrantRefusedError("the token response has no refresh_token")
        return response.to_tokens(response.refresh_token)

    def refresh_tokens(self, refresh_token: str) -> Tokens:
        response = self._request_tokens("refresh_token", refresh_token=refresh_token)
        return response.to_tokens(response.refresh_token or refresh_token)

    def _request_tokens(self, grant_type: str, **fields: str) -> _TokenResponse:
        body = prepare_token_request(
            grant_type,
            client_id=self._settings.client_id,
            client_secret=self._settings.client_secret.get_secret_value(),
            **fields,
        )
        try:
            response = self._client.post(self._settings.token_url, content=body)
            if response.is_client_error:
                raise _classify_error(_ErrorResponse.model_validate_json(response.content).error)
            tokens = _TokenResponse.model_validate_json(response.raise_for_status().content)
        except (httpx.HTTPError, ValidationError) as error:
            raise ProviderUnavailableError(f"error_type={type(error).__name__}") from None

        if tokens.scope is not None:
            self._check_scopes(tokens.scope.split())
        return tokens

    def _check_scopes(self, granted_scopes: Collection[str]) -> None:
        granted_names = {_get_scope_name(scope) for scope in granted_scopes}
        for scope in self._required_scopes:
            if _get_scope_name(scope) not in granted_names:
                raise MissingScopeError(f"scope={scope} was not granted")


def _classify_error(error_code: str) -> CalendarProviderError:
    detail = f"oauth_error={error_code}"
    if error_code in _REFUSED_GRANT_ERRORS:
        return GrantRefusedError(detail)
    return ProviderUnavailableError(detail)


def _get_scope_name(scope: str) -> str:
    """Microsoft returns scopes with or without their URL prefix, and in either case."""
    return scope.rpartition("/")[2].casefold()
