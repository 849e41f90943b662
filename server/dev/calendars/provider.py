"""A calendar provider that answers from `accounts.py`."""

from collections.abc import Iterator, Sequence
from datetime import UTC, datetime, timedelta
from urllib.parse import urlencode
from uuid import uuid4
from zoneinfo import ZoneInfo

from redis import Redis

from dev.calendars.accounts import ACCOUNTS_BY_ADDRESS, Appointment, StandInAccount
from whenabouts.core.settings import Settings
from whenabouts.providers.calendars.protocol import (
    CalendarAccount,
    CalendarProviderType,
    GrantRefusedError,
    ProviderCalendar,
    TimeRange,
    Tokens,
)

TOKEN_SEPARATOR = " "


class StandInCalendarProvider:
    """An authorization code is an account's address, and a token is the address and a random id.

    Redis holds the revoked tokens, not the valid ones, so that emptying it disconnects nobody.
    """

    def __init__(self, provider_type: CalendarProviderType, settings: Settings) -> None:
        self._provider_type = provider_type
        self._public_url = settings.public_url
        self._redis = Redis.from_url(settings.redis_url)
        self._revoked_tokens_key = f"{settings.redis_key_prefix}:revoked-calendar-tokens"

    def build_authorization_url(self, *, state: str, redirect_uri: str, code_verifier: str) -> str:
        query = urlencode({"state": state})
        return f"{self._public_url}/dev/calendars/consent/{self._provider_type}?{query}"

    def exchange_code(self, *, code: str, redirect_uri: str, code_verifier: str) -> Tokens:
        return self.refresh_tokens(f"{code}{TOKEN_SEPARATOR}{uuid4()}")

    def refresh_tokens(self, refresh_token: str) -> Tokens:
        self._authenticate_token(refresh_token)
        return Tokens(refresh_token, timedelta(hours=1), refresh_token)

    def fetch_account(self, access_token: str) -> CalendarAccount:
        account = self._authenticate_token(access_token)
        calendars = [
            ProviderCalendar(id=calendar.name, name=calendar.name, is_owned=calendar.is_owned)
            for calendar in account.calendars
        ]
        return CalendarAccount(id=account.address, label=account.address, calendars=calendars)

    def fetch_busy_ranges(
        self,
        access_token: str,
        calendar_ids: Sequence[str],
        time_range: TimeRange,
        time_zone: ZoneInfo,
    ) -> list[TimeRange]:
        return [
            occurrence
            for calendar in self._authenticate_token(access_token).calendars
            if calendar.name in calendar_ids
            for appointment in calendar.appointments
            for occurrence in _list_occurrences(appointment, time_range, time_zone)
        ]

    def revoke_grant(self, refresh_token: str) -> None:
        self._redis.sadd(self._revoked_tokens_key, refresh_token)

    def _authenticate_token(self, token: str) -> StandInAccount:
        account = ACCOUNTS_BY_ADDRESS.get(token.partition(TOKEN_SEPARATOR)[0])
        if account is None or account.provider is not self._provider_type:
            raise GrantRefusedError("the token belongs to no account")
        if self._redis.sismember(self._revoked_tokens_key, token):
            raise GrantRefusedError("the token was revoked")
        return account


def _list_occurrences(
    appointment: Appointment, time_range: TimeRange, time_zone: ZoneInfo
) -> Iterator[TimeRange]:
    first_date, last_date = (time.astimezone(time_zone).date() for time in time_range)
    local_date = first_date + timedelta(days=(appointment.weekday - first_date.weekday()) % 7)
    while local_date <= last_date:
        yield TimeRange(
            datetime.combine(local_date, appointment.start, time_zone).astimezone(UTC),
            datetime.combine(local_date, appointment.end, time_zone).astimezone(UTC),
        )
        local_date += timedelta(weeks=1)
