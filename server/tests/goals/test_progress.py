from datetime import UTC, datetime

import pytest

from tests.support.requests import GUEST

SUNDAY_AT_SIX = [{"weekday": 6, "start": "18:00", "end": "19:00"}]


def get_overview(user):
    return user.client.get("/goals").raise_for_status().json()


def get_progress_by_month(user):
    history = get_overview(user)["history"]
    return {month["month"]: month["progress"] for month in history if month["progress"]}


def test_acceptance_8_choosing_a_slot_shows_one_of_four(maya, sam, create_request):
    before = maya.client.put("/goals/2027-02", json={"metric": "count", "target": 4}).json()
    request = create_request(maya, sam)

    status = request.choose(1).json()["status"]

    after = get_overview(maya)["current"]
    assert (before["current"]["progress"], status) == (0, "scheduled")
    assert (after["progress"], after["goal"]["target"], after["isMet"]) == (1, 4, False)


def test_open_request_does_not_count(maya, sam, create_request):
    create_request(maya, sam)

    assert get_progress_by_month(maya) == {}


def test_hours_goal_sums_the_durations(maya, sam, create_request):
    maya.client.put("/goals/2027-02", json={"metric": "hours", "target": 2})
    create_request(maya, sam, durationMin=90).choose(1)
    create_request(maya, sam, durationMin=45).choose(2)

    current = get_overview(maya)["current"]

    assert (current["progress"], current["meetingCount"], current["isMet"]) == (2.25, 2, True)


def test_meeting_counts_for_an_attending_member(maya, sam, create_request):
    create_request(maya, sam).choose(1)

    assert get_progress_by_month(sam) == {"2027-02": 1}


def test_dropping_out_lowers_the_progress(maya, sam, create_request):
    request = create_request(maya, sam)
    request.choose(1)

    request.decline(sam)

    assert get_progress_by_month(sam) == {}


def test_meeting_of_a_blocked_organizer_does_not_count(maya, sam, create_request):
    create_request(maya, sam).choose(1)

    sam.client.put(f"/blocks/{maya.id}").raise_for_status()

    assert (get_progress_by_month(sam), get_overview(sam)["requests"]) == ({}, [])


class TestMeetingOnJanuary31At1800InLosAngeles:
    """It starts on February 1 in UTC."""

    @pytest.fixture
    def organizer(self, create_user, clock):
        clock.now = datetime(2027, 1, 30, 20, tzinfo=UTC)
        return create_user("Maya", time_zone="America/Los_Angeles", windows=SUNDAY_AT_SIX)

    @pytest.fixture
    def meeting(self, organizer, create_request):
        request = create_request(organizer, GUEST, rangeStart="2027-01-31", rangeEnd="2027-01-31")
        assert request.choose(1).json()["chosenSlot"]["start"] == "2027-02-01T02:00:00Z"
        return request

    def test_counts_for_january(self, organizer, meeting, clock):
        clock.advance(days=5)

        assert get_progress_by_month(organizer) == {"2027-01": 1}

    def test_is_in_the_current_month_until_local_midnight(self, organizer, meeting, clock):
        clock.now = datetime(2027, 2, 1, 7, 59, tzinfo=UTC)

        overview = get_overview(organizer)

        assert (overview["current"]["month"], overview["daysLeft"]) == ("2027-01", 0)
        assert len(overview["requests"]) == 1

    def test_cancelling_lowers_the_progress(self, organizer, meeting):
        assert get_progress_by_month(organizer) == {"2027-01": 1}

        meeting.cancel()

        assert get_progress_by_month(organizer) == {}


def test_requests_are_the_current_months_meetings_by_start(maya, sam, create_request):
    create_request(maya, sam, title="Later").choose(3)
    create_request(maya, sam, title="Sooner").choose(1)
    create_request(maya, sam, rangeStart="2027-03-01", rangeEnd="2027-03-05").choose(1)

    assert [counted_request["title"] for counted_request in get_overview(maya)["requests"]] == [
        "Sooner",
        "Later",
    ]


def test_request_shows_a_member_the_attendees_names_and_no_handle(maya, sam, create_request):
    create_request(maya, sam, {"handle": "+12125550177"}).choose(1)

    [counted_request] = get_overview(sam)["requests"]

    assert [person["name"] for person in counted_request["people"]] == ["Maya", "Sam", "Guest"]


def test_query_count_is_independent_of_the_number_of_meetings(
    maya, sam, create_request, count_queries
):
    create_request(maya, sam).choose(1)
    expected_count = count_queries(maya, "/goals")

    create_request(maya, sam, GUEST).choose(2)
    create_request(sam, maya).choose(3)

    assert count_queries(maya, "/goals") == expected_count
