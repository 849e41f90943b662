"""Calendars as a request sees them: the real adapters, a real sync and a real search."""

from datetime import datetime
from uuid import uuid4
from zoneinfo import ZoneInfo

import pytest

from tests.calendars.helpers import build_range, connect_through_consent
from tests.support.calendar_apis.google import build_google_error
from tests.support.calendar_apis.microsoft import OutlookEvent

TUESDAY = "2027-02-09"
TUESDAY_18_00_TO_19_30 = build_range("2027-02-09 23:00", hours=1.5)


@pytest.fixture
def sam(create_user):
    return create_user("Sam", buffer_minutes=15)


@pytest.fixture
def search_date(maya, sam, run_tasks):
    """Search one date for an hour with Maya and Sam, and return the request's detail."""

    def create_and_load_request(date):
        body = {
            "id": str(uuid4()),
            "title": "Catch up",
            "durationMin": 60,
            "rangeStart": date,
            "rangeEnd": date,
            "participants": [{"handle": sam.phone}],
        }
        maya.client.post("/requests", json=body).raise_for_status()
        run_tasks()
        return maya.client.get(f"/requests/{body['id']}").json()

    return create_and_load_request


def list_local_starts(request):
    starts = (datetime.fromisoformat(slot["start"]) for slot in request["slots"])
    return sorted(f"{start.astimezone(ZoneInfo('America/New_York')):%H:%M}" for start in starts)


def get_calendar_states(request):
    return {person["name"]: person["calendarState"] for person in request["participants"]}


def test_acceptance_4_no_slot_starts_before_the_busy_block_and_buffer_end(sam, google, search_date):
    google.primary_calendar.busy = [TUESDAY_18_00_TO_19_30]
    connect_through_consent(sam, "google")

    assert list_local_starts(search_date(TUESDAY)) == ["19:45"]


def test_search_sees_an_event_added_since_the_last_sync(sam, google, clock, search_date):
    connect_through_consent(sam, "google")
    google.primary_calendar.busy = [TUESDAY_18_00_TO_19_30]
    clock.advance(minutes=6)

    assert list_local_starts(search_date(TUESDAY)) == ["19:45"]


def test_request_200_days_ahead_avoids_the_conflict_there(sam, microsoft, search_date):
    microsoft.default_calendar.events = [OutlookEvent(*build_range("2027-08-27 22:00", hours=1.5))]
    connect_through_consent(sam, "outlook")

    assert list_local_starts(search_date("2027-08-27")) == ["19:45"]


def test_request_shows_who_has_a_calendar(sam, google, search_date):
    connect_through_consent(sam, "google")

    states = get_calendar_states(search_date(TUESDAY))

    assert states == {"Maya": "not_connected", "Sam": "connected"}


def test_request_shows_a_calendar_that_could_not_be_read(sam, google, clock, search_date):
    connect_through_consent(sam, "google")
    google.fail_requests("/freeBusy", build_google_error(503, "backendError"))
    clock.advance(minutes=6)

    assert get_calendar_states(search_date(TUESDAY))["Sam"] == "not_checked"


def test_choice_is_refused_for_an_event_added_since_the_search(
    maya, sam, google, clock, search_date
):
    connect_through_consent(sam, "google")
    request = search_date(TUESDAY)
    google.primary_calendar.busy = [build_range("2027-02-09 23:00", hours=3)]
    clock.advance(minutes=6)

    response = maya.client.post(
        f"/requests/{request['id']}/choice", json={"slotId": request["slots"][0]["id"]}
    )

    assert (response.status_code, response.json()["people"]) == (409, ["Sam"])
