"""The Google adapter against the HTTP-level fake, through the routes and a real sync."""

import pytest

from tests.calendars.helpers import (
    build_range,
    complete_authorization,
    connect_through_consent,
    get_connection,
    load_blocks,
    parse_query,
    refresh_calendars,
    start_authorization,
    sync_now,
    visit_consent_page,
)
from tests.support.calendar_apis.google import (
    ADDRESS,
    FREE_BUSY_SCOPE,
    LIST_SCOPE,
    GoogleCalendar,
    build_google_error,
)
from tests.support.calendar_apis.oauth import RefusedRequestError, build_oauth_error

DENTIST = build_range("2027-02-10 15:00")


@pytest.fixture
def connected_maya(maya, google):
    google.primary_calendar.busy = [DENTIST]
    connect_through_consent(maya, "google")
    return maya


def test_authorization_asks_only_for_the_calendar_list_and_free_busy(maya, google):
    query = parse_query(start_authorization(maya))

    assert query["scope"].split() == [LIST_SCOPE, FREE_BUSY_SCOPE]


def test_connecting_stores_the_busy_times(runtime, connected_maya):
    assert load_blocks(runtime, connected_maya) == [DENTIST]


def test_holiday_and_birthday_calendars_are_not_offered(connected_maya):
    assert get_connection(connected_maya)["calendars"] == [{"id": ADDRESS, "name": ADDRESS}]


def test_code_of_another_attempt_fails_pkce(maya, google):
    other_state = parse_query(start_authorization(maya))["state"]
    callback = visit_consent_page(start_authorization(maya))

    response = complete_authorization(maya, callback["code"], other_state)

    assert response.json()["code"] == "calendar_authorization_refused"


def test_grant_without_a_refresh_token_is_not_stored(maya, google):
    google.omits_refresh_token = True

    response = connect_through_consent(maya, "google")

    assert response.json()["code"] == "calendar_authorization_refused"
    assert maya.client.get("/calendars").json() == []


@pytest.mark.parametrize("scope", [LIST_SCOPE, FREE_BUSY_SCOPE])
def test_withheld_scope_is_explained_and_not_stored(maya, google, scope):
    google.withheld_scopes = {scope}

    response = connect_through_consent(maya, "google")

    assert response.json()["code"] == "calendar_permission_missing"
    assert maya.client.get("/calendars").json() == []


def test_refresh_token_is_kept_when_a_refresh_returns_none(clock, connected_maya, google):
    clock.advance(hours=2)
    sync_now(connected_maya)
    clock.advance(hours=2)

    connection = sync_now(connected_maya)

    assert (connection["status"], connection["lastSyncFailed"]) == ("ok", False)
    assert google.count_requests("/token") == 3


def test_valid_access_token_is_reused(connected_maya, google):
    sync_now(connected_maya)

    assert google.count_requests("/token") == 1


def test_access_token_that_expired_early_is_refreshed(runtime, connected_maya, google):
    google.scopes_by_access_token.clear()
    google.primary_calendar.busy = []

    assert sync_now(connected_maya)["status"] == "ok"
    assert load_blocks(runtime, connected_maya) == []


def test_acceptance_11_sync_after_external_revocation_needs_reauth(connected_maya, google):
    google.revoke()

    sync_now(connected_maya)

    assert get_connection(connected_maya)["status"] == "needs_reauth"


def test_reconnecting_after_revocation_repairs_the_connection(runtime, connected_maya, google):
    google.revoke()
    broken = sync_now(connected_maya)

    repaired = connect_through_consent(connected_maya, "google").json()

    assert (repaired["id"], repaired["status"]) == (broken["id"], "ok")
    assert load_blocks(runtime, connected_maya) == [DENTIST]


def test_403_for_a_missing_scope_needs_reauth(connected_maya, google):
    google.fail_requests("/freeBusy", build_google_error(403, "insufficientPermissions"))

    assert sync_now(connected_maya)["status"] == "needs_reauth"


@pytest.mark.parametrize(
    ("path", "error"),
    [
        ("/freeBusy", build_google_error(500, "backendError")),
        ("/freeBusy", build_google_error(429, "rateLimitExceeded")),
        ("/freeBusy", build_google_error(403, "rateLimitExceeded")),
        ("/freeBusy", build_google_error(403, "quotaExceeded")),
        ("/freeBusy", RefusedRequestError(403, "Forbidden")),
        ("/freeBusy", RefusedRequestError(200, {"calendars": {}})),
        ("/freeBusy", RefusedRequestError(200, "Scheduled maintenance")),
        ("/calendarList", build_google_error(403, "accessNotConfigured")),
        ("/calendarList", RefusedRequestError(200, {})),
        ("/token", build_oauth_error("internal_failure", 503)),
    ],
)
def test_failure_that_is_not_a_refusal_keeps_blocks_and_status(
    runtime, clock, connected_maya, google, path, error
):
    google.fail_requests(path, error)
    clock.advance(hours=2)

    connection = sync_now(connected_maya)

    assert (connection["status"], connection["lastSyncFailed"]) == ("ok", True)
    assert load_blocks(runtime, connected_maya) == [DENTIST]


@pytest.mark.parametrize("reason", ["notFound", "internalError", "reasonAddedLater"])
def test_error_inside_a_200_keeps_blocks_and_status(runtime, connected_maya, google, reason):
    google.primary_calendar.error_reason = reason

    connection = sync_now(connected_maya)

    assert (connection["status"], connection["lastSyncFailed"]) == ("ok", True)
    assert load_blocks(runtime, connected_maya) == [DENTIST]


def test_wrong_client_secret_keeps_blocks_and_status(
    runtime, clock, connected_maya, google, install_fake_api
):
    install_fake_api(google, GOOGLE_CLIENT_SECRET="expired")
    clock.advance(hours=2)

    connection = sync_now(connected_maya)

    assert (connection["status"], connection["lastSyncFailed"]) == ("ok", True)
    assert load_blocks(runtime, connected_maya) == [DENTIST]


def test_timeout_keeps_blocks_and_status(runtime, connected_maya, google, install_fake_api):
    install_fake_api(google, GOOGLE_TIMEOUT_SECONDS="0.05")

    with google.withhold_responses():
        connection = sync_now(connected_maya)

    assert (connection["status"], connection["lastSyncFailed"]) == ("ok", True)
    assert load_blocks(runtime, connected_maya) == [DENTIST]


@pytest.mark.parametrize(
    "error",
    [build_google_error(503, "backendError"), build_google_error(403, "userRateLimitExceeded")],
)
def test_brief_failure_is_retried(connected_maya, google, error):
    google.fail_requests("/freeBusy", error, count=2)

    assert sync_now(connected_maya)["lastSyncFailed"] is False


def test_exceeded_quota_is_not_retried(connected_maya, google):
    google.requests.clear()
    google.fail_requests("/freeBusy", build_google_error(403, "quotaExceeded"))

    sync_now(connected_maya)

    assert google.count_requests("/freeBusy") == 1


def test_last_of_300_calendars_is_listed_and_queried(runtime, maya, google):
    google.calendars += [GoogleCalendar(f"calendar-{index}") for index in range(300)]
    google.calendars[-1].busy = [DENTIST]

    connect_through_consent(maya, "google")

    assert load_blocks(runtime, maya) == [DENTIST]


def test_hidden_calendar_counts(runtime, maya, google):
    google.calendars.append(GoogleCalendar("hidden", busy=[DENTIST], is_hidden=True))

    connect_through_consent(maya, "google")

    assert load_blocks(runtime, maya) == [DENTIST]


def test_calendar_shared_by_someone_else_starts_unselected(maya, google):
    google.calendars.append(GoogleCalendar("sam@example.com", access_role="reader"))

    connection = connect_through_consent(maya, "google").json()

    assert [calendar["id"] for calendar in connection["calendars"]] == [ADDRESS, "sam@example.com"]
    assert connection["calendarIds"] == [ADDRESS]


def test_range_200_days_ahead_sees_its_conflicts(runtime, connected_maya, google):
    wedding = build_range("2027-08-27 16:00", hours=8)
    google.primary_calendar.busy = [wedding]

    assert refresh_calendars(runtime, connected_maya, days=207) == ["connected"]
    assert load_blocks(runtime, connected_maya) == [wedding]


def test_event_that_spans_several_queries_is_one_block(runtime, connected_maya, google):
    sabbatical = build_range("2027-03-01 00:00", hours=150 * 24)
    google.primary_calendar.busy = [sabbatical]

    refresh_calendars(runtime, connected_maya, days=207)

    assert load_blocks(runtime, connected_maya) == [sabbatical]


def test_removal_revokes_the_grant(connected_maya, google):
    connected_maya.client.delete(f"/calendars/{get_connection(connected_maya)['id']}")

    assert google.scopes_by_refresh_token == {}
