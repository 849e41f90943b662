"""Calls Slack's Web API, and turns its failures into channel errors."""

import ssl
from http import HTTPStatus
from http.client import HTTPException
from typing import Any

from pydantic import BaseModel, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict
from slack_sdk import WebClient
from slack_sdk.errors import SlackApiError
from slack_sdk.web import SlackResponse

from whenabouts.providers.channels.protocol import (
    ChannelPerson,
    DeliveryFailure,
    PermanentChannelError,
    TransientChannelError,
)
from whenabouts.providers.channels.transport import (
    REQUEST_TIMEOUT_SECONDS,
    parse_retry_after,
)
from whenabouts.providers.urls import ProviderUrl

SLACKBOT_USER_ID = "USLACKBOT"
TRANSIENT_ERRORS = {
    "ratelimited",
    "internal_error",
    "fatal_error",
    "request_timeout",
    "service_unavailable",
    "team_added_to_org",
    "missing_scope",
    "messages_tab_disabled",
    "invalid_client_id",
    "bad_client_secret",
}
"""Errors that pass, or that the operator can correct."""


class SlackSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="SLACK_", hide_input_in_errors=True)

    client_id: str
    client_secret: SecretStr
    signing_secret: SecretStr
    url: ProviderUrl = "https://slack.com"


class SlackProfile(BaseModel):
    display_name: str = ""
    real_name: str = ""


class SlackMember(BaseModel):
    id: str
    team_id: str = ""
    name: str = ""
    deleted: bool = False
    is_bot: bool = False
    tz: str | None = None
    profile: SlackProfile

    @property
    def is_person(self) -> bool:
        return not (self.deleted or self.is_bot or self.id == SLACKBOT_USER_ID)

    @property
    def names(self) -> list[str]:
        return list(filter(None, [self.profile.real_name, self.profile.display_name, self.name]))

    def build_person(self, team_id: str) -> ChannelPerson:
        return ChannelPerson(f"{team_id}:{self.id}", next(iter(self.names), self.id), self.tz)


class SlackApi:
    def __init__(self, settings: SlackSettings) -> None:
        # The outbox retries, so the client does not.
        self._client = WebClient(
            base_url=f"{settings.url}/api/",
            timeout=REQUEST_TIMEOUT_SECONDS,
            ssl=ssl.create_default_context(),
            retry_handlers=[],
        )

    def call_method(self, method: str, **arguments: Any) -> SlackResponse:
        try:
            return self._client.api_call(method, params=arguments)
        except SlackApiError as error:
            # The SDK's message quotes the whole response, which can hold handles and text.
            raise _classify_response(method, error.response) from None
        except (OSError, HTTPException) as error:
            raise TransientChannelError(f"error_type={type(error).__name__}") from None

    def fetch_member(self, bot_token: str, user_id: str) -> SlackMember:
        response = self.call_method("users.info", token=bot_token, user=user_id)
        return SlackMember.model_validate(response["user"])


def _classify_response(
    method: str, response: SlackResponse
) -> TransientChannelError | PermanentChannelError:
    # For a body that is not JSON, the SDK puts a sentence in place of the error code.
    has_error_code = str(response.get("error", "")).isidentifier()
    if response.status_code != HTTPStatus.OK or not has_error_code:
        headers = {name.lower(): value for name, value in response.headers.items()}
        return TransientChannelError(
            f"method={method} status_code={response.status_code}",
            retry_after_seconds=parse_retry_after(headers.get("retry-after")),
        )
    detail = f"method={method} error={response['error']}"
    if response["error"] in TRANSIENT_ERRORS:
        return TransientChannelError(detail)
    return PermanentChannelError(detail, failure=DeliveryFailure.UNREACHABLE)
