"""What the service needs from a messaging channel.

A handle identifies one person on a channel: an E.164 number for SMS, `TEAM_ID:USER_ID` for Slack
and the user id for Discord.
"""

from dataclasses import dataclass
from enum import StrEnum
from typing import Protocol


class ChannelType(StrEnum):
    SMS = "sms"
    SLACK = "slack"
    DISCORD = "discord"


class DeliveryFailure(StrEnum):
    """Why a message can never reach its handle."""

    OPTED_OUT = "opted_out"
    UNREACHABLE = "unreachable"
    COUNTRY_NOT_SUPPORTED = "country_not_supported"


@dataclass(frozen=True)
class ChannelPerson:
    handle: str
    display_name: str
    time_zone: str | None = None


class TransientChannelError(Exception):
    """The same call can succeed later."""

    def __init__(self, detail: str, *, retry_after_seconds: float | None = None) -> None:
        super().__init__(detail)
        self.retry_after_seconds = retry_after_seconds


class PermanentChannelError(Exception):
    def __init__(self, detail: str, *, failure: DeliveryFailure) -> None:
        super().__init__(detail)
        self.failure = failure


class Channel(Protocol):
    """Each method can raise `TransientChannelError` or `PermanentChannelError`."""

    def send(self, handle: str, text: str) -> str:
        """Send `text` without interpreting any markup, and return the provider's message id."""

    def find_people(self, requester_handle: str, name: str) -> list[ChannelPerson]:
        """Find those called `name`, or with that user id, who share a workspace or server."""


class ChannelAuthorizer(Protocol):
    """The OAuth flow that proves which Slack or Discord account a user owns."""

    def build_authorization_url(
        self, *, state: str, redirect_uri: str, code_verifier: str
    ) -> str: ...

    def exchange_code(
        self, *, code: str, redirect_uri: str, code_verifier: str
    ) -> ChannelPerson: ...
