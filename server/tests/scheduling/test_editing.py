from tests.support.requests import GUEST, GUEST_PHONE, get_participant, list_starts


def test_new_dates_rerun_the_search(create_request, maya):
    request = create_request(maya, GUEST)

    response = request.edit(rangeStart="2027-02-12")

    assert response.json()["status"] == "searching"
    assert list_starts(request.get_detail()) == ["Fri 18:00", "Fri 19:00", "Fri 20:00"]


def test_new_location_does_not_rerun_the_search(create_request, maya):
    detail = create_request(maya, GUEST).edit(location="Corner bakery").json()

    assert (detail["status"], detail["location"]) == ("open", "Corner bakery")


def test_title_that_implies_another_time_of_day_reruns_the_search(create_request, maya):
    assert create_request(maya, GUEST).edit(title="Dinner").json()["status"] == "searching"


def test_edit_may_keep_a_range_start_that_has_passed(create_request, clock, maya):
    request = create_request(maya, GUEST)
    clock.advance(days=2)

    assert request.edit(rangeEnd="2027-02-20").status_code == 200


def test_new_duration_clears_the_responses(create_request, maya):
    request = create_request(maya, GUEST)
    request.record_guest_response(1)

    request.edit(durationMin=90)

    assert [slot["pendingCount"] for slot in request.get_detail()["slots"]] == [1] * 5


def test_added_person_is_the_only_one_invited_when_the_options_stay(create_request, sms, maya, sam):
    request = create_request(maya, GUEST)

    request.edit([GUEST, sam])

    assert [len(sms.texts_by_handle[phone]) for phone in (GUEST_PHONE, sam.phone)] == [1, 1]


def test_participant_kept_by_id_keeps_their_link(create_request, maya, sam):
    request = create_request(maya, GUEST)
    token = request.get_token()

    request.edit([sam, {"participantId": get_participant(request.get_detail(), "Raj")["id"]}])

    assert request.get_token() == token


def test_removed_member_loses_access(create_request, maya, sam):
    request = create_request(maya, GUEST, sam)

    request.edit([GUEST])

    assert sam.client.get(request.path).status_code == 404


def test_removed_guest_is_told(create_request, sms, maya, sam):
    create_request(maya, GUEST, sam).edit([sam])

    assert sms.texts_by_handle[GUEST_PHONE][-1].endswith("no longer needs your reply.")


def test_failed_request_can_be_edited(create_request, maya):
    request = create_request(maya, GUEST, timeOfDay="morning")

    request.edit(timeOfDay="evening")

    detail = request.get_detail()
    assert (detail["status"], detail["failureReason"]) == ("open", None)


def test_scheduled_request_cannot_be_edited(create_request, maya):
    request = create_request(maya, GUEST)
    request.choose(1)

    assert request.edit(durationMin=90).json()["code"] == "invalid_status"


def test_new_location_of_a_scheduled_request_is_sent_to_attendees(create_request, sms, maya):
    request = create_request(maya, GUEST)
    request.choose(1)

    request.send("PUT", "/details", {"title": "Coffee", "location": "Corner bakery"})

    assert "Where: Corner bakery" in sms.texts_by_handle[GUEST_PHONE][-1]


def test_new_title_of_a_scheduled_request_raises_the_event_sequence(create_request, maya):
    request = create_request(maya, GUEST)
    sequence = request.choose(1).json()["eventSequence"]

    response = request.send("PUT", "/details", {"title": "Tea"})

    assert response.json()["eventSequence"] == sequence + 1
