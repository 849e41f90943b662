"""Outlook, through Microsoft Graph's calendar view.

Graph's free/busy endpoint, `getSchedule`, does not support personal accounts.
"""

from collections.abc import Iterator, Mapping, Sequence
from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, timedelta
from typing import Generic, Literal, TypeVar
from urllib.parse import quote
from zoneinfo import ZoneInfo

import httpx
from pydantic import Field, NaiveDatetime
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

CALENDAR_SCOPE = "Calendars.ReadBasic"
CALENDAR_LIST_PATH = "/me/calendars"
PAGE_SIZE = 1000
MAX_CONCURRENT_REQUESTS = 3
"""Graph throttles a mailbox above four."""
ALL_DAY_MARGIN = timedelta(days=1)
"""Graph filters all-day events by their unconverted dates, and can miss one at a range's edge."""
NON_BLOCKING_STATUSES = {"free", "workingElsewhere"}
"""Graph's own availability view reports both as free."""

Item = TypeVar("Item", bound=ProviderModel)


class OutlookCalendarSettings(CalendarProviderSettings):
    model_config = SettingsConfigDict(env_prefix="MICROSOFT_", hide_input_in_errors=True)

    authorization_url: ProviderUrl = (
        "https://login.microsoftonline.com/common/oauth2/v2.0/authorize"
    )
    token_url: ProviderUrl = "https://login.microsoftonline.com/common/oauth2/v2.0/token"
    api_url: ProviderUrl = "https://graph.microsoft.com/v1.0"


class _Page(ProviderModel, Generic[Item]):
    value: list[Item]
    next_link: str | None = Field(default=None, alias="@odata.nextLink")


class _Owner(ProviderModel):
    address: str | None = None


class _Calendar(ProviderModel):
    id: str
    name: str
    is_default_calendar: bool = False
    can_share: bool = False
    """True only for its creator, whose address can appear as another alias in `owner`."""
    owner: _Owner | None = None

    @property
    def owner_address(self) -> str | None:
        return self.owner.address.lower() if self.owner and self.owner.address else None


class _EventTime(ProviderModel):
    date_time: NaiveDatetime
    time_zone: Literal["UTC"]
    """Graph uses another zone only when a `Prefer` header asks for it."""


class _ResponseStatus(ProviderModel):
    response: str | None = None


class _Event(ProviderModel):
    start: _EventTime
    end: _EventTime
    show_as: str | None = None
    is_all_day: bool
    is_cancelled: bool = False
    response_status: _ResponseStatus | None = None

    @property
    def is_blocking(self) -> bool:
        is_declined = self.response_status and self.response_status.response == "declined"
        return not (self.show_as in NON_BLOCKING_STATUSES or self.is_cancelled or is_declined)

    def to_time_range(self, time_zone: ZoneInfo) -> TimeRange:
        start, end = self.start.date_time, self.end.date_time
        # An all-day event is labelled UTC, but denotes local dates.
        zone = time_zone if self.is_all_day else UTC
        return TimeRange(
            start.replace(tzinfo=zone).astimezone(UTC), end.replace(tzinfo=zone).astimezone(UTC)
        )


class OutlookCalendarProvider(OAuthFlow):
    def __init__(self, settings: OutlookCalendarSettings) -> None:
        parameters = {"scope": f"offline_access {CALENDAR_SCOPE}", "prompt": "select_account"}
        super().__init__(settings, [CALENDAR_SCOPE], parameters)
        self._api_url = settings.api_url
        self._api = ApiClient(
            settings, is_retryable=is_transient_failure, is_grant_refused=_is_mailbox_forbidden
        )

    def fetch_account(self, access_token: str) -> CalendarAccount:
        parameters = {"$select": "id,name,isDefaultCalendar,canShare,owner"}
        calendars = sorted(
            self._list_items(_Page[_Calendar], CALENDAR_LIST_PATH, access_token, parameters),
            key=lambda calendar: not calendar.is_default_calendar,
        )
        if not calendars or not calendars[0].is_default_calendar:
            raise ProviderUnavailableError("the calendar list has no default calendar")
        # The default calendar identifies the mailbox, so the `User.Read` scope is not needed.
        default_calendar = calendars[0]
        own_addresses = (None, default_calendar.owner_address)
        return CalendarAccount(
            id=default_calendar.id,
            label=default_calendar.owner_address or "Outlook",
            calendars=[
                ProviderCalendar(
                    id=calendar.id,
                    name=normalize_line(calendar.name),
                    is_owned=calendar.can_share or calendar.owner_address in own_addresses,
                )
                for calendar in calendars
            ],
        )

    def fetch_busy_ranges(
        self,
        access_token: str,
        calendar_ids: Sequence[str],
        time_range: TimeRange,
        time_zone: ZoneInfo,
    ) -> list[TimeRange]:
        parameters = {
            "startDateTime": (time_range.start - ALL_DAY_MARGIN).isoformat(timespec="seconds"),
            "endDateTime": (time_range.end + ALL_DAY_MARGIN).isoformat(timespec="seconds"),
            "$select": "start,end,showAs,isAllDay,isCancelled,responseStatus",
        }

        def list_events(calendar_id: str) -> list[_Event]:
            path = f"{CALENDAR_LIST_PATH}/{quote(calendar_id, safe='')}/calendarView"
            return list(self._list_items(_Page[_Event], path, access_token, parameters))

        with ThreadPoolExecutor(MAX_CONCURRENT_REQUESTS) as executor:
            return [
                event.to_time_range(time_zone)
                for events in executor.map(list_events, calendar_ids)
                for event in events
                if event.is_blocking
            ]

    def revoke_grant(self, refresh_token: str) -> None:
        """Microsoft can only revoke the sessions of every application at once."""

    def _list_items(
        self,
        page_model: type[_Page[Item]],
        path: str,
        access_token: str,
        parameters: Mapping[str, str],
    ) -> Iterator[Item]:
        page = self._api.fetch(
            page_model, path, access_token, parameters={**parameters, "$top": PAGE_SIZE}
        )
        yield from page.value
        while page.next_link is not None:
            if not page.next_link.startswith(f"{self._api_url}/"):
                raise ProviderUnavailableError("@odata.nextLink is outside api_url")
            page = self._api.fetch(page_model, page.next_link, access_token)
            yield from page.value


def _is_mailbox_forbidden(response: httpx.Response) -> bool:
    """A 403 for a single calendar can mean just that its owner has stopped sharing it."""
    is_calendar_list = response.url.path.endswith(CALENDAR_LIST_PATH)
    return is_calendar_list and response.status_code == httpx.codes.FORBIDDEN
