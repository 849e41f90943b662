import pytest

from tests.support.requests import build_local_time
from whenabouts.providers.channels.protocol import ChannelType


@pytest.fixture
def late_conflict(create_member, connect_calendar, clock, maya):
    """Raj becomes busy at option 2, Tuesday, after Maya's search."""
    raj = create_member("Raj")
    account = connect_calendar(raj.user, busy=[])
    maya.send(f"dinner with {raj.handle} this week 2h")
    account.busy_ranges.append((build_local_time(9, 18), build_local_time(9, 21)))
    clock.advance(minutes=6)


def get_status(organizer):
    return organizer.get_request()["status"]


def test_pick_sends_everyone_the_time_once(dinner, maya, sam, lee):
    maya.send("pick 3")

    for chat in (maya, sam, lee):
        assert sum("is on for Wed Feb 10 6:00pm–8:00pm" in text for text in chat.texts) == 1


def test_pick_is_answered_on_the_channel_that_it_came_from(dinner, maya):
    maya_on_slack = maya.link_channel(ChannelType.SLACK, "T1:UMAYA")

    assert "is on for Wed Feb 10" in maya_on_slack.send("PICK 3")


def test_pick_works_on_a_request_from_the_app(create_request, maya, sam):
    create_request(maya.user, {"handle": sam.handle})

    assert "“Coffee” is on for Mon Feb 8" in maya.send("PICK 1")


def test_bare_number_never_schedules(dinner, maya):
    assert maya.send("3") == "To book Wed 6:00pm for “Dinner”, reply PICK 3."
    assert get_status(maya) == "open"


@pytest.mark.parametrize(
    ("text", "cause"),
    [
        ("PICK", "PICK needs one option number."),
        ("PICK 1 2", "PICK needs one option number."),
        ("PICK 8", "There is no option 8."),
    ],
)
def test_invalid_pick_names_the_cause(dinner, maya, text, cause):
    assert maya.send(text).startswith(cause)
    assert get_status(maya) == "open"


def test_pick_of_a_past_option_is_refused(dinner, maya, clock):
    clock.advance(days=1)

    assert maya.send("PICK 1").startswith("Option 1 has passed.")


def test_pick_during_a_rerun_does_not_schedule(dinner, maya, clock, run_tasks):
    maya.deliver("SEARCH next week")
    maya.deliver("PICK 1")
    clock.advance(seconds=1)
    run_tasks()

    assert get_status(maya) == "open"


@pytest.mark.parametrize("text", ["PICK 1", "SEARCH", "CALL OFF"])
def test_guest_cannot_use_an_organizer_command(dinner, maya, sam, text):
    assert sam.send(text).startswith("Only Maya, who is organizing, can do that.")
    assert get_status(maya) == "open"


def test_pick_with_a_new_conflict_asks_first(late_conflict, maya):
    assert maya.send("PICK 2") == (
        "Something has come up on Tue 6:00pm for Raj. "
        "Reply CONFIRM to book “Dinner” anyway, or PICK another number."
    )
    assert get_status(maya) == "open"


def test_confirm_books_despite_the_conflict(late_conflict, maya):
    maya.send("PICK 2")

    assert "is on for Tue Feb 9" in maya.send("confirm")


def test_confirm_does_not_book_an_option_of_a_newer_list(late_conflict, maya, clock, run_tasks):
    maya.send("PICK 2")
    clock.advance(minutes=1)
    maya.user.client.post(f"/requests/{maya.get_request()['id']}/search", json={})
    run_tasks()

    assert maya.send("CONFIRM").startswith("The times for “Dinner” have changed")
    assert get_status(maya) == "open"


def test_status_shows_the_tally_and_who_is_silent(dinner, maya, sam):
    sam.send("2")

    reply = maya.send("status")

    assert "2) Tue 6:00pm: 2 of 3 free, 1 confirmed, 1 waiting" in reply
    assert "No reply yet from Lee." in reply


def test_search_with_new_dates_sends_guests_the_new_list(dinner, maya, sam):
    maya.send("search next week")

    assert "Options: 1) Mon Feb 15 6:00pm" in sam.texts[-1]


def test_search_with_the_same_result_does_not_message_guests(dinner, maya, sam):
    assert "1) Mon 6:00pm" in maya.send("SEARCH")
    assert len(sam.texts) == 1


def test_search_keeps_the_location(create_request, maya, sam):
    create_request(maya.user, {"handle": sam.handle}, location="Noodle bar")

    maya.send("SEARCH next week")

    assert maya.get_request()["location"] == "Noodle bar"


def test_search_anytime_finds_a_failed_brunch_outside_usual_hours(maya):
    assert "You have no free time" in maya.send("brunch with Sam this weekend 2h")

    assert "1) Sat 11:00am" in maya.send("SEARCH anytime")


@pytest.mark.parametrize(
    ("text", "cause"),
    [
        ("SEARCH later", "We couldn’t tell which days or times you mean."),
        ("SEARCH yesterday", "That date has passed."),
        ("SEARCH with Lee", "SEARCH can’t change who is invited."),
        ("SEARCH thursday", "We couldn’t tell which days “thursday” means."),
    ],
)
def test_unclear_search_changes_nothing(maya, text, cause):
    maya.send("dinner with Sam next week 2h")
    earlier_detail = maya.get_request()

    assert maya.send(text).startswith(cause)
    assert maya.get_request() == earlier_detail


def test_search_reopens_a_scheduled_request_only_once_confirmed(dinner, maya):
    maya.send("PICK 1")

    maya.send("SEARCH next week")
    assert get_status(maya) == "scheduled"

    assert "1) Mon Feb 15 6:00pm" in maya.send("CONFIRM")


def test_call_off_asks_first(dinner, maya):
    assert maya.send("call off") == (
        "Call off “Dinner” with Sam and Lee? Reply CONFIRM to call it off, or KEEP to keep it."
    )
    assert get_status(maya) == "open"


def test_confirmed_call_off_tells_the_guests(dinner, maya, sam):
    maya.send("CALL OFF")

    assert maya.send("Confirm.").startswith("“Dinner” is called off")
    assert "Maya cancelled “Dinner”" in sam.texts[-1]


def test_yes_repeats_the_confirmation_question(dinner, maya):
    question = maya.send("CALL OFF")

    assert maya.send("yes") == f"Nothing has changed yet.\n{question}"
    assert maya.send("CONFIRM").startswith("“Dinner” is called off")


@pytest.mark.parametrize("text", ["KEEP", "no", "STATUS"])
def test_other_answer_withdraws_the_call_off(dinner, maya, text):
    maya.send("CALL OFF")
    maya.send(text)

    assert maya.send("CONFIRM").startswith("Nothing is waiting for a confirmation")


def test_confirmation_expires_after_30_minutes(dinner, maya, clock):
    maya.send("CALL OFF")
    clock.advance(minutes=30)

    assert maya.send("CONFIRM").startswith("Nothing is waiting for a confirmation")


def test_command_without_a_request_says_how_to_start_one(maya):
    assert "To plan something, send who, when and how long" in maya.send("PICK 1")
