from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.support.requests import GUEST, get_option, get_participant, list_starts
from whenabouts.scheduling.errors import SlotStartedError


def test_guests_yes_raises_the_free_count(create_request, maya):
    request = create_request(maya, GUEST)

    request.record_guest_response(2)

    detail = request.get_detail()
    assert get_participant(detail, "Raj")["status"] == "responded"
    assert [get_option(detail, number)["freeCount"] for number in (1, 2)] == [1, 2]


def test_response_changes_ranks_but_not_option_numbers(create_request, maya, sam):
    request = create_request(maya, sam)

    request.respond(sam, 3)

    slots = request.get_detail()["slots"]
    assert [(slot["rank"], slot["optionNumber"]) for slot in slots[:2]] == [(1, 3), (2, 1)]


def test_only_the_option_with_most_confirmations_is_marked(create_request, maya, sam):
    slots = create_request(maya, sam).respond(sam, 3).json()["slots"]

    assert [slot["optionNumber"] for slot in slots if slot["isMostConfirmed"]] == [3]


def test_later_response_replaces_the_earlier_one(create_request, maya, sam):
    request = create_request(maya, sam)
    request.respond(sam, 1, 2)

    detail = request.respond(sam, 4).json()

    assert detail["viewerSlotIds"] == [get_option(detail, 4)["id"]]


def test_none_work_is_a_response_with_no_slots(create_request, maya, sam):
    detail = create_request(maya, sam).respond(sam).json()

    assert detail["viewerStatus"] == "responded"
    assert [slot["unavailableCount"] for slot in detail["slots"]] == [1] * 5


def test_rejected_times_stay_rejected_in_a_rerun(create_request, maya, sam):
    request = create_request(maya, sam, rangeEnd="2027-02-19")
    request.respond(sam, 2)

    request.rerun()

    days = [slot["start"][:10] for slot in request.get_detail()["slots"]]
    assert days == ["2027-02-09", "2027-02-15", "2027-02-16", "2027-02-17", "2027-02-18"]


def test_free_options_are_preselected_for_a_member(create_request, create_user, maya):
    sam = create_user("Sam", windows=[{"weekday": 0, "start": "18:00", "end": "19:00"}])
    lee = create_user("Lee", windows=[{"weekday": 1, "start": "18:00", "end": "19:00"}])

    detail = create_request(maya, sam, lee).get_detail(sam)

    assert detail["preselectedSlotIds"] == [get_option(detail, 1)["id"]]


def test_response_to_an_outdated_list_is_refused(create_request, maya, sam):
    request = create_request(maya, sam)
    outdated = request.get_detail(sam)
    request.edit(rangeEnd="2027-02-09")
    body = {"slotIds": [outdated["slots"][0]["id"]], "optionsVersion": outdated["optionsVersion"]}

    response = request.send("PUT", "/response", body, user=sam)

    assert (response.status_code, response.json()["code"]) == (409, "options_changed")


def test_started_option_is_no_longer_offered(create_request, clock, maya):
    request = create_request(maya, GUEST)
    clock.advance(hours=10)

    assert list_starts(request.get_detail()) == ["Tue 18:00", "Wed 18:00", "Thu 18:00", "Fri 18:00"]


def test_picking_only_a_started_option_is_refused(create_request, clock, maya):
    request = create_request(maya, GUEST)
    clock.advance(hours=10)

    with pytest.raises(SlotStartedError):
        request.record_guest_response(1)


def test_organizer_cannot_respond(create_request, maya):
    assert create_request(maya, GUEST).respond(maya, 1).status_code == 403


def test_response_notifies_the_organizer_once_when_repeated(create_request, read_events, maya, sam):
    request = create_request(maya, sam)
    read_events(maya)

    request.respond(sam, 1, 3)
    request.respond(sam, 1, 3)

    assert read_events(maya) == [("participant.responded", "Sam can do Mon 6:00pm and Wed 6:00pm.")]


def test_twenty_concurrent_responses_are_all_counted(create_request, maya):
    handles = [f"+1212555{index:04d}" for index in range(101, 121)]
    request = create_request(maya, *({"handle": handle} for handle in handles))

    with ThreadPoolExecutor(10) as pool:
        list(pool.map(lambda handle: request.record_guest_response(2, handle=handle), handles))

    assert request.get_detail()["bestSlot"]["confirmedCount"] == 20


def test_declined_participant_is_left_out_of_the_counts(create_request, maya, sam):
    detail = create_request(maya, sam, GUEST).decline(sam).json()

    assert (detail["participantCount"], len(detail["slots"][0]["states"])) == (2, 2)


def test_declined_participant_gets_no_new_options(create_request, sms, maya, sam):
    request = create_request(maya, sam, GUEST)
    request.decline(sam)

    request.edit(rangeStart="2027-02-12")

    assert len(sms.texts_by_handle[sam.phone]) == 1


def test_joining_after_the_options_changed_sends_the_new_list(create_request, sms, maya, sam):
    request = create_request(maya, sam, GUEST)
    request.decline(sam)
    request.edit(rangeStart="2027-02-12")

    request.join(sam)

    assert "1) Fri 6:00pm" in sms.texts_by_handle[sam.phone][-1]


def test_joining_restores_an_earlier_response(create_request, maya, sam):
    request = create_request(maya, sam)
    request.respond(sam, 2)
    request.decline(sam)

    detail = request.join(sam).json()

    assert (detail["viewerStatus"], detail["bestSlot"]["confirmedCount"]) == ("responded", 1)


def test_dropping_out_ends_the_attendance(create_request, maya, sam):
    request = create_request(maya, sam)
    request.choose(1)

    detail = request.decline(sam).json()

    assert (detail["viewerAttends"], detail["actions"]) == (False, ["join"])


def test_dropping_out_tells_the_organizer(create_request, sms, maya, sam):
    request = create_request(maya, sam)
    request.choose(1)

    request.decline(sam)

    assert "Sam can no longer make “Coffee”" in sms.texts_by_handle[maya.phone][-1]


def test_unavailable_member_can_join_the_chosen_time(create_request, maya, sam):
    request = create_request(maya, sam)
    request.respond(sam, 2)
    request.choose(1)

    detail = request.join(sam).json()

    assert (detail["viewerAttends"], detail["chosenSlot"]["confirmedCount"]) == (True, 1)


def test_meeting_that_took_place_cannot_be_declined(create_request, clock, maya, sam):
    request = create_request(maya, sam)
    request.choose(1)
    clock.advance(days=1)

    assert request.decline(sam).json()["code"] == "meeting_ended"
