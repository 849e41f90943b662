from tests.support.requests import GUEST, GUEST_PHONE, get_option, get_participant, list_starts


def test_rerun_keeps_the_numbers_of_surviving_options(create_request, clock, maya):
    request = create_request(maya, GUEST, rangeEnd="2027-02-15")
    wednesday = get_option(request.get_detail(), 3)
    clock.advance(days=1)

    request.rerun()

    detail = request.get_detail()
    assert get_option(detail, 3)["id"] == wednesday["id"]
    assert [slot["optionNumber"] for slot in detail["slots"]] == [2, 3, 4, 5, 1]


def test_rerun_with_fewer_options_renumbers_from_one(create_request, maya):
    request = create_request(maya, GUEST)

    request.edit(timeOfDay="custom", latestStartTime="18:00", weekdays=[1, 4])

    detail = request.get_detail()
    numbers = [slot["optionNumber"] for slot in detail["slots"]]
    assert (list_starts(detail), numbers) == (["Tue 18:00", "Fri 18:00"], [2, 1])


def test_rerun_with_the_same_options_keeps_replies_and_sends_nothing(create_request, sms, maya):
    request = create_request(maya, GUEST)
    request.record_guest_response(1, 2, 3, 4, 5)

    request.rerun()

    assert get_participant(request.get_detail(), "Raj")["status"] == "responded"
    assert len(sms.texts_by_handle[GUEST_PHONE]) == 1


def test_rerun_with_new_options_invites_again(create_request, sms, maya):
    request = create_request(maya, GUEST, rangeEnd="2027-02-19")
    request.record_guest_response()

    request.rerun()

    assert get_participant(request.get_detail(), "Raj")["status"] == "invited"
    assert "Maya has new times" in sms.texts_by_handle[GUEST_PHONE][-1]
    assert "1) Mon Feb 15 6:00pm" in sms.texts_by_handle[GUEST_PHONE][-1]
