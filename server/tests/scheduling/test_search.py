from uuid import uuid4

from tests.support.requests import (
    GUEST,
    GUEST_PHONE,
    build_local_time,
    get_participant,
    list_starts,
)
from whenabouts.accounts.models import User
from whenabouts.providers.calendars.protocol import ProviderUnavailableError
from whenabouts.runtime.unit_of_work import UnitOfWork
from whenabouts.scheduling.loading import load_request
from whenabouts.scheduling.search_input import load_search_context

ALL_DAY = [{"weekday": weekday, "start": "00:00", "end": "00:00"} for weekday in range(7)]
MORNINGS = [{"weekday": weekday, "start": "08:00", "end": "11:00"} for weekday in range(7)]


def add_profile(user, name, windows):
    profile = user.client.get("/profiles").json()[0]
    body = profile | {"id": str(uuid4()), "name": name, "windows": windows, "isDefault": False}
    user.client.put(f"/profiles/{body['id']}", json=body).raise_for_status()
    return body["id"]


def test_acceptance_3_weekday_evening_profiles_give_five_weekday_evenings(
    create_request, maya, sam
):
    detail = create_request(maya, sam, durationMin=60).get_detail()

    assert detail["status"] == "open"
    assert list_starts(detail) == ["Mon 18:00", "Tue 18:00", "Wed 18:00", "Thu 18:00", "Fri 18:00"]


def test_acceptance_4_busy_block_and_buffer_delay_tuesday_to_19_45(
    create_request, create_user, connect_calendar, maya
):
    sam = create_user("Sam", buffer_minutes=15)
    connect_calendar(sam, busy=[(build_local_time(9, 18), build_local_time(9, 19, 30))])

    starts = list_starts(create_request(maya, sam).get_detail())

    assert [start for start in starts if start.startswith("Tue")] == ["Tue 19:45"]


def test_silent_guest_is_pending_and_not_free(create_request, maya):
    slot = create_request(maya, GUEST).get_detail()["bestSlot"]

    assert (slot["freeCount"], slot["pendingCount"]) == (1, 1)


def test_member_without_a_profile_counts_as_a_guest(create_request, create_user, maya):
    detail = create_request(maya, create_user("Sam", has_profile=False)).get_detail()

    assert get_participant(detail, "Sam")["type"] == "guest"
    assert detail["bestSlot"]["pendingCount"] == 1


def test_member_profile_with_the_organizers_profile_name_is_used(create_request, maya, sam):
    profile_id = add_profile(maya, "Work", MORNINGS)
    add_profile(sam, "WORK", MORNINGS)

    detail = create_request(maya, sam, profileId=profile_id).get_detail()

    assert (list_starts(detail)[0], detail["bestSlot"]["freeCount"]) == ("Mon 09:00", 2)


def test_member_without_a_profile_of_that_name_is_judged_by_their_default(
    create_request, maya, sam
):
    profile_id = add_profile(maya, "Work", MORNINGS)

    slot = create_request(maya, sam, profileId=profile_id).get_detail()["bestSlot"]

    assert (slot["freeCount"], slot["unavailableCount"]) == (1, 1)


def test_rerun_after_the_profile_is_deleted_uses_the_default(create_request, maya, sam):
    profile_id = add_profile(maya, "Work", MORNINGS)
    request = create_request(maya, sam, profileId=profile_id)
    maya.client.delete(f"/profiles/{profile_id}").raise_for_status()

    request.rerun()

    assert list_starts(request.get_detail())[0] == "Mon 18:00"


def test_default_profile_deleted_during_a_search_is_replaced_by_the_new_default(
    runtime, create_request, maya, sam
):
    add_profile(sam, "Work", MORNINGS)
    request_id = create_request(maya, sam).id

    with UnitOfWork(runtime) as unit_of_work:
        request = load_request(unit_of_work, request_id)
        sam.client.delete(f"/profiles/{sam.profile_id}").raise_for_status()
        context = load_search_context(unit_of_work, request, now=unit_of_work.now)

    assert f"{context.search_input.members[1].windows[0].start:%H:%M}" == MORNINGS[0]["start"]


def test_members_public_holiday_is_skipped(create_request, session_factory, maya, sam):
    with session_factory.begin() as session:
        session.get(User, sam.id).holiday_region = "US"

    request = create_request(maya, sam, rangeStart="2027-02-15", rangeEnd="2027-02-16")

    assert {start[:3] for start in list_starts(request.get_detail())} == {"Tue"}


def test_scheduled_meeting_blocks_a_later_search(create_request, maya, sam):
    create_request(sam, GUEST).choose(1)

    assert "Mon 19:00" in list_starts(create_request(maya, sam).get_detail())


def test_title_implies_a_time_of_day(create_request, create_user):
    detail = create_request(create_user(windows=ALL_DAY), GUEST, title="Dinner").get_detail()

    assert list_starts(detail)[0] == "Mon 17:00"
    assert detail["appliedTimeFilter"] == {
        "timeOfDay": "evening",
        "earliestStartTime": "17:00",
        "latestStartTime": "22:00",
        "isImplied": True,
    }


def test_other_titles_imply_06_00_onward(create_request, create_user):
    request = create_request(create_user(windows=ALL_DAY), GUEST, title="Walk")

    assert list_starts(request.get_detail())[1] == "Tue 06:00"


def test_implied_filter_that_leaves_no_slot_is_dropped(create_request, maya):
    detail = create_request(maya, GUEST, title="Breakfast").get_detail()

    assert list_starts(detail)[0] == "Mon 18:00"
    assert detail["appliedTimeFilter"]["timeOfDay"] == "any"


def test_any_time_overrides_the_title(create_request, create_user):
    request = create_request(create_user(windows=ALL_DAY), GUEST, title="Dinner")

    request.rerun(isAnyTime=True)

    assert list_starts(request.get_detail())[0] == "Mon 09:00"


def test_stated_filter_that_leaves_no_slot_fails_and_invites_nobody(create_request, sms, maya):
    detail = create_request(maya, GUEST, timeOfDay="morning").get_detail()

    assert (detail["status"], detail["failureReason"]) == ("failed", "no_free_time")
    assert sms.texts_by_handle[GUEST_PHONE] == []


def test_looking_outside_usual_hours_opens_a_failed_request(create_request, maya):
    request = create_request(maya, GUEST, rangeStart="2027-02-13", rangeEnd="2027-02-13")

    request.rerun(ignoresUsualHours=True)

    assert list_starts(request.get_detail())[0] == "Sat 08:00"


def test_calendar_state_shows_whose_calendar_was_read(
    create_request, create_user, connect_calendar, clock, maya, sam
):
    lee = create_user("Lee")
    connect_calendar(maya)
    connect_calendar(lee).error = ProviderUnavailableError()
    clock.advance(minutes=6)

    detail = create_request(maya, sam, lee, GUEST).get_detail()

    states = [participant["calendarState"] for participant in detail["participants"]]
    assert states == ["connected", "not_connected", "not_checked", None]


def test_search_refreshes_a_stale_calendar(create_request, connect_calendar, clock, maya, sam):
    account = connect_calendar(sam)
    account.busy_ranges = [(build_local_time(8, 18), build_local_time(8, 19))]
    clock.advance(minutes=6)

    assert list_starts(create_request(maya, sam).get_detail())[0] == "Mon 19:00"
