"""What the service needs from a calendar provider."""

from enum import StrEnum
from typing import Protocol


class CalendarProviderType(StrEnum):
    GOOGLE = "google"
    OUTLOOK = "outlook"


class CalendarProvider(Protocol):
    def build_authorization_url(
        self, *, state: str, redirect_uri: str, code_verifier: str
    ) -> str: ...
