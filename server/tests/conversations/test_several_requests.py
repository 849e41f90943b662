import pytest

from tests.support.requests import get_participant


@pytest.fixture
def raj(create_member):
    return create_member("Raj")


@pytest.fixture
def squash(dinner, raj, sam):
    """Sam's request A is Maya's dinner this week, and request B is Raj's squash next week."""
    raj.send(f"squash with Sam {sam.handle} next week 1h")


@pytest.fixture
def invite_sam(create_request, settings, maya, sam):
    settings.searches_per_pair_limit = "100/day"

    def invite(request_count):
        for _ in range(request_count):
            create_request(maya.user, {"name": "Sam", "handle": sam.handle})

    return invite


def get_sams_status(organizer):
    return get_participant(organizer.get_request(), "Sam")["status"]


def test_second_invitation_states_its_letter(squash, sam):
    assert "This is plan B" in sam.texts[1]


def test_reply_without_a_letter_asks_which_request(squash, maya, raj, sam):
    assert sam.send("1 3").splitlines() == [
        "Which plan is “1 3” for?",
        "A) “Dinner” from Maya, Mon Feb 8 – Sun Feb 14",
        "B) “Squash” from Raj, Mon Feb 15 – Sun Feb 21",
        "Reply with its letter.",
    ]
    assert (get_sams_status(maya), get_sams_status(raj)) == ("invited", "invited")


@pytest.mark.parametrize(
    "answers", [["B"], ["plan b please"], ["squash"], ["C", "b"], ["the second one", "B"]]
)
def test_letter_applies_what_was_already_sent(squash, sam, answers):
    sam.send("1 3")

    replies = [sam.send(answer) for answer in answers]

    assert "Mon Feb 15 6:00pm and Wed Feb 17 6:00pm for “Squash”" in replies[-1]


def test_letter_before_the_numbers_needs_no_question(squash, maya, raj, sam):
    sam.send("B 1 3")

    assert (get_sams_status(maya), get_sams_status(raj)) == ("invited", "responded")


def test_deferred_reply_is_not_applied_to_a_newer_list(squash, raj, sam):
    sam.send("1")
    raj.send("SEARCH this week")

    assert sam.send("B").startswith("The times for “Squash” have changed")
    assert get_sams_status(raj) == "invited"


def test_unknown_letter_lists_the_requests(squash, sam):
    assert sam.send("D 1").startswith("You have no plan D.\nYour plans:\nA) “Dinner”")


def test_letter_of_a_cancelled_request_does_not_reach_another(squash, maya, raj, sam):
    maya.send("CALL OFF")
    maya.send("CONFIRM")

    assert sam.send("A 1").startswith("“Dinner” was cancelled.")
    assert get_sams_status(raj) == "invited"


def test_declined_request_causes_no_question(squash, sam):
    sam.send("B DECLINE")

    assert "for “Dinner”" in sam.send("2")


def test_scheduled_request_causes_no_question(squash, maya, sam):
    maya.send("PICK 1")

    assert "for “Squash”" in sam.send("2")


def test_command_is_deferred_until_the_letter(dinner, maya):
    maya.send("coffee with Lee next week 1h")
    maya.send("PICK 2")

    assert "“Coffee” is on for Tue Feb 16" in maya.send("b")


def test_call_off_asks_for_the_letter_and_then_for_confirmation(dinner, maya):
    maya.send("coffee with Lee next week 1h")
    for text in ("CALL OFF", "A", "CONFIRM"):
        maya.send(text)

    assert maya.get_request()["title"] == "Coffee"


def test_number_answers_an_invitation_that_came_after_the_drafts_question(maya, raj):
    maya.send("dinner with Sam friday")
    raj.send(f"squash with {maya.handle} next week 1h")

    assert "for “Squash”" in maya.send("2")
    assert maya.send("2h").startswith("Finding times for “Dinner”")


def test_number_answers_a_drafts_question_that_came_after_the_invitation(maya, raj):
    raj.send(f"squash with {maya.handle} next week 1h")
    maya.send("dinner with Sam friday")

    assert maya.send("2").startswith("Finding times for “Dinner”")


def test_text_that_names_people_is_a_request_despite_an_invitation(maya, raj):
    raj.send(f"squash with {maya.handle} next week 1h")

    assert maya.send("dinner with Sam friday 2h").startswith("Finding times for “Dinner”")


def test_answer_that_reads_as_a_request_is_told_how_to_reply(dinner, sam):
    assert sam.send("I can do 1 with my wife").startswith("If that was your answer to “Dinner”")


def test_overview_names_a_repeated_letter_once(invite_sam, sam):
    invite_sam(32)

    assert "Also E, F, G, H," in sam.send("STATUS")


def test_query_count_of_a_reply_does_not_grow_with_requests(invite_sam, count_call_queries, sam):
    invite_sam(2)
    expected = count_call_queries(lambda: sam.send("B STATUS"))

    invite_sam(3)

    assert count_call_queries(lambda: sam.send("B STATUS")) == expected
