from whenabouts.providers.channels.protocol import DeliveryFailure, PermanentChannelError


def test_tally_names_who_cannot_make_an_option(dinner, maya, sam, lee):
    sam.send("1 2")
    lee.send("2")

    assert "1) Mon 6:00pm: 2 of 3 free, 1 confirmed (not Lee)" in maya.texts[-1]


def test_tally_suggests_a_search_when_nobody_can_make_any_option(dinner, maya, sam, lee):
    sam.send("0")
    lee.send("0")

    assert "None of the times works for Sam or Lee. Reply SEARCH" in maya.texts[-1]


def test_first_options_promise_a_tally(dinner, maya):
    assert "We’ll tell you when everyone has replied." in maya.texts[-1]


def test_options_say_that_the_implied_time_of_day_was_dropped(maya):
    assert "these are at other times" in maya.send("breakfast with Sam tomorrow 1h")


def test_failure_names_the_time_of_day_as_a_cause(maya):
    assert "on Tue Feb 9 at that time of day" in maya.send("tea with Sam tomorrow at 3pm 1h")


def test_failure_of_a_second_request_states_its_letter(dinner, maya):
    assert "B SEARCH anytime" in maya.send("tea with Sam saturday 1h")


def test_outcome_does_not_show_a_silent_guest_as_coming(dinner, maya, sam):
    sam.send("3")

    assert "Coming: Sam. No reply yet: Lee." in maya.send("PICK 3")


def test_outcome_names_who_is_not_coming(dinner, maya, sam, lee):
    sam.send("3")
    lee.send("DECLINE")

    assert "Coming: Sam. Not coming: Lee." in maya.send("PICK 3")


def test_organizer_by_message_gets_an_unreachable_guests_link(sms, maya, sam):
    error = PermanentChannelError("landline", failure=DeliveryFailure.UNREACHABLE)
    sms.errors_by_handle[sam.handle] = error

    reply = maya.send("dinner with Sam this week 2h")

    assert maya.get_request()["participants"][1]["personalUrl"] in reply
