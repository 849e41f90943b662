"""Calls Discord's REST API, and turns its failures into channel errors."""

from typing import Any

import httpx
from pydantic import BaseModel, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

from whenabouts.providers.channels.protocol import (
    DeliveryFailure,
    PermanentChannelError,
    TransientChannelError,
)
from whenabouts.providers.channels.transport import (
    REQUEST_TIMEOUT_SECONDS,
    send_request,
)
from whenabouts.providers.urls import ProviderUrl

OPENING_DIRECT_MESSAGES_TOO_FAST = 40003
PERMANENT_STATUS_CODES = (httpx.codes.BAD_REQUEST, httpx.codes.FORBIDDEN, httpx.codes.NOT_FOUND)


class DiscordSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="DISCORD_", hide_input_in_errors=True)

    client_id: str
    client_secret: SecretStr
    bot_token: SecretStr
    url: ProviderUrl = "https://discord.com"


class DiscordUser(BaseModel):
    id: str
    username: str
    global_name: str | None = None
    bot: bool = False

    @property
    def display_name(self) -> str:
        return self.global_name or self.username


class DiscordApi:
    def __init__(self, settings: DiscordSettings, public_url: str) -> None:
        self._client = httpx.Client(
            base_url=f"{settings.url}/api/v10",
            headers={"User-Agent": f"DiscordBot ({public_url}, 1.0)"},
            timeout=REQUEST_TIMEOUT_SECONDS,
        )
        self._bot_headers = {"Authorization": f"Bot {settings.bot_token.get_secret_value()}"}

    def request_as_bot(self, method: str, path: str, **options: Any) -> Any:
        return self.request_json(method, path, headers=self._bot_headers, **options)

    def request_json(self, method: str, path: str, **options: Any) -> Any:
        response, document = send_request(self._client, method, path, **options)
        if response.is_success:
            return document
        error_code = document.get("code")
        detail = f"status_code={response.status_code} error_code={error_code}"
        if (
            response.status_code in PERMANENT_STATUS_CODES
            and error_code != OPENING_DIRECT_MESSAGES_TOO_FAST
        ):
            raise PermanentChannelError(detail, failure=DeliveryFailure.UNREACHABLE)
        raise TransientChannelError(detail, retry_after_seconds=document.get("retry_after"))
