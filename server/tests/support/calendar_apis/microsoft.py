"""A fake of Microsoft's OAuth endpoints and Graph's calendar endpoints, for a personal account."""

from dataclasses import dataclass, field, replace
from datetime import UTC, datetime, timedelta

from fastapi import Request

from tests.support.calendar_apis.oauth import FakeOAuthApi, RefusedRequestError

ADDRESS = "maya@work.example"
CALENDAR_SCOPE = "Calendars.ReadBasic"


@dataclass
class OutlookEvent:
    """An all-day event runs from midnight to midnight UTC, whatever its owner's zone."""

    start: datetime
    end: datetime
    show_as: str = "busy"
    is_all_day: bool = False
    is_cancelled: bool = False
    response: str = "accepted"
    weekly_count: int = 1


@dataclass
class OutlookCalendar:
    id: str
    events: list = field(default_factory=list)
    owner_address: str = ADDRESS
    can_share: bool = True


def build_graph_error(status_code, code, retry_after=None):
    headers = None if retry_after is None else {"Retry-After": str(retry_after)}
    return RefusedRequestError(status_code, {"error": {"code": code, "message": "No."}}, headers)


class FakeMicrosoftApi(FakeOAuthApi):
    environment_prefix = "MICROSOFT_"
    rotates_refresh_tokens = True

    def __init__(self):
        super().__init__()
        self.max_page_size = 1000
        self.default_calendar = OutlookCalendar("AQMkADAw-default_AAA=")
        self.calendars = [self.default_calendar]
        self.app.get("/api/me/calendars")(self._list_calendars)
        self.app.get("/api/me/calendars/{calendar_id}/calendarView")(self._list_occurrences)
        self.app.post("/api/me/calendar/getSchedule")(self._refuse_schedule)

    def grants_refresh_token(self, authorization, scopes):
        return "offline_access" in scopes

    def format_scopes(self, scopes):
        resource_scopes = scopes - {"offline_access"}
        return " ".join(f"https://graph.microsoft.com/{scope}" for scope in resource_scopes)

    def _require_calendar_scope(self, request):
        scopes = self.get_granted_scopes(request)
        if scopes is None:
            raise build_graph_error(401, "InvalidAuthenticationToken")
        if CALENDAR_SCOPE not in scopes:
            raise build_graph_error(403, "ErrorAccessDenied")

    async def _refuse_schedule(self):
        raise build_graph_error(403, "ErrorAccessDenied")

    async def _list_calendars(self, request: Request):
        self._require_calendar_scope(request)
        items = [
            {
                "id": calendar.id,
                "name": calendar.id,
                "isDefaultCalendar": calendar is self.default_calendar,
                "canEdit": True,
                "canShare": calendar.can_share,
                "owner": {"name": "Owner", "address": calendar.owner_address},
            }
            for calendar in self.calendars
        ]
        return self._build_page(request, items)

    async def _list_occurrences(self, calendar_id: str, request: Request):
        self._require_calendar_scope(request)
        calendar = next((item for item in self.calendars if item.id == calendar_id), None)
        if calendar is None:
            raise build_graph_error(404, "ErrorItemNotFound")
        range_start = datetime.fromisoformat(request.query_params["startDateTime"])
        range_end = datetime.fromisoformat(request.query_params["endDateTime"])
        items = [
            _format_event(occurrence)
            for event in calendar.events
            for occurrence in _expand_series(event)
            if occurrence.start < range_end and occurrence.end > range_start
        ]
        return self._build_page(request, items)

    def _build_page(self, request, items):
        query = request.query_params
        start = int(query.get("$skip", 0))
        end = start + min(int(query.get("$top", 10)), self.max_page_size)
        if "$select" in query:
            names = query["$select"].split(",")
            items = [{name: item[name] for name in names} for item in items]
        page = {"value": items[start:end]}
        if end < len(items):
            page["@odata.nextLink"] = str(request.url.include_query_params(**{"$skip": end}))
        return page


def _expand_series(event):
    offsets = (timedelta(weeks=index) for index in range(event.weekly_count))
    return [replace(event, start=event.start + item, end=event.end + item) for item in offsets]


def _format_event(event):
    return {
        "subject": "Dentist",
        "showAs": event.show_as,
        "isAllDay": event.is_all_day,
        "isCancelled": event.is_cancelled,
        "responseStatus": {"response": event.response, "time": "0001-01-01T00:00:00Z"},
        "start": _format_time(event.start),
        "end": _format_time(event.end),
    }


def _format_time(time):
    text = time.astimezone(UTC).strftime("%Y-%m-%dT%H:%M:%S.0000000")
    return {"dateTime": text, "timeZone": "UTC"}
