import pytest

from tests.support.chats import Chat
from whenabouts.providers.channels.protocol import ChannelPerson, ChannelType

ANA_PHONE = "+13125550111"
BO_PHONE = "+19175550133"


@pytest.fixture
def ana(runtime):
    return Chat(runtime, ANA_PHONE)


@pytest.fixture
def kai(runtime, channels):
    channels[ChannelType.SLACK].people.append(ChannelPerson("T1:UKAI", "Kai", "America/Denver"))
    return Chat(runtime, "T1:UKAI", ChannelType.SLACK)


@pytest.fixture
def maya_on_slack(maya):
    return maya.link_channel(ChannelType.SLACK, "T1:UMAYA")


def get_handles_by_name(organizer):
    invitees = organizer.get_request()["participants"][1:]
    return {item["name"]: item["handle"] for item in invitees}


def test_one_question_asks_for_every_unknown_name(maya, sam):
    assert maya.send("bowling with Ana, Bo and Sam friday 1h").startswith(
        "How do we reach Ana and Bo?"
    )
    assert sam.texts == []


@pytest.mark.parametrize(
    "answers",
    [
        ["Ana 312-555-0111, Bo (917) 555-0133"],
        ["bo 917 555 0133", "ana 3125550111"],
        ["Ana's number is 312 555 0111", "917.555.0133"],
        ["Ana 312-555-0111", "555-0133", "no idea", "+1 917 555 0133"],
    ],
)
def test_numbers_arrive_in_one_message_or_several(maya, answers):
    maya.send("bowling with Ana and Bo friday 1h")
    for answer in answers:
        maya.send(answer)

    assert get_handles_by_name(maya) == {"Ana": ANA_PHONE, "Bo": BO_PHONE}


def test_numbers_without_names_are_not_matched_by_order(maya):
    maya.send("bowling with Ana and Bo friday 1h")

    assert maya.send("312-555-0111, 917-555-0133").startswith("We need a name and a full phone")


def test_answered_name_needs_no_question_next_time(maya):
    maya.send("bowling with ana friday 1h")
    maya.send("312-555-0111")

    assert maya.send("coffee with Ana tomorrow 1h").startswith(
        "Finding times for “Coffee” with Ana"
    )


def test_name_beside_a_number_needs_no_question(maya):
    maya.send("bowling with Ana 312-555-0111 friday 1h")

    assert get_handles_by_name(maya) == {"Ana": ANA_PHONE}


def test_skip_leaves_out_the_unknown_person(maya, sam):
    maya.send("bowling with Ana and Sam friday 1h")
    maya.send("skip Ana")

    assert get_handles_by_name(maya) == {"Sam": sam.handle}


def test_mistyped_name_can_be_corrected(maya, sam, lee):
    maya.send("bowling with Sma and Lee friday 1h")
    maya.send("sorry, I meant Sam")

    assert get_handles_by_name(maya) == {"Sam": sam.handle, "Lee": lee.handle}


def test_ambiguous_name_gets_a_numbered_question(maya):
    maya.save_contact("Sam Park", ANA_PHONE)

    assert maya.send("drinks with sam friday 1h").splitlines()[:3] == [
        "Which Sam do you mean?",
        "1) Sam, (212) 555-0142",
        "2) Sam Park, (312) 555-0111",
    ]


@pytest.mark.parametrize("answers", [["2"], ["Sam Park"], ["7", "2"]])
def test_answer_selects_the_candidate(maya, answers):
    maya.save_contact("Sam Park", ANA_PHONE)
    maya.send("drinks with Sam friday 1h")
    for answer in answers:
        maya.send(answer)

    assert get_handles_by_name(maya) == {"Sam Park": ANA_PHONE}


def test_zero_rejects_the_candidates_and_asks_for_a_number(maya):
    maya.save_contact("Sam Park", ANA_PHONE)
    maya.send("drinks with Sam friday 1h")

    assert maya.send("0").startswith("What’s Sam’s phone number?")


def test_name_and_number_of_one_person_merge(maya, sam):
    maya.send("dinner with Sam and 212-555-0142 friday 1h")

    assert len(sam.texts) == 1


def test_unrelated_user_is_never_found_by_name(create_member, maya):
    create_member("Zed")

    assert maya.send("dinner with Zed friday 1h").startswith("What’s Zed’s phone number?")


def test_member_from_an_earlier_request_is_found_by_name(create_member, maya):
    raj = create_member("Raj")
    maya.send(f"dinner with {raj.handle} friday 1h")

    raj.send("coffee with Maya tomorrow 1h")

    assert "Raj invited you to “Coffee”" in maya.texts[-1]


def test_another_organizers_guest_is_not_found_by_name(create_member, maya):
    raj = create_member("Raj")
    maya.send(f"dinner with Sam and {raj.handle} friday 1h")

    assert raj.send("coffee with Sam tomorrow 1h").startswith("What’s Sam’s phone number?")


def test_number_in_an_unsupported_country_can_be_replaced(maya, ana):
    reply = maya.send("dinner with Ana +33 6 12 34 56 78 friday 1h")
    maya.send("312-555-0111")

    assert reply.startswith("We can’t text numbers in that country yet.")
    assert len(ana.texts) == 1


def test_own_number_alone_asks_who_is_coming(maya):
    assert "who’s coming?" in maya.send(f"dinner with {maya.handle} friday 1h")


@pytest.mark.parametrize("person", ["Kai", "@kai", "@UKAI"])
def test_slack_name_or_mention_resolves_in_the_workspace(maya_on_slack, kai, person):
    maya_on_slack.send(f"sync with {person} tomorrow 30 min")

    assert "(30 min, Denver time)" in kai.texts[0]


def test_mention_by_sms_resolves_in_the_linked_workspace(maya, maya_on_slack, kai, sam):
    maya.send("@dinner with +12125550142, @kai 2h this week")

    assert get_handles_by_name(maya).keys() == {"Sam", "Kai"}


def test_bare_name_by_sms_is_not_looked_up_in_the_workspace(maya, maya_on_slack, kai):
    assert maya.send("sync with Kai tomorrow 30 min").startswith("What’s Kai’s phone number?")


def test_discord_mention_resolves_in_the_shared_server(runtime, channels, maya):
    channels[ChannelType.DISCORD].people.append(ChannelPerson("2002", "Quinn"))
    maya_on_discord = maya.link_channel(ChannelType.DISCORD, "1001")

    maya_on_discord.send("raid with @2002 tomorrow 2h")

    assert Chat(runtime, "2002", ChannelType.DISCORD).send("1").startswith("Got it")


def test_unknown_mention_is_named_in_the_question(maya_on_slack):
    assert maya_on_slack.send("sync with @zed friday 1h").startswith("We couldn’t find @zed.")
