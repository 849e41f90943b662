"""A fake calendar provider with fixed busy blocks."""

from collections.abc import Callable
from dataclasses import dataclass, field
from datetime import timedelta
from urllib.parse import urlencode
from uuid import UUID, uuid4

from whenabouts.calendars.connections import save_connection
from whenabouts.calendars.sync import sync_calendar
from whenabouts.providers.calendars.protocol import (
    AccessTokenRefusedError,
    CalendarAccount,
    CalendarProviderType,
    GrantRefusedError,
    ProviderCalendar,
    TimeRange,
    Tokens,
)
from whenabouts.runtime.unit_of_work import UnitOfWork

PRIMARY_CALENDAR = ProviderCalendar("primary", "Personal", is_owned=True)


@dataclass
class FakeCalendarAccount:
    label: str
    busy_ranges: list
    """The (start, end) pairs of the primary calendar."""
    other_calendars: dict = field(default_factory=dict)
    """Maps each further `ProviderCalendar` to its (start, end) pairs."""
    error: Exception | None = None
    """Raised instead of returning busy times, and when revoking."""
    before_response: Callable = lambda: None
    """Runs after the busy times were read and before they are returned."""
    refresh_tokens: list = field(default_factory=list)
    access_tokens: list = field(default_factory=list)
    fetch_count: int = 0
    connection_id: UUID | None = None

    def issue_tokens(self):
        self.access_tokens.append(f"access-{uuid4()}")
        self.refresh_tokens.append(f"refresh-{uuid4()}")
        return Tokens(self.access_tokens[-1], timedelta(hours=1), self.refresh_tokens[-1])

    def revoke(self):
        self.access_tokens.clear()
        self.refresh_tokens.clear()


class FakeCalendarProvider:
    """An account's label is also its authorization code. Every refresh rotates the token."""

    def __init__(self):
        self.accounts = {}

    def add_account(self, label=None, busy=()):
        label = label or f"person{len(self.accounts) + 1}@example.com"
        return self.accounts.setdefault(label, FakeCalendarAccount(label, list(busy)))

    def build_authorization_url(self, *, state, redirect_uri, code_verifier):
        query = urlencode({"state": state, "redirect_uri": redirect_uri})
        return f"https://calendar.example/authorize?{query}"

    def exchange_code(self, *, code, redirect_uri, code_verifier):
        if code not in self.accounts:
            raise GrantRefusedError("oauth_error=invalid_grant")
        return self.accounts[code].issue_tokens()

    def refresh_tokens(self, refresh_token):
        return self._find_by_refresh_token(refresh_token).issue_tokens()

    def fetch_account(self, access_token):
        account = self._find_by_access_token(access_token)
        calendars = [PRIMARY_CALENDAR, *account.other_calendars]
        return CalendarAccount(account.label, account.label, calendars)

    def fetch_busy_ranges(self, access_token, calendar_ids, time_range, time_zone):
        account = self._find_by_access_token(access_token)
        account.fetch_count += 1
        if account.error:
            raise account.error
        calendars = {PRIMARY_CALENDAR: account.busy_ranges} | account.other_calendars
        busy_ranges = [
            TimeRange(start, end)
            for calendar, pairs in calendars.items()
            for start, end in pairs
            if calendar.id in calendar_ids and start < time_range.end and end > time_range.start
        ]
        account.before_response()
        return busy_ranges

    def revoke_grant(self, refresh_token):
        account = self._find_by_refresh_token(refresh_token)
        if account.error:
            raise account.error
        account.revoke()

    def _find_by_refresh_token(self, refresh_token):
        for account in self.accounts.values():
            if refresh_token in account.refresh_tokens:
                return account
        raise GrantRefusedError("oauth_error=invalid_grant")

    def _find_by_access_token(self, access_token):
        for account in self.accounts.values():
            if access_token in account.access_tokens:
                return account
        raise AccessTokenRefusedError("status_code=401")


class CalendarFactory:
    def __init__(self, runtime, provider):
        self._runtime = runtime
        self._provider = provider

    def __call__(self, user, busy=(), *, label=None):
        """Connect and sync a Google account that is busy for each (start, end) in `busy`."""
        account = self._provider.add_account(label, busy)
        tokens = account.issue_tokens()
        with UnitOfWork(self._runtime) as unit_of_work:
            account.connection_id = save_connection(
                unit_of_work,
                user.id,
                CalendarProviderType.GOOGLE,
                self._provider.fetch_account(tokens.access_token),
                tokens,
                device_time_zone="America/New_York",
            )
        sync_calendar(self._runtime, account.connection_id)
        return account
