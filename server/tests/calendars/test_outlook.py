"""The Outlook adapter against the HTTP-level fake, through the routes and a real sync."""

from datetime import timedelta

import pytest

from tests.calendars.helpers import (
    build_range,
    connect_through_consent,
    get_connection,
    load_blocks,
    parse_query,
    parse_utc,
    refresh_calendars,
    start_authorization,
    sync_now,
)
from tests.support.calendar_apis.microsoft import (
    ADDRESS,
    CALENDAR_SCOPE,
    OutlookCalendar,
    OutlookEvent,
    build_graph_error,
)
from tests.support.calendar_apis.oauth import RefusedRequestError, build_oauth_error

MEETING = build_range("2027-02-10 15:00")
ALL_DAY_ON_FEBRUARY_10 = OutlookEvent(*build_range("2027-02-10", hours=24), is_all_day=True)


@pytest.fixture
def connected_maya(maya, microsoft):
    microsoft.default_calendar.events = [OutlookEvent(*MEETING)]
    connect_through_consent(maya, "outlook")
    return maya


@pytest.fixture
def sync_events(runtime, microsoft, maya):
    """Connect a calendar that holds `events`, and return the resulting blocks."""

    def connect_and_load_blocks(*events, user=maya, device_time_zone="America/New_York"):
        microsoft.default_calendar.events = list(events)
        connection = connect_through_consent(user, "outlook", device_time_zone).json()
        assert connection["lastSyncAt"] is not None
        return load_blocks(runtime, user)

    return connect_and_load_blocks


def test_authorization_asks_only_for_basic_calendar_data(maya, microsoft):
    query = parse_query(start_authorization(maya, "outlook"))

    assert query["scope"].split() == ["offline_access", CALENDAR_SCOPE]


def test_account_is_labelled_with_its_address(connected_maya):
    assert get_connection(connected_maya)["accountLabel"] == ADDRESS


def test_withheld_scope_is_explained(maya, microsoft):
    microsoft.withheld_scopes = {CALENDAR_SCOPE}

    assert connect_through_consent(maya, "outlook").json()["code"] == "calendar_permission_missing"


def test_event_titles_are_not_requested(connected_maya, microsoft):
    selected_fields = microsoft.requests[-1].query_params["$select"]

    assert selected_fields == "start,end,showAs,isAllDay,isCancelled,responseStatus"


@pytest.mark.parametrize("show_as", ["busy", "tentative", "oof", "unknown", "statusAddedLater"])
def test_event_that_is_not_known_to_be_free_blocks(sync_events, show_as):
    assert sync_events(OutlookEvent(*MEETING, show_as=show_as)) == [MEETING]


@pytest.mark.parametrize(
    "fields",
    [
        {"show_as": "free"},
        {"show_as": "workingElsewhere"},
        {"is_cancelled": True},
        {"response": "declined"},
    ],
)
def test_free_cancelled_and_declined_events_do_not_block(sync_events, fields):
    assert sync_events(OutlookEvent(*MEETING, **fields)) == []


def test_all_day_event_blocks_the_date_in_the_default_profiles_zone(sync_events, create_user):
    user = create_user("Ana", time_zone="America/Los_Angeles")

    blocks = sync_events(ALL_DAY_ON_FEBRUARY_10, user=user, device_time_zone="Europe/London")

    assert blocks == [(parse_utc("2027-02-10 08:00"), parse_utc("2027-02-11 08:00"))]


def test_all_day_event_uses_the_devices_zone_before_a_profile_exists(sync_events, create_user):
    user = create_user("Ana", has_profile=False)

    blocks = sync_events(ALL_DAY_ON_FEBRUARY_10, user=user, device_time_zone="Asia/Tokyo")

    assert blocks == [(parse_utc("2027-02-09 15:00"), parse_utc("2027-02-10 15:00"))]


def test_all_day_event_on_a_dst_change_lasts_23_hours(sync_events):
    event = OutlookEvent(*build_range("2027-03-14", hours=24), is_all_day=True)

    assert sync_events(event) == [build_range("2027-03-14 05:00", hours=23)]


def test_all_day_event_still_blocks_after_its_utc_date_has_ended(sync_events, create_user, clock):
    clock.now = parse_utc("2027-02-11 07:00")
    user = create_user("Kai", time_zone="Pacific/Honolulu")

    blocks = sync_events(ALL_DAY_ON_FEBRUARY_10, user=user)

    assert blocks == [build_range("2027-02-10 10:00", hours=24)]


def test_weekly_series_blocks_every_week(sync_events):
    blocks = sync_events(OutlookEvent(*MEETING, weekly_count=8))

    assert [start for start, _ in blocks] == [MEETING[0] + timedelta(weeks=n) for n in range(8)]


def test_every_page_of_events_is_read(sync_events, microsoft):
    microsoft.max_page_size = 3

    assert len(sync_events(OutlookEvent(*MEETING, weekly_count=8))) == 8


def test_second_calendar_on_a_later_page_counts(sync_events, microsoft):
    microsoft.max_page_size = 1
    microsoft.calendars.append(OutlookCalendar("on-call", [OutlookEvent(*MEETING)]))

    assert sync_events() == [MEETING]


def test_calendar_shared_by_someone_else_does_not_block_by_default(sync_events, microsoft):
    events = [OutlookEvent(*MEETING)]
    microsoft.calendars.append(OutlookCalendar("lee", events, "lee@work.example", can_share=False))

    assert sync_events() == []


def test_own_calendar_under_another_alias_blocks(sync_events, microsoft):
    events = [OutlookEvent(*MEETING)]
    microsoft.calendars.append(OutlookCalendar("choir", events, "m.chen@work.example"))

    assert sync_events() == [MEETING]


def test_range_200_days_ahead_sees_its_conflicts(runtime, connected_maya, microsoft):
    conference = build_range("2027-08-27 13:00", hours=8)
    microsoft.default_calendar.events = [OutlookEvent(*conference)]

    assert refresh_calendars(runtime, connected_maya, days=207) == ["connected"]
    assert load_blocks(runtime, connected_maya) == [conference]


def test_rotated_refresh_token_is_kept_even_if_the_sync_fails(clock, connected_maya, microsoft):
    (first_token,) = microsoft.scopes_by_refresh_token
    microsoft.fail_requests("/calendarView", build_graph_error(500, "InternalError"), count=3)
    clock.advance(hours=2)
    assert sync_now(connected_maya)["lastSyncFailed"] is True
    del microsoft.scopes_by_refresh_token[first_token]
    clock.advance(hours=2)

    connection = sync_now(connected_maya)

    assert (connection["status"], connection["lastSyncFailed"]) == ("ok", False)


@pytest.mark.parametrize(
    ("path", "error"),
    [
        ("/token", build_oauth_error("invalid_grant")),
        ("/token", build_oauth_error("interaction_required")),
        ("/token", build_oauth_error("consent_required")),
        ("/calendars", build_graph_error(401, "InvalidAuthenticationToken")),
        ("/calendars", build_graph_error(403, "ErrorAccessDenied")),
    ],
)
def test_refusal_needs_reauth(clock, connected_maya, microsoft, path, error):
    microsoft.fail_requests(path, error)
    clock.advance(hours=2)

    assert sync_now(connected_maya)["status"] == "needs_reauth"


@pytest.mark.parametrize(
    ("path", "error"),
    [
        ("/token", build_oauth_error("invalid_client", 401)),
        ("/token", build_oauth_error("temporarily_unavailable")),
        ("/calendarView", build_graph_error(503, "ServiceUnavailable", retry_after=0)),
        ("/calendarView", build_graph_error(429, "TooManyRequests", retry_after=0)),
        ("/calendarView", build_graph_error(403, "ErrorAccessDenied")),
    ],
)
def test_failure_that_is_not_a_refusal_keeps_blocks_and_status(
    runtime, clock, connected_maya, microsoft, path, error
):
    microsoft.fail_requests(path, error)
    clock.advance(hours=2)

    connection = sync_now(connected_maya)

    assert (connection["status"], connection["lastSyncFailed"]) == ("ok", True)
    assert load_blocks(runtime, connected_maya) == [MEETING]


def test_brief_throttling_is_retried(connected_maya, microsoft):
    error = build_graph_error(429, "TooManyRequests", retry_after=0)
    microsoft.fail_requests("/calendarView", error, count=1)

    assert sync_now(connected_maya)["lastSyncFailed"] is False


def test_long_throttling_is_not_retried(connected_maya, microsoft):
    microsoft.requests.clear()
    error = build_graph_error(429, "TooManyRequests", retry_after=120)
    microsoft.fail_requests("/calendarView", error)

    sync_now(connected_maya)

    assert microsoft.count_requests("/calendarView") == 1


def test_next_link_outside_the_api_is_not_followed(connected_maya, microsoft, loopback_server):
    page = {"value": [], "@odata.nextLink": f"{loopback_server.base_url}/elsewhere"}
    microsoft.fail_requests("/calendarView", RefusedRequestError(200, page))

    assert sync_now(connected_maya)["lastSyncFailed"] is True
    assert microsoft.count_requests("/elsewhere") == 0
