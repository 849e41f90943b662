from uuid import uuid4

import pytest

from tests.support.chats import Chat
from tests.support.users import DEFAULT_PROFILE_FIELDS
from whenabouts.accounts.models import User
from whenabouts.profiles.models import Profile


def list_invitee_names(detail):
    return [item["name"] for item in detail["participants"][1:]]


def test_reply_repeats_people_dates_duration_and_profile(maya):
    maya.send("dinner with Sam and Lee this week 2h")

    assert maya.texts[0] == (
        "Finding times for “Dinner” with Sam and Lee: Mon Feb 8 – Sun Feb 14, "
        "evening if possible, 2 hours, Social profile. The options follow in a moment."
    )


def test_organizer_gets_numbered_options(maya):
    assert "1) Mon 6:00pm" in maya.send("dinner with Sam this week 2h")


def test_message_records_the_request_that_it_created(maya):
    maya.send("dinner with Sam this week 2h")

    (message,) = maya.load_inbound_messages()
    assert (str(message.parsed_request_id), message.error) == (maya.get_request()["id"], None)


def test_acceptance_7_missing_duration_is_asked_for(maya, sam):
    reply = maya.send("dinner with Sam")

    assert reply == "“Dinner” with Sam: when and how long? Reply like “this week, 2h”."
    assert maya.load_inbound_messages()[0].error == "missing_parts"
    assert (maya.list_requests(), sam.texts) == ([], [])


def test_one_reply_names_every_missing_part(maya):
    assert "who’s coming, when and how long?" in maya.send("coffee")


def test_missing_parts_are_asked_before_unknown_names(maya):
    assert "how long?" in maya.send("dinner with Zed friday")


@pytest.mark.parametrize(
    "texts",
    [
        ["dinner with Sam", "2h this week"],
        ["dinner with Sam", "this week", "2"],
        ["dinner", "Sam", "2 hours should do", "this week"],
        ["this week 2h", "dinner with Sam"],
        ["dinner with Sam next week", "actually this week", "120"],
        ["dinner with Sam this week 6h", "2h"],
        ["dinner with Sam yesterday 2h", "not sure", "this week"],
    ],
)
def test_follow_ups_complete_the_draft(maya, texts):
    for text in texts:
        maya.send(text)

    detail = maya.get_request()
    assert (detail["title"], list_invitee_names(detail)) == ("Dinner", ["Sam"])
    assert (detail["rangeEnd"], detail["durationMin"]) == ("2027-02-14", 120)


def test_draft_lasts_30_minutes_from_its_last_message(maya, clock):
    maya.send("dinner with Sam")
    clock.advance(minutes=29)
    maya.send("this week")
    clock.advance(minutes=29)

    assert maya.send("2h").startswith("Finding times for “Dinner”")


def test_expired_draft_is_not_completed(maya, clock):
    maya.send("dinner with Sam")
    clock.advance(minutes=31)

    assert "who’s coming?" in maya.send("2h this week")


@pytest.mark.parametrize("draft_text", ["dinner with Sam friday", "dinner friday"])
def test_different_request_inherits_nothing_from_the_draft(maya, draft_text):
    maya.send(draft_text)

    assert maya.send("coffee with Lee 1h").startswith("“Coffee” with Lee: when?")


@pytest.mark.parametrize("text", ["also Lee", "and Lee", "with Lee too"])
def test_follow_up_can_add_a_person(maya, text):
    maya.send("dinner with Sam")

    assert maya.send(text).startswith("“Dinner” with Sam and Lee:")


@pytest.mark.parametrize("text", ["never mind", "CALL OFF"])
def test_draft_can_be_dropped(maya, text):
    maya.send("dinner with Sam friday")

    assert maya.send(text).startswith("OK, we dropped “Dinner”.")
    assert "who’s coming" in maya.send("2h")


def test_unclear_follow_up_repeats_the_question_and_how_to_drop_the_draft(maya):
    question = maya.send("dinner with Sam")

    expected = f"We didn’t catch that.\n{question}\nTo drop this, reply NEVER MIND."
    assert maya.send("not sure") == expected


def test_unclear_time_stays_a_question_until_it_is_answered(maya):
    maya.send("coffee with Sam at 7")

    assert "what time of day?" in maya.send("friday 1h")
    assert "at 7:00pm" in maya.send("7pm")


def test_bare_weekday_before_the_drafts_dates_is_not_guessed(maya):
    maya.send("dinner with Sam next week")

    assert maya.send("thursday 2h").startswith("We couldn’t tell which days")


def test_weekdays_and_a_later_range_complete_each_other(maya):
    maya.send("hike with Sam on weekends 2h")

    assert "Mon Mar 1 – Tue Mar 30, Sat or Sun only" in maya.send("in March")


@pytest.mark.parametrize(
    ("text", "cause"),
    [
        ("hike with Sam friday 6h", "Plans can be 15 min to 4 hours long."),
        ("hike with Sam yesterday 2h", "That date has passed."),
        ("hike with Sam next 60 days 2h", "We can search up to 30 days at a time."),
        ("hike with Sam Dec 25 2028 2h", "Plans can start up to a year ahead."),
        ("see spam.com with Sam friday 2h", "A title can’t contain a link."),
        ("hike with Sam and 555-1234 friday 2h", "“555-1234” doesn’t look like a name"),
    ],
)
def test_refusal_names_its_cause_and_contacts_nobody(maya, sam, text, cause):
    assert maya.send(text).startswith(cause)
    assert (maya.list_requests(), sam.texts) == ([], [])


def test_request_without_a_title_is_a_get_together(maya):
    assert "“Get-together”" in maya.send("with Sam friday 1h")


def test_recurring_request_says_that_only_the_first_is_planned(maya):
    assert "this is for the first one" in maya.send("run with Sam every Tuesday 45 min")


def test_dinner_anytime_next_week_stays_in_the_evening(maya):
    assert "evening if possible" in maya.send("dinner with Sam anytime next week 2h")


def test_profile_named_in_the_title_is_used(runtime, clock, maya):
    fields = DEFAULT_PROFILE_FIELDS | {"name": "Work"}
    with runtime.session_factory.begin() as session:
        session.add(Profile(id=uuid4(), user_id=maya.user.id, created_at=clock.now, **fields))

    assert "Work profile" in maya.send("work drinks with Sam friday 1h")


@pytest.mark.parametrize(
    ("typed_title", "expected_title"),
    [
        ("<b>Quiz</b> party", "<b>Quiz</b> party"),
        ("Quiz\nparty", "Quiz party"),
        ("<!channel> party", "<!channel> party"),
        ("Party for @everyone", "Party for @everyone"),
    ],
)
def test_title_reaches_guests_as_plain_text_on_one_line(maya, sam, typed_title, expected_title):
    maya.send(f"{typed_title} with Sam friday 2h")

    assert f"invited you to “{expected_title}”" in sam.texts[0].splitlines()[0]


@pytest.mark.parametrize("text", ["hi", "start", "who is this?", "ok cool", "2"])
def test_unrelated_text_gets_instructions_and_starts_no_draft(maya, text):
    assert maya.send(text).endswith("like “dinner with Sam and Lee this week 2h”.")


def test_sender_without_an_account_gets_the_sign_up_link(runtime, sam):
    stranger = Chat(runtime, "+13125550111")

    assert "https://whenabouts.example/get" in stranger.send(f"dinner with {sam.handle} friday 2h")
    assert sam.texts == []


def test_sender_without_an_account_is_told_the_missing_parts(sam):
    assert "add when and how long" in sam.send("dinner with Lee")
    assert sam.load_inbound_messages()[0].error == "no_account"


def test_sender_without_a_profile_is_sent_to_finish_onboarding(create_member, sam):
    noor = create_member("Noor", has_profile=False)

    assert noor.send(f"dinner with {sam.handle} friday 2h").startswith("First finish setting up")
    assert sam.texts == []


def test_sender_pending_deletion_causes_no_message(runtime, clock, maya, sam):
    with runtime.session_factory.begin() as session:
        session.get(User, maya.user.id).deletion_requested_at = clock.now

    maya.send("dinner with Sam friday 2h")

    assert (maya.texts, sam.texts) == ([], [])
    assert maya.load_inbound_messages()[0].error == "deletion_pending"


def test_summary_states_the_year_of_a_date_in_the_next_one(maya):
    assert "Mon Feb 7 2028" in maya.send("dinner with Sam Feb 7 2h")


def test_number_with_an_unassigned_area_code_is_called_invalid(maya):
    reply = maya.send("@dinner with +15551234567, @sam 2h this week")

    assert reply.startswith("“+15551234567” isn’t a valid phone number.")
