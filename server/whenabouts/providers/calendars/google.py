"""Google Calendar, through the calendar list and free/busy endpoints."""

from collections.abc import Iterator, Sequence
from datetime import timedelta
from zoneinfo import ZoneInfo

import httpx
from pydantic import AwareDatetime, ValidationError
from pydantic_settings import SettingsConfigDict

from whenabouts.core.text import normalize_line
from whenabouts.providers.calendars.api_client import ApiClient, ProviderModel, is_transient_failure
from whenabouts.providers.calendars.oauth import CalendarProviderSettings, OAuthFlow
from whenabouts.providers.calendars.protocol import (
    CalendarAccount,
    ProviderCalendar,
    ProviderUnavailableError,
    TimeRange,
)
from whenabouts.providers.urls import ProviderUrl

SCOPES = (
    "https://www.googleapis.com/auth/calendar.calendarlist.readonly",
    "https://www.googleapis.com/auth/calendar.events.freebusy",
)
CALENDAR_PAGE_SIZE = 250
MAX_CALENDARS_PER_QUERY = 50
MAX_QUERY_DURATION = timedelta(days=80)
"""Google documents no limit, and is reported to refuse more than 90 days."""
GENERATED_CALENDAR_SUFFIX = "@group.v.calendar.google.com"
"""Holidays, birthdays and week numbers, which have no free/busy data."""


class GoogleCalendarSettings(CalendarProviderSettings):
    model_config = SettingsConfigDict(env_prefix="GOOGLE_", hide_input_in_errors=True)

    authorization_url: ProviderUrl = "https://accounts.google.com/o/oauth2/v2/auth"
    token_url: ProviderUrl = "https://oauth2.googleapis.com/token"
    revocation_url: ProviderUrl = "https://oauth2.googleapis.com/revoke"
    api_url: ProviderUrl = "https://www.googleapis.com/calendar/v3"


class _ErrorItem(ProviderModel):
    reason: str


class _Error(ProviderModel):
    errors: list[_ErrorItem]


class _ErrorResponse(ProviderModel):
    error: _Error


class _CalendarEntry(ProviderModel):
    id: str
    access_role: str
    summary: str = ""
    summary_override: str | None = None
    primary: bool = False


class _CalendarPage(ProviderModel):
    items: list[_CalendarEntry] = []
    next_page_token: str | None = None


class _Period(ProviderModel):
    start: AwareDatetime
    end: AwareDatetime


class _CalendarFreeBusy(ProviderModel):
    busy: list[_Period] = []
    errors: list[_ErrorItem] = []


class _FreeBusyResponse(ProviderModel):
    calendars: dict[str, _CalendarFreeBusy]


class GoogleCalendarProvider(OAuthFlow):
    def __init__(self, settings: GoogleCalendarSettings) -> None:
        # Without forced consent, only an account's first authorization yields a refresh token.
        parameters = {"scope": " ".join(SCOPES), "access_type": "offline", "prompt": "consent"}
        super().__init__(settings, SCOPES, parameters)
        self._revocation_url = settings.revocation_url
        self._api = ApiClient(settings, is_retryable=_is_retryable, is_grant_refused=_lacks_scope)

    def fetch_account(self, access_token: str) -> CalendarAccount:
        entries = sorted(self._list_entries(access_token), key=lambda entry: not entry.primary)
        if not entries or not entries[0].primary:
            raise ProviderUnavailableError("the calendar list has no primary calendar")
        # The primary calendar's id is the account's address, so no identity scope is needed.
        address = entries[0].id
        calendars = [
            ProviderCalendar(
                id=entry.id,
                name=normalize_line(entry.summary_override or entry.summary or entry.id),
                is_owned=entry.access_role == "owner",
            )
            for entry in entries
            if not entry.id.endswith(GENERATED_CALENDAR_SUFFIX)
        ]
        return CalendarAccount(id=address, label=address, calendars=calendars)

    def fetch_busy_ranges(
        self,
        access_token: str,
        calendar_ids: Sequence[str],
        time_range: TimeRange,
        time_zone: ZoneInfo,
    ) -> list[TimeRange]:
        busy_ranges = []
        for query_range in _split_range(time_range):
            for index in range(0, len(calendar_ids), MAX_CALENDARS_PER_QUERY):
                query_ids = calendar_ids[index : index + MAX_CALENDARS_PER_QUERY]
                busy_ranges += self._query_free_busy(access_token, query_ids, query_range)
        return busy_ranges

    def revoke_grant(self, refresh_token: str) -> None:
        self._api.post_form(self._revocation_url, {"token": refresh_token})

    def _list_entries(self, access_token: str) -> Iterator[_CalendarEntry]:
        # Hiding a calendar in Google's list does not cancel its events.
        parameters: dict[str, str | int] = {"maxResults": CALENDAR_PAGE_SIZE, "showHidden": "true"}
        while True:
            page = self._api.fetch(
                _CalendarPage, "/users/me/calendarList", access_token, parameters=parameters
            )
            yield from page.items
            if page.next_page_token is None:
                return
            parameters["pageToken"] = page.next_page_token

    def _query_free_busy(
        self, access_token: str, calendar_ids: Sequence[str], time_range: TimeRange
    ) -> list[TimeRange]:
        body = {
            "timeMin": time_range.start.isoformat(),
            "timeMax": time_range.end.isoformat(),
            "items": [{"id": calendar_id} for calendar_id in calendar_ids],
        }
        response = self._api.fetch(_FreeBusyResponse, "/freeBusy", access_token, body=body)
        busy_ranges = []
        for calendar_id in calendar_ids:
            # A calendar that Google could not read looks empty, apart from its `errors`.
            calendar = response.calendars.get(calendar_id)
            if calendar is None:
                raise ProviderUnavailableError("the free/busy response omits a calendar")
            if calendar.errors:
                raise ProviderUnavailableError(f"free_busy_error={calendar.errors[0].reason}")
            busy_ranges += [TimeRange(period.start, period.end) for period in calendar.busy]
        return busy_ranges


def _split_range(time_range: TimeRange) -> Iterator[TimeRange]:
    start = time_range.start
    while start < time_range.end:
        end = min(start + MAX_QUERY_DURATION, time_range.end)
        yield TimeRange(start, end)
        start = end


def _get_forbidden_reasons(response: httpx.Response) -> set[str]:
    if response.status_code != httpx.codes.FORBIDDEN:
        return set()
    try:
        error = _ErrorResponse.model_validate_json(response.content).error
    except ValidationError:
        return set()
    return {item.reason for item in error.errors}


def _is_retryable(response: httpx.Response) -> bool:
    return is_transient_failure(response) or bool(
        _get_forbidden_reasons(response) & {"rateLimitExceeded", "userRateLimitExceeded"}
    )


def _lacks_scope(response: httpx.Response) -> bool:
    return "insufficientPermissions" in _get_forbidden_reasons(response)
