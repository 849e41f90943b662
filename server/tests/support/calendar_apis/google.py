"""A fake of Google's OAuth, calendar list and free/busy endpoints."""

from dataclasses import dataclass, field
from datetime import UTC, datetime, timedelta

from fastapi import Request

from tests.support.calendar_apis.oauth import FakeOAuthApi, RefusedRequestError, build_oauth_error

ADDRESS = "maya@example.com"
LIST_SCOPE = "https://www.googleapis.com/auth/calendar.calendarlist.readonly"
FREE_BUSY_SCOPE = "https://www.googleapis.com/auth/calendar.events.freebusy"
HOLIDAY_CALENDAR_ID = "en.usa#holiday@group.v.calendar.google.com"
BIRTHDAY_CALENDAR_ID = "addressbook#contacts@group.v.calendar.google.com"


@dataclass
class GoogleCalendar:
    id: str
    busy: list = field(default_factory=list)
    access_role: str = "owner"
    is_hidden: bool = False
    error_reason: str | None = None
    """Reported inside a 200 instead of the busy times."""


def build_google_error(status_code, reason):
    errors = [{"domain": "global", "reason": reason, "message": "Refused."}]
    return RefusedRequestError(status_code, {"error": {"code": status_code, "errors": errors}})


class FakeGoogleApi(FakeOAuthApi):
    environment_prefix = "GOOGLE_"
    rotates_refresh_tokens = False

    def __init__(self):
        super().__init__()
        self.omits_refresh_token = False
        self.primary_calendar = GoogleCalendar(ADDRESS)
        self.calendars = [
            GoogleCalendar(HOLIDAY_CALENDAR_ID, access_role="reader", error_reason="notFound"),
            GoogleCalendar(BIRTHDAY_CALENDAR_ID, access_role="reader", error_reason="notFound"),
            self.primary_calendar,
        ]
        self.app.post("/revoke")(self._revoke_token)
        self.app.get("/api/users/me/calendarList")(self._list_calendars)
        self.app.post("/api/freeBusy")(self._query_free_busy)

    def build_settings(self, base_url):
        return super().build_settings(base_url) | {"revocation_url": f"{base_url}/revoke"}

    def grants_refresh_token(self, authorization, scopes):
        is_offline = authorization.get("access_type") == "offline"
        shows_consent = len(self.authorizations) == 1 or authorization.get("prompt") == "consent"
        return is_offline and shows_consent and not self.omits_refresh_token

    def format_scopes(self, scopes):
        return " ".join(scopes)

    def _require_scope(self, request, scope):
        scopes = self.get_granted_scopes(request)
        if scopes is None:
            raise build_google_error(401, "authError")
        if scope not in scopes:
            raise build_google_error(403, "insufficientPermissions")

    async def _revoke_token(self, request: Request):
        if (await request.form())["token"] not in self.scopes_by_refresh_token:
            raise build_oauth_error("invalid_token")
        self.revoke()
        return {}

    async def _list_calendars(self, request: Request):
        self._require_scope(request, LIST_SCOPE)
        query = request.query_params
        shows_hidden = query.get("showHidden") == "true"
        entries = [
            {"id": calendar.id, "summary": calendar.id, "accessRole": calendar.access_role}
            | ({"primary": True} if calendar is self.primary_calendar else {})
            for calendar in self.calendars
            if shows_hidden or not calendar.is_hidden
        ]
        start = int(query.get("pageToken", 0))
        end = start + min(int(query.get("maxResults", 100)), 250)
        next_page = {"nextPageToken": str(end)} if end < len(entries) else {}
        return {"kind": "calendar#calendarList", "items": entries[start:end]} | next_page

    async def _query_free_busy(self, request: Request):
        self._require_scope(request, FREE_BUSY_SCOPE)
        body = await request.json()
        time_min = datetime.fromisoformat(body["timeMin"])
        time_max = datetime.fromisoformat(body["timeMax"])
        if time_max - time_min > timedelta(days=90):
            raise build_google_error(400, "timeRangeTooLong")

        calendars_by_id = {calendar.id: calendar for calendar in self.calendars}
        results = {}
        for index, item in enumerate(body["items"]):
            calendar = calendars_by_id.get(item["id"], GoogleCalendar("", error_reason="notFound"))
            reason = "tooManyCalendarsRequested" if index >= 50 else calendar.error_reason
            if reason:
                results[item["id"]] = {"busy": [], "errors": [{"domain": "x", "reason": reason}]}
            else:
                results[item["id"]] = {"busy": _clip_periods(calendar.busy, time_min, time_max)}
        return {"kind": "calendar#freeBusy", "calendars": results}


def _clip_periods(busy, time_min, time_max):
    return [
        {"start": _format_time(max(start, time_min)), "end": _format_time(min(end, time_max))}
        for start, end in busy
        if start < time_max and end > time_min
    ]


def _format_time(time):
    return time.astimezone(UTC).strftime("%Y-%m-%dT%H:%M:%SZ")
