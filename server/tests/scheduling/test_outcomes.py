from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from tests.support.requests import (
    GUEST,
    GUEST_PHONE,
    build_local_time,
    get_option,
    get_participant,
    list_starts,
)

MONDAY_EVENING = (build_local_time(8, 18), build_local_time(8, 19))


def test_choosing_schedules_the_request(create_request, maya):
    detail = create_request(maya, GUEST).choose(2).json()

    assert (detail["status"], detail["group"]) == ("scheduled", "scheduled")
    assert list_starts(detail) == ["Tue 18:00"]


def test_repeated_choice_sends_one_outcome(create_request, sms, maya):
    request = create_request(maya, GUEST)
    request.choose(2)

    assert request.choose(2).status_code == 200
    assert len(sms.texts_by_handle[GUEST_PHONE]) == 2


def test_started_slot_cannot_be_chosen(create_request, clock, maya):
    request = create_request(maya, GUEST)
    slot_id = get_option(request.get_detail(), 1)["id"]
    clock.advance(hours=10)

    assert request.send("POST", "/choice", {"slotId": slot_id}).json()["code"] == "slot_started"


def test_slot_of_another_request_cannot_be_chosen(create_request, maya):
    slot_id = create_request(maya, GUEST).get_detail()["bestSlot"]["id"]

    response = create_request(maya, GUEST).send("POST", "/choice", {"slotId": slot_id})

    assert response.json()["code"] == "options_changed"


def test_everyone_attends_unless_declined_or_unavailable(create_request, create_user, maya, sam):
    lee, ana = create_user("Lee"), create_user("Ana")
    request = create_request(maya, sam, lee, ana, GUEST)
    request.respond(lee, 2)
    request.decline(ana)

    participants = request.choose(1).json()["participants"]

    assert [item["name"] for item in participants if item["attends"]] == ["Maya", "Sam", "Raj"]


def test_busy_block_since_the_search_is_a_conflict(
    create_request, connect_calendar, clock, maya, sam
):
    account = connect_calendar(sam)
    request = create_request(maya, sam)
    account.busy_ranges = [MONDAY_EVENING]
    clock.advance(minutes=6)

    response = request.choose(1)

    assert (response.status_code, response.json()["people"]) == (409, ["Sam"])
    assert request.get_detail()["status"] == "open"


def test_busy_block_after_a_members_yes_is_a_conflict(create_request, connect_calendar, maya, sam):
    request = create_request(maya, sam)
    request.respond(sam, 1)
    connect_calendar(sam, busy=[MONDAY_EVENING])

    assert request.choose(1).json()["people"] == ["Sam"]


def test_conflict_is_reported_although_a_reply_has_reranked_the_slot(
    create_request, connect_calendar, maya, sam
):
    request = create_request(maya, sam, GUEST)
    connect_calendar(sam, busy=[MONDAY_EVENING])
    request.record_guest_response(1)

    assert request.choose(1).json()["people"] == ["Sam"]


def test_member_who_was_busy_at_the_search_is_no_conflict(
    create_request, connect_calendar, maya, sam
):
    connect_calendar(sam, busy=[(build_local_time(8, 0), build_local_time(15, 0))])

    assert create_request(maya, sam).choose(1).status_code == 200


def test_notice_that_ran_out_since_the_search_is_no_conflict(
    create_request, create_user, clock, maya
):
    request = create_request(maya, create_user("Sam", min_notice_hours=8))
    clock.advance(hours=6)

    assert get_participant(request.choose(1).json(), "Sam")["attends"]


def test_organizers_own_other_meeting_is_a_conflict(create_request, maya):
    first, second = create_request(maya, GUEST), create_request(maya, GUEST)
    first.choose(1)

    assert second.choose(1).json()["people"] == ["you"]


def test_confirming_anyway_schedules_without_the_conflicting_member(
    create_request, connect_calendar, maya, sam
):
    request = create_request(maya, sam)
    connect_calendar(sam, busy=[MONDAY_EVENING])

    detail = request.choose(1, ignoresConflicts=True).json()

    assert (detail["status"], get_participant(detail, "Sam")["attends"]) == ("scheduled", False)


def test_concurrent_choices_that_share_a_member_succeed_once(create_request, create_user, sam):
    requests = [create_request(create_user(f"Organizer {index}"), sam) for index in range(6)]
    barrier = Barrier(len(requests))

    def choose_best_slot(request):
        body = {"slotId": request.get_detail()["bestSlot"]["id"]}
        barrier.wait()
        return request.organizer.client.post(f"{request.path}/choice", json=body).status_code

    with ThreadPoolExecutor(len(requests)) as pool:
        status_codes = sorted(pool.map(choose_best_slot, requests))

    assert status_codes == [200, 409, 409, 409, 409, 409]


def test_outcome_notifies_members(create_request, read_events, maya, sam):
    request = create_request(maya, sam)
    read_events(sam)

    request.choose(1)

    assert read_events(sam) == [
        ("request.updated", "It’s on: Mon Feb 8 6:00pm–7:00pm (New York time).")
    ]


def test_cancelled_request_moves_to_past(create_request, maya):
    detail = create_request(maya, GUEST).cancel().json()

    assert (detail["status"], detail["group"], detail["actions"]) == ("cancelled", "past", [])


def test_repeated_cancellation_tells_people_once(create_request, sms, maya):
    request = create_request(maya, GUEST)

    request.cancel()
    request.cancel()

    assert sms.texts_by_handle[GUEST_PHONE][1:] == ["Whenabouts: Maya cancelled “Coffee”."]


def test_cancelling_frees_the_time(create_request, maya, sam):
    request = create_request(maya, sam)
    request.choose(1)

    request.cancel()

    assert list_starts(create_request(sam, GUEST).get_detail())[0] == "Mon 18:00"


def test_reopening_does_not_offer_the_old_time(create_request, maya):
    request = create_request(maya, GUEST)
    request.choose(1)

    request.reopen()

    detail = request.get_detail()
    assert (detail["status"], detail["chosenSlot"]) == ("open", None)
    assert not any(start.startswith("Mon") for start in list_starts(detail))


def test_reopening_clears_the_responses(create_request, maya, sam):
    request = create_request(maya, sam)
    request.respond(sam, 1, 2)
    request.choose(1)

    request.reopen()

    detail = request.get_detail(sam)
    assert (detail["viewerStatus"], detail["viewerSlotIds"]) == ("invited", [])


def test_reopening_tells_people_before_it_sends_new_options(create_request, sms, maya):
    request = create_request(maya, GUEST)
    request.choose(1)

    request.reopen()

    notice, invitation = sms.texts_by_handle[GUEST_PHONE][2:]
    assert "no longer on for Mon Feb 8 6:00pm" in notice
    assert "Maya has new times" in invitation


def test_reopening_invites_someone_who_dropped_out(create_request, maya, sam):
    request = create_request(maya, sam)
    request.choose(1)
    request.decline(sam)

    request.reopen()

    assert request.get_detail(sam)["isViewersTurn"]


def test_reopening_after_the_range_requires_new_dates(create_request, clock, maya):
    request = create_request(maya, GUEST)
    request.choose(1)
    clock.advance(days=7)

    assert request.reopen().json()["code"] == "new_dates_required"
    assert request.reopen(rangeStart="2027-02-15", rangeEnd="2027-02-21").json()["group"] == "open"


def test_second_reopening_avoids_both_old_times(create_request, maya):
    request = create_request(maya, GUEST)
    for _ in range(2):
        request.choose(1)
        request.reopen()

    days = {start[:3] for start in list_starts(request.get_detail())}
    assert days == {"Wed", "Thu", "Fri"}
