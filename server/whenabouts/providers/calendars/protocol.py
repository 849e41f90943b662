"""What the service needs from a calendar provider."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import datetime, timedelta
from enum import StrEnum
from typing import NamedTuple, Protocol
from zoneinfo import ZoneInfo


class CalendarProviderType(StrEnum):
    GOOGLE = "google"
    OUTLOOK = "outlook"


class CalendarProviderError(Exception):
    """The message is logged, so it holds no token, address or calendar id."""


class ProviderUnavailableError(CalendarProviderError):
    """A failure that the user cannot fix: an outage, a rate limit or the operator's settings."""


class GrantRefusedError(CalendarProviderError):
    """The user has to authorize the service again."""


class AccessTokenRefusedError(GrantRefusedError):
    """Final only if the access token is new. An older one may have expired early."""


class MissingScopeError(GrantRefusedError):
    """The user withheld a permission that the service needs."""


class TimeRange(NamedTuple):
    """A half-open interval between two timezone-aware times."""

    start: datetime
    end: datetime


@dataclass(frozen=True)
class Tokens:
    access_token: str = field(repr=False)
    access_token_lifetime: timedelta
    refresh_token: str = field(repr=False)


@dataclass(frozen=True)
class ProviderCalendar:
    id: str
    name: str
    is_owned: bool
    """False for a calendar that someone else has shared with the account."""


@dataclass(frozen=True)
class CalendarAccount:
    id: str
    """The same each time that this account is connected."""
    label: str
    calendars: Sequence[ProviderCalendar]


class CalendarProvider(Protocol):
    """Every method that calls the provider raises `CalendarProviderError` on failure."""

    def build_authorization_url(
        self, *, state: str, redirect_uri: str, code_verifier: str
    ) -> str: ...

    def exchange_code(self, *, code: str, redirect_uri: str, code_verifier: str) -> Tokens: ...

    def refresh_tokens(self, refresh_token: str) -> Tokens:
        """The result holds `refresh_token` itself unless the provider rotated it."""

    def fetch_account(self, access_token: str) -> CalendarAccount: ...

    def fetch_busy_ranges(
        self,
        access_token: str,
        calendar_ids: Sequence[str],
        time_range: TimeRange,
        time_zone: ZoneInfo,
    ) -> list[TimeRange]:
        """Return the busy times of all `calendar_ids` in any order; never a partial result.

        `time_zone` locates all-day events that the provider reports as plain dates.
        """

    def revoke_grant(self, refresh_token: str) -> None:
        """Does nothing if the provider has no way to revoke one application's access."""
