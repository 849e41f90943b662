import pytest

from tests.support.requests import get_option, get_participant
from whenabouts.providers.channels.protocol import TransientChannelError

pytestmark = pytest.mark.usefixtures("dinner")

CORRECTION = "Reply with numbers 1–5 or 0."


def list_confirmed_counts(detail):
    return [get_option(detail, number)["confirmedCount"] for number in range(1, 6)]


def test_invitation_has_the_exact_options_sentence(sam):
    assert sam.texts[0].splitlines()[1] == (
        "Options: 1) Mon 6:00pm 2) Tue 6:00pm 3) Wed 6:00pm 4) Thu 6:00pm 5) Fri 6:00pm"
        " — reply with numbers that work, e.g. 1 2, or 0 for none."
    )


def test_acceptance_5_guest_reply_raises_the_slots_free_count(maya, sam):
    earlier_count = get_option(maya.get_request(), 2)["freeCount"]

    sam.send("2")

    detail = maya.get_request()
    assert get_participant(detail, "Sam")["status"] == "responded"
    assert get_option(detail, 2)["freeCount"] == earlier_count + 1


def test_acceptance_6_number_out_of_range_gets_the_correction(maya, sam):
    earlier_detail = maya.get_request()

    assert sam.send("9") == CORRECTION
    assert maya.get_request() == earlier_detail


@pytest.mark.parametrize("text", ["maybe", "0 2", "👍", "", "yes", "thursday works", "thanks"])
def test_unclear_reply_gets_the_correction(sam, text):
    assert sam.send(text) == CORRECTION


def test_correction_states_a_count_below_five(maya, sam):
    maya.send("SEARCH friday 1h")

    assert sam.send("4") == f"{CORRECTION} There are only 3 options this time."


def test_acknowledgement_names_the_request_and_the_times(sam):
    assert sam.send("1 and 3 work") == (
        "Got it: you can do Mon 6:00pm and Wed 6:00pm for “Dinner”. "
        "We’ll tell you when Maya picks a time. Send new numbers to change your answer."
    )


def test_later_reply_replaces_the_earlier_one(maya, sam):
    sam.send("1 2")
    sam.send("4")

    assert list_confirmed_counts(maya.get_request()) == [0, 0, 0, 1, 0]


def test_zero_is_a_response_with_no_times(maya, sam):
    assert sam.send("0").startswith("Got it: none of these times")
    assert get_participant(maya.get_request(), "Sam")["status"] == "responded"


def test_remark_after_a_reply_says_that_the_reply_stands(sam):
    sam.send("2")

    assert "Your answer for “Dinner” is Tue 6:00pm." in sam.send("looking forward to it")


def test_thanks_after_a_reply_needs_no_answer(sam):
    sam.send("2")

    assert sam.send("Great, thank you!") == ""


def test_reaction_is_ignored(maya, sam):
    assert sam.send("Liked “Options: 1) Mon 6:00pm 2) Tue 6:00pm”") == ""
    assert get_participant(maya.get_request(), "Sam")["status"] == "invited"


def test_reply_sent_before_a_new_list_is_not_applied_to_it(maya, sam, clock, task_queue, run_tasks):
    sam.deliver("2")
    delayed_task = task_queue.pending_tasks.pop()
    maya.send("SEARCH next week")

    task_queue.pending_tasks.append(delayed_task)
    run_tasks()

    assert sam.texts[-1].startswith("The times for “Dinner” have changed")
    assert list_confirmed_counts(maya.get_request()) == [0] * 5


def test_numbers_are_not_applied_until_the_new_list_is_delivered(sms, maya, sam):
    sms.errors_by_handle[sam.handle] = TransientChannelError("timeout")
    maya.send("SEARCH next week")

    sam.send("1")

    assert list_confirmed_counts(maya.get_request()) == [0] * 5


def test_guest_who_missed_the_new_list_can_answer_it_next(maya, sam):
    sam.send("STOP")
    maya.send("SEARCH next week")

    assert "Options: 1) Mon Feb 15 6:00pm" in sam.send("START")
    assert "Tue Feb 16 6:00pm" in sam.send("2")


def test_option_that_has_passed_is_refused(maya, sam, clock):
    clock.advance(days=1)

    assert sam.send("1").startswith("Option 1 has passed.")
    assert get_participant(maya.get_request(), "Sam")["status"] == "invited"


def test_remaining_options_count_beside_one_that_has_passed(sam, clock):
    clock.advance(days=1)

    assert sam.send("1 4").startswith("Option 1 has passed.\nGot it: you can do Thu 6:00pm for")


def test_reply_to_a_scheduled_request_gets_the_time(maya, sam):
    maya.send("PICK 3")

    assert sam.send("2").startswith("“Dinner” is on for Wed Feb 10 6:00pm–8:00pm")


def test_reply_to_a_cancelled_request_says_so(maya, sam):
    maya.send("CALL OFF")
    maya.send("CONFIRM")

    assert sam.send("2").startswith("“Dinner” was cancelled.")


def test_reply_to_an_expired_request_says_so(sam, clock):
    clock.advance(days=7)

    assert sam.send("2").startswith("The dates for “Dinner” passed")


def test_reply_after_the_meeting_says_that_it_took_place(maya, sam, clock):
    maya.send("PICK 1")
    clock.advance(days=1)

    assert sam.send("DECLINE").startswith("“Dinner” took place on Mon Feb 8")


def test_decline_marks_the_guest_and_offers_join(maya, sam):
    assert sam.send("decline").endswith("Reply JOIN if you change your mind.")
    assert get_participant(maya.get_request(), "Sam")["status"] == "declined"


def test_join_after_decline_offers_the_options_again(maya, sam):
    sam.send("DECLINE")

    assert "Options: 1) Mon 6:00pm" in sam.send("JOIN")
    assert get_participant(maya.get_request(), "Sam")["status"] == "invited"


def test_join_after_the_options_changed_sends_one_message(maya, sam):
    sam.send("DECLINE")
    maya.send("SEARCH next week")

    assert sam.send("JOIN").count("Options: 1) Mon Feb 15") == 1


def test_join_on_an_upcoming_request_sends_the_calendar_link(maya, sam):
    sam.send("1")
    maya.send("PICK 3")

    assert "/event.ics" in sam.send("JOIN")


def test_join_on_an_upcoming_request_tells_the_organizer(maya, sam):
    sam.send("1")
    maya.send("PICK 3")

    sam.send("JOIN")

    assert "Sam is now coming to “Dinner”" in maya.texts[-1]


def test_decline_on_an_upcoming_request_tells_the_organizer(maya, sam):
    maya.send("PICK 3")

    sam.send("DECLINE")

    assert "Sam can no longer make “Dinner”" in maya.texts[-1]


def test_status_shows_a_guest_their_answer_and_nobody_elses(sam, lee):
    sam.send("2")
    lee.send("3")

    reply = sam.send("STATUS")

    assert reply.endswith("Your answer for “Dinner” is Tue 6:00pm.")
    assert "Lee" not in reply


def test_question_is_told_that_the_organizer_cannot_read_it(sam):
    assert sam.send("who is this?").endswith("Maya can’t read what you write here.")
